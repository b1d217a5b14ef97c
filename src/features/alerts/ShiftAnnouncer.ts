import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { getSpokenText } from '../../shared/utils/alertText';
import { useAlertStore } from '../../store/useAlertStore';
import { useIsOffline } from '../../store/useConnectionStore';
import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';

/** Has a screen reader say each notified alert and a lost connection, on every screen. */
export function ShiftAnnouncer(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOffline() ? t('connection.offlineBanner') : null);

  useEffect(
    () =>
      useIncomingAlertStore.subscribe((state, previousState) => {
        const notifiedAlerts = useAlertStore
          .getState()
          .alerts.filter(
            ({ id }) =>
              id in state.notifiedAtByAlertId &&
              state.notifiedAtByAlertId[id] !== previousState.notifiedAtByAlertId[id],
          );
        if (notifiedAlerts.length > 0) {
          AccessibilityInfo.announceForAccessibility(
            notifiedAlerts.map((alert) => getSpokenText(t, alert)).join('. '),
          );
        }
      }),
    [t],
  );

  return null;
}
