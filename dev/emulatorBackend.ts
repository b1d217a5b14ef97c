import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import type { Backend } from '../src/shared/services/backend';
import { createFirebaseBackend } from '../src/shared/services/firebase/createFirebaseBackend';
import { initializeFirebase } from '../src/shared/services/firebase/initializeFirebase';
import { EMULATOR_PORTS, getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID } from './emulatorConfig';

const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;

export function createEmulatorBackend(
  authPersistence: Persistence,
  firestoreHost: string = EMULATOR_HOST,
  firestorePort: number = EMULATOR_PORTS.firestore,
): Backend {
  const config = {
    apiKey: 'emulator-api-key',
    projectId: PROJECT_ID,
    serverUrl: getFunctionsUrl(EMULATOR_HOST),
  };
  const clients = initializeFirebase(config, authPersistence);
  connectAuthEmulator(clients.auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, firestoreHost, firestorePort);
  return createFirebaseBackend(clients);
}
