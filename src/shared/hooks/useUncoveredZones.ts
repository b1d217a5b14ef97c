import { getUncoveredZones } from '../../../domain/coverage';
import type { Shift } from '../../../domain/schemas/shift';
import type { Zone } from '../../../domain/schemas/site';
import { useClockValue } from './useClockValue';

/** Coverage depends on the time only through DND expiry, so the latest expiry stands in for it. */
export function useUncoveredZones(shifts: Shift[], zones: Zone[]): Zone[] {
  const latestDndExpiry = useClockValue((now) =>
    Math.max(0, ...shifts.map((shift) => shift.dndUntil ?? 0).filter((time) => time <= now)),
  );
  return getUncoveredZones(shifts, zones, latestDndExpiry);
}
