import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

import { HANDHELD_PERMISSIONS } from './withHandheldTarget';

const IMAGE_DIRECTORY = './assets/images/tv';

const withLandscapeActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:screenOrientation'] = 'landscape';
    return modConfig;
  });

/** Prebuild always applies the camera and location plugins, and a TV prompts for neither. */
const withoutUsageDescriptions: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    for (const key of Object.keys(modConfig.modResults)) {
      if (key.endsWith('UsageDescription')) {
        delete modConfig.modResults[key];
      }
    }
    return modConfig;
  });

/** Configures the build for Android TV and Apple TV. Autolinking skips pods without tvOS support. */
export const withTvTarget: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Registered before config-tv so that it runs after config-tv has removed the orientation.
    withLandscapeActivity,
    withoutUsageDescriptions,
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      [...HANDHELD_PERMISSIONS, 'android.permission.RECORD_AUDIO'],
    ],
    [
      '@react-native-tvos/config-tv',
      {
        androidTVRequired: true,
        androidTVBanner: `${IMAGE_DIRECTORY}/android-banner.png`,
        appleTVImages: {
          icon: `${IMAGE_DIRECTORY}/apple-icon.png`,
          iconSmall: `${IMAGE_DIRECTORY}/apple-icon-small.png`,
          iconSmall2x: `${IMAGE_DIRECTORY}/apple-icon-small-2x.png`,
          topShelf: `${IMAGE_DIRECTORY}/apple-top-shelf.png`,
          topShelf2x: `${IMAGE_DIRECTORY}/apple-top-shelf-2x.png`,
          topShelfWide: `${IMAGE_DIRECTORY}/apple-top-shelf-wide.png`,
          topShelfWide2x: `${IMAGE_DIRECTORY}/apple-top-shelf-wide-2x.png`,
        },
      },
    ],
  ]);
