import { getFunctionsUrl } from '../../../dev/emulatorConfig';
import {
  callFunction,
  exchangeCustomToken,
  requireSuccess,
  type AuthTokens,
} from '../../../dev/server/apiClient';
import { requestSchemas, type ApiRequest, type CallableName } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { setDocument, updateDocument } from './database';
import {
  createProvisioningToken,
  createStaff,
  type ProvisioningTokenOptions,
  type StaffOptions,
  type TestSite,
  type TestStaff,
} from './sites';

/** One method for each callable, called with one ID token. */
type ApiClient = {
  [Name in CallableName]: (request?: ApiRequest<Name>) => Promise<ApiResponse<Name>>;
};

interface TestSession extends ApiClient, AuthTokens {
  /** For `signInWithCustomToken` in a client SDK. */
  customToken: string;
}

/** Its callables use the device token. */
export interface TestDevice extends TestSession {
  siteId: string;
  deviceId: string;
  deviceCredential: string;
}

/** Its callables use the shift token. */
export interface TestShift extends TestDevice, TestStaff {
  shiftId: string;
}

export function createApiClient(idToken?: string): ApiClient {
  const names = Object.keys(requestSchemas) as CallableName[];
  const methods = names.map((name) => [name, (data: unknown) => callFunction(name, data, idToken)]);
  return Object.fromEntries(methods);
}

async function createSession(customToken: string): Promise<TestSession> {
  const tokens = await exchangeCustomToken(customToken);
  return { ...createApiClient(tokens.idToken), ...tokens, customToken };
}

/** Registers a device and signs it in. The default is a handheld without zones. */
export async function provisionDevice(
  site: TestSite,
  { zoneIds, ...tokenOptions }: ProvisioningTokenOptions & { zoneIds?: string[] } = {},
): Promise<TestDevice> {
  const provisioningToken = await createProvisioningToken(site, tokenOptions);
  const { deviceId, deviceCredential } = requireSuccess(
    await callFunction('registerDevice', { provisioningToken, serverUrl: getFunctionsUrl() }),
  );
  const { customToken } = requireSuccess(await callFunction('signInDevice', { deviceCredential }));
  const session = await createSession(customToken);
  if (zoneIds) {
    await session.setZones({ zoneIds });
  }
  return { ...session, siteId: site.id, deviceId, deviceCredential };
}

export async function signInOnDevice(
  { siteId, deviceId, deviceCredential }: TestDevice,
  { staffId, displayName, pin }: TestStaff,
): Promise<TestShift> {
  const { customToken, shiftId } = requireSuccess(
    await callFunction('signInWithPin', { deviceCredential, pin }),
  );
  const session = await createSession(customToken);
  return { ...session, siteId, deviceId, deviceCredential, staffId, displayName, pin, shiftId };
}

/**
 * Signs in a new staff member on a new handheld. The default is a carer in zone A. The shift sends
 * no heartbeat, so `reconcileSites` marks it unreachable after 45 s: see `sendHeartbeat`.
 */
export async function signInStaff(
  site: TestSite,
  { zoneIds = [site.zoneA.id], ...staffOptions }: StaffOptions & { zoneIds?: string[] } = {},
): Promise<TestShift> {
  const [device, staff] = await Promise.all([
    provisionDevice(site, { zoneIds }),
    createStaff(site, staffOptions),
  ]);
  return signInOnDevice(device, staff);
}

export function sendHeartbeat(
  { siteId, deviceId }: Pick<TestDevice, 'siteId' | 'deviceId'>,
  lastSeenAt = Date.now(),
): Promise<void> {
  return setDocument(`presence/${deviceId}`, { siteId, lastSeenAt });
}

export function revokeDevice({ deviceId }: Pick<TestDevice, 'deviceId'>): Promise<void> {
  return updateDocument(`devices/${deviceId}`, { revokedAt: Date.now() });
}
