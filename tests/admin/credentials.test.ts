import { getFunctionsUrl } from '../../dev/emulatorConfig';
import { hashProvisioningToken } from '../../functions/src/shared/hashes';
import { issueHubKey } from '../../scripts/admin/issueHubKey';
import { issueProvisioningToken } from '../../scripts/admin/issueProvisioningToken';
import { listDevices } from '../../scripts/admin/listDevices';
import { revokeDevice } from '../../scripts/admin/revokeDevice';
import {
  createTestSite,
  deleteTestSites,
  getDevice,
  getTestFirestore,
  provisionDevice,
  sendReset,
} from '../support/emulator';

const firestore = getTestFirestore();
const TOKEN_OPTIONS = { kind: 'handheld', deviceName: 'Phone 1', serverUrl: getFunctionsUrl() };

let site;

beforeEach(async () => {
  site = await createTestSite();
});

afterEach(deleteTestSites);

describe('issueProvisioningToken', () => {
  it('stores an expiry of validityMin from now', async () => {
    const startedAt = Date.now();

    const { payload } = await issueProvisioningToken(firestore, {
      ...TOKEN_OPTIONS,
      siteId: site.id,
      validityMin: 5,
    });

    const tokenHash = hashProvisioningToken(payload.provisioningToken);
    const token = await firestore.doc(`provisioningTokens/${tokenHash}`).get();
    expect(token.get('expiresAt').toMillis()).toBeGreaterThanOrEqual(startedAt + 300_000);
    expect(token.get('expiresAt').toMillis()).toBeLessThanOrEqual(Date.now() + 300_000);
  });

  it('rejects an unknown site', async () => {
    await expect(
      issueProvisioningToken(firestore, { ...TOKEN_OPTIONS, siteId: 'unknown' }),
    ).rejects.toThrow('site "unknown" does not exist');
  });
});

describe('issueHubKey', () => {
  it('leaves the earlier key valid', async () => {
    await issueHubKey(firestore, site.id);

    expect((await sendReset(site)).status).toBe(200);
  });

  it('rejects the key of another site', async () => {
    const otherSite = await createTestSite();

    await expect(issueHubKey(firestore, site.id, otherSite.hubKey)).rejects.toThrow(
      'hubKey: belongs to another site',
    );
  });

  it('rejects an unknown site', async () => {
    await expect(issueHubKey(firestore, 'unknown')).rejects.toThrow(
      'site "unknown" does not exist',
    );
  });
});

describe('listDevices', () => {
  it('excludes the devices of other sites', async () => {
    const device = await provisionDevice(site);
    await provisionDevice(await createTestSite());

    expect(await listDevices(firestore, site.id)).toMatchObject([{ id: device.deviceId }]);
  });
});

describe('revokeDevice', () => {
  it('keeps the first revokedAt when repeated', async () => {
    const { deviceId } = await provisionDevice(site);
    await revokeDevice(firestore, deviceId);
    const { revokedAt } = await getDevice(deviceId);

    await revokeDevice(firestore, deviceId);

    expect((await getDevice(deviceId)).revokedAt).toBe(revokedAt);
  });

  it('rejects an unknown device', async () => {
    await expect(revokeDevice(firestore, 'unknown')).rejects.toThrow(
      'device "unknown" does not exist',
    );
  });
});
