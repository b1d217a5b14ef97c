import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { ClockText } from '../../../shared/components/ClockText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useAssignedAlerts } from '../../../shared/hooks/useAlerts';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { iconSizes } from '../../../shared/theme/metrics';
import { getSummaryText, joinDetails } from '../../../shared/utils/alertText';
import { formatElapsedTime } from '../../../shared/utils/timeFormat';
import { useAlertListStyles } from './alertListStyles';

/** Leads to the most urgent alert that this shift has accepted. */
export function RespondingBar({ onOpen }: { onOpen: (alertId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useAlertListStyles();
  const [alert, ...otherAlerts] = useAssignedAlerts();
  if (!alert) {
    return null;
  }

  const title = joinDetails([
    t('alertList.responding'),
    otherAlerts.length > 0 && t('alert.moreCount', { count: otherAlerts.length }),
  ]);
  const summary = getSummaryText(t, alert);
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={() => onOpen(alert.id)}
      style={[layoutStyles.row, styles.respondingBar]}
    >
      <Icon name="walk" color="onPrimary" size={iconSizes.xl} />
      <View style={layoutStyles.flexible}>
        <AppText variant="caption" color="onPrimary" isCompact numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" color="onPrimary" isCompact numberOfLines={1}>
          {summary}
        </AppText>
      </View>
      <AppText variant="timer" color="onPrimary" isCompact>
        <ClockText getText={(now) => formatElapsedTime(alert.assignedAt ?? now, now)} />
      </AppText>
      <Icon name="chevron-right" color="onPrimary" size={iconSizes.lg} />
    </Touchable>
  );
}
