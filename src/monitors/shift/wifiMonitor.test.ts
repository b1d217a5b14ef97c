import { buildSite, NOW } from '../../../tests/support/builders';
import {
  advanceTime,
  startTestDevice,
  type TestDeviceOptions,
} from '../../../tests/support/testDevice';
import type { WifiState } from '../../shared/services/handheldServices';
import { usePreferenceStore } from '../../store/usePreferenceStore';

const SITE_WIFI: WifiState = { isOnWifi: true, ssid: 'WillowCourt-Staff' };
const UNLISTED_WIFI: WifiState = { isOnWifi: true, ssid: 'Cafe' };
const SITE = buildSite({ wifiWarningAllowed: true, wifiSsids: ['WillowCourt-Staff'] });

async function startWifiDevice(options: TestDeviceOptions = {}) {
  usePreferenceStore.setState({ wifiWarning: true });
  const device = await startTestDevice({ site: SITE, ...options });

  async function joinNetwork(wifiState: WifiState, durationMs: number) {
    device.phone.setState({ wifiState });
    await advanceTime(durationMs);
  }

  return { ...device, joinNetwork };
}

describe('the Wi-Fi warning', () => {
  it.each<[string, WifiState]>([
    ['on an unlisted SSID', UNLISTED_WIFI],
    ['without Wi-Fi', { isOnWifi: false }],
  ])('appears after 35 s %s', async (_, wifiState) => {
    const device = await startWifiDevice();

    await device.joinNetwork(wifiState, 35_000);

    expect(device.getShownNotifications()).toMatchObject([
      { channel: 'warning', body: 'You have left the site network – alerts may not reach you' },
    ]);
  });

  it('does not appear for separate absences of 30 s', async () => {
    const device = await startWifiDevice();

    await device.joinNetwork(UNLISTED_WIFI, 30_000);
    await device.joinNetwork(SITE_WIFI, 2_000);
    await device.joinNetwork(UNLISTED_WIFI, 30_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it('does not appear while the SSID is unknown', async () => {
    const device = await startWifiDevice();

    await device.joinNetwork({ isOnWifi: true, ssid: null }, 35_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it.each<[string, TestDeviceOptions]>([
    ['the site does not allow it', { site: { ...SITE, wifiWarningAllowed: false } }],
    ['no shift is open', { shift: null }],
    [
      'the permission is refused',
      {
        phone: { permissions: { notifications: 'granted', background: 'granted', wifi: 'denied' } },
      },
    ],
  ])('does not appear when %s', async (_, options) => {
    const device = await startWifiDevice(options);

    await device.joinNetwork(UNLISTED_WIFI, 35_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it('is off by default', async () => {
    const device = await startTestDevice({ site: SITE, phone: { wifiState: UNLISTED_WIFI } });

    await advanceTime(35_000);

    expect(device.getNotificationLog()).toEqual([]);
  });

  it('appears once for each absence', async () => {
    const device = await startWifiDevice();

    await device.joinNetwork(UNLISTED_WIFI, 70_000);
    await device.joinNetwork(SITE_WIFI, 2_000);
    await device.joinNetwork(UNLISTED_WIFI, 70_000);

    expect(device.getNotificationLog()).toHaveLength(2);
  });

  it('is not delayed by a backward clock jump', async () => {
    const device = await startWifiDevice();
    await device.joinNetwork(UNLISTED_WIFI, 15_000);

    jest.setSystemTime(NOW - 3_600_000);
    await advanceTime(20_000);

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('is removed on return to a listed SSID', async () => {
    const device = await startWifiDevice();
    await device.joinNetwork(UNLISTED_WIFI, 35_000);

    await device.joinNetwork(SITE_WIFI, 2_000);

    expect(device.getShownNotifications()).toEqual([]);
  });

  it('is removed when the phone returned during a restart', async () => {
    const device = await startWifiDevice();
    await device.joinNetwork(UNLISTED_WIFI, 35_000);
    await device.terminateApp();
    await device.joinNetwork(SITE_WIFI, 2_000);

    await device.launchApp();

    expect(device.getShownNotifications()).toEqual([]);
  });
});
