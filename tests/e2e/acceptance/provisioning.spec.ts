import {
  createQrPayload,
  expect,
  getButton,
  getVisibleText,
  submitPin,
  test,
} from '../../support/browser';
import { countSiteDocuments } from '../../support/emulator';

test('Check 1: scanning a valid code leads to the Zone Picker with the site’s zones', async ({
  site,
  openApp,
}) => {
  const page = await openApp({ cameraQrText: await createQrPayload(site) });

  await expect(getVisibleText(page, 'Where are you working?')).toBeVisible();
  await expect(page.getByRole('checkbox')).toContainText(['Garden', 'Maple Wing']);
});

test('Check 2: scanning an expired code shows "Code not recognised" and stores nothing', async ({
  site,
  openApp,
}) => {
  const expiredCode = await createQrPayload(site, { expiresAt: Date.now() - 1 });

  const page = await openApp({ cameraQrText: expiredCode });

  await expect(
    getVisibleText(page, 'Code not recognised. Ask your administrator for a new one.'),
  ).toBeVisible();
  const storage = await page.evaluate(() => ({ ...localStorage }));
  expect(Object.keys(storage)).not.toContain('beckon.deviceCredential');
  expect(JSON.stringify(storage)).not.toContain(site.id);
  expect(await countSiteDocuments(site.id, 'devices')).toBe(0);
});

test('Check 3: five wrong PINs disable the keypad for 5 minutes', async ({ openHandheld }) => {
  const lockDurationMs = 5 * 60_000;
  const { page } = await openHandheld();
  for (const remainingTries of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitPin(page, '0000');
    await expect(getVisibleText(page, `Wrong PIN. ${remainingTries} left.`)).toBeVisible();
  }

  const earliestUnlockAt = Date.now() + lockDurationMs;
  await submitPin(page, '0000');
  await expect(getVisibleText(page, 'Too many wrong PINs.')).toBeVisible();
  const latestUnlockAt = Date.now() + lockDurationMs;

  await page.clock.setFixedTime(earliestUnlockAt - 1);
  await expect(getVisibleText(page, /Try again in 0:\d\d/)).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();
  await page.clock.setFixedTime(latestUnlockAt);
  await expect(getButton(page, '1')).toBeEnabled();
});
