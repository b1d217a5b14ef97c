import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { reconcileAlerts } from '../escalation/reconcileAlerts';
import { runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { requireOpenShift, type ShiftCaller } from '../shared/callers';
import { closeShifts } from './closeShifts';

export async function endShift(
  _request: ParsedRequest<'endShift'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'endShift'>> {
  await runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const lockedShift = await requireOpenShift(shift.id, transaction);
    await closeShifts(transaction, saveTransition, [
      { shift: lockedShift, endReason: 'signedOut' },
    ]);
  });
  await reconcileAlerts(scheduler, site.id);
  return { ok: true };
}
