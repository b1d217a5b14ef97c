import type { CallableName } from '../../domain/api/requests';
import { getFunctionsUrl } from '../emulatorConfig';
import { EMULATOR_LOG_PATH } from './paths';

const MAIN_FUNCTION_PATHS: (CallableName | 'alerts/ingest')[] = [
  'registerDevice',
  'signInDevice',
  'setZones',
  'signInWithPin',
  'alerts/ingest',
  'ackDelivered',
  'acceptAlert',
  'resolveAlert',
];

/** An OPTIONS request starts the function's worker process and changes no data. */
async function warmFunction(functionPath: string): Promise<void> {
  const response = await fetch(`${getFunctionsUrl()}/${functionPath}`, { method: 'OPTIONS' });
  await response.text();
  // The CLI reports that it is ready even when the functions entry throws on load.
  if (response.status === 404) {
    throw new Error(`The emulator did not load ${functionPath}. See ${EMULATOR_LOG_PATH}`);
  }
}

/** Moves the slow first call of each main function into start-up. */
export async function warmMainFunctions(): Promise<void> {
  await Promise.all(MAIN_FUNCTION_PATHS.map(warmFunction));
}
