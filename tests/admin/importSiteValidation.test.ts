import { randomUUID } from 'node:crypto';

import { DEV_PIN_PEPPER } from '../../dev/emulatorConfig';
import { importSite } from '../../scripts/admin/importSite';
import { readStoredSite } from '../../scripts/admin/storedSite';
import { getTestFirestore } from '../support/emulator';
import { buildSiteFile } from './siteFileBuilder';

const firestore = getTestFirestore();

function importFile(siteFile) {
  return importSite(firestore, siteFile, DEV_PIN_PEPPER);
}

describe('importSite validation', () => {
  it.each([
    [{ name: undefined }, 'name: is required'],
    [{ id: 'rowan house' }, 'id: must be 1 to 128 letters'],
    [{ timezone: 'Europe/London' }, 'Unrecognized key: "timezone"'],
    [{ timeZone: 'Europe/Londn' }, 'timeZone: must be an IANA time zone'],
    [{ timeZone: 'BST' }, 'timeZone: must be an IANA time zone'],
    [{ timeZone: '+01:00' }, 'timeZone: must be an IANA time zone'],
    [{ language: 'English' }, 'language: must be a BCP 47 tag'],
    [{ language: 'en_GB' }, 'language: must be a BCP 47 tag'],
    [{ escalationDelaysSec: [60, 0, 180] }, 'escalationDelaysSec[1]: '],
    [{ zones: [] }, 'zones: must have at least one zone'],
    [{ staff: [] }, 'staff: must have at least one staff member'],
  ])('rejects a site with %p', async (overrides, expectedMessage) => {
    await expect(importFile(buildSiteFile(overrides))).rejects.toThrow(expectedMessage);
  });

  it.each([
    [{ pin: 735190 }, 'staff[1].pin: must be a quoted string'],
    [{ pin: '123' }, 'staff[1].pin: must be a string of 4 to 8 digits'],
    [{ pin: undefined }, 'staff[1].pin: is required'],
    [{ role: 'manager' }, 'staff[1].role: '],
    [{ displayName: ' ' }, 'staff[1].displayName: must not be empty'],
    [{ disable: true }, 'staff[1]: Unrecognized key: "disable"'],
  ])('rejects a staff member with %p', async (overrides, expectedMessage) => {
    const siteFile = buildSiteFile();
    Object.assign(siteFile.staff[1], overrides);

    await expect(importFile(siteFile)).rejects.toThrow(expectedMessage);
  });

  it('reports every invalid field at once', async () => {
    await expect(importFile(buildSiteFile({ name: '', theme: 'blue' }))).rejects.toThrow(
      /^name: .+\ntheme: .+$/,
    );
  });

  it('rejects a duplicate PIN without printing it', async () => {
    const siteFile = buildSiteFile();
    siteFile.staff[1].pin = siteFile.staff[0].pin;

    await expect(importFile(siteFile)).rejects.toHaveProperty(
      'message',
      'staff[1].pin: duplicates staff[0].pin',
    );
  });

  it('rejects the PIN of a stored staff member whom the file omits', async () => {
    const siteFile = buildSiteFile();
    await importFile(siteFile);
    const omittedStaffId = siteFile.staff[1].id;
    siteFile.staff[1].id = randomUUID();

    await expect(importFile(siteFile)).rejects.toThrow(
      `staff[1].pin: duplicates the PIN of stored staff member "${omittedStaffId}"`,
    );
  });

  it('writes nothing when only the last entry is invalid', async () => {
    const siteFile = buildSiteFile();
    siteFile.staff[1].pin = siteFile.staff[0].pin;

    await expect(importFile(siteFile)).rejects.toThrow();

    const { site, ...collections } = await readStoredSite(firestore, siteFile.id);
    expect(site.exists).toBe(false);
    expect(collections).toEqual({ zones: [], locations: [], staff: [] });
  });
});

describe.each([
  { path: 'zones[1].id', getItem: (siteFile, index) => siteFile.zones[index] },
  {
    path: 'zones[1].locations[0].id',
    getItem: (siteFile, index) => siteFile.zones[index].locations[0],
  },
  { path: 'staff[1].id', getItem: (siteFile, index) => siteFile.staff[index] },
])('importSite validation of $path', ({ path, getItem }) => {
  it('rejects an id that the file already has', async () => {
    const siteFile = buildSiteFile();
    getItem(siteFile, 1).id = getItem(siteFile, 0).id;

    await expect(importFile(siteFile)).rejects.toThrow(`${path}: duplicates`);
  });

  it('rejects an id of another site', async () => {
    const otherSiteFile = buildSiteFile();
    await importFile(otherSiteFile);
    const foreignId = getItem(otherSiteFile, 0).id;
    const siteFile = buildSiteFile();
    getItem(siteFile, 1).id = foreignId;

    await expect(importFile(siteFile)).rejects.toThrow(
      `${path}: "${foreignId}" belongs to another site`,
    );
  });
});
