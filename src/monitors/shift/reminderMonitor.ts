import { isAssignedTo } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { i18n } from '../../shared/i18n/i18n';
import type { Unsubscribe } from '../../shared/services/backend';
import type { NotificationService } from '../../shared/services/handheldServices';
import { getSummaryText } from '../../shared/utils/alertText';
import { logFailure } from '../../shared/utils/logFailure';
import { useAlertStore } from '../../store/useAlertStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { useSessionStore } from '../../store/useSessionStore';
import { getSiteSettings, useSiteStore } from '../../store/useSiteStore';
import { runMonitorPerKey } from '../monitorLifecycle';

const NOTIFICATION_ID = 'reminder';

function getAssignedAlerts(): Alert[] {
  const { shift } = useSessionStore.getState();
  return useAlertStore.getState().alerts.filter((alert) => shift && isAssignedTo(alert, shift.id));
}

/** Null while no reminder is needed. */
function getReminderIntervalSec(): number | null {
  const isNeeded = usePreferenceStore.getState().reminderOn && getAssignedAlerts().length > 0;
  return isNeeded ? getSiteSettings(useSiteStore.getState()).reminderIntervalSec : null;
}

export function startReminderMonitor(notifications: NotificationService): Unsubscribe {
  function showReminder(): Promise<void> {
    const alerts = getAssignedAlerts();
    return notifications.showNotification({
      id: NOTIFICATION_ID,
      channel: 'status',
      title: i18n.t('notifications.reminder', { count: alerts.length }),
      body: alerts.map((alert) => getSummaryText(i18n.t, alert)).join('\n'),
      alertId: alerts[0]?.id,
    });
  }

  return runMonitorPerKey(
    [useAlertStore, usePreferenceStore, useSiteStore],
    getReminderIntervalSec,
    (intervalSec) => {
      const timer = setInterval(
        () => logFailure('showReminder', showReminder()),
        intervalSec * 1000,
      );
      return () => {
        clearInterval(timer);
        logFailure('removeNotification', notifications.removeNotification(NOTIFICATION_ID));
      };
    },
  );
}
