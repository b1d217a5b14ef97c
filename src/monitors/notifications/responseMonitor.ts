import { i18n } from '../../shared/i18n/i18n';
import type { Backend, Unsubscribe } from '../../shared/services/backend';
import { callAction } from '../../shared/services/callAction';
import type {
  LocalNotification,
  NotificationService,
} from '../../shared/services/handheldServices';
import { getSummaryText } from '../../shared/utils/alertText';
import { getErrorText, getRefusalText } from '../../shared/utils/failureText';
import { logFailure } from '../../shared/utils/logFailure';
import { useAlertStore } from '../../store/useAlertStore';
import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { combineUnsubscribes } from '../monitorLifecycle';

type Outcome = Pick<LocalNotification, 'channel' | 'title'>;

function getNotificationId(alertId: string): string {
  return `outcome-${alertId}`;
}

async function acceptAlert(backend: Backend, alertId: string): Promise<Outcome> {
  try {
    const response = await callAction(backend, 'acceptAlert', { alertId });
    return response.ok
      ? { channel: 'status', title: i18n.t('alert.acceptedByYou') }
      : { channel: 'warning', title: getRefusalText(i18n.t, response) };
  } catch (error) {
    return { channel: 'warning', title: getErrorText(i18n.t, error) };
  }
}

/** Handles a tap on a notification, and confirms each outcome of its Accept action. */
export function startResponseMonitor(
  backend: Backend,
  notifications: NotificationService,
): Unsubscribe {
  const outcomeAlertIds = new Set<string>();

  async function handleAcceptAction(alertId: string): Promise<void> {
    const alert = useAlertStore.getState().alerts.find(({ id }) => id === alertId);
    const outcome = await acceptAlert(backend, alertId);
    outcomeAlertIds.add(alertId);
    await notifications.showNotification({
      ...outcome,
      id: getNotificationId(alertId),
      body: alert ? getSummaryText(i18n.t, alert) : '',
      alertId,
    });
  }

  function removeResolvedOutcomes(): void {
    const { alerts } = useAlertStore.getState();
    for (const alertId of outcomeAlertIds) {
      if (!alerts.some(({ id }) => id === alertId)) {
        outcomeAlertIds.delete(alertId);
        logFailure(
          'removeNotification',
          notifications.removeNotification(getNotificationId(alertId)),
        );
      }
    }
  }

  return combineUnsubscribes([
    notifications.onResponse(({ action, alertId }) => {
      if (action === 'accept') {
        logFailure('handleAcceptAction', handleAcceptAction(alertId));
      } else {
        useIncomingAlertStore.setState({ tappedAlertId: alertId });
      }
    }),
    useAlertStore.subscribe((state, previousState) => {
      if (state.alerts !== previousState.alerts) {
        removeResolvedOutcomes();
      }
    }),
  ]);
}
