import { NOW } from '../../tests/support/builders';
import { rankLeaderboard } from './leaderboard';

const MONDAY = Date.parse('2027-01-04T00:00Z');
const WEDNESDAY = Date.parse('2027-01-06T00:00Z');
const THURSDAY = Date.parse('2027-01-07T00:00Z');

function buildEntry(displayName, overrides = {}) {
  return {
    siteId: 'site-1',
    staffId: displayName,
    displayName,
    period: 'today',
    periodStartAt: WEDNESDAY,
    alertsResolved: 1,
    medianResponseSec: 30,
    ...overrides,
  };
}

function getRankedNames(entries) {
  return rankLeaderboard(entries, 'today', 'UTC', NOW).map((entry) => entry.displayName);
}

describe('rankLeaderboard', () => {
  it('ranks a higher count above a lower median', () => {
    const entries = [
      buildEntry('Ana'),
      buildEntry('Tom', { alertsResolved: 2, medianResponseSec: 90 }),
    ];

    expect(getRankedNames(entries)).toEqual(['Tom', 'Ana']);
  });

  it('ranks equal counts by the lower median', () => {
    const entries = [buildEntry('Ana'), buildEntry('Tom', { medianResponseSec: 0 })];

    expect(getRankedNames(entries)).toEqual(['Tom', 'Ana']);
  });

  it('ranks a null median last among equal counts', () => {
    const entries = [buildEntry('Ana', { medianResponseSec: null }), buildEntry('Tom')];

    expect(getRankedNames(entries)).toEqual(['Tom', 'Ana']);
  });

  it('orders equal figures by name', () => {
    expect(getRankedNames([buildEntry('Tom'), buildEntry('Ana')])).toEqual(['Ana', 'Tom']);
  });

  it("drops yesterday's entries at midnight", () => {
    expect(rankLeaderboard([buildEntry('Ana')], 'today', 'UTC', THURSDAY)).toEqual([]);
  });

  it('separates the day from the week on a Monday, when both have the same start', () => {
    const dayEntry = buildEntry('Ana', { period: 'today', periodStartAt: MONDAY });
    const weekEntry = buildEntry('Ana', { period: 'week', periodStartAt: MONDAY });

    expect(rankLeaderboard([dayEntry, weekEntry], 'week', 'UTC', MONDAY)).toEqual([weekEntry]);
  });
});
