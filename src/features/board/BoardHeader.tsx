import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnaccepted } from '../../../domain/alerts/state';
import { isShiftReachable } from '../../../domain/coverage';
import type { Alert } from '../../../domain/schemas/alert';
import { ClockText } from '../../shared/components/ClockText';
import { Gradient } from '../../shared/components/Gradient';
import { HeaderButton } from '../../shared/components/HeaderButton';
import { Logo } from '../../shared/components/Logo';
import { useServices } from '../../shared/hooks/useServices';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { joinDetails } from '../../shared/utils/alertText';
import { joinNames } from '../../shared/utils/joinNames';
import { logFailure } from '../../shared/utils/logFailure';
import { useIsOnline } from '../../store/useConnectionStore';
import { useSiteSettings, useSiteStore } from '../../store/useSiteStore';
import { useBoardStyles } from './boardStyles';
import { BoardIcon, BoardText } from './BoardText';
import { useBoardUnit } from './boardUnits';
import { useBoardZones } from './useBoardZones';

export function BoardHeader({ alerts }: { alerts: Alert[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const { toggleFullScreen } = useServices().display;
  const isOnline = useIsOnline();
  const waitingCount = alerts.filter(isUnaccepted).length;

  return (
    <Gradient style={styles.header}>
      <SiteSummary />
      <View style={styles.status}>
        {alerts.length > 0 && (
          <View style={styles.headerPill}>
            <BoardText size={30} weight="semibold" color="onHeader">
              {joinDetails([
                t('alert.waitingCount', { count: waitingCount }),
                t('board.acceptedCount', { count: alerts.length - waitingCount }),
              ])}
            </BoardText>
          </View>
        )}
        <View style={styles.headerPill}>
          {isOnline && <View style={styles.liveIndicator} />}
          <BoardText size={30} weight="semibold" color="onHeader">
            {t(isOnline ? 'connection.online' : 'connection.connecting')}
          </BoardText>
        </View>
        {toggleFullScreen && (
          <HeaderButton
            aria-label={t('board.fullScreen')}
            style={styles.headerButton}
            onPress={() => logFailure('toggleFullScreen', toggleFullScreen())}
          >
            <BoardIcon name="fullscreen" color="onHeader" size={36} />
          </HeaderButton>
        )}
        <HeaderButton
          aria-label={t('board.settings')}
          style={styles.headerButton}
          onPress={() => navigation.navigate('BoardSetup')}
        >
          <BoardIcon name="cog" color="onHeader" size={34} />
        </HeaderButton>
        <BoardText size={64} weight="bold" color="onHeader" isTabular style={styles.clock}>
          <ClockText getText={(now) => formatTime(now, 'minute')} />
        </BoardText>
      </View>
    </Gradient>
  );
}

function SiteSummary(): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  const unit = useBoardUnit();
  const site = useSiteSettings();
  const { zones, isWholeSite } = useBoardZones();
  const openShifts = useSiteStore((state) => state.openShifts);
  const zoneShifts = openShifts?.filter(
    (shift) => isShiftReachable(shift) && zones.some((zone) => shift.zoneIds.includes(zone.id)),
  );
  return (
    <View style={styles.site}>
      <Logo size={76 * unit} />
      <View style={layoutStyles.flexible}>
        <BoardText role="heading" size={42} weight="bold" color="onHeader">
          {site.name}
        </BoardText>
        <BoardText size={30} color="onHeader">
          {joinDetails([
            isWholeSite ? t('board.wholeSite') : joinNames(zones),
            zoneShifts && t('zones.onShift', { count: zoneShifts.length }),
          ])}
        </BoardText>
      </View>
    </View>
  );
}
