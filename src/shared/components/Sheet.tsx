import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '../hooks/useWindowClass';
import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';

const FLOATING_WIDTH = 460;

/** A surface that is attached to the bottom of a phone, and floats on a larger screen. */
export function Sheet({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const { isTablet, isShort } = useWindowClass();
  const padding = isShort ? spacing.lg : spacing.lg + spacing.xs;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, padding);
  return (
    <View
      style={[styles.sheet, { padding }, isTablet ? styles.floating : { paddingBottom }, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStyleHook(({ colors, outlineWidth }) => ({
  sheet: {
    gap: spacing.md,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: {
    width: FLOATING_WIDTH,
    alignSelf: 'center',
    marginBottom: spacing.xl,
    borderRadius: radii.header,
  },
}));
