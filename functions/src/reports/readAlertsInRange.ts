import { Timestamp } from 'firebase-admin/firestore';

import type { TimeRange } from '../../../domain/periods';
import { ALERT_DEFAULTS, parseAlert, type Alert } from '../../../domain/schemas/alert';
import { decodeTimestamps } from '../../../domain/schemas/timestamps';
import { getCollection } from '../shared/documents';

/** Returns `fields` of the alerts created in `range`, oldest first. */
export async function readAlertsInRange<Field extends keyof Alert>(
  siteId: string,
  range: TimeRange,
  fields: readonly Field[],
): Promise<Pick<Alert, Field>[]> {
  const snapshot = await getCollection('alerts')
    .where('siteId', '==', siteId)
    .where('createdAt', '>=', Timestamp.fromMillis(range.startAt))
    .where('createdAt', '<', Timestamp.fromMillis(range.endAt))
    .orderBy('createdAt')
    .select(...fields)
    .get();
  return snapshot.docs.map((document) => {
    const data = { ...ALERT_DEFAULTS, ...decodeTimestamps(document.data()) };
    return parseAlert(document.id, data, range.startAt).value;
  });
}
