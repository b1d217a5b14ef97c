import { getFirestore } from 'firebase-admin/firestore';

import type { DeviceKind } from '../../domain/schemas/fields';
import { issueProvisioningToken } from '../../scripts/admin/issueProvisioningToken';
import { getFunctionsUrl } from '../emulatorConfig';
import { callFunction, exchangeCustomToken, requireSuccess } from '../server/apiClient';
import { SITE } from './site';

export interface ProvisionedDevice {
  deviceId: string;
  deviceCredential: string;
}

/** Registers a device and sets its zones, with the calls that the app makes. */
export async function provisionDevice(
  kind: DeviceKind,
  deviceName: string,
  zoneIds: string[],
): Promise<ProvisionedDevice> {
  const { payload } = await issueProvisioningToken(getFirestore(), {
    siteId: SITE.id,
    kind,
    deviceName,
    serverUrl: getFunctionsUrl(),
  });
  const { deviceId, deviceCredential } = requireSuccess(
    await callFunction('registerDevice', payload),
  );
  const { customToken } = requireSuccess(await callFunction('signInDevice', { deviceCredential }));
  const { idToken } = await exchangeCustomToken(customToken);
  await callFunction('setZones', { zoneIds }, idToken);
  return { deviceId, deviceCredential };
}
