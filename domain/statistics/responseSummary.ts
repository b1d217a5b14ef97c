import type { ResponseSummary } from '../api/responses';
import { getBucketRanges, getPeriodRange, type TimeRange } from '../periods';
import type { Alert } from '../schemas/alert';
import type { Period } from '../schemas/fields';
import { getPercentile, getRoundedMedian } from './percentiles';

export const SUMMARY_FIELDS = [
  'createdAt',
  'escalationLevel',
  'responseTimeSec',
  'resolveTimeSec',
] as const;

type SummaryAlert = Pick<Alert, (typeof SUMMARY_FIELDS)[number]>;

function filterByRange(alerts: SummaryAlert[], range: TimeRange): SummaryAlert[] {
  return alerts.filter(({ createdAt }) => createdAt >= range.startAt && createdAt < range.endAt);
}

/** Returns the figures for the alerts created in the `period` that contains `now`. */
export function summarizeResponses(
  alerts: SummaryAlert[],
  period: Period,
  timeZone: string,
  now: number,
): ResponseSummary {
  const periodAlerts = filterByRange(alerts, getPeriodRange(period, timeZone, now));
  const responseTimesSec = periodAlerts.flatMap((alert) => alert.responseTimeSec ?? []);
  const resolveTimesSec = periodAlerts.flatMap((alert) => alert.resolveTimeSec ?? []);
  return {
    alertCount: periodAlerts.length,
    medianResponseSec: getRoundedMedian(responseTimesSec),
    p90ResponseSec: getPercentile(responseTimesSec, 90),
    medianResolveSec: getRoundedMedian(resolveTimesSec),
    escalatedCount: periodAlerts.filter((alert) => alert.escalationLevel > 0).length,
    unacceptedCount: periodAlerts.length - responseTimesSec.length,
    buckets: getBucketRanges(period, timeZone, now).map((range) => ({
      startAt: range.startAt,
      alertCount: filterByRange(periodAlerts, range).length,
    })),
  };
}
