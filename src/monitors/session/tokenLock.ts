import { createSerialQueue } from '../../shared/utils/createSerialQueue';

/** Serializes sign-ins, so that a slow device sign-in cannot replace a newer shift token. */
export const runWithTokenLock = createSerialQueue();
