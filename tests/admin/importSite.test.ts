import { randomUUID } from 'node:crypto';

import { DEV_PIN_PEPPER } from '../../dev/emulatorConfig';
import { SITE_DEFAULTS } from '../../domain/schemas/site';
import { hashPin } from '../../functions/src/shared/hashes';
import { importSite } from '../../scripts/admin/importSite';
import {
  callFunction,
  countSiteDocuments,
  deleteTestSite,
  getTestFirestore,
  provisionDevice,
  updateDocument,
} from '../support/emulator';
import { buildSiteFile } from './siteFileBuilder';

const firestore = getTestFirestore();

let siteFile;

beforeEach(() => {
  siteFile = buildSiteFile();
});

afterEach(() => deleteTestSite(siteFile));

function importFile(overrides = {}) {
  return importSite(firestore, { ...siteFile, ...overrides }, DEV_PIN_PEPPER);
}

async function readData(path) {
  return (await firestore.doc(path).get()).data();
}

async function signInWithPin(pin) {
  const { deviceCredential } = await provisionDevice(siteFile);
  return callFunction('signInWithPin', { deviceCredential, pin });
}

describe('importSite for a new site', () => {
  it('stores a default for each omitted setting', async () => {
    await importFile({ timeZone: 'Europe/London' });

    expect(await readData(`sites/${siteFile.id}`)).toEqual({
      ...SITE_DEFAULTS,
      id: siteFile.id,
      name: 'Rowan House',
      timeZone: 'Europe/London',
    });
  });

  it('stores a hash in place of the PIN', async () => {
    const { pin, ...profile } = siteFile.staff[0];

    await importFile();

    expect(await readData(`staff/${profile.id}`)).toEqual({
      ...profile,
      siteId: siteFile.id,
      pinHash: hashPin(DEV_PIN_PEPPER, siteFile.id, pin),
      languageOverride: null,
      themeOverride: null,
      disabled: false,
    });
  });

  it('lets an imported staff member sign in', async () => {
    await importFile();

    expect(await signInWithPin('048213')).toMatchObject({ ok: true });
  });

  it('imports more than 500 documents', async () => {
    const staff = Array.from({ length: 501 }, (_, index) => ({
      id: randomUUID(),
      displayName: `Carer ${index}`,
      role: 'carer',
      pin: String(100_000 + index),
    }));

    await importFile({ staff });

    expect(await countSiteDocuments(siteFile.id, 'staff')).toBe(501);
  });
});

describe('importSite for a stored site', () => {
  beforeEach(() => importFile({ leaderboardEnabled: true, priorityBySource: { door: 1 } }));

  it('keeps a setting that the file omits', async () => {
    await importFile({ name: 'Rowan Court' });

    expect(await readData(`sites/${siteFile.id}`)).toMatchObject({
      name: 'Rowan Court',
      leaderboardEnabled: true,
    });
  });

  it('replaces priorityBySource as a whole', async () => {
    await importFile({ priorityBySource: { callButton: 3 } });

    expect((await readData(`sites/${siteFile.id}`)).priorityBySource).toEqual({ callButton: 3 });
  });

  it('blocks the sign-in of a staff member whom the file omits', async () => {
    const [remainingMember, omittedMember] = siteFile.staff;

    await importFile({ staff: [remainingMember] });

    expect(await signInWithPin(omittedMember.pin)).toMatchObject({ reason: 'invalidPin' });
  });

  it('keeps a staff member disabled when the file omits the disabled field', async () => {
    const path = `staff/${siteFile.staff[0].id}`;
    await updateDocument(path, { disabled: true });

    await importFile();

    expect((await readData(path)).disabled).toBe(true);
  });

  it('enables a staff member when the file sets disabled to false', async () => {
    const path = `staff/${siteFile.staff[0].id}`;
    await updateDocument(path, { disabled: true });
    siteFile.staff[0].disabled = false;

    await importFile();

    expect((await readData(path)).disabled).toBe(false);
  });

  it('invalidates the previous PIN of a staff member', async () => {
    siteFile.staff[0].pin = '990011';

    await importFile();

    expect(await signInWithPin('048213')).toMatchObject({ reason: 'invalidPin' });
  });

  it('keeps a zone and a location that the file omits', async () => {
    const [remainingZone, omittedZone] = siteFile.zones;

    await importFile({ zones: [remainingZone] });

    expect(await readData(`zones/${omittedZone.id}`)).toMatchObject({ name: 'West Wing' });
    expect(await readData(`locations/${omittedZone.locations[0].id}`)).toMatchObject({
      name: 'Room 2',
    });
  });

  it('reports what the file omits', async () => {
    const { zones, staff } = siteFile;

    const summary = await importFile({ zones: [zones[0]], staff: [staff[0]] });

    expect(summary).toMatchObject({
      disabledStaffIds: [staff[1].id],
      omittedZoneIds: [zones[1].id],
      omittedLocationIds: [zones[1].locations[0].id],
    });
  });

  it('moves a location to another zone', async () => {
    const [sourceZone, targetZone] = siteFile.zones;
    const location = sourceZone.locations.pop();
    targetZone.locations.push(location);

    await importFile();

    expect((await readData(`locations/${location.id}`)).zoneId).toBe(targetZone.id);
  });
});
