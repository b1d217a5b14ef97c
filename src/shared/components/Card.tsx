import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { accents, type AccentName } from '../theme/accents';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/useTheme';

export interface CardProps extends ViewProps {
  /** Outlines a card that is selected or needs attention. */
  outline?: AccentName;
}

export function Card({ outline, style, ...viewProps }: CardProps): ReactNode {
  return <View style={[useCardStyle(outline), style]} {...viewProps} />;
}

/** For a card that is itself a control. */
export function useCardStyle(outline?: AccentName): StyleProp<ViewStyle> {
  const { colors, outlineWidth } = useTheme();
  const { card } = useStyles();
  if (!outline) {
    return card;
  }
  const borderColor = colors[accents[outline].solid];
  // In high contrast every card has a border, so an outline also widens it.
  return [
    card,
    { borderColor },
    outlineWidth > 0 && { boxShadow: `0 0 0 ${outlineWidth}px ${borderColor}` },
  ];
}

const useStyles = createStyleHook(({ colors, cardShadow, outlineWidth }) => ({
  card: {
    padding: spacing.lg - sizes.emphasisBorder,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: sizes.emphasisBorder,
    borderColor: outlineWidth > 0 ? colors.border : colors.surface,
    boxShadow: cardShadow,
  },
}));
