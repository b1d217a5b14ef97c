import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, and local notifications do not need it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager always adds the `fetch` background mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    const modes = ((infoPlist.UIBackgroundModes ?? []) as string[]).filter(
      (mode) => mode !== 'fetch',
    );
    if (modes.length > 0) {
      infoPlist.UIBackgroundModes = modes;
    } else {
      delete infoPlist.UIBackgroundModes;
    }
    return modConfig;
  });

export const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
