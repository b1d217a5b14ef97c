import { isAssignedTo, isOverdue, isUnaccepted } from './alerts/state';
import { isOnDnd } from './coverage';
import type { Alert } from './schemas/alert';
import type { Shift } from './schemas/shift';

/** A display with no `zoneIds` shows the whole site. */
export type Viewer = { kind: 'handheld'; shift: Shift } | { kind: 'display'; zoneIds: string[] };

function isOverdueRecipient(alert: Alert, shift: Shift): boolean {
  return isOverdue(alert) && (isAssignedTo(alert, shift.id) || shift.role !== 'carer');
}

export function isAlertVisible(alert: Alert, viewer: Viewer): boolean {
  if (alert.zoneId === null) {
    return true;
  }
  if (viewer.kind === 'display') {
    const { zoneIds } = viewer;
    return zoneIds.length === 0 || zoneIds.includes(alert.zoneId) || alert.escalationLevel === 3;
  }
  const { shift } = viewer;
  return (
    shift.zoneIds.includes(alert.zoneId) ||
    alert.escalationLevel >= 2 ||
    isAssignedTo(alert, shift.id) ||
    alert.senderShiftId === shift.id ||
    isOverdueRecipient(alert, shift)
  );
}

/** True while the viewer should have a notification for the alert. */
export function isRecipient(alert: Alert, viewer: Viewer, now: number): boolean {
  if (!isAlertVisible(alert, viewer)) {
    return false;
  }
  if (viewer.kind === 'display') {
    return isUnaccepted(alert);
  }
  const { shift } = viewer;
  if (!isUnaccepted(alert)) {
    return isOverdueRecipient(alert, shift);
  }
  const isOwnAction = alert.senderShiftId === shift.id || alert.releasedByShiftId === shift.id;
  const isSuppressedByDnd = alert.escalationLevel < 2 && isOnDnd(shift, now);
  return !isOwnAction && !isSuppressedByDnd;
}

/**
 * True when the viewer needs a new notification for the alert.
 *
 * @param handledSequence The last `notificationSequence` that this device handled as a recipient.
 */
export function shouldNotify(
  alert: Alert,
  viewer: Viewer,
  handledSequence: number | undefined,
  now: number,
): boolean {
  if (!isRecipient(alert, viewer, now) || handledSequence === alert.notificationSequence) {
    return false;
  }
  const isStepToLevel3 =
    alert.state === 'escalated' &&
    alert.escalationLevel === 3 &&
    handledSequence === alert.notificationSequence - 1;
  return !isStepToLevel3 || viewer.kind === 'display' || viewer.shift.role === 'lead';
}

/** True when a notified device repeats the tone until the alert is accepted. */
export function shouldRepeatTone(alert: Alert): boolean {
  return isUnaccepted(alert) && (alert.priority === 1 || alert.escalationLevel === 3);
}
