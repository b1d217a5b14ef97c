import { GrpcStatus } from 'firebase-admin/firestore';

import { runTransaction } from '../../functions/src/shared/runTransaction';
import { getTestFirestore } from '../support/emulator';

function createUpdateThatFailsOnce(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return jest.fn(async () => 'committed').mockRejectedValueOnce(error);
}

beforeAll(() => {
  getTestFirestore();
});

it('retries a transaction that a lock timeout closed', async () => {
  const update = createUpdateThatFailsOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

  expect(await runTransaction(update)).toBe('committed');
});

it('does not retry any other INVALID_ARGUMENT error', async () => {
  const update = createUpdateThatFailsOnce('3 INVALID_ARGUMENT: Document name is invalid.');

  await expect(runTransaction(update)).rejects.toThrow('Document name is invalid');
});
