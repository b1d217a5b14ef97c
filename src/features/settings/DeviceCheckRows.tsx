import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshDeviceCheck } from '../../monitors/shift/deviceCheckMonitor';
import { Button } from '../../shared/components/Button';
import { Icon, type IconName } from '../../shared/components/Icon';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { usePermissionRequest, type DeviceCheckName } from '../../shared/hooks/useDeviceChecks';
import { useHandheldServices } from '../../shared/hooks/useServices';
import { iconSizes } from '../../shared/theme/metrics';
import { joinDetails } from '../../shared/utils/alertText';
import { logFailure } from '../../shared/utils/logFailure';
import { requestConnectionCheck, useConnectionStore } from '../../store/useConnectionStore';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';

const CHECK_ICONS: Record<DeviceCheckName, IconName> = {
  notifications: 'bell-outline',
  background: 'cellphone-lock',
  connection: 'access-point',
  battery: 'battery-70',
};

export function FailedCheckRow({ name }: { name: DeviceCheckName }): ReactNode {
  const { t } = useTranslation();
  const handheld = useHandheldServices();
  const permissionRequest = usePermissionRequest();
  const fixes: Record<DeviceCheckName, () => void> = {
    notifications: () => permissionRequest.mutate('notifications'),
    background: () => permissionRequest.mutate('background'),
    connection: requestConnectionCheck,
    battery: () => logFailure('refreshDeviceCheck', refreshDeviceCheck(handheld)),
  };
  const title = t(`deviceCheck.${name}.title`);
  const label = t(`deviceCheck.${name}.action`);
  return (
    <ListRow
      leading={<IconBadge icon={CHECK_ICONS[name]} accent="warning" />}
      title={title}
      subtitle={t(`deviceCheck.${name}.failure`)}
      detail={
        <Button label={label} aria-label={`${label}: ${title}`} isSmall onPress={fixes[name]} />
      }
    />
  );
}

export function PassedCheckRow({ name }: { name: DeviceCheckName }): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStore((state) => state.status);
  const battery = useDeviceCheckStore((state) => state.battery);
  const subtitles: Record<DeviceCheckName, string> = {
    notifications: t('deviceCheck.allowed'),
    background: t('deviceCheck.allowed'),
    connection: t(`connection.${status}`),
    battery: joinDetails([
      typeof battery?.level === 'number' &&
        t('deviceCheck.batteryLevel', { percent: Math.round(battery.level * 100) }),
      battery?.isCharging && t('deviceCheck.charging'),
    ]),
  };
  return (
    <ListRow
      leading={<IconBadge icon={CHECK_ICONS[name]} />}
      title={t(`deviceCheck.${name}.title`)}
      subtitle={subtitles[name]}
      accessory={<Icon name="check-circle" color="primary" size={iconSizes.xl} />}
    />
  );
}
