import type { ParsedRequest } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { getPeriodRange } from '../../../domain/periods';
import { summarizeResponses, SUMMARY_FIELDS } from '../../../domain/statistics/responseSummary';
import type { ShiftCaller } from '../shared/callers';
import { readAlertsInRange } from './readAlertsInRange';

export async function getResponseSummary(
  { period }: ParsedRequest<'getResponseSummary'>,
  { site }: ShiftCaller,
): Promise<ApiResponse<'getResponseSummary'>> {
  const now = Date.now();
  const range = getPeriodRange(period, site.timeZone, now);
  const alerts = await readAlertsInRange(site.id, range, SUMMARY_FIELDS);
  return { ok: true, ...summarizeResponses(alerts, period, site.timeZone, now) };
}
