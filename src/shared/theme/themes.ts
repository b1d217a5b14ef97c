import type { ViewStyle } from 'react-native';

import type { ThemeName } from '../../../domain/schemas/fields';
import { darkColors, highContrastColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** High contrast has no tints or shadows, so it outlines each surface. Otherwise 0. */
  outlineWidth: number;
  cardShadow: ViewStyle['boxShadow'];
}

export const themes: Record<ThemeName, Theme> = {
  light: {
    colors: lightColors,
    isDark: false,
    outlineWidth: 0,
    cardShadow: '0 4px 12px rgba(17, 24, 39, 0.06)',
  },
  dark: { colors: darkColors, isDark: true, outlineWidth: 0, cardShadow: undefined },
  highContrast: {
    colors: highContrastColors,
    isDark: true,
    outlineWidth: 2,
    cardShadow: undefined,
  },
};
