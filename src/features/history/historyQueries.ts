import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ResponseSummary } from '../../../domain/api/responses';
import { getPeriodRange } from '../../../domain/periods';
import type { Alert } from '../../../domain/schemas/alert';
import type { Period } from '../../../domain/schemas/fields';
import { useCurrentMinute } from '../../shared/hooks/useClockValue';
import { useHandheldServices, useServices } from '../../shared/hooks/useServices';
import { useShift } from '../../shared/hooks/useShift';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import type { HistoryCursor } from '../../shared/services/backend';
import { callAction } from '../../shared/services/callAction';
import { getServerTime, useIsOnline } from '../../store/useConnectionStore';
import { useSiteSettings } from '../../store/useSiteStore';
import { showToast } from '../../store/useToastStore';

function usePeriodStart(period: Period): number {
  const { timeZone } = useSiteSettings();
  return getPeriodRange(period, timeZone, useCurrentMinute()).startAt;
}

/** React Query refetches when `enabled` turns true: on returning to the tab and on reconnecting. */
function useCanFetch(): boolean {
  const isFocused = useIsFocused();
  return useIsOnline() && isFocused;
}

export function useResolvedAlerts(period: Period): UseInfiniteQueryResult<Alert[]> {
  const { database } = useServices().backend;
  const { siteId, role, zoneIds: shiftZoneIds } = useShift();
  const startAt = usePeriodStart(period);
  const zoneIds = role === 'lead' ? null : shiftZoneIds;
  return useInfiniteQuery({
    queryKey: ['resolvedAlerts', siteId, zoneIds, startAt],
    queryFn: ({ pageParam }) =>
      database.getHistoryPage({ siteId, zoneIds, startAt, cursor: pageParam }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.alerts),
    enabled: useCanFetch(),
  });
}

export function useResponseSummary(period: Period): UseQueryResult<ResponseSummary> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['responseSummary', period, usePeriodStart(period)],
    queryFn: () => backend.callFunction('getResponseSummary', { period }),
    enabled: useCanFetch(),
  });
}

export function useCsvExport(): UseMutationResult<void, Error, Period> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { shareCsv } = useHandheldServices();
  const formatTime = useTimeFormatter();
  return useMutation({
    mutationFn: async (period) => {
      const { csv } = await callAction(backend, 'exportAlertsCsv', { period });
      await shareCsv(`beckon-${period}-${formatTime(getServerTime(), 'isoDate')}.csv`, csv);
    },
    onError: () => showToast(t('history.exportFailed')),
  });
}
