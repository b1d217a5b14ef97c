import { getPeriodRange } from '../periods';
import type { Alert } from '../schemas/alert';
import { periodSchema } from '../schemas/fields';
import type { LeaderboardAggregate, LeaderboardEntry } from '../schemas/leaderboard';
import { getRoundedMedian } from './percentiles';

/** What one resolved alert adds to one staff member's aggregate for one period. */
export interface LeaderboardIncrement extends LeaderboardAggregate {
  periodEndAt: number;
}

type StaffIncrement = Omit<LeaderboardAggregate, 'siteId' | 'period' | 'periodStartAt'>;

function getStaffIncrements(alert: Alert): StaffIncrement[] {
  const increments: StaffIncrement[] = [];
  if (alert.firstAcceptedByStaffId !== null && alert.responseTimeSec !== null) {
    increments.push({
      staffId: alert.firstAcceptedByStaffId,
      displayName: alert.firstAcceptedByName ?? '',
      alertsResolved: 0,
      responseTimesSec: [alert.responseTimeSec],
    });
  }
  if (alert.resolvedByStaffId !== null && alert.resolutionReason === 'staff') {
    increments.push({
      staffId: alert.resolvedByStaffId,
      displayName: alert.resolvedByName ?? '',
      alertsResolved: 1,
      responseTimesSec: [],
    });
  }
  return increments;
}

/** Credits the first accepter and the resolver, in the day and week that contain `resolvedAt`. */
export function getLeaderboardIncrements(alert: Alert, timeZone: string): LeaderboardIncrement[] {
  const { siteId, resolvedAt } = alert;
  if (resolvedAt === null) {
    return [];
  }
  return periodSchema.options.flatMap((period) => {
    const { startAt, endAt } = getPeriodRange(period, timeZone, resolvedAt);
    return getStaffIncrements(alert).map((increment) => ({
      ...increment,
      siteId,
      period,
      periodStartAt: startAt,
      periodEndAt: endAt,
    }));
  });
}

/** Adds `increment` to `aggregate`. An increment of a new period replaces the aggregate. */
export function applyIncrement(
  aggregate: LeaderboardAggregate | null,
  { periodEndAt, ...increment }: LeaderboardIncrement,
): LeaderboardAggregate {
  // A transaction that started before midnight can commit after the first one of the next day.
  if (aggregate && aggregate.periodStartAt >= periodEndAt) {
    return aggregate;
  }
  if (aggregate?.periodStartAt !== increment.periodStartAt) {
    return increment;
  }
  return {
    ...increment,
    alertsResolved: aggregate.alertsResolved + increment.alertsResolved,
    responseTimesSec: [...aggregate.responseTimesSec, ...increment.responseTimesSec],
  };
}

export function buildLeaderboardEntry(aggregate: LeaderboardAggregate): LeaderboardEntry {
  const { responseTimesSec, ...fields } = aggregate;
  return { ...fields, medianResponseSec: getRoundedMedian(responseTimesSec) };
}
