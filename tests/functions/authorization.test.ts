import {
  callFunction,
  createApiClient,
  createStaff,
  createTestSite,
  deleteTestSites,
  provisionDevice,
  refreshIdToken,
  revokeDevice,
  signInOnDevice,
  signInStaff,
} from '../support/emulator';

const DEVICE_CALLABLES = ['setZones', 'ackDelivered'];
const LEAD_CALLABLES = ['getResponseSummary', 'exportAlertsCsv'];
const SHIFT_CALLABLES = [
  'acceptAlert',
  'releaseAlert',
  'resolveAlert',
  'requestAssistance',
  'joinAssistance',
  'startDnd',
  'endDnd',
  'endShift',
  ...LEAD_CALLABLES,
];
const AUTHENTICATED_CALLABLES = [...DEVICE_CALLABLES, ...SHIFT_CALLABLES];

const PERMISSION_DENIED = { status: 'PERMISSION_DENIED' };

// A rejected call changes nothing, so the tests share one site.
let site;

beforeAll(async () => {
  site = await createTestSite();
});

afterAll(deleteTestSites);

it.each(AUTHENTICATED_CALLABLES)('%s rejects a call without a token', async (callableName) => {
  await expect(callFunction(callableName)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
});

describe('the device token of a handheld with an open shift', () => {
  let device;

  beforeAll(async () => {
    device = await provisionDevice(site);
    await signInOnDevice(device, await createStaff(site, { role: 'lead' }));
  });

  it.each(SHIFT_CALLABLES)('cannot call %s', async (callableName) => {
    await expect(device[callableName]()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('the token of an ended shift, refreshed during a later shift on the device', () => {
  let client;

  beforeAll(async () => {
    const lead = await signInStaff(site, { role: 'lead' });
    await lead.endShift();
    await signInOnDevice(lead, lead);
    client = createApiClient(await refreshIdToken(lead.refreshToken));
  });

  it.each(AUTHENTICATED_CALLABLES)('cannot call %s', async (callableName) => {
    await expect(client[callableName]()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('the shift token of a revoked device', () => {
  let lead;

  beforeAll(async () => {
    lead = await signInStaff(site, { role: 'lead' });
    await revokeDevice(lead);
  });

  it.each(AUTHENTICATED_CALLABLES)('cannot call %s', async (callableName) => {
    await expect(lead[callableName]()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a lead of another site', () => {
  let lead;
  let alertId;
  let requestId;

  beforeAll(async () => {
    const sender = await signInStaff(site);
    ({ alertId, requestId } = await sender.requestAssistance({ zoneId: site.zoneA.id }));
    lead = await signInStaff(await createTestSite(), { role: 'lead' });
  });

  it.each([
    'acceptAlert',
    'releaseAlert',
    'resolveAlert',
    'requestAssistance',
    'joinAssistance',
    'ackDelivered',
  ])('does not find the target of %s', async (callableName) => {
    await expect(lead[callableName]({ alertId, requestId })).rejects.toMatchObject({
      status: 'NOT_FOUND',
    });
  });

  it('cannot select a zone', async () => {
    await expect(lead.setZones({ zoneIds: [site.zoneA.id] })).rejects.toThrow('zoneIds');
  });

  it('cannot request assistance in a zone', async () => {
    await expect(lead.requestAssistance({ zoneId: site.zoneA.id })).rejects.toThrow('zoneId');
  });
});
