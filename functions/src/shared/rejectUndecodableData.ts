import { HttpsError, type CallableFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const MAX_DEPTH = 16;
const REASON = `data: must have no "@type" key and at most ${MAX_DEPTH} levels`;

function isDecodable(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    depth < MAX_DEPTH &&
    !('@type' in value) &&
    Object.values(value).every((child) => isDecodable(child, depth + 1))
  );
}

/**
 * The SDK decodes `data` before the handler runs. For an unknown `@type` it answers 500 and logs
 * the whole object, which can hold a PIN, and deep nesting overflows its stack.
 */
export function rejectUndecodableData<Result>(
  callable: CallableFunction<unknown, Result>,
): CallableFunction<unknown, Result> {
  // Unlike a wrapper function, a proxy keeps the deployment settings that the SDK has attached.
  return new Proxy(callable, {
    apply: (_target, _this, [request, response]: Parameters<typeof callable>) => {
      if (isDecodable(request.body?.data, 0)) {
        return callable(request, response);
      }
      logger.warn('Rejected a call', { code: 'invalid-argument', reason: REASON });
      response.status(400).json({ error: new HttpsError('invalid-argument', REASON).toJSON() });
    },
  });
}
