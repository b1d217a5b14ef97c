import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../domain/schemas/site';
import { Button } from '../../shared/components/Button';
import { Chip, ChipGroup } from '../../shared/components/Chip';
import { Dialog } from '../../shared/components/Dialog';
import { IconBadge } from '../../shared/components/IconBadge';
import { LinkRow } from '../../shared/components/LinkRow';
import { LoadingView } from '../../shared/components/LoadingView';
import { useServices } from '../../shared/hooks/useServices';

interface LocationPickerProps {
  zoneId: string;
  location: Location | null;
  onChange: (location: Location | null) => void;
}

export function LocationPicker({ zoneId, location, onChange }: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices().backend;
  const [isOpen, setIsOpen] = useState(false);
  const locations = useQuery({
    queryKey: ['locations', zoneId],
    queryFn: () => database.getLocations(zoneId),
    enabled: isOpen,
  });

  function selectLocation(selectedLocation: Location | null): void {
    onChange(selectedLocation);
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        leading={<IconBadge icon="map-marker-radius" accent={location ? 'primary' : 'neutral'} />}
        title={t('assistance.location')}
        subtitle={location?.name ?? t('assistance.noLocation')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('assistance.location')}
          errorText={locations.isError ? t('assistance.locationsFailed') : null}
          onClose={() => setIsOpen(false)}
          actions={
            <Button
              label={t('assistance.noLocation')}
              variant="secondary"
              onPress={() => selectLocation(null)}
            />
          }
        >
          {locations.isPending && <LoadingView />}
          <ChipGroup role="radiogroup" aria-label={t('assistance.location')}>
            {locations.data?.map((option) => (
              <Chip
                key={option.id}
                role="radio"
                label={option.name}
                isSelected={option.id === location?.id}
                onPress={() => selectLocation(option)}
              />
            ))}
          </ChipGroup>
        </Dialog>
      )}
    </>
  );
}
