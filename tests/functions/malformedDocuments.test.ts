import { randomUUID } from 'node:crypto';

import {
  backdateDeadline,
  createTestSite,
  deleteTestSites,
  getAlert,
  getShift,
  ingestAlert,
  runReconcileSites,
  setDocument,
  signInStaff,
  updateDocument,
} from '../support/emulator';

let site;
let carer;

beforeEach(async () => {
  site = await createTestSite();
  carer = await signInStaff(site);
});

afterEach(deleteTestSites);

it.each([
  ['missing', {}],
  ['null', { escalationDelaysSec: null, priorityBySource: null, timeZone: null }],
  ['invalid', { escalationDelaysSec: 'soon', priorityBySource: { pullCord: 9 }, timeZone: 7 }],
])(
  'raises an alert with the defaults when site settings are %s',
  async (_description, settings) => {
    await setDocument(`sites/${site.id}`, settings);

    const alert = await ingestAlert(site);

    expect(alert).toMatchObject({ priority: 1, deadlineAt: alert.createdAt + 60_000 });
  },
);

it('raises a site-wide alert when the location document is malformed', async () => {
  await updateDocument(`locations/${site.zoneA.locationId}`, { zoneId: '' });

  expect(await ingestAlert(site)).toMatchObject({ zoneId: null, escalationLevel: 2 });
});

it('does not count a malformed shift as coverage', async () => {
  await updateDocument(`shifts/${carer.shiftId}`, { startedAt: 'morning' });

  expect((await ingestAlert(site)).escalationLevel).toBe(3);
});

it('keeps a shift open when an unrelated staff field is invalid', async () => {
  await updateDocument(`staff/${carer.staffId}`, { role: 'manager' });

  await runReconcileSites();

  expect((await getShift(carer.shiftId)).endedAt).toBeNull();
});

it('escalates a valid alert beside a malformed alert, shift and site document', async () => {
  const alert = await ingestAlert(site);
  await setDocument(`alerts/${randomUUID()}`, {
    siteId: site.id,
    state: 'accepted',
    acceptedByShiftId: 'a/b',
  });
  await setDocument(`shifts/${randomUUID()}`, { siteId: site.id, endedAt: null, zoneIds: 7 });
  await updateDocument(`sites/${site.id}`, { escalationDelaysSec: [-1] });
  await backdateDeadline(alert.id);

  await runReconcileSites();

  expect((await getAlert(alert.id)).escalationLevel).toBe(1);
});

it('escalates an alert whose deadlineAt is malformed', async () => {
  const alert = await ingestAlert(site);
  await updateDocument(`alerts/${alert.id}`, { deadlineAt: 'later' });

  await runReconcileSites();

  expect((await getAlert(alert.id)).escalationLevel).toBe(1);
});

it('releases an accepted alert whose acceptedByShiftId is malformed', async () => {
  const alert = await ingestAlert(site);
  await updateDocument(`alerts/${alert.id}`, { state: 'accepted', acceptedByShiftId: 'a/b' });

  await runReconcileSites();

  expect((await getAlert(alert.id)).state).toBe('new');
});
