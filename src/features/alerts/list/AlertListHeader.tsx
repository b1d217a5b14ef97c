import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Header } from '../../../shared/components/Header';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Icon } from '../../../shared/components/Icon';
import { useActiveDndUntil, useShift } from '../../../shared/hooks/useShift';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { iconSizes } from '../../../shared/theme/metrics';
import { DETAIL_SEPARATOR } from '../../../shared/utils/alertText';
import { useConnectionStore } from '../../../store/useConnectionStore';
import { useZones } from '../../../store/useSiteStore';
import { useAlertListStyles } from './alertListStyles';

export function AlertListHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useAlertListStyles();
  const navigation = useNavigation();
  const { isNarrow } = useWindowClass();
  const shift = useShift();
  const isOnDnd = useActiveDndUntil() !== null;
  const status = useConnectionStore((state) => state.status);
  const [firstZone, ...otherZones] = useZones(shift.zoneIds);

  return (
    <Header>
      <View style={layoutStyles.flexible}>
        <AppText
          role="heading"
          variant={isNarrow ? 'cardTitle' : 'title'}
          color="onHeader"
          isCompact
          numberOfLines={1}
        >
          {shift.displayName}
        </AppText>
        <View style={styles.connection}>
          {status === 'online' ? (
            <View style={styles.liveIndicator} />
          ) : (
            <Icon
              name={status === 'offline' ? 'wifi-off' : 'wifi-sync'}
              color="onHeader"
              size={iconSizes.sm}
            />
          )}
          <AppText
            variant="caption"
            color="onHeader"
            isCompact
            numberOfLines={1}
            style={layoutStyles.flexible}
          >
            <AppText variant="captionStrong" color="onHeader" isCompact>
              {t(`connection.${status}`)}
            </AppText>
            {firstZone && DETAIL_SEPARATOR + firstZone.name}
            {otherZones.length > 0 && ` +${otherZones.length}`}
          </AppText>
        </View>
      </View>
      <HeaderButton
        icon="weather-night"
        aria-label={t('dnd.title')}
        isSolid={isOnDnd}
        disabled={status !== 'online'}
        onPress={() => navigation.navigate('Dnd')}
      />
      <HeaderButton
        aria-label={t('alertList.help')}
        isSolid
        disabled={status !== 'online'}
        onPress={() => navigation.navigate('AssistanceForm', { sourceAlertId: null })}
      >
        <Icon name="hand-back-right" color="onHeaderButtonDanger" />
        <AppText variant="button" color="onHeaderButtonDanger" isCompact>
          {t('alertList.help')}
        </AppText>
      </HeaderButton>
    </Header>
  );
}
