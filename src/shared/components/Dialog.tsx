import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '../hooks/useWindowClass';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { ErrorText } from './ErrorText';
import { Heading } from './Heading';
import { Sheet } from './Sheet';

interface DialogProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  errorText?: string | null;
  /** Stays visible while the content scrolls and the keyboard is open. */
  actions: ReactNode;
  /** Called for a tap outside the dialog and for Android's back button. */
  onClose: () => void;
}

export function Dialog({
  title,
  subtitle,
  children,
  errorText = null,
  actions,
  onClose,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, isTablet && styles.centered, { paddingTop }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Sheet style={layoutStyles.shrinkable} onAccessibilityEscape={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Heading title={title} subtitle={subtitle} />
              {children}
            </ScrollView>
            <ErrorText text={errorText} />
            {actions}
          </Sheet>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  content: { gap: spacing.lg, paddingBottom: spacing.xs },
}));
