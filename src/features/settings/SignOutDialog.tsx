import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { endShift } from '../../monitors/session/sessionActions';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { Dialog } from '../../shared/components/Dialog';
import { useAssignedAlerts } from '../../shared/hooks/useAlerts';
import { useServices } from '../../shared/hooks/useServices';
import { getSummaryText } from '../../shared/utils/alertText';
import { getErrorText } from '../../shared/utils/failureText';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const assignedAlerts = useAssignedAlerts();
  const signOut = useMutation({ mutationFn: () => endShift(services) });

  return (
    <Dialog
      title={t('settings.signOutTitle')}
      subtitle={t('settings.signOutBody')}
      errorText={signOut.error && getErrorText(t, signOut.error)}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={t('settings.signOutConfirm')}
            variant="danger"
            isPending={signOut.isPending}
            onPress={signOut.mutate}
          />
        </ButtonRow>
      }
    >
      {assignedAlerts.length > 0 && (
        <Banner
          icon="undo"
          accent="warning"
          title={t('settings.signOutRelease', { count: assignedAlerts.length })}
          body={assignedAlerts.map((alert) => getSummaryText(t, alert)).join('\n')}
        />
      )}
    </Dialog>
  );
}
