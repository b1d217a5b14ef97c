import { i18n } from '../../shared/i18n/i18n';
import type { Unsubscribe } from '../../shared/services/backend';
import type { NotificationService } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useConnectionStore } from '../../store/useConnectionStore';

const WATCHDOG_DELAYS_SEC = [60, 180, 600, 1800];

/**
 * Each heartbeat postpones a scheduled warning. The operating system shows it when heartbeats stop,
 * whether the app is offline, suspended or has crashed.
 */
export function startWatchdogMonitor(notifications: NotificationService): Unsubscribe {
  function scheduleWarnings(): void {
    for (const delaySec of WATCHDOG_DELAYS_SEC) {
      const scheduling = notifications.scheduleNotification(
        {
          id: `watchdog-${delaySec}`,
          channel: 'warning',
          title: i18n.t('notifications.watchdogTitle'),
          body: i18n.t('notifications.watchdogBody'),
        },
        delaySec,
      );
      logFailure('scheduleNotification', scheduling);
    }
  }

  scheduleWarnings();
  return useConnectionStore.subscribe((state, previousState) => {
    if (state.lastHeartbeatAt !== previousState.lastHeartbeatAt) {
      scheduleWarnings();
    }
  });
}
