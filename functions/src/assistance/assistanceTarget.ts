import { HttpsError } from 'firebase-functions/https';

import type { AlertLocation } from '../../../domain/alerts/creation';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { Alert } from '../../../domain/schemas/alert';
import { locationSchema, zoneSchema } from '../../../domain/schemas/site';
import { requireAlert } from '../shared/alertTransaction';
import { readDocument } from '../shared/documents';

export type AssistanceTarget = AlertLocation & Pick<Alert, 'sourceAlertId'>;

/** With `alertId`, the target is that alert's location, and `zoneId` and `locationId` are ignored. */
export async function readAssistanceTarget(
  siteId: string,
  { alertId, zoneId, locationId }: ParsedRequest<'requestAssistance'>,
): Promise<AssistanceTarget> {
  if (alertId) {
    const alert = await requireAlert(siteId, alertId);
    return {
      sourceAlertId: alertId,
      zoneId: alert.zoneId,
      locationId: alert.locationId,
      locationName: alert.locationName,
    };
  }
  const zone = zoneId ? await readDocument(zoneSchema, 'zones', zoneId) : null;
  if (zone?.siteId !== siteId) {
    throw new HttpsError('invalid-argument', `zoneId ${zoneId} is not a zone of this site`);
  }
  if (!locationId) {
    return { sourceAlertId: null, zoneId: zone.id, locationId: null, locationName: zone.name };
  }
  const location = await readDocument(locationSchema, 'locations', locationId);
  if (location?.zoneId !== zone.id) {
    throw new HttpsError('invalid-argument', `locationId ${locationId} is not in zone ${zone.id}`);
  }
  return { sourceAlertId: null, zoneId: zone.id, locationId, locationName: location.name };
}

export function hasTarget(alert: Alert, target: AssistanceTarget): boolean {
  return (
    alert.sourceAlertId === target.sourceAlertId &&
    alert.zoneId === target.zoneId &&
    alert.locationId === target.locationId
  );
}
