import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { ErrorText } from '../../shared/components/ErrorText';
import { Heading } from '../../shared/components/Heading';
import { Screen } from '../../shared/components/Screen';
import { ZoneOptions } from '../../shared/components/ZoneOptions';
import { useCloseScreen } from '../../shared/hooks/useCloseScreen';
import { useSaveZones } from '../../shared/hooks/useSaveZones';
import { useZoneSelection } from '../../shared/hooks/useZoneSelection';
import { useIsOffline } from '../../store/useConnectionStore';
import { useSiteSettings } from '../../store/useSiteStore';

export function ZonePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const site = useSiteSettings();
  const isOffline = useIsOffline();
  const selection = useZoneSelection();
  const saveZones = useSaveZones(closeScreen);
  const count = selection.zoneIds.length;

  return (
    <Screen
      title={site.name}
      onBack={navigation.canGoBack() ? closeScreen : undefined}
      footer={
        <>
          <ErrorText text={isOffline && count > 0 ? t('errors.serverUnreachable') : null} />
          <Button
            label={count > 0 ? t('zones.continue', { count }) : t('zones.chooseOne')}
            disabled={count === 0 || isOffline}
            isPending={saveZones.isPending}
            onPress={() => saveZones.mutate(selection.zoneIds)}
          />
        </>
      }
    >
      <Heading title={t('zones.title')} subtitle={t('zones.hint')} />
      <ZoneOptions selection={selection} />
    </Screen>
  );
}
