import type { DocumentSnapshot, Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '../../domain/schemas/fields';
import { parseInput, ValidationError } from './validation';

/** The configuration documents of one site. The lists are empty for a new site. */
export interface StoredSite {
  site: DocumentSnapshot;
  zones: QueryDocumentSnapshot[];
  locations: QueryDocumentSnapshot[];
  staff: QueryDocumentSnapshot[];
}

export async function readStoredSite(firestore: Firestore, siteId: string): Promise<StoredSite> {
  const [site, zones, staff] = await Promise.all([
    firestore.collection('sites').doc(siteId).get(),
    firestore.collection('zones').where('siteId', '==', siteId).get(),
    firestore.collection('staff').where('siteId', '==', siteId).get(),
  ]);
  const locationsByZone = await Promise.all(
    zones.docs.map((zone) =>
      firestore.collection('locations').where('zoneId', '==', zone.id).get(),
    ),
  );
  const locations = locationsByZone.flatMap((snapshot) => snapshot.docs);
  return { site, zones: zones.docs, locations, staff: staff.docs };
}

export async function assertSiteExists(firestore: Firestore, siteId: string): Promise<void> {
  parseInput(z.object({ siteId: idSchema }), { siteId });
  const site = await firestore.collection('sites').doc(siteId).get();
  if (!site.exists) {
    throw new ValidationError(`siteId: site "${siteId}" does not exist`);
  }
}
