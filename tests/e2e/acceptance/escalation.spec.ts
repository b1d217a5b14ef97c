import {
  expect,
  getAlertRows,
  getButton,
  getNotifications,
  getVisibleText,
  lockPhone,
  test,
  updateSite,
} from '../../support/browser';
import { getAlertEvents, ingestAlert } from '../../support/emulator';

/** Returns one name for each notification that a device acknowledged, sorted. */
async function getNotifiedNames(alertId) {
  const events = await getAlertEvents(alertId, 'delivered');
  return events.map(({ actorName }) => actorName).sort();
}

test('Check 6: after 60 s without an accept, the alert is at level 1 and only its zone is notified again', async ({
  site,
  startShift,
}) => {
  test.slow();
  await updateSite(site, { escalationDelaysSec: [60, 120, 180] });
  const zoneCarer = await startShift();
  const otherZoneCarer = await startShift({
    zoneIds: [site.zoneB.id],
    staff: { displayName: 'Tom Reyes' },
  });
  await lockPhone(otherZoneCarer.page);

  const alert = await ingestAlert(site);
  await zoneCarer.page.waitForTimeout(60_000);

  await expect(getAlertRows(zoneCarer.page)).toContainText('Escalated · level 1');
  const [escalation] = await getAlertEvents(alert.id, 'escalated');
  expect(escalation.at - alert.createdAt).toBeGreaterThanOrEqual(60_000);
  await lockPhone(zoneCarer.page);
  await expect(getNotifications(zoneCarer.page)).toContainText([
    'Urgent · Fall · Escalated · level 1',
  ]);
  await expect.poll(() => getNotifiedNames(alert.id)).toEqual(['Maya Okafor', 'Maya Okafor']);
  await expect(getVisibleText(otherZoneCarer.page, 'No notifications')).toBeVisible();
});

test('Check 7: with the whole zone on DND, an alert starts at level 2 and notifies everyone on shift', async ({
  site,
  startShift,
  openHandheld,
}) => {
  const dndCarer = await startShift();
  const otherZoneCarer = await startShift({
    zoneIds: [site.zoneB.id],
    staff: { displayName: 'Tom Reyes' },
  });
  const signedOutHandheld = await openHandheld();
  await expect(getVisibleText(signedOutHandheld.page, 'Enter your PIN')).toBeVisible();
  await getButton(dndCarer.page, 'Do not disturb').click();
  await getButton(dndCarer.page, 'Start 15-minute break').click();
  await expect(getVisibleText(dndCarer.page, /\d+:\d\d left/)).toBeVisible();

  const alert = await ingestAlert(site);

  expect(alert).toMatchObject({ state: 'escalated', escalationLevel: 2 });
  for (const { page } of [dndCarer, otherZoneCarer]) {
    await lockPhone(page);
    await expect(getNotifications(page)).toContainText(['Urgent · Fall · Escalated · level 2']);
  }
  await expect.poll(() => getNotifiedNames(alert.id)).toEqual(['Maya Okafor', 'Tom Reyes']);
  await lockPhone(signedOutHandheld.page);
  await expect(getVisibleText(signedOutHandheld.page, 'No notifications')).toBeVisible();
});
