import type { Shift, ShiftEndReason } from '../../../domain/schemas/shift';
import type { AppServices } from '../../shared/services/appServices';
import { queryClient } from '../../shared/services/queryClient';
import { resetShiftStores, resetSiteStores } from '../../store/lifecycle';
import { useSessionStore } from '../../store/useSessionStore';

/** Returns the device to the keypad. No-op without an open shift. */
export function clearShift(shiftEndReason: ShiftEndReason): void {
  if (useSessionStore.getState().shift) {
    useSessionStore.setState({ shift: null, shiftEndReason });
    resetShiftStores();
    queryClient.removeQueries();
  }
}

export function applyShiftSnapshot(shift: Shift): void {
  if (shift.id !== useSessionStore.getState().shift?.id) {
    return;
  }
  if (shift.endedAt === null) {
    useSessionStore.setState({ shift });
  } else {
    clearShift(shift.endReason ?? 'unreachable');
  }
}

/** Deletes the credential and the site's data, which returns the device to Provisioning. */
export async function clearDevice({ backend, credentialStorage }: AppServices): Promise<void> {
  const { device, shiftEndReason } = useSessionStore.getState();
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    isRestored: true,
    shiftEndReason: device ? 'deviceRevoked' : shiftEndReason,
  });
  resetShiftStores();
  resetSiteStores();
  queryClient.removeQueries();
  await Promise.all([credentialStorage.deleteCredential(), backend.auth.signOut()]);
}
