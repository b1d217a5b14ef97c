import {
  buildAlert,
  buildColleagueShift,
  buildShift,
  buildSite,
} from '../../tests/support/builders';
import { applyAccept, applyRelease } from '../alerts/assignment';
import { applyDeadline } from '../alerts/escalation';
import { applyReset, applyResolve } from '../alerts/resolution';
import { summarizeResponses } from './responseSummary';

const site = buildSite({ timeZone: 'Europe/London' });
const carer = buildShift();
const colleague = buildColleagueShift();
const siteState = { site, shifts: [carer, colleague] };

const TRANSITIONS = {
  escalate: (alert, now) => applyDeadline(alert, siteState, now),
  accept: (alert, now) => applyAccept(alert, carer, site, now),
  release: (alert, now) => applyRelease(alert, carer, siteState, now),
  acceptAgain: (alert, now) => applyAccept(alert, colleague, site, now),
  resolve: (alert, now) => applyResolve(alert, carer, null, now),
  reset: (alert, now) => applyReset(alert, null, now),
  cancel: (alert, now) => applyResolve({ ...alert, senderShiftId: carer.id }, carer, null, now),
};

/** `steps` maps each transition, in order, to its time in seconds after creation. */
function simulateAlert(createdAtText, steps) {
  const createdAt = Date.parse(createdAtText);
  let alert = buildAlert({ createdAt, deadlineAt: createdAt + 60_000 });
  for (const [name, offsetSec] of Object.entries(steps)) {
    alert = TRANSITIONS[name](alert, createdAt + offsetSec * 1000).alert;
  }
  return alert;
}

// Sunday 25 October 2026 has 25 hours in London: 01:00 to 02:00 occurs twice.
const SUNDAY_NIGHT = Date.parse('2026-10-25T23:59:59Z');
const ALERTS = [
  // The previous week.
  simulateAlert('2026-10-18T23:59:59+01:00', { accept: 1, resolve: 2 }),
  // Monday and Saturday.
  simulateAlert('2026-10-19T00:00:00+01:00', { accept: 5, resolve: 50 }),
  simulateAlert('2026-10-24T23:59:59+01:00', { accept: 7, resolve: 70 }),
  // Sunday.
  simulateAlert('2026-10-25T00:00:00+01:00', { accept: 10, resolve: 100 }),
  simulateAlert('2026-10-25T01:30:00+01:00', {
    accept: 20,
    release: 30,
    acceptAgain: 80,
    resolve: 300,
  }),
  simulateAlert('2026-10-25T01:30:00Z', { reset: 4 }),
  simulateAlert('2026-10-25T01:45:00Z', { cancel: 6 }),
  simulateAlert('2026-10-25T09:00:00Z', { escalate: 60, accept: 90, resolve: 400 }),
  simulateAlert('2026-10-25T09:59:59Z', { escalate: 60, resolve: 140 }),
  simulateAlert('2026-10-25T23:50:00Z', { accept: 40 }),
  simulateAlert('2026-10-25T23:59:50Z', {}),
];

describe('summarizeResponses', () => {
  it('computes the figures of a 25-hour day', () => {
    // Response times: 10, 20, 40, 90. Resolve times: 4, 6, 100, 140, 300, 400.
    expect(summarizeResponses(ALERTS, 'today', site.timeZone, SUNDAY_NIGHT)).toMatchObject({
      alertCount: 8,
      medianResponseSec: 30,
      p90ResponseSec: 90,
      medianResolveSec: 120,
      escalatedCount: 2,
      unacceptedCount: 4,
    });
  });

  it('computes the figures of the week from Monday', () => {
    // Response times: 5, 7, 10, 20, 40, 90. Resolve times: 4, 6, 50, 70, 100, 140, 300, 400.
    expect(summarizeResponses(ALERTS, 'week', site.timeZone, SUNDAY_NIGHT)).toMatchObject({
      alertCount: 10,
      medianResponseSec: 15,
      p90ResponseSec: 90,
      medianResolveSec: 85,
      escalatedCount: 2,
      unacceptedCount: 4,
    });
  });

  it('gives each occurrence of the repeated hour its own bucket', () => {
    const { buckets } = summarizeResponses(ALERTS, 'today', site.timeZone, SUNDAY_NIGHT);

    expect(buckets.filter((bucket) => bucket.alertCount > 0)).toEqual([
      { startAt: Date.parse('2026-10-25T00:00+01:00'), alertCount: 1 },
      { startAt: Date.parse('2026-10-25T01:00+01:00'), alertCount: 1 },
      { startAt: Date.parse('2026-10-25T01:00Z'), alertCount: 2 },
      { startAt: Date.parse('2026-10-25T09:00Z'), alertCount: 2 },
      { startAt: Date.parse('2026-10-25T23:00Z'), alertCount: 2 },
    ]);
  });

  it('gives each day of the week a bucket', () => {
    const { buckets } = summarizeResponses(ALERTS, 'week', site.timeZone, SUNDAY_NIGHT);

    expect(buckets.map((bucket) => bucket.alertCount)).toEqual([1, 0, 0, 0, 0, 1, 8]);
  });

  it('returns null response times when nobody accepted an alert', () => {
    const alerts = [simulateAlert('2026-10-25T12:00Z', { reset: 4 })];

    expect(summarizeResponses(alerts, 'today', site.timeZone, SUNDAY_NIGHT)).toMatchObject({
      medianResponseSec: null,
      p90ResponseSec: null,
    });
  });
});
