import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../App';
import { buildAcceptedAlert, buildAlert, buildColleagueShift } from '../../tests/support/builders';
import {
  advanceAppTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../tests/support/renderApp';
import { useAppFonts } from '../shared/hooks/useAppFonts';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('../shared/hooks/useAppFonts', () => ({ useAppFonts: jest.fn(() => true) }));

describe('start-up', () => {
  it('keeps the splash screen until the fonts have loaded', () => {
    jest.mocked(SplashScreen.hide).mockClear();
    jest.mocked(useAppFonts).mockReturnValueOnce(false);

    render(<App services={null} />);

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('shows the loading view while a device is restored from its credential', async () => {
    const credentialStorage = {
      getCredential: async () => 'test-credential',
      saveCredential: jest.fn(),
      deleteCredential: jest.fn(),
    };

    await renderApp({ isProvisioned: false, isReachable: false, services: { credentialStorage } });

    expect(screen.getByText("Can't reach server")).toBeVisible();
    expect(screen.queryByText('Set up this device')).toBeNull();
  });

  it('explains a build without configuration', async () => {
    render(<App services={null} />);
    await advanceAppTime();

    expect(screen.getByText('Beckon is not connected')).toBeVisible();
  });
});

describe('crash', () => {
  async function renderCrashedApp() {
    const { services } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    services.getDeviceLanguages = () => {
      throw new Error('getDeviceLanguages failed during render');
    };
    await pressControl('tab', 'Settings');
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeVisible();
  }

  it('restarts from the button', async () => {
    await renderCrashedApp();

    await pressButton('Restart');

    expect(screen.getByText('All clear')).toBeVisible();
  });

  it('restarts without input', async () => {
    await renderCrashedApp();

    await advanceAppTime(15_000);

    expect(screen.getByText('All clear')).toBeVisible();
  });
});

describe('new alert on another screen', () => {
  async function renderSettingsWithNewAlert() {
    const app = await renderApp();
    await pressControl('tab', 'Settings');
    await app.updateServer({ alerts: [buildAlert()] });
    return app;
  }

  it('opens from the banner', async () => {
    await renderSettingsWithNewAlert();

    await pressButton(/Room 12 bathroom/);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible();
  });

  it('leaves the banner when a colleague accepts it', async () => {
    const { updateServer } = await renderSettingsWithNewAlert();

    await updateServer({ alerts: [buildAcceptedAlert(buildColleagueShift())] });

    expect(screen.queryByText('Room 12 bathroom')).toBeNull();
  });

  it('is counted on the Alerts tab', async () => {
    await renderSettingsWithNewAlert();

    expect(screen.getByRole('tab', { name: 'Alerts, 1 waiting' })).toBeVisible();
  });

  it('is announced once, and its timer is not announced', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderSettingsWithNewAlert();

    await advanceAppTime(5_000);

    expect(announce.mock.calls).toEqual([['Urgent – Room 12 bathroom – Fall']]);
  });
});
