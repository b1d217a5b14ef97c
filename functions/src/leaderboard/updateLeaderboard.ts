import type { Transaction } from 'firebase-admin/firestore';

import type { Alert } from '../../../domain/schemas/alert';
import { leaderboardAggregateSchema } from '../../../domain/schemas/leaderboard';
import type { Site } from '../../../domain/schemas/site';
import {
  applyIncrement,
  buildLeaderboardEntry,
  getLeaderboardIncrements,
  type LeaderboardIncrement,
} from '../../../domain/statistics/leaderboardAggregates';
import { encodeTimestamps, getDocumentRef, parseDocument } from '../shared/documents';

function getEntryId({ siteId, staffId, period }: LeaderboardIncrement): string {
  return `${siteId}_${staffId}_${period}`;
}

/**
 * Counts `resolvedAlerts` in the transaction that resolves them, so a retry cannot count one twice.
 * It reads and then writes: call it after the transaction's other reads and before its other writes.
 */
export async function updateLeaderboard(
  transaction: Transaction,
  site: Site,
  resolvedAlerts: Alert[],
): Promise<void> {
  const increments = resolvedAlerts.flatMap((alert) =>
    getLeaderboardIncrements(alert, site.timeZone),
  );
  if (increments.length === 0) {
    return;
  }
  const aggregateCollection = getDocumentRef('sites', site.id).collection('leaderboardAggregates');
  const entryIds = [...new Set(increments.map(getEntryId))];
  const snapshots = await transaction.getAll(...entryIds.map((id) => aggregateCollection.doc(id)));

  for (const snapshot of snapshots) {
    const aggregate = increments
      .filter((increment) => getEntryId(increment) === snapshot.id)
      .reduce(applyIncrement, parseDocument(leaderboardAggregateSchema, snapshot));
    if (aggregate) {
      const entry = buildLeaderboardEntry(aggregate);
      transaction.set(snapshot.ref, encodeTimestamps(aggregate));
      transaction.set(getDocumentRef('leaderboard', snapshot.id), encodeTimestamps(entry));
    }
  }
}
