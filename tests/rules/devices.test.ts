import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  ACTIVE_DEVICES,
  getAllowedClients,
  OTHER_SITE_ID,
  seedDocument,
  setUpRulesTests,
  SITE_ID,
} from './rulesFixture';

const ACTIVE_DEVICES_OF_BOTH_SITES = [...ACTIVE_DEVICES, 'otherSiteLead', 'otherSiteDisplay'];
const HEARTBEAT = { siteId: SITE_ID, lastSeenAt: serverTimestamp() };

setUpRulesTests();

describe('devices', () => {
  it('lets only its owner read a device', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'devices/carer')),
    );

    expect(allowedClients).toEqual(['carer']);
  });

  it('lets only active devices read their own document', async () => {
    const allowedClients = await getAllowedClients((firestore, deviceId) =>
      getDocFromServer(doc(firestore, 'devices', deviceId)),
    );

    expect(allowedClients).toEqual(ACTIVE_DEVICES_OF_BOTH_SITES);
  });

  it.each(['token-1', null])('lets only its owner set pushToken to %p', async (pushToken) => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, 'devices/carer'), { pushToken }),
    );

    expect(allowedClients).toEqual(['carer']);
  });

  it('denies a revoked device its own pushToken', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, 'devices/revokedHandheld'), { pushToken: 'token-1' }),
    );

    expect(allowedClients).toEqual([]);
  });

  it.each([
    ['is not a string', 42],
    ['has over 4096 characters', 'x'.repeat(4097)],
  ])('denies a pushToken that %s', async (_description, pushToken) => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, 'devices/carer'), { pushToken }),
    );

    expect(allowedClients).toEqual([]);
  });

  it.each([
    { siteId: OTHER_SITE_ID },
    { kind: 'display' },
    { zoneIds: ['zone-b'] },
    { openShiftId: 'endedShift-shift' },
    { role: 'lead' },
  ])('lets no client update a device with %j', async (fields) => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, 'devices/endedShift'), { pushToken: 'token-1', ...fields }),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client clear revokedAt', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      updateDoc(doc(firestore, 'devices/revokedHandheld'), { revokedAt: null }),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client create a device', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      setDoc(doc(firestore, 'devices/deletedDevice'), { pushToken: null }),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client delete a device', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      deleteDoc(doc(firestore, 'devices/carer')),
    );

    expect(allowedClients).toEqual([]);
  });
});

describe('presence', () => {
  it('lets only its owner read a document that does not exist yet', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'presence/otherSiteDisplay')),
    );

    expect(allowedClients).toEqual(['otherSiteDisplay']);
  });

  it('lets only its owner read a heartbeat', async () => {
    await seedDocument('presence/carer', HEARTBEAT);

    const allowedClients = await getAllowedClients((firestore) =>
      getDocFromServer(doc(firestore, 'presence/carer')),
    );

    expect(allowedClients).toEqual(['carer']);
  });

  it('lets only its owner write a heartbeat', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      setDoc(doc(firestore, 'presence/carer'), HEARTBEAT),
    );

    expect(allowedClients).toEqual(['carer']);
  });

  it('lets only active devices of a site write a heartbeat with its siteId', async () => {
    const allowedClients = await getAllowedClients((firestore, deviceId) =>
      setDoc(doc(firestore, 'presence', deviceId), HEARTBEAT),
    );

    expect(allowedClients).toEqual(ACTIVE_DEVICES);
  });

  it.each([
    ['a client timestamp', { ...HEARTBEAT, lastSeenAt: new Date('2099-01-01') }],
    ['an extra field', { ...HEARTBEAT, role: 'lead' }],
    ['no siteId', { lastSeenAt: serverTimestamp() }],
    ['no lastSeenAt', { siteId: SITE_ID }],
  ])('denies a heartbeat with %s', async (_description, heartbeat) => {
    const allowedClients = await getAllowedClients((firestore) =>
      setDoc(doc(firestore, 'presence/carer'), heartbeat),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client delete a heartbeat', async () => {
    const allowedClients = await getAllowedClients((firestore) =>
      deleteDoc(doc(firestore, 'presence/carer')),
    );

    expect(allowedClients).toEqual([]);
  });
});
