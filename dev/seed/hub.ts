import { postToFunction, requireOkStatus } from '../server/apiClient';
import { DEV_HUB_KEY, getCallPoint, SITE } from './site';

async function postHubMessage<Result>(body: object): Promise<Result> {
  const response = await postToFunction('alerts/ingest', body, DEV_HUB_KEY);
  return JSON.parse(await requireOkStatus(response));
}

/** Sends what the alert hub sends when the call point is activated. Returns the alert's id. */
export async function raiseAlert(locationId: string): Promise<string> {
  const { source, assistanceKind } = getCallPoint(locationId);
  const occurredAt = new Date().toISOString();
  const body = { siteId: SITE.id, locationId, source, assistanceKind, occurredAt };
  return (await postHubMessage<{ alertId: string }>(body)).alertId;
}

/** Returns the ids of the alerts that the reset resolved. */
export async function resetCallPoint(locationId: string): Promise<string[]> {
  const body = { locationId, reset: true };
  return (await postHubMessage<{ resolvedAlertIds: string[] }>(body)).resolvedAlertIds;
}
