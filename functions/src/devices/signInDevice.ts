import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { createCustomToken } from './createCustomToken';
import { readCredential } from './deviceCredentials';

/** Returns a device token. Only a PIN gives the claims of a shift. */
export async function signInDevice({
  deviceCredential,
}: ParsedRequest<'signInDevice'>): Promise<ApiResponse<'signInDevice'>> {
  const credential = await readCredential(deviceCredential);
  if (!credential) {
    return { ok: false, reason: 'deviceRevoked' };
  }
  return { ok: true, customToken: await createCustomToken(credential.device, null) };
}
