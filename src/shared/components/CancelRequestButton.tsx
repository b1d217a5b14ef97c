import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { Button } from './Button';

/** A sender cancels an assistance request by resolving the alert that it raised. */
export function CancelRequestButton({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const cancelAction = useAction('resolveAlert', { alertId });
  return <Button label={t('assistance.cancel')} variant="secondary" {...cancelAction} />;
}
