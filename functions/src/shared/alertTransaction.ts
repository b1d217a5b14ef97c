import { getFirestore, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';

import type { AlertTransition } from '../../../domain/alerts/transition';
import type { Alert } from '../../../domain/schemas/alert';
import type { AlertEvent } from '../../../domain/schemas/alertEvent';
import type { DeadlineScheduler, DeadlineTask } from './deadlineScheduler';
import { encodeTimestamps, getDocumentRef, parseAlertDocument } from './documents';
import { logFailure } from './logFailure';
import { runTransaction } from './runTransaction';

/** The events whose transitions set a new `deadlineAt`. */
const DEADLINE_EVENT_TYPES: AlertEvent['type'][] = [
  'created',
  'accepted',
  'released',
  'escalated',
  'reminder',
];

/** Writes the alert and its events in the current transaction. No-op without events. */
export type SaveTransition = (transition: AlertTransition) => void;

export function getEventRef(alertId: string, eventId: string): DocumentReference {
  return getDocumentRef('alerts', alertId).collection('events').doc(eventId);
}

/** Omits alerts that are missing or belong to another site. */
export async function readAlerts(
  siteId: string,
  alertIds: string[],
  transaction?: Transaction,
): Promise<Alert[]> {
  if (alertIds.length === 0) {
    return [];
  }
  const alertRefs = alertIds.map((alertId) => getDocumentRef('alerts', alertId));
  const snapshots = await (transaction ?? getFirestore()).getAll(...alertRefs);
  return snapshots.filter((snapshot) => snapshot.get('siteId') === siteId).map(parseAlertDocument);
}

export async function requireAlert(
  siteId: string,
  alertId: string,
  transaction?: Transaction,
): Promise<Alert> {
  const [alert] = await readAlerts(siteId, [alertId], transaction);
  if (!alert) {
    throw new HttpsError('not-found', `alertId ${alertId} does not exist at this site`);
  }
  return alert;
}

function writeTransition(transaction: Transaction, { alert, events }: AlertTransition): void {
  transaction.set(getDocumentRef('alerts', alert.id), encodeTimestamps(alert));
  // Firestore orders events with an equal `at` by id, so the index preserves their order.
  const eventIdPrefix = randomUUID();
  events.forEach((newEvent, index) => {
    const event: AlertEvent = { ...newEvent, id: `${eventIdPrefix}-${index}`, alertId: alert.id };
    transaction.set(getEventRef(alert.id, event.id), encodeTimestamps(event));
  });
}

/**
 * Runs a transaction that changes alerts, then enqueues their new deadlines. A failed enqueue is
 * only logged, because `reconcileSites` processes the stored `deadlineAt`.
 */
export async function runAlertTransaction<Result>(
  scheduler: DeadlineScheduler,
  update: (transaction: Transaction, saveTransition: SaveTransition) => Promise<Result>,
): Promise<Result> {
  const committed = await runTransaction(async (transaction) => {
    const tasks: DeadlineTask[] = [];
    const result = await update(transaction, ({ alert, events }) => {
      if (events.length > 0) {
        writeTransition(transaction, { alert, events });
      }
      const hasNewDeadline = events.some((event) => DEADLINE_EVENT_TYPES.includes(event.type));
      if (hasNewDeadline && alert.deadlineAt !== null) {
        tasks.push({ alertId: alert.id, deadlineAt: alert.deadlineAt });
      }
    });
    return { result, tasks };
  });
  await Promise.all(
    committed.tasks.map((task) =>
      logFailure(scheduler.enqueueTask(task), 'Failed to enqueue a deadline task', {
        alertId: task.alertId,
      }),
    ),
  );
  return committed.result;
}
