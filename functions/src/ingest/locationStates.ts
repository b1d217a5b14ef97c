import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { recentCallSchema, type RecentCall } from '../../../domain/ingest/deduplication';
import type { Alert } from '../../../domain/schemas/alert';
import { idSchema } from '../../../domain/schemas/fields';
import { readAlerts } from '../shared/alertTransaction';
import { encodeTimestamps, getDocumentRef, parseDocument } from '../shared/documents';

/**
 * One server-only document for each location. Ingest locks it instead of querying `alerts`, so
 * calls from different locations never contend.
 */
const locationStateSchema = z.object({
  openAlertIds: z.array(idSchema),
  recentCalls: z.array(recentCallSchema).default([]),
});

export interface LocationState {
  /** The alerts that the hub raised at the location. */
  alerts: Alert[];
  recentCalls: RecentCall[];
}

function getLocationStateRef(siteId: string, locationId: string): DocumentReference {
  return getDocumentRef('sites', siteId).collection('locationStates').doc(locationId);
}

export async function readLocationState(
  siteId: string,
  locationId: string,
  transaction: Transaction,
): Promise<LocationState> {
  const snapshot = await transaction.get(getLocationStateRef(siteId, locationId));
  const storedState = parseDocument(locationStateSchema, snapshot);
  return {
    alerts: await readAlerts(siteId, storedState?.openAlertIds ?? [], transaction),
    recentCalls: storedState?.recentCalls ?? [],
  };
}

/** Stores the ids of the unresolved `alerts` only. */
export function writeLocationState(
  transaction: Transaction,
  siteId: string,
  locationId: string,
  { alerts, recentCalls }: LocationState,
): void {
  const openAlertIds = alerts.filter((alert) => alert.state !== 'resolved').map(({ id }) => id);
  transaction.set(
    getLocationStateRef(siteId, locationId),
    encodeTimestamps({ openAlertIds, recentCalls }),
  );
}

/** No-op for a request from staff, which is in no `openAlertIds`. */
export function removeOpenAlertId(transaction: Transaction, alert: Alert): void {
  if (alert.locationId && alert.senderShiftId === null) {
    transaction.set(
      getLocationStateRef(alert.siteId, alert.locationId),
      { openAlertIds: FieldValue.arrayRemove(alert.id) },
      { merge: true },
    );
  }
}
