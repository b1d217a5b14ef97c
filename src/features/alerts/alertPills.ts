import type { TFunction } from 'i18next';

import { isOverdue } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import type { PillProps } from '../../shared/components/Pill';
import { PRIORITY_ACCENTS, type AccentName } from '../../shared/theme/accents';
import { STATE_ICONS } from '../../shared/utils/alertIcons';
import { getStateText } from '../../shared/utils/alertText';

function getStatePill(t: TFunction, alert: Alert, shiftId: string): PillProps {
  const accentByState: Record<Alert['state'], AccentName> = {
    new: PRIORITY_ACCENTS[alert.priority],
    escalated: PRIORITY_ACCENTS[alert.priority],
    accepted: 'primary',
    resolved: alert.resolutionReason === 'staff' ? 'primary' : 'neutral',
  };
  return {
    label: getStateText(t, alert, shiftId),
    accent: accentByState[alert.state],
    icon: STATE_ICONS[alert.state],
    isSolid: alert.state === 'escalated',
  };
}

/** Returns the alert's state, followed by each flag that applies. */
export function getStatusPills(t: TFunction, alert: Alert, shiftId: string): PillProps[] {
  const pills = [getStatePill(t, alert, shiftId)];
  if (isOverdue(alert)) {
    pills.push({ label: t('alert.overdue'), accent: 'danger', icon: 'clock-alert-outline' });
  }
  if (alert.occurrenceCount > 1) {
    const label = t('alert.calledTimes', { times: alert.occurrenceCount });
    pills.push({ label, accent: 'neutral', icon: 'repeat' });
  }
  if (alert.senderShiftId === shiftId) {
    pills.push({ label: t('alert.yourRequest'), accent: 'neutral' });
  }
  return pills;
}
