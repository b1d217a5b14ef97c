import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { refreshDeviceCheck } from '../../monitors/shift/deviceCheckMonitor';
import { useIsOffline } from '../../store/useConnectionStore';
import { useDeviceCheckStore, type PermissionName } from '../../store/useDeviceCheckStore';
import { showToast } from '../../store/useToastStore';
import { useHandheldServices } from './useServices';

const LOW_BATTERY_LEVEL = 0.2;

export const DEVICE_CHECK_NAMES = ['notifications', 'background', 'connection', 'battery'] as const;
export type DeviceCheckName = (typeof DEVICE_CHECK_NAMES)[number];

/** A check whose value has not been read yet does not fail. */
export function useFailedDeviceChecks(): DeviceCheckName[] {
  const { permissions, battery } = useDeviceCheckStore();
  const isOffline = useIsOffline();
  const hasFailed: Record<DeviceCheckName, boolean> = {
    notifications: permissions !== null && permissions.notifications !== 'granted',
    background: permissions !== null && permissions.background !== 'granted',
    connection: isOffline,
    battery: (battery?.level ?? 1) < LOW_BATTERY_LEVEL && !battery?.isCharging,
  };
  return DEVICE_CHECK_NAMES.filter((name) => hasFailed[name]);
}

/** Shows the system prompt, or opens system settings when the system no longer prompts. */
export function usePermissionRequest(): UseMutationResult<void, Error, PermissionName> {
  const { t } = useTranslation();
  const handheld = useHandheldServices();
  return useMutation({
    mutationFn: async (name) => {
      if ((await handheld[name].getPermission()) === 'blocked') {
        await handheld.openSystemSettings();
      } else {
        await handheld[name].requestPermission();
      }
      await refreshDeviceCheck(handheld);
    },
    onError: () => showToast(t('errors.rejected')),
  });
}
