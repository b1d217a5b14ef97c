import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
} from '../../../tests/support/builders';
import { resolveAfter } from '../../../tests/support/resolveAfter';
import { advanceTime, startTestDevice } from '../../../tests/support/testDevice';
import { withTimeout } from '../../shared/utils/withTimeout';
import { useConnectionStore } from '../../store/useConnectionStore';
import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { endShift } from '../session/sessionActions';

/** Starts a device with one notified alert, on a server where its Accept succeeds. */
async function startNotifiedDevice() {
  const device = await startTestDevice({ alerts: [buildAlert()] });
  device.server.handlers.acceptAlert = () => {
    device.server.updateState({ alerts: [buildAcceptedAlert(buildShift())] });
    return { ok: true };
  };

  async function sendResponse(action: 'accept' | 'open') {
    device.phone.respondToNotification({ action, alertId: 'alert-1' });
    await advanceTime();
  }

  function getOutcome() {
    return device.getShownNotifications().find(({ id }) => id === 'outcome-alert-1');
  }

  return { ...device, sendResponse, getOutcome };
}

describe('Accept on the lock screen', () => {
  it('replaces the alert with a confirmation when it succeeds', async () => {
    const device = await startNotifiedDevice();

    await device.sendResponse('accept');

    expect(device.getShownNotifications()).toMatchObject([
      { channel: 'status', title: 'Accepted by you', body: 'Room 12 bathroom · Fall' },
    ]);
  });

  it('confirms nothing before the server replies', async () => {
    const device = await startNotifiedDevice();
    device.server.handlers.acceptAlert = () => resolveAfter(2_000, { ok: true });

    await device.sendResponse('accept');

    expect(device.getOutcome()).toBeUndefined();
  });

  it('names the assignee after a conflict', async () => {
    const device = await startNotifiedDevice();
    device.server.handlers.acceptAlert = () => ({
      ok: false,
      reason: 'alreadyAccepted',
      acceptedBy: 'Tom Reyes',
    });

    await device.sendResponse('accept');
    await device.updateServer({ alerts: [buildAcceptedAlert(buildColleagueShift())] });

    expect(device.getShownNotifications()).toMatchObject([
      { channel: 'warning', title: 'Already accepted by Tom Reyes' },
    ]);
  });

  it('reports a timeout as unconfirmed, and does not retry', async () => {
    const device = await startNotifiedDevice();
    device.server.handlers.acceptAlert = () =>
      withTimeout('acceptAlert', 10_000, new Promise<never>(() => {}));

    await device.sendResponse('accept');
    await advanceTime(60_000);

    expect(device.getOutcome()?.title).toContain('Couldn’t confirm');
    expect(device.server.getRequests('acceptAlert')).toHaveLength(1);
  });

  it('is blocked while offline', async () => {
    const device = await startNotifiedDevice();
    await device.disconnectServer();

    await device.sendResponse('accept');

    expect(device.getOutcome()).toMatchObject({
      channel: 'warning',
      title: 'You are offline. Nothing was sent.',
    });
  });

  it('is not replayed after a reconnect', async () => {
    const device = await startNotifiedDevice();
    await device.disconnectServer();
    await device.sendResponse('accept');

    await device.updateServer({ isReachable: true });
    await advanceTime(60_000);

    expect(useConnectionStore.getState().status).toBe('online');
    expect(device.server.getRequests('acceptAlert')).toEqual([]);
  });

  it('reconnects without waiting for the backoff', async () => {
    const device = await startNotifiedDevice();
    await device.disconnectServer();
    await device.updateServer({ isReachable: true });

    await device.sendResponse('accept');

    expect(useConnectionStore.getState().status).toBe('online');
  });

  it('is sent on a cold start, while the status is still connecting', async () => {
    const device = await startNotifiedDevice();
    const statusesAtRequest: string[] = [];
    device.server.handlers.acceptAlert = () => {
      statusesAtRequest.push(useConnectionStore.getState().status);
      return { ok: true };
    };
    await device.terminateApp();

    await device.sendResponse('accept');
    await device.launchApp();

    expect(statusesAtRequest).toEqual(['connecting']);
    expect(device.getOutcome()?.title).toBe('Accepted by you');
  });

  it('is refused between shifts', async () => {
    const device = await startNotifiedDevice();
    await endShift(device.services);

    await device.sendResponse('accept');

    expect(device.getOutcome()?.title).toBe('Your shift has ended');
  });

  it('is not replayed for the next shift', async () => {
    const device = await startNotifiedDevice();
    await endShift(device.services);
    await device.sendResponse('accept');

    await device.signInStaff(buildColleagueShift());

    expect(device.server.getRequests('acceptAlert')).toEqual([]);
  });
});

describe('the outcome notification', () => {
  it.each([
    ['resolved', buildAlert({ state: 'resolved' })],
    ['released', buildAlert({ notificationSequence: 2 })],
    ['reassigned', buildAcceptedAlert(buildColleagueShift(), { notificationSequence: 2 })],
  ])('is removed when the alert is %s', async (_, alert) => {
    const device = await startNotifiedDevice();
    await device.sendResponse('accept');

    await device.updateServer({ alerts: [alert] });

    expect(device.getOutcome()).toBeUndefined();
  });

  it('is removed when the alert was resolved during a restart', async () => {
    const device = await startNotifiedDevice();
    await device.sendResponse('accept');
    await device.terminateApp();
    await device.updateServer({ alerts: [] });

    await device.launchApp();

    expect(device.getOutcome()).toBeUndefined();
  });

  it('is not shown when the reply arrives after sign-out', async () => {
    const device = await startNotifiedDevice();
    device.server.handlers.acceptAlert = () => resolveAfter(2_000, { ok: true });
    await device.sendResponse('accept');

    await endShift(device.services);
    await advanceTime(2_000);

    expect(device.getShownNotifications()).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  it('selects the alert to open', async () => {
    const device = await startNotifiedDevice();

    await device.sendResponse('open');

    expect(useIncomingAlertStore.getState().tappedAlertId).toBe('alert-1');
  });

  it('selects the alert to open on a cold start', async () => {
    const device = await startNotifiedDevice();
    await device.terminateApp();

    await device.sendResponse('open');
    await device.launchApp();

    expect(useIncomingAlertStore.getState().tappedAlertId).toBe('alert-1');
  });

  it('opens nothing for the next shift', async () => {
    const device = await startNotifiedDevice();
    await endShift(device.services);
    await device.sendResponse('open');

    await device.signInStaff(buildColleagueShift());

    expect(useIncomingAlertStore.getState().tappedAlertId).toBeNull();
  });
});
