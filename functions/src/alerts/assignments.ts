import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { applyAccept, applyRelease } from '../../../domain/alerts/assignment';
import { addResponder, removeResponder } from '../../../domain/alerts/responders';
import { isAssignedTo } from '../../../domain/alerts/state';
import type { SiteState } from '../../../domain/alerts/transition';
import type { Alert } from '../../../domain/schemas/alert';
import type { Shift } from '../../../domain/schemas/shift';
import type { Site } from '../../../domain/schemas/site';
import { readAssistanceRequest, writeAssistanceRequest } from '../assistance/assistanceRequests';
import { readAlerts, type SaveTransition } from '../shared/alertTransaction';
import { getDocumentRef } from '../shared/documents';

interface Assignment {
  alert: Alert;
  shift: Shift;
  site: Site;
}

interface Release {
  alerts: Alert[];
  /** Null when the server releases the alerts. */
  actor: Shift | null;
  siteState: SiteState;
}

/** Makes `shift` the assignee of an unaccepted alert. Reads, then writes. */
export async function assignAlert(
  transaction: Transaction,
  saveTransition: SaveTransition,
  { alert, shift, site }: Assignment,
): Promise<void> {
  const request = await readAssistanceRequest(alert.assistanceRequestId, transaction);
  const now = Date.now();
  saveTransition(applyAccept(alert, shift, site, now));
  transaction.update(getDocumentRef('shifts', shift.id), {
    acceptedAlertIds: FieldValue.arrayUnion(alert.id),
  });
  if (request) {
    writeAssistanceRequest(transaction, addResponder(request, shift, now));
  }
}

/** Releases accepted alerts. Reads, then writes. The caller updates `acceptedAlertIds`. */
export async function unassignAlerts(
  transaction: Transaction,
  saveTransition: SaveTransition,
  { alerts, actor, siteState }: Release,
): Promise<void> {
  const requests = await Promise.all(
    alerts.map((alert) => readAssistanceRequest(alert.assistanceRequestId, transaction)),
  );
  alerts.forEach((alert, index) => {
    saveTransition(applyRelease(alert, actor, siteState, Date.now()));
    const request = requests[index];
    if (request && alert.acceptedByShiftId) {
      writeAssistanceRequest(transaction, removeResponder(request, alert.acceptedByShiftId));
    }
  });
}

export async function readAssignedAlerts(shift: Shift, transaction: Transaction): Promise<Alert[]> {
  const alerts = await readAlerts(shift.siteId, shift.acceptedAlertIds, transaction);
  return alerts.filter((alert) => isAssignedTo(alert, shift.id));
}

export function removeAcceptedAlertId(
  transaction: Transaction,
  shiftId: string,
  alertId: string,
): void {
  transaction.update(getDocumentRef('shifts', shiftId), {
    acceptedAlertIds: FieldValue.arrayRemove(alertId),
  });
}
