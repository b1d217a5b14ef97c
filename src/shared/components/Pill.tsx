import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFill, type AccentName } from '../theme/accents';
import { iconSizes, radii, spacing } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  accent: AccentName;
  icon?: IconName;
  isSolid?: boolean;
}

export function Pill({ label, accent, icon, isSolid }: PillProps): ReactNode {
  const fill = getFill(accent, isSolid);
  return (
    <View style={[styles.pill, useFillStyle(fill)]}>
      {icon && <Icon name={icon} color={fill.foreground} size={iconSizes.sm} />}
      <AppText variant="captionStrong" color={fill.foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function PillGroup({ pills }: { pills: PillProps[] }): ReactNode {
  return (
    <View style={styles.group}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
