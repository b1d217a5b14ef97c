import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildAlert,
  buildColleagueShift,
  buildDevice,
  buildShift,
  buildSite,
  NOW,
} from '../../../tests/support/builders';
import { buildCustomToken } from '../../../tests/support/fakeBackend';
import { resolveAfter } from '../../../tests/support/resolveAfter';
import { advanceTime, captureWarnings, startTestDevice } from '../../../tests/support/testDevice';
import { en } from '../../shared/i18n/en';
import { BackendError } from '../../shared/services/backend';
import { useConnectionStore } from '../../store/useConnectionStore';
import { getShiftId, useSessionStore } from '../../store/useSessionStore';
import { endShift, startShift } from './sessionActions';

const PERMISSION_ERROR = new BackendError('permissionDenied', 'Injected failure');
const REPLACED_SHIFT = buildShift({ endedAt: NOW, endReason: 'signedInElsewhere' });
const REVOKED_DEVICE = buildDevice({ revokedAt: NOW });

async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.join('\n');
}

describe('sign-in', () => {
  it('keeps the shift token when a slower device sign-in is in flight', async () => {
    const { server, services, signInStaff } = await startTestDevice();
    const customToken = buildCustomToken(buildDevice());
    server.handlers.signInDevice = () => resolveAfter(5_000, { ok: true, customToken });
    await endShift(services);
    await advanceTime();

    const signIn = signInStaff(buildColleagueShift());
    await advanceTime(5_000);
    await signIn;

    expect(await server.backend.auth.getClaims()).toMatchObject({ shiftId: 'shift-2' });
    expect(getShiftId()).toBe('shift-2');
  });
});

describe('sign-out', () => {
  it('deletes the cached alerts', async () => {
    const { services } = await startTestDevice({ alerts: [buildAlert()] });
    expect(await readStoredText()).toContain('Room 12 bathroom');

    await endShift(services);

    expect(await readStoredText()).not.toContain('Room 12 bathroom');
  });

  it('ends every notification and tone', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });

    await endShift(device.services);
    await advanceTime(60_000);

    expect(device.getShownNotifications()).toEqual([]);
    expect(device.playedTones).toEqual([1]);
  });

  it('replaces the shift token with a device token', async () => {
    const { server, services } = await startTestDevice();

    await endShift(services);
    await advanceTime();

    expect(await server.backend.auth.getClaims()).toEqual({
      siteId: 'site-1',
      deviceId: 'device-1',
      deviceKind: 'handheld',
    });
  });

  it('keeps the shift while offline', async () => {
    const device = await startTestDevice();
    await device.disconnectServer();

    await expect(endShift(device.services)).rejects.toMatchObject({ code: 'offline' });

    expect(getShiftId()).toBe('shift-1');
  });

  it('does not end the next shift when its reply is late', async () => {
    const device = await startTestDevice();
    device.server.handlers.endShift = () => resolveAfter(8_000, { ok: true });
    const signOut = endShift(device.services);
    await device.updateServer({ shifts: [buildShift({ endedAt: NOW, endReason: 'signedOut' })] });
    await device.signInStaff(buildColleagueShift());

    await advanceTime(8_000);
    await signOut;

    expect(getShiftId()).toBe('shift-2');
  });
});

describe('a shift that the server ends', () => {
  const endReasons = ['signedInElsewhere', 'staffDisabled', 'unreachable'] as const;

  it('returns to the keypad with the reason', async () => {
    const device = await startTestDevice();

    await device.updateServer({ shifts: [REPLACED_SHIFT] });

    expect(useSessionStore.getState()).toMatchObject({
      device: { id: 'device-1' },
      shift: null,
      shiftEndReason: 'signedInElsewhere',
    });
  });

  it.each(endReasons)('replaces its notifications with the reason %s', async (endReason) => {
    const device = await startTestDevice({ alerts: [buildAlert()] });

    await device.updateServer({ shifts: [buildShift({ endedAt: NOW, endReason })] });

    expect(device.getShownNotifications()).toMatchObject([
      { channel: 'warning', body: en.shiftEnd[endReason] },
    ]);
  });

  it('reads the reason when a listener is denied before the shift snapshot', async () => {
    const device = await startTestDevice();

    device.server.failListeners(PERMISSION_ERROR);
    await device.updateServer({ shifts: [REPLACED_SHIFT] });
    await advanceTime(1_000);

    expect(useSessionStore.getState().shiftEndReason).toBe('signedInElsewhere');
  });

  it('notifies although removing the other notifications fails', async () => {
    captureWarnings();
    const device = await startTestDevice();
    const { notifications } = device.phone.services;
    jest.spyOn(notifications, 'removeAllNotifications').mockRejectedValue(new Error());

    await device.updateServer({ shifts: [REPLACED_SHIFT] });

    expect(device.getShownNotifications()).toMatchObject([{ title: 'Your shift has ended' }]);
  });

  it.each([
    ['the staff language', buildShift({ languageOverride: 'es' }), buildSite()],
    ['a site language that changed during the shift', buildShift(), buildSite({ language: 'es' })],
  ])('notifies in %s', async (_, shift, site) => {
    const device = await startTestDevice({ shift });
    await device.updateServer({ site });

    await device.updateServer({ shifts: [REPLACED_SHIFT] });

    expect(device.getShownNotifications()).toMatchObject([{ title: 'Tu turno ha terminado' }]);
  });

  it('has its notification removed at the next sign-in', async () => {
    const device = await startTestDevice();
    await device.updateServer({ shifts: [REPLACED_SHIFT] });

    await device.signInStaff(buildColleagueShift());

    expect(device.getShownNotifications()).toEqual([]);
  });
});

describe('a refused token', () => {
  it('keeps a shift that is still open', async () => {
    const { server } = await startTestDevice();

    server.failListeners(PERMISSION_ERROR);
    await advanceTime(1_000);

    expect(getShiftId()).toBe('shift-1');
    expect(useConnectionStore.getState().status).toBe('online');
  });

  it('is replaced when it cannot be refreshed', async () => {
    const { server } = await startTestDevice({ device: buildDevice({ kind: 'display' }) });
    jest.spyOn(server.backend.auth, 'getClaims').mockRejectedValueOnce(PERMISSION_ERROR);

    server.failListeners(PERMISSION_ERROR);
    await advanceTime(1_000);

    expect(server.getRequests('signInDevice')).toHaveLength(1);
    expect(useConnectionStore.getState().status).toBe('online');
  });

  it('ends the shift with a notification when the shift token is lost', async () => {
    const device = await startTestDevice();
    await device.server.backend.auth.signOut();

    device.server.failListeners(PERMISSION_ERROR);
    await advanceTime(1_000);

    expect(device.getShownNotifications()).toMatchObject([{ body: en.shiftEnd.unreachable }]);
  });
});

describe('revocation', () => {
  async function startRevokedDevice() {
    const device = await startTestDevice({ alerts: [buildAlert()] });
    await device.updateServer({ device: REVOKED_DEVICE });
    await advanceTime(11_000);
    return device;
  }

  it("deletes the credential, the token and the site's data", async () => {
    const { services } = await startRevokedDevice();

    expect(await services.credentialStorage.getCredential()).toBeNull();
    expect(await services.backend.auth.getClaims()).toBeNull();
    expect(await readStoredText()).not.toContain('site-1');
  });

  it('replaces the notifications of the shift with the reason', async () => {
    const device = await startRevokedDevice();

    expect(device.getShownNotifications()).toMatchObject([{ body: en.shiftEnd.deviceRevoked }]);
  });

  it('keeps the reason across a restart', async () => {
    const device = await startRevokedDevice();

    await device.terminateApp();
    await device.launchApp();

    expect(useSessionStore.getState()).toMatchObject({
      isRestored: true,
      device: null,
      shiftEndReason: 'deviceRevoked',
    });
  });

  it('is detected by a PIN sign-in', async () => {
    const { server, services, updateServer } = await startTestDevice({ shift: null });
    server.handlers.signInWithPin = () => ({ ok: false, reason: 'deviceRevoked' });
    await updateServer({ device: REVOKED_DEVICE });

    await expect(startShift(services, '1234')).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(useSessionStore.getState().device).toBeNull();
  });

  it.each(['unreachable', 'permissionDenied', 'rejected'] as const)(
    'is not assumed when signInDevice fails with %s',
    async (code) => {
      const { server, services } = await startTestDevice({ shift: null });
      server.handlers.signInDevice = () =>
        Promise.reject(new BackendError(code, 'Injected failure'));

      server.failListeners(PERMISSION_ERROR);
      await advanceTime(1_000);

      expect(server.getRequests('signInDevice')).toHaveLength(1);
      expect(await services.credentialStorage.getCredential()).toBe('test-credential');
      expect(useSessionStore.getState().device).not.toBeNull();
    },
  );

  it('is not assumed when the credential cannot be read', async () => {
    const { server, services } = await startTestDevice({ shift: null });
    jest.spyOn(services.credentialStorage, 'getCredential').mockRejectedValue(new Error());

    server.failListeners(PERMISSION_ERROR);
    await advanceTime(1_000);

    expect(useSessionStore.getState().device).not.toBeNull();
  });
});
