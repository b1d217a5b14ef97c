import { useTranslation } from 'react-i18next';

import { useAlertStore } from '../../store/useAlertStore';
import { useConnectionStore } from '../../store/useConnectionStore';
import { joinDetails } from '../utils/alertText';
import { useClockValue } from './useClockValue';
import { useTimeFormatter } from './useTimeFormatter';

/** An older snapshot also shows its date. */
const TIME_ONLY_AGE_MS = 12 * 3_600_000;

/** Returns the snapshot's time and the retry countdown, as one line. */
export function useConnectionDetails(): string {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const updatedAt = useAlertStore((state) => state.updatedAt);
  const retryAt = useConnectionStore((state) => state.retryAt);
  const isOld = useClockValue((now) => now - (updatedAt ?? now) > TIME_ONLY_AGE_MS);
  const seconds = useClockValue((now) => Math.ceil(((retryAt ?? now) - now) / 1000));

  const time = updatedAt && formatTime(updatedAt, isOld ? 'dateAndMinute' : 'second');
  return joinDetails([
    time ? t('connection.lastUpdated', { time }) : t('connection.notUpdated'),
    seconds > 0 ? t('connection.retryingIn', { seconds }) : t('connection.retrying'),
  ]);
}
