import { randomUUID } from 'node:crypto';

import { buildHistory } from '../../dev/seed/buildHistory';
import type { Alert } from '../../domain/schemas/alert';
import { updateLeaderboard } from '../../functions/src/leaderboard/updateLeaderboard';
import { encodeTimestamps, getDocumentRef } from '../../functions/src/shared/documents';
import { buildAlert } from '../support/builders';
import {
  createLocation,
  getAlertEvents,
  getTestFirestore,
  ingestAlert,
  setDocument,
  updateDocument,
  type TestSite,
} from '../support/emulator';

const HISTORY_ALERTS_PER_DAY = 30;

export const LONG_LOCATION_NAME = 'Room 112 assisted bathroom, east corridor';
export const LONG_STAFF_NAME = 'Maria-Magdalena Oyelaran-Whitfield';

export const SAMPLE_CALLS = {
  fall: {
    locationName: 'Room 12 bathroom',
    source: 'pullCord',
    assistanceKind: 'Fall',
    priority: 1,
  },
  door: { locationName: 'Garden door', source: 'door', assistanceKind: 'Door opened', priority: 2 },
  toileting: {
    locationName: 'Room 7',
    source: 'callButton',
    assistanceKind: 'Toileting',
    priority: 2,
  },
  drink: { locationName: 'Room 3', source: 'callButton', assistanceKind: 'Drink', priority: 3 },
} as const;

/** Ingests an alert, then backdates it and its events by `ageSec` and applies `fields`. */
export async function raiseAlert(site: TestSite, ageSec: number, fields: Partial<Alert>) {
  const { locationName = '', zoneId = site.zoneA.id, source, assistanceKind } = fields;
  const locationId = await createLocation(zoneId!, locationName);
  const { id } = await ingestAlert(site, { locationId, source, assistanceKind });
  const createdAt = Date.now() - ageSec * 1000;
  const [creation] = await getAlertEvents(id, 'created');
  await updateDocument(`alerts/${id}/events/${creation.id}`, { at: createdAt });
  await updateDocument(`alerts/${id}`, { ...fields, createdAt });
  return { alertId: id, locationId };
}

/** Writes the waiting alerts numbered from `startIndex` up to, and excluding, `endIndex`. */
export async function writeWaitingAlerts(site: TestSite, startIndex: number, endIndex: number) {
  const calls = [
    SAMPLE_CALLS.toileting,
    SAMPLE_CALLS.drink,
    SAMPLE_CALLS.toileting,
    SAMPLE_CALLS.fall,
  ];
  for (let index = startIndex; index < endIndex; index++) {
    const call = calls[index % calls.length];
    const alert = buildAlert({
      ...call,
      id: randomUUID(),
      siteId: site.id,
      zoneId: site.zoneA.id,
      locationName: call.locationName.replace(/\d+/, String(index + 10)),
      createdAt: Date.now() - index * 3_000,
      deadlineAt: Date.now() + 3_600_000,
    });
    await setDocument(`alerts/${alert.id}`, alert);
  }
}

/** Copies the dev seed's week of history into zone A, and updates the leaderboard. */
export async function writeHistory(site: TestSite) {
  const alerts = buildHistory(site, HISTORY_ALERTS_PER_DAY, Date.now()).map(({ alert }) => ({
    ...alert,
    id: randomUUID(),
    zoneId: site.zoneA.id,
  }));
  const batch = getTestFirestore().batch();
  alerts.forEach((alert) => batch.set(getDocumentRef('alerts', alert.id), encodeTimestamps(alert)));
  await batch.commit();
  await getTestFirestore().runTransaction((transaction) =>
    updateLeaderboard(transaction, site, alerts),
  );
}
