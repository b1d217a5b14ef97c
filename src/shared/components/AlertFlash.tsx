import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { useClockValue } from '../hooks/useClockValue';

const FLASH_DURATION_MS = 5_000;
const FADE_DURATION_MS = 500;

interface AlertFlashProps {
  alertId: string;
  /** The border of the outline. */
  style: StyleProp<ViewStyle>;
}

/** Outlines its parent after a notification: flashing at 1 Hz, or steady with reduced motion. */
export function AlertFlash({ alertId, style }: AlertFlashProps): ReactNode {
  const notifiedAt = useIncomingAlertStore((state) => state.notifiedAtByAlertId[alertId]);
  const isFlashing = useClockValue(
    (now) => notifiedAt !== undefined && now - notifiedAt < FLASH_DURATION_MS,
  );
  return isFlashing && <FlashingOutline style={style} />;
}

function FlashingOutline({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0, { duration: FADE_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return <Animated.View testID="alert-flash" style={[styles.outline, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
