import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsHandheld } from '../hooks/useServices';
import { ShiftContext } from '../hooks/useShift';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { BannerStack } from './BannerStack';
import { ConnectionBanner } from './ConnectionBanner';
import { IncomingAlertBanner } from './IncomingAlertBanner';
import { TitleHeader, type TitleHeaderProps } from './TitleHeader';

interface ScreenProps extends TitleHeaderProps {
  children: ReactNode;
  /** The screen's actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The frame of a titled screen. During a shift it also shows incoming alerts and lost connection. */
export function Screen({
  title,
  onBack,
  children,
  footer,
  isScrollable = true,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const hasShift = use(ShiftContext) !== null;
  const isHandheld = useIsHandheld();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TitleHeader title={title} onBack={onBack} />
      {hasShift && (
        <BannerStack>
          <ConnectionBanner />
          <IncomingAlertBanner />
        </BannerStack>
      )}
      {isScrollable ? (
        <ScrollView
          tabIndex={isHandheld ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            layoutStyles.column,
            styles.content,
            !footer && { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={layoutStyles.column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
