import {
  expect,
  getAlertRows,
  getButton,
  getNotifications,
  getOfflineBanner,
  getVisibleText,
  lockPhone,
  openTab,
  test,
  updateSite,
} from '../../support/browser';
import { ingestAlert } from '../../support/emulator';

test('Check 10: offline shows the banner and the cached list with its timestamp, and disables Accept', async ({
  site,
  startShift,
}) => {
  const { page } = await startShift();
  await ingestAlert(site);
  await expect(getButton(page, 'Accept Room 12 bathroom')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getVisibleText(page, /Last updated \d\d:\d\d:\d\d/)).toBeVisible();
  await expect(getAlertRows(page)).toContainText('Room 12 bathroom');
  await expect(getButton(page, 'Accept Room 12 bathroom')).toBeDisabled();
});

test('Check 11: 35 s on an unlisted SSID posts a lock-screen warning', async ({
  site,
  startShift,
}) => {
  await updateSite(site, { wifiWarningAllowed: true, wifiSsids: ['WillowCourt-Staff'] });
  const { page } = await startShift();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Wi-Fi warning' }).click();
  await expect(page.getByRole('switch', { name: 'Wi-Fi warning' })).toBeChecked();
  await lockPhone(page);

  await page.getByLabel('Wi-Fi network').fill('Cafe-Guest');
  await expect(getVisibleText(page, 'No notifications')).toBeVisible();
  await page.waitForTimeout(35_000);

  expect(await getNotifications(page).allTextContents()).toContainEqual(
    expect.stringContaining('You have left the site network – alerts may not reach you'),
  );
});
