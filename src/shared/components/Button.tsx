import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { getFill, type Fill } from '../theme/accents';
import { radii, sizes, spacing } from '../theme/metrics';
import { useFillStyle, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_FILLS = {
  primary: getFill('primary', true),
  tinted: getFill('primary'),
  secondary: { ...getFill('neutral'), foreground: 'text' },
  danger: getFill('danger', true),
  dangerTinted: getFill('danger'),
  info: getFill('info', true),
} satisfies Record<string, Fill>;

const DISABLED_FILL: Fill = { ...getFill('neutral'), outline: 'surfaceMuted' };

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof BUTTON_FILLS;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isPending = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowClass();
  const fill = disabled ? DISABLED_FILL : BUTTON_FILLS[variant];
  const fillStyle = useFillStyle(fill);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[styles.button, isSmall && styles.small, fillStyle, style]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[fill.foreground]} />}
      {!isPending && !hasLargeText && icon && <Icon name={icon} color={fill.foreground} />}
      <AppText variant="button" color={fill.foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
