import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Screen } from '../../../shared/components/Screen';
import { useAlert } from '../../../shared/hooks/useAlerts';
import { useMarkAlertsSeen } from '../useMarkAlertsSeen';
import { AlertActions } from './AlertActions';
import { AlertDetailContent } from './AlertDetailContent';

export function AlertDetailScreen({ navigation, route }: ScreenProps<'AlertDetail'>): ReactNode {
  const { t } = useTranslation();
  const alert = useAlert(route.params.alertId);
  useMarkAlertsSeen(route.params.alertId);
  return (
    <Screen
      title={t('alert.title')}
      onBack={navigation.goBack}
      footer={alert && <AlertActions alert={alert} onDone={navigation.goBack} />}
    >
      <AlertDetailContent alert={alert} />
    </Screen>
  );
}
