import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { BackgroundService, PermissionStatus } from '../../handheldServices';
import { toPermissionStatus } from '../../permissionStatus';

const LOCATION_TASK_NAME = 'beckon.shift';

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Location.getForegroundPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Location.requestForegroundPermissionsAsync());
}

/** No-op without the location permission, which Device check reports. */
async function startExecution(): Promise<void> {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  // A pause or a distanceInterval would let iOS suspend the app while the phone is stationary.
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.Balanced,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
}

async function stopExecution(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/** Keeps the process running with background location updates, and discards the coordinates. */
export function createIosExecution(): BackgroundService {
  defineTask(LOCATION_TASK_NAME, async () => {});
  return { getPermission, requestPermission, startExecution, stopExecution };
}
