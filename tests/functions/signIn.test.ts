import { getAuth } from 'firebase-admin/auth';

import { hashSecret } from '../../functions/src/shared/hashes';
import {
  callFunction,
  createStaff,
  createTestSite,
  deleteTestSites,
  getShift,
  provisionDevice,
  revokeDevice,
  signInOnDevice,
  updateDocument,
} from '../support/emulator';

const PIN = '0421';
const WRONG_PIN = '9999';

let site;
let device;
let staff;

function enterPin(pin, { deviceCredential } = device) {
  return callFunction('signInWithPin', { deviceCredential, pin });
}

async function enterWrongPins(attemptCount) {
  const responses = [];
  for (let index = 0; index < attemptCount; index++) {
    responses.push(await enterPin(WRONG_PIN));
  }
  return responses;
}

beforeEach(async () => {
  site = await createTestSite();
  [device, staff] = await Promise.all([
    provisionDevice(site, { zoneIds: [site.zoneA.id] }),
    createStaff(site, { pin: PIN, role: 'nurse', languageOverride: 'es' }),
  ]);
});

afterEach(deleteTestSites);

describe('signInWithPin', () => {
  it("opens a shift with the staff profile and the device's zones", async () => {
    const { shiftId, shift } = await enterPin(PIN);

    expect(shift).toMatchObject({
      staffId: staff.staffId,
      role: 'nurse',
      languageOverride: 'es',
      themeOverride: null,
      zoneIds: [site.zoneA.id],
      endedAt: null,
    });
    expect(await getShift(shiftId)).toEqual(shift);
  });

  it('gives the shift claims to the uid of the device', async () => {
    const { idToken, shiftId } = await signInOnDevice(device, staff);

    expect(await getAuth().verifyIdToken(idToken)).toMatchObject({
      uid: device.deviceId,
      siteId: site.id,
      staffId: staff.staffId,
      shiftId,
      role: 'nurse',
    });
  });

  it('counts a leading zero as a digit', async () => {
    expect((await enterPin(`0${PIN}`)).reason).toBe('invalidPin');
  });

  it("refuses the PIN of another site's staff member", async () => {
    const otherStaff = await createStaff(await createTestSite());

    expect((await enterPin(otherStaff.pin)).reason).toBe('invalidPin');
  });

  it('refuses the PIN of a disabled staff member', async () => {
    await updateDocument(`staff/${staff.staffId}`, { disabled: true });

    expect((await enterPin(PIN)).reason).toBe('invalidPin');
  });

  it('refuses a PIN that two staff members share', async () => {
    await createStaff(site, { pin: PIN });

    expect(await enterPin(PIN)).toEqual({ ok: false, reason: 'duplicatePin' });
  });

  it('accepts a PIN that only a disabled staff member shares', async () => {
    await createStaff(site, { pin: PIN, disabled: true });

    expect((await enterPin(PIN)).shift.staffId).toBe(staff.staffId);
  });

  it('refuses a revoked device', async () => {
    await revokeDevice(device);

    expect(await enterPin(PIN)).toEqual({ ok: false, reason: 'deviceRevoked' });
  });

  it("rejects a display's credential", async () => {
    const display = await provisionDevice(site, { kind: 'display' });

    await expect(enterPin(PIN, display)).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
  });
});

describe('the PIN lockout', () => {
  it('counts remainingTries down and locks on the fifth wrong PIN', async () => {
    const responses = await enterWrongPins(5);

    const outcomes = responses.map((response) => response.remainingTries ?? response.reason);
    expect(outcomes).toEqual([4, 3, 2, 1, 'pinEntryLocked']);
  });

  it('refuses the correct PIN without moving unlockAt', async () => {
    const { unlockAt } = (await enterWrongPins(5)).at(-1);

    expect(await enterPin(PIN)).toMatchObject({ reason: 'pinEntryLocked', unlockAt });
  });

  it('ends at unlockAt', async () => {
    await enterWrongPins(5);
    const path = `deviceCredentials/${hashSecret(device.deviceCredential)}`;
    await updateDocument(path, { 'pinLockout.unlockAt': Date.now() - 1 });

    expect((await enterPin(PIN)).ok).toBe(true);
  });

  it('does not affect another device', async () => {
    await enterWrongPins(5);

    expect((await enterPin(PIN, await provisionDevice(site))).ok).toBe(true);
  });

  it('restarts its count after a sign-in', async () => {
    await enterPin(WRONG_PIN);
    await enterPin(PIN);

    expect((await enterPin(WRONG_PIN)).remainingTries).toBe(4);
  });

  it('counts each of 20 concurrent wrong PINs', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => enterPin(WRONG_PIN)));

    const outcomes = responses.map((response) => response.remainingTries ?? response.reason);
    expect(outcomes.sort()).toEqual([1, 2, 3, 4, ...Array(16).fill('pinEntryLocked')]);
  });
});
