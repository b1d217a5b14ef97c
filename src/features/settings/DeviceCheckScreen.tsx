import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { Heading } from '../../shared/components/Heading';
import { ListCard } from '../../shared/components/ListCard';
import { Screen } from '../../shared/components/Screen';
import { useCloseScreen } from '../../shared/hooks/useCloseScreen';
import { DEVICE_CHECK_NAMES, useFailedDeviceChecks } from '../../shared/hooks/useDeviceChecks';
import { FailedCheckRow, PassedCheckRow } from './DeviceCheckRows';
import { useTestAlert } from './useTestAlert';

export function DeviceCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const testAlert = useTestAlert();
  const failedChecks = useFailedDeviceChecks();
  const passedChecks = DEVICE_CHECK_NAMES.filter((name) => !failedChecks.includes(name));

  return (
    <Screen
      title={t('deviceCheck.title')}
      onBack={closeScreen}
      footer={
        <Button
          label={t('deviceCheck.testAlert')}
          icon="volume-high"
          variant="tinted"
          isPending={testAlert.isPending}
          onPress={testAlert.mutate}
        />
      }
    >
      {failedChecks.length === 0 ? (
        <Heading title={t('deviceCheck.readyTitle')} subtitle={t('deviceCheck.readyBody')} />
      ) : (
        <Heading
          title={t('deviceCheck.failedTitle', { count: failedChecks.length })}
          subtitle={t('deviceCheck.failedBody')}
        />
      )}
      {failedChecks.map((name) => (
        <ListCard key={name} outline="warning">
          <FailedCheckRow name={name} />
        </ListCard>
      ))}
      {passedChecks.length > 0 && (
        <ListCard>
          {passedChecks.map((name) => (
            <PassedCheckRow key={name} name={name} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
