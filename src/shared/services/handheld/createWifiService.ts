import NetInfo from '@react-native-community/netinfo';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PermissionStatus, WifiService, WifiState } from '../handheldServices';
import { toPermissionStatus } from '../permissionStatus';

/** iOS reports disabled location services as a denied permission, and Android does not. */
async function isAndroidLocationDisabled(): Promise<boolean> {
  return Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
}

async function getPermission(): Promise<PermissionStatus> {
  const response = await Location.getForegroundPermissionsAsync();
  if (!response.granted) {
    return toPermissionStatus(response);
  }
  // Approximate location does not reveal the SSID.
  if (response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse') {
    return 'blocked';
  }
  return (await isAndroidLocationDisabled()) ? 'denied' : 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  const response = await Location.requestForegroundPermissionsAsync();
  if (response.granted && (await isAndroidLocationDisabled())) {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  }
  return getPermission();
}

async function getWifiState(): Promise<WifiState> {
  // NetInfo.fetch() returns a cached state, which misses a change of SSID.
  const state = await NetInfo.refresh();
  if (state.type !== 'wifi') {
    return { isOnWifi: false };
  }
  // Android omits ssid when it is withheld.
  return { isOnWifi: true, ssid: state.details.ssid ?? null };
}

export function createWifiService(): WifiService {
  // The reachability probe would request a Google URL.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });
  return { getPermission, requestPermission, getWifiState };
}
