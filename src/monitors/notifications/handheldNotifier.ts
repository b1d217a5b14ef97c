import { isOverdue } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { i18n } from '../../shared/i18n/i18n';
import type { AppServices } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import type { HandheldServices, LocalNotification } from '../../shared/services/handheldServices';
import {
  getKindText,
  getLocationText,
  getPriorityText,
  getStateText,
  joinDetails,
} from '../../shared/utils/alertText';
import { logFailure } from '../../shared/utils/logFailure';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { getShiftId } from '../../store/useSessionStore';
import { combineUnsubscribes } from '../monitorLifecycle';
import { startAlertNotifier } from './alertNotifier';
import { playFirstAlertTone } from './playFirstAlertTone';
import { createSpeechQueue } from './speechQueue';
import { startToneRepeater } from './toneRepeater';

function getNotificationId(alertId: string): string {
  return `alert-${alertId}`;
}

function buildAlertNotification(alert: Alert): LocalNotification {
  const { t } = i18n;
  return {
    id: getNotificationId(alert.id),
    channel: `priority${alert.priority}`,
    title: getLocationText(t, alert),
    body: joinDetails([
      isOverdue(alert) ? t('alert.overdue') : getPriorityText(t, alert),
      getKindText(t, alert),
      alert.state === 'new' ? null : getStateText(t, alert, getShiftId()),
    ]),
    alertId: alert.id,
    hasAcceptAction: !isOverdue(alert),
  };
}

export function startHandheldNotifier(
  { backend, tonePlayer }: AppServices,
  { notifications, speech }: HandheldServices,
): Unsubscribe {
  const speechQueue = createSpeechQueue(speech);

  /** Resolves with null when the notification could not be shown. */
  async function showAlert(alert: Alert): Promise<Alert | null> {
    try {
      await notifications.showNotification(buildAlertNotification(alert));
      return alert;
    } catch (error) {
      console.warn(`showNotification failed for alert ${alert.id}`, error);
      return null;
    }
  }

  async function presentAlerts(alerts: Alert[]): Promise<Alert[]> {
    // The iOS silent switch, and vibrate mode on some Android phones, mute a notification's sound.
    playFirstAlertTone(tonePlayer, alerts);
    if (usePreferenceStore.getState().spokenAlerts) {
      speechQueue.enqueueAlerts(alerts);
    }
    const results = await Promise.all(alerts.map(showAlert));
    return results.filter((alert) => alert !== null);
  }

  function dismissAlert(alertId: string): void {
    logFailure('removeNotification', notifications.removeNotification(getNotificationId(alertId)));
  }

  return combineUnsubscribes([
    startAlertNotifier(backend, { presentAlerts, dismissAlert }),
    startToneRepeater((alerts) => playFirstAlertTone(tonePlayer, alerts)),
    speechQueue.clearQueue,
  ]);
}
