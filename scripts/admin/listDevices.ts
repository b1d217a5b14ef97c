import type { Firestore } from 'firebase-admin/firestore';

import { deviceSchema, type Device } from '../../domain/schemas/device';
import { parseDocuments } from '../../functions/src/shared/documents';
import { assertSiteExists } from './storedSite';

/** Returns the site's devices by name, revoked ones included. */
export async function listDevices(firestore: Firestore, siteId: string): Promise<Device[]> {
  await assertSiteExists(firestore, siteId);
  const snapshot = await firestore.collection('devices').where('siteId', '==', siteId).get();
  return parseDocuments(deviceSchema, snapshot.docs).sort((first, second) =>
    first.name.localeCompare(second.name, undefined, { numeric: true }),
  );
}
