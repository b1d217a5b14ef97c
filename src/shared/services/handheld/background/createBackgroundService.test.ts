import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { describePlatform } from '../../../../../tests/support/describePlatform';
import {
  BLOCKED_RESPONSE,
  GRANTED_RESPONSE,
} from '../../../../../tests/support/permissionResponses';
import { createBackgroundService } from './createBackgroundService';

let mockIsServiceRunning;
jest.mock('react-native-background-actions', () => ({
  isRunning: () => mockIsServiceRunning,
  start: jest.fn(async () => (mockIsServiceRunning = true)),
  stop: jest.fn(async () => (mockIsServiceRunning = false)),
  updateNotification: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.beckon.staff' }));
jest.mock('expo-battery');
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const TEXT = { title: 'On shift', body: 'Receiving alerts' };
let background;

beforeEach(() => {
  jest.clearAllMocks();
  mockIsServiceRunning = false;
  AppState.currentState = 'active';
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  background = createBackgroundService();
});

describePlatform('android', () => {
  function getStartedServiceTypes() {
    return BackgroundActions.start.mock.calls.map(([, options]) => options.foregroundServiceType);
  }

  it('starts with the location type when location is granted', async () => {
    await background.startExecution(TEXT);

    expect(getStartedServiceTypes()).toEqual([['specialUse', 'location']]);
  });

  it('starts without the location type when location is refused', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED_RESPONSE);

    await background.startExecution(TEXT);

    expect(getStartedServiceTypes()).toEqual([['specialUse']]);
  });

  it('starts without the location type from the background', async () => {
    AppState.currentState = 'background';

    await background.startExecution(TEXT);

    expect(getStartedServiceTypes()).toEqual([['specialUse']]);
  });

  it('starts once for concurrent calls', async () => {
    await Promise.all([background.startExecution(TEXT), background.startExecution(TEXT)]);

    expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
  });

  it('updates the text of the running service', async () => {
    await background.startExecution(TEXT);

    await background.startExecution({ title: 'En turno', body: 'Recibiendo alertas' });

    expect(BackgroundActions.updateNotification).toHaveBeenCalledWith({
      taskTitle: 'En turno',
      taskDesc: 'Recibiendo alertas',
    });
  });

  it('restarts when location is granted during the shift', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce(BLOCKED_RESPONSE);
    await background.startExecution(TEXT);

    await background.startExecution(TEXT);

    expect(getStartedServiceTypes()).toEqual([['specialUse'], ['specialUse', 'location']]);
  });

  it('repeats a start from the background once the app is in the foreground', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED_RESPONSE);
    AppState.currentState = 'background';
    await background.startExecution(TEXT);

    AppState.currentState = 'active';
    await background.startExecution(TEXT);

    expect(BackgroundActions.start).toHaveBeenCalledTimes(2);
  });

  it('never restarts from the background', async () => {
    await background.startExecution(TEXT);

    AppState.currentState = 'background';
    await background.startExecution(TEXT);

    expect(BackgroundActions.stop).not.toHaveBeenCalled();
  });

  it('stays stopped when a stop follows a pending start', async () => {
    await Promise.all([background.startExecution(TEXT), background.stopExecution()]);

    expect(BackgroundActions.isRunning()).toBe(false);
  });

  it('starts after an earlier start failed', async () => {
    BackgroundActions.start.mockRejectedValueOnce(new Error('start refused'));
    await expect(background.startExecution(TEXT)).rejects.toThrow('start refused');

    await background.startExecution(TEXT);

    expect(BackgroundActions.isRunning()).toBe(true);
  });

  it.each([
    [true, 'undetermined'],
    [false, 'granted'],
  ])('maps battery optimisation %s to %s', async (isEnabled, expectedStatus) => {
    isBatteryOptimizationEnabledAsync.mockResolvedValue(isEnabled);

    expect(await background.getPermission()).toBe(expectedStatus);
  });

  it('requests the battery exemption for this package', async () => {
    await background.requestPermission();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      { data: 'package:app.beckon.staff' },
    );
  });
});

describePlatform('ios', () => {
  it('starts continuous location updates for the defined task', async () => {
    await background.startExecution(TEXT);

    const [taskName] = defineTask.mock.lastCall;
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      accuracy: Location.Accuracy.Balanced,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  it('resolves without starting when location is refused', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED_RESPONSE);

    await background.startExecution(TEXT);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('stops location updates that have started', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await background.stopExecution();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('does not stop location updates that never started', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await background.stopExecution();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('requests when-in-use location as its permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    expect(await background.requestPermission()).toBe('granted');
  });
});
