import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '../../../domain/schemas/alert';
import type { ScreenProps } from '../../navigation/routes';
import { AlertSummary } from '../../shared/components/AlertSummary';
import { Button } from '../../shared/components/Button';
import { CancelRequestButton } from '../../shared/components/CancelRequestButton';
import { Card } from '../../shared/components/Card';
import { ClockText } from '../../shared/components/ClockText';
import { LoadingView } from '../../shared/components/LoadingView';
import { NoteText } from '../../shared/components/NoteText';
import { ResponderList } from '../../shared/components/ResponderList';
import { Screen } from '../../shared/components/Screen';
import { StatusView } from '../../shared/components/StatusView';
import { useAlert, useAlertEvents, useAssistanceRequest } from '../../shared/hooks/useAlerts';
import { spacing } from '../../shared/theme/metrics';
import { getResolutionText, joinDetails } from '../../shared/utils/alertText';
import { formatElapsedTime } from '../../shared/utils/timeFormat';

/** The sender's view of a request. `route.params.alertId` is the alert that the request raised. */
export function AssistanceStatusScreen({
  navigation,
  route,
}: ScreenProps<'AssistanceStatus'>): ReactNode {
  const { t } = useTranslation();
  const alert = useAlert(route.params.alertId);
  const sourceAlert = useAlert(alert?.sourceAlertId ?? null);
  const request = useAssistanceRequest(alert?.assistanceRequestId ?? null);

  return (
    <Screen
      title={t('assistance.title')}
      onBack={navigation.goBack}
      footer={
        alert?.state === 'resolved' ? (
          <Button label={t('common.done')} variant="tinted" onPress={navigation.goBack} />
        ) : (
          <CancelRequestButton alertId={route.params.alertId} />
        )
      }
    >
      {alert ? (
        <>
          <Card>
            <RequestStatus alert={alert} />
          </Card>
          <Card style={styles.summaryCard}>
            <AlertSummary alert={sourceAlert ?? alert} />
            <NoteText text={request?.note} />
          </Card>
          <ResponderList
            responders={request?.responderDetails}
            isResolved={alert.state === 'resolved'}
          />
        </>
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}

function RequestStatus({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const events = useAlertEvents(alert.id) ?? [];
  if (alert.state === 'resolved') {
    const isCancelled = alert.resolutionReason === 'cancelled';
    return (
      <StatusView
        isInline
        icon={isCancelled ? 'close' : 'check-bold'}
        accent={isCancelled ? 'neutral' : 'primary'}
        title={getResolutionText(t, alert)}
      />
    );
  }

  const isAccepted = alert.state === 'accepted';
  const staffDeliveries = events.filter(({ type, shiftId }) => type === 'delivered' && shiftId);
  const count = new Set(staffDeliveries.map((event) => event.shiftId)).size;

  function getProgressText(now: number): string {
    return joinDetails([
      t('assistance.sentAgo', { time: formatElapsedTime(alert.createdAt, now) }),
      count > 0 && t('assistance.reached', { count }),
    ]);
  }

  return (
    <StatusView
      isInline
      icon={isAccepted ? 'run-fast' : 'hand-back-right'}
      accent={isAccepted ? 'primary' : 'danger'}
      title={t(isAccepted ? 'assistance.comingTitle' : 'assistance.waitingTitle')}
      body={<ClockText getText={getProgressText} />}
    />
  );
}

const styles = StyleSheet.create({ summaryCard: { gap: spacing.md } });
