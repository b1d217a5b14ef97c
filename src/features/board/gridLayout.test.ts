import fc from 'fast-check';

import { buildAcceptedAlert, buildAlert, buildShift } from '../../../tests/support/builders';
import { getCapacity, getGridLayout, partitionAlerts } from './gridLayout';

const areas = fc.record({
  width: fc.integer({ min: 450, max: 3800 }),
  height: fc.integer({ min: 600, max: 1800 }),
});

it('never draws a tile below its minimum size', () => {
  fc.assert(
    fc.property(areas, fc.integer({ min: 1, max: 200 }), (area, alertCount) => {
      const layout = getGridLayout(area, Math.min(alertCount, getCapacity(area)));

      expect(layout.zoom).toBeGreaterThanOrEqual(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('puts four alerts in two columns of full tiles at 1080p', () => {
  expect(getGridLayout({ width: 1844, height: 892 }, 4)).toMatchObject({
    variant: 'full',
    columnCount: 2,
  });
});

it('hides accepted alerts before waiting alerts of a lower priority', () => {
  const acceptedAlerts = ['a', 'b'].map((id) => buildAcceptedAlert(buildShift(), { id }));
  const waitingAlerts = ['c', 'd'].map((id) => buildAlert({ id, priority: 3 }));

  const partition = partitionAlerts([...acceptedAlerts, ...waitingAlerts], 3);

  expect(partition).toEqual({ shownAlerts: waitingAlerts, hiddenAlerts: acceptedAlerts });
});

it('hides nothing when the alerts fill the grid exactly', () => {
  expect(
    partitionAlerts([buildAlert({ id: 'a' }), buildAlert({ id: 'b' })], 2).hiddenAlerts,
  ).toEqual([]);
});
