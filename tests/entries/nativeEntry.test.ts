jest.mock('expo-audio', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-GB' }],
}));
jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));
jest.mock('../../src/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('../../src/shared/services/firebase/createFirebaseBackend', () => ({
  createFirebaseBackend: jest.fn(),
}));
jest.mock('../../src/shared/services/firebase/initializeFirebase', () => ({
  initializeFirebase: jest.fn(),
}));

const PHONE_ONLY_MODULES = [
  '@react-native-community/netinfo',
  'expo-battery',
  'expo-camera',
  'expo-haptics',
  'expo-intent-launcher',
  'expo-location',
  'expo-notifications',
  'expo-sharing',
  'expo-speech',
  'expo-task-manager',
  'react-native-background-actions',
];

const FIREBASE_CONFIG = {
  apiKey: 'key',
  projectId: 'project',
  serverUrl: 'https://server.invalid',
};

/** A no-op function whose every property is itself, which stands in for any export. */
const STUB_MODULE = new Proxy(() => {}, { get: () => STUB_MODULE });

function loadEntry({ isTV, config = FIREBASE_CONFIG }) {
  jest.resetModules();
  const loadedModuleNames = [];
  for (const moduleName of PHONE_ONLY_MODULES) {
    jest.doMock(moduleName, () => {
      loadedModuleNames.push(moduleName);
      return STUB_MODULE;
    });
  }
  jest.doMock('../../src/shared/services/firebase/firebaseConfig', () => ({
    readFirebaseConfig: () => config,
  }));
  jest.spyOn(jest.requireActual('react-native').Platform, 'isTV', 'get').mockReturnValue(isTV);

  jest.requireActual('../../index');

  const [services] = jest.requireMock('../../src/registerApp').registerApp.mock.lastCall;
  return { services, loadedModuleNames };
}

it('loads no phone-only module on a TV', () => {
  const { loadedModuleNames } = loadEntry({ isTV: true });

  // The real registerApp imports every screen and monitor.
  jest.requireActual('../../src/registerApp');

  expect(loadedModuleNames).toEqual([]);
});

it('supplies no scanner and no handheld services on a TV', () => {
  const { services } = loadEntry({ isTV: true });

  expect(services).toMatchObject({ qrScanner: null, handheld: null });
});

it('loads every phone-only module on a phone', () => {
  const { loadedModuleNames } = loadEntry({ isTV: false });

  expect(loadedModuleNames.sort()).toEqual(PHONE_ONLY_MODULES);
});

it("supplies the device's languages in order of preference", () => {
  const { services } = loadEntry({ isTV: false });

  expect(services.getDeviceLanguages()).toEqual(['fr-CA', 'en-GB']);
});

it('supplies no services when the build has no Firebase configuration', () => {
  const { services } = loadEntry({ isTV: false, config: null });

  expect(services).toBeNull();
});
