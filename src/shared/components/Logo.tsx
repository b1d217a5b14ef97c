import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.logoBackground} />
      <Path
        d="M32 13 51 28v22H13V28z"
        fill={colors.logoHouse}
        stroke={colors.logoHouse}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={36} r={5} fill={colors.logoSignal} />
      <Path
        d="M23.5 28.5a11.3 11.3 0 0 0 0 15M40.5 28.5a11.3 11.3 0 0 1 0 15"
        fill="none"
        stroke={colors.logoBackground}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
