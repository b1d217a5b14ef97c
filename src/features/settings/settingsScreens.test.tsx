import { screen } from '@testing-library/react-native';

import { buildAcceptedAlert, buildShift, buildSite } from '../../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../tests/support/testDevice';

const GRANTED = { notifications: 'granted', background: 'granted', wifi: 'granted' } as const;

async function renderSettings(options: TestDeviceOptions = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  return app;
}

async function renderDeviceCheck(options: TestDeviceOptions = {}) {
  const app = await renderSettings(options);
  await pressButton(/Device check/);
  return app;
}

describe('preferences', () => {
  it('starts with only reminders on', async () => {
    await renderSettings({ site: buildSite({ wifiWarningAllowed: true }) });

    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Reminders');
  });

  it('shows the reminder interval of the site', async () => {
    await renderSettings({ site: buildSite({ reminderIntervalSec: 45 }) });

    expect(screen.getByText('Every 45 s, set by your site')).toBeVisible();
  });

  it('shows zones that were changed during the shift', async () => {
    await renderSettings();
    await pressButton(/Zones/);
    await pressControl('checkbox', /Garden/);

    await pressButton('Continue with 2 zones');

    expect(screen.getByText('Maple Wing, Garden')).toBeVisible();
  });

  it('hides the Wi-Fi warning when the site does not allow it', async () => {
    await renderSettings();

    expect(screen.queryByText('Wi-Fi warning')).toBeNull();
  });

  it('shows the Wi-Fi warning as unavailable when location is refused', async () => {
    await renderSettings({
      site: buildSite({ wifiWarningAllowed: true }),
      phone: { permissions: { ...GRANTED, wifi: 'undetermined' }, promptAnswer: 'denied' },
    });

    await pressControl('switch', 'Wi-Fi warning');

    expect(screen.getByText('Unavailable without location permission')).toBeVisible();
  });
});

describe('inherited settings', () => {
  it('prefers the theme of the staff profile', async () => {
    await renderSettings({
      site: buildSite({ theme: 'dark' }),
      shift: buildShift({ themeOverride: 'highContrast' }),
    });

    expect(screen.getByText('High contrast')).toBeVisible();
    expect(screen.getByText('From your profile')).toBeVisible();
  });

  it('applies a change of the site language at once', async () => {
    const { updateServer } = await renderSettings();

    await updateServer({ site: buildSite({ language: 'es-MX' }) });

    expect(screen.getByText('Español')).toBeVisible();
  });
});

describe('sign out', () => {
  it('returns to the keypad after confirmation', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressButton('End shift');

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  it('first says that accepted alerts will be released', async () => {
    await renderSettings({ alerts: [buildAcceptedAlert(buildShift())] });

    await pressButton('Sign out');

    expect(screen.getByText('Your accepted alert will go back to the team')).toBeVisible();
  });

  it('keeps the shift when the server does not answer', async () => {
    const { updateServer } = await renderSettings();
    await pressButton('Sign out');
    await updateServer({ isReachable: false });

    await pressButton('End shift');

    expect(screen.getByText(/Couldn’t confirm/)).toBeVisible();
  });
});

describe('device check', () => {
  it('is ready when every check passes', async () => {
    await renderDeviceCheck();

    expect(screen.getByText('Ready for your shift')).toBeVisible();
  });

  it('counts the failed checks', async () => {
    await renderDeviceCheck({
      phone: {
        permissions: { ...GRANTED, background: 'denied' },
        battery: { level: 0.1, isCharging: false },
      },
    });

    expect(screen.getByText('2 things to fix')).toBeVisible();
  });

  it('passes a low battery that is charging', async () => {
    await renderDeviceCheck({ phone: { battery: { level: 0.1, isCharging: true } } });

    expect(screen.getByText('10% · charging')).toBeVisible();
  });

  it('is ready once the user grants the missing permission', async () => {
    await renderDeviceCheck({ phone: { permissions: { ...GRANTED, background: 'denied' } } });

    await pressButton('Allow: Run in the background');

    expect(screen.getByText('Ready for your shift')).toBeVisible();
  });

  it('opens system settings for a blocked permission', async () => {
    const { phone } = await renderDeviceCheck({
      phone: { permissions: { ...GRANTED, notifications: 'blocked' } },
    });

    await pressButton('Allow: Notifications');

    expect(phone.getState().hasOpenedSystemSettings).toBe(true);
  });

  it('plays a test alert on the priority 1 channel', async () => {
    const { phone } = await renderDeviceCheck();

    await pressButton('Play a test alert');

    expect(phone.getState().shownNotifications).toMatchObject([
      { channel: 'priority1', title: 'Test alert' },
    ]);
  });
});
