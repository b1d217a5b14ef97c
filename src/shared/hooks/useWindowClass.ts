import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/metrics';

const SHORT_WINDOW_HEIGHT = 720;
const NARROW_WINDOW_WIDTH = 300;

interface WindowClass {
  isTablet: boolean;
  isShort: boolean;
  /** True when the font scale leaves no room for controls side by side. */
  hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isShort: height < SHORT_WINDOW_HEIGHT,
    hasLargeText: Math.min(width, sizes.listPaneWidth) / fontScale < NARROW_WINDOW_WIDTH,
  };
}
