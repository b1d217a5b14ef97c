import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import type { ServerState } from './fakeBackend';
import { advanceTime, startTestDevice, type TestDeviceOptions } from './testDevice';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Advances the fake clock and applies the renders that follow. */
export async function advanceAppTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
  // React Query notifies through a zero-delay timer, which an effect of that render may have set.
  await act(() => advanceTime(1));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceAppTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Renders the whole app on a test device. */
export async function renderApp({
  window,
  ...options
}: TestDeviceOptions & { window?: Partial<typeof PHONE_WINDOW> } = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const testDevice = await startTestDevice(options);
  render(<App services={testDevice.services} />);
  await advanceAppTime();

  async function updateServer(changes: Partial<ServerState>) {
    act(() => testDevice.server.updateState(changes));
    await advanceAppTime();
  }

  async function disconnectServer() {
    await act(testDevice.disconnectServer);
    await advanceAppTime();
  }

  return { ...testDevice, updateServer, disconnectServer };
}

/** A handler for a request that gets no reply during the test. */
export function createPendingPromise() {
  return new Promise<never>(() => {});
}
