import type { ApiResponse } from '../../../domain/api/responses';
import type { AppServices } from '../../shared/services/appServices';
import { callAction } from '../../shared/services/callAction';
import { useConnectionStore } from '../../store/useConnectionStore';
import { getShiftId, useSessionStore } from '../../store/useSessionStore';
import { authenticateSession } from './authenticateSession';
import { clearShift } from './clearSession';
import { runWithTokenLock } from './tokenLock';

/** A typed code has no `siteId`. */
export interface ProvisioningCode {
  provisioningToken: string;
  siteId?: string;
}

/** Stores nothing unless the server accepts the code. */
export async function provisionDevice(
  { backend, credentialStorage, handheld }: AppServices,
  code: ProvisioningCode,
): Promise<ApiResponse<'registerDevice'>> {
  const response = await backend.callFunction('registerDevice', {
    ...code,
    serverUrl: backend.serverUrl,
    // A phone or tablet can be either kind.
    deviceKind: handheld ? null : 'display',
  });
  if (response.ok) {
    const { deviceId, deviceCredential, siteId, deviceKind } = response;
    await credentialStorage.saveCredential(deviceCredential);
    useSessionStore.setState({
      device: { id: deviceId, siteId, kind: deviceKind, zoneIds: [] },
      shiftEndReason: null,
    });
  }
  return response;
}

export async function saveZones({ backend }: AppServices, zoneIds: string[]): Promise<void> {
  await callAction(backend, 'setZones', { zoneIds });
  useSessionStore.setState(({ device, shift }) => ({
    device: device && { ...device, zoneIds },
    shift: shift && { ...shift, zoneIds },
  }));
}

export async function startShift(
  services: AppServices,
  pin: string,
): Promise<ApiResponse<'signInWithPin'>> {
  const { backend, credentialStorage } = services;
  const deviceCredential = await credentialStorage.getCredential();
  const response: ApiResponse<'signInWithPin'> = deviceCredential
    ? await backend.callFunction('signInWithPin', { deviceCredential, pin })
    : { ok: false, reason: 'deviceRevoked' };

  if (response.ok) {
    await runWithTokenLock(async () => {
      await backend.auth.signIn(response.customToken);
      useSessionStore.setState({ shift: response.shift, shiftEndReason: null, pinUnlockAt: null });
    });
  } else if (response.reason === 'pinEntryLocked') {
    // The keypad sends no heartbeat, so this reply is its only source of the server time.
    const serverTime = response.unlockAt - response.lockDurationMs;
    useConnectionStore.setState({ clockOffsetMs: serverTime - Date.now() });
    useSessionStore.setState({ pinUnlockAt: response.unlockAt });
  } else if (response.reason === 'deviceRevoked') {
    // Clears the device when signInDevice confirms the revocation.
    await authenticateSession(services, true);
  }
  return response;
}

export async function endShift({ backend }: AppServices): Promise<void> {
  const shiftId = getShiftId();
  await callAction(backend, 'endShift', {});
  // The listener can report the end first, and the next shift can start before this reply arrives.
  if (getShiftId() === shiftId) {
    clearShift('signedOut');
  }
}
