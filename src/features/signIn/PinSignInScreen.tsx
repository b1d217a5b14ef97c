import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_PIN_LENGTH } from '../../../domain/api/requests';
import { AppText } from '../../shared/components/AppText';
import { Banner } from '../../shared/components/Banner';
import { BrandScreen } from '../../shared/components/BrandScreen';
import { Button } from '../../shared/components/Button';
import { ClockText } from '../../shared/components/ClockText';
import { ErrorText } from '../../shared/components/ErrorText';
import { HeaderButton } from '../../shared/components/HeaderButton';
import { Heading } from '../../shared/components/Heading';
import { Icon } from '../../shared/components/Icon';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { iconSizes } from '../../shared/theme/metrics';
import { joinNames } from '../../shared/utils/joinNames';
import { formatRemainingTime } from '../../shared/utils/timeFormat';
import { useSessionStore } from '../../store/useSessionStore';
import { useSiteSettings, useSiteStore, useZones } from '../../store/useSiteStore';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { useSignInStyles } from './signInStyles';
import { usePinSignIn } from './usePinSignIn';

export function PinSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useSignInStyles();
  const site = useSiteSettings();
  const signIn = usePinSignIn();
  const shiftEndReason = useSessionStore((state) => state.shiftEndReason);
  const unlockAt = useSessionStore((state) => state.pinUnlockAt ?? 0);
  const isLocked = useClockValue((now) => now < unlockAt);
  const shiftEndNotice = shiftEndReason && shiftEndReason !== 'signedOut' && (
    <Banner
      icon="logout"
      accent="info"
      title={t('notifications.shiftEnded')}
      body={t(`shiftEnd.${shiftEndReason}`)}
    />
  );

  return (
    <BrandScreen title={site.name} headerAction={<ZonesButton />} notice={shiftEndNotice}>
      <Heading title={t('signIn.title')} isCentered />
      <View style={styles.feedback}>
        {!isLocked && <PinDots digitCount={signIn.digitCount} />}
        <ErrorText text={isLocked ? t('signIn.locked') : signIn.errorText} />
        {isLocked && (
          <AppText variant="secondaryStrong" style={styles.countdown}>
            <ClockText
              getText={(now) => t('signIn.unlockIn', { time: formatRemainingTime(unlockAt, now) })}
            />
          </AppText>
        )}
      </View>
      <Keypad
        isDisabled={isLocked || signIn.isPending}
        onDigit={signIn.appendDigit}
        onDelete={signIn.deleteDigit}
      />
      <Button
        label={t('signIn.submit')}
        disabled={isLocked || signIn.digitCount < MIN_PIN_LENGTH}
        isPending={signIn.isPending}
        onPress={signIn.submitPin}
      />
    </BrandScreen>
  );
}

function ZonesButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneIds = useSessionStore((state) => state.device?.zoneIds);
  const hasLoadedZones = useSiteStore((state) => state.zones !== null);
  const zones =
    joinNames(useZones(zoneIds ?? [])) || t(hasLoadedZones ? 'zones.chooseOne' : 'common.loading');
  return (
    <HeaderButton
      aria-label={t('signIn.changeZones', { zones })}
      onPress={() => navigation.navigate('ZonePicker')}
    >
      <Icon name="map-marker-radius" color="onHeader" size={iconSizes.sm} />
      <AppText
        variant="secondaryStrong"
        color="onHeader"
        isCompact
        numberOfLines={1}
        style={layoutStyles.shrinkable}
      >
        {zones}
      </AppText>
      <Icon name="pencil-outline" color="onHeader" size={iconSizes.sm} />
    </HeaderButton>
  );
}
