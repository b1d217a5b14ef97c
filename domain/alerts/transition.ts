import type { Alert } from '../schemas/alert';
import type { AlertEvent } from '../schemas/alertEvent';
import type { Shift } from '../schemas/shift';
import type { Site } from '../schemas/site';

export type NewAlertEvent = Omit<AlertEvent, 'id' | 'alertId'>;

/** The next alert and the events that record the change. No events means no change. */
export interface AlertTransition {
  alert: Alert;
  events: NewAlertEvent[];
}

export interface SiteState {
  site: Site;
  /** The open shifts that decide coverage. */
  shifts: Shift[];
}

/** @param actor The shift that caused the event, or null for the hub and the server. */
export function createEvent(
  type: AlertEvent['type'],
  actor: Shift | null,
  now: number,
): NewAlertEvent {
  return {
    type,
    at: now,
    shiftId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    deviceId: null,
    escalationLevel: null,
  };
}

/** Returns the whole seconds since `createdAt`. */
export function getAlertAgeSec(alert: Alert, now: number): number {
  return Math.max(0, Math.floor((now - alert.createdAt) / 1000));
}
