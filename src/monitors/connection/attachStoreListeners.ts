import type { Alert } from '../../../domain/schemas/alert';
import type { Device, TokenClaims } from '../../../domain/schemas/device';
import type { DatabaseService } from '../../shared/services/backend';
import { useAlertStore } from '../../store/useAlertStore';
import { getServerTime } from '../../store/useConnectionStore';
import { useSessionStore } from '../../store/useSessionStore';
import { useSiteStore } from '../../store/useSiteStore';
import { applyShiftSnapshot } from '../session/clearSession';
import type { ListenerGroup } from './listenerGroup';

export function canReadAlerts(claims: TokenClaims): boolean {
  return claims.deviceKind === 'display' || claims.shiftId !== undefined;
}

function applyDeviceSnapshot({ id, siteId, kind, zoneIds }: Device): void {
  useSessionStore.setState({ isRestored: true, device: { id, siteId, kind, zoneIds } });
}

function applyAlertsSnapshot(alerts: Alert[]): void {
  useAlertStore.setState({ alerts, updatedAt: getServerTime() });
}

/** Copies server data into the stores. Resolves when every listener has its first snapshot. */
export async function attachStoreListeners(
  { addListener }: ListenerGroup,
  database: DatabaseService,
  claims: TokenClaims,
): Promise<void> {
  const { siteId, deviceId, shiftId } = claims;
  const setSiteState = useSiteStore.setState;
  const firstSnapshots = [
    addListener(database.watchDevice, deviceId, applyDeviceSnapshot),
    addListener(database.watchSite, siteId, (site) => setSiteState({ site })),
    addListener(database.watchZones, siteId, (zones) => setSiteState({ zones })),
    addListener(database.watchOpenShifts, siteId, (openShifts) => setSiteState({ openShifts })),
  ];
  if (shiftId) {
    firstSnapshots.push(addListener(database.watchShift, shiftId, applyShiftSnapshot));
  }
  if (canReadAlerts(claims)) {
    firstSnapshots.push(addListener(database.watchOpenAlerts, siteId, applyAlertsSnapshot));
  }
  await Promise.all(firstSnapshots);
}
