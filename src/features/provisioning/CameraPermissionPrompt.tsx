import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { Heading } from '../../shared/components/Heading';
import { useServices } from '../../shared/hooks/useServices';
import type { PermissionStatus } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';

interface CameraPermissionPromptProps {
  permission: PermissionStatus;
  onRequestPermission: () => void;
}

export function CameraPermissionPrompt({
  permission,
  onRequestPermission,
}: CameraPermissionPromptProps): ReactNode {
  const { t } = useTranslation();
  const { handheld } = useServices();

  if (permission === 'undetermined') {
    return (
      <>
        <Heading
          title={t('provisioning.permissionTitle')}
          subtitle={t('provisioning.permissionBody')}
          isCentered
        />
        <Button label={t('provisioning.allowCamera')} icon="camera" onPress={onRequestPermission} />
      </>
    );
  }
  return (
    <>
      <Heading
        title={t('provisioning.deniedTitle')}
        subtitle={t('provisioning.deniedBody')}
        isCentered
      />
      <ButtonRow>
        {handheld && (
          <Button
            label={t('common.openSettings')}
            variant="secondary"
            onPress={() => logFailure('openSystemSettings', handheld.openSystemSettings())}
          />
        )}
        <Button label={t('common.retry')} onPress={onRequestPermission} />
      </ButtonRow>
    </>
  );
}
