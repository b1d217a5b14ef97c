import * as Haptics from 'expo-haptics';

import { logFailure } from '../../utils/logFailure';
import type { HapticKind } from '../handheldServices';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  keyPress: () => Haptics.selectionAsync(),
  threshold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  logFailure('playHaptic', HAPTIC_EFFECTS[kind]());
}
