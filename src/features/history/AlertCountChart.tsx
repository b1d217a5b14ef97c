import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SummaryBucket } from '../../../domain/api/responses';
import type { Period } from '../../../domain/schemas/fields';
import { AppText } from '../../shared/components/AppText';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { useHistoryStyles } from './historyStyles';

const MAX_BAR_HEIGHT = 72;
const HOURS_PER_LABEL = 6;

interface AlertCountChartProps {
  period: Period;
  buckets: SummaryBucket[];
}

/** One bar for each bucket. Each day shows its count; of the hours, only the peak does. */
export function AlertCountChart({ period, buckets }: AlertCountChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const formatTime = useTimeFormatter();
  const isWeek = period === 'week';
  const bars = buckets.map((bucket) => ({
    ...bucket,
    label: formatTime(bucket.startAt, isWeek ? 'weekday' : 'hour'),
  }));
  const peakCount = Math.max(1, ...bars.map((bar) => bar.alertCount));
  const peakIndex = bars.findIndex((bar) => bar.alertCount === peakCount);
  const barDescriptions = bars
    .filter((bar) => bar.alertCount > 0)
    .map((bar) => `${bar.label}: ${bar.alertCount}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[t(`history.chart.${period}`), ...barDescriptions].join(', ')}
      style={[styles.chart, isWeek && styles.weekChart]}
    >
      {bars.map(({ startAt, alertCount, label }, index) => (
        <View key={startAt} style={styles.chartColumn}>
          <AppText
            variant="captionStrong"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.chartLabel}
          >
            {alertCount > 0 && (isWeek || index === peakIndex) && alertCount}
          </AppText>
          <View
            style={[
              styles.bar,
              alertCount === 0 && styles.emptyBar,
              { height: (alertCount / peakCount) * MAX_BAR_HEIGHT },
            ]}
          />
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.chartLabel}
          >
            {(isWeek || index % HOURS_PER_LABEL === 0) && label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
