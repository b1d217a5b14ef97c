import { buildShift, NOW } from '../../tests/support/builders';
import { getSupervisionAction } from './supervision';

const status = { lastSeenAt: NOW, isDeviceRevoked: false, isStaffDisabled: false };
const shift = buildShift({ startedAt: NOW - 60_000, acceptedAlertIds: ['alert-1'] });
const unreachableShift = { ...shift, unreachableSince: NOW };

it('needs no action within 45 s of a heartbeat', () => {
  expect(getSupervisionAction(shift, status, NOW + 44_999)).toBeNull();
});

it('marks the shift unreachable 45 s after its last heartbeat', () => {
  expect(getSupervisionAction(shift, status, NOW + 45_000)).toEqual({
    type: 'setReachability',
    unreachableSince: NOW,
    shouldReleaseAlerts: false,
  });
});

it('counts from sign-in when there is no heartbeat', () => {
  const action = getSupervisionAction(shift, { ...status, lastSeenAt: null }, NOW);

  expect(action.unreachableSince).toBe(shift.startedAt);
});

it('needs no further action before 3 minutes', () => {
  expect(getSupervisionAction(unreachableShift, status, NOW + 179_999)).toBeNull();
});

it('releases accepted alerts after 3 minutes', () => {
  expect(getSupervisionAction(unreachableShift, status, NOW + 180_000).shouldReleaseAlerts).toBe(
    true,
  );
});

it('ends the shift after 12 hours', () => {
  const action = getSupervisionAction(unreachableShift, status, NOW + 12 * 3_600_000);

  expect(action).toEqual({ type: 'endShift', endReason: 'unreachable' });
});

it('clears unreachableSince when heartbeats return', () => {
  const now = NOW + 600_000;

  const action = getSupervisionAction(unreachableShift, { ...status, lastSeenAt: now }, now);

  expect(action).toMatchObject({ unreachableSince: null, shouldReleaseAlerts: false });
});

it.each([
  ['deviceRevoked', { isDeviceRevoked: true }],
  ['staffDisabled', { isStaffDisabled: true }],
])('ends the shift with the reason %s', (endReason, overrides) => {
  expect(getSupervisionAction(shift, { ...status, ...overrides }, NOW)).toEqual({
    type: 'endShift',
    endReason,
  });
});
