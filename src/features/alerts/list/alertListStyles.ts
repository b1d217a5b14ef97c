import { radii, sizes, spacing } from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/useTheme';

export const SWIPE_THRESHOLD = 112;

export const useAlertListStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panes: { flex: 1, flexDirection: 'row' },
  tabletListPane: {
    width: '48%',
    maxWidth: sizes.listPaneWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  connection: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  liveIndicator: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.liveIndicator,
  },
  listContent: { paddingTop: spacing.md },
  emptyContent: { flexGrow: 1 },
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  rowCard: { gap: spacing.md },
  rowSummary: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressedRowCard: { backgroundColor: colors.surfaceMuted },
  flash: { inset: -6, borderWidth: 6, borderRadius: radii.card + spacing.xs },
  swipeBackdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  swipeLabel: { width: SWIPE_THRESHOLD, alignItems: 'center', gap: spacing.xs },
  respondingBar: {
    margin: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
