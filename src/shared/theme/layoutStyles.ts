import { StyleSheet } from 'react-native';

import { sizes, spacing } from './metrics';

export const layoutStyles = StyleSheet.create({
  /** Page content: centred at a readable width, with the page margin and the gap between cards. */
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
