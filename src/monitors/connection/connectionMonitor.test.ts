import { buildAlert, buildDevice, NOW } from '../../../tests/support/builders';
import { resolveAfter } from '../../../tests/support/resolveAfter';
import { advanceTime, startTestDevice } from '../../../tests/support/testDevice';
import { BackendError } from '../../shared/services/backend';
import { callAction } from '../../shared/services/callAction';
import { useAlertStore } from '../../store/useAlertStore';
import { getServerTime, useConnectionStore } from '../../store/useConnectionStore';

const HOUR_MS = 3_600_000;

function getStatus() {
  return useConnectionStore.getState().status;
}

describe('heartbeat', () => {
  it.each([
    [3, 'a handheld on shift', {}],
    [3, 'a board', { device: buildDevice({ kind: 'display' }) }],
    [0, 'a handheld at the keypad', { shift: null }],
  ])('is sent %i times in 30 s by %s', async (expectedCount, _, options) => {
    const { server } = await startTestDevice(options);
    const writePresence = jest.spyOn(server.backend.connection, 'writePresence');

    await advanceTime(30_000);

    expect(writePresence).toHaveBeenCalledTimes(expectedCount);
  });

  it('has at most one write in flight', async () => {
    const device = await startTestDevice();
    const writePresence = jest.spyOn(device.server.backend.connection, 'writePresence');
    await device.updateServer({ isReachable: false });

    device.emitNetworkChange();
    device.emitForeground();

    expect(writePresence).toHaveBeenCalledTimes(1);
  });

  it('fails when an acknowledged write does not return through the listener in 5 s', async () => {
    const { server } = await startTestDevice();
    jest.spyOn(server.backend.connection, 'writePresence').mockResolvedValue();
    await advanceTime(14_999);
    expect(getStatus()).toBe('online');

    await advanceTime(1);

    expect(getStatus()).toBe('offline');
  });

  it('gives the cached list its timestamp', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });
    await advanceTime(20_000);

    await device.disconnectServer();

    expect(useAlertStore.getState()).toEqual({ alerts: [buildAlert()], updatedAt: NOW + 20_000 });
  });
});

describe('status', () => {
  it('changes from connecting to offline after 10 s without a snapshot', async () => {
    await startTestDevice({ isReachable: false });
    expect(getStatus()).toBe('connecting');

    await advanceTime(10_000);

    expect(getStatus()).toBe('offline');
  });

  it('stays offline, with no heartbeat, while the alert listener has no snapshot', async () => {
    const { server } = await startTestDevice();
    jest.spyOn(server.backend.database, 'watchOpenAlerts').mockReturnValue(() => {});

    server.failListeners(new BackendError('rejected', 'Injected failure'));
    await advanceTime(5_000);

    expect(getStatus()).toBe('offline');
    expect(server.getState().lastSeenAt).toBe(NOW);
  });

  it.each([
    ['a suspension', HOUR_MS],
    ['a backward clock jump', -HOUR_MS],
  ])('is not online in the foreground after %s', async (_, clockChangeMs) => {
    const device = await startTestDevice();
    jest.setSystemTime(NOW + clockChangeMs);

    device.emitForeground();

    expect(getStatus()).toBe('connecting');
  });
});

describe('server time', () => {
  it.each([HOUR_MS, -HOUR_MS])('corrects a clock offset of %i ms', async (clockOffsetMs) => {
    await startTestDevice({ clockOffsetMs });

    expect(getServerTime()).toBe(NOW + clockOffsetMs);
  });

  it('is corrected by the first heartbeat after a clock jump', async () => {
    const device = await startTestDevice();
    jest.setSystemTime(NOW - HOUR_MS);
    await device.updateServer({ clockOffsetMs: HOUR_MS });

    await advanceTime(10_000);

    expect(getServerTime()).toBe(NOW + 10_000);
  });

  it('ignores a heartbeat that was in flight during a suspension', async () => {
    const device = await startTestDevice();
    jest.spyOn(device.server.backend.connection, 'writePresence').mockResolvedValue();
    await advanceTime(10_000);
    jest.setSystemTime(NOW + HOUR_MS);

    await device.updateServer({ lastSeenAt: NOW + 10_000 });

    expect(getServerTime()).toBe(NOW + HOUR_MS);
  });
});

describe('reconnect', () => {
  /** Starts a device that has just gone offline, and whose attempts fail immediately. */
  async function startFailingDevice() {
    const device = await startTestDevice();
    const error = new BackendError('unreachable', 'Injected failure');
    const retryDelaysSec: number[] = [];
    let failedAt = NOW;
    const enableNetwork = jest.spyOn(device.server.backend.connection, 'enableNetwork');
    enableNetwork.mockImplementation(async () => {
      retryDelaysSec.push((Date.now() - failedAt) / 1000);
      failedAt = Date.now();
      throw error;
    });
    device.server.failListeners(error);
    return { ...device, enableNetwork, retryDelaysSec };
  }

  it('backs off from 1 s to 30 s', async () => {
    const { retryDelaysSec } = await startFailingDevice();

    await advanceTime(91_000);

    expect(retryDelaysSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('resets the backoff after a success', async () => {
    const device = await startFailingDevice();
    await advanceTime(31_000);
    device.enableNetwork.mockRestore();
    await advanceTime(30_000);

    await device.disconnectServer();

    expect(useConnectionStore.getState().retryAt).toBe(getServerTime() + 1_000);
  });

  it.each(['emitForeground', 'emitNetworkChange'] as const)('is immediate on %s', async (name) => {
    const device = await startFailingDevice();
    await advanceTime(31_000);
    device.enableNetwork.mockRestore();

    device[name]();
    await advanceTime();

    expect(getStatus()).toBe('online');
  });

  it('completes a slow attempt although network changes keep arriving', async () => {
    const device = await startFailingDevice();
    device.enableNetwork.mockImplementation(() => resolveAfter(4_000, undefined));

    setInterval(device.emitNetworkChange, 3_000);
    await advanceTime(10_000);

    expect(getStatus()).toBe('online');
  });

  it('retries after 1 s when the network changed during the failed attempt', async () => {
    const device = await startTestDevice({ isReachable: false });
    await advanceTime(120_000);
    device.emitNetworkChange();

    device.emitNetworkChange();
    await advanceTime(10_000);

    expect(useConnectionStore.getState().retryAt).toBe(getServerTime() + 1_000);
  });

  it('delivers an alert that was raised after a listener error', async () => {
    const device = await startTestDevice();
    device.server.failListeners(new BackendError('rejected', 'Injected failure'));
    await device.updateServer({ alerts: [buildAlert()] });
    expect(getStatus()).toBe('offline');

    await advanceTime(1_000);

    expect(device.getShownNotifications()).toMatchObject([{ alertId: 'alert-1' }]);
  });

  it('does not replay an action that failed before the status was offline', async () => {
    const { server, updateServer } = await startTestDevice();
    await updateServer({ isReachable: false });
    const action = callAction(server.backend, 'resolveAlert', { alertId: 'alert-1' });
    await expect(action).rejects.toMatchObject({ code: 'unreachable' });
    await advanceTime(15_000);

    await updateServer({ isReachable: true });
    await advanceTime(60_000);

    expect(server.getRequests('resolveAlert')).toHaveLength(1);
  });
});
