import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useHandheldServices, useServices } from '../../shared/hooks/useServices';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { showToast } from '../../store/useToastStore';

/** Plays a priority 1 alert on this device only. Nothing is sent to the server. */
export function useTestAlert(): UseMutationResult<void, Error, void> {
  const { t, i18n } = useTranslation();
  const { tonePlayer } = useServices();
  const { notifications, speech } = useHandheldServices();
  return useMutation({
    mutationFn: async () => {
      const title = t('deviceCheck.testAlertTitle');
      const body = t('deviceCheck.testAlertBody');
      await Promise.all([
        notifications.showNotification({ id: 'test-alert', channel: 'priority1', title, body }),
        tonePlayer.playTone(1),
      ]);
      if (usePreferenceStore.getState().spokenAlerts) {
        await speech.speakText(title, i18n.language);
      }
    },
    onError: () => showToast(t('errors.rejected')),
  });
}
