import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { buildDevice } from '../../../tests/support/builders';
import { describePlatform } from '../../../tests/support/describePlatform';
import {
  advanceAppTime,
  createPendingPromise,
  pressButton,
  renderApp,
} from '../../../tests/support/renderApp';
import type { QrScanner } from '../../shared/services/appServices';
import type { PermissionStatus } from '../../shared/services/handheldServices';

const NOT_RECOGNISED = 'Code not recognised. Ask your administrator for a new one.';
const PAYLOAD = {
  siteId: 'site-1',
  provisioningToken: '7K2M9QXA4TBD',
  serverUrl: 'https://functions.example',
};
const REGISTRATION = {
  ok: true,
  deviceId: 'device-1',
  deviceCredential: 'new-credential',
  siteId: 'site-1',
  deviceKind: 'handheld',
} as const;

function renderWithCamera(permission: PermissionStatus = 'granted') {
  const qrScanner: QrScanner = {
    hasCamera: async () => true,
    getPermission: async () => permission,
    requestPermission: async () => 'granted',
    Preview: () => <Text testID="camera" />,
  };
  return renderApp({ isProvisioned: false, services: { qrScanner } });
}

async function scanCode(text: string) {
  fireEvent(screen.getByTestId('camera', { includeHiddenElements: true }), 'scan', text);
  await advanceAppTime();
}

async function submitTypedCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Set-up code'), text);
  await pressButton('Set up device');
}

describe('camera permission', () => {
  it('explains the camera before the system prompt', async () => {
    await renderWithCamera('undetermined');

    expect(screen.getByText('Beckon uses the camera only to read the QR code.')).toBeVisible();
  });

  it('starts scanning when a retry grants the permission', async () => {
    await renderWithCamera('denied');

    await pressButton('Try again');

    expect(screen.getByText(/Scan the QR code from your administrator/)).toBeVisible();
  });

  it('opens system settings when the camera is blocked', async () => {
    const { phone } = await renderWithCamera('blocked');

    await pressButton('Open settings');

    expect(phone.getState().hasOpenedSystemSettings).toBe(true);
  });
});

describe('scanned code', () => {
  it('opens the Zone Picker after registration', async () => {
    const { server } = await renderWithCamera();
    server.handlers.registerDevice = () => REGISTRATION;

    await scanCode(JSON.stringify(PAYLOAD));

    expect(screen.getByText('Maple Wing')).toBeVisible();
  });

  it('registers once while the code stays in view', async () => {
    const { server } = await renderWithCamera();
    server.handlers.registerDevice = () => ({ ok: false, reason: 'invalidProvisioningToken' });

    await scanCode(JSON.stringify(PAYLOAD));
    await scanCode(JSON.stringify(PAYLOAD));

    expect(server.getRequests('registerDevice')).toHaveLength(1);
  });

  it.each([
    [
      'a code for another server',
      JSON.stringify({ ...PAYLOAD, serverUrl: 'https://other.example' }),
    ],
    ['a code that is not JSON', 'https://menu.example'],
    ['JSON of another shape', '[1, 2]'],
  ])('refuses %s without a request', async (_, text) => {
    const { server } = await renderWithCamera();

    await scanCode(text);

    expect(screen.getByText(NOT_RECOGNISED)).toBeVisible();
    expect(server.getRequests('registerDevice')).toEqual([]);
  });
});

describe('typed code', () => {
  it('is offered beside the camera', async () => {
    await renderWithCamera();

    await pressButton('Enter the code instead');

    expect(screen.getByLabelText('Set-up code')).toBeVisible();
  });

  describePlatform('android', () => {
    it('returns to the camera on the back button', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderWithCamera();
      await pressButton('Enter the code instead');
      const [, handleBackPress] = addEventListener.mock.lastCall!;

      act(() => void handleBackPress());

      expect(screen.getByTestId('camera', { includeHiddenElements: true })).toBeOnTheScreen();
    });
  });

  it('ignores case, spaces and hyphens', async () => {
    const { server } = await renderApp({ isProvisioned: false });
    server.handlers.registerDevice = () => REGISTRATION;

    await submitTypedCode(' 7k2m-9qxa 4tbd ');

    expect(server.getRequests('registerDevice')).toMatchObject([
      { provisioningToken: '7K2M9QXA4TBD' },
    ]);
  });

  it('states the length of a complete code', async () => {
    await renderApp({ isProvisioned: false });

    await submitTypedCode('7K2M');

    expect(screen.getByText('The code has 12 letters and numbers.')).toBeVisible();
  });

  it('shows progress while registering', async () => {
    const { server } = await renderApp({ isProvisioned: false });
    server.handlers.registerDevice = createPendingPromise;

    await submitTypedCode(PAYLOAD.provisioningToken);

    expect(screen.getByRole('button', { name: 'Setting up…' })).toBeBusy();
  });

  it('stores no credential for a code that the server refuses', async () => {
    const { server, services } = await renderApp({ isProvisioned: false });
    server.handlers.registerDevice = () => ({ ok: false, reason: 'invalidProvisioningToken' });

    await submitTypedCode(PAYLOAD.provisioningToken);

    expect(screen.getByText(NOT_RECOGNISED)).toBeVisible();
    expect(await services.credentialStorage.getCredential()).toBeNull();
  });

  it('asks for a display code when a display is given a handheld code', async () => {
    const { server } = await renderApp({
      isProvisioned: false,
      device: buildDevice({ kind: 'display' }),
    });
    server.handlers.registerDevice = () => ({ ok: false, reason: 'deviceKindMismatch' });

    await submitTypedCode(PAYLOAD.provisioningToken);

    expect(screen.getByText(/Ask your administrator for a display code/)).toBeVisible();
  });

  it('keeps the code when the server is unreachable', async () => {
    await renderApp({ isProvisioned: false, isReachable: false });

    await submitTypedCode(PAYLOAD.provisioningToken);

    expect(screen.getByText("Can't reach server")).toBeVisible();
    expect(screen.getByLabelText('Set-up code')).toHaveDisplayValue(PAYLOAD.provisioningToken);
  });
});
