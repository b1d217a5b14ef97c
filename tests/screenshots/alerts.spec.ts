import type { Page } from '@playwright/test';

import { getAlertRows, getButton, signInColleague, test } from '../support/browser';
import { expireDeadline, sendReset, updateDocument } from '../support/emulator';
import {
  captureAllVariants,
  captureState,
  captureWhenShown,
  holdRequests,
  setFormFactor,
  waitForText,
  waitUntilFlashEnds,
} from './capture';
import { LONG_LOCATION_NAME, LONG_STAFF_NAME, raiseAlert, SAMPLE_CALLS } from './sampleData';

const OFFLINE_BANNER = 'Offline – alerts may be delayed';

async function openAlert(page: Page, locationName: string) {
  await getButton(getAlertRows(page).filter({ hasText: locationName }), /Raised at/).click();
}

test('Alert List', async ({ site, startShift }) => {
  const { page } = await startShift({ zoneIds: [site.zoneA.id, site.zoneB.id] });
  await setFormFactor(page, 'phone');
  await captureState(page, 'list-all-clear');

  const colleague = await signInColleague(site);
  await expireDeadline((await raiseAlert(site, 66, SAMPLE_CALLS.fall)).alertId);
  await colleague.acceptAlert(await raiseAlert(site, 118, SAMPLE_CALLS.door));
  const toileting = await raiseAlert(site, 12, SAMPLE_CALLS.toileting);
  await raiseAlert(site, 35, SAMPLE_CALLS.drink);
  await getButton(page, 'Accept Room 3').click();
  await waitForText(page, 'You are responding');
  await waitUntilFlashEnds(page);
  await captureAllVariants(page, site, 'list-filled');

  await getAlertRows(page)
    .first()
    .hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(215, 180, { steps: 8 });
  await captureState(page, 'list-mid-swipe');
  await page.mouse.move(130, 180, { steps: 8 });
  await page.mouse.up();

  const abortRequests = await holdRequests(page, 'acceptAlert');
  await getButton(page, 'Accept Room 7').click();
  await captureState(page, 'list-pending');
  await abortRequests();
  await captureWhenShown(page, /Couldn’t confirm/, 'list-unconfirmed');

  await page.route('**/acceptAlert', async (route) => {
    await colleague.acceptAlert(toileting);
    await route.continue();
  });
  await getButton(page, 'Accept Room 7').click();
  await captureWhenShown(page, /Already accepted/, 'list-conflict');
});

test('Alert List flags and banners', async ({ site, startShift, firestoreProxy }) => {
  const { page } = await startShift({
    staff: { displayName: LONG_STAFF_NAME },
    firestorePort: firestoreProxy.port,
  });
  await setFormFactor(page, 'phone');
  const colleague = await signInColleague(site, { displayName: LONG_STAFF_NAME });
  const overdue = await raiseAlert(site, 3_725, {
    ...SAMPLE_CALLS.fall,
    locationName: LONG_LOCATION_NAME,
  });
  await colleague.acceptAlert(overdue);
  await expireDeadline(overdue.alertId);
  await raiseAlert(site, 20, { ...SAMPLE_CALLS.door, zoneId: site.zoneB.id });
  await raiseAlert(site, 48, { ...SAMPLE_CALLS.toileting, occurrenceCount: 3 });
  await waitForText(page, 'Called 3 times');
  await waitUntilFlashEnds(page);
  await captureAllVariants(page, site, 'list-flags');

  firestoreProxy.dropTraffic();
  await captureWhenShown(page, OFFLINE_BANNER, 'list-offline');
  await openAlert(page, 'Room 7');
  await captureState(page, 'detail-offline');

  await page.evaluate(() => localStorage.removeItem('beckon.alerts'));
  await page.reload();
  await setFormFactor(page, 'phone');
  await captureWhenShown(page, 'Connecting…', 'list-loading');
  await captureWhenShown(page, OFFLINE_BANNER, 'list-offline-no-cache');
});

test('Alert Detail', async ({ site, startShift }) => {
  const { page } = await startShift();
  await setFormFactor(page, 'phone');
  const { alertId } = await raiseAlert(site, 84, {
    ...SAMPLE_CALLS.fall,
    deadlineAt: Date.now() + 45_000,
  });
  await openAlert(page, 'Room 12 bathroom');
  await captureWhenShown(page, /Delivered to/, 'detail-new');
  await expireDeadline(alertId);
  await updateDocument(`alerts/${alertId}`, { deadlineAt: Date.now() + 120_000 });
  await captureWhenShown(page, 'Escalated to level 1', 'detail-escalated');
  await getButton(page, 'Accept').click();
  await waitForText(page, 'Release');
  await captureAllVariants(page, site, 'detail-accepted');

  await getButton(page, 'Resolve').click();
  await page.getByRole('checkbox', { name: 'Resident settled' }).click();
  await page.getByRole('checkbox', { name: 'Nurse informed' }).click();
  await captureAllVariants(page, site, 'detail-resolve');
  await setFormFactor(page, 'phoneWithKeyboard');
  await page.getByRole('textbox').focus();
  await captureState(page, 'detail-resolve-keyboard');
  await setFormFactor(page, 'phone');
  const abortRequests = await holdRequests(page, 'resolveAlert');
  await getButton(page.getByRole('dialog'), 'Resolve').click();
  await captureState(page, 'detail-resolve-pending');
  await abortRequests();
  await captureWhenShown(page, /Couldn’t confirm/, 'detail-resolve-failed');
  await getButton(page.getByRole('dialog'), 'Resolve').click();
  await captureWhenShown(page, 'Done', 'detail-resolved');
  await getButton(page, 'Done').click();

  const colleague = await signInColleague(site);
  await colleague.acceptAlert(await raiseAlert(site, 22, SAMPLE_CALLS.door));
  await openAlert(page, 'Garden door');
  await captureWhenShown(page, 'Door alert raised', 'detail-colleague');

  const { locationId } = await raiseAlert(site, 15, SAMPLE_CALLS.toileting);
  await captureWhenShown(page, 'View', 'detail-incoming-alert');
  await getButton(page, /Room 7/).click();
  await sendReset(site, { locationId });
  await captureWhenShown(page, 'Done', 'detail-reset');
});

test('Assistance Request', async ({ site, startShift, firestoreProxy }) => {
  const { page } = await startShift({
    zoneIds: [site.zoneA.id, site.zoneB.id],
    firestorePort: firestoreProxy.port,
  });
  const { page: nursePage } = await startShift({
    staff: { displayName: 'Priya Nair', role: 'nurse' },
  });
  await setFormFactor(page, 'phone');
  await setFormFactor(nursePage, 'phone');
  const colleague = await signInColleague(site);
  await raiseAlert(site, 30, SAMPLE_CALLS.fall);
  await getButton(page, 'Accept Room 12 bathroom').click();
  await getButton(page, /You are responding/).click();
  await getButton(page, 'Request assistance').click();
  await page.getByRole('textbox').fill('Please bring the hoist.');
  await captureState(page, 'assistance-from-alert');

  const response = page.waitForResponse(
    (reply) => reply.url().endsWith('requestAssistance') && reply.request().method() === 'POST',
  );
  await getButton(page, 'Send request').click();
  await waitForText(page, 'Please bring the hoist.');
  await captureWhenShown(page, /reached 1 colleague/, 'assistance-waiting');
  await colleague.acceptAlert((await (await response).json()).result);
  await openAlert(nursePage, 'needs help');
  await captureWhenShown(nursePage, 'I’m coming too', 'detail-assistance');
  await getButton(nursePage, 'I’m coming too').click();
  await waitForText(page, 'Priya Nair');
  await captureAllVariants(page, site, 'assistance-responders');
  await getButton(page, 'I no longer need help').click();
  await captureWhenShown(page, 'Request cancelled', 'assistance-cancelled');

  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Help').click();
  await captureAllVariants(page, site, 'assistance-general');
  await getButton(page, /Where are you/).click();
  await captureWhenShown(page, 'Garden door', 'assistance-location');
  await page.getByRole('radio', { name: 'Garden door' }).click();
  firestoreProxy.dropTraffic();
  await captureWhenShown(page, OFFLINE_BANNER, 'assistance-offline');
});
