import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { QrScanner } from '../appServices';
import { toPermissionStatus } from '../permissionStatus';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function Preview({ onScan }: { onScan: (text: string) => void }): ReactElement {
  // In a browser, expo-camera keeps calling the onBarcodeScanned of the first render.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  }, [onScan]);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => latestOnScan.current(data)}
    />
  );
}

/** expo-camera lists cameras only in a browser. A phone or tablet is assumed to have one. */
async function hasCamera(): Promise<boolean> {
  return Platform.OS === 'web' ? CameraView.isAvailableAsync() : true;
}

export const qrScanner: QrScanner = {
  hasCamera,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Preview,
};
