import type { AssistanceRequest, Responder } from '../schemas/assistanceRequest';
import type { Shift } from '../schemas/shift';

function setResponders(
  request: AssistanceRequest,
  responderDetails: Responder[],
): AssistanceRequest {
  const responders = responderDetails.map((responder) => responder.shiftId);
  return { ...request, responders, responderDetails };
}

/** A shift that is already a responder keeps its index and `joinedAt`. */
export function addResponder(
  request: AssistanceRequest,
  shift: Shift,
  now: number,
): AssistanceRequest {
  if (request.responders.includes(shift.id)) {
    return request;
  }
  return setResponders(request, [
    ...request.responderDetails,
    { shiftId: shift.id, displayName: shift.displayName, role: shift.role, joinedAt: now },
  ]);
}

export function removeResponder(request: AssistanceRequest, shiftId: string): AssistanceRequest {
  return setResponders(
    request,
    request.responderDetails.filter((responder) => responder.shiftId !== shiftId),
  );
}
