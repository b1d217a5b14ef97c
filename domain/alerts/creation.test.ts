import { buildAlert, buildShift, buildSite, NOW, ZONE_A } from '../../tests/support/builders';
import { applyRepeat, createAlert } from './creation';

const siteState = { site: buildSite(), shifts: [buildShift()] };
const fields = {
  id: 'alert-1',
  zoneId: ZONE_A.id,
  locationId: 'location-1',
  locationName: 'Room 12',
  source: 'callButton',
  assistanceKind: 'Toilet',
};

describe('createAlert', () => {
  it('starts at level 0 with the first delay in a covered zone', () => {
    expect(createAlert(fields, null, siteState, NOW)).toMatchObject({
      alert: { state: 'new', escalationLevel: 0, createdAt: NOW, deadlineAt: NOW + 60_000 },
      events: [{ type: 'created', at: NOW }],
    });
  });

  it.each([
    ['pullCord', 1],
    ['assistance', 1],
    ['callButton', 2],
    ['door', 2],
  ])('gives the source %s priority %d', (source, expectedPriority) => {
    const { alert } = createAlert({ ...fields, source }, null, siteState, NOW);

    expect(alert.priority).toBe(expectedPriority);
  });

  it('prefers the priority that the site configures', () => {
    const site = buildSite({ priorityBySource: { callButton: 3 } });

    expect(createAlert(fields, null, { ...siteState, site }, NOW).alert.priority).toBe(3);
  });

  it('escalates in one step in an uncovered zone', () => {
    const shifts = [buildShift({ dndUntil: NOW + 1 })];

    expect(createAlert(fields, null, { ...siteState, shifts }, NOW)).toMatchObject({
      alert: { state: 'escalated', escalationLevel: 2, deadlineAt: NOW + 180_000 },
      events: [{ type: 'created' }, { type: 'escalated', escalationLevel: 2 }],
    });
  });

  it('names the sender of a request', () => {
    const sender = buildShift();

    const { alert } = createAlert(fields, sender, siteState, NOW);

    expect(alert).toMatchObject({ senderShiftId: sender.id, senderName: sender.displayName });
  });
});

describe('applyRepeat', () => {
  it('changes only occurrenceCount and lastPressedAt', () => {
    const alert = buildAlert();

    expect(applyRepeat(alert, NOW + 4000, NOW + 5000)).toEqual({
      alert: { ...alert, occurrenceCount: 2, lastPressedAt: NOW + 4000 },
      events: [expect.objectContaining({ type: 'repeated' })],
    });
  });

  it('keeps lastPressedAt when an earlier press arrives late', () => {
    const { alert } = applyRepeat(buildAlert({ lastPressedAt: NOW }), NOW - 1000, NOW + 5000);

    expect(alert.lastPressedAt).toBe(NOW);
  });
});
