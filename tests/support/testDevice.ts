import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakePhone, type FakePhoneState } from '../../dev/fakePhone';
import { createListenerSet } from '../../dev/listenerSet';
import type { Priority } from '../../domain/schemas/fields';
import type { Shift } from '../../domain/schemas/shift';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
} from '../../src/monitors/connection/heartbeat';
import { startShift } from '../../src/monitors/session/sessionActions';
import { startMonitors } from '../../src/monitors/startMonitors';
import type { AppServices } from '../../src/shared/services/appServices';
import { queryClient } from '../../src/shared/services/queryClient';
import { resetShiftStores, resetSiteStores } from '../../src/store/lifecycle';
import { useConnectionStore } from '../../src/store/useConnectionStore';
import { useDeviceCheckStore } from '../../src/store/useDeviceCheckStore';
import { useSessionStore } from '../../src/store/useSessionStore';
import { hideToast } from '../../src/store/useToastStore';
import { buildDevice, buildShift, buildSite, NOW, ZONE_A, ZONE_B } from './builders';
import { buildCustomToken, createFakeBackend, type ServerState } from './fakeBackend';

export interface TestDeviceOptions extends Partial<Omit<ServerState, 'shifts'>> {
  isProvisioned?: boolean;
  /** This device's open shift. The default is a carer's, or null on a display. */
  shift?: Shift | null;
  otherShifts?: Shift[];
  phone?: Partial<FakePhoneState>;
  services?: Partial<AppServices>;
}

let stopMonitors: (() => void) | undefined;
let warningSpy: jest.SpyInstance | undefined;

/** Advances the fake clock and runs the promises that settle meanwhile. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Replaces `console.warn` with a mock until the test ends. */
export function captureWarnings() {
  warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  return warningSpy;
}

/** Runs the real monitors and stores on a fake backend and a fake phone, with no React tree. */
export async function startTestDevice(options: TestDeviceOptions = {}) {
  const {
    isProvisioned = true,
    device = buildDevice(),
    shift = isProvisioned && device.kind === 'handheld' ? buildShift() : null,
    otherShifts = [],
    phone: phoneState = {},
    services: serviceOverrides,
    ...serverState
  } = options;

  const server = createFakeBackend({
    site: buildSite(),
    zones: [ZONE_A, ZONE_B],
    locations: [],
    device,
    shifts: shift ? [shift, ...otherShifts] : otherShifts,
    alerts: [],
    events: [],
    assistanceRequests: [],
    leaderboard: [],
    lastSeenAt: null,
    clockOffsetMs: 0,
    isReachable: true,
    ...serverState,
  });
  const phone = createFakePhone();
  phone.setState(phoneState);
  const foregroundListeners = createListenerSet();
  const networkListeners = createListenerSet();
  const playedTones: Priority[] = [];
  let credential = isProvisioned ? 'test-credential' : null;

  const services: AppServices = {
    backend: server.backend,
    credentialStorage: {
      getCredential: async () => credential,
      saveCredential: async (newCredential) => {
        credential = newCredential;
      },
      deleteCredential: async () => {
        credential = null;
      },
    },
    deviceEvents: {
      onForeground: foregroundListeners.addListener,
      onNetworkChange: networkListeners.addListener,
    },
    tonePlayer: {
      playTone: async (priority) => {
        playedTones.push(priority);
      },
    },
    getDeviceLanguages: () => ['en-GB'],
    qrScanner: null,
    handheld: device.kind === 'handheld' ? phone.services : null,
    display: {
      keepScreenAwake: () => () => {},
      isSoundBlocked: async () => false,
      toggleFullScreen: null,
    },
    ...serviceOverrides,
  };

  if (isProvisioned) {
    useSessionStore.setState({ device, shift });
    await server.backend.auth.signIn(buildCustomToken(device, shift));
  }

  async function launchApp() {
    stopMonitors = await startMonitors(services);
    await advanceTime();
  }

  /** Ends the process as a crash does: storage and notifications stay, and no cleanup runs. */
  async function terminateApp() {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const cleanupSpies = [
      jest.spyOn(phone.services.notifications, 'removeNotification').mockResolvedValue(),
      jest.spyOn(phone.services.notifications, 'removeAllNotifications').mockResolvedValue(),
    ];
    await resetTestDevice();
    cleanupSpies.forEach((spy) => spy.mockRestore());
    await AsyncStorage.multiSet(storedEntries as [string, string][]);
  }

  async function updateServer(changes: Partial<ServerState>) {
    server.updateState(changes);
    await advanceTime();
  }

  /** Makes the server unreachable and waits until the heartbeat has timed out. */
  async function disconnectServer() {
    await updateServer({ isReachable: false });
    await advanceTime(HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS);
  }

  async function signInStaff(newShift: Shift) {
    server.handlers.signInWithPin = () => {
      server.updateState({ shifts: [...server.getState().shifts, newShift] });
      const customToken = buildCustomToken(device, newShift);
      return { ok: true, customToken, shiftId: newShift.id, shift: newShift };
    };
    await startShift(services, '1234');
    await advanceTime();
  }

  await launchApp();

  return {
    server,
    phone,
    services,
    playedTones,
    emitForeground: foregroundListeners.emitValue,
    emitNetworkChange: networkListeners.emitValue,
    launchApp,
    terminateApp,
    updateServer,
    disconnectServer,
    signInStaff,
    getShownNotifications: () => phone.getState().shownNotifications,
    getNotificationLog: () => phone.getState().notificationLog,
  };
}

async function resetTestDevice() {
  stopMonitors?.();
  stopMonitors = undefined;
  resetShiftStores();
  resetSiteStores();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useDeviceCheckStore.setState(useDeviceCheckStore.getInitialState());
  hideToast();
  queryClient.clear();
  await AsyncStorage.clear();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(async () => {
  await resetTestDevice();
  jest.clearAllTimers();
  warningSpy?.mockRestore();
  warningSpy = undefined;
});
