import fc from 'fast-check';

import { requestSchemas } from '../../domain/api/requests';
import {
  buildHubCall,
  callFunction,
  createProvisioningToken,
  createTestSite,
  deleteTestSites,
  postToFunction,
  provisionDevice,
  signInOnDevice,
  signInStaff,
} from '../support/emulator';

const SEED = 20270109;

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '.', '..', 'a/b', '__name__', '\ud83d', 'x'.repeat(3000), 1e308, -1, ['a/b']),
);

/** Generates an arbitrary value, or `validBody` with an arbitrary value in one of `fields`. */
function createBodyArbitrary(validBody, fields) {
  const mutatedBodyArbitrary = fc
    .tuple(fc.constantFrom('extraField', ...fields), valueArbitrary)
    .map(([field, value]) => ({ ...validBody, [field]: value }));
  return fc.oneof(valueArbitrary, { arbitrary: mutatedBodyArbitrary, weight: 3 });
}

let site;
let lead;
let validArguments;

beforeAll(async () => {
  site = await createTestSite();
  const [sender, spareDevice] = await Promise.all([signInStaff(site), provisionDevice(site)]);
  const { alertId, requestId } = await sender.requestAssistance({ zoneId: site.zoneA.id });
  validArguments = {
    alertId,
    requestId,
    zoneId: site.zoneA.id,
    zoneIds: [site.zoneA.id],
    provisioningToken: await createProvisioningToken(site),
    serverUrl: 'http://127.0.0.1',
    deviceCredential: spareDevice.deviceCredential,
    pin: '9999',
    durationMin: 15,
    period: 'today',
  };
  lead = await signInStaff(site, { role: 'lead' });
});

afterAll(deleteTestSites);

it('POST /alerts/ingest never answers 500 to a malformed body', async () => {
  const call = buildHubCall(site);
  const bodyArbitrary = createBodyArbitrary(call, [...Object.keys(call), 'reset']);

  await fc.assert(
    fc.asyncProperty(bodyArbitrary, async (body) => {
      expect((await postToFunction('alerts/ingest', body, site.hubKey)).status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it.each(Object.keys(requestSchemas))('%s never answers 500 to malformed data', async (name) => {
  // endShift accepts any object, so each callable gets its own shift.
  const { idToken } = await signInOnDevice(lead, lead);
  const dataArbitrary = createBodyArbitrary(
    validArguments,
    Object.keys(requestSchemas[name].shape),
  );

  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      expect((await postToFunction(name, { data }, idToken)).status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: 12 },
  );
});

it('names the invalid argument without its value', async () => {
  const error = await callFunction('signInWithPin', { ...validArguments, pin: '48x21' }).catch(
    (reason) => reason,
  );

  expect(error).toMatchObject({
    status: 'INVALID_ARGUMENT',
    message: expect.stringMatching(/^pin: /),
  });
  expect(error.message).not.toContain('48x21');
});

it.each([
  ['an unknown @type', { '@type': 'unknown' }],
  ['a nested @type', { extraField: [{ '@type': 'unknown' }] }],
  ['3,000 levels of nesting', { extraField: JSON.parse('['.repeat(3_000) + ']'.repeat(3_000)) }],
])('rejects data with %s as an invalid argument', async (_description, fields) => {
  await expect(
    callFunction('signInWithPin', { ...validArguments, ...fields }),
  ).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    message: expect.stringMatching(/^data: /),
  });
});

it('accepts an argument in the 64-bit integer form of the callable protocol', async () => {
  const { idToken } = await signInStaff(site);
  const durationMin = { '@type': 'type.googleapis.com/google.protobuf.Int64Value', value: '15' };

  expect(await callFunction('startDnd', { durationMin }, idToken)).toMatchObject({ ok: true });
});

it('acknowledges a malformed deadline task, so that it is not retried', async () => {
  const response = await postToFunction('processAlertDeadline', { data: { alertId: 'a/b' } });

  expect(response.status).toBe(204);
});
