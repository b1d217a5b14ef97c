import { applyCoverage, applyDeadline } from '../../../domain/alerts/escalation';
import { isAssignedTo } from '../../../domain/alerts/state';
import type { AlertTransition, SiteState } from '../../../domain/alerts/transition';
import type { Alert } from '../../../domain/schemas/alert';
import { unassignAlerts } from '../alerts/assignments';
import { readAlerts, runAlertTransaction } from '../shared/alertTransaction';
import { readOpenShift } from '../shared/callers';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { parseAlertDocument } from '../shared/documents';
import { logFailure } from '../shared/logFailure';
import { getOpenAlertsQuery, readSiteState } from '../shared/sites';

function getDueTransition(alert: Alert, siteState: SiteState): AlertTransition {
  const now = Date.now();
  const transition = applyDeadline(alert, siteState, now);
  return transition.events.length > 0 ? transition : applyCoverage(alert, siteState, now);
}

function needsReconciliation(alert: Alert, siteState: SiteState): boolean {
  const isOrphaned =
    alert.state === 'accepted' && !siteState.shifts.some(({ id }) => isAssignedTo(alert, id));
  return isOrphaned || getDueTransition(alert, siteState).events.length > 0;
}

/**
 * Applies a due deadline or a loss of coverage, or releases the alert when its assignee's shift is
 * not open. Idempotent: the alert as read in the transaction decides.
 */
export function reconcileAlert(
  scheduler: DeadlineScheduler,
  siteState: SiteState,
  alertId: string,
): Promise<void> {
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const [alert] = await readAlerts(siteState.site.id, [alertId], transaction);
    if (!alert) {
      return;
    }
    const assignee = await readOpenShift(alert.acceptedByShiftId, transaction);
    if (alert.state === 'accepted' && !assignee) {
      await unassignAlerts(transaction, saveTransition, {
        alerts: [alert],
        actor: null,
        siteState,
      });
    } else {
      saveTransition(getDueTransition(alert, siteState));
    }
  });
}

async function reconcileOpenAlerts(scheduler: DeadlineScheduler, siteId: string): Promise<void> {
  const snapshot = await getOpenAlertsQuery().where('siteId', '==', siteId).get();
  if (snapshot.empty) {
    return;
  }
  const siteState = await readSiteState(siteId);
  const alerts = snapshot.docs
    .map(parseAlertDocument)
    .filter((alert) => needsReconciliation(alert, siteState));
  await Promise.all(
    alerts.map(({ id: alertId }) =>
      logFailure(reconcileAlert(scheduler, siteState, alertId), 'Failed to reconcile an alert', {
        alertId,
      }),
    ),
  );
}

/**
 * Reconciles every open alert of a site. Call it after each commit that can reduce coverage. It
 * never rejects: `reconcileSites` repeats any work that failed.
 */
export function reconcileAlerts(scheduler: DeadlineScheduler, siteId: string): Promise<void> {
  return logFailure(reconcileOpenAlerts(scheduler, siteId), 'Failed to reconcile a site', {
    siteId,
  });
}
