import type { DocumentSnapshot } from 'firebase/firestore';

import { parseAlert, type Alert } from '../../../../domain/schemas/alert';
import { getDocumentFields } from './snapshots';

export function parseAlertDocument(snapshot: DocumentSnapshot): Alert {
  return parseAlert(snapshot.id, getDocumentFields(snapshot), Date.now()).value;
}
