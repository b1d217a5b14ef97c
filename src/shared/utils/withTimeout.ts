import { BackendError } from '../services/backend';

/** Rejects with `unreachable` when `promise` has not settled after `timeoutMs`. */
export function withTimeout<Value>(
  operationName: string,
  timeoutMs: number,
  promise: Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new BackendError('unreachable', `${operationName} timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
