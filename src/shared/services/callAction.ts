import type { ApiRequest, CallableName } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { useConnectionStore } from '../../store/useConnectionStore';
import { BackendError, type Backend } from './backend';

/** Sends a user's action once. While offline it rejects, and nothing is sent or queued. */
export async function callAction<Name extends CallableName>(
  backend: Backend,
  name: Name,
  request: ApiRequest<Name>,
): Promise<ApiResponse<Name>> {
  if (useConnectionStore.getState().status === 'offline') {
    throw new BackendError('offline', `${name} was not sent: the connection status is offline`);
  }
  return backend.callFunction(name, request);
}
