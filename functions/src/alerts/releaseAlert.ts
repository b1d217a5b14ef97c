import { getReleaseRefusal } from '../../../domain/alerts/refusals';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { requireAlert, runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { readOpenShift, type ShiftCaller } from '../shared/callers';
import { readCoverageShifts } from '../shared/sites';
import { removeAcceptedAlertId, unassignAlerts } from './assignments';

export async function releaseAlert(
  { alertId }: ParsedRequest<'releaseAlert'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'releaseAlert'>> {
  const shifts = await readCoverageShifts(site.id, await requireAlert(site.id, alertId));
  const siteState = { site, shifts };
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const alert = await requireAlert(site.id, alertId, transaction);
    const refusal = getReleaseRefusal(alert, shift);
    if (refusal) {
      return refusal;
    }
    const assignee = await readOpenShift(alert.acceptedByShiftId, transaction);
    await unassignAlerts(transaction, saveTransition, { alerts: [alert], actor: shift, siteState });
    if (assignee) {
      removeAcceptedAlertId(transaction, assignee.id, alertId);
    }
    return { ok: true };
  });
}
