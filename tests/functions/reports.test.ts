import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';

import { getPeriodRange } from '../../domain/periods';
import { buildAlert } from '../support/builders';
import {
  callFunction,
  createTestSite,
  deleteTestSites,
  provisionDevice,
  revokeDevice,
  setDocument,
  signInStaff,
} from '../support/emulator';
import { getMiddayTimeZone } from '../support/getMiddayTimeZone';

const TODAY = { period: 'today' };
const PERMISSION_DENIED = { status: 'PERMISSION_DENIED' };

let site;
let lead;

beforeEach(async () => {
  site = await createTestSite({ timeZone: getMiddayTimeZone() });
  lead = await signInStaff(site, { role: 'lead' });
});

afterEach(deleteTestSites);

function storeResolvedAlert(overrides = {}) {
  const alert = buildAlert({
    id: randomUUID(),
    siteId: site.id,
    zoneId: site.zoneA.id,
    state: 'resolved',
    resolutionReason: 'staff',
    createdAt: Date.now(),
    deadlineAt: null,
    ...overrides,
  });
  return setDocument(`alerts/${alert.id}`, alert);
}

function parseRows({ csv }) {
  return parse(csv, { bom: true, columns: true });
}

describe.each(['getResponseSummary', 'exportAlertsCsv'])('%s authorization', (name) => {
  it.each(['carer', 'nurse'])('denies a %s', async (role) => {
    const staff = await signInStaff(site, { role });

    await expect(staff[name](TODAY)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a display', async () => {
    const display = await provisionDevice(site, { kind: 'display' });

    await expect(display[name](TODAY)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a lead whose shift has ended', async () => {
    await lead.endShift();

    await expect(lead[name](TODAY)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a lead on a revoked device', async () => {
    await revokeDevice(lead);

    await expect(lead[name](TODAY)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a signed-out client', async () => {
    await expect(callFunction(name, TODAY)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  });
});

describe('getResponseSummary', () => {
  it('returns the figures of the stored alerts', async () => {
    await storeResolvedAlert({ responseTimeSec: 20, resolveTimeSec: 100 });
    await storeResolvedAlert({ responseTimeSec: 90, resolveTimeSec: 300, escalationLevel: 1 });
    await storeResolvedAlert({ resolutionReason: 'reset', resolveTimeSec: 5 });

    expect(await lead.getResponseSummary(TODAY)).toMatchObject({
      ok: true,
      alertCount: 3,
      medianResponseSec: 55,
      p90ResponseSec: 90,
      medianResolveSec: 100,
      escalatedCount: 1,
      unacceptedCount: 1,
    });
  });

  it.each(['today', 'week'])(
    'starts %s at midnight in the time zone of the site',
    async (period) => {
      const { startAt } = getPeriodRange(period, site.timeZone, Date.now());
      await storeResolvedAlert({ createdAt: startAt - 1, responseTimeSec: 10 });
      await storeResolvedAlert({ createdAt: startAt, responseTimeSec: 20 });

      expect(await lead.getResponseSummary({ period })).toMatchObject({
        alertCount: 1,
        medianResponseSec: 20,
      });
    },
  );

  it('counts a malformed alert without its invalid response time', async () => {
    await storeResolvedAlert({ responseTimeSec: 20 });
    await storeResolvedAlert({ responseTimeSec: 'invalid' });

    expect(await lead.getResponseSummary(TODAY)).toMatchObject({
      alertCount: 2,
      medianResponseSec: 20,
    });
  });

  it("gives another site's lead no figures of this site", async () => {
    await storeResolvedAlert({ responseTimeSec: 20 });
    const otherLead = await signInStaff(await createTestSite(), { role: 'lead' });

    const summary = await otherLead.getResponseSummary({ ...TODAY, siteId: site.id });

    expect(summary).toMatchObject({ alertCount: 0, medianResponseSec: null });
  });
});

describe('exportAlertsCsv', () => {
  it('lists the alerts oldest first, with their zone names', async () => {
    await storeResolvedAlert({ zoneId: site.zoneA.id, responseTimeSec: 20 });
    await storeResolvedAlert({ zoneId: site.zoneB.id, createdAt: Date.now() - 60_000 });

    expect(parseRows(await lead.exportAlertsCsv(TODAY))).toMatchObject([
      { Zone: site.zoneB.name, 'Response time (s)': '' },
      { Zone: site.zoneA.name, 'Response time (s)': '20' },
    ]);
  });

  it('excludes alerts created before the period', async () => {
    const { startAt } = getPeriodRange('today', site.timeZone, Date.now());
    await storeResolvedAlert({ createdAt: startAt - 1, locationName: 'Room 1' });
    await storeResolvedAlert({ createdAt: startAt, locationName: 'Room 2' });

    expect(parseRows(await lead.exportAlertsCsv(TODAY))).toMatchObject([{ Location: 'Room 2' }]);
  });

  it('omits the notes of an exported alert', async () => {
    await storeResolvedAlert({ locationName: 'Room 1', notes: 'Bruise on the left arm' });

    const { csv } = await lead.exportAlertsCsv(TODAY);

    expect(csv).toContain('Room 1');
    expect(csv).not.toContain('Bruise');
  });

  it("gives another site's lead no rows of this site", async () => {
    await storeResolvedAlert();
    const otherLead = await signInStaff(await createTestSite(), { role: 'lead' });

    expect(parseRows(await otherLead.exportAlertsCsv({ ...TODAY, siteId: site.id }))).toEqual([]);
  });
});
