import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../../domain/schemas/alert';
import type { Period } from '../../../domain/schemas/fields';
import { AlertBadge } from '../../shared/components/AlertBadge';
import { AppText } from '../../shared/components/AppText';
import { Icon } from '../../shared/components/Icon';
import { ListRow } from '../../shared/components/ListRow';
import { Touchable } from '../../shared/components/Touchable';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { iconSizes } from '../../shared/theme/metrics';
import {
  getKindText,
  getLocationText,
  getResolutionText,
  joinDetails,
} from '../../shared/utils/alertText';
import { formatDuration } from '../../shared/utils/timeFormat';
import { useHistoryStyles } from './historyStyles';

interface HistoryRowProps {
  alert: Alert;
  period: Period;
  isFirst: boolean;
  isLast: boolean;
}

export function HistoryRow({ alert, period, isFirst, isLast }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const outcome =
    alert.resolutionReason === 'staff'
      ? [getKindText(t, alert), alert.resolvedByName]
      : [getResolutionText(t, alert)];

  return (
    <View style={layoutStyles.column}>
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        <Touchable
          onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
          style={[styles.rowContent, !isFirst && styles.divider]}
        >
          <ListRow
            leading={<AlertBadge alert={alert} size="md" />}
            title={getLocationText(t, alert)}
            subtitle={joinDetails([
              formatTime(alert.createdAt, period === 'today' ? 'minute' : 'weekdayAndMinute'),
              ...outcome,
            ])}
            accessory={
              <View style={styles.rowValue}>
                <AppText variant="bodyStrong" isCompact style={styles.tabularText}>
                  {formatDuration(alert.responseTimeSec)}
                </AppText>
                {alert.notes !== null && (
                  <Icon name="note-text-outline" color="textSecondary" size={iconSizes.sm} />
                )}
              </View>
            }
          />
        </Touchable>
      </View>
    </View>
  );
}
