import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { formatValidationError } from '../../../domain/api/formatValidationError';
import {
  requestSchemas,
  type CallableName,
  type ParsedRequest,
} from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import type { DeadlineScheduler } from './deadlineScheduler';
import { rejectUndecodableData } from './rejectUndecodableData';

/** A handler's second parameter: the authenticated caller and the scheduler. */
export type CallContext<Caller = object> = Caller & { scheduler: DeadlineScheduler };

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<ApiResponse<Name>>
>;

/** `authenticate` receives the decoded ID token, and throws HttpsError when rights are missing. */
type DefineCallable = <Name extends CallableName, Caller>(
  name: Name,
  authenticate: (token: unknown) => Promise<Caller>,
  handler: NoInfer<
    (request: ParsedRequest<Name>, context: CallContext<Caller>) => Promise<ApiResponse<Name>>
  >,
  options?: CallableOptions,
) => Callable<Name>;

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  // The Functions client sends null for a call without arguments.
  const result = requestSchemas[name].safeParse(data ?? {});
  if (!result.success) {
    throw new HttpsError('invalid-argument', formatValidationError(result.error, 'data'));
  }
  return result.data as ParsedRequest<Name>;
}

/** Each callable authenticates the caller, validates the arguments, then runs its handler. */
export function createCallableFactory(scheduler: DeadlineScheduler): DefineCallable {
  return (name, authenticate, handler, options = {}) => {
    const callable = onCall(options, async ({ auth, data }) => {
      try {
        const caller = await authenticate(auth?.token);
        return await handler(parseRequest(name, data), { ...caller, scheduler });
      } catch (error) {
        if (error instanceof HttpsError) {
          const { code, message: reason } = error;
          logger.warn('Rejected a call', { callable: name, deviceId: auth?.uid, code, reason });
        }
        throw error;
      }
    });
    return rejectUndecodableData(callable);
  };
}
