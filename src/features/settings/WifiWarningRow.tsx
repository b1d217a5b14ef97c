import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { usePermissionRequest } from '../../shared/hooks/useDeviceChecks';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';

export function WifiWarningRow(): ReactNode {
  const { t } = useTranslation();
  const isPreferred = usePreferenceStore((state) => state.wifiWarning);
  const permission = useDeviceCheckStore((state) => state.permissions?.wifi);
  const permissionRequest = usePermissionRequest();

  function setWifiWarning(wifiWarning: boolean): void {
    usePreferenceStore.setState({ wifiWarning });
    if (wifiWarning && permission !== 'granted') {
      permissionRequest.mutate('wifi');
    }
  }

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <ListRow
        leading={<IconBadge icon="wifi-off" />}
        title={t('settings.wifiWarning')}
        subtitle={t('settings.wifiWarningUnavailable')}
        detail={
          <Button
            label={t('settings.allowLocation')}
            variant="tinted"
            isSmall
            onPress={() => permissionRequest.mutate('wifi')}
          />
        }
      />
    );
  }
  return (
    <SwitchRow
      icon="wifi"
      title={t('settings.wifiWarning')}
      subtitle={t('settings.wifiWarningHint')}
      isOn={isPreferred && permission === 'granted'}
      onChange={setWifiWarning}
    />
  );
}
