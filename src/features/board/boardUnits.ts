import { createContext, use, useMemo } from 'react';
import { useWindowDimensions, type StyleSheet } from 'react-native';

import type { Theme } from '../../shared/theme/themes';
import { useTheme } from '../../shared/theme/useTheme';

const REFERENCE_SHORT_SIDE = 1080;

export const MIN_FONT_SIZE = 28;

/** Enlarges the board unit inside a tile. */
export const ZoomContext = createContext(1);

/** Returns the length of one board unit, which is one pixel on a 1080p screen. */
export function useBoardUnit(): number {
  const { width, height } = useWindowDimensions();
  return (Math.min(width, height) / REFERENCE_SHORT_SIDE) * use(ZoomContext);
}

/** Returns a hook for styles that depend on the board unit and the theme. */
export function createBoardStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (unit: number, theme: Theme) => Styles,
): () => Styles {
  return function useStyles() {
    const unit = useBoardUnit();
    const theme = useTheme();
    return useMemo(() => buildStyles(unit, theme), [unit, theme]);
  };
}
