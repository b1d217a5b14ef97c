import { indexedDBLocalPersistence } from 'firebase/auth';

import { registerApp } from './src/registerApp';
import { createBrowserServices } from './src/shared/services/browser/createBrowserServices';
import { registerServiceWorker } from './src/shared/services/browser/serviceWorker';
import { createFirebaseBackend } from './src/shared/services/firebase/createFirebaseBackend';
import { readFirebaseConfig } from './src/shared/services/firebase/firebaseConfig';
import { initializeFirebase } from './src/shared/services/firebase/initializeFirebase';
import { logFailure } from './src/shared/utils/logFailure';

// First, so that a later release can still replace one that throws during start-up.
logFailure('registerServiceWorker', registerServiceWorker());

const config = readFirebaseConfig();
if (config) {
  const backend = createFirebaseBackend(initializeFirebase(config, indexedDBLocalPersistence));
  registerApp(createBrowserServices(backend));
} else {
  registerApp(null);
}
