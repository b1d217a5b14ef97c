import { eachDayOfInterval, format, parseISO, subDays } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { AlertTransition, SiteState } from '../../domain/alerts/transition';
import { shiftSchema, type Shift } from '../../domain/schemas/shift';
import type { Site } from '../../domain/schemas/site';
import { createRandomGenerator } from './random';
import { simulateAlert } from './simulateAlert';
import { ZONES } from './site';
import { ALL_STAFF, type SeedStaff } from './staff';

const DAY_COUNT = 7;
const HOUR_MS = 3_600_000;

/** By site-local hour: quiet nights, and peaks at waking, lunch and bedtime. */
const HOUR_WEIGHTS = [2, 1, 1, 1, 2, 3, 5, 8, 7, 5, 3, 3, 5, 4, 2, 2, 3, 4, 5, 6, 6, 4, 3, 2];
const TOTAL_WEIGHT = HOUR_WEIGHTS.reduce((sum, weight) => sum + weight);

/** Names the actor in past timelines. It is not stored. */
function buildPastShift(site: Site, staff: SeedStaff): Shift {
  return shiftSchema.parse({
    id: `past-shift-${staff.id}`,
    siteId: site.id,
    staffId: staff.id,
    deviceId: `past-device-${staff.id}`,
    displayName: staff.displayName,
    role: staff.role,
    zoneIds: ZONES.map((zone) => zone.id),
    startedAt: 0,
    endedAt: null,
  });
}

function simulateDay(
  isoDate: string,
  siteState: SiteState,
  meanAlertCount: number,
): AlertTransition[] {
  const random = createRandomGenerator(isoDate);
  const midnight = fromZonedTime(`${isoDate}T00:00:00`, siteState.site.timeZone).getTime();
  return HOUR_WEIGHTS.flatMap((weight, hour) => {
    const alertCount = Math.floor((meanAlertCount * weight) / TOTAL_WEIGHT + random());
    return Array.from({ length: alertCount }, (_, index) => {
      const createdAt = midnight + Math.floor((hour + random()) * HOUR_MS);
      return simulateAlert(`history-${isoDate}-${hour}-${index}`, siteState, createdAt);
    });
  });
}

/** Returns the alerts of the last 7 site-local days that are resolved by `now`, with their events. */
export function buildHistory(site: Site, meanAlertsPerDay: number, now: number): AlertTransition[] {
  const siteState = { site, shifts: ALL_STAFF.map((staff) => buildPastShift(site, staff)) };
  const today = parseISO(formatInTimeZone(now, site.timeZone, 'yyyy-MM-dd'));
  return eachDayOfInterval({ start: subDays(today, DAY_COUNT - 1), end: today })
    .flatMap((day) => simulateDay(format(day, 'yyyy-MM-dd'), siteState, meanAlertsPerDay))
    .filter(({ events }) => events.every((event) => event.at <= now));
}
