import * as Notifications from 'expo-notifications';

import { onResponse } from './responses';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../../../tests/support/expoNotificationsMock'),
);
jest.useFakeTimers();

const listener = jest.fn();
const subscription = { remove: jest.fn() };
let lastResponse;

function buildResponse(actionIdentifier, data = { alertId: 'alert-1' }) {
  const request = { identifier: 'notification-1', content: { data } };
  return { actionIdentifier, notification: { date: 1000, request } };
}

function emitResponse(response) {
  lastResponse = response;
  const [nativeListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  nativeListener(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
});

it.each([
  ['accept', 'accept'],
  ['open', Notifications.DEFAULT_ACTION_IDENTIFIER],
])('delivers the %s action with its alertId', (action, actionIdentifier) => {
  onResponse(listener);

  emitResponse(buildResponse(actionIdentifier));

  expect(listener.mock.calls).toEqual([[{ action, alertId: 'alert-1' }]]);
});

it('ignores a tap on a notification without an alertId', () => {
  onResponse(listener);

  emitResponse(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER, null));

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the response that launched the app', () => {
  lastResponse = buildResponse('accept');

  onResponse(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'accept', alertId: 'alert-1' }]]);
});

it('delivers the launch response once when its event also arrives', () => {
  lastResponse = buildResponse('accept');
  onResponse(listener);

  emitResponse(buildResponse('accept'));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a later retry of the Accept that launched the app', () => {
  lastResponse = buildResponse('accept');
  onResponse(listener);

  jest.advanceTimersByTime(5_000);
  emitResponse(buildResponse('accept'));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not replay a delivered response to the next subscriber', () => {
  onResponse(jest.fn());
  emitResponse(buildResponse('accept'));

  onResponse(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = onResponse(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
