import { buildAcceptedAlert, buildAlert, buildShift, NOW } from '../../tests/support/builders';
import { applyReset, applyResolve } from './resolution';

const shift = buildShift();

describe('applyResolve', () => {
  it('records the resolve time separately from the response time', () => {
    expect(applyResolve(buildAcceptedAlert(shift), shift, 'Settled', NOW + 60_000)).toMatchObject({
      alert: { state: 'resolved', responseTimeSec: 30, resolveTimeSec: 90, deadlineAt: null },
      events: [{ type: 'resolved', shiftId: shift.id }],
    });
  });

  it('leaves responseTimeSec null when nobody accepted', () => {
    const { alert } = applyResolve(buildAlert({ state: 'escalated' }), shift, null, NOW);

    expect(alert.responseTimeSec).toBeNull();
  });

  it.each([
    ['cancelled', shift.id],
    ['staff', 'another-shift'],
    ['staff', null],
  ])('gives the reason %s when senderShiftId is %s', (expectedReason, senderShiftId) => {
    const { alert } = applyResolve(buildAlert({ senderShiftId }), shift, null, NOW);

    expect(alert.resolutionReason).toBe(expectedReason);
  });
});

describe('applyReset', () => {
  it.each(['new', 'escalated'])('resolves an alert that is %s without a resolver', (state) => {
    expect(applyReset(buildAlert({ state }), null, NOW)).toMatchObject({
      alert: { state: 'resolved', resolutionReason: 'reset', resolvedByStaffId: null },
      events: [{ type: 'reset' }, { type: 'resolved' }],
    });
  });

  it('only adds an event to an accepted alert', () => {
    const alert = buildAcceptedAlert(shift);

    expect(applyReset(alert, null, NOW)).toMatchObject({ alert, events: [{ type: 'reset' }] });
  });

  it('resolves an alert that was pressed exactly at occurredAt', () => {
    expect(applyReset(buildAlert({ lastPressedAt: NOW }), NOW, NOW).alert.state).toBe('resolved');
  });

  it.each([
    ['an alert that was pressed after occurredAt', { lastPressedAt: NOW + 1 }],
    ['a request from staff', { senderShiftId: shift.id }],
    ['a resolved alert', { state: 'resolved' }],
  ])('does not change %s', (_description, overrides) => {
    const alert = buildAlert(overrides);

    expect(applyReset(alert, NOW, NOW + 5000)).toEqual({ alert, events: [] });
  });
});
