import { availableParallelism } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../emulatorConfig';
import { runProcess, startServerProcess } from './childProcesses';
import { BUILD_DIRECTORY, DEV_DIRECTORY, EXPO_LOG_PATH } from './paths';
import { METRO_PORT } from './ports';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function getExpoEnvironment(emulatorHost: string): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
    REACT_NATIVE_PACKAGER_HOSTNAME: emulatorHost,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // No Bonjour announcement, and no download of the standalone debugger.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Expo otherwise generates dev/tsconfig.json, which would shadow the root one.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
  };
}

/** Requests the page's script, so that the first browser does not wait for the first build. */
async function buildWebBundle(): Promise<void> {
  const pageUrl = `http://${LOOPBACK_HOST}:${METRO_PORT}/`;
  const html = await (await fetch(pageUrl, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="(\/[^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`The page at ${pageUrl} has no script element. See ${EXPO_LOG_PATH}`);
  }
  const response = await fetch(new URL(bundlePath, pageUrl));
  await response.arrayBuffer();
  if (!response.ok) {
    // Not fatal: Metro rebuilds once the source is fixed.
    console.warn(`The web bundle failed with HTTP ${response.status}. See ${EXPO_LOG_PATH}`);
  }
}

/** Serves the dev entry on loopback, for browsers and development builds. */
export async function startExpo(emulatorHost: string): Promise<void> {
  await startServerProcess({
    name: 'Expo',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', DEV_DIRECTORY, '--localhost', '--port', String(METRO_PORT)],
    environment: getExpoEnvironment(emulatorHost),
    logPath: EXPO_LOG_PATH,
    readyText: 'Waiting on',
  });
  await buildWebBundle();
}

/** Exports the dev web entry as static files. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  // Metro's default is a single worker on a 2-core machine.
  const options = ['--platform', 'web', '--max-workers', String(availableParallelism())];
  await runProcess({
    name: 'expo export',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'export', ...options, '--output-dir', outputDirectory, DEV_DIRECTORY],
    environment: getExpoEnvironment(LOOPBACK_HOST),
    logPath: path.join(BUILD_DIRECTORY, 'logs/export.log'),
  });
}
