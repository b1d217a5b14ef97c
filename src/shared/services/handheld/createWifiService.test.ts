import NetInfo from '@react-native-community/netinfo';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { describePlatform } from '../../../../tests/support/describePlatform';
import { BLOCKED_RESPONSE, GRANTED_RESPONSE } from '../../../../tests/support/permissionResponses';
import { createWifiService } from './createWifiService';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-location');

const wifi = createWifiService();

function setLocationPermission(response) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  setLocationPermission(GRANTED_RESPONSE);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it('enables SSID reading', () => {
  expect(NetInfo.configure.mock.lastCall[0].shouldFetchWiFiSSID).toBe(true);
});

it('disables the reachability probe', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [
    'a named network',
    { type: 'wifi', details: { ssid: 'Staff' } },
    { isOnWifi: true, ssid: 'Staff' },
  ],
  ['a withheld SSID', { type: 'wifi', details: {} }, { isOnWifi: true, ssid: null }],
  ['mobile data', { type: 'cellular', details: {} }, { isOnWifi: false }],
  ['no network', { type: 'none', details: null }, { isOnWifi: false }],
])('reports %s', async (_description, netInfoState, expectedState) => {
  NetInfo.refresh.mockResolvedValue(netInfoState);

  expect(await wifi.getWifiState()).toEqual(expectedState);
});

it('reports precise location as granted', async () => {
  expect(await wifi.getPermission()).toBe('granted');
});

it('reports approximate location as blocked', async () => {
  const accuracy = Platform.select({ android: 'coarse', ios: 'reduced' });
  setLocationPermission({ ...GRANTED_RESPONSE, [Platform.OS]: { accuracy } });

  expect(await wifi.getPermission()).toBe('blocked');
});

it('reports a permanent refusal as blocked', async () => {
  setLocationPermission(BLOCKED_RESPONSE);

  expect(await wifi.requestPermission()).toBe('blocked');
});

describePlatform('android', () => {
  beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(false));

  it('reports disabled location services as denied', async () => {
    expect(await wifi.getPermission()).toBe('denied');
  });

  it('opens the location settings when location services are disabled', async () => {
    await wifi.requestPermission();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
