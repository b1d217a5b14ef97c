import { z } from 'zod';

import { roleSchema, themeNameSchema } from './fields';

/** Omits `pinHash`, which only a query filter uses. An invalid override counts as absent. */
export const staffSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  languageOverride: z.string().nullable().catch(null),
  themeOverride: themeNameSchema.nullable().catch(null),
  disabled: z.boolean().nullish(),
});
export type Staff = z.infer<typeof staffSchema>;
