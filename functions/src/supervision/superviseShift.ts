import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { epochMsSchema } from '../../../domain/schemas/fields';
import type { Shift } from '../../../domain/schemas/shift';
import { staffSchema } from '../../../domain/schemas/staff';
import { getSupervisionAction, type SupervisionAction } from '../../../domain/shifts/supervision';
import { readAssignedAlerts, unassignAlerts } from '../alerts/assignments';
import { runAlertTransaction, type SaveTransition } from '../shared/alertTransaction';
import { readActiveDevice, readOpenShift } from '../shared/callers';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { encodeTimestamps, getDocumentRef, readDocument } from '../shared/documents';
import { readSiteState } from '../shared/sites';
import { closeShifts } from '../shifts/closeShifts';

const presenceSchema = z.object({ lastSeenAt: epochMsSchema });

// An invalid value in any other staff field must not end a shift.
const staffStatusSchema = staffSchema.pick({ disabled: true });

/** A deleted device counts as revoked, and a deleted staff member as disabled. */
async function findAction(shift: Shift): Promise<SupervisionAction | null> {
  const [presence, device, staff] = await Promise.all([
    readDocument(presenceSchema, 'presence', shift.deviceId),
    readActiveDevice(shift.deviceId),
    readDocument(staffStatusSchema, 'staff', shift.staffId),
  ]);
  const status = {
    lastSeenAt: presence?.lastSeenAt ?? null,
    isDeviceRevoked: device === null,
    isStaffDisabled: staff === null || staff.disabled === true,
  };
  return getSupervisionAction(shift, status, Date.now());
}

async function applyAction(
  transaction: Transaction,
  saveTransition: SaveTransition,
  shift: Shift,
  action: SupervisionAction,
): Promise<void> {
  if (action.type === 'endShift') {
    await closeShifts(transaction, saveTransition, [{ shift, endReason: action.endReason }]);
    return;
  }
  const changes: Partial<Shift> = { unreachableSince: action.unreachableSince };
  if (action.shouldReleaseAlerts) {
    const alerts = await readAssignedAlerts(shift, transaction);
    const { site, shifts } = await readSiteState(shift.siteId);
    const siteState = { site, shifts: shifts.filter(({ id }) => id !== shift.id) };
    await unassignAlerts(transaction, saveTransition, { alerts, actor: null, siteState });
    changes.acceptedAlertIds = [];
  }
  transaction.update(getDocumentRef('shifts', shift.id), encodeTimestamps(changes));
}

/** Updates the reachability of an open shift, releases its alerts or ends it, as required. */
export async function superviseShift(scheduler: DeadlineScheduler, shift: Shift): Promise<void> {
  if (!(await findAction(shift))) {
    return;
  }
  const appliedAction = await runAlertTransaction(
    scheduler,
    async (transaction, saveTransition) => {
      // Evaluated again, because a heartbeat can arrive while the transaction waits or retries.
      const lockedShift = await readOpenShift(shift.id, transaction);
      const action = lockedShift && (await findAction(lockedShift));
      if (action) {
        await applyAction(transaction, saveTransition, lockedShift, action);
      }
      return action;
    },
  );
  logger.info('Supervised a shift', { siteId: shift.siteId, shiftId: shift.id, appliedAction });
}
