import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { createAlert } from '../../../domain/alerts/creation';
import { isUnaccepted } from '../../../domain/alerts/state';
import { createEvent } from '../../../domain/alerts/transition';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { DEFAULT_ASSISTANCE_KINDS, type Alert } from '../../../domain/schemas/alert';
import type { AssistanceRequest } from '../../../domain/schemas/assistanceRequest';
import type { Shift } from '../../../domain/schemas/shift';
import { readAlerts, requireAlert, runAlertTransaction } from '../shared/alertTransaction';
import type { CallContext } from '../shared/callable';
import { requireOpenShift, type ShiftCaller } from '../shared/callers';
import { readCoverageShifts } from '../shared/sites';
import { readStaffState, writeStaffState } from '../shared/staffStates';
import { readAssistanceRequest, writeAssistanceRequest } from './assistanceRequests';
import { hasTarget, readAssistanceTarget, type AssistanceTarget } from './assistanceTarget';

/** Returns the assistance alerts that `sender` raised and nobody has accepted. */
async function readPendingAlerts(sender: Shift, transaction: Transaction): Promise<Alert[]> {
  const staffState = await readStaffState(sender.staffId, transaction);
  const alerts = await readAlerts(sender.siteId, staffState?.assistanceAlertIds ?? [], transaction);
  return alerts.filter(isUnaccepted);
}

function createRequest(
  sender: Shift,
  target: AssistanceTarget,
  note: string | null,
): AssistanceRequest {
  return {
    id: randomUUID(),
    siteId: sender.siteId,
    alertId: target.sourceAlertId,
    assistanceAlertId: randomUUID(),
    fromShiftId: sender.id,
    zoneId: target.zoneId,
    note,
    createdAt: Date.now(),
    responders: [],
    responderDetails: [],
  };
}

/** While the caller's request for the same target is unaccepted, only its note is updated. */
export async function requestAssistance(
  parameters: ParsedRequest<'requestAssistance'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'requestAssistance'>> {
  const target = await readAssistanceTarget(site.id, parameters);
  const shifts = await readCoverageShifts(site.id, { ...target, senderShiftId: shift.id });
  const savedRequest = await runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    // Locks the shift, so that this transaction cannot overwrite a newer `latestShiftId`.
    await requireOpenShift(shift.id, transaction);
    const pendingAlerts = await readPendingAlerts(shift, transaction);
    const pendingRequestId =
      pendingAlerts.find((alert) => hasTarget(alert, target))?.assistanceRequestId ?? null;
    const pendingRequest = await readAssistanceRequest(pendingRequestId, transaction);
    if (pendingRequest) {
      const note = parameters.note ?? pendingRequest.note;
      writeAssistanceRequest(transaction, { ...pendingRequest, note });
      return pendingRequest;
    }

    if (target.sourceAlertId) {
      const alert = await requireAlert(site.id, target.sourceAlertId, transaction);
      saveTransition({ alert, events: [createEvent('assistRequested', shift, Date.now())] });
    }
    const request = createRequest(shift, target, parameters.note);
    const alertFields = {
      ...target,
      id: request.assistanceAlertId,
      source: 'assistance',
      assistanceKind: DEFAULT_ASSISTANCE_KINDS.assistance,
      assistanceRequestId: request.id,
    } as const;
    saveTransition(createAlert(alertFields, shift, { site, shifts }, request.createdAt));
    writeAssistanceRequest(transaction, request);
    writeStaffState(transaction, shift.staffId, {
      latestShiftId: shift.id,
      assistanceAlertIds: [...pendingAlerts.map((alert) => alert.id), request.assistanceAlertId],
    });
    return request;
  });
  return { ok: true, requestId: savedRequest.id, alertId: savedRequest.assistanceAlertId };
}
