import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { EventEmitter, once } from 'node:events';

import { OPEN_ALERT_STATES } from '../../domain/schemas/alert';
import {
  getAllowedClients,
  getClient,
  OPEN_SHIFTS,
  seedDocument,
  setUpRulesTests,
  SITE_ID,
} from './rulesFixture';

setUpRulesTests();

function getClientsAllowedToQueryAlerts(...constraints: QueryConstraint[]) {
  return getAllowedClients((firestore) =>
    getDocsFromServer(
      query(collection(firestore, 'alerts'), where('siteId', '==', SITE_ID), ...constraints),
    ),
  );
}

describe('alerts', () => {
  it('lets only displays and open shifts query the open alerts', async () => {
    const allowedClients = await getClientsAllowedToQueryAlerts(
      where('state', 'in', OPEN_ALERT_STATES),
    );

    expect(allowedClients).toEqual(['display', ...OPEN_SHIFTS]);
  });

  it.each(OPEN_ALERT_STATES)(
    'lets only displays and open shifts read an alert in state %s',
    async (state) => {
      await seedDocument('alerts/alert-1', { siteId: SITE_ID, state });

      const allowedClients = await getAllowedClients((firestore) =>
        getDocFromServer(doc(firestore, 'alerts/alert-1')),
      );

      expect(allowedClients).toEqual(['display', ...OPEN_SHIFTS]);
    },
  );

  it('lets only open shifts read the notes of a resolved alert', async () => {
    await seedDocument('alerts/alert-1', {
      siteId: SITE_ID,
      state: 'resolved',
      notes: 'No injury',
    });

    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'alerts/alert-1')),
    );

    expect(allowedClients).toEqual(OPEN_SHIFTS);
  });

  it("removes a resolved alert from a display's listener without its notes", async () => {
    await seedDocument('alerts/alert-2', { siteId: SITE_ID, state: 'accepted', notes: null });
    const openAlertsQuery = query(
      collection(getClient('display'), 'alerts'),
      where('siteId', '==', SITE_ID),
      where('state', 'in', OPEN_ALERT_STATES),
    );
    const listener = new EventEmitter();
    const unsubscribe = onSnapshot(
      openAlertsQuery,
      (snapshot) => listener.emit(snapshot.metadata.fromCache ? 'cache' : 'server', snapshot),
      (error) => listener.emit('error', error),
    );
    await once(listener, 'server');
    const nextSnapshot = once(listener, 'server');

    await seedDocument('alerts/alert-2', {
      siteId: SITE_ID,
      state: 'resolved',
      notes: 'No injury',
    });

    const [snapshot] = await nextSnapshot.finally(unsubscribe);
    const changes = snapshot
      .docChanges()
      .map((change) => ({ type: change.type, notes: change.doc.get('notes') }));
    expect(changes).toEqual([{ type: 'removed', notes: null }]);
  });

  it('lets only open shifts query the history', async () => {
    const allowedClients = await getClientsAllowedToQueryAlerts(
      where('state', '==', 'resolved'),
      where('zoneId', 'in', ['zone-a', 'zone-b']),
      where('createdAt', '>=', new Date(0)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(30),
    );

    expect(allowedClients).toEqual(OPEN_SHIFTS);
  });

  it('lets only open shifts query without a state filter', async () => {
    expect(await getClientsAllowedToQueryAlerts()).toEqual(OPEN_SHIFTS);
  });
});

describe('alert events', () => {
  it('lets only open shifts query the timeline', async () => {
    await seedDocument('alerts/alert-1', { siteId: SITE_ID, state: 'new' });
    await seedDocument('alerts/alert-1/events/event-1', { type: 'created', at: new Date(0) });

    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(query(collection(firestore, 'alerts/alert-1/events'), orderBy('at'))),
    );

    expect(allowedClients).toEqual(OPEN_SHIFTS);
  });
});

describe('assistance requests', () => {
  it('lets only open shifts read a request and its note', async () => {
    await seedDocument('assistanceRequests/request-1', {
      siteId: SITE_ID,
      note: 'Bring the hoist',
    });

    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'assistanceRequests/request-1')),
    );

    expect(allowedClients).toEqual(OPEN_SHIFTS);
  });
});
