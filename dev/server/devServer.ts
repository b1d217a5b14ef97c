import { initializeApp } from 'firebase-admin/app';

import { getFunctionsUrl, PROJECT_ID } from '../emulatorConfig';
import { startSimulatedColleagues } from '../seed/colleagues';
import { seedConfiguration, seedHistory } from '../seed/seedSite';
import { SITE } from '../seed/site';
import { postJson } from './apiClient';
import { startEmulators } from './emulators';
import { repeatJob } from './lifecycle';
import { EMULATOR_LOG_PATH } from './paths';
import { warmMainFunctions } from './warmMainFunctions';

const RECONCILE_INTERVAL_MS = 5_000;

/** The emulator never fires a schedule. It serves the function under its name with a "-0" suffix. */
async function invokeReconcileSites(): Promise<void> {
  const response = await postJson(`${getFunctionsUrl()}/reconcileSites-0`, {});
  await response.text();
}

/** Starts the emulators, seeds them, and runs `reconcileSites` and the colleagues' heartbeats. */
export async function startDevServer(): Promise<void> {
  console.log(`Starting the Firebase emulators. Log: ${EMULATOR_LOG_PATH}`);
  await startEmulators({ shouldWatch: true });

  console.log(`Emulators ready. Seeding ${SITE.name}.`);
  initializeApp({ projectId: PROJECT_ID });
  await Promise.all([warmMainFunctions(), seedConfiguration().then(seedHistory)]);
  await startSimulatedColleagues();
  void repeatJob('reconcileSites', RECONCILE_INTERVAL_MS, invokeReconcileSites);
}
