import { initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from '../emulatorConfig';
import { startSimulatedColleagues } from '../seed/colleagues';
import { seedConfiguration, seedHistory } from '../seed/seedSite';
import { SITE } from '../seed/site';
import { runReconcileSites } from './apiClient';
import { startEmulators } from './emulators';
import { repeatJob } from './lifecycle';
import { EMULATOR_LOG_PATH } from './paths';
import { warmMainFunctions } from './warmMainFunctions';

const RECONCILE_INTERVAL_MS = 5_000;

/** Starts the emulators, seeds them, and runs `reconcileSites` and the colleagues' heartbeats. */
export async function startDevServer(): Promise<void> {
  console.log(`Starting the Firebase emulators. Log: ${EMULATOR_LOG_PATH}`);
  await startEmulators({ shouldWatch: true });

  console.log(`Emulators ready. Seeding ${SITE.name}.`);
  initializeApp({ projectId: PROJECT_ID });
  await Promise.all([warmMainFunctions(), seedConfiguration().then(seedHistory)]);
  await startSimulatedColleagues();
  void repeatJob('reconcileSites', RECONCILE_INTERVAL_MS, runReconcileSites);
}
