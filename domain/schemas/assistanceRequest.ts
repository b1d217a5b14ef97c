import { z } from 'zod';

import { epochMsSchema, roleSchema } from './fields';

const responderSchema = z.object({
  shiftId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  joinedAt: epochMsSchema,
});
export type Responder = z.infer<typeof responderSchema>;

export const assistanceRequestSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  /** The source alert, or null for a general request. */
  alertId: z.string().nullable(),
  /** The priority 1 alert that this request raised. */
  assistanceAlertId: z.string(),
  fromShiftId: z.string(),
  zoneId: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: epochMsSchema,
  /** Shift ids, in the same order as `responderDetails`. */
  responders: z.array(z.string()),
  responderDetails: z.array(responderSchema),
});
export type AssistanceRequest = z.infer<typeof assistanceRequestSchema>;
