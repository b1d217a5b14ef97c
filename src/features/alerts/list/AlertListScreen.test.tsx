import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
  NOW,
  ZONE_B,
} from '../../../../tests/support/builders';
import { advanceAppTime, pressButton, renderApp } from '../../../../tests/support/renderApp';

const OFFLINE_BANNER = 'Offline – alerts may be delayed';
const TABLET_WINDOW = { width: 1180, height: 820 };

describe('empty list', () => {
  it('shows the loading view while connecting', async () => {
    await renderApp({ isReachable: false });

    expect(screen.getByText('Loading…')).toBeVisible();
  });

  it('shows "All clear" when online', async () => {
    await renderApp();

    expect(screen.getByText('All clear')).toBeVisible();
  });

  it('replaces "All clear" with a warning when the connection is lost', async () => {
    const { disconnectServer } = await renderApp();

    await disconnectServer();

    expect(screen.queryByText('All clear')).toBeNull();
    expect(screen.getByText('Alerts can’t be checked')).toBeVisible();
  });
});

describe('row', () => {
  it.each([
    ['a new alert', buildAlert(), 'New'],
    [
      'an escalated alert',
      buildAlert({ state: 'escalated', escalationLevel: 1 }),
      'Escalated · level 1',
    ],
    ['an alert accepted by the user', buildAcceptedAlert(buildShift()), 'Accepted by you'],
    [
      'an alert accepted by a colleague',
      buildAcceptedAlert(buildColleagueShift()),
      'Accepted by Tom Reyes',
    ],
    ['a repeated call', buildAlert({ occurrenceCount: 3 }), 'New, Called 3 times'],
    [
      'an overdue alert',
      buildAcceptedAlert(buildShift(), { overdueAt: NOW }),
      'Accepted by you, Overdue',
    ],
    [
      'an alert from another zone',
      buildAlert({ zoneId: ZONE_B.id, state: 'escalated', escalationLevel: 2 }),
      'Escalated · level 2, Garden',
    ],
  ])('describes %s in one sentence', async (_, alert, expectedStatus) => {
    await renderApp({ alerts: [{ ...alert, createdAt: NOW }] });

    const name = `Urgent, Room 12 bathroom, Fall, ${expectedStatus}, Raised at 10:00`;
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  it('is absent for another zone below level 2', async () => {
    await renderApp({ alerts: [buildAlert({ zoneId: ZONE_B.id })] });

    expect(screen.queryByText('Room 12 bathroom')).toBeNull();
  });

  it('counts the elapsed time on the server clock', async () => {
    await renderApp({ alerts: [buildAlert()], clockOffsetMs: 70_500 });

    await advanceAppTime(4_000);

    expect(screen.getByText('1:14')).toBeVisible();
  });

  it('flashes for five seconds after a notification', async () => {
    await renderApp({ alerts: [buildAlert()] });
    expect(screen.getByTestId('alert-flash')).toBeOnTheScreen();

    await advanceAppTime(6_000);

    expect(screen.queryByTestId('alert-flash')).toBeNull();
  });
});

describe('offline', () => {
  it('shows the last list with its timestamp', async () => {
    const { disconnectServer } = await renderApp({ alerts: [buildAlert()] });

    await disconnectServer();

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByText(/Last updated 10:00:00/)).toBeVisible();
    expect(screen.getByText('Room 12 bathroom')).toBeVisible();
  });

  it('says when there is no cached list', async () => {
    await renderApp({ isReachable: false });

    await advanceAppTime(10_000);

    expect(screen.getByText(/Not updated yet/)).toBeVisible();
  });

  it.each(['Accept Room 12 bathroom', 'Help', 'Do not disturb'])('disables %s', async (name) => {
    const { disconnectServer } = await renderApp({ alerts: [buildAlert()] });

    await disconnectServer();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('banners and bars', () => {
  it('opens the accepted alert from the responding bar', async () => {
    await renderApp({ alerts: [buildAcceptedAlert(buildShift())] });

    await pressButton('You are responding, Room 12 bathroom · Fall');

    expect(screen.getByRole('button', { name: 'Resolve' })).toBeVisible();
  });

  it('counts down DND', async () => {
    await renderApp({ shift: buildShift({ dndUntil: NOW + 761_000 }) });

    expect(screen.getByText('12:41 left')).toBeVisible();
  });

  it('removes the DND banner when DND expires', async () => {
    await renderApp({ shift: buildShift({ dndUntil: NOW + 2_000 }) });

    await advanceAppTime(3_000);

    expect(screen.queryByRole('button', { name: 'End now' })).toBeNull();
  });

  it('leads to Device check while a check fails', async () => {
    await renderApp({ phone: { battery: { level: 0.1, isCharging: false } } });

    await pressButton('Fix');

    expect(screen.getByText('One thing to fix')).toBeVisible();
  });
});

describe('scroll position', () => {
  const standardAlert = buildAlert({ id: 'alert-2', priority: 2 });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  it('returns to the top for a more urgent alert', async () => {
    const { updateServer } = await renderApp({ alerts: [standardAlert] });
    scrollTo.mockClear();

    await updateServer({ alerts: [standardAlert, buildAlert({ priority: 1 })] });

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('is kept for a less urgent alert', async () => {
    const { updateServer } = await renderApp({ alerts: [standardAlert] });
    scrollTo.mockClear();

    await updateServer({ alerts: [standardAlert, buildAlert({ priority: 3 })] });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('at 200% font scale', () => {
  const window = { fontScale: 2 };

  it('lets the location of an alert double in size', async () => {
    await renderApp({ alerts: [buildAlert()], window });

    expect(screen.getByText('Room 12 bathroom')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it('limits the text of a banner, which would cover the alerts', async () => {
    await renderApp({ shift: buildShift({ dndUntil: NOW + 60_000 }), window });

    expect(screen.getByText('End now')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });
});

describe('tablet', () => {
  it('shows the selected alert beside the list', async () => {
    const secondAlert = buildAlert({ id: 'alert-2', locationName: 'Room 7', priority: 2 });
    await renderApp({ alerts: [buildAlert(), secondAlert], window: TABLET_WINDOW });

    await pressButton(/^Standard, Room 7/);

    expect(screen.getByRole('heading', { name: 'Room 7' })).toBeVisible();
    expect(screen.getAllByTestId('alert-row')).toHaveLength(2);
  });

  it('keeps the detail pane on its alert when a more urgent one arrives', async () => {
    const firstAlert = buildAlert({ id: 'alert-2', locationName: 'Room 7', priority: 2 });
    const { updateServer } = await renderApp({ alerts: [firstAlert], window: TABLET_WINDOW });

    await updateServer({ alerts: [buildAlert(), firstAlert] });

    expect(screen.getByRole('heading', { name: 'Room 7' })).toBeVisible();
  });
});
