import {
  getButton,
  lockPhone,
  openTab,
  signInColleague,
  test,
  unlockPhone,
} from '../support/browser';
import { createZone, runReconcileSites, sendHeartbeat, updateDocument } from '../support/emulator';
import {
  applySiteSettings,
  captureAllVariants,
  captureState,
  captureWhenShown,
  setFormFactor,
  waitForText,
} from './capture';
import { LONG_STAFF_NAME, raiseAlert, SAMPLE_CALLS, writeHistory } from './sampleData';

test('Do Not Disturb', async ({ site, startShift }) => {
  const { page } = await startShift();
  await setFormFactor(page, 'phone');
  await getButton(page, 'Do not disturb').click();
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await captureAllVariants(page, site, 'dnd-coverage-warning');
  await signInColleague(site);
  await page.getByText('only one covering').waitFor({ state: 'hidden' });
  await captureState(page, 'dnd-choosing');

  await getButton(page, 'Start 30-minute break').click();
  await captureWhenShown(page, 'All clear', 'list-dnd');
  await getButton(page, 'Do not disturb').click();
  await captureWhenShown(page, 'You are on a break', 'dnd-countdown');
});

test('Settings', async ({ site, startShift }) => {
  const { page } = await startShift({ zoneIds: [site.zoneA.id, site.zoneB.id] });
  await setFormFactor(page, 'phone');
  await openTab(page, 'Settings');
  await captureState(page, 'settings-wifi-hidden');
  await applySiteSettings(page, site, { wifiWarningAllowed: true });
  await captureAllVariants(page, site, 'settings-default');
  await getButton(page, /Device check/).click();
  await captureState(page, 'device-check-ready');

  await lockPhone(page);
  await page.getByLabel('Allow background use').uncheck();
  await page.getByLabel('Allow location').uncheck();
  await unlockPhone(page);
  await captureAllVariants(page, site, 'device-check-not-ready');
  await getButton(page, 'Back').click();
  await captureState(page, 'settings-wifi-unavailable');
  await getButton(page, 'Sign out').click();
  await captureState(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();

  await raiseAlert(site, 20, SAMPLE_CALLS.fall);
  await openTab(page, 'Alerts');
  await getButton(page, 'Accept Room 12 bathroom').click();
  await captureWhenShown(page, 'You are responding', 'list-device-check');
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await captureState(page, 'settings-sign-out-accepted');
});

test('Team', async ({ site, startShift }) => {
  const { page } = await startShift();
  await setFormFactor(page, 'phone');
  await openTab(page, 'Team');
  await captureState(page, 'team-empty');

  const zoneIds = [site.zoneB.id];
  const responder = await signInColleague(site);
  await responder.acceptAlert(await raiseAlert(site, 20, SAMPLE_CALLS.toileting));
  await signInColleague(site, { zoneIds, displayName: LONG_STAFF_NAME, role: 'nurse' });
  const lead = await signInColleague(site, { zoneIds, displayName: 'Ana Silva', role: 'lead' });
  await lead.startDnd({ durationMin: 30 });
  await captureWhenShown(page, /Back at/, 'team-filled');

  const birchWing = await createZone(site.id, 'Birch Wing', 'Room 21');
  const offlineShift = await signInColleague(site, {
    zoneIds: [birchWing.id],
    displayName: 'Ben Clarke',
  });
  await updateDocument(`shifts/${offlineShift.shiftId}`, { startedAt: Date.now() - 3_600_000 });
  await sendHeartbeat(offlineShift, Date.now() - 190_000);
  await runReconcileSites();
  await waitForText(page, /^Offline/);
  await captureAllVariants(page, site, 'team-uncovered');
});

test('History', async ({ site, startShift }) => {
  const { page } = await startShift({ staff: { displayName: 'Ana Silva', role: 'lead' } });
  await setFormFactor(page, 'phone');
  await openTab(page, 'History');
  await captureWhenShown(page, '90% within', 'history-lead-empty');
  await openTab(page, 'Alerts');
  await writeHistory(site);
  await openTab(page, 'History');
  await page.getByRole('img', { name: /Alerts by hour, / }).waitFor();
  await waitForText(page, 'Resolved · response time');
  await captureAllVariants(page, site, 'history-lead');
  await page.getByRole('radio', { name: 'This week' }).click();
  await captureWhenShown(page, 'Mon', 'history-lead-week');
});

test('History and Team for a carer', async ({ site, startShift, firestoreProxy }) => {
  const { page } = await startShift({ firestorePort: firestoreProxy.port });
  await setFormFactor(page, 'phone');
  await openTab(page, 'History');
  await captureWhenShown(page, 'Nothing resolved yet', 'history-empty');
  await openTab(page, 'Alerts');
  await writeHistory(site);
  await openTab(page, 'History');
  await captureWhenShown(page, 'Resolved · response time', 'history-filled');

  firestoreProxy.dropTraffic();
  await page.reload();
  await setFormFactor(page, 'phone');
  await openTab(page, 'Team');
  await captureState(page, 'team-loading');
  await openTab(page, 'History');
  await captureState(page, 'history-loading');
  await captureWhenShown(page, 'History could not be loaded', 'history-offline');
  await openTab(page, 'Team');
  await captureState(page, 'team-offline');
});
