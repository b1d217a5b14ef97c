import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';

import { hashSecret } from '../../functions/src/shared/hashes';
import { assertSiteExists } from './storedSite';
import { ValidationError } from './validation';

const HUB_KEY_BYTE_COUNT = 32;

/**
 * Stores the hash of `hubKey` and returns the key. The site's earlier keys stay valid, so that the
 * hub loses no alert before it is reconfigured.
 */
export async function issueHubKey(
  firestore: Firestore,
  siteId: string,
  hubKey: string = randomBytes(HUB_KEY_BYTE_COUNT).toString('hex'),
): Promise<string> {
  await assertSiteExists(firestore, siteId);
  const storedKey = await firestore.collection('hubKeys').doc(hashSecret(hubKey)).get();
  if (storedKey.exists && storedKey.get('siteId') !== siteId) {
    throw new ValidationError('hubKey: belongs to another site');
  }
  await storedKey.ref.set({ siteId, createdAt: Timestamp.now() });
  return hubKey;
}
