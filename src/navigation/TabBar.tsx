import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnaccepted } from '../../domain/alerts/state';
import { AppText } from '../shared/components/AppText';
import { Icon, type IconName } from '../shared/components/Icon';
import { Touchable } from '../shared/components/Touchable';
import { useVisibleAlerts } from '../shared/hooks/useAlerts';
import { iconSizes, radii, sizes, spacing } from '../shared/theme/metrics';
import { createStyleHook } from '../shared/theme/useTheme';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Alerts', icon: 'bell' },
  { name: 'Team', icon: 'account-group' },
  { name: 'History', icon: 'history' },
  { name: 'Settings', icon: 'cog' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const waitingCount = useVisibleAlerts().filter(isUnaccepted).length;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        const hasBadge = name === 'Alerts' && waitingCount > 0;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              hasBadge ? `${label}, ${t('alert.waitingCount', { count: waitingCount })}` : label
            }
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} size={iconSizes.lg} />
              {hasBadge && (
                <View style={styles.badge}>
                  <AppText variant="captionStrong" color="onPriority1" allowFontScaling={false}>
                    {waitingCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="captionStrong" color={color} isCompact numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, outlineWidth }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    borderTopWidth: Math.max(1, outlineWidth),
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: outlineWidth,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    left: 34,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.priority1,
  },
}));
