import { getAcceptRefusal } from '../../../domain/alerts/refusals';
import { isUnaccepted } from '../../../domain/alerts/state';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { requireAlert, runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { requireOpenShift, type ShiftCaller } from '../shared/callers';
import { assignAlert } from './assignments';

/** The first transaction to commit wins. Every later caller receives `alreadyAccepted`. */
export function acceptAlert(
  { alertId }: ParsedRequest<'acceptAlert'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'acceptAlert'>> {
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    // Locks the shift, so that a concurrent sign-out cannot leave the alert with an ended shift.
    await requireOpenShift(shift.id, transaction);
    const alert = await requireAlert(site.id, alertId, transaction);
    const refusal = getAcceptRefusal(alert, shift);
    if (refusal) {
      return refusal;
    }
    if (isUnaccepted(alert)) {
      await assignAlert(transaction, saveTransition, { alert, shift, site });
    }
    return { ok: true };
  });
}
