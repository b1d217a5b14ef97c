import { z } from 'zod';

import { escalationLevelSchema } from './alert';
import { epochMsSchema } from './fields';

export const alertEventSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  type: z.enum([
    'created',
    'delivered',
    'accepted',
    'released',
    'escalated',
    'assistRequested',
    'resolved',
    'reminder',
    'repeated',
    'reset',
  ]),
  at: epochMsSchema,
  shiftId: z.string().nullable().default(null),
  /** The staff member's display name, or the device name when a display acknowledges delivery. */
  actorName: z.string().nullable().default(null),
  /** Set on `delivered`: the device that acknowledged. */
  deviceId: z.string().nullable().default(null),
  /** Set on `escalated`: the level that the alert reached. */
  escalationLevel: escalationLevelSchema.nullable().default(null),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
