export const PROJECT_ID = 'demo-beckon';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PIN_PEPPER = 'dev-pin-pepper';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;
}

/**
 * Variables for every emulator, seed and test process. They point the Admin SDK at the emulators
 * and stop Google's auth library from requesting the cloud metadata address.
 */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
};
