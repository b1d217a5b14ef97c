import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import { withOptionalHardware } from './withOptionalHardware';
import { withoutUnusedIosCapabilities } from './withoutUnusedIosCapabilities';

// The project template or a library declares these, and Beckon uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const withIcons: ConfigPlugin = (config) => ({
  ...config,
  icon: './assets/images/icon.png',
  android: {
    ...config.android,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  web: { ...config.web, favicon: './assets/images/favicon.png' },
});

/** The settings that handheld and TV builds have in common. */
export const withSharedSettings: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Mods run in reverse order of registration, so this one sees what every other plugin added.
    withoutUnusedIosCapabilities,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withOptionalHardware,
    withIcons,
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 112,
        backgroundColor: config.backgroundColor,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ]);
