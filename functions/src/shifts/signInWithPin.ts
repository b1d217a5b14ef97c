import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';

import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse, Success } from '../../../domain/api/responses';
import { staffSchema, type Staff } from '../../../domain/schemas/staff';
import {
  getLockRefusal,
  INITIAL_PIN_LOCKOUT,
  recordFailedAttempt,
} from '../../../domain/shifts/pinLockout';
import { createCustomToken } from '../devices/createCustomToken';
import { readCredential, writeCredential } from '../devices/deviceCredentials';
import { reconcileAlerts } from '../escalation/reconcileAlerts';
import { runAlertTransaction, type SaveTransition } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { getCollection, parseDocuments } from '../shared/documents';
import { hashPin } from '../shared/hashes';
import { openShift, type OpenShiftResult } from './openShift';

export const PIN_PEPPER = defineSecret('PIN_PEPPER');

type SignInRefusal = Extract<ApiResponse<'signInWithPin'>, { ok: false }>;

async function findEnabledStaff(siteId: string, pin: string): Promise<Staff[]> {
  const snapshot = await getCollection('staff')
    .where('siteId', '==', siteId)
    .where('pinHash', '==', hashPin(PIN_PEPPER.value(), siteId, pin))
    .get();
  return parseDocuments(staffSchema, snapshot.docs).filter((staff) => !staff.disabled);
}

/** Locks the credential document, so that concurrent attempts are counted one at a time. */
async function attemptSignIn(
  transaction: Transaction,
  saveTransition: SaveTransition,
  deviceCredential: string,
  matchingStaff: Staff[],
): Promise<Success<OpenShiftResult> | SignInRefusal> {
  const credential = await readCredential(deviceCredential, transaction);
  if (!credential) {
    return { ok: false, reason: 'deviceRevoked' };
  }
  const { device } = credential;
  const lockRefusal = getLockRefusal(credential.pinLockout, Date.now());
  if (lockRefusal) {
    return lockRefusal;
  }
  const [staff] = matchingStaff;
  if (!staff) {
    const { pinLockout, refusal } = recordFailedAttempt(credential.pinLockout, Date.now());
    writeCredential(transaction, deviceCredential, { device, pinLockout });
    return refusal;
  }
  if (matchingStaff.length > 1) {
    return { ok: false, reason: 'duplicatePin' };
  }
  const result = await openShift(transaction, saveTransition, staff, device);
  writeCredential(transaction, deviceCredential, { device, pinLockout: INITIAL_PIN_LOCKOUT });
  return { ok: true, ...result };
}

export async function signInWithPin(
  { deviceCredential, pin }: ParsedRequest<'signInWithPin'>,
  { scheduler }: CallContext,
): Promise<ApiResponse<'signInWithPin'>> {
  const credential = await readCredential(deviceCredential);
  if (!credential) {
    return { ok: false, reason: 'deviceRevoked' };
  }
  const { device } = credential;
  if (device.kind !== 'handheld') {
    throw new HttpsError('permission-denied', 'deviceCredential must belong to a handheld');
  }

  const matchingStaff = await findEnabledStaff(device.siteId, pin);
  const result = await runAlertTransaction(scheduler, (transaction, saveTransition) =>
    attemptSignIn(transaction, saveTransition, deviceCredential, matchingStaff),
  );
  if (!result.ok) {
    logger.warn('Refused a PIN sign-in', { deviceId: device.id, reason: result.reason });
    return result;
  }
  if (result.endedShiftCount > 0) {
    await reconcileAlerts(scheduler, device.siteId);
  }
  const { shift } = result;
  const customToken = await createCustomToken(device, shift);
  return { ok: true, customToken, shiftId: shift.id, shift };
}
