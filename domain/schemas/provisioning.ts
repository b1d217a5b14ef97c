import { z } from 'zod';

export const PROVISIONING_TOKEN_LENGTH = 12;

/** Crockford base32: no I, L, O or U. */
export const PROVISIONING_TOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The JSON text of a provisioning QR code. */
export const provisioningPayloadSchema = z.object({
  siteId: z.string(),
  provisioningToken: z.string(),
  serverUrl: z.string(),
});
export type ProvisioningPayload = z.infer<typeof provisioningPayloadSchema>;

/** Returns the form that is hashed: upper case, no separators, O as 0, and I and L as 1. */
export function normalizeProvisioningToken(token: string): string {
  return token
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the token in groups of four, such as `7K2M-9QXA-4TBD`. */
export function formatProvisioningToken(token: string): string {
  return normalizeProvisioningToken(token).replace(/(.{4})(?=.)/g, '$1-');
}
