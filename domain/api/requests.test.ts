import { formatValidationError } from './formatValidationError';
import { requestSchemas } from './requests';

it.each([
  ['signInWithPin', 'pin', 'has 3 digits', { deviceCredential: 'a', pin: '123' }],
  ['signInWithPin', 'pin', 'has 9 digits', { deviceCredential: 'a', pin: '123456789' }],
  ['signInWithPin', 'pin', 'is a number', { deviceCredential: 'a', pin: 1234 }],
  ['startDnd', 'durationMin', 'is over 60', { durationMin: 90 }],
  ['acceptAlert', 'alertId', 'holds a slash', { alertId: 'alerts/1' }],
  ['acceptAlert', 'data', 'is not an object', 'alert-1'],
  ['resolveAlert', 'notes', 'has 501 characters', { alertId: 'a', notes: 'x'.repeat(501) }],
  ['requestAssistance', 'zoneId', 'and alertId are absent', {}],
  ['setZones', 'zoneIds.1', 'is empty', { zoneIds: ['zone-a', ''] }],
])('%s names the field when %s %s', (callableName, field, _description, request) => {
  const { error } = requestSchemas[callableName].safeParse(request);

  expect(formatValidationError(error, 'data')).toMatch(`${field}: `);
});

it.each([undefined, null, ' \n'])('reads the notes %p as null', (notes) => {
  expect(requestSchemas.resolveAlert.parse({ alertId: 'a', notes }).notes).toBeNull();
});

it('accepts notes of 500 characters', () => {
  const notes = 'x'.repeat(500);

  expect(requestSchemas.resolveAlert.parse({ alertId: 'a', notes }).notes).toBe(notes);
});
