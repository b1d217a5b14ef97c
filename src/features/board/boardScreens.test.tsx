import { fireEvent, screen } from '@testing-library/react-native';

import type { LeaderboardEntry } from '../../../domain/schemas/leaderboard';
import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildDevice,
  buildSite,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../../../tests/support/builders';
import {
  advanceAppTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../tests/support/testDevice';

const ENTRY: LeaderboardEntry = {
  siteId: 'site-1',
  staffId: 'staff-2',
  displayName: 'Priya Nair',
  period: 'today',
  periodStartAt: Date.UTC(2027, 0, 6),
  alertsResolved: 18,
  medianResponseSec: 34,
};
const WITH_LEADERBOARD = { site: buildSite({ leaderboardEnabled: true }), leaderboard: [ENTRY] };

function renderDisplay(zoneIds: string[], options: TestDeviceOptions = {}) {
  return renderApp({
    device: buildDevice({ kind: 'display', zoneIds }),
    window: { width: 1920, height: 1080 },
    ...options,
  });
}

async function renderBoard(options: TestDeviceOptions = {}) {
  const app = await renderDisplay([ZONE_A.id], options);
  fireEvent(screen.getByTestId('board-panes'), 'layout', {
    nativeEvent: { layout: { width: 1844, height: 892 } },
  });
  await advanceAppTime();
  return app;
}

function buildAlerts(alertCount: number) {
  return Array.from({ length: alertCount }, (_, index) =>
    buildAlert({ id: `alert-${index}`, createdAt: NOW - index }),
  );
}

describe('Board Setup', () => {
  it('starts with the whole site selected', async () => {
    await renderDisplay([]);

    expect(screen.getByRole('checkbox', { name: /Whole site/ })).toBeChecked();
  });

  it('opens the board for the whole site', async () => {
    await renderDisplay([]);

    await pressButton('Open the board');

    expect(screen.getByText('Whole site · 0 on shift')).toBeVisible();
  });

  it('opens the board for the chosen zones', async () => {
    await renderDisplay([]);
    await pressControl('checkbox', /Garden/);

    await pressButton('Open the board');

    expect(screen.getByText('Garden · 0 on shift')).toBeVisible();
  });

  it('turns the tone off', async () => {
    const { updateServer, playedTones } = await renderDisplay([]);
    await pressControl('switch', 'Sound for new alerts');
    await pressButton('Open the board');

    await updateServer({ alerts: [buildAlert()] });

    expect(playedTones).toEqual([]);
  });

  it('returns to the board when left open', async () => {
    await renderBoard();
    await pressButton('Board settings');
    expect(screen.queryByText('All clear')).toBeNull();

    await advanceAppTime(45_000);

    expect(screen.getByText('All clear')).toBeVisible();
  });
});

describe('grid', () => {
  it.each([1, 4, 12])('shows a tile for each of %i alerts', async (alertCount) => {
    await renderBoard({ alerts: buildAlerts(alertCount) });

    expect(screen.getAllByTestId('alert-tile')).toHaveLength(alertCount);
  });

  it('counts the alerts that do not fit', async () => {
    await renderBoard({ alerts: buildAlerts(40) });

    expect(screen.getAllByTestId('alert-tile')).toHaveLength(19);
    expect(screen.getByText('+21 more')).toBeVisible();
  });

  it('names the assignee', async () => {
    await renderBoard({ alerts: [buildAcceptedAlert(buildColleagueShift())] });

    expect(screen.getByText('Accepted by Tom Reyes')).toBeVisible();
  });

  it('flashes a new alert', async () => {
    const { updateServer } = await renderBoard();

    await updateServer({ alerts: [buildAlert()] });

    expect(screen.getByTestId('alert-flash')).toBeOnTheScreen();
  });

  it('stays clear for a level 2 alert in another zone', async () => {
    await renderBoard({
      alerts: [buildAlert({ zoneId: ZONE_B.id, state: 'escalated', escalationLevel: 2 })],
    });

    expect(screen.getByText('All clear')).toBeVisible();
  });
});

describe('status', () => {
  it('shows the loading view while connecting', async () => {
    await renderBoard({ isReachable: false });

    expect(screen.getByText('Loading…')).toBeVisible();
  });

  it('says "Whole site" when every zone is chosen', async () => {
    await renderDisplay([ZONE_A.id, ZONE_B.id]);

    expect(screen.getByText('Whole site · 0 on shift')).toBeVisible();
  });

  it('names an uncovered zone', async () => {
    await renderBoard();

    expect(screen.getByText('Nobody is covering Maple Wing')).toBeVisible();
  });

  it('prompts for sound while it is blocked', async () => {
    const display = {
      keepScreenAwake: () => () => {},
      isSoundBlocked: async () => true,
      toggleFullScreen: null,
    };

    await renderBoard({ services: { display } });

    expect(screen.getByRole('button', { name: 'Turn on sound' })).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    const display = {
      keepScreenAwake: jest.fn(),
      isSoundBlocked: async () => false,
      toggleFullScreen: null,
    };

    await renderBoard({ services: { display } });

    expect(display.keepScreenAwake).toHaveBeenCalledTimes(1);
  });

  it('replaces "All clear" with the overlay when disconnected', async () => {
    const { disconnectServer } = await renderBoard();

    await disconnectServer();

    expect(screen.getByTestId('disconnected-overlay')).toBeVisible();
    expect(screen.queryByText('All clear')).toBeNull();
  });
});

describe('leaderboard', () => {
  it('rotates in with names and figures', async () => {
    await renderBoard(WITH_LEADERBOARD);

    await advanceAppTime(15_000);

    expect(screen.getByTestId('leaderboard')).toHaveTextContent(/Priya NairMedian 0:3418/);
  });

  it('rotates out again', async () => {
    await renderBoard(WITH_LEADERBOARD);

    await advanceAppTime(45_000);

    expect(screen.queryByTestId('leaderboard')).toBeNull();
  });

  it('shows this week 60 s after today', async () => {
    await renderBoard(WITH_LEADERBOARD);

    await advanceAppTime(75_000);

    expect(screen.getByText('This week · alerts resolved')).toBeVisible();
  });

  it('does not show yesterday as today', async () => {
    await renderBoard({
      ...WITH_LEADERBOARD,
      leaderboard: [{ ...ENTRY, periodStartAt: Date.UTC(2027, 0, 5) }],
    });

    await advanceAppTime(15_000);

    expect(screen.getByText('No alerts resolved yet')).toBeVisible();
  });

  it('disappears when the site turns it off', async () => {
    const { updateServer } = await renderBoard(WITH_LEADERBOARD);
    await advanceAppTime(15_000);

    await updateServer({ site: buildSite() });

    expect(screen.queryByTestId('leaderboard')).toBeNull();
  });

  it('stays out when it would hide a waiting alert', async () => {
    await renderBoard({ ...WITH_LEADERBOARD, alerts: buildAlerts(16) });

    await advanceAppTime(15_000);

    expect(screen.queryByTestId('leaderboard')).toBeNull();
  });
});
