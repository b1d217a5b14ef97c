import type { ReactNode } from 'react';

import { isUnaccepted } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { PRIORITY_ACCENTS } from '../theme/accents';
import { SOURCE_ICONS } from '../utils/alertIcons';
import { IconBadge, type IconBadgeProps } from './IconBadge';

interface AlertBadgeProps {
  alert: Alert;
  size: IconBadgeProps['size'];
}

/** The source's icon in the priority's colour: solid while waiting, and otherwise tinted. */
export function AlertBadge({ alert, size }: AlertBadgeProps): ReactNode {
  return (
    <IconBadge
      icon={SOURCE_ICONS[alert.source]}
      accent={PRIORITY_ACCENTS[alert.priority]}
      size={size}
      isSolid={isUnaccepted(alert)}
      isSquare
    />
  );
}
