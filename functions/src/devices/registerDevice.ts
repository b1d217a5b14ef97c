import { randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import type { Device } from '../../../domain/schemas/device';
import { deviceKindSchema, epochMsSchema, idSchema } from '../../../domain/schemas/fields';
import { INITIAL_PIN_LOCKOUT } from '../../../domain/shifts/pinLockout';
import { encodeTimestamps, getDocumentRef, readDocument } from '../shared/documents';
import { hashProvisioningToken } from '../shared/hashes';
import { runTransaction } from '../shared/runTransaction';
import { writeCredential } from './deviceCredentials';

const CREDENTIAL_BYTE_COUNT = 32;
const DEFAULT_DEVICE_NAMES = { handheld: 'Handheld', display: 'Display' };

const tokenSchema = z.object({
  siteId: idSchema,
  kind: deviceKindSchema,
  deviceName: z.string().nullish(),
  expiresAt: epochMsSchema,
  usedAt: epochMsSchema.nullable().default(null),
});

/** Redeems a provisioning token once. The app checks `serverUrl` before it sends the token. */
export function registerDevice({
  provisioningToken,
  siteId,
  deviceKind,
}: ParsedRequest<'registerDevice'>): Promise<ApiResponse<'registerDevice'>> {
  const tokenId = hashProvisioningToken(provisioningToken);
  return runTransaction(async (transaction) => {
    const token = await readDocument(tokenSchema, 'provisioningTokens', tokenId, transaction);
    const now = Date.now();
    const isRedeemable = token !== null && token.usedAt === null && token.expiresAt > now;
    if (!isRedeemable || (siteId && siteId !== token.siteId)) {
      return { ok: false, reason: 'invalidProvisioningToken' };
    }
    if (deviceKind && deviceKind !== token.kind) {
      return { ok: false, reason: 'deviceKindMismatch' };
    }

    const deviceCredential = randomBytes(CREDENTIAL_BYTE_COUNT).toString('base64url');
    const device: Device = {
      id: randomUUID(),
      siteId: token.siteId,
      kind: token.kind,
      name: token.deviceName || DEFAULT_DEVICE_NAMES[token.kind],
      zoneIds: [],
      pushToken: null,
      openShiftId: null,
      registeredAt: now,
      revokedAt: null,
    };
    transaction.create(getDocumentRef('devices', device.id), encodeTimestamps(device));
    writeCredential(transaction, deviceCredential, { device, pinLockout: INITIAL_PIN_LOCKOUT });
    transaction.update(
      getDocumentRef('provisioningTokens', tokenId),
      encodeTimestamps({ usedAt: now }),
    );
    return {
      ok: true,
      deviceId: device.id,
      deviceCredential,
      siteId: device.siteId,
      deviceKind: device.kind,
    };
  });
}
