import { z } from 'zod';

import { alertSourceSchema, epochMsSchema, idSchema, prioritySchema } from './fields';
import { parseWithDefaults, type ParseResult } from './parseWithDefaults';

export const OPEN_ALERT_STATES = ['new', 'accepted', 'escalated'] as const;

export const UNKNOWN_LOCATION_NAME = 'Unknown location';

/** The stored `assistanceKind` when the hub sends none. The app translates these values. */
export const DEFAULT_ASSISTANCE_KINDS = {
  callButton: 'Call button',
  pullCord: 'Pull cord',
  door: 'Door',
  assistance: 'Assistance',
} as const;

export const escalationLevelSchema = z.literal([0, 1, 2, 3]);
export type EscalationLevel = z.infer<typeof escalationLevelSchema>;

export const alertSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  /** Null for an unknown location, which makes the alert site-wide. */
  zoneId: z.string().nullable(),
  /** Null for a general assistance request, whose `locationName` is then the zone's name. */
  locationId: idSchema.nullable(),
  locationName: z.string(),
  source: alertSourceSchema,
  assistanceKind: z.string(),
  priority: prioritySchema,
  state: z.enum([...OPEN_ALERT_STATES, 'resolved']),
  escalationLevel: escalationLevelSchema,
  createdAt: epochMsSchema,
  /** The hub's time of the first press. */
  occurredAt: epochMsSchema.nullable(),
  occurrenceCount: z.int(),
  /** The hub's time of the latest press, or the server's time when the hub sent none. */
  lastPressedAt: epochMsSchema.nullable().default(null),
  /** When an unaccepted alert escalates, or an accepted alert becomes overdue. */
  deadlineAt: epochMsSchema.nullable(),
  /** Starts at 1. Increases by 1 on each escalation, release and overdue reminder. */
  notificationSequence: z.int(),
  overdueAt: epochMsSchema.nullable(),

  /** The first acceptance. A release does not change these four fields. */
  acceptedAt: epochMsSchema.nullable(),
  responseTimeSec: z.number().nullable(),
  firstAcceptedByStaffId: z.string().nullable(),
  firstAcceptedByName: z.string().nullable(),

  /** The current acceptance. A release clears these three fields. */
  assignedAt: epochMsSchema.nullable(),
  acceptedByShiftId: idSchema.nullable(),
  acceptedByName: z.string().nullable(),
  /** Set only while `notificationSequence` has the value that the release gave it. */
  releasedByShiftId: z.string().nullable(),

  resolvedAt: epochMsSchema.nullable(),
  resolvedByStaffId: z.string().nullable(),
  resolvedByName: z.string().nullable(),
  resolutionReason: z.enum(['staff', 'reset', 'cancelled']).nullable(),
  resolveTimeSec: z.number().nullable(),
  notes: z.string().nullable(),

  /** Set for a request from staff, and null for an alert from the hub. */
  assistanceRequestId: idSchema.nullable(),
  sourceAlertId: z.string().nullable(),
  senderShiftId: z.string().nullable(),
  senderName: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const ALERT_DEFAULTS: Omit<Alert, 'id' | 'createdAt'> = {
  siteId: '',
  zoneId: null,
  locationId: null,
  locationName: UNKNOWN_LOCATION_NAME,
  source: 'callButton',
  assistanceKind: DEFAULT_ASSISTANCE_KINDS.callButton,
  priority: 1,
  state: 'new',
  escalationLevel: 0,
  occurredAt: null,
  occurrenceCount: 1,
  lastPressedAt: null,
  deadlineAt: null,
  notificationSequence: 1,
  overdueAt: null,
  acceptedAt: null,
  responseTimeSec: null,
  firstAcceptedByStaffId: null,
  firstAcceptedByName: null,
  assignedAt: null,
  acceptedByShiftId: null,
  acceptedByName: null,
  releasedByShiftId: null,
  resolvedAt: null,
  resolvedByStaffId: null,
  resolvedByName: null,
  resolutionReason: null,
  resolveTimeSec: null,
  notes: null,
  assistanceRequestId: null,
  sourceAlertId: null,
  senderShiftId: null,
  senderName: null,
};

/** Never throws: a malformed alert is still listed, with defaults in its invalid fields. */
export function parseAlert(
  id: string,
  data: Record<string, unknown>,
  now: number,
): ParseResult<Alert> {
  return parseWithDefaults(alertSchema, { ...ALERT_DEFAULTS, id, createdAt: now }, { ...data, id });
}
