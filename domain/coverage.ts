import type { Alert, EscalationLevel } from './schemas/alert';
import type { Shift } from './schemas/shift';
import type { Zone } from './schemas/site';

export function isShiftReachable(shift: Shift): boolean {
  return shift.endedAt === null && shift.unreachableSince === null;
}

export function isOnDnd(shift: Shift, now: number): boolean {
  return shift.dndUntil !== null && shift.dndUntil > now;
}

export function isShiftAvailable(shift: Shift, now: number): boolean {
  return isShiftReachable(shift) && !isOnDnd(shift, now);
}

function isZoneCovered(shifts: Shift[], zoneId: string, now: number): boolean {
  return shifts.some((shift) => shift.zoneIds.includes(zoneId) && isShiftAvailable(shift, now));
}

export function getUncoveredZones(shifts: Shift[], zones: Zone[], now: number): Zone[] {
  return zones.filter((zone) => !isZoneCovered(shifts, zone.id, now));
}

/** Returns the lowest level at which the alert has a recipient other than its sender. */
export function getMinimumEscalationLevel(
  shifts: Shift[],
  alert: Pick<Alert, 'zoneId' | 'senderShiftId'>,
  now: number,
): EscalationLevel {
  const otherShifts = shifts.filter((shift) => shift.id !== alert.senderShiftId);
  if (alert.zoneId !== null && isZoneCovered(otherShifts, alert.zoneId, now)) {
    return 0;
  }
  return otherShifts.some(isShiftReachable) ? 2 : 3;
}
