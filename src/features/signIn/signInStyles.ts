import { opacities, radii, sizes, spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/useTheme';

export const useSignInStyles = createStyleHook(({ colors, outlineWidth }) => ({
  // Reserves space for one line of error text, so that the keys do not move when it appears.
  feedback: { minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
  dots: { flexDirection: 'row', gap: spacing.md },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.full,
    borderWidth: sizes.emphasisBorder,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
  keypad: { gap: spacing.sm },
  disabledKeypad: { opacity: opacities.disabled },
  keyRow: { height: 68, flexDirection: 'row', gap: spacing.sm },
  shortKeyRow: { height: sizes.touchTarget },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: outlineWidth,
    borderColor: colors.transparent,
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
