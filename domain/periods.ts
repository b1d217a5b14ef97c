import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { Period } from './schemas/fields';

/** `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

function getMidnight(calendarDate: Date, timeZone: string): number {
  return fromZonedTime(`${format(calendarDate, 'yyyy-MM-dd')}T00:00:00`, timeZone).getTime();
}

/** Returns the day, or the week from Monday, that contains `now` in `timeZone`. */
export function getPeriodRange(period: Period, timeZone: string, now: number): TimeRange {
  const today = parseISO(formatInTimeZone(now, timeZone, 'yyyy-MM-dd'));
  const firstDay = period === 'today' ? today : startOfISOWeek(today);
  const dayCount = period === 'today' ? 1 : 7;
  return {
    startAt: getMidnight(firstDay, timeZone),
    endAt: getMidnight(addDays(firstDay, dayCount), timeZone),
  };
}
