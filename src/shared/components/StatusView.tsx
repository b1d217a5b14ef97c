import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { getFill, type AccentName } from '../theme/accents';
import { radii, spacing } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface StatusViewProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  body?: ReactNode;
  /** Takes only its own height, in place of filling and centring in the parent. */
  isInline?: boolean;
  children?: ReactNode;
}

/** A large icon with a message, for empty, failed and confirmation states. */
export function StatusView({
  icon,
  accent = 'neutral',
  title,
  body,
  isInline,
  children,
}: StatusViewProps): ReactNode {
  const { isShort } = useWindowClass();
  const fill = getFill(accent);
  // The neutral tint is almost the colour of the page.
  const haloStyle = useFillStyle(accent === 'neutral' ? { ...fill, background: 'halo' } : fill);
  return (
    <View style={[styles.view, !isInline && styles.filling]}>
      <View style={[styles.halo, haloStyle]}>
        <IconBadge icon={icon} accent={accent} size={isShort ? 'lg' : 'hero'} isSolid />
      </View>
      <Heading title={title} subtitle={body} isCentered />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  filling: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  halo: { padding: spacing.lg, borderRadius: radii.full },
});
