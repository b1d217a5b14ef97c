import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Period } from '../../../domain/schemas/fields';
import { AppText } from '../../shared/components/AppText';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { LoadingView } from '../../shared/components/LoadingView';
import { useWindowClass } from '../../shared/hooks/useWindowClass';
import type { TextVariant } from '../../shared/theme/typography';
import { formatDuration } from '../../shared/utils/timeFormat';
import { AlertCountChart } from './AlertCountChart';
import { useResponseSummary } from './historyQueries';
import { useHistoryStyles } from './historyStyles';

export function SummaryCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const { data: summary, isError, isFetching, refetch } = useResponseSummary(period);

  if (isError) {
    return (
      <Banner
        icon="chart-bar"
        accent="warning"
        title={t('history.summaryFailed')}
        action={
          <Button
            label={t('common.retry')}
            isSmall
            isPending={isFetching}
            onPress={() => void refetch()}
          />
        }
      />
    );
  }
  if (!summary) {
    return (
      isFetching && (
        <Card style={styles.loadingSummaryCard}>
          <LoadingView />
        </Card>
      )
    );
  }
  return (
    <Card style={styles.summaryCard}>
      <FigureRow
        variant="display"
        figures={[
          { label: t('history.alertCount'), value: summary.alertCount },
          { label: t('history.medianResponse'), value: formatDuration(summary.medianResponseSec) },
          { label: t('history.p90Response'), value: formatDuration(summary.p90ResponseSec) },
        ]}
      />
      <AlertCountChart period={period} buckets={summary.buckets} />
      <View style={styles.divider} />
      <FigureRow
        variant="cardTitle"
        figures={[
          { label: t('history.escalatedCount'), value: summary.escalatedCount },
          { label: t('history.medianResolve'), value: formatDuration(summary.medianResolveSec) },
          { label: t('history.unacceptedCount'), value: summary.unacceptedCount },
        ]}
      />
    </Card>
  );
}

interface FigureRowProps {
  variant: TextVariant;
  figures: { label: string; value: string | number }[];
}

function FigureRow({ variant, figures }: FigureRowProps): ReactNode {
  const styles = useHistoryStyles();
  const isRow = !useWindowClass().hasLargeText;
  return (
    <View style={[styles.figures, isRow && styles.figureRow]}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={isRow && [styles.figure, index === 1 && styles.wideFigure]}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
