import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getFill, type Fill } from '../theme/accents';
import { iconSizes, radii, sizes, spacing } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const UNSELECTED_FILL: Fill = {
  background: 'surface',
  foreground: 'textSecondary',
  outline: 'border',
};

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactNode {
  const fill = isSelected ? getFill('primary', role === 'radio') : UNSELECTED_FILL;
  const fillStyle = useFillStyle(fill);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[fillStyle, styles.chip, role === 'checkbox' && styles.checkbox]}
    >
      {role === 'checkbox' && (
        <Icon name={isSelected ? 'check' : 'plus'} color={fill.foreground} size={iconSizes.sm} />
      )}
      <AppText variant="secondaryStrong" color={fill.foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tabBar,
    borderWidth: 1,
  },
  checkbox: { flexGrow: 1, paddingLeft: spacing.sm, paddingRight: spacing.md },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
