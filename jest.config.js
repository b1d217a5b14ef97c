const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  'firebase',
  '@firebase',
  'react-error-boundary',
];

// It imports no React Native module, so its tests run once, in Node.
const FIREBASE_DIRECTORY = 'src/shared/services/firebase';

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: { '\\.ts$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
  };
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests/entries}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', FIREBASE_DIRECTORY],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAppTests.ts'],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['domain', 'functions/src', 'scripts', 'dev', FIREBASE_DIRECTORY]),
    createNodeProject('emulator', ['tests/rules', 'tests/functions', 'tests/admin']),
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
