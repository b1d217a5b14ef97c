import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../tests/support/builders';
import { isAlertVisible, isRecipient, shouldNotify, shouldRepeatTone } from './recipients';

const shift = buildShift();
const colleague = buildColleagueShift();
const display = { kind: 'display', zoneIds: [ZONE_A.id] };

function buildHandheld(shiftOverrides = {}) {
  return { kind: 'handheld', shift: buildShift(shiftOverrides) };
}

describe('isAlertVisible', () => {
  it.each([
    [false, 'at level 1', buildAlert({ escalationLevel: 1 })],
    [true, 'at level 2', buildAlert({ escalationLevel: 2 })],
    [true, 'at level 3', buildAlert({ escalationLevel: 3 })],
    [true, 'that has no zone', buildAlert({ zoneId: null })],
    [true, 'that it sent', buildAlert({ senderShiftId: shift.id })],
    [true, 'that it accepted', buildAcceptedAlert(shift)],
  ])('is %s on a handheld in another zone for an alert %s', (expected, _description, alert) => {
    expect(isAlertVisible(alert, buildHandheld({ zoneIds: [ZONE_B.id] }))).toBe(expected);
  });

  it.each([
    [true, [ZONE_A.id], 0],
    [true, [], 0],
    [false, [ZONE_B.id], 2],
    [true, [ZONE_B.id], 3],
  ])(
    'is %s on a display of zones %j for a level %d alert in zone-a',
    (expected, zoneIds, escalationLevel) => {
      expect(isAlertVisible(buildAlert({ escalationLevel }), { kind: 'display', zoneIds })).toBe(
        expected,
      );
    },
  );
});

describe('isRecipient', () => {
  it.each([
    [true, 'a new alert in its zone', buildAlert()],
    [false, 'a new alert in another zone', buildAlert({ zoneId: ZONE_B.id })],
    [false, 'its own request', buildAlert({ senderShiftId: shift.id })],
    [false, 'its own release', buildAlert({ releasedByShiftId: shift.id })],
    [false, 'an accepted alert', buildAcceptedAlert(colleague)],
    [false, 'a resolved alert', buildAlert({ state: 'resolved' })],
    [true, 'its own overdue alert', buildAcceptedAlert(shift, { overdueAt: NOW })],
  ])('is %s for a handheld and %s', (expected, _description, alert) => {
    expect(isRecipient(alert, buildHandheld(), NOW)).toBe(expected);
  });

  it.each([
    [false, 0],
    [false, 1],
    [true, 2],
    [true, 3],
  ])('is %s during DND at level %d', (expected, escalationLevel) => {
    const viewer = buildHandheld({ dndUntil: NOW + 1 });

    expect(isRecipient(buildAlert({ escalationLevel }), viewer, NOW)).toBe(expected);
  });

  it.each([
    [false, 'carer'],
    [true, 'nurse'],
    [true, 'lead'],
  ])("is %s for a %s and a colleague's overdue alert in another zone", (expected, role) => {
    const alert = buildAcceptedAlert(colleague, { zoneId: ZONE_B.id, overdueAt: NOW });

    expect(isRecipient(alert, buildHandheld({ role }), NOW)).toBe(expected);
  });

  it('is false for a display and an overdue alert', () => {
    expect(isRecipient(buildAcceptedAlert(shift, { overdueAt: NOW }), display, NOW)).toBe(false);
  });
});

describe('shouldNotify', () => {
  const level3Alert = buildAlert({
    state: 'escalated',
    escalationLevel: 3,
    notificationSequence: 4,
  });

  it.each([
    [true, undefined],
    [true, 1],
    [false, 2],
  ])('is %s for notificationSequence 2 when handledSequence is %s', (expected, handledSequence) => {
    const alert = buildAlert({ notificationSequence: 2 });

    expect(shouldNotify(alert, buildHandheld(), handledSequence, NOW)).toBe(expected);
  });

  it.each([
    [false, 'carer', buildHandheld()],
    [true, 'lead', buildHandheld({ role: 'lead' })],
    [true, 'display', display],
  ])('is %s for a %s on the step to level 3', (expected, _description, viewer) => {
    expect(shouldNotify(level3Alert, viewer, 3, NOW)).toBe(expected);
  });

  it('is true for a carer who first receives the alert at level 3', () => {
    expect(shouldNotify(level3Alert, buildHandheld(), undefined, NOW)).toBe(true);
  });
});

describe('shouldRepeatTone', () => {
  it.each([
    [true, { priority: 1 }],
    [true, { priority: 2, escalationLevel: 3 }],
    [false, { priority: 2, escalationLevel: 2 }],
    [false, { priority: 1, state: 'accepted' }],
  ])('is %s for an alert with %j', (expected, overrides) => {
    expect(shouldRepeatTone(buildAlert(overrides))).toBe(expected);
  });
});
