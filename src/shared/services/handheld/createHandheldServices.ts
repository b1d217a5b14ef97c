import { Linking } from 'react-native';

import type { HandheldServices } from '../handheldServices';
import { createBackgroundService } from './background/createBackgroundService';
import { getBatteryState } from './battery';
import { createWifiService } from './createWifiService';
import { playHaptic } from './haptics';
import { createNotificationService } from './notifications/createNotificationService';
import { pushChannel } from './pushChannel';
import { shareCsv } from './shareCsv';
import { speakText } from './speech';

export function createHandheldServices(): HandheldServices {
  return {
    notifications: createNotificationService(),
    background: createBackgroundService(),
    speech: { speakText },
    wifi: createWifiService(),
    battery: { getBatteryState },
    pushChannel,
    playHaptic,
    shareCsv,
    openSystemSettings: () => Linking.openSettings(),
  };
}
