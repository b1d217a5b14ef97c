import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '../hooks/useWindowClass';
import { layoutStyles } from '../theme/layoutStyles';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Logo } from './Logo';
import { Sheet } from './Sheet';

interface BrandScreenProps {
  title: string;
  /** A control under the title, on the gradient. */
  headerAction?: ReactNode;
  /** Replaces the logo. */
  notice?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before a shift: the logo on the gradient, above a sheet. */
export function BrandScreen({
  title,
  headerAction,
  notice,
  children,
}: BrandScreenProps): ReactNode {
  const { isTablet, isShort } = useWindowClass();
  const hasSpaceForLogo = !isShort || !headerAction;
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Gradient style={[layoutStyles.flexible, { paddingTop }]}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.flexible}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.brand, !isTablet && styles.growing, isShort && styles.shortBrand]}>
            {notice ? <View style={styles.notice}>{notice}</View> : hasSpaceForLogo && <Logo />}
            <AppText
              role="heading"
              variant={isShort ? 'cardTitle' : 'display'}
              color="onHeader"
              isCentered
              isCompact
            >
              {title}
            </AppText>
            {headerAction}
          </View>
          <Sheet style={isShort && styles.shortSheet}>{children}</Sheet>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  notice: { width: '100%', maxWidth: sizes.listPaneWidth },
  growing: { flexGrow: 1 },
  shortBrand: { gap: spacing.xs, paddingVertical: spacing.sm },
  shortSheet: { gap: spacing.sm },
});
