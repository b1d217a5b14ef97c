import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_PIN_LENGTH } from '../../../domain/api/requests';
import { useSignInStyles } from './signInStyles';

export function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useSignInStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signIn.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View
          key={index}
          testID="pin-dot"
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </View>
  );
}
