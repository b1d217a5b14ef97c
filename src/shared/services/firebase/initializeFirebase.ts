import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import type { FirebaseConfig } from './firebaseConfig';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  serverUrl: string;
}

export function initializeFirebase(
  { apiKey, projectId, serverUrl }: FirebaseConfig,
  authPersistence: Persistence,
): FirebaseClients {
  const app = initializeApp({ apiKey, projectId });
  // The default cache keeps up to 40 MB of documents that no listener uses, such as resolved alerts.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app),
    serverUrl,
  };
}
