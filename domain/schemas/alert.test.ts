import { buildAlert, NOW } from '../../tests/support/builders';
import { parseAlert } from './alert';

it('keeps the valid fields of a malformed alert', () => {
  const alert = buildAlert();

  expect(parseAlert(alert.id, { ...alert, priority: 'high' }, NOW)).toEqual({
    value: { ...alert, priority: 1 },
    defaultedFields: ['priority'],
  });
});

it('reads an empty document as an open, site-wide, priority 1 alert', () => {
  expect(parseAlert('alert-1', {}, NOW).value).toMatchObject({
    state: 'new',
    zoneId: null,
    priority: 1,
  });
});
