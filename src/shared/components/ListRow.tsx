import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';

export interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** A status, value or button. In a narrow window it moves under the subtitle. */
  detail?: ReactNode;
  /** A chevron, toggle or check mark. It stays at the end of the row. */
  accessory?: ReactNode;
}

export function ListRow({ leading, title, subtitle, detail, accessory }: ListRowProps): ReactNode {
  const { isNarrow } = useWindowClass();
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.content, !isNarrow && styles.inlineContent]}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {detail && <View style={isNarrow ? styles.stackedDetail : styles.detail}>{detail}</View>}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
  detail: { maxWidth: '55%' },
  stackedDetail: { alignItems: 'flex-start' },
});
