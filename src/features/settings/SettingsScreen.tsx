import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../shared/components/Avatar';
import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { LinkRow } from '../../shared/components/LinkRow';
import { ListCard } from '../../shared/components/ListCard';
import { ListRow } from '../../shared/components/ListRow';
import { Pill } from '../../shared/components/Pill';
import { Screen } from '../../shared/components/Screen';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { useFailedDeviceChecks } from '../../shared/hooks/useDeviceChecks';
import { useShift } from '../../shared/hooks/useShift';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { joinDetails } from '../../shared/utils/alertText';
import { joinNames } from '../../shared/utils/joinNames';
import { useIsOffline } from '../../store/useConnectionStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { useSiteSettings, useZones } from '../../store/useSiteStore';
import { InheritedSettingsCard } from './InheritedSettingsCard';
import { SignOutDialog } from './SignOutDialog';
import { WifiWarningRow } from './WifiWarningRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const shift = useShift();
  const site = useSiteSettings();
  const zones = useZones(shift.zoneIds);
  const preferences = usePreferenceStore();
  const isOffline = useIsOffline();
  const isDeviceReady = useFailedDeviceChecks().length === 0;
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('tabs.Settings')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={shift.displayName} isProminent />}
          title={shift.displayName}
          subtitle={joinDetails([
            t(`roles.${shift.role}`),
            t('settings.onShiftSince', { time: formatTime(shift.startedAt, 'minute') }),
          ])}
        />
      </ListCard>
      <ListCard>
        <LinkRow
          leading={<IconBadge icon="map-marker-radius" />}
          title={t('settings.zones')}
          subtitle={joinNames(zones)}
          onPress={() => navigation.navigate('ZonePicker')}
        />
        <SwitchRow
          icon="account-voice"
          title={t('settings.spokenAlerts')}
          isOn={preferences.spokenAlerts}
          onChange={(spokenAlerts) => usePreferenceStore.setState({ spokenAlerts })}
        />
        <SwitchRow
          icon="timer-outline"
          title={t('settings.reminders')}
          subtitle={t('settings.reminderInterval', { seconds: site.reminderIntervalSec })}
          isOn={preferences.reminderOn}
          onChange={(reminderOn) => usePreferenceStore.setState({ reminderOn })}
        />
        {site.wifiWarningAllowed && <WifiWarningRow />}
        <LinkRow
          leading={<IconBadge icon="shield-check-outline" />}
          title={t('deviceCheck.title')}
          detail={
            <Pill
              label={t(isDeviceReady ? 'deviceCheck.ready' : 'deviceCheck.notReady')}
              accent={isDeviceReady ? 'primary' : 'warning'}
            />
          }
          onPress={() => navigation.navigate('DeviceCheck')}
        />
      </ListCard>
      <InheritedSettingsCard />
      <Button
        label={t('settings.signOut')}
        icon="logout"
        variant="dangerTinted"
        disabled={isOffline}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
