import {
  buildAlert,
  buildColleagueShift,
  buildShift,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../tests/support/builders';
import { getMinimumEscalationLevel, getUncoveredZones, isShiftAvailable } from './coverage';

describe('isShiftAvailable', () => {
  it.each([
    [true, 'open and reachable', {}],
    [true, 'at the end of DND', { dndUntil: NOW }],
    [false, 'on DND', { dndUntil: NOW + 1 }],
    [false, 'unreachable', { unreachableSince: NOW }],
    [false, 'ended', { endedAt: NOW }],
  ])('is %s for a shift that is %s', (expected, _description, overrides) => {
    expect(isShiftAvailable(buildShift(overrides), NOW)).toBe(expected);
  });
});

describe('getUncoveredZones', () => {
  it('returns the zones that no available shift includes', () => {
    const shifts = [buildShift(), buildColleagueShift({ zoneIds: [ZONE_B.id], dndUntil: NOW + 1 })];

    expect(getUncoveredZones(shifts, [ZONE_A, ZONE_B], NOW)).toEqual([ZONE_B]);
  });
});

describe('getMinimumEscalationLevel', () => {
  it.each([
    [0, 'an available shift covers the zone', [buildShift()]],
    [0, 'one of two shifts is on DND', [buildShift({ dndUntil: NOW + 1 }), buildColleagueShift()]],
    [2, 'every shift in the zone is on DND', [buildShift({ dndUntil: NOW + 1 })]],
    [2, 'every shift is in another zone', [buildShift({ zoneIds: [ZONE_B.id] })]],
    [3, 'every shift is unreachable', [buildShift({ unreachableSince: NOW })]],
    [3, 'there is no shift', []],
  ])('is %d when %s', (expectedLevel, _description, shifts) => {
    expect(getMinimumEscalationLevel(shifts, buildAlert(), NOW)).toBe(expectedLevel);
  });

  it('is 2 for an alert without a zone', () => {
    expect(getMinimumEscalationLevel([buildShift()], buildAlert({ zoneId: null }), NOW)).toBe(2);
  });

  it('does not count the sender', () => {
    const sender = buildShift();

    expect(getMinimumEscalationLevel([sender], buildAlert({ senderShiftId: sender.id }), NOW)).toBe(
      3,
    );
  });
});
