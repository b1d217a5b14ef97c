import type { Alert } from '../schemas/alert';

/** True while the alert is open and has no assignee. */
export function isUnaccepted(alert: Alert): boolean {
  return alert.state === 'new' || alert.state === 'escalated';
}

export function isOverdue(alert: Alert): boolean {
  return alert.state === 'accepted' && alert.overdueAt !== null;
}

export function isAssignedTo(alert: Alert, shiftId: string): boolean {
  return alert.state === 'accepted' && alert.acceptedByShiftId === shiftId;
}

/** Orders by priority, then oldest first. */
export function compareAlerts(first: Alert, second: Alert): number {
  return first.priority - second.priority || first.createdAt - second.createdAt;
}
