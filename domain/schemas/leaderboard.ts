import { z } from 'zod';

import { epochMsSchema, periodSchema } from './fields';

/** One document for each staff member and period. The next period overwrites it. */
export const leaderboardEntrySchema = z.object({
  siteId: z.string(),
  staffId: z.string(),
  displayName: z.string(),
  period: periodSchema,
  periodStartAt: epochMsSchema,
  alertsResolved: z.int(),
  medianResponseSec: z.int().nullable(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

/** The server-only source of an entry. It keeps the period's samples, so the median is exact. */
export const leaderboardAggregateSchema = leaderboardEntrySchema
  .omit({ medianResponseSec: true })
  .extend({ responseTimesSec: z.array(z.number()) });
export type LeaderboardAggregate = z.infer<typeof leaderboardAggregateSchema>;
