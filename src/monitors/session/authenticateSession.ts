import type { TokenClaims } from '../../../domain/schemas/device';
import type { Shift } from '../../../domain/schemas/shift';
import type { AppServices } from '../../shared/services/appServices';
import { BackendError, hasErrorCode, type Backend } from '../../shared/services/backend';
import { useSessionStore } from '../../store/useSessionStore';
import { applyShiftSnapshot, clearDevice, clearShift } from './clearSession';
import { runWithTokenLock } from './tokenLock';

function isSessionToken(claims: TokenClaims): boolean {
  const { device, shift } = useSessionStore.getState();
  return claims.deviceId === device?.id && claims.shiftId === shift?.id;
}

/** Resolves with null when `request` rejects with `permissionDenied`. */
async function catchPermissionDenied<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied')) {
      return null;
    }
    throw error;
  }
}

/** Reads the shift, which its own token can do after it has ended, and applies the result. */
async function isShiftStillOpen(backend: Backend, shift: Shift | null): Promise<boolean> {
  const latestShift = shift && (await catchPermissionDenied(backend.database.getShift(shift.id)));
  if (!latestShift) {
    return false;
  }
  applyShiftSnapshot(latestShift);
  return latestShift.endedAt === null;
}

async function signInDevice(services: AppServices): Promise<TokenClaims> {
  const { backend, credentialStorage } = services;
  const deviceCredential = await credentialStorage.getCredential();
  const response = deviceCredential
    ? await backend.callFunction('signInDevice', { deviceCredential })
    : null;
  if (!response?.ok) {
    await clearDevice(services);
    throw new BackendError('permissionDenied', 'The device credential is missing or revoked');
  }

  await backend.auth.signIn(response.customToken);
  // A device token cannot continue a shift: only the PIN gives a new shift token.
  clearShift('unreachable');
  const claims = await backend.auth.getClaims();
  if (!claims) {
    throw new BackendError('rejected', 'The token from signInDevice has no device claims');
  }
  return claims;
}

/**
 * Returns the claims of a token for the stored session, and signs the device in when it has none.
 *
 * @param wasDenied True when the server refused the current token on the previous connection.
 */
export function authenticateSession(
  services: AppServices,
  wasDenied: boolean,
): Promise<TokenClaims> {
  return runWithTokenLock(async () => {
    const { device, shift } = useSessionStore.getState();
    const claims = device && (await catchPermissionDenied(services.backend.auth.getClaims()));
    if (!claims || !isSessionToken(claims)) {
      return signInDevice(services);
    }
    if (wasDenied && !(await isShiftStillOpen(services.backend, shift))) {
      return signInDevice(services);
    }
    return claims;
  });
}
