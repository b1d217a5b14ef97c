import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { BrandScreen } from '../../shared/components/BrandScreen';
import { Button } from '../../shared/components/Button';
import { Heading } from '../../shared/components/Heading';
import { TextField } from '../../shared/components/TextField';
import { COMPACT_FONT_SCALE } from '../../shared/theme/typography';
import { useProvisioningStyles } from './provisioningStyles';
import type { Provisioning } from './useProvisioning';

interface TypedCodeViewProps {
  provisioning: Provisioning;
  /** Absent on a device without a camera. */
  onUseCamera?: () => void;
}

export function TypedCodeView({ provisioning, onUseCamera }: TypedCodeViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useProvisioningStyles();
  const [code, setCode] = useState('');

  useEffect(() => {
    if (!onUseCamera || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onUseCamera();
      return true;
    });
    return () => subscription.remove();
  }, [onUseCamera]);

  return (
    <BrandScreen title={t('common.appName')}>
      <Heading title={t('provisioning.title')} subtitle={t('provisioning.codeHint')} isCentered />
      <TextField
        label={t('provisioning.codeLabel')}
        hint="XXXX-XXXX-XXXX"
        errorText={provisioning.errorText}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => provisioning.submitTypedCode(code)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.codeInput}
      />
      <Button
        label={t(provisioning.isPending ? 'provisioning.registering' : 'provisioning.submit')}
        isPending={provisioning.isPending}
        onPress={() => provisioning.submitTypedCode(code)}
      />
      {onUseCamera && (
        <Button
          label={t('provisioning.scanCode')}
          icon="qrcode-scan"
          variant="tinted"
          onPress={onUseCamera}
        />
      )}
    </BrandScreen>
  );
}
