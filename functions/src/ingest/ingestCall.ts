import { randomUUID } from 'node:crypto';

import { applyRepeat, createAlert } from '../../../domain/alerts/creation';
import {
  findRepeatedAlert,
  findRetriedCall,
  recordCall,
} from '../../../domain/ingest/deduplication';
import type { HubCall } from '../../../domain/ingest/parseHubMessage';
import type { Location } from '../../../domain/schemas/site';
import { runAlertTransaction } from '../shared/alertTransaction';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { readLocationState, writeLocationState } from './locationStates';
import { readCallSettings } from './readCallSettings';

interface CallResult {
  alertId: string;
  isLocationKnown: boolean;
}

/** Raises an alert, unless `call` is a retry or another press for an unaccepted alert. */
export function ingestCall(
  scheduler: DeadlineScheduler,
  siteId: string,
  call: HubCall,
  location: Location | null,
): Promise<CallResult> {
  const { locationId, source, assistanceKind, occurredAt } = call;
  return runAlertTransaction(scheduler, async (transaction, saveTransition) => {
    // readCallSettings takes no lock. It runs here so that both reads share one round trip.
    const [{ siteState, alertLocation }, { alerts, recentCalls }] = await Promise.all([
      readCallSettings(siteId, locationId, location),
      readLocationState(siteId, locationId, transaction),
    ]);
    const isLocationKnown = alertLocation.zoneId !== null;
    const now = Date.now();

    const retriedCall = findRetriedCall(recentCalls, call, now);
    if (retriedCall) {
      return { alertId: retriedCall.alertId, isLocationKnown };
    }

    const repeatedAlert = findRepeatedAlert(alerts, call);
    const alertFields = { ...alertLocation, id: randomUUID(), source, assistanceKind, occurredAt };
    const transition = repeatedAlert
      ? applyRepeat(repeatedAlert, occurredAt, now)
      : createAlert(alertFields, null, siteState, now);
    const alertId = transition.alert.id;
    saveTransition(transition);
    writeLocationState(transaction, siteId, locationId, {
      alerts: repeatedAlert ? alerts : [...alerts, transition.alert],
      recentCalls: recordCall(recentCalls, call, alertId, now),
    });
    return { alertId, isLocationKnown };
  });
}
