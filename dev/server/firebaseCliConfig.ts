import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulatorConfig';
import { BUILD_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** The Firebase CLI's working directory. It holds the generated firebase.json and debug logs. */
export const CLI_DIRECTORY = path.join(BUILD_DIRECTORY, 'emulators');
export const FUNCTIONS_DIRECTORY = path.join(DEV_DIRECTORY, 'functions');

/** The CLI starts the hub, Tasks and Eventarc emulators along with the Functions emulator. */
export const SUITE_PORTS = { ...EMULATOR_PORTS, hub: 4400, tasks: 9499, eventarc: 9299 };

export const CLI_ENVIRONMENT = {
  // The default of 50 starts one worker process for each concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // In seconds. The default of 10 expires while Metro bundles on a 2-core machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Function discovery otherwise listens on a random port from 8000 to 9000, on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: CLI_DIRECTORY,
  // Separate CLI preferences: no Google login and no usage analytics.
  XDG_CONFIG_HOME: CLI_DIRECTORY,
  // No version checks for the CLI and for firebase-functions.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // The CLI always posts a start-up notice to a local port. Keep it within the suite.
  VSCODE_WEBHOOK_PORT: String(SUITE_PORTS.hub),
};

function writeJson(relativePath: string, value: object): void {
  const filePath = path.join(CLI_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

/** Writes a Firebase config that runs the dev functions entry, never the production one. */
export function writeCliConfig(): void {
  const addresses = Object.entries(SUITE_PORTS).map(([name, port]) => [
    name,
    { host: LOOPBACK_HOST, port },
  ]);
  writeJson('firebase.json', {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: path.relative(CLI_DIRECTORY, FUNCTIONS_DIRECTORY), runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(addresses),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // The CLI downloads its message of the day unless its preferences hold a recent one.
  writeJson('configstore/firebase-tools.json', { usage: false, motd: { fetched: Date.now() } });
}
