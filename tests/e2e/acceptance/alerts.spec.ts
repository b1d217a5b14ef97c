import { formatInTimeZone } from 'date-fns-tz';

import {
  expect,
  getAlertRows,
  getButton,
  getVisibleText,
  openAlertDetail,
  submitResolution,
  test,
} from '../../support/browser';
import {
  createLocation,
  getAlert,
  ingestAlert,
  updateDocument,
  waitForAlert,
} from '../../support/emulator';

/** Locates the value below a label in the Alert Detail. */
function getFigure(page, label) {
  return getVisibleText(page, label).locator('+ *');
}

test('Check 4: a pull cord is listed above an earlier call button', async ({
  site,
  startShift,
}) => {
  const { page } = await startShift();
  const locationId = await createLocation(site.zoneA.id, 'Room 7');

  await ingestAlert(site, { source: 'callButton', assistanceKind: 'Drink', locationId });
  await ingestAlert(site, { source: 'pullCord', assistanceKind: 'Fall' });

  const pullCordRow = getAlertRows(page).filter({ hasText: 'Room 12 bathroom' });
  const callButtonRow = getAlertRows(page).filter({ hasText: 'Room 7' });
  await expect(pullCordRow).toContainText('Fall');
  await expect(callButtonRow).toContainText('Drink');
  // FlashList recycles its cells, so the DOM order can differ from the order on screen.
  await expect
    .poll(async () => (await callButtonRow.boundingBox()).y - (await pullCordRow.boundingBox()).y)
    .toBeGreaterThan(0);
});

test('Check 5: of two simultaneous accepts, one wins and the other is told who did', async ({
  site,
  startShift,
}) => {
  const handhelds = [await startShift(), await startShift({ staff: { displayName: 'Tom Reyes' } })];
  const alert = await ingestAlert(site);
  const pausedRoutes = [];
  for (const { page } of handhelds) {
    await page.route('**/acceptAlert', (route) => pausedRoutes.push(route));
    await expect(getAlertRows(page)).toHaveCount(1);
  }

  await Promise.all(
    handhelds.map(({ page }) => getButton(page, 'Accept Room 12 bathroom').click()),
  );
  await expect.poll(() => pausedRoutes.length).toBe(2);
  await Promise.all(pausedRoutes.map((route) => route.fallback()));

  const { acceptedByName } = await waitForAlert(alert.id, ({ state }) => state === 'accepted');
  const winner = handhelds.find(({ staff }) => staff.displayName === acceptedByName);
  const loser = handhelds.find((handheld) => handheld !== winner);
  await expect(getVisibleText(loser.page, `Already accepted by ${acceptedByName}`)).toBeVisible();
  await expect(getAlertRows(loser.page)).toContainText(`Accepted by ${acceptedByName}`);
  await expect(getAlertRows(winner.page)).toContainText('Accepted by you');
});

test('Check 8: an accept after 90 s shows that response time, and the resolve time separately', async ({
  site,
  startShift,
}) => {
  const { page } = await startShift();
  const alert = await ingestAlert(site);
  await openAlertDetail(page);
  // createdAt is backdated as the request leaves, so only the request's latency adds to the 90 s.
  await page.route('**/acceptAlert', async (route) => {
    await updateDocument(`alerts/${alert.id}`, { createdAt: Date.now() - 90_000 });
    await route.fallback();
  });

  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, 'Response time')).toBeVisible();
  // Both times are whole seconds, so they differ only after one has passed.
  await page.waitForTimeout(1_000);
  await submitResolution(page);

  const { createdAt, acceptedAt, resolvedAt, responseTimeSec, resolveTimeSec } = await getAlert(
    alert.id,
  );
  expect(responseTimeSec).toBe(Math.floor((acceptedAt - createdAt) / 1000));
  expect(responseTimeSec).toBeGreaterThanOrEqual(90);
  expect(resolveTimeSec).toBe(Math.floor((resolvedAt - createdAt) / 1000));
  expect(resolveTimeSec).toBeGreaterThan(responseTimeSec);
  await expect(getFigure(page, 'Response time')).toHaveText(`${responseTimeSec} s`);
  await expect(getFigure(page, 'Resolve time')).toHaveText(
    formatInTimeZone(resolveTimeSec * 1000, 'UTC', 'm:ss'),
  );
});

test('Check 9: an assistance request reaches zone staff as a priority 1 alert linked to its source', async ({
  site,
  startShift,
}) => {
  const sender = await startShift();
  const colleague = await startShift({ staff: { displayName: 'Tom Reyes' } });
  await ingestAlert(site, { source: 'callButton', assistanceKind: 'Toilet' });
  await openAlertDetail(sender.page);
  await getButton(sender.page, 'Accept').click();
  await expect(getButton(sender.page, 'Release')).toBeVisible();

  await getButton(sender.page, 'Request assistance').click();
  await getButton(sender.page, 'Send request').click();

  await getButton(colleague.page, /^Urgent, Room 12 bathroom, Maya Okafor needs help/).click();
  await expect(getButton(colleague.page, /Original alert/)).toContainText(
    'Room 12 bathroom · Toilet',
  );
});
