import { getAuth } from 'firebase-admin/auth';

import { getFunctionsUrl } from '../../dev/emulatorConfig';
import { formatProvisioningToken } from '../../domain/schemas/provisioning';
import {
  callFunction,
  countSiteDocuments,
  createProvisioningToken,
  createTestSite,
  deleteTestSites,
  exchangeCustomToken,
  getDevice,
  getShift,
  getTestFirestore,
  provisionDevice,
  revokeDevice,
  signInStaff,
} from '../support/emulator';

const INVALID_TOKEN_REFUSAL = { ok: false, reason: 'invalidProvisioningToken' };

let site;

function registerDevice(provisioningToken, options = {}) {
  return callFunction('registerDevice', {
    provisioningToken,
    serverUrl: getFunctionsUrl(),
    ...options,
  });
}

beforeEach(async () => {
  site = await createTestSite();
});

afterEach(deleteTestSites);

describe('registerDevice', () => {
  it('creates a device with the kind and name of the token', async () => {
    const token = await createProvisioningToken(site, { kind: 'display', deviceName: 'Lounge TV' });

    const response = await registerDevice(token, { siteId: site.id });

    expect(response).toMatchObject({ ok: true, siteId: site.id, deviceKind: 'display' });
    expect(await getDevice(response.deviceId)).toMatchObject({
      kind: 'display',
      name: 'Lounge TV',
    });
  });

  it('does not store the credential', async () => {
    const { deviceId, deviceCredential } = await provisionDevice(site);

    const firestore = getTestFirestore();
    const device = await firestore.doc(`devices/${deviceId}`).get();
    const credentials = await firestore
      .collection('deviceCredentials')
      .where('deviceId', '==', deviceId)
      .get();

    const storedText = JSON.stringify([
      device.data(),
      credentials.docs[0].id,
      credentials.docs[0].data(),
    ]);
    expect(storedText).not.toContain(deviceCredential);
  });

  it('ignores case, spaces and hyphens in a typed token', async () => {
    const token = await createProvisioningToken(site);

    const response = await registerDevice(` ${formatProvisioningToken(token).toLowerCase()} `);

    expect(response.ok).toBe(true);
  });

  it('refuses an unknown token', async () => {
    expect(await registerDevice('not-a-token')).toEqual(INVALID_TOKEN_REFUSAL);
  });

  it('refuses an expired token and creates no device', async () => {
    const token = await createProvisioningToken(site, { expiresAt: Date.now() - 1 });

    expect(await registerDevice(token)).toEqual(INVALID_TOKEN_REFUSAL);
    expect(await countSiteDocuments(site.id, 'devices')).toBe(0);
  });

  it('refuses a used token', async () => {
    const token = await createProvisioningToken(site);
    await registerDevice(token);

    expect(await registerDevice(token)).toEqual(INVALID_TOKEN_REFUSAL);
  });

  it('creates one device when a token is redeemed twice at once', async () => {
    const token = await createProvisioningToken(site);

    const responses = await Promise.all([registerDevice(token), registerDevice(token)]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
    expect(await countSiteDocuments(site.id, 'devices')).toBe(1);
  });

  it('refuses a token of another siteId', async () => {
    const token = await createProvisioningToken(site);

    expect(await registerDevice(token, { siteId: 'another-site' })).toEqual(INVALID_TOKEN_REFUSAL);
  });

  it('leaves the token unused after a deviceKind mismatch', async () => {
    const token = await createProvisioningToken(site, { kind: 'handheld' });

    const mismatch = await registerDevice(token, { deviceKind: 'display' });

    expect(mismatch).toEqual({ ok: false, reason: 'deviceKindMismatch' });
    expect((await registerDevice(token, { deviceKind: 'handheld' })).ok).toBe(true);
  });
});

describe('signInDevice', () => {
  it('gives the device claims and no shift claim, also during a shift', async () => {
    const { deviceId, deviceCredential } = await signInStaff(site);

    const { customToken } = await callFunction('signInDevice', { deviceCredential });

    const claims = await getAuth().verifyIdToken((await exchangeCustomToken(customToken)).idToken);
    expect(claims).toMatchObject({
      uid: deviceId,
      deviceId,
      siteId: site.id,
      deviceKind: 'handheld',
    });
    expect(claims).not.toHaveProperty('shiftId');
  });

  it('answers deviceRevoked for a revoked device', async () => {
    const device = await provisionDevice(site);
    await revokeDevice(device);

    const response = await callFunction('signInDevice', {
      deviceCredential: device.deviceCredential,
    });

    expect(response).toEqual({ ok: false, reason: 'deviceRevoked' });
  });

  it('answers deviceRevoked for an unknown credential', async () => {
    const response = await callFunction('signInDevice', { deviceCredential: 'unknown' });

    expect(response).toEqual({ ok: false, reason: 'deviceRevoked' });
  });
});

describe('setZones', () => {
  it('updates the device and its open shift', async () => {
    const carer = await signInStaff(site);
    const zoneIds = [site.zoneA.id, site.zoneB.id];

    await carer.setZones({ zoneIds });

    expect((await getDevice(carer.deviceId)).zoneIds).toEqual(zoneIds);
    expect((await getShift(carer.shiftId)).zoneIds).toEqual(zoneIds);
  });

  it('rejects empty zoneIds for a handheld', async () => {
    const handheld = await provisionDevice(site);

    await expect(handheld.setZones({ zoneIds: [] })).rejects.toThrow('zoneIds');
  });

  it('accepts empty zoneIds for a display', async () => {
    const display = await provisionDevice(site, { kind: 'display', zoneIds: [site.zoneA.id] });

    await display.setZones({ zoneIds: [] });

    expect((await getDevice(display.deviceId)).zoneIds).toEqual([]);
  });
});
