import { screen } from '@testing-library/react-native';

import {
  buildColleagueShift,
  buildDevice,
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

function renderZonePicker(options: TestDeviceOptions = {}) {
  return renderApp({ device: buildDevice({ zoneIds: [] }), shift: null, ...options });
}

it('shows the loading view until the zones arrive', async () => {
  await renderZonePicker({ isReachable: false });

  expect(screen.getByText('Loading…')).toBeVisible();
});

it('offers a retry when the zones fail to load', async () => {
  await renderZonePicker({ isReachable: false });

  await advanceAppTime(10_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('explains a site that has no zones', async () => {
  await renderZonePicker({ zones: [] });

  expect(screen.getByText('No zones yet')).toBeVisible();
});

it('cannot continue with no zone selected', async () => {
  await renderZonePicker();

  expect(screen.getByRole('button', { name: 'Choose at least one zone' })).toBeDisabled();
});

it('counts only reachable shifts in each zone', async () => {
  const unreachableShift = buildColleagueShift({
    id: 'shift-3',
    zoneIds: [ZONE_B.id],
    unreachableSince: NOW,
  });

  await renderZonePicker({ otherShifts: [buildColleagueShift(), unreachableShift] });

  expect(screen.getByRole('checkbox', { name: 'Maple Wing, 1 on shift' })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Garden, Nobody on shift' })).toBeVisible();
});

it('saves the selected zones', async () => {
  const { server } = await renderZonePicker();
  await pressControl('checkbox', /Maple Wing/);
  await pressControl('checkbox', /Garden/);

  await pressButton('Continue with 2 zones');

  expect(server.getRequests('setZones')).toEqual([{ zoneIds: [ZONE_A.id, ZONE_B.id] }]);
});

it('opens PIN sign-in after saving', async () => {
  await renderZonePicker();
  await pressControl('checkbox', /Garden/);

  await pressButton('Continue with 1 zone');

  expect(screen.getByText('Enter your PIN')).toBeVisible();
});

it('keeps the selection when saving fails', async () => {
  const { updateServer } = await renderZonePicker();
  await pressControl('checkbox', /Garden/);
  await updateServer({ isReachable: false });

  await pressButton('Continue with 1 zone');

  expect(screen.getByText("Can't reach server")).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /Garden/ })).toBeChecked();
});
