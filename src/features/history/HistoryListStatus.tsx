import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../../domain/schemas/alert';
import { Button } from '../../shared/components/Button';
import { LoadingView } from '../../shared/components/LoadingView';
import { StatusView } from '../../shared/components/StatusView';
import { useIsOffline } from '../../store/useConnectionStore';

/** Follows the last row, and says why there are no more rows. */
export function HistoryListStatus({
  history,
}: {
  history: UseInfiniteQueryResult<Alert[]>;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isEmpty = !history.data?.length;

  if (isOffline) {
    return (
      isEmpty && (
        <StatusView
          icon="wifi-off"
          title={t('history.failedTitle')}
          body={t('history.offlineBody')}
        />
      )
    );
  }
  if (history.isPending || history.isFetchingNextPage) {
    return <LoadingView />;
  }
  if (history.isError) {
    const repeatFetch = history.isFetchNextPageError ? history.fetchNextPage : history.refetch;
    return (
      <StatusView icon="alert-circle-outline" title={t('history.failedTitle')}>
        <Button
          label={t('common.retry')}
          isSmall
          isPending={history.isFetching}
          onPress={() => void repeatFetch()}
        />
      </StatusView>
    );
  }
  return (
    isEmpty && (
      <StatusView
        icon="history"
        accent="primary"
        title={t('history.emptyTitle')}
        body={t('history.emptyBody')}
      />
    )
  );
}
