import { i18n } from '../../shared/i18n/i18n';
import type { AppServices } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import type { NotificationService } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useSessionStore } from '../../store/useSessionStore';
import { getLanguage } from '../languageMonitor';

const NOTIFICATION_ID = 'shift-ended';

/** When stopped, removes the shift's notifications and says why, unless the user signed out. */
export function startShiftEndNotifier(
  services: AppServices,
  notifications: NotificationService,
): Unsubscribe {
  const { shift } = useSessionStore.getState();

  async function showEndReason(): Promise<void> {
    const { shiftEndReason } = useSessionStore.getState();
    if (shiftEndReason && shiftEndReason !== 'signedOut') {
      // The app has already returned to the site's language.
      const t = i18n.getFixedT(getLanguage(services, shift));
      await notifications.showNotification({
        id: NOTIFICATION_ID,
        channel: 'warning',
        title: t('notifications.shiftEnded'),
        body: t(`shiftEnd.${shiftEndReason}`),
      });
    }
  }

  logFailure('removeNotification', notifications.removeNotification(NOTIFICATION_ID));
  return () =>
    logFailure('notifyShiftEnd', notifications.removeAllNotifications().finally(showEndReason));
}
