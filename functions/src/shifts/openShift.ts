import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { Device } from '../../../domain/schemas/device';
import type { Shift } from '../../../domain/schemas/shift';
import type { Staff } from '../../../domain/schemas/staff';
import { createShift } from '../../../domain/shifts/createShift';
import type { SaveTransition } from '../shared/alertTransaction';
import { readOpenShift } from '../shared/callers';
import { encodeTimestamps, getDocumentRef } from '../shared/documents';
import { readStaffState, writeStaffState } from '../shared/staffStates';
import { closeShifts, type ShiftClosure } from './closeShifts';

export interface OpenShiftResult {
  shift: Shift;
  endedShiftCount: number;
}

async function readClosures(
  staff: Staff,
  device: Device,
  transaction: Transaction,
): Promise<ShiftClosure[]> {
  const staffState = await readStaffState(staff.id, transaction);
  const [staffShift, deviceShift] = await Promise.all([
    readOpenShift(staffState?.latestShiftId ?? null, transaction),
    readOpenShift(device.openShiftId, transaction),
  ]);
  const closures: ShiftClosure[] = [];
  if (staffShift) {
    closures.push({ shift: staffShift, endReason: 'signedInElsewhere' });
  }
  if (deviceShift && deviceShift.id !== staffShift?.id) {
    closures.push({ shift: deviceShift, endReason: 'deviceReassigned' });
  }
  return closures;
}

/** Opens a shift and ends the earlier shifts of `staff` and `device`. Reads, then writes. */
export async function openShift(
  transaction: Transaction,
  saveTransition: SaveTransition,
  staff: Staff,
  device: Device,
): Promise<OpenShiftResult> {
  const closures = await readClosures(staff, device, transaction);
  const shift = createShift(randomUUID(), staff, device, Date.now());
  await closeShifts(transaction, saveTransition, closures, [shift]);

  transaction.create(getDocumentRef('shifts', shift.id), encodeTimestamps(shift));
  transaction.update(getDocumentRef('devices', device.id), { openShiftId: shift.id });
  // A heartbeat from the device's previous shift would mark this shift unreachable.
  transaction.delete(getDocumentRef('presence', device.id));
  writeStaffState(transaction, staff.id, { latestShiftId: shift.id, assistanceAlertIds: [] });
  return { shift, endedShiftCount: closures.length };
}
