import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface HeadingProps {
  title: string;
  subtitle?: ReactNode;
  isCentered?: boolean;
}

export function Heading({ title, subtitle, isCentered }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" color="textSecondary" isCentered={isCentered}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.section}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: spacing.xs },
  section: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.sm },
});
