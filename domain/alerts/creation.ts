import { ALERT_DEFAULTS, type Alert } from '../schemas/alert';
import type { AlertSource, Priority } from '../schemas/fields';
import type { Shift } from '../schemas/shift';
import { applyCoverage, getEscalationDeadline } from './escalation';
import { createEvent, type AlertTransition, type SiteState } from './transition';

const DEFAULT_PRIORITIES: Record<AlertSource, Priority> = {
  pullCord: 1,
  assistance: 1,
  callButton: 2,
  door: 2,
};

export type AlertLocation = Pick<Alert, 'zoneId' | 'locationId' | 'locationName'>;

export type NewAlertFields = AlertLocation &
  Pick<Alert, 'id' | 'source' | 'assistanceKind'> &
  Partial<Pick<Alert, 'occurredAt' | 'assistanceRequestId' | 'sourceAlertId'>>;

/** @param sender The shift that requests assistance, or null for a call from the hub. */
export function createAlert(
  fields: NewAlertFields,
  sender: Shift | null,
  siteState: SiteState,
  now: number,
): AlertTransition {
  const { site } = siteState;
  const createdAlert: Alert = {
    ...ALERT_DEFAULTS,
    ...fields,
    siteId: site.id,
    priority: site.priorityBySource[fields.source] ?? DEFAULT_PRIORITIES[fields.source],
    createdAt: now,
    lastPressedAt: fields.occurredAt ?? now,
    deadlineAt: getEscalationDeadline(site, 0, now),
    senderShiftId: sender?.id ?? null,
    senderName: sender?.displayName ?? null,
  };
  const { alert, events } = applyCoverage(createdAlert, siteState, now);
  return { alert, events: [createEvent('created', sender, now), ...events] };
}

/** Counts another press. `deadlineAt` does not move. */
export function applyRepeat(alert: Alert, occurredAt: number | null, now: number): AlertTransition {
  return {
    alert: {
      ...alert,
      occurrenceCount: alert.occurrenceCount + 1,
      lastPressedAt: Math.max(alert.lastPressedAt ?? 0, occurredAt ?? now),
    },
    events: [createEvent('repeated', null, now)],
  };
}
