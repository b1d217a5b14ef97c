import { z } from 'zod';

import { isUnaccepted } from '../alerts/state';
import type { Alert } from '../schemas/alert';
import { alertSourceSchema, epochMsSchema } from '../schemas/fields';
import type { HubCall } from './parseHubMessage';

const RETRY_WINDOW_MS = 5 * 60_000;

/** Bounds the list when a faulty call point sends continuously. */
export const MAX_RECENT_CALL_COUNT = 100;

export const recentCallSchema = z.object({
  alertId: z.string(),
  source: alertSourceSchema,
  assistanceKind: z.string(),
  occurredAt: epochMsSchema,
  receivedAt: epochMsSchema,
});
export type RecentCall = z.infer<typeof recentCallSchema>;

function hasSameSourceAndKind(candidate: Alert | RecentCall, call: HubCall): boolean {
  return candidate.source === call.source && candidate.assistanceKind === call.assistanceKind;
}

function removeExpiredCalls(recentCalls: RecentCall[], now: number): RecentCall[] {
  return recentCalls.filter((recentCall) => now - recentCall.receivedAt <= RETRY_WINDOW_MS);
}

/** Returns the location's earlier call of which `call` is a retry. */
export function findRetriedCall(
  recentCalls: RecentCall[],
  call: HubCall,
  now: number,
): RecentCall | undefined {
  return removeExpiredCalls(recentCalls, now).find(
    (recentCall) =>
      recentCall.occurredAt === call.occurredAt && hasSameSourceAndKind(recentCall, call),
  );
}

/** Returns the location's unaccepted alert of which `call` is another press. */
export function findRepeatedAlert(locationAlerts: Alert[], call: HubCall): Alert | undefined {
  return locationAlerts.find((alert) => isUnaccepted(alert) && hasSameSourceAndKind(alert, call));
}

/** A call without `occurredAt` is not recorded, because no retry can match it. */
export function recordCall(
  recentCalls: RecentCall[],
  { source, assistanceKind, occurredAt }: HubCall,
  alertId: string,
  now: number,
): RecentCall[] {
  const unexpiredCalls = removeExpiredCalls(recentCalls, now);
  if (occurredAt === null) {
    return unexpiredCalls;
  }
  const recentCall = { alertId, source, assistanceKind, occurredAt, receivedAt: now };
  return [...unexpiredCalls, recentCall].slice(-MAX_RECENT_CALL_COUNT);
}
