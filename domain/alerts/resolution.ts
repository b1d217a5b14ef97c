import type { Alert } from '../schemas/alert';
import type { Shift } from '../schemas/shift';
import { createEvent, getAlertAgeSec, type AlertTransition } from './transition';

function markResolved(
  alert: Alert,
  resolutionReason: Alert['resolutionReason'],
  now: number,
): Alert {
  return {
    ...alert,
    state: 'resolved',
    deadlineAt: null,
    resolvedAt: now,
    resolveTimeSec: getAlertAgeSec(alert, now),
    resolutionReason,
  };
}

/** Requires that `getResolveRefusal` returned null. The sender's own resolve is a cancellation. */
export function applyResolve(
  alert: Alert,
  shift: Shift,
  notes: string | null,
  now: number,
): AlertTransition {
  const resolutionReason = alert.senderShiftId === shift.id ? 'cancelled' : 'staff';
  return {
    alert: {
      ...markResolved(alert, resolutionReason, now),
      resolvedByStaffId: shift.staffId,
      resolvedByName: shift.displayName,
      notes,
    },
    events: [createEvent('resolved', shift, now)],
  };
}

/**
 * Applies a reset of the call point. An accepted alert stays with its assignee.
 *
 * @param occurredAt The hub's time of the reset. An alert that was pressed later is unchanged.
 */
export function applyReset(alert: Alert, occurredAt: number | null, now: number): AlertTransition {
  const isPressedLater =
    occurredAt !== null && (alert.lastPressedAt ?? alert.createdAt) > occurredAt;
  if (alert.state === 'resolved' || alert.senderShiftId !== null || isPressedLater) {
    return { alert, events: [] };
  }
  const resetEvent = createEvent('reset', null, now);
  if (alert.state === 'accepted') {
    return { alert, events: [resetEvent] };
  }
  return {
    alert: markResolved(alert, 'reset', now),
    events: [resetEvent, createEvent('resolved', null, now)],
  };
}
