import type { AlertLocation } from '../../../domain/alerts/creation';
import type { SiteState } from '../../../domain/alerts/transition';
import { UNKNOWN_LOCATION_NAME } from '../../../domain/schemas/alert';
import { zoneSchema, type Location } from '../../../domain/schemas/site';
import { readDocument } from '../shared/documents';
import { readCoverageShifts, readSite } from '../shared/sites';

interface CallSettings {
  siteState: SiteState;
  alertLocation: AlertLocation;
}

/** A location whose zone is missing or at another site is unknown, and has a null `zoneId`. */
export async function readCallSettings(
  siteId: string,
  locationId: string,
  location: Location | null,
): Promise<CallSettings> {
  const [site, shifts, zone] = await Promise.all([
    readSite(siteId),
    readCoverageShifts(siteId, { zoneId: location?.zoneId ?? null, senderShiftId: null }),
    location && readDocument(zoneSchema, 'zones', location.zoneId),
  ]);
  const alertLocation =
    location && zone?.siteId === siteId
      ? { locationId, zoneId: zone.id, locationName: location.name }
      : { locationId, zoneId: null, locationName: UNKNOWN_LOCATION_NAME };
  return { siteState: { site, shifts }, alertLocation };
}
