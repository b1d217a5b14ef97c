import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Device } from '../../../domain/schemas/device';
import { idSchema } from '../../../domain/schemas/fields';
import { pinLockoutSchema, type PinLockout } from '../../../domain/shifts/pinLockout';
import { readActiveDevice } from '../shared/callers';
import { encodeTimestamps, getDocumentRef, readDocument } from '../shared/documents';
import { hashSecret } from '../shared/hashes';

/** One server-only document for each device. Its id is the hash of the credential. */
const credentialSchema = z.object({ deviceId: idSchema, pinLockout: pinLockoutSchema });

interface CredentialRecord {
  device: Device;
  pinLockout: PinLockout;
}

/** Returns null when the credential is unknown or its device is revoked. */
export async function readCredential(
  deviceCredential: string,
  transaction?: Transaction,
): Promise<CredentialRecord | null> {
  const id = hashSecret(deviceCredential);
  const document = await readDocument(credentialSchema, 'deviceCredentials', id, transaction);
  if (!document) {
    return null;
  }
  const device = await readActiveDevice(document.deviceId, transaction);
  return device && { device, pinLockout: document.pinLockout };
}

export function writeCredential(
  transaction: Transaction,
  deviceCredential: string,
  { device, pinLockout }: CredentialRecord,
): void {
  transaction.set(
    getDocumentRef('deviceCredentials', hashSecret(deviceCredential)),
    encodeTimestamps({ deviceId: device.id, pinLockout }),
  );
}
