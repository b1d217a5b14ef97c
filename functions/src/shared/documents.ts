import {
  getFirestore,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { parseAlert, type Alert } from '../../../domain/schemas/alert';
import { decodeTimestamps } from '../../../domain/schemas/timestamps';

export type CollectionName =
  | 'alerts'
  | 'assistanceRequests'
  | 'deviceCredentials'
  | 'devices'
  | 'hubKeys'
  | 'leaderboard'
  | 'locations'
  | 'presence'
  | 'provisioningTokens'
  | 'shifts'
  | 'sites'
  | 'staff'
  | 'staffStates'
  | 'zones';

const TIME_FIELD_PATTERN = /^at$|(At|Until|Since)$/;

export function getCollection(collectionName: CollectionName): CollectionReference {
  return getFirestore().collection(collectionName);
}

export function getDocumentRef(collectionName: CollectionName, id: string): DocumentReference {
  return getCollection(collectionName).doc(id);
}

function encodeValue(field: string, value: unknown): unknown {
  if (typeof value === 'number' && TIME_FIELD_PATTERN.test(field)) {
    return Timestamp.fromMillis(value);
  }
  if (typeof value === 'string') {
    // An unpaired surrogate, as in a truncated emoji, is invalid UTF-8 and fails the commit.
    return value.toWellFormed();
  }
  if (Array.isArray(value)) {
    return value.map((element) => encodeValue(field, element));
  }
  return typeof value === 'object' && value !== null ? encodeTimestamps(value) : value;
}

/**
 * Copies plain data for a write. Epoch milliseconds become a Timestamp in each field that is named
 * `at` or ends in `At`, `Until` or `Since`.
 */
export function encodeTimestamps(data: object): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [field, encodeValue(field, value)]),
  );
}

/** Returns null when the document is missing or malformed. A malformed document is logged. */
export function parseDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value | null {
  const data = snapshot.data();
  if (!data) {
    return null;
  }
  const result = schema.safeParse({ ...decodeTimestamps(data), id: snapshot.id });
  if (!result.success) {
    const invalidFields = result.error.issues.map((issue) => issue.path.join('.'));
    logger.error('Ignored a malformed document', { path: snapshot.ref.path, invalidFields });
    return null;
  }
  return result.data;
}

/** Omits missing and malformed documents. */
export function parseDocuments<Value>(
  schema: z.ZodType<Value>,
  snapshots: DocumentSnapshot[],
): Value[] {
  return snapshots
    .map((snapshot) => parseDocument(schema, snapshot))
    .filter((value) => value !== null);
}

/** Returns null when the document is missing or malformed. With `transaction`, also locks it. */
export async function readDocument<Value>(
  schema: z.ZodType<Value>,
  collectionName: CollectionName,
  id: string,
  transaction?: Transaction,
): Promise<Value | null> {
  const documentRef = getDocumentRef(collectionName, id);
  const snapshot = await (transaction ? transaction.get(documentRef) : documentRef.get());
  return parseDocument(schema, snapshot);
}

/** Parses an existing alert document. Invalid fields take their defaults and are logged. */
export function parseAlertDocument(snapshot: DocumentSnapshot): Alert {
  const data = decodeTimestamps(snapshot.data() ?? {});
  const { value, defaultedFields } = parseAlert(snapshot.id, data, Date.now());
  if (defaultedFields.length > 0) {
    logger.warn('Alert fields took their defaults', { alertId: snapshot.id, defaultedFields });
  }
  return value;
}
