import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The toggle is drawn here because tvOS has no Switch. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        subtitle={subtitle}
        accessory={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.emphasisBorder,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary, transform: [{ scale: 1.2 }] },
}));
