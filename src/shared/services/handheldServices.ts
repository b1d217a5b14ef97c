import type { Priority } from '../../../domain/schemas/fields';
import type { Unsubscribe } from './backend';

/** After `denied` the system can still prompt. After `blocked` only system settings can grant. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** `warning` is loud (watchdog, Wi-Fi, shift ended). `status` is for reminders and outcomes. */
export type NotificationChannel = `priority${Priority}` | 'warning' | 'status';

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The alert that a tap opens. */
  alertId?: string;
  hasAcceptAction?: boolean;
}

export interface NotificationResponse {
  action: 'open' | 'accept';
  alertId: string;
}

/** Translated text that the operating system shows. */
export interface NotificationLabels {
  acceptAction: string;
  channelNames: Record<NotificationChannel, string>;
}

export interface NotificationService extends PermissionService {
  /** Creates or renames the channels and the Accept action. Call it before any other method. */
  registerChannels: (labels: NotificationLabels) => Promise<void>;
  /** Sounds and vibrates with the channel's pattern, also while the app is in the foreground. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** The operating system shows it after `delaySec`, even when the app is not running. */
  scheduleNotification: (notification: LocalNotification, delaySec: number) => Promise<void>;
  /** Removes the notification, whether it is shown or scheduled. */
  removeNotification: (id: string) => Promise<void>;
  removeAllNotifications: () => Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  onResponse: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}

/** The permission is the battery exemption on Android, and location on iOS. */
export interface BackgroundService extends PermissionService {
  /** Call it in the foreground. `title` and `body` fill Android's ongoing notification. */
  startExecution: (text: { title: string; body: string }) => Promise<void>;
  stopExecution: () => Promise<void>;
}

export interface SpeechService {
  /** Resolves when the utterance has ended. */
  speakText: (text: string, language: string) => Promise<void>;
}

/** On Wi-Fi, `ssid` is null when the operating system withholds it. */
export type WifiState = { isOnWifi: false } | { isOnWifi: true; ssid: string | null };

/** The permission is precise location, which both platforms require to read the SSID. */
export interface WifiService extends PermissionService {
  getWifiState: () => Promise<WifiState>;
}

export interface BatteryState {
  /** From 0 to 1, or null when the device does not report it. */
  level: number | null;
  isCharging: boolean;
}

export interface BatteryService {
  getBatteryState: () => Promise<BatteryState>;
}

export type HapticKind = 'keyPress' | 'threshold' | 'success' | 'error';

export interface PushMessage {
  alertId: string;
}

/** An optional second delivery path. The Firestore listener delivers every alert without it. */
export interface PushChannel {
  /** Resolves with the push token, or null when there is none. */
  register: () => Promise<string | null>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  ack: (alertId: string) => Promise<void>;
}

export interface HandheldServices {
  notifications: NotificationService;
  background: BackgroundService;
  speech: SpeechService;
  wifi: WifiService;
  battery: BatteryService;
  pushChannel: PushChannel;
  playHaptic: (kind: HapticKind) => void;
  /** Opens the system share sheet with `csv` as a UTF-8 file. */
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
