import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// Android stops a `dataSync` service after 6 hours, which is shorter than a shift.
const SHIFT_SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse|location',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Receives calls for help from care-home residents during a staff shift',
      },
    },
  ],
};

/** Declares the types of the foreground service that react-native-background-actions starts. */
export const withShiftService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [...otherServices, SHIFT_SERVICE];
    return modConfig;
  });
