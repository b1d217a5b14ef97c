import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getAllowedClients, seedDocument, setUpRulesTests, SITE_ID } from './rulesFixture';

/** Each row is a document path and a change that a client must not make. */
const PRIVATE_DOCUMENTS = [
  { path: 'staff/staff-1', change: { role: 'lead' } },
  { path: 'provisioningTokens/hash-1', change: { usedAt: null } },
  { path: 'hubKeys/hash-1', change: { siteId: SITE_ID } },
  { path: 'deviceCredentials/hash-1', change: { deviceId: 'carer' } },
  { path: 'staffStates/staff-1', change: { openShiftId: null } },
  { path: `sites/${SITE_ID}/locationStates/room-1`, change: { openAlertIds: [] } },
  { path: `sites/${SITE_ID}/leaderboardAggregates/entry-1`, change: { alertsResolved: 99 } },
];

const READ_ONLY_DOCUMENTS = [
  { path: `sites/${SITE_ID}`, change: { leaderboardEnabled: true, wifiWarningAllowed: true } },
  { path: 'zones/zone-a', change: { name: 'Garden' } },
  { path: 'locations/room-1', change: { zoneId: 'zone-a' } },
  { path: 'shifts/carer-shift', change: { role: 'lead' } },
  { path: 'alerts/alert-1', change: { state: 'resolved' } },
  { path: 'alerts/alert-1/events/event-1', change: { type: 'delivered' } },
  { path: 'assistanceRequests/request-1', change: { responders: ['carer-shift'] } },
  { path: 'leaderboard/entry-1', change: { alertsResolved: 99 } },
];

const ALL_DOCUMENTS = [...PRIVATE_DOCUMENTS, ...READ_ONLY_DOCUMENTS];

setUpRulesTests();

beforeAll(() =>
  Promise.all(ALL_DOCUMENTS.map(({ path }) => seedDocument(path, { siteId: SITE_ID }))),
);

describe('private documents', () => {
  it.each(PRIVATE_DOCUMENTS)('lets no client read $path', async ({ path }) => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, path)),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client query the staff of its site, which hold the PIN hashes', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(query(collection(firestore, 'staff'), where('siteId', '==', SITE_ID))),
    );

    expect(allowedClients).toEqual([]);
  });
});

describe.each(ALL_DOCUMENTS)('$path', ({ path, change }) => {
  it(`lets no client update ${Object.keys(change).join(' or ')}`, async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, path), change),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client create a document in its collection', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      setDoc(doc(firestore, `${path}-new`), { siteId: SITE_ID, ...change }),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client delete it', async () => {
    const allowedClients = await getAllowedClients((firestore) => deleteDoc(doc(firestore, path)));

    expect(allowedClients).toEqual([]);
  });
});
