import { NOW } from '../../../tests/support/builders';
import { formatDuration, formatTime } from '../utils/timeFormat';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { i18n } from './i18n';

/** Copies a translation, with each string replaced by its sorted placeholders. */
function getPlaceholders(translation: object) {
  return JSON.parse(JSON.stringify(translation), (_, value) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );
}

it.each([
  ['Spanish', es],
  ['French', fr],
])('has the English placeholders in every %s string', (_, translation) => {
  expect(getPlaceholders(translation)).toEqual(getPlaceholders(en));
});

it('uses the French singular for zero', () => {
  expect(i18n.t('board.acceptedCount', { count: 0, lng: 'fr' })).toBe('0 acceptée');
});

it('inserts a name as plain text', () => {
  const name = "O'Neil <b> $t(alert.new) {{name}}";

  expect(i18n.t('alert.acceptedBy', { name })).toBe(`Accepted by ${name}`);
});

it('formats a time in the given language and time zone', () => {
  expect(formatTime(NOW, 'weekdayAndMinute', 'Europe/Madrid', 'es')).toBe('mié 11:00');
});

it.each([
  [-3, '0:00'],
  [74, '1:14'],
  [3_605, '1:00:05'],
])('formats a duration of %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
