import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
  buildSite,
  NOW,
} from '../../tests/support/builders';
import { applyAccept, applyRelease } from './assignment';

const site = buildSite();
const shift = buildShift();
const siteState = { site, shifts: [shift] };

describe('applyAccept', () => {
  it('records a response time of 90 s for an accept 90 s after creation', () => {
    expect(applyAccept(buildAlert(), shift, site, NOW + 90_000)).toMatchObject({
      alert: { state: 'accepted', acceptedAt: NOW + 90_000, responseTimeSec: 90 },
      events: [{ type: 'accepted', shiftId: shift.id, actorName: shift.displayName }],
    });
  });

  it('replaces the escalation deadline with acceptTimeoutSec', () => {
    expect(applyAccept(buildAlert(), shift, site, NOW).alert.deadlineAt).toBe(NOW + 600_000);
  });

  it('changes nothing when the assignee repeats it', () => {
    const alert = buildAcceptedAlert(shift);

    expect(applyAccept(alert, shift, site, NOW + 1000)).toEqual({ alert, events: [] });
  });

  it('keeps the first response when a colleague accepts after a release', () => {
    const colleague = buildColleagueShift();
    const releasedAlert = applyRelease(buildAcceptedAlert(shift), shift, siteState, NOW).alert;

    const { alert } = applyAccept(releasedAlert, colleague, site, NOW + 20_000);

    expect(alert).toMatchObject({
      acceptedByShiftId: colleague.id,
      assignedAt: NOW + 20_000,
      acceptedAt: NOW,
      responseTimeSec: 30,
      firstAcceptedByStaffId: shift.staffId,
    });
  });
});

describe('applyRelease', () => {
  it('returns the alert to new and notifies again', () => {
    const acceptedAlert = buildAcceptedAlert(shift, { overdueAt: NOW });

    expect(applyRelease(acceptedAlert, shift, siteState, NOW)).toMatchObject({
      alert: {
        state: 'new',
        acceptedByShiftId: null,
        overdueAt: null,
        notificationSequence: 2,
        releasedByShiftId: shift.id,
      },
      events: [{ type: 'released', shiftId: shift.id }],
    });
  });

  it.each([
    [0, 60],
    [1, 120],
    [2, 180],
    [3, 180],
  ])('keeps level %d and restarts its timer of %d s', (escalationLevel, delaySec) => {
    const acceptedAlert = buildAcceptedAlert(shift, { escalationLevel });

    const { alert } = applyRelease(acceptedAlert, shift, siteState, NOW);

    expect(alert).toMatchObject({ escalationLevel, deadlineAt: NOW + delaySec * 1000 });
  });

  it('escalates at once when no shift is reachable', () => {
    const { events } = applyRelease(buildAcceptedAlert(shift), null, { site, shifts: [] }, NOW);

    expect(events).toMatchObject([{ type: 'released' }, { type: 'escalated', escalationLevel: 3 }]);
  });
});
