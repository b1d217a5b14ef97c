import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/metrics';

const SHORT_WINDOW_HEIGHT = 720;

// Widths divided by the font scale.
const NARROW_TEXT_WIDTH = 350;
const SINGLE_COLUMN_TEXT_WIDTH = 300;

interface WindowClass {
  isTablet: boolean;
  isShort: boolean;
  /** True on a small phone, and whenever `hasLargeText` is. */
  isNarrow: boolean;
  /** True when the font scale leaves no space for controls side by side. */
  hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = Math.min(width, sizes.listPaneWidth) / fontScale;
  return {
    isTablet: width >= sizes.tabletWidth,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: textWidth < NARROW_TEXT_WIDTH,
    hasLargeText: textWidth < SINGLE_COLUMN_TEXT_WIDTH,
  };
}
