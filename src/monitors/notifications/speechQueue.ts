import { isUnaccepted } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { i18n } from '../../shared/i18n/i18n';
import type { SpeechService } from '../../shared/services/handheldServices';
import { getSpokenText } from '../../shared/utils/alertText';
import { logFailure } from '../../shared/utils/logFailure';
import { useAlertStore } from '../../store/useAlertStore';
import { hasNotification } from '../../store/useIncomingAlertStore';

/** The length of the longest tone, so that speech does not start under it. */
export const SPEECH_DELAY_MS = 3_000;

export interface SpeechQueue {
  enqueueAlerts: (alerts: Alert[]) => void;
  clearQueue: () => void;
}

/** Speaks one alert at a time, in priority order, and skips those that no longer wait. */
export function createSpeechQueue(speech: SpeechService): SpeechQueue {
  const queuedAlertIds = new Set<string>();
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;

  function speakNextAlert(): void {
    const { alerts } = useAlertStore.getState();
    const nextAlert = alerts.find(
      (alert) => queuedAlertIds.has(alert.id) && isUnaccepted(alert) && hasNotification(alert),
    );
    if (!nextAlert) {
      queuedAlertIds.clear();
      isRunning = false;
      return;
    }
    queuedAlertIds.delete(nextAlert.id);
    const utterance = speech.speakText(getSpokenText(i18n.t, nextAlert), i18n.language);
    logFailure('speakText', utterance.finally(speakNextAlert));
  }

  return {
    enqueueAlerts: (alerts) => {
      alerts.forEach((alert) => queuedAlertIds.add(alert.id));
      if (!isRunning) {
        isRunning = true;
        startTimer = setTimeout(speakNextAlert, SPEECH_DELAY_MS);
      }
    },
    clearQueue: () => {
      clearTimeout(startTimer);
      queuedAlertIds.clear();
    },
  };
}
