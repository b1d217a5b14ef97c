import type { AcceptRefusal, AssigneeRefusal } from '../api/responses';
import type { Alert } from '../schemas/alert';
import type { Shift } from '../schemas/shift';

// Each function returns null when the action is allowed. The server enforces the result, and the
// app uses it to choose which buttons to show.

export function getAcceptRefusal(alert: Alert, shift: Shift): AcceptRefusal | null {
  if (alert.state === 'resolved') {
    return { ok: false, reason: 'alreadyResolved' };
  }
  if (alert.senderShiftId === shift.id) {
    return { ok: false, reason: 'callerIsSender' };
  }
  if (alert.state === 'accepted' && alert.acceptedByShiftId !== shift.id) {
    return { ok: false, reason: 'alreadyAccepted', acceptedBy: alert.acceptedByName ?? '' };
  }
  return null;
}

export function getReleaseRefusal(alert: Alert, shift: Shift): AssigneeRefusal | null {
  if (alert.state === 'resolved') {
    return { ok: false, reason: 'alreadyResolved' };
  }
  if (alert.state !== 'accepted') {
    return { ok: false, reason: 'notAccepted' };
  }
  if (alert.acceptedByShiftId !== shift.id && shift.role !== 'lead') {
    return { ok: false, reason: 'notAssignee' };
  }
  return null;
}

export function getResolveRefusal(alert: Alert, shift: Shift): AssigneeRefusal | null {
  const isCancellation = alert.state !== 'resolved' && alert.senderShiftId === shift.id;
  if (isCancellation || alert.state === 'escalated') {
    return null;
  }
  return getReleaseRefusal(alert, shift);
}
