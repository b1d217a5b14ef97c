import type { Device } from '../schemas/device';
import type { Shift } from '../schemas/shift';
import type { Staff } from '../schemas/staff';

/** Copies the staff profile, because no client can read the `staff` collection. */
export function createShift(id: string, staff: Staff, device: Device, now: number): Shift {
  return {
    id,
    siteId: device.siteId,
    staffId: staff.id,
    deviceId: device.id,
    displayName: staff.displayName,
    role: staff.role,
    languageOverride: staff.languageOverride,
    themeOverride: staff.themeOverride,
    zoneIds: device.zoneIds,
    acceptedAlertIds: [],
    startedAt: now,
    dndUntil: null,
    unreachableSince: null,
    endedAt: null,
    endReason: null,
  };
}
