import { getPeriodRange } from '../../domain/periods';
import { decodeTimestamps } from '../../domain/schemas/timestamps';
import {
  createTestSite,
  deleteTestSites,
  getAlert,
  getTestFirestore,
  ingestAlert,
  sendReset,
  signInStaff,
  updateDocument,
} from '../support/emulator';
import { getMiddayTimeZone } from '../support/getMiddayTimeZone';

let site;
let maya;

beforeEach(async () => {
  site = await createTestSite({ timeZone: getMiddayTimeZone() });
  maya = await signInStaff(site, { displayName: 'Maya Okafor' });
});

afterEach(deleteTestSites);

async function getEntries(period = 'today') {
  const snapshot = await getTestFirestore()
    .collection('leaderboard')
    .where('siteId', '==', site.id)
    .where('period', '==', period)
    .orderBy('displayName')
    .get();
  return snapshot.docs.map((document) => decodeTimestamps(document.data()));
}

async function updateAggregates(changes) {
  const snapshot = await getTestFirestore()
    .collection(`sites/${site.id}/leaderboardAggregates`)
    .get();
  await Promise.all(snapshot.docs.map((document) => updateDocument(document.ref.path, changes)));
}

async function ingestAndAccept(overrides = {}) {
  const { id: alertId } = await ingestAlert(site, overrides);
  await maya.acceptAlert({ alertId });
  return alertId;
}

describe('leaderboard', () => {
  it.each(['today', 'week'])(
    'stores only the name and figures of the resolver for %s',
    async (period) => {
      const alertId = await ingestAndAccept();

      await maya.resolveAlert({ alertId, notes: 'Helped back to bed' });

      expect(await getEntries(period)).toEqual([
        {
          siteId: site.id,
          staffId: maya.staffId,
          displayName: 'Maya Okafor',
          period,
          periodStartAt: getPeriodRange(period, site.timeZone, Date.now()).startAt,
          alertsResolved: 1,
          medianResponseSec: (await getAlert(alertId)).responseTimeSec,
        },
      ]);
    },
  );

  it('counts concurrent retries of one resolve once', async () => {
    const alertId = await ingestAndAccept();

    await Promise.all([1, 2, 3].map(() => maya.resolveAlert({ alertId })));

    expect(await getEntries()).toMatchObject([{ alertsResolved: 1 }]);
  });

  it('counts each of two concurrent resolves', async () => {
    const alertIds = [await ingestAndAccept(), await ingestAndAccept({ source: 'door' })];

    await Promise.all(alertIds.map((alertId) => maya.resolveAlert({ alertId })));

    expect(await getEntries()).toMatchObject([{ alertsResolved: 2 }]);
  });

  it('splits a released alert between its first accepter and its resolver', async () => {
    const tom = await signInStaff(site, { displayName: 'Tom Reyes' });
    const alertId = await ingestAndAccept();
    await maya.releaseAlert({ alertId });
    await tom.acceptAlert({ alertId });

    await tom.resolveAlert({ alertId });

    expect(await getEntries()).toMatchObject([
      { displayName: 'Maya Okafor', alertsResolved: 0, medianResponseSec: expect.any(Number) },
      { displayName: 'Tom Reyes', alertsResolved: 1, medianResponseSec: null },
    ]);
  });

  it('records the response time but no count when a released alert is reset', async () => {
    await maya.releaseAlert({ alertId: await ingestAndAccept() });

    await sendReset(site);

    expect(await getEntries()).toMatchObject([
      { alertsResolved: 0, medianResponseSec: expect.any(Number) },
    ]);
  });

  it('credits nobody for a cancelled request', async () => {
    const { alertId } = await maya.requestAssistance({ zoneId: site.zoneA.id });

    await expect(maya.resolveAlert({ alertId })).resolves.toEqual({ ok: true });

    expect(await getEntries()).toEqual([]);
  });

  it.each([
    ['of an earlier period', { periodStartAt: 0, alertsResolved: 9 }],
    ['that is malformed', { alertsResolved: 'nine' }],
  ])('replaces an aggregate %s', async (_description, changes) => {
    await maya.resolveAlert({ alertId: await ingestAndAccept() });
    await maya.resolveAlert({ alertId: await ingestAndAccept() });
    await updateAggregates(changes);

    await maya.resolveAlert({ alertId: await ingestAndAccept() });

    expect(await getEntries()).toMatchObject([{ alertsResolved: 1 }]);
  });
});
