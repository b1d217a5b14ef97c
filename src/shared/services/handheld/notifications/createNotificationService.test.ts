import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { describePlatform } from '../../../../../tests/support/describePlatform';
import { createNotificationService } from './createNotificationService';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../../../tests/support/expoNotificationsMock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const LABELS = {
  acceptAction: 'Accept',
  channelNames: {
    priority1: 'Urgent',
    priority2: 'Standard',
    priority3: 'Low',
    warning: 'Warnings',
    status: 'Reminders',
  },
};
const ALERT = {
  id: 'notification-1',
  channel: 'priority1',
  title: 'Room 12',
  body: 'Urgent · Fall',
  alertId: 'alert-1',
  hasAcceptAction: true,
};
const WATCHDOG = { id: 'watchdog', channel: 'warning', title: 'No alerts', body: 'Open Beckon' };
const ALARM_CHANNELS = ['priority1', 'priority2', 'priority3', 'warning'];

let notifications;

function getLastRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotificationService();
});

it('presents a notification with sound in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('posts an alert at once as time-sensitive, with its text and tone', async () => {
  await notifications.showNotification(ALERT);

  expect(getLastRequest()).toEqual({
    identifier: 'notification-1',
    trigger: { channelId: 'priority1.v1' },
    content: expect.objectContaining({
      title: 'Room 12',
      body: 'Urgent · Fall',
      data: { alertId: 'alert-1' },
      sound: 'priority1.wav',
      interruptionLevel: 'timeSensitive',
    }),
  });
});

it('posts the same id again with its tone', async () => {
  await notifications.showNotification(ALERT);
  Notifications.scheduleNotificationAsync.mockClear();

  await notifications.showNotification(ALERT);

  expect(getLastRequest()).toMatchObject({
    identifier: 'notification-1',
    content: { sound: 'priority1.wav' },
  });
});

it('attaches an Accept action that needs neither the app nor an unlock', async () => {
  await notifications.registerChannels(LABELS);

  await notifications.showNotification(ALERT);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    getLastRequest().content.categoryIdentifier,
    [
      {
        identifier: 'accept',
        buttonTitle: 'Accept',
        options: { opensAppToForeground: false, isAuthenticationRequired: false },
      },
    ],
  );
});

it('attaches no action without hasAcceptAction', async () => {
  await notifications.showNotification({ ...ALERT, hasAcceptAction: false });

  expect(getLastRequest().content).not.toHaveProperty('categoryIdentifier');
});

it('schedules a notification on its channel after delaySec', async () => {
  await notifications.scheduleNotification(WATCHDOG, 60);

  expect(getLastRequest().trigger).toEqual({
    type: 'timeInterval',
    seconds: 60,
    channelId: 'warning.v1',
  });
});

it('dismisses a shown notification when its id is scheduled again', async () => {
  await notifications.scheduleNotification(WATCHDOG, 60);

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('watchdog');
});

it('removes a notification whether it is shown or scheduled', async () => {
  await notifications.removeNotification('watchdog');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('watchdog');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('watchdog');
});

it('sends a post before a removal that was requested after it', async () => {
  await Promise.all([
    notifications.showNotification(ALERT),
    notifications.removeNotification(ALERT.id),
  ]);

  const [postOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
  const [removalOrder] = Notifications.dismissNotificationAsync.mock.invocationCallOrder;
  expect(postOrder).toBeLessThan(removalOrder);
});

it('removes every shown and scheduled notification', async () => {
  await notifications.removeAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describePlatform('android', () => {
  async function registerChannels() {
    await notifications.registerChannels(LABELS);
    return Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  }

  it.each(ALARM_CHANNELS)('creates %s as a public alarm channel', async (channel) => {
    const channelsById = await registerChannels();

    expect(channelsById[`${channel}.v1`]).toMatchObject({
      name: LABELS.channelNames[channel],
      sound: `${channel}.wav`,
      importance: Notifications.AndroidImportance.MAX,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      bypassDnd: true,
    });
  });

  it('gives each channel its own vibration pattern', async () => {
    const channelsById = await registerChannels();

    const patterns = Object.values(channelsById).map((channel) => channel.vibrationPattern.join());
    expect(new Set(patterns).size).toBe(5);
  });

  it('leaves the system sound on the status channel', async () => {
    const channelsById = await registerChannels();

    expect(channelsById['status.v1']).not.toHaveProperty('sound');
  });

  it('cancels a scheduled notification when its id is shown', async () => {
    await notifications.showNotification(WATCHDOG);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('watchdog');
  });

  it('registers a task so that Accept can start the app', () => {
    const [taskName] = defineTask.mock.lastCall;

    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  });
});

describePlatform('ios', () => {
  it('registers no task, which would need the remote-notification background mode', () => {
    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });
});
