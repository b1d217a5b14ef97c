import { HttpsError, type CallableFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const MAX_DEPTH = 16;
const REASON = `data: must have at most ${MAX_DEPTH} levels, and "@type" only on a 64-bit integer`;

/** The only typed value of the callable protocol. */
const int64Schema = z.object({
  '@type': z.string().regex(/^type\.googleapis\.com\/google\.protobuf\.U?Int64Value$/),
  value: z.string().regex(/^-?\d{1,20}$/),
});

function isDecodable(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  if ('@type' in value) {
    return int64Schema.safeParse(value).success;
  }
  return depth < MAX_DEPTH && Object.values(value).every((child) => isDecodable(child, depth + 1));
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
