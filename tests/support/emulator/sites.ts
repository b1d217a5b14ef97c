import { randomUUID } from 'node:crypto';

import { DEV_PIN_PEPPER } from '../../../dev/emulatorConfig';
import type { DeviceKind } from '../../../domain/schemas/fields';
import type { Site } from '../../../domain/schemas/site';
import type { Staff } from '../../../domain/schemas/staff';
import { hashPin, hashProvisioningToken, hashSecret } from '../../../functions/src/shared/hashes';
import { generateProvisioningToken } from '../../../scripts/admin/issueProvisioningToken';
import { buildSite } from '../builders';
import { getTestFirestore, setDocument } from './database';

// These functions write as an admin console may: without `id` and without optional fields.

export interface TestZone {
  id: string;
  name: string;
  locationId: string;
  locationName: string;
}

export interface TestSite extends Site {
  hubKey: string;
  zoneA: TestZone;
  zoneB: TestZone;
}

export type StaffOptions = Partial<Omit<Staff, 'id' | 'siteId'>> & { pin?: string };

export interface TestStaff {
  staffId: string;
  displayName: string;
  pin: string;
}

export interface ProvisioningTokenOptions {
  kind?: DeviceKind;
  deviceName?: string;
  expiresAt?: number;
}

const DELETE_BATCH_SIZE = 500;

const undeletedSiteIds = new Set<string>();
let nextPin = 100_000;

/** Returns the id of the new location. */
export async function createLocation(zoneId: string, name: string): Promise<string> {
  const locationId = randomUUID();
  await setDocument(`locations/${locationId}`, { zoneId, name });
  return locationId;
}

/** Creates a zone with one location. */
export async function createZone(
  siteId: string,
  name: string,
  locationName: string,
): Promise<TestZone> {
  const id = randomUUID();
  const [locationId] = await Promise.all([
    createLocation(id, locationName),
    setDocument(`zones/${id}`, { siteId, name }),
  ]);
  return { id, name, locationId, locationName };
}

/** Creates a site with random ids, a hub key and two zones. Nobody is on shift. */
export async function createTestSite(siteOverrides: Partial<Site> = {}): Promise<TestSite> {
  const { id, ...settings } = buildSite({ id: randomUUID(), ...siteOverrides });
  const hubKey = randomUUID();
  undeletedSiteIds.add(id);
  const [zoneA, zoneB] = await Promise.all([
    createZone(id, 'Maple Wing', 'Room 12 bathroom'),
    createZone(id, 'Garden', 'Garden door'),
    setDocument(`sites/${id}`, settings),
    setDocument(`hubKeys/${hashSecret(hubKey)}`, { siteId: id }),
  ]);
  return { ...settings, id, hubKey, zoneA, zoneB };
}

/** The default is a carer with an unused 6-digit PIN. */
export async function createStaff(site: TestSite, options: StaffOptions = {}): Promise<TestStaff> {
  const {
    pin = String(nextPin++),
    displayName = 'Maya Okafor',
    role = 'carer',
    ...profile
  } = options;
  const staffId = randomUUID();
  const pinHash = hashPin(DEV_PIN_PEPPER, site.id, pin);
  await setDocument(`staff/${staffId}`, {
    ...profile,
    siteId: site.id,
    displayName,
    role,
    pinHash,
  });
  return { staffId, displayName, pin };
}

/** The default is a handheld's token that expires in an hour. */
export async function createProvisioningToken(
  site: TestSite,
  options: ProvisioningTokenOptions = {},
): Promise<string> {
  const token = generateProvisioningToken();
  await setDocument(`provisioningTokens/${hashProvisioningToken(token)}`, {
    siteId: site.id,
    kind: 'handheld',
    expiresAt: Date.now() + 3_600_000,
    ...options,
  });
  return token;
}

// Batches run one at a time: thousands of concurrent deletes stall the Firestore emulator.
async function deleteSiteDocuments(siteId: string, collectionName: string): Promise<void> {
  const firestore = getTestFirestore();
  const { docs } = await firestore
    .collection(collectionName)
    .where('siteId', '==', siteId)
    .select()
    .get();
  for (let startIndex = 0; startIndex < docs.length; startIndex += DELETE_BATCH_SIZE) {
    const batch = firestore.batch();
    docs.slice(startIndex, startIndex + DELETE_BATCH_SIZE).forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** Deletes the site's shifts and alerts, which are the documents that `reconcileSites` scans. */
export async function deleteTestSite({ id }: Pick<TestSite, 'id'>): Promise<void> {
  await deleteSiteDocuments(id, 'alerts');
  await deleteSiteDocuments(id, 'shifts');
  undeletedSiteIds.delete(id);
}

/** Calls `deleteTestSite` for every site that this process created. Pass it to `afterEach`. */
export async function deleteTestSites(): Promise<void> {
  await Promise.all([...undeletedSiteIds].map((id) => deleteTestSite({ id })));
}
