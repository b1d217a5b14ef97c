import type { DeviceEvents } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import type { HandheldServices } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';
import { combineUnsubscribes } from '../monitorLifecycle';

const REFRESH_INTERVAL_MS = 60_000;

export async function refreshDeviceCheck(handheld: HandheldServices): Promise<void> {
  const [notifications, background, wifi] = await Promise.all([
    handheld.notifications.getPermission(),
    handheld.background.getPermission(),
    handheld.wifi.getPermission(),
  ]);
  useDeviceCheckStore.setState({ permissions: { notifications, background, wifi } });
  // Read last: delivery depends on the permissions, which a failure here must not discard.
  useDeviceCheckStore.setState({ battery: await handheld.battery.getBatteryState() });
}

/** Prompts for each permission that delivery needs, unless the user has answered before. */
async function requestUndeterminedPermissions(handheld: HandheldServices): Promise<void> {
  for (const service of [handheld.notifications, handheld.background]) {
    if ((await service.getPermission()) === 'undetermined') {
      await service.requestPermission();
      await refreshDeviceCheck(handheld);
    }
  }
}

export function startDeviceCheckMonitor(
  deviceEvents: DeviceEvents,
  handheld: HandheldServices,
): Unsubscribe {
  function startRefresh(): void {
    logFailure('refreshDeviceCheck', refreshDeviceCheck(handheld));
  }

  startRefresh();
  logFailure('requestUndeterminedPermissions', requestUndeterminedPermissions(handheld));
  const timer = setInterval(startRefresh, REFRESH_INTERVAL_MS);
  return combineUnsubscribes([deviceEvents.onForeground(startRefresh), () => clearInterval(timer)]);
}
