import { createStore, type StoreApi } from 'zustand';

import type {
  BatteryState,
  HandheldServices,
  HapticKind,
  LocalNotification,
  NotificationResponse,
  NotificationService,
  PermissionService,
  PermissionStatus,
  WifiState,
} from '../src/shared/services/handheldServices';
import type { PermissionName } from '../src/store/useDeviceCheckStore';
import { createFakePushChannel, type FakePushChannel } from './fakePushChannel';

export interface FakePhoneState {
  // What the phone reports.
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionStatus;
  wifiState: WifiState;
  battery: BatteryState;

  // What the app has done.
  shownNotifications: LocalNotification[];
  /** Every notification that has been shown, oldest first. */
  notificationLog: LocalNotification[];
  utterances: { text: string; language: string }[];
  haptics: HapticKind[];
  isRunningInBackground: boolean;
  hasOpenedSystemSettings: boolean;
  sharedFile: { fileName: string; csv: string } | null;
}

/** An in-memory phone, for the browser preview and for tests. */
export interface FakePhone extends StoreApi<FakePhoneState> {
  services: HandheldServices & { pushChannel: FakePushChannel };
  respondToNotification: (response: NotificationResponse) => void;
}

const INITIAL_STATE: FakePhoneState = {
  permissions: { notifications: 'granted', background: 'granted', wifi: 'granted' },
  promptAnswer: 'granted',
  wifiState: { isOnWifi: true, ssid: 'WillowCourt-Staff' },
  battery: { level: 0.82, isCharging: false },
  shownNotifications: [],
  notificationLog: [],
  utterances: [],
  haptics: [],
  isRunningInBackground: false,
  hasOpenedSystemSettings: false,
  sharedFile: null,
};

function createPermissionService(
  store: StoreApi<FakePhoneState>,
  name: PermissionName,
): PermissionService {
  return {
    getPermission: async () => store.getState().permissions[name],
    requestPermission: async () => {
      const { permissions, promptAnswer } = store.getState();
      store.setState({ permissions: { ...permissions, [name]: promptAnswer } });
      return promptAnswer;
    },
  };
}

function createNotificationService(
  store: StoreApi<FakePhoneState>,
  onResponse: NotificationService['onResponse'],
): NotificationService {
  const timersById = new Map<string, ReturnType<typeof setTimeout>>();

  function removeNotification(id: string): void {
    clearTimeout(timersById.get(id));
    store.setState((state) => ({
      shownNotifications: state.shownNotifications.filter((notification) => notification.id !== id),
    }));
  }

  function showNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    store.setState((state) => ({
      shownNotifications: [...state.shownNotifications, notification],
      notificationLog: [...state.notificationLog, notification],
    }));
  }

  return {
    ...createPermissionService(store, 'notifications'),
    registerChannels: async () => {},
    showNotification: async (notification) => showNotification(notification),
    scheduleNotification: async (notification, delaySec) => {
      removeNotification(notification.id);
      timersById.set(
        notification.id,
        setTimeout(() => showNotification(notification), delaySec * 1000),
      );
    },
    removeNotification: async (id) => removeNotification(id),
    removeAllNotifications: async () => {
      timersById.forEach((timer) => clearTimeout(timer));
      store.setState({ shownNotifications: [] });
    },
    onResponse,
  };
}

interface ResponseSource extends Pick<NotificationService, 'onResponse'> {
  emitResponse: (response: NotificationResponse) => void;
}

/** Like the operating system, keeps the last unhandled response for the next listener. */
function createResponseSource(): ResponseSource {
  let currentListener: ResponseSource['emitResponse'] | null = null;
  let unhandledResponse: NotificationResponse | null = null;

  function emitResponse(response: NotificationResponse): void {
    unhandledResponse = currentListener ? null : response;
    currentListener?.(response);
  }

  return {
    emitResponse,
    onResponse: (listener) => {
      currentListener = listener;
      if (unhandledResponse) {
        emitResponse(unhandledResponse);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}

export function createFakePhone(): FakePhone {
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;
  const { emitResponse, onResponse } = createResponseSource();
  return {
    ...store,
    respondToNotification: emitResponse,
    services: {
      notifications: createNotificationService(store, onResponse),
      background: {
        ...createPermissionService(store, 'background'),
        startExecution: async () => setState({ isRunningInBackground: true }),
        stopExecution: async () => setState({ isRunningInBackground: false }),
      },
      speech: {
        speakText: async (text, language) =>
          setState({ utterances: [...getState().utterances, { text, language }] }),
      },
      wifi: {
        ...createPermissionService(store, 'wifi'),
        getWifiState: async () => getState().wifiState,
      },
      battery: { getBatteryState: async () => getState().battery },
      pushChannel: createFakePushChannel(),
      playHaptic: (kind) => setState({ haptics: [...getState().haptics, kind] }),
      shareCsv: async (fileName, csv) => setState({ sharedFile: { fileName, csv } }),
      openSystemSettings: async () => setState({ hasOpenedSystemSettings: true }),
    },
  };
}
