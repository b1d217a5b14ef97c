import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFill, type AccentName } from '../theme/accents';
import { radii } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const BADGE_SIZES = { sm: 32, md: 40, lg: 48, xl: 56, hero: 84 };
const ICON_SIZE_RATIO = 0.55;

export interface IconBadgeProps {
  icon: IconName;
  accent?: AccentName;
  size?: keyof typeof BADGE_SIZES;
  isSolid?: boolean;
  isSquare?: boolean;
}

export function IconBadge({
  icon,
  accent = 'neutral',
  size = 'md',
  isSolid = false,
  isSquare = false,
}: IconBadgeProps): ReactNode {
  const fill = getFill(accent, isSolid);
  const fillStyle = useFillStyle(fill);
  const width = BADGE_SIZES[size];
  const borderRadius = isSquare ? radii.control : radii.full;
  return (
    <View style={[styles.badge, fillStyle, { width, height: width, borderRadius }]}>
      <Icon name={icon} color={fill.foreground} size={Math.round(width * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
