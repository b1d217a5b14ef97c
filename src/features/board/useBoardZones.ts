import type { Zone } from '../../../domain/schemas/site';
import { useSessionStore } from '../../store/useSessionStore';
import { useSiteStore } from '../../store/useSiteStore';

export function useBoardZones(): { zones: Zone[]; isWholeSite: boolean } {
  const zoneIds = useSessionStore((state) => state.device?.zoneIds) ?? [];
  const siteZones = useSiteStore((state) => state.zones) ?? [];
  const isWholeSite = zoneIds.length === 0;
  return {
    zones: siteZones.filter((zone) => isWholeSite || zoneIds.includes(zone.id)),
    isWholeSite,
  };
}
