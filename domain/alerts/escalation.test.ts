import {
  buildAcceptedAlert,
  buildAlert,
  buildShift,
  buildSite,
  NOW,
  ZONE_B,
} from '../../tests/support/builders';
import { applyCoverage, applyDeadline } from './escalation';

const site = buildSite();
const shift = buildShift();
const coveredState = { site, shifts: [shift] };
const uncoveredState = { site, shifts: [buildShift({ zoneIds: [ZONE_B.id] })] };

function expireDeadline(alert, siteState = coveredState) {
  return applyDeadline(alert, siteState, alert.deadlineAt);
}

describe('applyDeadline', () => {
  it('reaches levels 1, 2 and 3 at 60, 180 and 360 s with the default delays', () => {
    const first = expireDeadline(buildAlert());
    const second = expireDeadline(first.alert);
    const third = expireDeadline(second.alert);

    expect([...first.events, ...second.events, ...third.events]).toMatchObject([
      { type: 'escalated', escalationLevel: 1, at: NOW + 60_000 },
      { type: 'escalated', escalationLevel: 2, at: NOW + 180_000 },
      { type: 'escalated', escalationLevel: 3, at: NOW + 360_000 },
    ]);
  });

  it('changes nothing 1 ms before deadlineAt', () => {
    const alert = buildAlert();

    expect(applyDeadline(alert, coveredState, alert.deadlineAt - 1)).toEqual({ alert, events: [] });
  });

  it('gives the next level its whole delay when it runs late', () => {
    const now = NOW + 600_000;

    const { alert } = applyDeadline(buildAlert(), coveredState, now);

    expect(alert).toMatchObject({ escalationLevel: 1, deadlineAt: now + 120_000 });
  });

  it('notifies again, including the shift that released the alert', () => {
    const { alert } = expireDeadline(buildAlert({ releasedByShiftId: shift.id }));

    expect(alert).toMatchObject({ notificationSequence: 2, releasedByShiftId: null });
  });

  it('skips level 1 when the zone is not covered', () => {
    expect(expireDeadline(buildAlert(), uncoveredState).events).toMatchObject([
      { escalationLevel: 2 },
    ]);
  });

  it('escalates a released level 3 alert again, without another deadline', () => {
    const { alert } = expireDeadline(buildAlert({ state: 'new', escalationLevel: 3 }));

    expect(alert).toMatchObject({ state: 'escalated', escalationLevel: 3, deadlineAt: null });
  });

  it('treats a missing deadlineAt below level 3 as due', () => {
    const { alert } = applyDeadline(buildAlert({ deadlineAt: null }), coveredState, NOW);

    expect(alert.escalationLevel).toBe(1);
  });

  it.each([{ state: 'resolved' }, { state: 'escalated', escalationLevel: 3 }])(
    'changes nothing for an alert with %j',
    (overrides) => {
      expect(expireDeadline(buildAlert(overrides)).events).toEqual([]);
    },
  );

  it('marks an accepted alert overdue and keeps its assignee', () => {
    expect(expireDeadline(buildAcceptedAlert(shift))).toMatchObject({
      alert: { state: 'accepted', acceptedByShiftId: shift.id, overdueAt: NOW + 600_000 },
      events: [{ type: 'reminder' }],
    });
  });

  it('repeats the overdue reminder after acceptTimeoutSec', () => {
    const overdueAlert = expireDeadline(buildAcceptedAlert(shift)).alert;

    expect(expireDeadline(overdueAlert)).toMatchObject({
      alert: { overdueAt: NOW + 600_000, notificationSequence: 3 },
      events: [{ type: 'reminder', at: NOW + 1_200_000 }],
    });
  });
});

describe('applyCoverage', () => {
  it('raises an unaccepted alert in an uncovered zone to level 2', () => {
    expect(applyCoverage(buildAlert(), uncoveredState, NOW).alert.escalationLevel).toBe(2);
  });

  it('never lowers the level', () => {
    const alert = buildAlert({ state: 'escalated', escalationLevel: 3 });

    expect(applyCoverage(alert, coveredState, NOW)).toEqual({ alert, events: [] });
  });

  it('does not change an accepted alert', () => {
    expect(applyCoverage(buildAcceptedAlert(shift), uncoveredState, NOW).events).toEqual([]);
  });
});
