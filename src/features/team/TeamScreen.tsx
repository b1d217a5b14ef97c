import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '../../../domain/schemas/shift';
import type { Zone } from '../../../domain/schemas/site';
import { Banner } from '../../shared/components/Banner';
import { SectionHeading } from '../../shared/components/Heading';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListCard } from '../../shared/components/ListCard';
import { ListRow } from '../../shared/components/ListRow';
import { LoadingView } from '../../shared/components/LoadingView';
import { Screen } from '../../shared/components/Screen';
import { StatusView } from '../../shared/components/StatusView';
import { useUncoveredZones } from '../../shared/hooks/useUncoveredZones';
import { joinNames } from '../../shared/utils/joinNames';
import { useConnectionStore } from '../../store/useConnectionStore';
import { useSiteStore } from '../../store/useSiteStore';
import { MemberRow } from './MemberRow';

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStore((state) => state.status);
  const { zones, openShifts } = useSiteStore();
  return (
    <Screen title={t('tabs.Team')}>
      {status === 'connecting' && <LoadingView />}
      {status === 'offline' && (
        <StatusView
          icon="account-question"
          title={t('team.offlineTitle')}
          body={t('team.offlineBody')}
        />
      )}
      {status === 'online' && <ZoneSections zones={zones ?? []} shifts={openShifts ?? []} />}
    </Screen>
  );
}

function ZoneSections({ zones, shifts }: { zones: Zone[]; shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const uncoveredZones = useUncoveredZones(shifts, zones);
  const coveredZones = zones.filter((zone) => !uncoveredZones.includes(zone));
  return (
    <>
      {uncoveredZones.length > 0 && (
        <Banner
          icon="account-alert"
          accent="warning"
          title={t('team.uncoveredTitle', { zones: joinNames(uncoveredZones) })}
          body={t('team.uncoveredBody', { count: uncoveredZones.length })}
        />
      )}
      {[...uncoveredZones, ...coveredZones].map((zone) => (
        <ZoneSection key={zone.id} zone={zone} shifts={shifts} />
      ))}
    </>
  );
}

function ZoneSection({ zone, shifts }: { zone: Zone; shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const zoneShifts = shifts
    .filter((shift) => shift.zoneIds.includes(zone.id))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return (
    <>
      <SectionHeading title={zone.name} />
      <ListCard>
        {zoneShifts.length === 0 && (
          <ListRow
            leading={<IconBadge icon="account-off-outline" accent="warning" />}
            title={t('zones.nobodyOnShift')}
          />
        )}
        {zoneShifts.map((shift) => (
          <MemberRow key={shift.id} shift={shift} />
        ))}
      </ListCard>
    </>
  );
}
