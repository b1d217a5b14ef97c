import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { getFill, type AccentName } from '../theme/accents';
import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes, radii, sizes, spacing } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  accent: AccentName;
  isSolid?: boolean;
  title: string;
  body?: ReactNode;
  action?: ReactNode;
}

export function Banner({ icon, accent, isSolid, title, body, action }: BannerProps): ReactNode {
  const { hasLargeText } = useWindowClass();
  const fill = getFill(accent, isSolid);
  return (
    <View style={[styles.banner, !hasLargeText && layoutStyles.row, useFillStyle(fill)]}>
      <View style={[layoutStyles.row, !hasLargeText && layoutStyles.flexible]}>
        <Icon name={icon} color={fill.foreground} size={iconSizes.lg} />
        <View style={layoutStyles.flexible}>
          <AppText variant="bodyStrong" color={fill.foreground}>
            {title}
          </AppText>
          {body ? (
            <AppText variant="caption" color={fill.foreground}>
              {body}
            </AppText>
          ) : null}
        </View>
      </View>
      {action}
    </View>
  );
}

/** Holds the banners under a header. It has no height while none of them shows. */
export function BannerStack({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={layoutStyles.column}>
      {/* The column's gap after this empty view is the first banner's top margin. */}
      <View />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.mainAction,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
