import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../domain/schemas/site';
import type { ScreenProps } from '../../navigation/routes';
import { AlertSummary } from '../../shared/components/AlertSummary';
import { AppText } from '../../shared/components/AppText';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { Chip, ChipGroup } from '../../shared/components/Chip';
import { ErrorText } from '../../shared/components/ErrorText';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListCard } from '../../shared/components/ListCard';
import { ListRow } from '../../shared/components/ListRow';
import { isNoteTooLong, NoteField } from '../../shared/components/NoteField';
import { Screen } from '../../shared/components/Screen';
import { useAction } from '../../shared/hooks/useAction';
import { useAlert } from '../../shared/hooks/useAlerts';
import { useShift } from '../../shared/hooks/useShift';
import { useIsOffline } from '../../store/useConnectionStore';
import { useDraft } from '../../store/useDraftStore';
import { useZoneName, useZones } from '../../store/useSiteStore';
import { LocationPicker } from './LocationPicker';

export function AssistanceFormScreen({
  navigation,
  route,
}: ScreenProps<'AssistanceForm'>): ReactNode {
  const { t } = useTranslation();
  const { sourceAlertId } = route.params;
  const sourceAlert = useAlert(sourceAlertId);
  const isOffline = useIsOffline();
  const zones = useZones(useShift().zoneIds);
  const [zoneId, setZoneId] = useState(zones[0]?.id ?? null);
  const [location, setLocation] = useState<Location | null>(null);
  const [note, setNote] = useDraft(`assistance/${sourceAlertId}`);
  const zoneName = useZoneName(sourceAlert ? sourceAlert.zoneId : zoneId);

  const target = sourceAlertId ? { alertId: sourceAlertId } : { zoneId, locationId: location?.id };
  const sendAction = useAction(
    'requestAssistance',
    { ...target, note },
    {
      onSuccess: ({ alertId }) => {
        setNote('');
        if (navigation.isFocused()) {
          navigation.replace('AssistanceStatus', { alertId });
        }
      },
    },
  );

  function selectZone(selectedZoneId: string): void {
    setZoneId(selectedZoneId);
    setLocation(null);
  }

  return (
    <Screen
      title={t('assistance.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText text={isOffline ? t('assistance.offline') : null} />
          <Button
            label={t('assistance.send')}
            icon="hand-back-right"
            variant="danger"
            {...sendAction}
            disabled={sendAction.disabled || isNoteTooLong(note)}
          />
        </>
      }
    >
      {sourceAlert && (
        <Card>
          <AlertSummary alert={sourceAlert} />
        </Card>
      )}
      {!sourceAlertId && zones.length > 1 && (
        <ChipGroup role="radiogroup" aria-label={t('assistance.zone')}>
          {zones.map((zone) => (
            <Chip
              key={zone.id}
              role="radio"
              label={zone.name}
              isSelected={zone.id === zoneId}
              onPress={() => selectZone(zone.id)}
            />
          ))}
        </ChipGroup>
      )}
      {!sourceAlertId && (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="hand-back-right" accent="danger" />}
            title={t('assistance.general')}
            subtitle={t('assistance.generalBody')}
          />
          {zoneId !== null && (
            <LocationPicker zoneId={zoneId} location={location} onChange={setLocation} />
          )}
        </ListCard>
      )}
      <NoteField label={t('assistance.noteLabel')} value={note} onChangeText={setNote} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {zoneName
          ? t('assistance.recipients', { zone: zoneName })
          : t('assistance.recipientsSiteWide')}
      </AppText>
    </Screen>
  );
}
