import type { Firestore } from 'firebase-admin/firestore';

import { SITE_DEFAULTS } from '../../domain/schemas/site';
import { hashPin } from '../../functions/src/shared/hashes';
import { siteFileSchema } from './siteFile';
import { findConflicts, findOmittedDocuments } from './siteFileConflicts';
import { readStoredSite } from './storedSite';
import { parseInput, ValidationError } from './validation';

const STAFF_DEFAULTS = { languageOverride: null, themeOverride: null, disabled: false };

export interface ImportSummary {
  siteId: string;
  isNewSite: boolean;
  timeZone: string;
  zoneCount: number;
  locationCount: number;
  staffCount: number;
  /** Every staff member of the site who cannot sign in after the import. */
  disabledStaffIds: string[];
  omittedZoneIds: string[];
  omittedLocationIds: string[];
}

function getIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/**
 * Creates or updates a site in one atomic write, and deletes nothing. Stored staff that the file
 * omits are disabled. Omitted zones, locations and optional fields keep their stored values.
 */
export async function importSite(
  firestore: Firestore,
  siteFile: unknown,
  pinPepper: string,
): Promise<ImportSummary> {
  const parsedFile = parseInput(siteFileSchema, siteFile);
  const { id: siteId, zones, staff, ...settings } = parsedFile;
  const stored = await readStoredSite(firestore, siteId);
  const conflicts = await findConflicts(firestore, parsedFile, stored, pinPepper);
  if (conflicts.length > 0) {
    throw new ValidationError(...conflicts);
  }

  const site = { ...SITE_DEFAULTS, ...stored.site.data(), ...settings, id: siteId };
  const documents = {
    sites: [site],
    zones: zones.map(({ id, name }) => ({ id, siteId, name })),
    locations: zones.flatMap((zone) =>
      zone.locations.map((location) => ({ ...location, zoneId: zone.id })),
    ),
    staff: staff.map(({ pin, ...member }) => ({
      ...STAFF_DEFAULTS,
      ...stored.staff.find((storedMember) => storedMember.id === member.id)?.data(),
      ...member,
      siteId,
      pinHash: hashPin(pinPepper, siteId, pin),
    })),
  };
  const omittedStaff = findOmittedDocuments(stored.staff, staff);

  const batch = firestore.batch();
  for (const [collectionName, items] of Object.entries(documents)) {
    for (const item of items) {
      const reference = firestore.collection(collectionName).doc(item.id);
      // Unlike merge, mergeFields replaces a map such as priorityBySource as a whole.
      batch.set(reference, item, { mergeFields: Object.keys(item) });
    }
  }
  for (const member of omittedStaff) {
    batch.update(member.ref, { disabled: true });
  }
  await batch.commit();

  return {
    siteId,
    isNewSite: !stored.site.exists,
    timeZone: site.timeZone,
    zoneCount: zones.length,
    locationCount: documents.locations.length,
    staffCount: staff.length,
    disabledStaffIds: getIds([
      ...documents.staff.filter((member) => member.disabled),
      ...omittedStaff,
    ]),
    omittedZoneIds: getIds(findOmittedDocuments(stored.zones, zones)),
    omittedLocationIds: getIds(findOmittedDocuments(stored.locations, documents.locations)),
  };
}
