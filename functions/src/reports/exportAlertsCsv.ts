import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { getPeriodRange } from '../../../domain/periods';
import { zoneSchema } from '../../../domain/schemas/site';
import type { ShiftCaller } from '../shared/callers';
import { getCollection, parseDocuments } from '../shared/documents';
import { CSV_FIELDS, formatAlertsCsv } from './formatAlertsCsv';
import { readAlertsInRange } from './readAlertsInRange';

export async function exportAlertsCsv(
  { period }: ParsedRequest<'exportAlertsCsv'>,
  { site }: ShiftCaller,
): Promise<ApiResponse<'exportAlertsCsv'>> {
  const range = getPeriodRange(period, site.timeZone, Date.now());
  const [alerts, zoneSnapshot] = await Promise.all([
    readAlertsInRange(site.id, range, CSV_FIELDS),
    getCollection('zones').where('siteId', '==', site.id).get(),
  ]);
  const zones = parseDocuments(zoneSchema, zoneSnapshot.docs);
  return { ok: true, csv: formatAlertsCsv(alerts, zones, site.timeZone) };
}
