import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { logFailure } from '../../../utils/logFailure';
import type {
  LocalNotification,
  NotificationLabels,
  NotificationService,
} from '../../handheldServices';
import { CHANNEL_SIGNALS, getChannelId, registerAndroidChannels } from './channels';
import { getPermission, requestPermission } from './permission';
import {
  ALERT_CATEGORY_ID,
  onResponse,
  registerAcceptAction,
  registerAndroidLaunchTask,
} from './responses';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { soundFile, vibrationPattern } = CHANNEL_SIGNALS[notification.channel];
  return {
    title: notification.title,
    body: notification.body,
    ...(notification.alertId && { data: { alertId: notification.alertId } }),
    ...(notification.hasAcceptAction && { categoryIdentifier: ALERT_CATEGORY_ID }),
    interruptionLevel: 'timeSensitive',
    // From Android 8, the channel overrides these three.
    sound: soundFile ?? true,
    vibrate: vibrationPattern,
    priority: Notifications.AndroidNotificationPriority.MAX,
  };
}

async function registerChannels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await registerAndroidChannels(labels.channelNames);
  }
  await registerAcceptAction(labels.acceptAction);
}

// The functions below make all their native calls before the first await, so that a removal
// cannot be sent ahead of an earlier post with the same id.

async function showNotification(notification: LocalNotification): Promise<void> {
  await Promise.all([
    // iOS replaces a scheduled notification with the same id, and Android keeps it.
    Platform.OS === 'android' && Notifications.cancelScheduledNotificationAsync(notification.id),
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: { channelId: getChannelId(notification.channel) },
    }),
  ]);
}

async function scheduleNotification(
  notification: LocalNotification,
  delaySec: number,
): Promise<void> {
  await Promise.all([
    Notifications.dismissNotificationAsync(notification.id),
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySec,
        channelId: getChannelId(notification.channel),
      },
    }),
  ]);
}

async function removeNotification(id: string): Promise<void> {
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
}

async function removeAllNotifications(): Promise<void> {
  await Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that is posted in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => FOREGROUND_BEHAVIOR,
    handleError: (id, error) => console.warn(`Notification ${id} was not presented`, error),
  });
  if (Platform.OS === 'android') {
    logFailure('registerAndroidLaunchTask', registerAndroidLaunchTask());
  }

  return {
    getPermission,
    requestPermission,
    registerChannels,
    showNotification,
    scheduleNotification,
    removeNotification,
    removeAllNotifications,
    onResponse,
  };
}
