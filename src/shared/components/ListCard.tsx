import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { Card, type CardProps } from './Card';

/** A card of rows with a divider between them. */
export function ListCard({
  children,
  outline,
}: Pick<CardProps, 'children' | 'outline'>): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card outline={outline} style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
