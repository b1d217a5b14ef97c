import { availableParallelism } from 'node:os';

/** All workers share one Firestore emulator, so more than four only add contention. */
export const EMULATOR_WORKER_COUNT = Math.min(availableParallelism(), 4);
