import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '../../shared/theme/layoutStyles';
import { radii } from '../../shared/theme/metrics';
import { joinDetails } from '../../shared/utils/alertText';
import { formatDuration } from '../../shared/utils/timeFormat';
import { LEADERBOARD_WIDTH, PORTRAIT_LEADERBOARD_HEIGHT } from './boardStyles';
import { BoardIcon, BoardText } from './BoardText';
import { createBoardStyleHook } from './boardUnits';
import { TILE_GAP } from './gridLayout';
import type { Leaderboard } from './useLeaderboard';

const MAX_ROW_COUNT = 5;

interface LeaderboardPanelProps {
  leaderboard: Leaderboard;
  isPortrait: boolean;
}

export function LeaderboardPanel({
  leaderboard: { period, entries },
  isPortrait,
}: LeaderboardPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      testID="leaderboard"
      style={[styles.panel, isPortrait ? styles.portraitPanel : styles.sidePanel]}
    >
      <View style={styles.title}>
        <BoardIcon name="trophy" color="primaryText" size={46} />
        <BoardText role="heading" size={40} weight="bold">
          {t('board.leaderboard')}
        </BoardText>
      </View>
      <BoardText color="textSecondary">
        {joinDetails([t(`history.periods.${period}`), t('board.alertsResolved')])}
      </BoardText>
      <View style={styles.rows}>
        {entries.length === 0 && (
          <View style={styles.empty}>
            <BoardIcon name="podium" color="textSecondary" size={96} />
            <BoardText size={32} color="textSecondary" isCentered numberOfLines={2}>
              {t('board.leaderboardEmpty')}
            </BoardText>
          </View>
        )}
        {entries.slice(0, MAX_ROW_COUNT).map((entry, index) => (
          <View key={entry.staffId} style={styles.row}>
            <View style={[styles.rank, index === 0 && styles.firstRank]}>
              <BoardText
                size={30}
                weight="bold"
                color={index === 0 ? 'onPrimary' : 'textSecondary'}
              >
                {index + 1}
              </BoardText>
            </View>
            <View style={layoutStyles.flexible}>
              <BoardText size={32} weight="semibold">
                {entry.displayName}
              </BoardText>
              <BoardText color="textSecondary">
                {t('board.median', { time: formatDuration(entry.medianResponseSec) })}
              </BoardText>
            </View>
            <BoardText size={46} weight="bold" isTabular>
              {entry.alertsResolved}
            </BoardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createBoardStyleHook((unit, { colors, outlineWidth }) => ({
  panel: {
    margin: (TILE_GAP / 2) * unit,
    padding: 30 * unit,
    borderRadius: 30 * unit,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sidePanel: { width: (LEADERBOARD_WIDTH - TILE_GAP) * unit },
  portraitPanel: { height: (PORTRAIT_LEADERBOARD_HEIGHT - TILE_GAP) * unit },
  title: { flexDirection: 'row', alignItems: 'center', gap: 12 * unit, marginBottom: 6 * unit },
  rows: { flex: 1, marginTop: 12 * unit },
  row: {
    height: `${100 / MAX_ROW_COUNT}%`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18 * unit,
  },
  rank: {
    width: 60 * unit,
    height: 60 * unit,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  firstRank: { backgroundColor: colors.primary },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 * unit },
}));
