import { getTimezoneOffset } from 'date-fns-tz';
import { z } from 'zod';

import { alertSourceSchema, idSchema, prioritySchema, themeNameSchema } from './fields';
import { parseWithDefaults, type ParseResult } from './parseWithDefaults';

const MAX_DURATION_SEC = 86_400;
const TIME_ZONE_MESSAGE = 'must be an IANA time zone, such as "Europe/London"';

const durationSecSchema = z.int().min(1).max(MAX_DURATION_SEC);

const timeZoneSchema = z
  .string()
  // getTimezoneOffset also accepts offsets and ambiguous abbreviations, such as "+01:00" and "BST".
  .regex(/^UTC$|\//, { error: TIME_ZONE_MESSAGE, abort: true })
  .refine((timeZone) => !Number.isNaN(getTimezoneOffset(timeZone)), TIME_ZONE_MESSAGE);

export const siteSchema = z.object({
  id: z.string(),
  name: z.string(),
  wifiSsids: z.array(z.string()),
  leaderboardEnabled: z.boolean(),
  wifiWarningAllowed: z.boolean(),
  theme: themeNameSchema,
  /** A BCP 47 tag. With null, each device uses its own language. */
  language: z.string().nullable(),
  /** The wait at levels 0, 1 and 2. */
  escalationDelaysSec: z.tuple([durationSecSchema, durationSecSchema, durationSecSchema]),
  reminderIntervalSec: durationSecSchema,
  timeZone: timeZoneSchema,
  priorityBySource: z.partialRecord(alertSourceSchema, prioritySchema),
  acceptTimeoutSec: durationSecSchema,
});
export type Site = z.infer<typeof siteSchema>;

export const SITE_DEFAULTS: Omit<Site, 'id'> = {
  name: 'Beckon',
  wifiSsids: [],
  leaderboardEnabled: false,
  wifiWarningAllowed: false,
  theme: 'light',
  language: null,
  escalationDelaysSec: [60, 120, 180],
  reminderIntervalSec: 30,
  timeZone: 'UTC',
  priorityBySource: {},
  acceptTimeoutSec: 600,
};

/** Never throws: an invalid site setting must not block an alert. */
export function parseSite(id: string, data: Record<string, unknown>): ParseResult<Site> {
  return parseWithDefaults(siteSchema, { ...SITE_DEFAULTS, id }, { ...data, id });
}

export const zoneSchema = z.object({ id: z.string(), siteId: z.string(), name: z.string() });
export type Zone = z.infer<typeof zoneSchema>;

export const locationSchema = z.object({ id: z.string(), zoneId: idSchema, name: z.string() });
export type Location = z.infer<typeof locationSchema>;
