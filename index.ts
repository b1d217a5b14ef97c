import { registerApp } from './src/registerApp';
import { createFirebaseBackend } from './src/shared/services/firebase/createFirebaseBackend';
import { readFirebaseConfig } from './src/shared/services/firebase/firebaseConfig';
import { initializeFirebase } from './src/shared/services/firebase/initializeFirebase';
import { authPersistence } from './src/shared/services/native/authPersistence';
import { createNativeServices } from './src/shared/services/native/createNativeServices';

const config = readFirebaseConfig();
if (config) {
  const backend = createFirebaseBackend(initializeFirebase(config, authPersistence));
  registerApp(createNativeServices(backend));
} else {
  registerApp(null);
}
