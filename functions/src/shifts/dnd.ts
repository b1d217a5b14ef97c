import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { reconcileAlerts } from '../escalation/reconcileAlerts';
import type { CallContext } from '../shared/callable';
import type { ShiftCaller } from '../shared/callers';
import { encodeTimestamps, getDocumentRef } from '../shared/documents';

/** Replaces a running DND period, so `dndUntil` is never more than 60 minutes ahead. */
export async function startDnd(
  { durationMin }: ParsedRequest<'startDnd'>,
  { site, shift, scheduler }: CallContext<ShiftCaller>,
): Promise<ApiResponse<'startDnd'>> {
  const dndUntil = Date.now() + durationMin * 60_000;
  await getDocumentRef('shifts', shift.id).update(encodeTimestamps({ dndUntil }));
  await reconcileAlerts(scheduler, site.id);
  return { ok: true, dndUntil };
}

export async function endDnd(
  _request: ParsedRequest<'endDnd'>,
  { shift }: ShiftCaller,
): Promise<ApiResponse<'endDnd'>> {
  await getDocumentRef('shifts', shift.id).update({ dndUntil: null });
  return { ok: true };
}
