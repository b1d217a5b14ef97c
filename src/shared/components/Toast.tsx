import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../store/useToastStore';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { CompactTextContext } from './AppText';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 8_000;

/** Covers the header, so that it never hides an alert or moves a button. */
export function Toast(): ReactNode {
  const { t } = useTranslation();
  const message = useToastStore((state) => state.message);
  const top = useSafeAreaInsets().top + spacing.sm;
  useAnnouncement(message?.text ?? null);

  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    message && (
      <View role="alert" style={[layoutStyles.column, styles.toast, { top }]}>
        <Touchable accessibilityHint={t('common.close')} onPress={hideToast}>
          <CompactTextContext value>
            <Banner
              icon="alert-circle"
              accent="neutral"
              isSolid
              title={message.text}
              action={<Icon name="close" color="background" />}
            />
          </CompactTextContext>
        </Touchable>
      </View>
    )
  );
}

const styles = StyleSheet.create({ toast: { position: 'absolute' } });
