import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { epochMsSchema } from '../../../domain/schemas/fields';
import type { Shift } from '../../../domain/schemas/shift';
import { staffSchema } from '../../../domain/schemas/staff';
import { getSupervisionAction, type ShiftStatus } from '../../../domain/shifts/supervision';
import { readAssignedAlerts, unassignAlerts } from '../alerts/assignments';
import { runAlertTransaction } from '../shared/alertTransaction';
import { readActiveDevice, readOpenShift } from '../shared/callers';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { encodeTimestamps, getDocumentRef, readDocument } from '../shared/documents';
import { readSiteState } from '../shared/sites';
import { closeShifts } from '../shifts/closeShifts';

const presenceSchema = z.object({ lastSeenAt: epochMsSchema });

// An invalid value in any other staff field must not end a shift.
const staffStatusSchema = staffSchema.pick({ disabled: true });

/** A deleted device counts as revoked, and a deleted staff member as disabled. */
async function readShiftStatus(shift: Shift): Promise<ShiftStatus> {
  const [presence, device, staff] = await Promise.all([
    readDocument(presenceSchema, 'presence', shift.deviceId),
    readActiveDevice(shift.deviceId),
    readDocument(staffStatusSchema, 'staff', shift.staffId),
  ]);
  return {
    lastSeenAt: presence?.lastSeenAt ?? null,
    isDeviceRevoked: device === null,
    isStaffDisabled: staff === null || staff.disabled === true,
  };
}

/** Updates the reachability of an open shift, releases its alerts or ends it, as required. */
export async function superviseShift(scheduler: DeadlineScheduler, shift: Shift): Promise<void> {
  const action = getSupervisionAction(shift, await readShiftStatus(shift), Date.now());
  if (!action) {
    return;
  }
  await runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const lockedShift = await readOpenShift(shift.id, transaction);
    if (!lockedShift) {
      return;
    }
    if (action.type === 'endShift') {
      const closure = { shift: lockedShift, endReason: action.endReason };
      await closeShifts(transaction, saveTransition, [closure]);
      return;
    }
    const changes: Partial<Shift> = { unreachableSince: action.unreachableSince };
    if (action.shouldReleaseAlerts) {
      const alerts = await readAssignedAlerts(lockedShift, transaction);
      const { site, shifts } = await readSiteState(shift.siteId);
      const siteState = { site, shifts: shifts.filter(({ id }) => id !== shift.id) };
      await unassignAlerts(transaction, saveTransition, { alerts, actor: null, siteState });
      changes.acceptedAlertIds = [];
    }
    transaction.update(getDocumentRef('shifts', shift.id), encodeTimestamps(changes));
  });
  logger.info('Supervised a shift', { siteId: shift.siteId, shiftId: shift.id, action });
}
