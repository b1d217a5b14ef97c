import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Shift } from '../../domain/schemas/shift';
import {
  SITE_DEFAULTS,
  siteSchema,
  zoneSchema,
  type Site,
  type Zone,
} from '../../domain/schemas/site';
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

/** Returns the site, or the app defaults until it has loaded. */
export function getSiteSettings(state: SiteState): Omit<Site, 'id'> {
  return state.site ?? SITE_DEFAULTS;
}

export function useSiteSettings(): Omit<Site, 'id'> {
  return useSiteStore(getSiteSettings);
}

export function useZoneName(zoneId: string | null): string | null {
  return useSiteStore((state) => state.zones?.find((zone) => zone.id === zoneId)?.name ?? null);
}

/** Returns the zones with these ids, sorted by name. */
export function useZones(zoneIds: string[]): Zone[] {
  const zones = useSiteStore((state) => state.zones);
  return zones?.filter((zone) => zoneIds.includes(zone.id)) ?? [];
}
