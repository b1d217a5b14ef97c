import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Shift } from '../../domain/schemas/shift';
import { siteSchema, zoneSchema } from '../../domain/schemas/site';
import { getPersistOptions } from './persistence';

const persistedSchema = z.object({
  site: siteSchema.nullable(),
  zones: z.array(zoneSchema).nullable(),
});

/** Each field is null until it has loaded. */
interface SiteState extends z.infer<typeof persistedSchema> {
  openShifts: Shift[] | null;
}

export const useSiteStore = create<SiteState>()(
  persist(
    (): SiteState => ({ site: null, zones: null, openShifts: null }),
    getPersistOptions('site', persistedSchema),
  ),
);
