import { useState } from 'react';

import { useSessionStore } from '../../store/useSessionStore';
import { useZones } from '../../store/useSiteStore';

export interface ZoneSelection {
  /** Excludes a saved zone that the site no longer has. */
  zoneIds: string[];
  toggleZone: (zoneId: string) => void;
  clearZones: () => void;
}

/** An unsaved choice of zones, which starts as the device's saved one. */
export function useZoneSelection(): ZoneSelection {
  const [selectedIds, setSelectedIds] = useState(useSessionStore.getState().device?.zoneIds ?? []);
  return {
    zoneIds: useZones(selectedIds).map((zone) => zone.id),
    toggleZone: (zoneId) =>
      setSelectedIds((ids) =>
        ids.includes(zoneId) ? ids.filter((id) => id !== zoneId) : [...ids, zoneId],
      ),
    clearZones: () => setSelectedIds([]),
  };
}
