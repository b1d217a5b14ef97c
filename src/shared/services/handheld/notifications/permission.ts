import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../../handheldServices';
import { toPermissionStatus } from '../../permissionStatus';
import { hasMutedAndroidChannel } from './channels';

/** A granted permission counts as `blocked` while system settings silence or hide the alerts. */
export async function getPermission(): Promise<PermissionStatus> {
  const response = await Notifications.getPermissionsAsync();
  const status = toPermissionStatus(response);
  // expo-notifications reports `denied` on Android before the first prompt too.
  if (status === 'denied' && Platform.OS === 'android') {
    return 'undetermined';
  }
  if (status !== 'granted') {
    return status;
  }
  const isMuted =
    Platform.OS === 'android'
      ? await hasMutedAndroidChannel()
      : response.ios?.allowsSound === false || response.ios?.allowsDisplayOnLockScreen === false;
  return isMuted ? 'blocked' : 'granted';
}

export async function requestPermission(): Promise<PermissionStatus> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}
