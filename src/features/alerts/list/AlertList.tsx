import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isOverdue, isUnaccepted } from '../../../../domain/alerts/state';
import type { Alert } from '../../../../domain/schemas/alert';
import { useShift } from '../../../shared/hooks/useShift';
import { MOTION_DURATION_MS } from '../../../shared/theme/metrics';
import { useAlertStore } from '../../../store/useAlertStore';
import { useAlertListStyles } from './alertListStyles';
import { AlertRow } from './AlertRow';

/** By default FlashList holds the scroll position, which would put a new first alert off screen. */
const NO_POSITION_HOLD = { disabled: true };

interface AlertListProps {
  alerts: Alert[];
  /** The alert in a tablet's detail pane. Null on a phone. */
  selectedAlertId: string | null;
  onOpen: (alertId: string) => void;
}

function needsAttention(alert: Alert): boolean {
  return (
    alert.state === 'escalated' || isOverdue(alert) || (isUnaccepted(alert) && alert.priority === 1)
  );
}

export function AlertList({ alerts, selectedAlertId, onOpen }: AlertListProps): ReactNode {
  const styles = useAlertListStyles();
  const shift = useShift();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Alert>>(null);

  useEffect(
    () =>
      useAlertStore.subscribe((state, previousState) => {
        if (!isMotionReduced && state.alerts !== previousState.alerts) {
          listRef.current?.prepareForLayoutAnimationRender();
          LayoutAnimation.configureNext(
            LayoutAnimation.create(MOTION_DURATION_MS, 'easeInEaseOut', 'opacity'),
          );
        }
      }),
    [isMotionReduced],
  );

  const firstWaitingAlertId = alerts[0] && isUnaccepted(alerts[0]) ? alerts[0].id : null;
  // In a scrolled list, a new most urgent alert would otherwise be above the visible rows.
  useEffect(() => {
    if (firstWaitingAlertId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    }
  }, [firstWaitingAlertId, isMotionReduced]);

  return (
    <FlashList
      ref={listRef}
      data={alerts}
      keyExtractor={(alert) => alert.id}
      maintainVisibleContentPosition={NO_POSITION_HOLD}
      contentContainerStyle={styles.listContent}
      renderItem={({ item: alert }) => (
        // The key remounts a recycled row, which cancels its press, swipe and pending action.
        <AlertRow
          key={alert.id}
          alert={alert}
          shiftId={shift.id}
          isOtherZone={alert.zoneId !== null && !shift.zoneIds.includes(alert.zoneId)}
          isOutlined={selectedAlertId ? alert.id === selectedAlertId : needsAttention(alert)}
          onOpen={onOpen}
        />
      )}
    />
  );
}
