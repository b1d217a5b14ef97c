import type { AppServices } from '../shared/services/appServices';
import type { Unsubscribe } from '../shared/services/backend';
import { restoreStores } from '../store/lifecycle';
import { getShiftId, useSessionStore } from '../store/useSessionStore';
import { startConnectionMonitor } from './connection/connectionMonitor';
import { startLanguageMonitor } from './languageMonitor';
import { combineUnsubscribes, runMonitorPerKey } from './monitorLifecycle';
import { startBoardNotifier } from './notifications/boardNotifier';
import { startResponseMonitor } from './notifications/responseMonitor';
import { startShiftMonitors } from './shift/shiftMonitors';

function getDisplayId(): string | null {
  const { device } = useSessionStore.getState();
  return device?.kind === 'display' ? device.id : null;
}

/** Restores the stored session, then starts the monitors that follow it. */
export async function startMonitors(services: AppServices): Promise<Unsubscribe> {
  await restoreStores();
  // Without a stored device, the connection monitor completes the restore from the credential.
  useSessionStore.setState(({ device }) => ({ isRestored: device !== null }));

  const { handheld } = services;
  const unsubscribes = [
    startLanguageMonitor(services),
    startConnectionMonitor(services),
    runMonitorPerKey([useSessionStore], getDisplayId, () => startBoardNotifier(services)),
  ];
  if (handheld) {
    unsubscribes.push(
      runMonitorPerKey([useSessionStore], getShiftId, () => startShiftMonitors(services, handheld)),
      startResponseMonitor(services.backend, handheld.notifications),
    );
  }
  return combineUnsubscribes(unsubscribes);
}
