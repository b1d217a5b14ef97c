import { getResolveRefusal } from '../../../domain/alerts/refusals';
import { applyResolve } from '../../../domain/alerts/resolution';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { removeOpenAlertId } from '../ingest/locationStates';
import { updateLeaderboard } from '../leaderboard/updateLeaderboard';
import { requireAlert, runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { readOpenShift, type ShiftCaller } from '../shared/callers';
import { removeAcceptedAlertId } from './assignments';

export function resolveAlert(
  { alertId, notes }: ParsedRequest<'resolveAlert'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'resolveAlert'>> {
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const alert = await requireAlert(site.id, alertId, transaction);
    const refusal = getResolveRefusal(alert, shift);
    if (refusal) {
      return refusal;
    }
    const assignee = await readOpenShift(alert.acceptedByShiftId, transaction);
    const transition = applyResolve(alert, shift, notes, Date.now());
    await updateLeaderboard(transaction, site, [transition.alert]);

    saveTransition(transition);
    removeOpenAlertId(transaction, alert);
    if (assignee) {
      removeAcceptedAlertId(transaction, assignee.id, alertId);
    }
    return { ok: true };
  });
}
