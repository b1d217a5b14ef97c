import { getFirestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { toDataURL } from 'qrcode';

import type { DeviceKind } from '../../domain/schemas/fields';
import { formatProvisioningToken } from '../../domain/schemas/provisioning';
import { issueProvisioningToken } from '../../scripts/admin/issueProvisioningToken';
import { getFunctionsUrl } from '../emulatorConfig';
import { provisionDevice } from '../seed/devices';
import { SITE, ZONES } from '../seed/site';
import { METRO_PORT } from '../server/ports';
import type { PreviewDevice, ProvisioningCode } from './api';
import { CONSOLE_HOST } from './consoleHost';

const DEVICES: { kind: DeviceKind; name: string; zoneIds: string[] }[] = [
  { kind: 'handheld', name: 'Phone 1', zoneIds: ['maple-wing', 'garden'] },
  { kind: 'handheld', name: 'Phone 2', zoneIds: ['maple-wing', 'memory-care'] },
  { kind: 'display', name: 'Board', zoneIds: ZONES.map((zone) => zone.id) },
];

/** A host for each device separates its storage, its Auth session and its connection limit. */
function getPreviewUrl(subdomain: string, kind: DeviceKind): URL {
  const url = new URL(`http://${subdomain}.${CONSOLE_HOST}:${METRO_PORT}/`);
  if (kind === 'display') {
    url.searchParams.set('device', 'display');
  }
  return url;
}

export async function provisionPreviewDevices(): Promise<PreviewDevice[]> {
  const devices: PreviewDevice[] = [];
  for (const [index, { kind, name, zoneIds }] of DEVICES.entries()) {
    const { deviceCredential } = await provisionDevice(kind, name, zoneIds);
    const url = getPreviewUrl(`device${index + 1}`, kind);
    url.searchParams.set('credential', deviceCredential);
    const zoneNames = ZONES.filter((zone) => zoneIds.includes(zone.id)).map((zone) => zone.name);
    devices.push({ kind, name, zoneNames, url: url.href });
  }
  return devices;
}

export async function issueProvisioningCode(
  kind: DeviceKind,
  devHost: string,
): Promise<ProvisioningCode> {
  const suffix = randomBytes(2).toString('hex');
  const { payload, expiresAt } = await issueProvisioningToken(getFirestore(), {
    siteId: SITE.id,
    kind,
    deviceName: `${kind === 'display' ? 'Board' : 'Phone'} ${suffix}`,
    serverUrl: getFunctionsUrl(devHost),
  });
  return {
    kind,
    text: formatProvisioningToken(payload.provisioningToken),
    qrDataUrl: await toDataURL(JSON.stringify(payload), { scale: 10, margin: 2 }),
    expiresAt,
    blankDeviceUrl: getPreviewUrl(`device-${suffix}`, kind).href,
  };
}
