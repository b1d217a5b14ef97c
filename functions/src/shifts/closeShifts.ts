import type { Transaction } from 'firebase-admin/firestore';

import type { Shift, ShiftEndReason } from '../../../domain/schemas/shift';
import { readAssignedAlerts, unassignAlerts } from '../alerts/assignments';
import type { SaveTransition } from '../shared/alertTransaction';
import { encodeTimestamps, getDocumentRef } from '../shared/documents';
import { readSiteState } from '../shared/sites';

export interface ShiftClosure {
  /** An open shift, as read in the transaction. */
  shift: Shift;
  endReason: ShiftEndReason;
}

/**
 * Ends shifts of one site, releases their accepted alerts and clears `openShiftId` on their
 * devices. Reads, then writes.
 *
 * @param startingShifts Shifts that the same transaction opens. They count as coverage.
 */
export async function closeShifts(
  transaction: Transaction,
  saveTransition: SaveTransition,
  closures: ShiftClosure[],
  startingShifts: Shift[] = [],
): Promise<void> {
  const endingShifts = closures.map((closure) => closure.shift);
  const deviceSnapshots = await Promise.all(
    endingShifts.map((shift) => transaction.get(getDocumentRef('devices', shift.deviceId))),
  );
  const alertsByShift = await Promise.all(
    endingShifts.map((shift) => readAssignedAlerts(shift, transaction)),
  );

  const alerts = alertsByShift.flat();
  if (alerts[0]) {
    const { site, shifts } = await readSiteState(alerts[0].siteId);
    const remainingShifts = shifts.filter(
      ({ id }) => !endingShifts.some((shift) => shift.id === id),
    );
    const siteState = { site, shifts: [...remainingShifts, ...startingShifts] };
    const actor = closures.find((closure) => closure.endReason === 'signedOut')?.shift ?? null;
    await unassignAlerts(transaction, saveTransition, { alerts, actor, siteState });
  }

  closures.forEach(({ shift, endReason }, index) => {
    transaction.update(
      getDocumentRef('shifts', shift.id),
      encodeTimestamps({ endedAt: Date.now(), endReason, acceptedAlertIds: [] }),
    );
    const deviceSnapshot = deviceSnapshots[index];
    if (deviceSnapshot?.get('openShiftId') === shift.id) {
      transaction.update(deviceSnapshot.ref, { openShiftId: null });
    }
  });
}
