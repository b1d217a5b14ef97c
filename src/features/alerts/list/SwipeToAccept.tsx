import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { useHandheldServices } from '../../../shared/hooks/useServices';
import { iconSizes, MOTION_DURATION_MS } from '../../../shared/theme/metrics';
import { SWIPE_THRESHOLD, useAlertListStyles } from './alertListStyles';

/** The movement that separates a swipe from a tap or a scroll. */
const ACTIVATION_DISTANCE = 16;

interface SwipeToAcceptProps {
  isEnabled: boolean;
  /** Receives the row's horizontal displacement. */
  offset: SharedValue<number>;
  onAccept: () => void;
  children: ReactNode;
}

/** Accepts when the row is released past the threshold. A short flick does not accept. */
export function SwipeToAccept({
  isEnabled,
  offset,
  onAccept,
  children,
}: SwipeToAcceptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useAlertListStyles();
  const { playHaptic } = useHandheldServices();

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ display: offset.get() > 0 ? 'flex' : 'none' }));

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-accept')
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      if (offset.get() < SWIPE_THRESHOLD && translationX >= SWIPE_THRESHOLD) {
        scheduleOnRN(playHaptic, 'threshold');
      }
      offset.set(Math.max(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= SWIPE_THRESHOLD) {
        scheduleOnRN(onAccept);
      }
      // Never instant: the row ignores the press that ends a swipe only while offset is above 0.
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS, reduceMotion: ReduceMotion.Never }));
    });

  return (
    <View style={styles.row}>
      <Animated.View aria-hidden style={[styles.swipeBackdrop, backdropStyle]}>
        <View style={styles.swipeLabel}>
          <Icon name="check-bold" color="onPrimary" size={iconSizes.xl} />
          <AppText variant="button" color="onPrimary" isCompact>
            {t('alert.accept')}
          </AppText>
        </View>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
