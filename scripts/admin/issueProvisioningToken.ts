import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { z } from 'zod';

import { deviceKindSchema, idSchema } from '../../domain/schemas/fields';
import {
  PROVISIONING_TOKEN_ALPHABET,
  PROVISIONING_TOKEN_LENGTH,
  type ProvisioningPayload,
} from '../../domain/schemas/provisioning';
import { hashProvisioningToken } from '../../functions/src/shared/hashes';
import { nameSchema } from './siteFile';
import { assertSiteExists } from './storedSite';
import { parseInput } from './validation';

export const DEFAULT_VALIDITY_MIN = 60;
const MAX_VALIDITY_MIN = 7 * 24 * 60;

export const tokenOptionsSchema = z.object({
  siteId: idSchema,
  kind: deviceKindSchema,
  deviceName: nameSchema,
  serverUrl: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  validityMin: z.int().min(1).max(MAX_VALIDITY_MIN).default(DEFAULT_VALIDITY_MIN),
});
export type ProvisioningTokenOptions = z.input<typeof tokenOptionsSchema>;

export interface IssuedProvisioningToken {
  payload: ProvisioningPayload;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export function generateProvisioningToken(): string {
  return Array.from({ length: PROVISIONING_TOKEN_LENGTH }, () =>
    PROVISIONING_TOKEN_ALPHABET.charAt(randomInt(PROVISIONING_TOKEN_ALPHABET.length)),
  ).join('');
}

/** Creates a single-use token that registers one device. Only its hash is stored. */
export async function issueProvisioningToken(
  firestore: Firestore,
  options: ProvisioningTokenOptions,
): Promise<IssuedProvisioningToken> {
  const { siteId, kind, deviceName, serverUrl, validityMin } = parseInput(
    tokenOptionsSchema,
    options,
  );
  await assertSiteExists(firestore, siteId);

  const provisioningToken = generateProvisioningToken();
  const expiresAt = Date.now() + validityMin * 60_000;
  await firestore
    .collection('provisioningTokens')
    .doc(hashProvisioningToken(provisioningToken))
    .create({ siteId, kind, deviceName, expiresAt: Timestamp.fromMillis(expiresAt), usedAt: null });
  return { payload: { siteId, provisioningToken, serverUrl }, expiresAt };
}
