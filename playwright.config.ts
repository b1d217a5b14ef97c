import { defineConfig } from '@playwright/test';

import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST } from './dev/emulatorConfig';
import { METRO_PORT } from './dev/server/ports';
import { getChromiumLaunchOptions } from './tests/support/chromium';
import { EMULATOR_WORKER_COUNT } from './tests/support/workerCount';

// Also set here, so that `npx playwright test` works beside a running `npm run dev`.
Object.assign(process.env, EMULATOR_ENVIRONMENT);
process.env.BECKON_PREVIEW_URL ??= `http://${LOOPBACK_HOST}:${METRO_PORT}`;

export default defineConfig({
  fullyParallel: true,
  workers: EMULATOR_WORKER_COUNT,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.BECKON_PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // These store thousands of alerts, which slows every other listener on the emulator.
    { name: 'e2e-exclusive', testDir: 'tests/e2e', testMatch: '*.exclusive.ts' },
    // Without a GPU, the new-alert flash uses most of a core for each page.
    { name: 'e2e', testDir: 'tests/e2e', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 400_000 },
  ],
});
