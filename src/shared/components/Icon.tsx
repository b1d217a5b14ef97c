import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { iconSizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it has the accessible name. */
export function Icon({ name, color, size = iconSizes.md }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
