import { applyReset } from '../../../domain/alerts/resolution';
import type { HubReset } from '../../../domain/ingest/parseHubMessage';
import { updateLeaderboard } from '../leaderboard/updateLeaderboard';
import { runAlertTransaction } from '../shared/alertTransaction';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { readSite } from '../shared/sites';
import { readLocationState, writeLocationState } from './locationStates';

/** Returns the ids of the alerts that the reset resolved. */
export async function ingestReset(
  scheduler: DeadlineScheduler,
  siteId: string,
  { locationId, occurredAt }: HubReset,
): Promise<string[]> {
  const site = await readSite(siteId);
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    const locationState = await readLocationState(siteId, locationId, transaction);
    const transitions = locationState.alerts
      .filter((alert) => alert.state !== 'resolved')
      .map((alert) => applyReset(alert, occurredAt, Date.now()));
    const alerts = transitions.map((transition) => transition.alert);
    const resolvedAlerts = alerts.filter((alert) => alert.state === 'resolved');

    if (resolvedAlerts.length > 0) {
      await updateLeaderboard(transaction, site, resolvedAlerts);
      writeLocationState(transaction, siteId, locationId, { ...locationState, alerts });
    }
    transitions.forEach(saveTransition);
    return resolvedAlerts.map((alert) => alert.id);
  });
}
