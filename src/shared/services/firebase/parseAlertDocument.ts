import type { DocumentSnapshot } from 'firebase/firestore';

import { getDocumentFields } from './snapshots';
import { parseAlert, type Alert } from '../../../../domain/schemas/alert';

export function parseAlertDocument(snapshot: DocumentSnapshot): Alert {
  return parseAlert(snapshot.id, getDocumentFields(snapshot), Date.now()).value;
}
