import { getPeriodRange } from '../periods';
import type { Period } from '../schemas/fields';
import type { LeaderboardEntry } from '../schemas/leaderboard';

function getMedianSortKey(entry: LeaderboardEntry): number {
  return entry.medianResponseSec ?? Number.MAX_SAFE_INTEGER;
}

function compareEntries(first: LeaderboardEntry, second: LeaderboardEntry): number {
  return (
    second.alertsResolved - first.alertsResolved ||
    getMedianSortKey(first) - getMedianSortKey(second) ||
    first.displayName.localeCompare(second.displayName)
  );
}

/** Returns the entries of the `period` that contains `now`, by count and then by lower median. */
export function rankLeaderboard(
  entries: LeaderboardEntry[],
  period: Period,
  timeZone: string,
  now: number,
): LeaderboardEntry[] {
  const { startAt } = getPeriodRange(period, timeZone, now);
  return entries
    .filter((entry) => entry.period === period && entry.periodStartAt === startAt)
    .sort(compareEntries);
}
