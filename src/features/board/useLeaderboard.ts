import { useState } from 'react';

import type { Period } from '../../../domain/schemas/fields';
import type { LeaderboardEntry } from '../../../domain/schemas/leaderboard';
import { rankLeaderboard } from '../../../domain/statistics/leaderboard';
import { useClockValue, useCurrentMinute } from '../../shared/hooks/useClockValue';
import { useServices } from '../../shared/hooks/useServices';
import { useSubscription } from '../../shared/hooks/useSubscription';
import { getServerTime } from '../../store/useConnectionStore';
import { useSiteStore } from '../../store/useSiteStore';

const ROTATION_INTERVAL_MS = 60_000;
const PANEL_START_MS = 10_000;
const PANEL_END_MS = 30_000;

export interface Leaderboard {
  period: Period;
  entries: LeaderboardEntry[];
}

/** The panel shows once in each rotation, and alternates between today and this week. */
function getShownPeriod(elapsedMs: number): Period | 'hidden' {
  const rotationIndex = Math.floor(elapsedMs / ROTATION_INTERVAL_MS);
  const offsetMs = elapsedMs - rotationIndex * ROTATION_INTERVAL_MS;
  if (offsetMs < PANEL_START_MS || offsetMs >= PANEL_END_MS) {
    return 'hidden';
  }
  return rotationIndex % 2 === 0 ? 'today' : 'week';
}

/** Returns null while the panel is rotated out, or the site has no leaderboard. */
export function useLeaderboard(): Leaderboard | null {
  const { watchLeaderboard } = useServices().backend.database;
  const site = useSiteStore((state) => state.site);
  const entries = useSubscription(watchLeaderboard, site?.leaderboardEnabled ? site.id : null);
  const [startedAt] = useState(getServerTime);
  const period = useClockValue((now) => getShownPeriod(now - startedAt));
  const currentMinute = useCurrentMinute();

  if (!site || !entries || period === 'hidden') {
    return null;
  }
  return { period, entries: rankLeaderboard(entries, period, site.timeZone, currentMinute) };
}
