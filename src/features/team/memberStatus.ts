import { differenceInHours, differenceInMinutes } from 'date-fns';
import type { TFunction } from 'i18next';

import { isAssignedTo } from '../../../domain/alerts/state';
import { isOnDnd } from '../../../domain/coverage';
import type { Alert } from '../../../domain/schemas/alert';
import type { Shift } from '../../../domain/schemas/shift';
import type { PillProps } from '../../shared/components/Pill';
import type { TimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { getLocationText } from '../../shared/utils/alertText';

interface StatusContext {
  t: TFunction;
  formatTime: TimeFormatter;
  openAlerts: Alert[];
  now: number;
}

export function getMemberStatus(
  { t, formatTime, openAlerts, now }: StatusContext,
  shift: Shift,
): PillProps {
  if (shift.unreachableSince !== null) {
    const hours = differenceInHours(now, shift.unreachableSince);
    const minutes = Math.max(1, differenceInMinutes(now, shift.unreachableSince));
    const label =
      hours > 0 ? t('team.offlineForHours', { hours }) : t('team.offlineFor', { minutes });
    return { label, accent: 'warning', icon: 'wifi-off' };
  }
  const assignedAlert = openAlerts.find((alert) => isAssignedTo(alert, shift.id));
  if (assignedAlert) {
    return { label: getLocationText(t, assignedAlert), accent: 'info', icon: 'walk' };
  }
  if (shift.dndUntil !== null && isOnDnd(shift, now)) {
    const label = t('dnd.backAt', { time: formatTime(shift.dndUntil, 'minute') });
    return { label, accent: 'neutral', icon: 'weather-night' };
  }
  return { label: t('team.available'), accent: 'primary', icon: 'check' };
}
