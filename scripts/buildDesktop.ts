// Exports index.web.ts as an installable web app that starts offline.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { readFirebaseConfig } from '../src/shared/services/firebase/firebaseConfig';

const OUTPUT_DIRECTORY = 'dist/desktop';
const MAX_CACHED_FILE_BYTES = 20 * 1024 * 1024;

/** Boards update themselves, so a release without its configuration would disable all of them. */
function loadConfiguration(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  if (!readFirebaseConfig()) {
    throw new Error(
      'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID and EXPO_PUBLIC_SERVER_URL ' +
        '(an absolute URL) must be set in the environment or in .env; see .env.example',
    );
  }
}

function exportWebApp(): void {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    stdio: 'inherit',
  });
}

async function generateServiceWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, under which Expo exports the fonts and the QR decoder.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A board's window never closes, so a new release must not wait for that.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) {
    throw new Error(`The precache manifest is incomplete: ${warnings.join('; ')}`);
  }
  console.log(`${OUTPUT_DIRECTORY} precaches ${count} files (${(size / 1e6).toFixed(1)} MB).`);
}

async function buildDesktop(): Promise<void> {
  loadConfiguration();
  exportWebApp();
  await generateServiceWorker();
}

buildDesktop().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
