import type { ReactNode } from 'react';

import { iconSizes, opacities, radii, sizes, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface HeaderButtonProps extends TouchableProps {
  'aria-label': string;
  /** A round button takes an icon. A wide one takes children. */
  icon?: IconName;
  isSolid?: boolean;
}

/** A button on the gradient. */
export function HeaderButton({ icon, isSolid, children, ...props }: HeaderButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        !icon && styles.wide,
        isSolid && styles.solid,
        props.disabled && styles.disabled,
        props.style,
      ]}
    >
      {icon && (
        <Icon name={icon} color={isSolid ? 'onHeaderButton' : 'onHeader'} size={iconSizes.lg} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, outlineWidth }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
    borderWidth: Math.max(1, outlineWidth),
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
  wide: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  solid: { borderColor: colors.headerButton, backgroundColor: colors.headerButton },
  disabled: { opacity: opacities.disabled },
}));
