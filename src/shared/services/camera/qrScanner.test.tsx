import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import {
  BLOCKED_RESPONSE,
  DENIED_RESPONSE,
  GRANTED_RESPONSE,
  UNDETERMINED_RESPONSE,
} from '../../../../tests/support/permissionResponses';
import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

it('reports a camera on a phone or tablet', async () => {
  expect(await qrScanner.hasCamera()).toBe(true);
});

it.each([
  ['granted', GRANTED_RESPONSE],
  ['undetermined', UNDETERMINED_RESPONSE],
  ['denied', DENIED_RESPONSE],
  ['blocked', BLOCKED_RESPONSE],
])('reports the camera permission as %s', async (expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await qrScanner.getPermission()).toBe(expectedStatus);
});

it('returns the outcome of the permission prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);

  expect(await qrScanner.requestPermission()).toBe('denied');
});

it('passes the scanned text to the latest onScan', () => {
  const onScan = jest.fn();
  const { rerender } = render(<qrScanner.Preview onScan={jest.fn()} />);
  const [firstProps] = CameraView.mock.lastCall;
  rerender(<qrScanner.Preview onScan={onScan} />);

  firstProps.onBarcodeScanned({ data: 'scanned text' });

  expect(onScan).toHaveBeenCalledWith('scanned text');
});
