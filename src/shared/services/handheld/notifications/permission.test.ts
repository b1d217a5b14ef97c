import * as Notifications from 'expo-notifications';

import { describePlatform } from '../../../../../tests/support/describePlatform';
import {
  BLOCKED_RESPONSE,
  DENIED_RESPONSE,
  GRANTED_RESPONSE,
} from '../../../../../tests/support/permissionResponses';
import { getPermission, requestPermission } from './permission';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../../../tests/support/expoNotificationsMock'),
);

const { MAX, LOW, NONE } = Notifications.AndroidImportance;
const AUDIBLE_CHANNEL = { id: 'priority1.v1', importance: MAX, sound: 'custom' };

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  Notifications.getNotificationChannelsAsync.mockResolvedValue([AUDIBLE_CHANNEL]);
});

it('reports audible notifications as granted', async () => {
  expect(await getPermission()).toBe('granted');
});

it('reports a permanent refusal as blocked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED_RESPONSE);

  expect(await getPermission()).toBe('blocked');
});

it('requests alerts and sound', async () => {
  await requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

describePlatform('android', () => {
  it('reports undetermined while the system can still prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);

    expect(await getPermission()).toBe('undetermined');
  });

  it.each([
    ['turned off', { importance: NONE }],
    ['set to silent', { importance: LOW }],
    ['without a sound', { sound: null }],
  ])('reports an alert channel %s as blocked', async (_description, settings) => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { ...AUDIBLE_CHANNEL, ...settings },
    ]);

    expect(await getPermission()).toBe('blocked');
  });

  it("ignores the foreground service's silent channel", async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'RN_BACKGROUND_ACTIONS_CHANNEL', importance: LOW, sound: null },
    ]);

    expect(await getPermission()).toBe('granted');
  });
});

describePlatform('ios', () => {
  it.each(['allowsSound', 'allowsDisplayOnLockScreen'])(
    'reports blocked when %s is false',
    async (settingName) => {
      Notifications.getPermissionsAsync.mockResolvedValue({
        ...GRANTED_RESPONSE,
        ios: { [settingName]: false },
      });

      expect(await getPermission()).toBe('blocked');
    },
  );
});
