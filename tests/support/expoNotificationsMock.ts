// jest-expo has no mock of the Android-only native modules that expo-notifications imports.

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5 };
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 };
export const AndroidNotificationPriority = { MAX: 'max' };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelsAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const registerTaskAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
