import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnaccepted } from '../../../../domain/alerts/state';
import type { Alert } from '../../../../domain/schemas/alert';
import { AlertBadge } from '../../../shared/components/AlertBadge';
import { AppText } from '../../../shared/components/AppText';
import { ClockText } from '../../../shared/components/ClockText';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import {
  DETAIL_SEPARATOR,
  getKindText,
  getLocationText,
  getPriorityText,
} from '../../../shared/utils/alertText';
import { formatElapsedTime } from '../../../shared/utils/timeFormat';

export function AlertRowSummary({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useWindowClass();
  const priorityColor = `priority${alert.priority}Text` as const;
  const timer = (
    <AppText variant="timer" color={isUnaccepted(alert) ? priorityColor : 'textSecondary'}>
      <ClockText getText={(now) => formatElapsedTime(alert.createdAt, now)} />
    </AppText>
  );
  return (
    <View style={layoutStyles.row}>
      <AlertBadge alert={alert} size={isNarrow ? 'md' : 'lg'} />
      <View style={layoutStyles.flexible}>
        <AppText variant="cardTitle">{getLocationText(t, alert)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="secondaryStrong" color={priorityColor}>
            {getPriorityText(t, alert)}
          </AppText>
          {DETAIL_SEPARATOR + getKindText(t, alert)}
        </AppText>
        {hasLargeText && timer}
      </View>
      {!hasLargeText && timer}
    </View>
  );
}
