import { GrpcStatus } from 'firebase-admin/firestore';

import { createEvent } from '../../../domain/alerts/transition';
import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import type { AlertEvent } from '../../../domain/schemas/alertEvent';
import { getEventRef, requireAlert } from '../shared/alertTransaction';
import type { DeviceCaller } from '../shared/callers';
import { encodeTimestamps } from '../shared/documents';

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/**
 * Records one `delivered` event for each recipient and `notificationSequence`. It neither locks nor
 * writes the alert document, so acknowledgements never delay an accept.
 */
export async function ackDelivered(
  { alertId }: ParsedRequest<'ackDelivered'>,
  { device, shift }: DeviceCaller,
): Promise<ApiResponse<'ackDelivered'>> {
  const alert = await requireAlert(device.siteId, alertId);
  const event: AlertEvent = {
    ...createEvent('delivered', shift, Date.now()),
    id: `delivered-${shift?.id ?? device.id}-${alert.notificationSequence}`,
    alertId,
    deviceId: device.id,
    actorName: shift?.displayName ?? device.name,
  };
  try {
    await getEventRef(alertId, event.id).create(encodeTimestamps(event));
  } catch (error) {
    if (!isAlreadyExistsError(error)) {
      throw error;
    }
  }
  return { ok: true };
}
