import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/useTheme';

export const useDndStyles = createStyleHook(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.xl },
  selectedOption: { backgroundColor: colors.primaryTint },
  countdownCard: { alignItems: 'center', paddingVertical: spacing.xl },
}));
