import type { ComponentType } from 'react';

import type { Priority } from '../../../domain/schemas/fields';
import type { Backend, Unsubscribe } from './backend';
import type { HandheldServices, PermissionService } from './handheldServices';

export interface CredentialStorage {
  /** Resolves with null when no credential is stored, and rejects on a read error. */
  getCredential: () => Promise<string | null>;
  saveCredential: (credential: string) => Promise<void>;
  deleteCredential: () => Promise<void>;
}

export interface DeviceEvents {
  /** The app returned to the foreground. */
  onForeground: (listener: () => void) => Unsubscribe;
  /** The network changed. This is a reason to test the connection, not its state. */
  onNetworkChange: (listener: () => void) => Unsubscribe;
}

export interface TonePlayer {
  /** Resolves when the tone has ended, or when a later tone has replaced it. */
  playTone: (priority: Priority) => Promise<void>;
}

export interface QrScanner extends PermissionService {
  hasCamera: () => Promise<boolean>;
  /** Fills its parent with the camera image. `onScan` repeats while a code stays in view. */
  Preview: ComponentType<{ onScan: (text: string) => void }>;
}

export interface DisplayServices {
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  /** True while the platform blocks audio until the user interacts with the app. */
  isSoundBlocked: () => Promise<boolean>;
  /** Null where the app always fills the screen. */
  toggleFullScreen: (() => Promise<void>) | null;
}

/** Everything that the app needs from outside. Each entry point supplies its own. */
export interface AppServices {
  backend: Backend;
  credentialStorage: CredentialStorage;
  deviceEvents: DeviceEvents;
  tonePlayer: TonePlayer;
  /** Returns the device's BCP 47 language tags, in order of preference. */
  getDeviceLanguages: () => string[];
  /** Null on a TV. */
  qrScanner: QrScanner | null;
  /** Null on a TV or desktop, which can only be provisioned as a display. */
  handheld: HandheldServices | null;
  display: DisplayServices;
}
