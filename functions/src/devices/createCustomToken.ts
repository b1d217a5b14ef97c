import { getAuth } from 'firebase-admin/auth';

import type { Device, TokenClaims } from '../../../domain/schemas/device';
import type { Shift } from '../../../domain/schemas/shift';

/**
 * The Auth uid is the device id. The claims belong to this token and are never stored on the user,
 * so refreshing an earlier token cannot obtain the claims of a later shift.
 */
export function createCustomToken(device: Device, shift: Shift | null): Promise<string> {
  const claims: TokenClaims = {
    siteId: device.siteId,
    deviceId: device.id,
    deviceKind: device.kind,
    ...(shift && { staffId: shift.staffId, shiftId: shift.id, role: shift.role }),
  };
  return getAuth().createCustomToken(device.id, claims);
}
