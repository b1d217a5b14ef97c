import { z } from 'zod';

import { epochMsSchema, roleSchema, themeNameSchema } from './fields';

/** `deviceReassigned`: another staff member signed in on the same device. */
export const shiftEndReasonSchema = z.enum([
  'signedOut',
  'signedInElsewhere',
  'deviceReassigned',
  'unreachable',
  'deviceRevoked',
  'staffDisabled',
]);
export type ShiftEndReason = z.infer<typeof shiftEndReasonSchema>;

export const shiftSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  staffId: z.string(),
  deviceId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  languageOverride: z.string().nullable().default(null),
  themeOverride: themeNameSchema.nullable().default(null),
  zoneIds: z.array(z.string()),
  acceptedAlertIds: z.array(z.string()).default([]),
  startedAt: epochMsSchema,
  dndUntil: epochMsSchema.nullable().default(null),
  /** The time of the last heartbeat, once the server has marked the shift unreachable. */
  unreachableSince: epochMsSchema.nullable().default(null),
  endedAt: epochMsSchema.nullable(),
  endReason: shiftEndReasonSchema.nullable().catch(null),
});
export type Shift = z.infer<typeof shiftSchema>;
