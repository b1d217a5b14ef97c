import { getFunctionsUrl } from '../emulatorConfig';
import { postJson } from '../server/apiClient';
import { DEV_HUB_KEY, getCallPoint, SITE } from './site';

const INGEST_URL = `${getFunctionsUrl()}/alerts/ingest`;

/** Sends what the alert hub sends when the call point is activated. Returns the alert's id. */
export async function raiseAlert(locationId: string): Promise<string> {
  const { source, assistanceKind } = getCallPoint(locationId);
  const occurredAt = new Date().toISOString();
  const body = { siteId: SITE.id, locationId, source, assistanceKind, occurredAt };
  const response = await postJson(INGEST_URL, body, DEV_HUB_KEY);
  return ((await response.json()) as { alertId: string }).alertId;
}

/** Returns the ids of the alerts that the reset resolved. */
export async function resetCallPoint(locationId: string): Promise<string[]> {
  const response = await postJson(INGEST_URL, { locationId, reset: true }, DEV_HUB_KEY);
  return ((await response.json()) as { resolvedAlertIds: string[] }).resolvedAlertIds;
}
