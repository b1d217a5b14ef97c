import {
  expect,
  getAlertRows,
  getButton,
  getNotifications,
  lockPhone,
  test,
  unlockPhone,
} from '../support/browser';
import { ingestAlert } from '../support/emulator';

test('a swipe across a row accepts its alert without opening it', async ({ site, startShift }) => {
  const { page } = await startShift();
  await ingestAlert(site);
  const row = getAlertRows(page);

  await row.hover({ position: { x: 20, y: 20 } });
  const { x, y, width } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 20, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(row).toContainText('Accepted by you');
  await expect(row).toBeVisible();
});

test('Accept on a lock-screen notification accepts the alert', async ({ site, startShift }) => {
  const { page } = await startShift();
  await lockPhone(page);
  await ingestAlert(site);

  await getButton(getNotifications(page), 'Accept').click();

  await expect(getNotifications(page)).toContainText(['Accepted by you']);
  await unlockPhone(page);
  await expect(getAlertRows(page)).toContainText('Accepted by you');
});
