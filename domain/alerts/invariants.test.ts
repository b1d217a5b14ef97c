import fc from 'fast-check';

import { buildShift, buildSite, NOW, ZONE_A, ZONE_B } from '../../tests/support/builders';
import { isShiftReachable } from '../coverage';
import { findRepeatedAlert } from '../ingest/deduplication';
import { isRecipient } from '../recipients';
import { applyAccept, applyRelease } from './assignment';
import { applyRepeat, createAlert } from './creation';
import { applyCoverage, applyDeadline } from './escalation';
import { getAcceptRefusal, getReleaseRefusal, getResolveRefusal } from './refusals';
import { applyReset, applyResolve } from './resolution';
import { isAssignedTo, isUnaccepted } from './state';

const RUN_OPTIONS = { seed: 20270109, numRuns: 2000 };

function createModel() {
  return {
    site: buildSite(),
    now: NOW,
    alerts: [],
    shifts: [
      buildShift({ id: 'carer', zoneIds: [ZONE_A.id] }),
      buildShift({ id: 'nurse', zoneIds: [ZONE_A.id, ZONE_B.id], role: 'nurse' }),
      buildShift({ id: 'lead', zoneIds: [ZONE_B.id], role: 'lead' }),
    ],
  };
}

function saveTransitions(model, ...transitions) {
  const alerts = [...model.alerts, ...transitions.map((transition) => transition.alert)];
  return { ...model, alerts: [...new Map(alerts.map((alert) => [alert.id, alert])).values()] };
}

function raiseAlert(model, zoneId, source, sender) {
  const id = `alert-${model.alerts.length}`;
  const fields = { id, zoneId, locationId: zoneId, source, assistanceKind: 'Fall' };
  return saveTransitions(model, createAlert(fields, sender, model, model.now));
}

/** Applies the consequences that the server applies after it changes a shift. */
function updateShift(previousModel, shift, changes) {
  const shifts = previousModel.shifts.map((other) =>
    other === shift ? { ...shift, ...changes } : other,
  );
  const model = { ...previousModel, shifts };
  const transitions = model.alerts.map((alert) =>
    changes.endedAt && isAssignedTo(alert, shift.id)
      ? applyRelease(alert, shift, model, model.now)
      : applyCoverage(alert, model, model.now),
  );
  return saveTransitions(model, ...transitions);
}

// Each command returns the next model.
const SYSTEM_COMMANDS = {
  ingestCall(model, { zoneId }) {
    const locationAlerts = model.alerts.filter((alert) => alert.zoneId === zoneId);
    const alert = findRepeatedAlert(locationAlerts, { source: 'pullCord', assistanceKind: 'Fall' });
    return alert
      ? saveTransitions(model, applyRepeat(alert, null, model.now))
      : raiseAlert(model, zoneId, 'pullCord', null);
  },
  ingestReset(model, { zoneId }) {
    const locationAlerts = model.alerts.filter((alert) => alert.zoneId === zoneId);
    return saveTransitions(
      model,
      ...locationAlerts.map((alert) => applyReset(alert, null, model.now)),
    );
  },
  advanceTime(model, { elapsedSec }) {
    const now = model.now + elapsedSec * 1000;
    const transitions = model.alerts.map((alert) => applyDeadline(alert, model, now));
    return saveTransitions({ ...model, now }, ...transitions);
  },
};

const SHIFT_COMMANDS = {
  acceptAlert: (model, { alert, shift }) =>
    !alert || getAcceptRefusal(alert, shift)
      ? model
      : saveTransitions(model, applyAccept(alert, shift, model.site, model.now)),
  releaseAlert: (model, { alert, shift }) =>
    !alert || getReleaseRefusal(alert, shift)
      ? model
      : saveTransitions(model, applyRelease(alert, shift, model, model.now)),
  resolveAlert: (model, { alert, shift }) =>
    !alert || getResolveRefusal(alert, shift)
      ? model
      : saveTransitions(model, applyResolve(alert, shift, null, model.now)),
  requestAssistance: (model, { zoneId, shift }) => raiseAlert(model, zoneId, 'assistance', shift),
  startDnd: (model, { shift }) => updateShift(model, shift, { dndUntil: model.now + 900_000 }),
  endDnd: (model, { shift }) => updateShift(model, shift, { dndUntil: null }),
  endShift: (model, { shift }) => updateShift(model, shift, { endedAt: model.now }),
  toggleReachability: (model, { shift }) =>
    updateShift(model, shift, { unreachableSince: shift.unreachableSince ? null : model.now }),
};

const stepsArbitrary = fc.array(
  fc.record({
    commandName: fc.constantFrom(...Object.keys({ ...SYSTEM_COMMANDS, ...SHIFT_COMMANDS })),
    shiftIndex: fc.nat(2),
    alertIndex: fc.nat(20),
    zoneId: fc.constantFrom(ZONE_A.id, ZONE_B.id, null),
    elapsedSec: fc.integer({ min: 1, max: 700 }),
  }),
  { maxLength: 50, size: 'max' },
);

function runStep(model, step) {
  if (step.commandName in SYSTEM_COMMANDS) {
    return SYSTEM_COMMANDS[step.commandName](model, step);
  }
  const shift = model.shifts[step.shiftIndex];
  const alert = model.alerts[step.alertIndex % model.alerts.length];
  return shift.endedAt ? model : SHIFT_COMMANDS[step.commandName](model, { ...step, shift, alert });
}

const INVARIANTS = {
  'an open alert has an assignee only when accepted, and that shift is open': (alert, model) =>
    alert.state === 'accepted'
      ? model.shifts.some((shift) => shift.id === alert.acceptedByShiftId && !shift.endedAt)
      : alert.state === 'resolved' || alert.acceptedByShiftId === null,

  'an open alert has a deadline unless it is escalated at level 3': (alert) =>
    alert.state === 'resolved' ||
    (alert.state === 'escalated' && alert.escalationLevel === 3) ||
    alert.deadlineAt !== null,

  // The shift that released an alert still counts: it is only spared that one notification.
  'an unaccepted alert has a reachable recipient or is at level 3': (alert, model) =>
    !isUnaccepted(alert) ||
    alert.escalationLevel === 3 ||
    model.shifts
      .filter(isShiftReachable)
      .some((shift) =>
        isRecipient({ ...alert, releasedByShiftId: null }, { kind: 'handheld', shift }, model.now),
      ),

  'the first response time never changes': (alert, _model, previousAlert) =>
    previousAlert.responseTimeSec === null ||
    alert.responseTimeSec === previousAlert.responseTimeSec,

  'the escalation level never decreases': (alert, _model, previousAlert) =>
    alert.escalationLevel >= previousAlert.escalationLevel,

  'a resolved alert never changes': (alert, _model, previousAlert) =>
    previousAlert.state !== 'resolved' || alert === previousAlert,
};

function findViolatedInvariant(steps) {
  let model = createModel();
  for (const step of steps) {
    const previousAlerts = model.alerts;
    model = runStep(model, step);
    for (const [invariant, isSatisfied] of Object.entries(INVARIANTS)) {
      if (
        !model.alerts.every((alert, index) =>
          isSatisfied(alert, model, previousAlerts[index] ?? alert),
        )
      ) {
        return invariant;
      }
    }
  }
  return null;
}

it('keeps every invariant after each step of a random command sequence', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      expect(findViolatedInvariant(steps)).toBeNull();
    }),
    RUN_OPTIONS,
  );
});
