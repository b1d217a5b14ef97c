import { screen } from '@testing-library/react-native';

import {
  buildAcceptedAlert,
  buildColleagueShift,
  NOW,
  ZONE_B,
} from '../../../tests/support/builders';
import { advanceAppTime, pressControl, renderApp } from '../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../tests/support/testDevice';

async function renderTeam(options: TestDeviceOptions = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'Team');
  return app;
}

it('shows the loading view while connecting', async () => {
  await renderTeam({ isReachable: false });

  expect(screen.getByText('Loading…')).toBeVisible();
});

it('shows the user as available', async () => {
  await renderTeam();

  expect(screen.getByText('Available')).toBeVisible();
});

it('shows where a colleague is responding', async () => {
  const colleague = buildColleagueShift();

  await renderTeam({ otherShifts: [colleague], alerts: [buildAcceptedAlert(colleague)] });

  expect(screen.getByText('Room 12 bathroom')).toBeVisible();
});

it.each([
  ['Back at 10:20', { dndUntil: NOW + 1_200_000 }],
  ['Offline 3 min', { unreachableSince: NOW - 200_000 }],
  ['Offline 2 h', { unreachableSince: NOW - 7_300_000 }],
])('shows a colleague as "%s"', async (expectedStatus, shiftFields) => {
  await renderTeam({ otherShifts: [buildColleagueShift(shiftFields)] });

  expect(screen.getByText(expectedStatus)).toBeVisible();
});

it('lists an uncovered zone first', async () => {
  await renderTeam();

  const [firstZoneHeading] = screen.getAllByRole('heading', { name: /Garden|Maple Wing/ });
  expect(firstZoneHeading).toHaveTextContent('Garden');
});

it('says when a zone has nobody on shift', async () => {
  await renderTeam();

  expect(screen.getByText('Nobody on shift')).toBeVisible();
});

it('removes the coverage warning when DND expires', async () => {
  await renderTeam({
    otherShifts: [buildColleagueShift({ zoneIds: [ZONE_B.id], dndUntil: NOW + 2_000 })],
  });
  expect(screen.getByText('Nobody is covering Garden')).toBeVisible();

  await advanceAppTime(3_000);

  expect(screen.queryByText('Nobody is covering Garden')).toBeNull();
});

it('shows nobody as available while offline', async () => {
  const { disconnectServer } = await renderTeam();

  await disconnectServer();

  expect(screen.getByText('The team can’t be checked')).toBeVisible();
  expect(screen.queryByText('Available')).toBeNull();
});
