import express from 'express';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '../emulatorConfig';
import { runProcess } from './childProcesses';
import { checkEmulatorsCanStart, startEmulators } from './emulators';
import { exportPreview } from './expo';
import { BUILD_DIRECTORY, EMULATOR_LOG_PATH } from './paths';
import { bindServer } from './ports';
import { findChromium } from './prerequisites';
import { warmMainFunctions } from './warmMainFunctions';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

/** Exports the dev web entry and serves it on a free loopback port. Returns its URL. */
async function startPreview(): Promise<string> {
  await exportPreview(PREVIEW_DIRECTORY);
  const server = createServer(express().use(express.static(PREVIEW_DIRECTORY)));
  return `http://${LOOPBACK_HOST}:${await bindServer(server, 0)}`;
}

/**
 * Starts the preview and the emulators, with no seed and no `reconcileSites` loop. Call it inside
 * `runTask`, which stops them.
 */
export async function startTestServices(): Promise<{ previewUrl: string }> {
  findChromium();
  await checkEmulatorsCanStart();
  console.log(`Starting the emulators and building the preview. Log: ${EMULATOR_LOG_PATH}`);
  const [previewUrl] = await Promise.all([
    startPreview(),
    startEmulators({ shouldWatch: false }).then(warmMainFunctions),
  ]);
  return { previewUrl };
}

/** Runs one project of playwright.config.ts. `extraArgs` go to the Playwright CLI. */
export async function runPlaywright(
  projectName: 'e2e-exclusive' | 'e2e' | 'screenshots',
  previewUrl: string,
  extraArgs: string[],
): Promise<void> {
  await runProcess({
    name: 'Playwright',
    command: process.execPath,
    args: [
      require.resolve('@playwright/test/cli'),
      'test',
      `--project=${projectName}`,
      ...extraArgs,
    ],
    environment: { BECKON_PREVIEW_URL: previewUrl },
  });
}
