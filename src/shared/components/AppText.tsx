import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** Applies `isCompact` to every text inside it. */
export const CompactTextContext = createContext(false);

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the font scale, for text in an area that cannot grow. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isScaleLimited = use(CompactTextContext) || isCompact;
  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
