import { createFakePhone } from '../../../dev/fakePhone';
import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
  buildSite,
  NOW,
} from '../../../tests/support/builders';
import { advanceTime, captureWarnings, startTestDevice } from '../../../tests/support/testDevice';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { endShift } from '../session/sessionActions';

describe('watchdog', () => {
  const warning = { channel: 'warning', body: 'Alerts are not reaching this phone. Open Beckon.' };

  it('is silent while heartbeats return', async () => {
    const device = await startTestDevice();

    await advanceTime(200_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it('warns 60 s after the last heartbeat', async () => {
    const device = await startTestDevice();
    await advanceTime(20_000);
    await device.updateServer({ isReachable: false });
    await advanceTime(59_999);
    expect(device.getNotificationLog()).toEqual([]);

    await advanceTime(1);

    expect(device.getNotificationLog()).toMatchObject([warning]);
  });

  it('warns when the shift has never had a heartbeat', async () => {
    const device = await startTestDevice({ isReachable: false });

    await advanceTime(60_000);

    expect(device.getNotificationLog()).toMatchObject([warning]);
  });

  it('warns repeatedly after a crash', async () => {
    const device = await startTestDevice();

    await device.terminateApp();
    await advanceTime(1_800_000);

    expect(device.getNotificationLog()).toMatchObject([warning, warning, warning, warning]);
  });

  it('removes its warning when heartbeats return', async () => {
    const device = await startTestDevice({ isReachable: false });
    await advanceTime(60_000);

    await device.updateServer({ isReachable: true });
    await advanceTime(30_000);

    expect(device.getShownNotifications()).toEqual([]);
  });

  it('is cancelled at sign-out', async () => {
    const device = await startTestDevice();

    await endShift(device.services);
    await advanceTime(1_800_000);

    expect(device.getNotificationLog()).toEqual([]);
  });
});

describe('reminders', () => {
  const alerts = [buildAcceptedAlert(buildShift())];
  const reminder = { title: 'You still have an alert open', body: 'Room 12 bathroom · Fall' };

  it.each([
    ['every 30 s by default', {}, 2],
    ['at the interval of the site', { site: buildSite({ reminderIntervalSec: 20 }) }, 3],
    ['during DND', { shift: buildShift({ dndUntil: NOW + 900_000 }) }, 2],
  ])('repeat %s', async (_, options, expectedCount) => {
    const device = await startTestDevice({ alerts, ...options });

    await advanceTime(60_000);

    expect(device.getNotificationLog()).toMatchObject(Array(expectedCount).fill(reminder));
  });

  it('are not posted when turned off', async () => {
    const device = await startTestDevice({ alerts });

    usePreferenceStore.setState({ reminderOn: false });
    await advanceTime(60_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it("are not posted for a colleague's alert", async () => {
    const device = await startTestDevice({ alerts: [buildAcceptedAlert(buildColleagueShift())] });

    await advanceTime(60_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it('end when the alert is resolved', async () => {
    const device = await startTestDevice({ alerts });
    await advanceTime(30_000);

    await device.updateServer({ alerts: [] });
    await advanceTime(60_000);

    expect(device.getShownNotifications()).toEqual([]);
  });
});

describe('push', () => {
  it('saves the token of the channel', async () => {
    const { server } = await startTestDevice();

    expect(server.getState().device.pushToken).toBe('fake-push-token');
  });

  it('notifies once together with the listener', async () => {
    const device = await startTestDevice();
    const { pushChannel } = device.phone.services;

    pushChannel.emitMessage({ alertId: 'alert-1' });
    await device.updateServer({ alerts: [buildAlert()] });
    pushChannel.emitMessage({ alertId: 'alert-1' });
    await advanceTime();

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('acknowledges a message on its channel', async () => {
    const { phone } = await startTestDevice();

    phone.services.pushChannel.emitMessage({ alertId: 'alert-1' });

    expect(phone.services.pushChannel.acknowledgedAlertIds).toEqual(['alert-1']);
  });

  it('makes an offline device reconnect and notify immediately', async () => {
    const device = await startTestDevice();
    await device.disconnectServer();
    await device.updateServer({ isReachable: true, alerts: [buildAlert()] });

    device.phone.services.pushChannel.emitMessage({ alertId: 'alert-1' });
    await advanceTime();

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('does not affect delivery when the channel fails', async () => {
    captureWarnings();
    const device = await startTestDevice({ shift: null });
    const { pushChannel } = device.phone.services;
    jest.spyOn(pushChannel, 'register').mockRejectedValue(new Error());
    jest.spyOn(pushChannel, 'ack').mockRejectedValue(new Error());
    await device.signInStaff(buildShift());

    pushChannel.emitMessage({ alertId: 'alert-1' });
    await device.updateServer({ alerts: [buildAlert()] });

    expect(device.getNotificationLog()).toHaveLength(1);
  });
});

describe('background execution', () => {
  it('runs from sign-in to sign-out', async () => {
    const { phone, services, signInStaff } = await startTestDevice({ shift: null });
    expect(phone.getState().isRunningInBackground).toBe(false);

    await signInStaff(buildShift());
    expect(phone.getState().isRunningInBackground).toBe(true);

    await endShift(services);
    expect(phone.getState().isRunningInBackground).toBe(false);
  });

  it('starts again in the foreground after the system has stopped it', async () => {
    const { phone, emitForeground } = await startTestDevice();
    phone.setState({ isRunningInBackground: false });

    emitForeground();

    expect(phone.getState().isRunningInBackground).toBe(true);
  });

  it('starts again when a permission is granted', async () => {
    const permissions = { notifications: 'granted', background: 'denied', wifi: 'denied' } as const;
    const { phone } = await startTestDevice({ phone: { permissions } });
    phone.setState({ isRunningInBackground: false });

    phone.setState({ permissions: { ...permissions, background: 'granted' } });
    await advanceTime(60_000);

    expect(phone.getState().isRunningInBackground).toBe(true);
  });
});

describe('device check', () => {
  it('prompts only for undetermined permissions that delivery needs', async () => {
    await startTestDevice({
      phone: {
        permissions: { notifications: 'undetermined', background: 'denied', wifi: 'undetermined' },
      },
    });

    expect(useDeviceCheckStore.getState().permissions).toEqual({
      notifications: 'granted',
      background: 'denied',
      wifi: 'undetermined',
    });
  });

  it('stores the permissions although the battery read fails', async () => {
    captureWarnings();
    const handheld = createFakePhone().services;
    jest.spyOn(handheld.battery, 'getBatteryState').mockRejectedValue(new Error());

    await startTestDevice({ services: { handheld } });

    expect(useDeviceCheckStore.getState().permissions?.wifi).toBe('granted');
  });
});
