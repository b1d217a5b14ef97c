import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { isUnaccepted } from '../../../domain/alerts/state';
import { LoadingView } from '../../shared/components/LoadingView';
import { useVisibleAlerts } from '../../shared/hooks/useAlerts';
import { useConnectionStore } from '../../store/useConnectionStore';
import { AlertGrid } from './AlertGrid';
import { BoardHeader } from './BoardHeader';
import { BoardNotices } from './BoardNotices';
import { LEADERBOARD_WIDTH, PORTRAIT_LEADERBOARD_HEIGHT, useBoardStyles } from './boardStyles';
import { BoardIcon, BoardText } from './BoardText';
import { useBoardUnit } from './boardUnits';
import { DisconnectedBanner } from './DisconnectedBanner';
import { getCapacity, partitionAlerts, type Size } from './gridLayout';
import { LeaderboardPanel } from './LeaderboardPanel';
import { useLeaderboard } from './useLeaderboard';

export function AlertBoardScreen(): ReactNode {
  const styles = useBoardStyles();
  const unit = useBoardUnit();
  const status = useConnectionStore((state) => state.status);
  const alerts = useVisibleAlerts();
  const leaderboard = useLeaderboard();
  const [measuredSize, setMeasuredSize] = useState<Size>({ width: 0, height: 0 });

  const area = { width: measuredSize.width / unit, height: measuredSize.height / unit };
  const isPortrait = area.height > area.width;
  const areaBesidePanel = isPortrait
    ? { ...area, height: area.height - PORTRAIT_LEADERBOARD_HEIGHT }
    : { ...area, width: area.width - LEADERBOARD_WIDTH };
  const wouldHideWaitingAlert = partitionAlerts(
    alerts,
    getCapacity(areaBesidePanel),
  ).hiddenAlerts.some(isUnaccepted);
  const hasPanel = leaderboard !== null && status === 'online' && !wouldHideWaitingAlert;

  return (
    <SafeAreaView edges={Platform.isTV ? [] : undefined} style={styles.screen}>
      <StatusBar hidden />
      {status === 'offline' ? <DisconnectedBanner /> : <BoardHeader alerts={alerts} />}
      <View style={[styles.body, status === 'offline' && styles.disconnectedContent]}>
        {status === 'online' && <BoardNotices />}
        <View
          testID="board-panes"
          onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
          style={[styles.panes, isPortrait && styles.portraitPanes]}
        >
          {alerts.length > 0 && area.width > 0 && (
            <AlertGrid alerts={alerts} area={hasPanel ? areaBesidePanel : area} />
          )}
          {alerts.length === 0 && status === 'online' && <AllClear />}
          {alerts.length === 0 && status === 'connecting' && (
            <View style={styles.loading}>
              <LoadingView />
            </View>
          )}
          {hasPanel && <LeaderboardPanel leaderboard={leaderboard} isPortrait={isPortrait} />}
        </View>
        {status === 'offline' && (
          <View testID="disconnected-overlay" style={styles.disconnectedOverlay} />
        )}
      </View>
    </SafeAreaView>
  );
}

function AllClear(): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  return (
    <View style={styles.allClear}>
      <View style={styles.allClearHalo}>
        <View style={styles.allClearBadge}>
          <BoardIcon name="check-bold" color="onPrimary" size={132} />
        </View>
      </View>
      <BoardText role="heading" size={96} weight="bold">
        {t('alertList.allClear')}
      </BoardText>
      <BoardText size={40} color="textSecondary">
        {t('board.allClearBody')}
      </BoardText>
    </View>
  );
}
