import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import QRCode from 'qrcode';

import {
  DEV_PIN_PEPPER,
  EMULATOR_ENVIRONMENT,
  getFunctionsUrl,
  PROJECT_ID,
} from '../../dev/emulatorConfig';
import { normalizeProvisioningToken } from '../../domain/schemas/provisioning';
import {
  callFunction,
  countSiteDocuments,
  createTestSite,
  deleteTestSites,
  ingestAlert,
  provisionDevice,
} from '../support/emulator';
import { buildSiteFile } from './siteFileBuilder';

const serverUrl = getFunctionsUrl();
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'beckon-admin-'));

let site;

beforeEach(async () => {
  site = await createTestSite();
});

afterEach(deleteTestSites);

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Resolves with stdout. Rejects with `code` and `stderr` when the exit code is not 0. */
async function runCli(args, pinPepper = DEV_PIN_PEPPER) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'scripts/admin/main.ts', `--project=${PROJECT_ID}`, ...args],
    { env: { ...process.env, ...EMULATOR_ENVIRONMENT, PIN_PEPPER: pinPepper } },
  );
  return stdout;
}

function runImportSite(siteFile, pinPepper = DEV_PIN_PEPPER) {
  const path = join(temporaryDirectory, 'site.json');
  writeFileSync(path, JSON.stringify(siteFile));
  return runCli(['import-site', `--file=${path}`], pinPepper);
}

/** Returns the printed code. */
async function runProvisionDevice(...extraArgs) {
  const stdout = await runCli([
    'provision-device',
    `--site=${site.id}`,
    '--kind=display',
    '--name=Lounge TV',
    `--server-url=${serverUrl}`,
    ...extraArgs,
  ]);
  return stdout.match(/Code: (\S+)/)[1];
}

describe('import-site', () => {
  it('prints what it imported', async () => {
    const siteFile = buildSiteFile();

    expect(await runImportSite(siteFile)).toBe(
      `Created site ${siteFile.id} in time zone UTC.\nZones: 2. Locations: 2. Staff: 2.\n`,
    );
  });

  it('exits with code 1 and names the invalid field', async () => {
    await expect(runImportSite(buildSiteFile({ name: '' }))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('name: must not be empty'),
    });
  });

  it('requires PIN_PEPPER', async () => {
    await expect(runImportSite(buildSiteFile(), '')).rejects.toThrow('PIN_PEPPER must be set');
  });
});

describe('provision-device', () => {
  it('prints a code that registers a device of the given kind', async () => {
    const provisioningToken = await runProvisionDevice();

    expect(await callFunction('registerDevice', { provisioningToken, serverUrl })).toMatchObject({
      ok: true,
      siteId: site.id,
      deviceKind: 'display',
    });
  });

  it('saves the provisioning payload as a PNG QR code', async () => {
    const path = join(temporaryDirectory, 'code.png');

    const provisioningToken = normalizeProvisioningToken(await runProvisionDevice(`--png=${path}`));

    const expectedText = JSON.stringify({ siteId: site.id, provisioningToken, serverUrl });
    expect(readFileSync(path)).toEqual(await QRCode.toBuffer(expectedText, { scale: 12 }));
  });

  it('issues no token when the output directory does not exist', async () => {
    const path = join(temporaryDirectory, 'missing', 'code.png');

    await expect(runProvisionDevice(`--png=${path}`)).rejects.toThrow('no such file or directory');

    expect(await countSiteDocuments(site.id, 'provisioningTokens')).toBe(0);
  });
});

describe('issue-hub-key', () => {
  it('prints a key that raises alerts at the site', async () => {
    const stdout = await runCli(['issue-hub-key', `--site=${site.id}`]);

    const alert = await ingestAlert({ ...site, hubKey: stdout.match(/Hub key.*: (\S+)/)[1] });

    expect(alert.siteId).toBe(site.id);
  });
});

describe('list-devices', () => {
  it('prints the id, name, kind and status of a device', async () => {
    const { deviceId } = await provisionDevice(site, { deviceName: 'Phone 7' });

    const stdout = await runCli(['list-devices', `--site=${site.id}`]);

    expect(stdout).toMatch(new RegExp(`${deviceId}.+Phone 7.+handheld.+registered`));
  });
});

describe('revoke-device', () => {
  it('blocks the sign-in of the device', async () => {
    const { deviceId, deviceCredential } = await provisionDevice(site);

    await runCli(['revoke-device', `--device=${deviceId}`]);

    expect(await callFunction('signInDevice', { deviceCredential })).toEqual({
      ok: false,
      reason: 'deviceRevoked',
    });
  });
});
