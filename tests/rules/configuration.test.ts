import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import {
  ACTIVE_DEVICES,
  getAllowedClients,
  seedDocument,
  setUpRulesTests,
  SITE_ID,
} from './rulesFixture';

setUpRulesTests();

beforeAll(async () => {
  await seedDocument(`sites/${SITE_ID}`, { name: 'Willow Court' });
  await seedDocument('zones/zone-a', { siteId: SITE_ID, name: 'Maple Wing' });
  await seedDocument('locations/room-1', { zoneId: 'zone-a', name: 'Room 1' });
});

describe('site configuration', () => {
  it.each([`sites/${SITE_ID}`, 'zones/zone-a', 'locations/room-1'])(
    'lets only active devices of the site read %s',
    async (path) => {
      const allowedClients = await getAllowedClients((firestore) =>
        getDocFromServer(doc(firestore, path)),
      );

      expect(allowedClients).toEqual(ACTIVE_DEVICES);
    },
  );

  it('lets only active devices of the site query its zones', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(query(collection(firestore, 'zones'), where('siteId', '==', SITE_ID))),
    );

    expect(allowedClients).toEqual(ACTIVE_DEVICES);
  });

  it('lets only active devices of the site query the locations of a zone', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(query(collection(firestore, 'locations'), where('zoneId', '==', 'zone-a'))),
    );

    expect(allowedClients).toEqual(ACTIVE_DEVICES);
  });
});

describe('unfiltered queries', () => {
  it.each([
    'sites',
    'zones',
    'locations',
    'staff',
    'devices',
    'presence',
    'shifts',
    'alerts',
    'assistanceRequests',
    'leaderboard',
  ])('lets no client list all %s', async (collectionName) => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(collection(firestore, collectionName)),
    );

    expect(allowedClients).toEqual([]);
  });
});
