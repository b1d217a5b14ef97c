import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Logo } from './Logo';

interface LoadingViewProps {
  label?: string;
  /** Covers the window with the gradient. */
  isFullScreen?: boolean;
}

export function LoadingView({ label, isFullScreen = false }: LoadingViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = isFullScreen ? Gradient : View;
  return (
    <Container style={styles.view}>
      <Logo size={isFullScreen ? 96 : 56} />
      <ActivityIndicator
        aria-hidden
        size={isFullScreen ? 'large' : 'small'}
        color={isFullScreen ? colors.onHeader : colors.primary}
      />
      <AppText variant="secondary" color={isFullScreen ? 'onHeader' : 'textSecondary'} isCentered>
        {label ?? t('common.loading')}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
