import { formatInTimeZone } from 'date-fns-tz';

import { buildHistory } from './buildHistory';
import { SITE } from './site';

const ALERTS_PER_DAY = 90;
const TIME_ZONE = 'Pacific/Auckland';
/** 15:00 in TIME_ZONE. */
const NOW = Date.UTC(2027, 0, 6, 2);

const site = { ...SITE, timeZone: TIME_ZONE };
const history = buildHistory(site, ALERTS_PER_DAY, NOW);
const alerts = history.map(({ alert }) => alert);

function countAlertsInHour(hour) {
  return alerts.filter((alert) => formatInTimeZone(alert.createdAt, TIME_ZONE, 'HH') === hour)
    .length;
}

it('returns the same history for the same time', () => {
  expect(buildHistory(site, ALERTS_PER_DAY, NOW)).toEqual(history);
});

it('covers seven site-local days', () => {
  const dates = alerts.map((alert) => formatInTimeZone(alert.createdAt, TIME_ZONE, 'yyyy-MM-dd'));

  expect(new Set(dates).size).toBe(7);
});

it('leaves no alert open', () => {
  expect(new Set(alerts.map((alert) => alert.state))).toEqual(new Set(['resolved']));
});

it('resolves no alert in the future', () => {
  expect(Math.max(...alerts.map((alert) => alert.resolvedAt))).toBeLessThanOrEqual(NOW);
});

it('peaks in the site-local morning', () => {
  expect(countAlertsInHour('07')).toBeGreaterThan(4 * countAlertsInHour('02'));
});

it('escalates exactly the alerts that waited for the first delay', () => {
  const escalatedAlerts = alerts.filter((alert) => alert.escalationLevel > 0);
  const expectedAlerts = alerts.filter(
    (alert) => (alert.responseTimeSec ?? alert.resolveTimeSec) >= 60,
  );

  expect(escalatedAlerts).not.toEqual([]);
  expect(escalatedAlerts).toEqual(expectedAlerts);
});

it('orders each timeline by time', () => {
  for (const { events } of history) {
    const eventTimes = events.map((event) => event.at);

    expect(eventTimes).toEqual([...eventTimes].sort((first, second) => first - second));
  }
});
