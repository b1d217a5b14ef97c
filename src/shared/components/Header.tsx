import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { Gradient } from './Gradient';

/** The gradient bar at the top of a screen. It extends under the status bar. */
export function Header({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  return <Gradient style={[styles.header, padding]}>{children}</Gradient>;
}

const useStyles = createStyleHook(({ colors, outlineWidth }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: outlineWidth > 0 ? 0 : radii.header,
    borderBottomRightRadius: outlineWidth > 0 ? 0 : radii.header,
    borderBottomWidth: outlineWidth,
    borderColor: colors.border,
  },
}));
