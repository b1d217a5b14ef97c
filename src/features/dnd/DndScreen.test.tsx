import { screen } from '@testing-library/react-native';

import { buildColleagueShift, buildShift, NOW } from '../../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../tests/support/testDevice';

const COVERAGE_WARNING = 'You are the only one covering Maple Wing';

async function renderDnd(options: TestDeviceOptions = {}) {
  const app = await renderApp(options);
  await pressButton('Do not disturb');
  return app;
}

it('starts DND with the chosen duration', async () => {
  const { server } = await renderDnd();
  await pressControl('radio', '30 minutes');

  await pressButton('Start 30-minute break');

  expect(server.getRequests('startDnd')).toEqual([{ durationMin: 30 }]);
});

it('warns when the only colleague in the zone is on DND', async () => {
  await renderDnd({ otherShifts: [buildColleagueShift({ dndUntil: NOW + 60_000 })] });

  expect(screen.getByText(COVERAGE_WARNING)).toBeVisible();
});

it('puts the warning first at 200% font scale', async () => {
  await renderApp({ window: { fontScale: 2 } });

  await pressButton('Do not disturb');

  expect(screen.getAllByText(/only one covering|How long/)[0]).toHaveTextContent(COVERAGE_WARNING);
});

it('does not warn when the DND of that colleague has expired', async () => {
  await renderDnd({ otherShifts: [buildColleagueShift({ dndUntil: NOW - 1 })] });

  expect(screen.queryByText(COVERAGE_WARNING)).toBeNull();
});

it('shows the countdown during DND', async () => {
  await renderDnd({ shift: buildShift({ dndUntil: NOW + 900_000 }) });

  expect(screen.getByText('15:00')).toBeVisible();
});

it('ends DND early', async () => {
  const { server } = await renderDnd({ shift: buildShift({ dndUntil: NOW + 900_000 }) });

  await pressButton('End now');

  expect(server.getRequests('endDnd')).toHaveLength(1);
});
