import { useTranslation } from 'react-i18next';

import { getSiteSettings, useSiteStore } from '../../store/useSiteStore';
import { formatTime, type TimePattern } from '../utils/timeFormat';

export type TimeFormatter = (time: number, pattern: TimePattern) => string;

/** Formats in the site's time zone and the current language. */
export function useTimeFormatter(): TimeFormatter {
  const { i18n } = useTranslation();
  const timeZone = useSiteStore((state) => getSiteSettings(state).timeZone);
  return (time, pattern) => formatTime(time, pattern, timeZone, i18n.language);
}
