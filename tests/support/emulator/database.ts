import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';

import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../../dev/emulatorConfig';
import { alertSchema, type Alert } from '../../../domain/schemas/alert';
import { alertEventSchema, type AlertEvent } from '../../../domain/schemas/alertEvent';
import {
  assistanceRequestSchema,
  type AssistanceRequest,
} from '../../../domain/schemas/assistanceRequest';
import { deviceSchema, type Device } from '../../../domain/schemas/device';
import { shiftSchema, type Shift } from '../../../domain/schemas/shift';
import { decodeTimestamps } from '../../../domain/schemas/timestamps';
import { encodeTimestamps } from '../../../functions/src/shared/documents';

const POLL_INTERVAL_MS = 100;

/** Returns the Admin SDK's Firestore, which is always connected to the emulator. */
export function getTestFirestore(): Firestore {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  if (getApps().length === 0) {
    initializeApp({ projectId: PROJECT_ID });
  }
  return getFirestore();
}

/** Times in `data` are epoch milliseconds. */
export async function setDocument(path: string, data: object): Promise<void> {
  await getTestFirestore().doc(path).set(encodeTimestamps(data));
}

/** Times in `changes` are epoch milliseconds. */
export async function updateDocument(path: string, changes: object): Promise<void> {
  await getTestFirestore().doc(path).update(encodeTimestamps(changes));
}

export async function deleteDocument(path: string): Promise<void> {
  await getTestFirestore().doc(path).delete();
}

async function getDocument<Value>(schema: z.ZodType<Value>, path: string): Promise<Value> {
  const snapshot = await getTestFirestore().doc(path).get();
  return schema.parse(decodeTimestamps(snapshot.data() ?? {}));
}

export function getAlert(alertId: string): Promise<Alert> {
  return getDocument(alertSchema, `alerts/${alertId}`);
}

export function getShift(shiftId: string): Promise<Shift> {
  return getDocument(shiftSchema, `shifts/${shiftId}`);
}

export function getDevice(deviceId: string): Promise<Device> {
  return getDocument(deviceSchema, `devices/${deviceId}`);
}

export function getAssistanceRequest(requestId: string): Promise<AssistanceRequest> {
  return getDocument(assistanceRequestSchema, `assistanceRequests/${requestId}`);
}

/** Returns the events oldest first, optionally of one type only. */
export async function getAlertEvents(
  alertId: string,
  type?: AlertEvent['type'],
): Promise<AlertEvent[]> {
  const snapshot = await getTestFirestore()
    .collection(`alerts/${alertId}/events`)
    .orderBy('at')
    .get();
  return snapshot.docs
    .map((document) => alertEventSchema.parse(decodeTimestamps(document.data())))
    .filter((event) => type === undefined || event.type === type);
}

export async function countSiteDocuments(siteId: string, collectionName: string): Promise<number> {
  const query = getTestFirestore().collection(collectionName).where('siteId', '==', siteId);
  return (await query.count().get()).data().count;
}

/** Polls the alert until `predicate` holds, and returns it. */
export async function waitForAlert(
  alertId: string,
  predicate: (alert: Alert) => boolean,
  timeoutMs = 40_000,
): Promise<Alert> {
  const timeoutAt = Date.now() + timeoutMs;
  let alert = await getAlert(alertId);
  while (!predicate(alert)) {
    if (Date.now() > timeoutAt) {
      throw new Error(`predicate was false after ${timeoutMs} ms: ${JSON.stringify(alert)}`);
    }
    await sleep(POLL_INTERVAL_MS);
    alert = await getAlert(alertId);
  }
  return alert;
}
