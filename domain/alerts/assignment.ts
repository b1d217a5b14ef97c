import type { Alert } from '../schemas/alert';
import type { Shift } from '../schemas/shift';
import type { Site } from '../schemas/site';
import { applyCoverage, getEscalationDeadline, getOverdueDeadline } from './escalation';
import { isAssignedTo } from './state';
import { createEvent, getAlertAgeSec, type AlertTransition, type SiteState } from './transition';

/** Requires that `getAcceptRefusal` returned null. A repeat by the assignee changes nothing. */
export function applyAccept(alert: Alert, shift: Shift, site: Site, now: number): AlertTransition {
  if (isAssignedTo(alert, shift.id)) {
    return { alert, events: [] };
  }
  return {
    alert: {
      ...alert,
      state: 'accepted',
      deadlineAt: getOverdueDeadline(site, now),
      acceptedAt: alert.acceptedAt ?? now,
      responseTimeSec: alert.responseTimeSec ?? getAlertAgeSec(alert, now),
      firstAcceptedByStaffId: alert.firstAcceptedByStaffId ?? shift.staffId,
      firstAcceptedByName: alert.firstAcceptedByName ?? shift.displayName,
      assignedAt: now,
      acceptedByShiftId: shift.id,
      acceptedByName: shift.displayName,
      releasedByShiftId: null,
    },
    events: [createEvent('accepted', shift, now)],
  };
}

/**
 * Returns an accepted alert to its recipients and restarts the timer of its current level.
 *
 * @param actor The shift that releases the alert, or null when the server does.
 */
export function applyRelease(
  alert: Alert,
  actor: Shift | null,
  siteState: SiteState,
  now: number,
): AlertTransition {
  const releasedAlert: Alert = {
    ...alert,
    state: 'new',
    deadlineAt: getEscalationDeadline(siteState.site, alert.escalationLevel, now),
    notificationSequence: alert.notificationSequence + 1,
    overdueAt: null,
    assignedAt: null,
    acceptedByShiftId: null,
    acceptedByName: null,
    releasedByShiftId: actor?.id ?? null,
  };
  const coverage = applyCoverage(releasedAlert, siteState, now);
  return {
    alert: coverage.alert,
    events: [createEvent('released', actor, now), ...coverage.events],
  };
}
