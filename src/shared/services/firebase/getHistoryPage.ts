import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { HistoryPage, HistoryQuery } from '../backend';
import { awaitRequest } from './awaitRequest';
import { parseAlertDocument } from './parseAlertDocument';

export const HISTORY_PAGE_SIZE = 25;

/** Firestore's limit for an `in` filter. More zones than this are filtered on the device. */
const MAX_IN_FILTER_SIZE = 30;

export async function getHistoryPage(
  firestore: Firestore,
  { siteId, zoneIds, startAt, cursor }: HistoryQuery,
): Promise<HistoryPage> {
  // An `in` filter throws on an empty array.
  if (zoneIds?.length === 0) {
    return { alerts: [], nextCursor: null };
  }
  const constraints: QueryConstraint[] = [
    where('siteId', '==', siteId),
    where('state', '==', 'resolved'),
    where('createdAt', '>=', Timestamp.fromMillis(startAt)),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(HISTORY_PAGE_SIZE),
  ];
  if (zoneIds && zoneIds.length <= MAX_IN_FILTER_SIZE) {
    constraints.push(where('zoneId', 'in', zoneIds));
  }
  if (cursor) {
    constraints.push(startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id));
  }

  const pageQuery = query(collection(firestore, 'alerts'), ...constraints);
  const snapshot = await awaitRequest('getHistoryPage', getDocsFromServer(pageQuery));
  const alerts = snapshot.docs.map(parseAlertDocument);
  const lastAlert = alerts[HISTORY_PAGE_SIZE - 1];
  return {
    alerts: alerts.filter(({ zoneId }) => !zoneIds || (zoneId && zoneIds.includes(zoneId))),
    nextCursor: lastAlert ? { id: lastAlert.id, createdAt: lastAlert.createdAt } : null,
  };
}
