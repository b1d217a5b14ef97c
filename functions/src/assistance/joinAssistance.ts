import { HttpsError } from 'firebase-functions/https';

import { getAcceptRefusal } from '../../../domain/alerts/refusals';
import { addResponder } from '../../../domain/alerts/responders';
import { isUnaccepted } from '../../../domain/alerts/state';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { assignAlert } from '../alerts/assignments';
import { requireAlert, runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { requireOpenShift, type ShiftCaller } from '../shared/callers';
import { readAssistanceRequest, writeAssistanceRequest } from './assistanceRequests';

/** Adds the caller to `responders`. While the alert has no assignee, this also accepts it. */
export function joinAssistance(
  { requestId }: ParsedRequest<'joinAssistance'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'joinAssistance'>> {
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    await requireOpenShift(shift.id, transaction);
    const request = await readAssistanceRequest(requestId, transaction);
    if (request?.siteId !== site.id) {
      throw new HttpsError('not-found', `requestId ${requestId} does not exist at this site`);
    }
    const alert = await requireAlert(site.id, request.assistanceAlertId, transaction);
    const refusal = getAcceptRefusal(alert, shift);
    if (refusal && refusal.reason !== 'alreadyAccepted') {
      return refusal;
    }
    if (isUnaccepted(alert)) {
      await assignAlert(transaction, saveTransition, { alert, shift, site });
    } else {
      writeAssistanceRequest(transaction, addResponder(request, shift, Date.now()));
    }
    return { ok: true };
  });
}
