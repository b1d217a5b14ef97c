import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { AppServices } from '../appServices';
import type { Backend } from '../backend';
import type * as CameraModule from '../camera/qrScanner';
import type * as HandheldModule from '../handheld/createHandheldServices';
import { credentialStorage } from './credentialStorage';
import { deviceEvents } from './deviceEvents';
import { display } from './display';
import { tonePlayer } from './tonePlayer';

type PhoneServices = Pick<AppServices, 'qrScanner' | 'handheld'>;

/**
 * These modules throw on import on tvOS, where their native code is absent. They load with
 * `require` because background tasks must be defined before the entry module returns.
 */
function loadPhoneServices(): PhoneServices {
  /* eslint-disable @typescript-eslint/no-require-imports */
  const cameraModule: typeof CameraModule = require('../camera/qrScanner');
  const handheldModule: typeof HandheldModule = require('../handheld/createHandheldServices');
  /* eslint-enable @typescript-eslint/no-require-imports */
  return { qrScanner: cameraModule.qrScanner, handheld: handheldModule.createHandheldServices() };
}

export function createNativeServices(backend: Backend): AppServices {
  return {
    backend,
    credentialStorage,
    deviceEvents,
    tonePlayer,
    getDeviceLanguages: () => getLocales().map((locale) => locale.languageTag),
    display,
    ...(Platform.isTV ? { qrScanner: null, handheld: null } : loadPhoneServices()),
  };
}
