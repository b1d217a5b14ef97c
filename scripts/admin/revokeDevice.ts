import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '../../domain/schemas/fields';
import { parseInput, ValidationError } from './validation';

/** Blocks the device at once. `reconcileSites` then ends its shift and releases its alerts. */
export async function revokeDevice(firestore: Firestore, deviceId: string): Promise<void> {
  parseInput(z.object({ deviceId: idSchema }), { deviceId });
  const device = await firestore.collection('devices').doc(deviceId).get();
  if (!device.exists) {
    throw new ValidationError(`deviceId: device "${deviceId}" does not exist`);
  }
  if (!device.get('revokedAt')) {
    await device.ref.update({ revokedAt: Timestamp.now() });
  }
}
