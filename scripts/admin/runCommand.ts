import type { Firestore } from 'firebase-admin/firestore';
import { access, constants, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import QRCode from 'qrcode';

import type { Device } from '../../domain/schemas/device';
import { formatProvisioningToken } from '../../domain/schemas/provisioning';
import { hashSecret } from '../../functions/src/shared/hashes';
import { importSite } from './importSite';
import { issueHubKey } from './issueHubKey';
import { issueProvisioningToken } from './issueProvisioningToken';
import { listDevices } from './listDevices';
import type { Command } from './parseCommand';
import { readSiteFile } from './readSiteFile';
import { revokeDevice } from './revokeDevice';
import { ValidationError } from './validation';

function printIds(label: string, ids: string[]): void {
  if (ids.length > 0) {
    console.log(`${label}: ${ids.join(', ')}`);
  }
}

async function runImportSite(firestore: Firestore, path: string): Promise<void> {
  const pinPepper = process.env.PIN_PEPPER;
  if (!pinPepper) {
    throw new ValidationError('PIN_PEPPER must be set to the value of the deployed secret');
  }
  const summary = await importSite(firestore, await readSiteFile(path), pinPepper);
  const { siteId, isNewSite, timeZone, zoneCount, locationCount, staffCount } = summary;
  console.log(`${isNewSite ? 'Created' : 'Updated'} site ${siteId} in time zone ${timeZone}.`);
  console.log(`Zones: ${zoneCount}. Locations: ${locationCount}. Staff: ${staffCount}.`);
  printIds('Disabled staff', summary.disabledStaffIds);
  printIds('Zones kept, although the file omits them', summary.omittedZoneIds);
  printIds('Locations kept, although the file omits them', summary.omittedLocationIds);
}

async function runProvisionDevice(
  firestore: Firestore,
  options: Extract<Command, { command: 'provision-device' }>,
): Promise<void> {
  if (options.png) {
    await access(dirname(options.png), constants.W_OK);
  }
  const { payload, expiresAt } = await issueProvisioningToken(firestore, {
    siteId: options.site,
    kind: options.kind,
    deviceName: options.name,
    serverUrl: options['server-url'],
    validityMin: options['validity-min'],
  });
  const qrText = JSON.stringify(payload);
  console.log(await QRCode.toString(qrText, { type: 'terminal', small: true }));
  console.log(`Code: ${formatProvisioningToken(payload.provisioningToken)}`);
  console.log(`Expires: ${new Date(expiresAt).toISOString()}`);
  if (options.png) {
    await writeFile(options.png, await QRCode.toBuffer(qrText, { scale: 12 }), { mode: 0o600 });
    console.log(`Saved ${options.png}`);
  }
}

async function runIssueHubKey(firestore: Firestore, siteId: string): Promise<void> {
  const hubKey = await issueHubKey(firestore, siteId);
  console.log(`Hub key (shown only once): ${hubKey}`);
  console.log(`To revoke it, delete the Firestore document hubKeys/${hashSecret(hubKey)}`);
}

function getDeviceStatus(device: Device): string {
  if (device.revokedAt !== null) {
    return 'revoked';
  }
  return device.openShiftId === null ? 'registered' : 'on shift';
}

async function runListDevices(firestore: Firestore, siteId: string): Promise<void> {
  const devices = await listDevices(firestore, siteId);
  if (devices.length === 0) {
    console.log(`Site ${siteId} has no devices. Add one with provision-device.`);
    return;
  }
  console.table(
    devices.map((device) => ({
      id: device.id,
      name: device.name,
      kind: device.kind,
      status: getDeviceStatus(device),
      registeredAt: new Date(device.registeredAt).toISOString(),
    })),
  );
}

/** Runs one command and prints its result. */
export async function runCommand(firestore: Firestore, options: Command): Promise<void> {
  switch (options.command) {
    case 'import-site':
      await runImportSite(firestore, options.file);
      break;
    case 'provision-device':
      await runProvisionDevice(firestore, options);
      break;
    case 'issue-hub-key':
      await runIssueHubKey(firestore, options.site);
      break;
    case 'list-devices':
      await runListDevices(firestore, options.site);
      break;
    case 'revoke-device':
      await revokeDevice(firestore, options.device);
      console.log(`Revoked device ${options.device}.`);
      break;
  }
}
