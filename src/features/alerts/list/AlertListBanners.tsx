import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { BannerStack } from '../../../shared/components/BannerStack';
import { Button } from '../../../shared/components/Button';
import { ClockText } from '../../../shared/components/ClockText';
import { ConnectionBanner } from '../../../shared/components/ConnectionBanner';
import { useAction } from '../../../shared/hooks/useAction';
import { useFailedDeviceChecks } from '../../../shared/hooks/useDeviceChecks';
import { useActiveDndUntil } from '../../../shared/hooks/useShift';
import { formatRemainingTime } from '../../../shared/utils/timeFormat';

export function AlertListBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dndUntil = useActiveDndUntil();
  const endDndAction = useAction('endDnd', {});
  // The connection has its own banner.
  const failedCheck = useFailedDeviceChecks().find((name) => name !== 'connection');

  return (
    <BannerStack>
      <ConnectionBanner />
      {failedCheck && (
        <Banner
          icon="shield-alert-outline"
          accent="warning"
          title={t('alertList.deviceCheckTitle')}
          body={t(`deviceCheck.${failedCheck}.failure`)}
          action={
            <Button
              label={t('alertList.deviceCheckAction')}
              isSmall
              onPress={() => navigation.navigate('DeviceCheck')}
            />
          }
        />
      )}
      {dndUntil !== null && (
        <Banner
          icon="moon-waning-crescent"
          accent="info"
          title={t('dnd.title')}
          body={
            <ClockText
              getText={(now) => t('dnd.timeLeft', { time: formatRemainingTime(dndUntil, now) })}
            />
          }
          action={<Button label={t('dnd.endNow')} variant="info" isSmall {...endDndAction} />}
        />
      )}
    </BannerStack>
  );
}
