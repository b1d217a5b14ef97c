import { indexedDBLocalPersistence } from 'firebase/auth';

import { registerApp } from '../src/registerApp';
import type { CredentialStorage } from '../src/shared/services/appServices';
import { createBrowserServices } from '../src/shared/services/browser/createBrowserServices';
import { createEmulatorBackend } from './emulatorBackend';
import { EMULATOR_PORTS } from './emulatorConfig';
import { mountPreviewPhone } from './preview/mountPreviewPhone';

// URL parameters:
//   device=display         previews a board in place of a phone
//   credential=…           starts as a device that is already registered
//   firestorePort=…        reaches Firestore through a proxy on this port
//   configuration=missing  previews a build without Firebase settings
const parameters = new URLSearchParams(location.search);

/** A credential other than the stored one means another device, so the stored state is cleared. */
async function applyCredential(
  storage: CredentialStorage,
  credential: string | null,
): Promise<void> {
  if (credential && credential !== (await storage.getCredential())) {
    localStorage.clear();
    await storage.saveCredential(credential);
  }
}

async function startPreview(): Promise<void> {
  // A browser allows six connections to a host, so each device uses its page's own host name.
  const firestorePort = Number(parameters.get('firestorePort') ?? EMULATOR_PORTS.firestore);
  const backend = createEmulatorBackend(
    indexedDBLocalPersistence,
    location.hostname,
    firestorePort,
  );
  const services = createBrowserServices(backend);
  await applyCredential(services.credentialStorage, parameters.get('credential'));

  const isDisplay = parameters.get('device') === 'display';
  registerApp(isDisplay ? services : { ...services, handheld: mountPreviewPhone() });
}

if (parameters.get('configuration') === 'missing') {
  registerApp(null);
} else {
  void startPreview();
}
