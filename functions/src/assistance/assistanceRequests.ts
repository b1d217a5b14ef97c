import type { Transaction } from 'firebase-admin/firestore';

import {
  assistanceRequestSchema,
  type AssistanceRequest,
} from '../../../domain/schemas/assistanceRequest';
import { encodeTimestamps, getDocumentRef, readDocument } from '../shared/documents';

/** Returns null for the null `assistanceRequestId` of an alert from the hub. */
export async function readAssistanceRequest(
  requestId: string | null,
  transaction?: Transaction,
): Promise<AssistanceRequest | null> {
  return requestId
    ? readDocument(assistanceRequestSchema, 'assistanceRequests', requestId, transaction)
    : null;
}

export function writeAssistanceRequest(transaction: Transaction, request: AssistanceRequest): void {
  transaction.set(getDocumentRef('assistanceRequests', request.id), encodeTimestamps(request));
}
