import { z } from 'zod';

import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig';
import { signalProcessGroup, startServerProcess } from './childProcesses';
import { CLI_DIRECTORY, CLI_ENVIRONMENT, SUITE_PORTS, writeCliConfig } from './firebaseCliConfig';
import { buildFunctions } from './functionsBundle';
import { exitWithError, repeatJob } from './lifecycle';
import { EMULATOR_LOG_PATH } from './paths';
import { checkPortsAreFree } from './ports';
import { checkEmulatorPrerequisites } from './prerequisites';

const LIVENESS_INTERVAL_MS = 1_000;

const hubResponseSchema = z.object({ firestore: z.object({ pid: z.int() }) });

/** Throws a one-line error when a program is missing or an emulator port is in use. */
export async function checkEmulatorsCanStart(): Promise<void> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(Object.values(SUITE_PORTS));
}

/** The CLI detaches the JVM, so either process keeps running when the other one is killed. */
async function superviseFirestoreProcess(): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${SUITE_PORTS.hub}/emulators`);
  const { pid } = hubResponseSchema.parse(await response.json()).firestore;
  process.once('exit', () => signalProcessGroup(pid, 'SIGKILL'));
  void repeatJob('The Firestore liveness check', LIVENESS_INTERVAL_MS, () => {
    if (!signalProcessGroup(pid, 0)) {
      exitWithError(`The Firestore emulator (pid ${pid}) exited. See ${EMULATOR_LOG_PATH}`);
    }
  });
}

/** Starts the Auth, Firestore, Functions and Tasks emulators on loopback, with no data. */
export async function startEmulators(options: { shouldWatch: boolean }): Promise<void> {
  // The Admin SDK in this process reads these variables too.
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  writeCliConfig();
  await buildFunctions(options.shouldWatch);
  await startServerProcess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions,tasks', '--project', PROJECT_ID],
    workingDirectory: CLI_DIRECTORY,
    environment: CLI_ENVIRONMENT,
    logPath: EMULATOR_LOG_PATH,
    readyText: 'All emulators ready',
  });
  await superviseFirestoreProcess();
}
