import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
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
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    serverUrl,
  };
}
