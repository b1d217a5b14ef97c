import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../../../domain/schemas/alert';
import { AlertBadge } from '../../../shared/components/AlertBadge';
import { AlertSummary } from '../../../shared/components/AlertSummary';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { LinkRow } from '../../../shared/components/LinkRow';
import { ListCard } from '../../../shared/components/ListCard';
import { LoadingView } from '../../../shared/components/LoadingView';
import { NoteText } from '../../../shared/components/NoteText';
import { PillGroup } from '../../../shared/components/Pill';
import { ResponderList } from '../../../shared/components/ResponderList';
import { StatusView } from '../../../shared/components/StatusView';
import { useAlert, useAssistanceRequest } from '../../../shared/hooks/useAlerts';
import { useShift } from '../../../shared/hooks/useShift';
import { PRIORITY_ACCENTS } from '../../../shared/theme/accents';
import { getPriorityText, getSummaryText } from '../../../shared/utils/alertText';
import { useIsOffline } from '../../../store/useConnectionStore';
import { getStatusPills } from '../alertPills';
import { alertDetailStyles as styles } from './alertDetailStyles';
import { AlertFigures } from './AlertFigures';
import { useResolveDraft } from './ResolveDialog';
import { Timeline } from './Timeline';

/** `alert` is undefined until it has loaded. */
export function AlertDetailContent({ alert }: { alert: Alert | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shift = useShift();
  const isOffline = useIsOffline();
  const request = useAssistanceRequest(alert?.assistanceRequestId ?? null);
  const sourceAlert = useAlert(alert?.sourceAlertId ?? null);

  if (!alert) {
    return isOffline ? (
      <StatusView
        icon="wifi-off"
        title={t('connection.offline')}
        body={t('alertDetail.offlineBody')}
      />
    ) : (
      <LoadingView />
    );
  }

  const priorityPill = {
    label: getPriorityText(t, alert),
    accent: PRIORITY_ACCENTS[alert.priority],
  };
  return (
    <>
      <Card style={styles.summaryCard}>
        <AlertSummary alert={alert} />
        <PillGroup pills={[priorityPill, ...getStatusPills(t, alert, shift.id)]} />
        <NoteText text={request?.note} />
        <NoteText text={alert.notes} />
      </Card>
      <UnsavedNote alert={alert} />
      <AlertFigures alert={alert} />
      {sourceAlert && (
        <ListCard>
          <LinkRow
            leading={<AlertBadge alert={sourceAlert} size="md" />}
            title={t('alertDetail.sourceAlert')}
            subtitle={getSummaryText(t, sourceAlert)}
            onPress={() =>
              navigation.navigate('AlertDetail', { alertId: sourceAlert.id }, { pop: true })
            }
          />
        </ListCard>
      )}
      <ResponderList
        responders={request?.responderDetails}
        isResolved={alert.state === 'resolved'}
      />
      <Timeline alert={alert} />
    </>
  );
}

/** The alert can be resolved by a colleague or a reset while the user is typing. */
function UnsavedNote({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const [draft] = useResolveDraft(alert.id);
  const note = draft.trim();
  const isUnsaved = alert.state === 'resolved' && note !== '' && note !== alert.notes;
  return (
    isUnsaved && (
      <Banner
        icon="note-alert-outline"
        accent="warning"
        title={t('resolve.unsavedNote')}
        body={note}
      />
    )
  );
}
