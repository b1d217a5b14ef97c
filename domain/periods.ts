import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { Period } from './schemas/fields';

const HOUR_MS = 3_600_000;
const DATE_FORMAT = 'yyyy-MM-dd';

/** `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

function getStartOfDay(calendarDate: Date, timeZone: string): number {
  const date = format(calendarDate, DATE_FORMAT);
  const midnight = fromZonedTime(`${date}T00:00:00`, timeZone).getTime();
  // fromZonedTime can be an hour off where a clock change skips or repeats 00:00.
  const candidates = [midnight - HOUR_MS, midnight, midnight + HOUR_MS];
  return (
    candidates.find((time) => formatInTimeZone(time, timeZone, DATE_FORMAT) === date) ?? midnight
  );
}

/** Returns the day, or the week from Monday, that contains `now` in `timeZone`. */
export function getPeriodRange(period: Period, timeZone: string, now: number): TimeRange {
  const today = parseISO(formatInTimeZone(now, timeZone, DATE_FORMAT));
  const firstDay = period === 'today' ? today : startOfISOWeek(today);
  const dayCount = period === 'today' ? 1 : 7;
  return {
    startAt: getStartOfDay(firstDay, timeZone),
    endAt: getStartOfDay(addDays(firstDay, dayCount), timeZone),
  };
}

/** Splits today into hours (23 or 25 on a clock change), or this week into days. */
export function getBucketRanges(period: Period, timeZone: string, now: number): TimeRange[] {
  const { startAt, endAt } = getPeriodRange(period, timeZone, now);
  if (period === 'week') {
    return Array.from({ length: 7 }, (_, dayIndex) => {
      const midday = startAt + (dayIndex * 24 + 12) * HOUR_MS;
      return getPeriodRange('today', timeZone, midday);
    });
  }
  return Array.from({ length: Math.ceil((endAt - startAt) / HOUR_MS) }, (_, hourIndex) => ({
    startAt: startAt + hourIndex * HOUR_MS,
    endAt: startAt + (hourIndex + 1) * HOUR_MS,
  }));
}
