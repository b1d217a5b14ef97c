import { withTimeout } from '../../utils/withTimeout';
import { toBackendError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Applies the request timeout to an SDK promise and converts its error to a BackendError. */
export async function awaitRequest<Value>(
  operationName: string,
  request: Promise<Value>,
): Promise<Value> {
  try {
    return await withTimeout(operationName, REQUEST_TIMEOUT_MS, request);
  } catch (error) {
    throw toBackendError(error);
  }
}
