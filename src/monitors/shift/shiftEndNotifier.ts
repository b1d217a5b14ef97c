import { i18n } from '../../shared/i18n/i18n';
import type { Unsubscribe } from '../../shared/services/backend';
import type { NotificationService } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useSessionStore } from '../../store/useSessionStore';

const NOTIFICATION_ID = 'shift-ended';

/** When stopped, removes the shift's notifications and says why, unless the user signed out. */
export function startShiftEndNotifier(notifications: NotificationService): Unsubscribe {
  // Fixed now, because the language returns to the site's when the shift ends.
  const t = i18n.getFixedT(i18n.language);

  async function notifyShiftEnd(): Promise<void> {
    const { shiftEndReason } = useSessionStore.getState();
    await notifications.removeAllNotifications();
    if (shiftEndReason && shiftEndReason !== 'signedOut') {
      await notifications.showNotification({
        id: NOTIFICATION_ID,
        channel: 'warning',
        title: t('notifications.shiftEnded'),
        body: t(`shiftEnd.${shiftEndReason}`),
      });
    }
  }

  logFailure('removeNotification', notifications.removeNotification(NOTIFICATION_ID));
  return () => logFailure('notifyShiftEnd', notifyShiftEnd());
}
