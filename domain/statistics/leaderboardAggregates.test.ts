import { buildAlert, NOW } from '../../tests/support/builders';
import {
  applyIncrement,
  buildLeaderboardEntry,
  getLeaderboardIncrements,
} from './leaderboardAggregates';

const DAY_MS = 86_400_000;
const NEVER_ACCEPTED = { firstAcceptedByStaffId: null, responseTimeSec: null };

/** By default, Maya accepted the alert after 30 s and resolved it at `NOW`. */
function buildResolvedAlert(overrides = {}) {
  return buildAlert({
    state: 'resolved',
    responseTimeSec: 30,
    firstAcceptedByStaffId: 'maya',
    resolvedAt: NOW,
    resolvedByStaffId: 'maya',
    resolutionReason: 'staff',
    ...overrides,
  });
}

function computeEntry(alerts, { staffId = 'maya', period = 'today', timeZone = 'UTC' } = {}) {
  const aggregate = alerts
    .flatMap((alert) => getLeaderboardIncrements(alert, timeZone))
    .filter((increment) => increment.staffId === staffId && increment.period === period)
    .reduce(applyIncrement, null);
  return aggregate && buildLeaderboardEntry(aggregate);
}

describe('leaderboard aggregates', () => {
  it('computes the count and the median of several alerts', () => {
    const alerts = [10, 200, 40].map((responseTimeSec) => buildResolvedAlert({ responseTimeSec }));

    expect(computeEntry(alerts)).toMatchObject({ alertsResolved: 3, medianResponseSec: 40 });
  });

  it('credits the first accepter with only the response time', () => {
    const alert = buildResolvedAlert({ resolvedByStaffId: 'tom' });

    expect(computeEntry([alert])).toMatchObject({ alertsResolved: 0, medianResponseSec: 30 });
  });

  it('credits the resolver with only the count', () => {
    const alert = buildResolvedAlert({ firstAcceptedByStaffId: 'tom' });

    expect(computeEntry([alert])).toMatchObject({ alertsResolved: 1, medianResponseSec: null });
  });

  it('excludes an alert that nobody accepted from the median', () => {
    const alerts = [buildResolvedAlert(), buildResolvedAlert(NEVER_ACCEPTED)];

    expect(computeEntry(alerts)).toMatchObject({ alertsResolved: 2, medianResponseSec: 30 });
  });

  it.each(['reset', 'cancelled'])(
    'adds a response time but no count for resolutionReason %s',
    (resolutionReason) => {
      const alert = buildResolvedAlert({ resolutionReason });

      expect(computeEntry([alert])).toMatchObject({ alertsResolved: 0, medianResponseSec: 30 });
    },
  );

  it('ignores an alert that is still open', () => {
    expect(computeEntry([buildResolvedAlert({ state: 'accepted', resolvedAt: null })])).toBeNull();
  });

  it('restarts the day after midnight', () => {
    const alerts = [
      buildResolvedAlert(),
      buildResolvedAlert({ resolvedAt: NOW + DAY_MS, responseTimeSec: 8 }),
    ];

    expect(computeEntry(alerts)).toMatchObject({ alertsResolved: 1, medianResponseSec: 8 });
  });

  it('continues the week after midnight', () => {
    const alerts = [buildResolvedAlert(), buildResolvedAlert({ resolvedAt: NOW + DAY_MS })];

    expect(computeEntry(alerts, { period: 'week' }).alertsResolved).toBe(2);
  });

  it("keeps today's aggregate when yesterday's alert commits late", () => {
    const alerts = [
      buildResolvedAlert(),
      buildResolvedAlert({ resolvedAt: NOW - DAY_MS, responseTimeSec: 8 }),
    ];

    expect(computeEntry(alerts)).toMatchObject({ alertsResolved: 1, medianResponseSec: 30 });
  });

  it('counts the first and last minute of a 25-hour day together', () => {
    const alerts = ['2026-10-24T23:00Z', '2026-10-25T23:59Z'].map((time) =>
      buildResolvedAlert({ resolvedAt: Date.parse(time) }),
    );

    expect(computeEntry(alerts, { timeZone: 'Europe/London' }).alertsResolved).toBe(2);
  });

  it('restarts the period when a new timeZone moves its start earlier', () => {
    const [utcIncrement] = getLeaderboardIncrements(buildResolvedAlert(), 'UTC');
    const [berlinIncrement] = getLeaderboardIncrements(buildResolvedAlert(), 'Europe/Berlin');

    const aggregate = [utcIncrement, berlinIncrement].reduce(applyIncrement, null);

    expect(aggregate.periodStartAt).toBe(Date.parse('2027-01-05T23:00Z'));
  });
});
