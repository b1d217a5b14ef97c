import { differenceInSeconds, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { formatInTimeZone } from 'date-fns-tz';

import { findLanguage, type Language } from '../i18n/languages';

const LOCALES: Record<Language, Locale> = { en: enGB, es, fr };

const TIME_PATTERNS = {
  hour: 'HH',
  minute: 'HH:mm',
  second: 'HH:mm:ss',
  weekday: 'EEE',
  weekdayAndMinute: 'EEE HH:mm',
  dateAndMinute: 'd MMM HH:mm',
  isoDate: 'yyyy-MM-dd',
};
export type TimePattern = keyof typeof TIME_PATTERNS;

export function formatTime(
  time: number,
  pattern: TimePattern,
  timeZone: string,
  languageTag: string,
): string {
  const locale = LOCALES[findLanguage(languageTag) ?? 'en'];
  return formatInTimeZone(time, timeZone, TIME_PATTERNS[pattern], { locale });
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. Null, which means no measurement, is a dash. */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) {
    return '–';
  }
  const totalSeconds = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatElapsedTime(startAt: number, now: number): string {
  return formatDuration(differenceInSeconds(now, startAt));
}

export function formatRemainingTime(endAt: number, now: number): string {
  return formatDuration(differenceInSeconds(endAt, now, { roundingMethod: 'round' }));
}
