import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
} from '../../tests/support/builders';
import { getAcceptRefusal, getReleaseRefusal, getResolveRefusal } from './refusals';

const carer = buildShift();
const lead = buildShift({ role: 'lead' });
const colleague = buildColleagueShift();
const ownRequest = buildAlert({ senderShiftId: carer.id });

// Columns: description, alert, caller, then the expected reason for accept, release and resolve.
describe.each([
  ['a new alert', buildAlert(), carer, null, 'notAccepted', 'notAccepted'],
  ['an escalated alert', buildAlert({ state: 'escalated' }), carer, null, 'notAccepted', null],
  ["the caller's alert", buildAcceptedAlert(carer), carer, null, null, null],
  [
    "a colleague's alert",
    buildAcceptedAlert(colleague),
    carer,
    'alreadyAccepted',
    'notAssignee',
    'notAssignee',
  ],
  [
    "a colleague's alert and a lead",
    buildAcceptedAlert(colleague),
    lead,
    'alreadyAccepted',
    null,
    null,
  ],
  ["the caller's request", ownRequest, carer, 'callerIsSender', 'notAccepted', null],
  [
    'a resolved request',
    { ...ownRequest, state: 'resolved' },
    carer,
    'alreadyResolved',
    'alreadyResolved',
    'alreadyResolved',
  ],
])('for %s', (_description, alert, caller, acceptReason, releaseReason, resolveReason) => {
  it(`the accept refusal is ${acceptReason}`, () => {
    expect(getAcceptRefusal(alert, caller)?.reason ?? null).toBe(acceptReason);
  });

  it(`the release refusal is ${releaseReason}`, () => {
    expect(getReleaseRefusal(alert, caller)?.reason ?? null).toBe(releaseReason);
  });

  it(`the resolve refusal is ${resolveReason}`, () => {
    expect(getResolveRefusal(alert, caller)?.reason ?? null).toBe(resolveReason);
  });
});
