import { z } from 'zod';

import { deviceKindSchema, epochMsSchema, roleSchema } from './fields';

export const deviceSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  kind: deviceKindSchema,
  name: z.string(),
  zoneIds: z.array(z.string()),
  pushToken: z.string().nullable().default(null),
  openShiftId: z.string().nullable().default(null),
  registeredAt: epochMsSchema,
  revokedAt: epochMsSchema.nullable().default(null),
});
export type Device = z.infer<typeof deviceSchema>;

/** The custom claims of an ID token. Only a shift token has the optional ones. */
export const tokenClaimsSchema = z.object({
  siteId: z.string(),
  deviceId: z.string(),
  deviceKind: deviceKindSchema,
  staffId: z.string().optional(),
  shiftId: z.string().optional(),
  role: roleSchema.optional(),
});
export type TokenClaims = z.infer<typeof tokenClaimsSchema>;
