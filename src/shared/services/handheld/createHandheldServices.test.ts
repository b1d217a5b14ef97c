import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { createHandheldServices } from './createHandheldServices';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-battery');
jest.mock('expo-haptics');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./background/createBackgroundService', () => ({ createBackgroundService: jest.fn() }));
jest.mock('./createWifiService', () => ({ createWifiService: jest.fn() }));
jest.mock('./notifications/createNotificationService', () => ({
  createNotificationService: jest.fn(),
}));

const handheld = createHandheldServices();

beforeEach(() => jest.clearAllMocks());

describe('battery', () => {
  it.each([
    ['UNPLUGGED', false],
    ['CHARGING', true],
    ['FULL', true],
  ])('reports state %s with isCharging %s', async (stateName, isCharging) => {
    getPowerStateAsync.mockResolvedValue({
      batteryLevel: 0.4,
      batteryState: BatteryState[stateName],
    });

    expect(await handheld.battery.getBatteryState()).toEqual({ level: 0.4, isCharging });
  });

  it('reports an unknown level as null', async () => {
    getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, batteryState: BatteryState.UNKNOWN });

    expect(await handheld.battery.getBatteryState()).toMatchObject({ level: null });
  });
});

describe('playHaptic', () => {
  it.each([
    ['keyPress', 'selectionAsync', []],
    ['threshold', 'impactAsync', ['medium']],
    ['success', 'notificationAsync', ['success']],
    ['error', 'notificationAsync', ['error']],
  ])('plays %s with %s', (kind, functionName, expectedArguments) => {
    Haptics[functionName].mockResolvedValue();

    handheld.playHaptic(kind);

    expect(Haptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('shareCsv', () => {
  it('shares a CSV file with the given name', async () => {
    await handheld.shareCsv('alerts.csv', 'location\r\n');

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/alerts\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('replaces an earlier export with the same name', async () => {
    await handheld.shareCsv('alerts.csv', 'location\r\nRoom 12 bathroom\r\n');

    await handheld.shareCsv('alerts.csv', 'location\r\nSalón\r\n');

    const [sharedUri] = shareAsync.mock.lastCall;
    expect(await new File(sharedUri).text()).toBe('location\r\nSalón\r\n');
  });
});

it('registers no push token', async () => {
  expect(await handheld.pushChannel.register()).toBeNull();
});

it("opens the app's system settings", async () => {
  await handheld.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
