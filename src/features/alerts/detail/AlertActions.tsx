import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getReleaseRefusal, getResolveRefusal } from '../../../../domain/alerts/refusals';
import { isUnaccepted } from '../../../../domain/alerts/state';
import type { Alert } from '../../../../domain/schemas/alert';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { CancelRequestButton } from '../../../shared/components/CancelRequestButton';
import { useAction } from '../../../shared/hooks/useAction';
import { useAssistanceRequest } from '../../../shared/hooks/useAlerts';
import { useShift } from '../../../shared/hooks/useShift';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import { useIsOnline } from '../../../store/useConnectionStore';
import { alertDetailStyles as styles } from './alertDetailStyles';
import { ResolveDialog } from './ResolveDialog';

interface AlertActionsProps {
  alert: Alert;
  onDone: () => void;
}

/** The buttons for the actions that the server allows this shift on this alert. */
export function AlertActions({ alert, onDone }: AlertActionsProps): ReactNode {
  const { t } = useTranslation();
  const shift = useShift();
  if (alert.state === 'resolved') {
    return <Button label={t('common.done')} variant="tinted" onPress={onDone} />;
  }
  if (alert.senderShiftId === shift.id) {
    return <CancelRequestButton alertId={alert.id} />;
  }
  return <ResponderActions alert={alert} />;
}

function ResponderActions({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shift = useShift();
  const isOnline = useIsOnline();
  const { isNarrow } = useWindowClass();
  const [isResolving, setIsResolving] = useState(false);
  const acceptAction = useAction('acceptAlert', { alertId: alert.id });
  const releaseAction = useAction('releaseAlert', { alertId: alert.id });
  const isWaiting = isUnaccepted(alert);

  const resolveButton = !getResolveRefusal(alert, shift) && (
    <Button
      label={t('alert.resolve')}
      icon={isWaiting ? undefined : 'check-circle'}
      variant={isWaiting ? 'secondary' : 'primary'}
      disabled={!isOnline}
      onPress={() => setIsResolving(true)}
    />
  );
  return (
    <View style={styles.actions}>
      {!isWaiting && alert.assistanceRequestId !== null && (
        <JoinButton requestId={alert.assistanceRequestId} />
      )}
      {isWaiting && <Button label={t('alert.accept')} icon="check-bold" {...acceptAction} />}
      {!isWaiting && resolveButton}
      <ButtonRow>
        <Button
          label={t('assistance.title')}
          icon={isNarrow ? undefined : 'hand-back-right'}
          variant="dangerTinted"
          disabled={!isOnline}
          onPress={() => navigation.navigate('AssistanceForm', { sourceAlertId: alert.id })}
        />
        {isWaiting && resolveButton}
        {!getReleaseRefusal(alert, shift) && (
          <Button label={t('alert.release')} variant="secondary" {...releaseAction} />
        )}
      </ButtonRow>
      {isResolving && <ResolveDialog alert={alert} onClose={() => setIsResolving(false)} />}
    </View>
  );
}

function JoinButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const shift = useShift();
  const request = useAssistanceRequest(requestId);
  const joinAction = useAction('joinAssistance', { requestId });
  const canJoin = request !== undefined && !request.responders.includes(shift.id);
  return canJoin && <Button label={t('assistance.join')} icon="walk" {...joinAction} />;
}
