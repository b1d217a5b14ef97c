import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the first file called `name` on PATH. */
function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidatePath) => existsSync(candidatePath));
}

export function checkEmulatorPrerequisites(): void {
  // macOS has a `java` stub on PATH that fails when no JDK is installed.
  if (spawnSync('java', ['-version'], { env: process.env }).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs it: install JDK 21.');
  }
  if (findExecutable('firebase') === undefined) {
    throw new Error('The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools');
  }
}

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome on PATH. Throws if there is none. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH must name an existing file; received "${configuredPath}"`);
  }
  const chromiumPath = configuredPath || CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (chromiumPath === undefined) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
