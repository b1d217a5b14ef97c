import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import englishText from '../assets/locales/en.json';
import { TONE_RHYTHMS } from '../assets/tones/rhythms';
import { withShiftService } from './withShiftService';

export const HANDHELD_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const withIosSettings: ConfigPlugin = (config) => ({
  ...config,
  locales: {
    en: './assets/locales/en.json',
    es: './assets/locales/es.json',
    fr: './assets/locales/fr.json',
  },
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      CFBundleAllowMixedLocalizations: true,
      UIBackgroundModes: ['audio', 'location'],
      // iPhone only. supportsTablet gives the iPad every orientation.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.developer.networking.wifi-info': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
});

/** Configures the build for phones and tablets. */
export const withHandheldTarget: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosSettings,
    withShiftService,
    [AndroidConfig.Permissions.withPermissions, HANDHELD_PERMISSIONS],
    [
      'expo-camera',
      {
        cameraPermission: englishText.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishText.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: config.primaryColor,
        sounds: Object.keys(TONE_RHYTHMS).map((toneName) => `./assets/tones/${toneName}.wav`),
      },
    ],
  ]);
