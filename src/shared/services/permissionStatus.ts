import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './handheldServices';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === 'denied' && !response.canAskAgain) {
    return 'blocked';
  }
  return response.status;
}
