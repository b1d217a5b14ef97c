import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { Unsubscribe } from '../../backend';
import type { NotificationResponse } from '../../handheldServices';

export const ALERT_CATEGORY_ID = 'alert';
const ACCEPT_ACTION_ID = 'accept';
const LAUNCH_TASK_NAME = 'beckon.notificationAction';
const DUPLICATE_WINDOW_MS = 2_000;

const ACTIONS_BY_ID: Record<string, NotificationResponse['action']> = {
  [ACCEPT_ACTION_ID]: 'accept',
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
};

export async function registerAcceptAction(buttonTitle: string): Promise<void> {
  await Notifications.setNotificationCategoryAsync(ALERT_CATEGORY_ID, [
    {
      identifier: ACCEPT_ACTION_ID,
      buttonTitle,
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
}

/**
 * Makes Android start the app for an Accept after the process has ended. Without a registered
 * task, the response would wait for the next launch. `onResponse` delivers it in both cases.
 */
export async function registerAndroidLaunchTask(): Promise<void> {
  // Stays pending: expo-task-manager destroys a runtime that it started when the task resolves.
  defineTask(LAUNCH_TASK_NAME, () => new Promise(() => {}));
  await Notifications.registerTaskAsync(LAUNCH_TASK_NAME);
}

function getResponseKey(response: Notifications.NotificationResponse): string {
  const { request, date } = response.notification;
  return [request.identifier, date, response.actionIdentifier].join(':');
}

export function onResponse(listener: (response: NotificationResponse) => void): Unsubscribe {
  function deliverResponse(response: Notifications.NotificationResponse): void {
    // The next subscriber must not receive this response as its launch response.
    Notifications.clearLastNotificationResponse();
    const action = ACTIONS_BY_ID[response.actionIdentifier];
    const alertId = response.notification.request.content.data?.alertId;
    if (action && typeof alertId === 'string') {
      listener({ action, alertId });
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  const launchResponseKey = launchResponse && getResponseKey(launchResponse);
  const duplicateDeadline = Date.now() + DUPLICATE_WINDOW_MS;

  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    // The event for the launch response may still have been queued for the JS thread.
    const isDuplicate =
      getResponseKey(response) === launchResponseKey && Date.now() < duplicateDeadline;
    if (!isDuplicate) {
      deliverResponse(response);
    }
  });
  if (launchResponse) {
    deliverResponse(launchResponse);
  }
  return () => subscription.remove();
}
