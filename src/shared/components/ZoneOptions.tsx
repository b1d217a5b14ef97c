import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isShiftReachable } from '../../../domain/coverage';
import { requestConnectionCheck, useIsOffline } from '../../store/useConnectionStore';
import { useSiteStore } from '../../store/useSiteStore';
import type { ZoneSelection } from '../hooks/useZoneSelection';
import { Button } from './Button';
import { LoadingView } from './LoadingView';
import { OptionCard } from './OptionCard';
import { StatusView } from './StatusView';

/** The site's zones as checkable cards, with their loading, failed and empty states. */
export function ZoneOptions({ selection }: { selection: ZoneSelection }): ReactNode {
  const { t } = useTranslation();
  const { zones, openShifts } = useSiteStore();
  const isOffline = useIsOffline();

  if (!zones && isOffline) {
    return (
      <StatusView
        icon="wifi-off"
        title={t('errors.serverUnreachable')}
        body={t('zones.loadFailedBody')}
      >
        <Button
          label={t('common.retry')}
          variant="tinted"
          isSmall
          onPress={requestConnectionCheck}
        />
      </StatusView>
    );
  }
  if (!zones) {
    return <LoadingView />;
  }
  if (zones.length === 0) {
    return (
      <StatusView
        icon="map-marker-off"
        accent="info"
        title={t('zones.emptyTitle')}
        body={t('zones.emptyBody')}
      />
    );
  }

  const hasCurrentShifts = openShifts !== null && !isOffline;
  return zones.map((zone) => {
    const zoneShifts = openShifts?.filter((shift) => shift.zoneIds.includes(zone.id)) ?? [];
    const count = zoneShifts.filter(isShiftReachable).length;
    const countText = count > 0 ? t('zones.onShift', { count }) : t('zones.nobodyOnShift');
    return (
      <OptionCard
        key={zone.id}
        icon="map-marker-radius"
        title={zone.name}
        subtitle={hasCurrentShifts ? countText : null}
        hasWarning={count === 0}
        isSelected={selection.zoneIds.includes(zone.id)}
        onPress={() => selection.toggleZone(zone.id)}
      />
    );
  });
}
