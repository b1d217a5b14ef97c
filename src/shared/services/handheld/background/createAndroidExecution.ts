import { applicationId } from 'expo-application';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getForegroundPermissionsAsync } from 'expo-location';
import { AppState } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import appConfig from '../../../../../app.json';
import type { BackgroundService, PermissionStatus } from '../../handheldServices';

/** The conditions under which the foreground service starts. */
type StartMode = 'background' | 'foreground' | 'foregroundWithLocation';

// The expo-notifications config plugin generates this drawable.
const NOTIFICATION_ICON = { name: 'notification_icon', type: 'drawable' };

/** Android does not record a refusal of the battery exemption, and can always prompt again. */
async function getPermission(): Promise<PermissionStatus> {
  return (await isBatteryOptimizationEnabledAsync()) ? 'undetermined' : 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
    data: `package:${applicationId}`,
  });
  return getPermission();
}

async function getStartMode(): Promise<StartMode> {
  const locationPermission = await getForegroundPermissionsAsync();
  if (AppState.currentState !== 'active') {
    return 'background';
  }
  return locationPermission.granted ? 'foregroundWithLocation' : 'foreground';
}

/** React Native runs timers in the background only while a headless task is pending. */
function waitUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

/** Keeps the process and its timers running with a foreground service. */
export function createAndroidExecution(): BackgroundService {
  let currentStartMode: StartMode | null = null;

  async function startExecution(text: { title: string; body: string }): Promise<void> {
    const startMode = await getStartMode();
    const notification = { taskTitle: text.title, taskDesc: text.body };

    if (BackgroundActions.isRunning()) {
      // Android may refuse a start from the background, so the service never restarts there.
      if (startMode === currentStartMode || startMode === 'background') {
        await BackgroundActions.updateNotification(notification);
        return;
      }
      await BackgroundActions.stop();
    }

    await BackgroundActions.start(waitUntilStopped, {
      ...notification,
      taskName: 'beckon.shift',
      taskIcon: NOTIFICATION_ICON,
      color: appConfig.expo.primaryColor,
      // `location` keeps the SSID readable. In any other start mode, it crashes the app.
      foregroundServiceType:
        startMode === 'foregroundWithLocation' ? ['specialUse', 'location'] : ['specialUse'],
    });
    currentStartMode = startMode;
  }

  return {
    getPermission,
    requestPermission,
    startExecution,
    stopExecution: () => BackgroundActions.stop(),
  };
}
