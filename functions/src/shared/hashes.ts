import { createHash, createHmac } from 'node:crypto';

import { normalizeProvisioningToken } from '../../../domain/schemas/provisioning';

/** Returns the hex SHA-256 of a hub key or a device credential. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function hashProvisioningToken(token: string): string {
  return hashSecret(normalizeProvisioningToken(token));
}

/** Deterministic, so that sign-in finds the staff member with one indexed query. */
export function hashPin(pinPepper: string, siteId: string, pin: string): string {
  return createHmac('sha256', pinPepper).update(`${siteId}:${pin}`).digest('hex');
}
