import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../shared/components/AppText';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { useHandheldServices } from '../../shared/hooks/useServices';
import { useWindowClass } from '../../shared/hooks/useWindowClass';
import { iconSizes } from '../../shared/theme/metrics';
import { useSignInStyles } from './signInStyles';

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useSignInStyles();
  const { playHaptic } = useHandheldServices();
  const rowStyle = [styles.keyRow, useWindowClass().isShort && styles.shortKeyRow];
  const keyProps = { disabled: isDisabled, onPressIn: () => playHaptic('keyPress') };

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        {...keyProps}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="display" isCompact>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabledKeypad]}>
      <View style={rowStyle}>{['1', '2', '3'].map(renderDigitKey)}</View>
      <View style={rowStyle}>{['4', '5', '6'].map(renderDigitKey)}</View>
      <View style={rowStyle}>{['7', '8', '9'].map(renderDigitKey)}</View>
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          {...keyProps}
          aria-label={t('signIn.deleteDigit')}
          onPress={onDelete}
          style={styles.key}
        >
          <Icon name="backspace-outline" color="text" size={iconSizes.xl} />
        </Touchable>
      </View>
    </View>
  );
}
