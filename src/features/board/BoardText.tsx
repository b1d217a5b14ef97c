import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../../shared/components/AppText';
import { Icon, type IconName } from '../../shared/components/Icon';
import type { ColorName } from '../../shared/theme/colors';
import { fonts } from '../../shared/theme/typography';
import { MIN_FONT_SIZE, useBoardUnit } from './boardUnits';

const LINE_HEIGHT_RATIO = 1.22;

interface BoardTextProps extends Omit<AppTextProps, 'variant'> {
  /** In board units. */
  size?: number;
  weight?: keyof typeof fonts;
  isTabular?: boolean;
}

/** One line of text, sized from the window. */
export function BoardText({
  size = MIN_FONT_SIZE,
  weight = 'regular',
  isTabular = false,
  style,
  ...textProps
}: BoardTextProps): ReactNode {
  const fontSize = size * useBoardUnit();
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        { fontFamily: fonts[weight], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        isTabular && { flexShrink: 0, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}

interface BoardIconProps {
  name: IconName;
  color: ColorName;
  /** In board units. */
  size: number;
}

export function BoardIcon({ name, color, size }: BoardIconProps): ReactNode {
  return <Icon name={name} color={color} size={size * useBoardUnit()} />;
}
