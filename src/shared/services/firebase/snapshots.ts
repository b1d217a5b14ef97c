import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { decodeTimestamps } from '../../../../domain/schemas/timestamps';
import { BackendError, type Observer, type Unsubscribe } from '../backend';
import { toBackendError } from './errors';

/** One query can be out of sync with the server while the heartbeat's listener is in sync. */
const QUERY_SYNC_TIMEOUT_MS = 10_000;

/** Returns undefined for a document that cannot be used. */
type DocumentParser<Value> = (snapshot: DocumentSnapshot) => Value | undefined;

export function getDocumentFields(snapshot: DocumentSnapshot): Record<string, unknown> {
  return { ...decodeTimestamps(snapshot.data() ?? {}), id: snapshot.id };
}

export function createParser<Value>(schema: z.ZodType<Value>): DocumentParser<Value> {
  return (snapshot) => {
    const result = schema.safeParse(getDocumentFields(snapshot));
    if (!result.success) {
      console.warn(`Document ${snapshot.ref.path} is malformed: ${result.error.message}`);
    }
    return result.data;
  };
}

export function watchDocument<Value>(
  reference: DocumentReference,
  parseDocument: DocumentParser<Value>,
  observer: Observer<Value>,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) {
        return;
      }
      const value = parseDocument(snapshot);
      if (value === undefined) {
        observer.onError(new BackendError('rejected', `Document ${reference.path} is malformed`));
      } else {
        observer.onData(value);
      }
    },
    (error) => observer.onError(toBackendError(error)),
  );
}

/** Parses only the changed documents, so that an unchanged value keeps its object identity. */
export function watchQuery<Value>(
  query: Query,
  parseDocument: DocumentParser<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  const valuesById = new Map<string, Value | undefined>();
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function reportSyncTimeout(): void {
    const message = `The query had no server snapshot for ${QUERY_SYNC_TIMEOUT_MS} ms`;
    observer.onError(new BackendError('unreachable', message));
  }

  const unsubscribe = onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') {
          valuesById.delete(change.doc.id);
        } else {
          valuesById.set(change.doc.id, parseDocument(change.doc));
        }
      }
      if (snapshot.metadata.fromCache) {
        syncTimer ??= setTimeout(reportSyncTimeout, QUERY_SYNC_TIMEOUT_MS);
        return;
      }
      clearTimeout(syncTimer);
      syncTimer = undefined;
      const values = snapshot.docs.map((document) => valuesById.get(document.id));
      observer.onData(values.filter((value) => value !== undefined));
    },
    (error) => observer.onError(toBackendError(error)),
  );

  return () => {
    clearTimeout(syncTimer);
    unsubscribe();
  };
}
