import { getFirestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

// Concurrent wrong PINs need 5 consecutive commits, which can use up the SDK's default 5 attempts.
const MAX_ATTEMPT_COUNT = 10;

/**
 * A read that times out on a lock closes its transaction. The SDK repeats the read, receives
 * INVALID_ARGUMENT and stops. Nothing is committed yet, so it is safe to retry as ABORTED.
 */
function rethrowClosedAsAborted(error: unknown): never {
  if (error instanceof Error && error.message.includes('Transaction is invalid or closed')) {
    throw Object.assign(error, { code: GrpcStatus.ABORTED });
  }
  throw error;
}

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(
    (transaction) => update(transaction).catch(rethrowClosedAsAborted),
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}
