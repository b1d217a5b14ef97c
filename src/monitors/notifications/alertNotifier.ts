import { MutationObserver } from '@tanstack/react-query';

import { isRecipient, shouldNotify } from '../../../domain/recipients';
import type { Alert } from '../../../domain/schemas/alert';
import type { Backend, Unsubscribe } from '../../shared/services/backend';
import { queryClient } from '../../shared/services/queryClient';
import { logFailure } from '../../shared/utils/logFailure';
import { useAlertStore } from '../../store/useAlertStore';
import { getServerTime } from '../../store/useConnectionStore';
import { clearIncomingAlert, recordIncomingAlerts } from '../../store/useIncomingAlertStore';
import { getViewer, useSessionStore } from '../../store/useSessionStore';
import { combineUnsubscribes, watchStores } from '../monitorLifecycle';

const ACK_RETRY_COUNT = 5;

/** How one kind of device gets its user's attention. */
export interface AlertPresenter {
  /** `alerts` is in priority order. Resolves with the alerts that the device has presented. */
  presentAlerts: (alerts: Alert[]) => Promise<Alert[]>;
  dismissAlert?: (alertId: string) => void;
}

async function acknowledgeDelivery(backend: Backend, alertId: string): Promise<void> {
  const mutation = new MutationObserver(queryClient, {
    mutationFn: () => backend.callFunction('ackDelivered', { alertId }),
    retry: ACK_RETRY_COUNT,
    gcTime: 0,
  });
  // The mutation cache keeps an entry until its observer is reset.
  await mutation.mutate().finally(() => mutation.reset());
}

/** Presents each alert once for each `notificationSequence`, and dismisses it afterwards. */
export function startAlertNotifier(backend: Backend, presenter: AlertPresenter): Unsubscribe {
  // The stored snapshot can be out of date, so only a later one notifies.
  const storedAlerts = useAlertStore.getState().alerts;
  // A stored alert can still have a notification from before a restart, which needs dismissing.
  const handledSequences = new Map<string, number | undefined>(
    storedAlerts.map((alert) => [alert.id, undefined]),
  );
  let dndTimer: ReturnType<typeof setTimeout> | undefined;

  async function notifyAlerts(alerts: Alert[]): Promise<void> {
    recordIncomingAlerts(alerts, getServerTime());
    const presentedAlerts = await presenter.presentAlerts(alerts);
    await Promise.all(presentedAlerts.map((alert) => acknowledgeDelivery(backend, alert.id)));
  }

  function dismissAlertsExcept(remainingAlerts: Alert[]): void {
    const remainingIds = new Set(remainingAlerts.map((alert) => alert.id));
    for (const alertId of handledSequences.keys()) {
      if (!remainingIds.has(alertId)) {
        handledSequences.delete(alertId);
        clearIncomingAlert(alertId);
        presenter.dismissAlert?.(alertId);
      }
    }
  }

  function synchronizeNotifications(): void {
    const session = useSessionStore.getState();
    const viewer = getViewer(session);
    const { alerts } = useAlertStore.getState();
    if (!viewer || alerts === storedAlerts) {
      return;
    }
    const now = getServerTime();
    const receivedAlerts = alerts.filter((alert) => isRecipient(alert, viewer, now));
    const dueAlerts = receivedAlerts.filter((alert) =>
      shouldNotify(alert, viewer, handledSequences.get(alert.id), now),
    );

    dismissAlertsExcept(receivedAlerts);
    receivedAlerts.forEach((alert) => handledSequences.set(alert.id, alert.notificationSequence));
    if (dueAlerts.length > 0) {
      logFailure('notifyAlerts', notifyAlerts(dueAlerts));
    }

    // No document changes when DND expires.
    clearTimeout(dndTimer);
    const dndRemainingMs = (session.shift?.dndUntil ?? now) - now;
    if (dndRemainingMs > 0) {
      dndTimer = setTimeout(synchronizeNotifications, dndRemainingMs);
    }
  }

  return combineUnsubscribes([
    watchStores([useAlertStore, useSessionStore], synchronizeNotifications),
    () => clearTimeout(dndTimer),
  ]);
}
