import { opacities, radii, sizes, spacing } from '../../shared/theme/metrics';
import { textVariants } from '../../shared/theme/typography';
import { createStyleHook } from '../../shared/theme/useTheme';

export const useHistoryStyles = createStyleHook(({ colors, outlineWidth }) => ({
  listHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  listFooter: { paddingVertical: spacing.sm },
  exportButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled },

  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: outlineWidth,
    borderRightWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: outlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: outlineWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  rowContent: { paddingVertical: spacing.xs },
  rowValue: { alignItems: 'flex-end' },
  tabularText: { fontVariant: ['tabular-nums'] },

  summaryCard: { gap: spacing.md },
  loadingSummaryCard: { minHeight: 276 },
  figures: { gap: spacing.sm },
  figureRow: { flexDirection: 'row' },
  figure: { flex: 3, justifyContent: 'space-between' },
  wideFigure: { flex: 4 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  weekChart: { gap: spacing.md },
  chartColumn: { flex: 1, alignItems: 'center', gap: spacing.xs },
  // Wider than an hour's column, so that the label overflows it and does not wrap.
  chartLabel: {
    width: 40,
    maxWidth: 40,
    height: textVariants.caption.lineHeight,
    textAlign: 'center',
  },
  bar: {
    alignSelf: 'stretch',
    minHeight: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.border },
}));
