import { buildAlert, NOW } from '../../tests/support/builders';
import { compareAlerts } from './state';

it('orders alerts by priority, then oldest first', () => {
  const alerts = [
    buildAlert({ id: 'third', priority: 2, createdAt: NOW - 9000 }),
    buildAlert({ id: 'second', priority: 1, createdAt: NOW }),
    buildAlert({ id: 'first', priority: 1, createdAt: NOW - 1000 }),
  ];

  expect(alerts.sort(compareAlerts).map((alert) => alert.id)).toEqual(['first', 'second', 'third']);
});
