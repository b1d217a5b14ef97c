import { shouldRepeatTone } from '../../../domain/recipients';
import type { Alert } from '../../../domain/schemas/alert';
import type { Unsubscribe } from '../../shared/services/backend';
import { useAlertStore } from '../../store/useAlertStore';
import { hasNotification, useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { runMonitorPerKey } from '../monitorLifecycle';

const TONE_REPEAT_INTERVAL_MS = 15_000;

function getRepeatingAlerts(): Alert[] {
  return useAlertStore.getState().alerts.filter(shouldRepeatTone).filter(hasNotification);
}

/** Calls `playTone` at each interval while a notified priority 1 or level 3 alert is waiting. */
export function startToneRepeater(playTone: (alerts: Alert[]) => void): Unsubscribe {
  return runMonitorPerKey(
    [useAlertStore, useIncomingAlertStore],
    () => (getRepeatingAlerts().length > 0 ? 'repeating' : null),
    () => {
      const timer = setInterval(() => playTone(getRepeatingAlerts()), TONE_REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  );
}
