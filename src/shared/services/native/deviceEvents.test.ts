import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { deviceEvents } from './deviceEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const subscription = { remove: jest.fn() };
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.addEventListener.mockReturnValue(subscription);
  addNetworkStateListener.mockReturnValue(subscription);
});

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on app state %s, calls the foreground listener %i times', (appState, expectedCallCount) => {
  deviceEvents.onForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('calls the network listener when the network changes', () => {
  deviceEvents.onNetworkChange(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  emitNetworkState({ isConnected: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each(['onForeground', 'onNetworkChange'])('%s can be unsubscribed', (methodName) => {
  const unsubscribe = deviceEvents[methodName](listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
