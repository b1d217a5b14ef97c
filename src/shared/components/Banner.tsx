import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { getFill, type AccentName } from '../theme/accents';
import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes, radii, sizes, spacing } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { AppText, CompactTextContext } from './AppText';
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
  const isRow = use(CompactTextContext) || !hasLargeText;
  const fill = getFill(accent, isSolid);
  return (
    <View style={[styles.banner, isRow && layoutStyles.row, useFillStyle(fill)]}>
      <View style={[layoutStyles.row, isRow && layoutStyles.flexible]}>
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
