import {
  expect,
  getAlertRows,
  getButton,
  getNotifications,
  getVisibleText,
  lockPhone,
  openTab,
  submitPin,
  test,
  waitUntilOnline,
} from '../support/browser';
import { ingestAlert, provisionDevice, signInOnDevice } from '../support/emulator';

test('a restart resumes the shift without a PIN', async ({ site, startShift }) => {
  const { page } = await startShift();

  await page.reload();

  await waitUntilOnline(page);
  await ingestAlert(site);
  await getButton(page, 'Accept Room 12 bathroom').click();
  await expect(getAlertRows(page)).toContainText('Accepted by you');
});

test('a PIN lockout survives a restart', async ({ openHandheld }) => {
  const { page, device } = await openHandheld();
  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await device.signInWithPin({ deviceCredential: device.deviceCredential, pin: '0000' });
  }
  await submitPin(page, '0000');
  await expect(getVisibleText(page, 'Too many wrong PINs.')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'Too many wrong PINs.')).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();
});

test('a sign-in elsewhere returns the first phone to the keypad and says why', async ({
  site,
  startShift,
}) => {
  const expectedMessage = 'You signed in on another device, so your shift here has ended.';
  const { page, staff } = await startShift();
  const otherDevice = await provisionDevice(site, { zoneIds: [site.zoneA.id] });

  await signInOnDevice(otherDevice, staff);

  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
  await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  await lockPhone(page);
  await expect(getNotifications(page)).toContainText([expectedMessage]);
});

test('signing out releases the accepted alert to the team', async ({ site, startShift }) => {
  const { page } = await startShift();
  const colleague = await startShift({ staff: { displayName: 'Tom Reyes' } });
  await ingestAlert(site);
  await getButton(page, 'Accept Room 12 bathroom').click();
  await expect(getAlertRows(colleague.page)).toContainText('Accepted by Maya Okafor');

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Your accepted alert will go back to the team',
  );
  await getButton(page, 'End shift').click();

  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
  await expect(getButton(colleague.page, 'Accept Room 12 bathroom')).toBeEnabled();
});
