import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { ACTIVE_DEVICES, getAllowedClients, setUpRulesTests, SITE_ID } from './rulesFixture';

setUpRulesTests();

describe('shifts', () => {
  it('lets only active devices of the site query its open shifts', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(
        query(
          collection(firestore, 'shifts'),
          where('siteId', '==', SITE_ID),
          where('endedAt', '==', null),
        ),
      ),
    );

    expect(allowedClients).toEqual(ACTIVE_DEVICES);
  });

  it('lets no client run a query that includes ended shifts', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocsFromServer(query(collection(firestore, 'shifts'), where('siteId', '==', SITE_ID))),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets only its own token read an ended shift', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'shifts/endedShift-shift')),
    );

    expect(allowedClients).toEqual(['endedShift']);
  });

  it('denies a revoked device its own shift', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'shifts/revokedHandheld-shift')),
    );

    expect(allowedClients).not.toContain('revokedHandheld');
  });
});
