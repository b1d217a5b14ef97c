import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAlert, buildDevice, buildShift, buildSite, NOW } from '../../tests/support/builders';
import { advanceTime, captureWarnings, startTestDevice } from '../../tests/support/testDevice';
import { i18n } from '../shared/i18n/i18n';
import { resolveTheme } from '../shared/utils/inheritedSettings';
import { restoreStores } from '../store/lifecycle';
import storageVersion1 from '../store/storageVersion1.fixture.json';
import { useAlertStore } from '../store/useAlertStore';
import { getServerTime, useConnectionStore } from '../store/useConnectionStore';
import { usePreferenceStore } from '../store/usePreferenceStore';
import { getShiftId, useSessionStore } from '../store/useSessionStore';
import { useSiteStore } from '../store/useSiteStore';
import { endShift, startShift } from './session/sessionActions';

/** Returns a device whose process ended while one notified alert was waiting. */
async function startTerminatedDevice() {
  const device = await startTestDevice({ alerts: [buildAlert()] });
  await device.terminateApp();
  device.phone.setState({ notificationLog: [] });
  return device;
}

describe('restart', () => {
  it('resumes the shift without signing in', async () => {
    const device = await startTerminatedDevice();

    await device.launchApp();

    expect(getShiftId()).toBe('shift-1');
    expect(useConnectionStore.getState().status).toBe('online');
    expect(device.server.getRequests('signInDevice')).toEqual([]);
  });

  it('notifies of an alert that is still waiting', async () => {
    const device = await startTerminatedDevice();

    await device.launchApp();

    expect(device.getNotificationLog()).toMatchObject([{ alertId: 'alert-1' }]);
  });

  it('dismisses, without notifying, a cached alert that was resolved meanwhile', async () => {
    const device = await startTerminatedDevice();
    await device.updateServer({ alerts: [] });

    await device.launchApp();

    expect(device.getNotificationLog()).toEqual([]);
    expect(device.getShownNotifications()).toEqual([]);
  });

  it('resumes offline with the cached list and its timestamp', async () => {
    const device = await startTerminatedDevice();
    await device.updateServer({ isReachable: false });

    await device.launchApp();
    await advanceTime(30_000);

    expect(getShiftId()).toBe('shift-1');
    expect(useConnectionStore.getState().status).toBe('offline');
    expect(useAlertStore.getState()).toEqual({ alerts: [buildAlert()], updatedAt: NOW });
  });

  it('ends a shift that the server ended meanwhile', async () => {
    const device = await startTerminatedDevice();
    await device.updateServer({ shifts: [buildShift({ endedAt: NOW, endReason: 'unreachable' })] });

    await device.launchApp();

    expect(getShiftId()).toBeNull();
    expect(device.getShownNotifications()).toMatchObject([{ title: 'Your shift has ended' }]);
  });

  it('keeps a PIN lockout and its remaining time on a device with a wrong clock', async () => {
    const device = await startTestDevice({ shift: null });
    const lockout = { unlockAt: NOW - 3_600_000, lockDurationMs: 300_000 };
    device.server.handlers.signInWithPin = () => ({
      ok: false,
      reason: 'pinEntryLocked',
      ...lockout,
    });
    await startShift(device.services, '0000');

    await device.terminateApp();
    await device.launchApp();

    expect(useSessionStore.getState().pinUnlockAt).toBe(getServerTime() + 300_000);
  });
});

describe('storage', () => {
  // Installed apps hold the fixture's format. If this fails, add a migration and keep the fixture.
  it.each([
    ['beckon.alerts', useAlertStore],
    ['beckon.connection', useConnectionStore],
    ['beckon.preferences', usePreferenceStore],
    ['beckon.session', useSessionStore],
    ['beckon.site', useSiteStore],
  ] as const)('restores version 1 of %s', async (key, store) => {
    await AsyncStorage.setItem(key, JSON.stringify(storageVersion1[key]));

    await restoreStores();

    expect(store.getState()).toMatchObject(storageVersion1[key].state);
  });

  describe.each([
    ['truncated JSON', '{"state":{"alerts":[{"id":'],
    ['an invalid alert', '{"state":{"alerts":[{"id":7}],"updatedAt":1},"version":1}'],
  ])('with %s as the cached snapshot', (_, storedValue) => {
    it('reports no snapshot while offline', async () => {
      const device = await startTerminatedDevice();
      await AsyncStorage.setItem('beckon.alerts', storedValue);
      await device.updateServer({ isReachable: false });

      await device.launchApp();

      expect(useAlertStore.getState()).toEqual({ alerts: [], updatedAt: null });
    });

    it('notifies from the server snapshot', async () => {
      const device = await startTerminatedDevice();
      await AsyncStorage.setItem('beckon.alerts', storedValue);

      await device.launchApp();

      expect(device.getNotificationLog()).toMatchObject([{ alertId: 'alert-1' }]);
    });
  });

  it('opens the keypad, not Provisioning, when the stored session is corrupt', async () => {
    const device = await startTerminatedDevice();
    await AsyncStorage.setItem('beckon.session', '{');

    await device.launchApp();

    expect(useSessionStore.getState()).toMatchObject({
      isRestored: true,
      device: { id: 'device-1' },
      shift: null,
    });
  });

  it('restores a board from its credential after the system has purged storage', async () => {
    const board = await startTestDevice({ device: buildDevice({ kind: 'display' }) });
    await board.terminateApp();
    await AsyncStorage.clear();
    await board.updateServer({ alerts: [buildAlert()] });

    await board.launchApp();

    expect(board.playedTones).toEqual([1]);
  });

  it('logs a failed write and still notifies', async () => {
    const warningSpy = captureWarnings();
    const device = await startTestDevice();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error());

    await device.updateServer({ alerts: [buildAlert()] });

    expect(warningSpy).toHaveBeenCalledWith('setItem(beckon.alerts) failed', expect.any(Error));
    expect(device.getNotificationLog()).toHaveLength(1);
  });
});

describe('inherited settings', () => {
  it.each([
    { staffTag: 'es-MX', siteTag: 'fr', deviceTags: ['en-GB'], expected: 'es' },
    { staffTag: null, siteTag: 'es-MX', deviceTags: ['fr-FR'], expected: 'es' },
    { staffTag: 'de', siteTag: 'fr', deviceTags: ['es-ES'], expected: 'fr' },
    { staffTag: null, siteTag: 'de', deviceTags: ['pl-PL', 'fr-CA'], expected: 'fr' },
    { staffTag: null, siteTag: 'de', deviceTags: ['pl-PL'], expected: 'en' },
  ])(
    'select $expected for staff $staffTag, site $siteTag and device $deviceTags',
    async ({ staffTag, siteTag, deviceTags, expected }) => {
      await startTestDevice({
        shift: buildShift({ languageOverride: staffTag }),
        site: buildSite({ language: siteTag }),
        services: { getDeviceLanguages: () => deviceTags },
      });

      expect(i18n.language).toBe(expected);
    },
  );

  it.each([
    ['staff', 'highContrast', 'dark', 'highContrast'],
    ['site', null, 'dark', 'dark'],
    ['app', null, undefined, 'light'],
  ] as const)('select the %s theme for staff %s and site %s', (origin, staff, site, value) => {
    expect(resolveTheme(staff, site)).toEqual({ origin, value });
  });

  it('apply a changed site language to the next notification', async () => {
    const device = await startTestDevice();

    await device.updateServer({ site: buildSite({ language: 'es-MX' }) });
    await device.updateServer({ alerts: [buildAlert()] });

    expect(device.getShownNotifications()).toMatchObject([{ body: 'Urgente · Fall' }]);
  });

  it('apply a changed site language to the Accept action', async () => {
    const device = await startTestDevice();
    const registerChannels = jest.spyOn(device.phone.services.notifications, 'registerChannels');

    await device.updateServer({ site: buildSite({ language: 'es-MX' }) });

    expect(registerChannels.mock.calls).toMatchObject([[{ acceptAction: 'Aceptar' }]]);
  });

  it('return to the site language at sign-out', async () => {
    const { services } = await startTestDevice({ shift: buildShift({ languageOverride: 'fr' }) });

    await endShift(services);

    expect(i18n.language).toBe('en');
  });
});
