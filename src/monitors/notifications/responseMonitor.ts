import type { Alert } from '../../../domain/schemas/alert';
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
import { requestConnectionCheck } from '../../store/useConnectionStore';
import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { getShiftId } from '../../store/useSessionStore';
import { combineUnsubscribes } from '../monitorLifecycle';

type Outcome = Pick<LocalNotification, 'channel' | 'title'>;

function getNotificationId(alertId: string): string {
  return `outcome-${alertId}`;
}

function findAlert(alerts: Alert[], alertId: string): Alert | undefined {
  return alerts.find(({ id }) => id === alertId);
}

/** True when the alert was resolved or lost its assignee between the two snapshots. */
function isOutcomeObsolete(alertId: string, alerts: Alert[], previousAlerts: Alert[]): boolean {
  const alert = findAlert(alerts, alertId);
  const previousAssigneeId = findAlert(previousAlerts, alertId)?.acceptedByShiftId ?? null;
  return !alert || (previousAssigneeId !== null && previousAssigneeId !== alert.acceptedByShiftId);
}

async function acceptAlert(backend: Backend, alertId: string): Promise<Outcome> {
  if (getShiftId() === null) {
    return { channel: 'warning', title: i18n.t('notifications.shiftEnded') };
  }
  try {
    const response = await callAction(backend, 'acceptAlert', { alertId });
    return response.ok
      ? { channel: 'status', title: i18n.t('alert.acceptedByYou') }
      : { channel: 'warning', title: getRefusalText(i18n.t, response) };
  } catch (error) {
    return { channel: 'warning', title: getErrorText(i18n.t, error) };
  }
}

/**
 * Handles a tap on a notification, and confirms each outcome of its Accept action. It also runs
 * between shifts, because `onResponse` would deliver an unhandled response to the next shift.
 */
export function startResponseMonitor(
  backend: Backend,
  notifications: NotificationService,
): Unsubscribe {
  // A stored alert can still have an outcome notification from before a restart.
  const outcomeAlertIds = new Set(useAlertStore.getState().alerts.map((alert) => alert.id));

  async function handleAcceptAction(alertId: string): Promise<void> {
    // The action can resume a suspended app without a foreground event.
    requestConnectionCheck();
    const shiftId = getShiftId();
    const alert = findAlert(useAlertStore.getState().alerts, alertId);
    const outcome = await acceptAlert(backend, alertId);
    if (getShiftId() !== shiftId) {
      return;
    }
    outcomeAlertIds.add(alertId);
    await notifications.showNotification({
      ...outcome,
      id: getNotificationId(alertId),
      body: alert ? getSummaryText(i18n.t, alert) : '',
      alertId,
    });
  }

  function removeObsoleteOutcomes(alerts: Alert[], previousAlerts: Alert[]): void {
    for (const alertId of outcomeAlertIds) {
      if (isOutcomeObsolete(alertId, alerts, previousAlerts)) {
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
      } else if (getShiftId() !== null) {
        useIncomingAlertStore.setState({ tappedAlertId: alertId });
      }
    }),
    useAlertStore.subscribe((state, previousState) => {
      if (state.alerts !== previousState.alerts) {
        removeObsoleteOutcomes(state.alerts, previousState.alerts);
      }
    }),
  ]);
}
