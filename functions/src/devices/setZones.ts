import { HttpsError } from 'firebase-functions/https';

import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { zoneSchema } from '../../../domain/schemas/site';
import { reconcileAlerts } from '../escalation/reconcileAlerts';
import type { CallContext } from '../shared/callable';
import { readOpenShift, requireActiveDevice, type DeviceCaller } from '../shared/callers';
import { getDocumentRef, readDocument } from '../shared/documents';
import { runTransaction } from '../shared/runTransaction';

/** Sets the zones of the device and of its open shift. A display without zones shows the site. */
export async function setZones(
  request: ParsedRequest<'setZones'>,
  { device, scheduler }: CallContext<DeviceCaller>,
): Promise<ApiResponse<'setZones'>> {
  const zoneIds = [...new Set(request.zoneIds)];
  if (device.kind === 'handheld' && zoneIds.length === 0) {
    throw new HttpsError('invalid-argument', 'zoneIds: must hold at least 1 zone for a handheld');
  }
  const zones = await Promise.all(zoneIds.map((id) => readDocument(zoneSchema, 'zones', id)));
  const unknownZoneId = zoneIds.find((_id, index) => zones[index]?.siteId !== device.siteId);
  if (unknownZoneId) {
    throw new HttpsError(
      'invalid-argument',
      `zoneIds: ${unknownZoneId} is not a zone of this site`,
    );
  }

  const hasOpenShift = await runTransaction(async (transaction) => {
    const { openShiftId } = await requireActiveDevice(device.id, transaction);
    const shift = await readOpenShift(openShiftId, transaction);
    transaction.update(getDocumentRef('devices', device.id), { zoneIds });
    if (shift) {
      transaction.update(getDocumentRef('shifts', shift.id), { zoneIds });
    }
    return shift !== null;
  });
  if (hasOpenShift) {
    await reconcileAlerts(scheduler, device.siteId);
  }
  return { ok: true };
}
