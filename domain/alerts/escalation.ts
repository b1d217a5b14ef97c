import { getMinimumEscalationLevel } from '../coverage';
import type { Alert, EscalationLevel } from '../schemas/alert';
import type { Site } from '../schemas/site';
import { isUnaccepted } from './state';
import { createEvent, type AlertTransition, type SiteState } from './transition';

const NEXT_LEVELS = { 0: 1, 1: 2, 2: 3, 3: 3 } as const;

/** Level 3 has a deadline only after a release, and reuses the last delay. */
export function getEscalationDeadline(site: Site, level: EscalationLevel, now: number): number {
  return now + site.escalationDelaysSec[level === 3 ? 2 : level] * 1000;
}

export function getOverdueDeadline(site: Site, now: number): number {
  return now + site.acceptTimeoutSec * 1000;
}

function escalateAlert(
  alert: Alert,
  escalationLevel: EscalationLevel,
  site: Site,
  now: number,
): AlertTransition {
  return {
    alert: {
      ...alert,
      state: 'escalated',
      escalationLevel,
      deadlineAt: escalationLevel === 3 ? null : getEscalationDeadline(site, escalationLevel, now),
      notificationSequence: alert.notificationSequence + 1,
      releasedByShiftId: null,
    },
    events: [{ ...createEvent('escalated', null, now), escalationLevel }],
  };
}

function markOverdue(alert: Alert, site: Site, now: number): AlertTransition {
  return {
    alert: {
      ...alert,
      overdueAt: alert.overdueAt ?? now,
      deadlineAt: getOverdueDeadline(site, now),
      notificationSequence: alert.notificationSequence + 1,
    },
    events: [createEvent('reminder', null, now)],
  };
}

function isDeadlineDue(alert: Alert, now: number): boolean {
  const isFullyEscalated = alert.state === 'escalated' && alert.escalationLevel === 3;
  if (alert.state === 'resolved' || isFullyEscalated) {
    return false;
  }
  // deadlineAt is null here only in a malformed document, which must still escalate.
  return alert.deadlineAt === null || alert.deadlineAt <= now;
}

/** Raises an unaccepted alert to the lowest level that has a recipient. Never lowers the level. */
export function applyCoverage(alert: Alert, siteState: SiteState, now: number): AlertTransition {
  const minimumLevel = getMinimumEscalationLevel(siteState.shifts, alert, now);
  if (!isUnaccepted(alert) || minimumLevel <= alert.escalationLevel) {
    return { alert, events: [] };
  }
  return escalateAlert(alert, minimumLevel, siteState.site, now);
}

/** From `deadlineAt` on, escalates an unaccepted alert or marks an accepted alert overdue. */
export function applyDeadline(alert: Alert, siteState: SiteState, now: number): AlertTransition {
  if (!isDeadlineDue(alert, now)) {
    return { alert, events: [] };
  }
  if (alert.state === 'accepted') {
    return markOverdue(alert, siteState.site, now);
  }
  const nextLevel = NEXT_LEVELS[alert.escalationLevel];
  const minimumLevel = getMinimumEscalationLevel(siteState.shifts, alert, now);
  const escalationLevel = minimumLevel > nextLevel ? minimumLevel : nextLevel;
  return escalateAlert(alert, escalationLevel, siteState.site, now);
}
