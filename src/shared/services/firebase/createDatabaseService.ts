import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  updateDoc,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { compareAlerts } from '../../../../domain/alerts/state';
import { OPEN_ALERT_STATES } from '../../../../domain/schemas/alert';
import { alertEventSchema } from '../../../../domain/schemas/alertEvent';
import { assistanceRequestSchema } from '../../../../domain/schemas/assistanceRequest';
import { deviceSchema } from '../../../../domain/schemas/device';
import { leaderboardEntrySchema } from '../../../../domain/schemas/leaderboard';
import { shiftSchema, type Shift } from '../../../../domain/schemas/shift';
import { locationSchema, parseSite, zoneSchema } from '../../../../domain/schemas/site';
import type { DatabaseService } from '../backend';
import { awaitRequest } from './awaitRequest';
import { getHistoryPage } from './getHistoryPage';
import { parseAlertDocument } from './parseAlertDocument';
import { createParser, getDocumentFields, watchDocument, watchQuery } from './snapshots';

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}

export function createDatabaseService(firestore: Firestore): DatabaseService {
  function buildSiteQuery(path: string, siteId: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(firestore, path), where('siteId', '==', siteId), ...constraints);
  }

  async function readShift(shiftId: string): Promise<Shift> {
    const snapshot = await getDocFromServer(doc(firestore, 'shifts', shiftId));
    return shiftSchema.parse(getDocumentFields(snapshot));
  }

  return {
    watchSite: (siteId, observer) =>
      watchDocument(
        doc(firestore, 'sites', siteId),
        (snapshot) => parseSite(siteId, getDocumentFields(snapshot)).value,
        observer,
      ),

    watchZones: (siteId, observer) =>
      watchQuery(buildSiteQuery('zones', siteId), createParser(zoneSchema), {
        onData: (zones) => observer.onData(sortByName(zones)),
        onError: observer.onError,
      }),

    watchOpenShifts: (siteId, observer) =>
      watchQuery(
        buildSiteQuery('shifts', siteId, where('endedAt', '==', null)),
        createParser(shiftSchema),
        observer,
      ),

    // Sorted on the device: orderBy would omit an alert that lacks `priority` or `createdAt`.
    watchOpenAlerts: (siteId, observer) =>
      watchQuery(
        buildSiteQuery('alerts', siteId, where('state', 'in', OPEN_ALERT_STATES)),
        parseAlertDocument,
        {
          onData: (alerts) => observer.onData(alerts.sort(compareAlerts)),
          onError: observer.onError,
        },
      ),

    watchLeaderboard: (siteId, observer) =>
      watchQuery(
        buildSiteQuery('leaderboard', siteId),
        createParser(leaderboardEntrySchema),
        observer,
      ),

    watchDevice: (deviceId, observer) =>
      watchDocument(doc(firestore, 'devices', deviceId), createParser(deviceSchema), observer),

    watchShift: (shiftId, observer) =>
      watchDocument(doc(firestore, 'shifts', shiftId), createParser(shiftSchema), observer),

    watchAlert: (alertId, observer) =>
      watchDocument(doc(firestore, 'alerts', alertId), parseAlertDocument, observer),

    watchAssistanceRequest: (requestId, observer) =>
      watchDocument(
        doc(firestore, 'assistanceRequests', requestId),
        createParser(assistanceRequestSchema),
        observer,
      ),

    watchAlertEvents: (alertId, observer) =>
      watchQuery(
        query(collection(firestore, 'alerts', alertId, 'events'), orderBy('at')),
        createParser(alertEventSchema),
        observer,
      ),

    getShift: (shiftId) => awaitRequest('getShift', readShift(shiftId)),

    getLocations: async (zoneId) => {
      const zoneQuery = query(collection(firestore, 'locations'), where('zoneId', '==', zoneId));
      const snapshot = await awaitRequest('getLocations', getDocsFromServer(zoneQuery));
      const locations = snapshot.docs.map(createParser(locationSchema));
      return sortByName(locations.filter((location) => location !== undefined));
    },

    getHistoryPage: (historyQuery) => getHistoryPage(firestore, historyQuery),

    savePushToken: (deviceId, pushToken) =>
      awaitRequest('savePushToken', updateDoc(doc(firestore, 'devices', deviceId), { pushToken })),
  };
}
