import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme/metrics';

export const alertDetailStyles = StyleSheet.create({
  paneContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  paneActions: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  summaryCard: { gap: spacing.md },
  figures: { gap: spacing.md },
  figureRow: { flexDirection: 'row' },
  figureCard: { justifyContent: 'space-between' },
  actions: { gap: spacing.sm },
  timelineRow: { paddingVertical: spacing.sm },
  timelineCard: { paddingVertical: spacing.sm },
  timelineTime: { fontVariant: ['tabular-nums'] },
});
