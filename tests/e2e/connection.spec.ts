import {
  expect,
  getAlertRows,
  getOfflineBanner,
  getVisibleText,
  CONNECTION_TIMEOUT_MS,
  test,
  waitUntilOnline,
} from '../support/browser';
import { ingestAlert } from '../support/emulator';

test('a silent connection loss replaces "All clear" with the offline banner', async ({
  startShift,
  firestoreProxy,
}) => {
  const { page } = await startShift({ firestorePort: firestoreProxy.port });
  await expect(getVisibleText(page, 'All clear')).toBeVisible();

  firestoreProxy.dropTraffic();

  await expect(getOfflineBanner(page)).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });
  await expect(getVisibleText(page, 'All clear')).toBeHidden();
});

test('an alert raised during a silent connection loss appears after the reconnect', async ({
  site,
  startShift,
  firestoreProxy,
}) => {
  const { page } = await startShift({ firestorePort: firestoreProxy.port });
  firestoreProxy.dropTraffic();
  await ingestAlert(site);
  await expect(getOfflineBanner(page)).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });
  await expect(getAlertRows(page)).toHaveCount(0);

  firestoreProxy.restoreTraffic();

  await waitUntilOnline(page);
  await expect(getAlertRows(page)).toContainText('Room 12 bathroom');
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a restart without a connection opens on the cached list', async ({
  site,
  startShift,
  baseURL,
}) => {
  const { page } = await startShift();
  await ingestAlert(site);
  await expect(getAlertRows(page)).toHaveCount(1);
  // The bundle still loads, as it does from a phone's own storage.
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort('internetdisconnected'),
  );

  await page.reload();

  await expect(getAlertRows(page)).toContainText('Room 12 bathroom');
  await expect(getOfflineBanner(page)).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });
  await expect(getVisibleText(page, /Last updated \d\d:\d\d:\d\d/)).toBeVisible();
});
