import type { Shift, ShiftEndReason } from '../schemas/shift';

// Each timeout counts from the last heartbeat, or from sign-in when there is none.
const UNREACHABLE_TIMEOUT_MS = 45_000;
const ALERT_RELEASE_TIMEOUT_MS = 3 * 60_000;
const SHIFT_END_TIMEOUT_MS = 12 * 3_600_000;

export interface ShiftStatus {
  /** Null when the shift has sent no heartbeat. */
  lastSeenAt: number | null;
  isDeviceRevoked: boolean;
  isStaffDisabled: boolean;
}

export type SupervisionAction =
  | { type: 'endShift'; endReason: ShiftEndReason }
  | { type: 'setReachability'; unreachableSince: number | null; shouldReleaseAlerts: boolean };

/** Returns the change that an open shift needs, or null when it needs none. */
export function getSupervisionAction(
  shift: Shift,
  status: ShiftStatus,
  now: number,
): SupervisionAction | null {
  if (status.isDeviceRevoked) {
    return { type: 'endShift', endReason: 'deviceRevoked' };
  }
  if (status.isStaffDisabled) {
    return { type: 'endShift', endReason: 'staffDisabled' };
  }
  const lastSeenAt = status.lastSeenAt ?? shift.startedAt;
  const heartbeatAgeMs = now - lastSeenAt;
  if (heartbeatAgeMs >= SHIFT_END_TIMEOUT_MS) {
    return { type: 'endShift', endReason: 'unreachable' };
  }
  const unreachableSince = heartbeatAgeMs >= UNREACHABLE_TIMEOUT_MS ? lastSeenAt : null;
  const shouldReleaseAlerts =
    heartbeatAgeMs >= ALERT_RELEASE_TIMEOUT_MS && shift.acceptedAlertIds.length > 0;
  if (unreachableSince === shift.unreachableSince && !shouldReleaseAlerts) {
    return null;
  }
  return { type: 'setReachability', unreachableSince, shouldReleaseAlerts };
}
