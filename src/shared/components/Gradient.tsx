import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function Gradient(viewProps: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
