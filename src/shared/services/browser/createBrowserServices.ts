import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import qrDecoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import type { AppServices } from '../appServices';
import type { Backend } from '../backend';
import { qrScanner } from '../camera/qrScanner';
import { createBrowserAudio } from './createBrowserAudio';
import { credentialStorage } from './credentialStorage';
import { deviceEvents } from './deviceEvents';
import { keepScreenAwake, toggleFullScreen } from './screen';

export function createBrowserServices(backend: Backend): AppServices {
  // Without locateFile, expo-camera downloads its QR decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(qrDecoderAsset).uri } });
  const { playTone, isSoundBlocked } = createBrowserAudio();

  return {
    backend,
    credentialStorage,
    deviceEvents,
    tonePlayer: { playTone },
    getDeviceLanguages: () => [...navigator.languages],
    qrScanner,
    handheld: null,
    display: {
      keepScreenAwake,
      isSoundBlocked,
      toggleFullScreen: document.fullscreenEnabled ? toggleFullScreen : null,
    },
  };
}
