import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Period } from '../../../domain/schemas/fields';
import { SectionHeading } from '../../shared/components/Heading';
import { Screen } from '../../shared/components/Screen';
import { useShift } from '../../shared/hooks/useShift';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { HistoryListStatus } from './HistoryListStatus';
import { useResolvedAlerts } from './historyQueries';
import { HistoryRow } from './HistoryRow';
import { useHistoryStyles } from './historyStyles';
import { PeriodBar } from './PeriodBar';
import { SummaryCard } from './SummaryCard';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const isLead = useShift().role === 'lead';
  const [period, setPeriod] = useState<Period>('today');
  const history = useResolvedAlerts(period);
  const queryClient = useQueryClient();
  const refresh = useMutation({ mutationFn: () => queryClient.refetchQueries({ type: 'active' }) });
  const alerts = history.data ?? [];

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching) {
      void history.fetchNextPage();
    }
  }

  return (
    <Screen title={t('tabs.History')} isScrollable={false}>
      <FlashList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <HistoryRow
            alert={item}
            period={period}
            isFirst={index === 0}
            isLast={index === alerts.length - 1}
          />
        )}
        onEndReached={loadNextPage}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListHeaderComponent={
          <View style={[layoutStyles.column, styles.listHeader]}>
            <PeriodBar period={period} onChange={setPeriod} canExport={isLead} />
            {isLead && <SummaryCard period={period} />}
            {alerts.length > 0 && <SectionHeading title={t('history.listTitle')} />}
          </View>
        }
        ListFooterComponent={
          <View style={[layoutStyles.column, styles.listFooter]}>
            <HistoryListStatus history={history} />
          </View>
        }
      />
    </Screen>
  );
}
