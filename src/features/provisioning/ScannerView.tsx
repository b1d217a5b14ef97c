import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../shared/components/AppText';
import { Button } from '../../shared/components/Button';
import { ErrorText } from '../../shared/components/ErrorText';
import { Heading } from '../../shared/components/Heading';
import { Logo } from '../../shared/components/Logo';
import { Sheet } from '../../shared/components/Sheet';
import { useServices } from '../../shared/hooks/useServices';
import type { PermissionStatus } from '../../shared/services/handheldServices';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { useProvisioningStyles } from './provisioningStyles';
import { ScanFrame } from './ScanFrame';
import type { Provisioning } from './useProvisioning';

interface ScannerViewProps {
  provisioning: Provisioning;
  permission: PermissionStatus;
  onRequestPermission: () => void;
  onTypeCode: () => void;
}

export function ScannerView({
  provisioning,
  permission,
  onRequestPermission,
  onTypeCode,
}: ScannerViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useProvisioningStyles();
  const { qrScanner } = useServices();
  const paddingTop = useSafeAreaInsets().top;
  const isScanning = permission === 'granted';
  return (
    <View style={styles.scanner}>
      {isScanning && qrScanner && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <qrScanner.Preview onScan={provisioning.submitQrCode} />
          <View style={[StyleSheet.absoluteFill, styles.cameraScrim]} />
        </View>
      )}
      <ScrollView bounces={false} contentContainerStyle={[styles.scannerContent, { paddingTop }]}>
        <View style={styles.brand}>
          <Logo size={36} />
          <AppText variant="title" color="onHeader" isCompact>
            {t('common.appName')}
          </AppText>
        </View>
        <ScanFrame permission={permission} />
        <Sheet>
          {isScanning ? (
            <Heading
              title={t('provisioning.title')}
              subtitle={t('provisioning.scanHint')}
              isCentered
            />
          ) : (
            <CameraPermissionPrompt
              permission={permission}
              onRequestPermission={onRequestPermission}
            />
          )}
          <ErrorText text={provisioning.errorText} />
          <Button
            label={t(
              provisioning.isPending ? 'provisioning.registering' : 'provisioning.enterCode',
            )}
            icon="keyboard-outline"
            variant="tinted"
            isPending={provisioning.isPending}
            onPress={onTypeCode}
          />
        </Sheet>
      </ScrollView>
    </View>
  );
}
