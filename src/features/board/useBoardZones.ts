import type { Zone } from '../../../domain/schemas/site';
import { useSessionStore } from '../../store/useSessionStore';
import { useSiteStore } from '../../store/useSiteStore';

export function useBoardZones(): { zones: Zone[]; isWholeSite: boolean } {
  const zoneIds = useSessionStore((state) => state.device?.zoneIds) ?? [];
  const siteZones = useSiteStore((state) => state.zones) ?? [];
  const zones = siteZones.filter((zone) => zoneIds.length === 0 || zoneIds.includes(zone.id));
  const hasEveryZone = zones.length > 1 && zones.length === siteZones.length;
  return { zones, isWholeSite: zoneIds.length === 0 || hasEveryZone };
}
