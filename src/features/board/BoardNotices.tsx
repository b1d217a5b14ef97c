import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../shared/components/Touchable';
import { useServices } from '../../shared/hooks/useServices';
import { useUncoveredZones } from '../../shared/hooks/useUncoveredZones';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { joinNames } from '../../shared/utils/joinNames';
import { logFailure } from '../../shared/utils/logFailure';
import { useSiteStore } from '../../store/useSiteStore';
import { useBoardStyles } from './boardStyles';
import { BoardIcon, BoardText } from './BoardText';
import { useBoardZones } from './useBoardZones';

/** Any click or key press unblocks sound, and the browser has no event for that. */
const SOUND_POLL_INTERVAL_MS = 2_000;

export function BoardNotices(): ReactNode {
  const styles = useBoardStyles();
  return (
    <View style={styles.notices}>
      <CoverageNotice />
      <SoundNotice />
    </View>
  );
}

function CoverageNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  const openShifts = useSiteStore((state) => state.openShifts) ?? [];
  const uncoveredZones = useUncoveredZones(openShifts, useBoardZones().zones);
  if (uncoveredZones.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notice, styles.coverageNotice]}>
      <BoardIcon name="account-alert" color="priority2Text" size={36} />
      <BoardText
        size={30}
        weight="semibold"
        color="priority2Text"
        numberOfLines={2}
        style={layoutStyles.flexible}
      >
        {t('team.uncoveredTitle', { zones: joinNames(uncoveredZones) })}
      </BoardText>
    </View>
  );
}

function SoundNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  const { display, tonePlayer } = useServices();
  const { data: isSoundBlocked, refetch } = useQuery({
    queryKey: ['isSoundBlocked'],
    queryFn: () => display.isSoundBlocked(),
    refetchInterval: (query) => query.state.data !== false && SOUND_POLL_INTERVAL_MS,
  });

  function confirmSound(): void {
    logFailure('playTone', tonePlayer.playTone(3));
    void refetch();
  }

  if (!isSoundBlocked) {
    return null;
  }
  return (
    <Touchable onPress={confirmSound} style={[styles.notice, styles.soundNotice]}>
      <BoardIcon name="volume-off" color="onPrimary" size={36} />
      <BoardText size={30} weight="semibold" color="onPrimary">
        {t('board.turnOnSound')}
      </BoardText>
    </Touchable>
  );
}
