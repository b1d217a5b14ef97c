import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { Heading } from '../../shared/components/Heading';
import { ListCard } from '../../shared/components/ListCard';
import { OptionCard } from '../../shared/components/OptionCard';
import { Screen } from '../../shared/components/Screen';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { ZoneOptions } from '../../shared/components/ZoneOptions';
import { useCloseScreen } from '../../shared/hooks/useCloseScreen';
import { useSaveZones } from '../../shared/hooks/useSaveZones';
import { useZoneSelection } from '../../shared/hooks/useZoneSelection';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { useSiteSettings, useSiteStore } from '../../store/useSiteStore';

/** Nobody may be at the screen to close it, and the alerts are not showing meanwhile. */
const IDLE_TIMEOUT_MS = 45_000;

export function BoardSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const site = useSiteSettings();
  const hasLoadedZones = useSiteStore((state) => state.zones !== null);
  const selection = useZoneSelection();
  const [boardToneOn, setBoardToneOn] = useState(usePreferenceStore.getState().boardToneOn);
  const saveZones = useSaveZones(() => {
    closeScreen();
    usePreferenceStore.setState({ boardToneOn, isBoardConfigured: true });
  });

  // Each change restarts the timeout. At the timeout, the board opens with its saved settings.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (navigation.canGoBack()) {
        navigation.goBack();
      }
      usePreferenceStore.setState({ isBoardConfigured: true });
    }, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [navigation, selection.zoneIds.length, boardToneOn]);

  return (
    <Screen
      title={site.name}
      onBack={navigation.canGoBack() ? closeScreen : undefined}
      footer={
        <Button
          label={t('board.open')}
          hasTVPreferredFocus
          disabled={!hasLoadedZones}
          isPending={saveZones.isPending}
          onPress={() => saveZones.mutate(selection.zoneIds)}
        />
      }
    >
      <Heading title={t('board.setupTitle')} subtitle={t('board.setupHint')} />
      {hasLoadedZones && (
        <OptionCard
          icon="home-city"
          title={t('board.wholeSite')}
          subtitle={t('board.wholeSiteHint')}
          isSelected={selection.zoneIds.length === 0}
          onPress={selection.clearZones}
        />
      )}
      <ZoneOptions selection={selection} />
      <ListCard>
        <SwitchRow
          icon="volume-high"
          title={t('board.tone')}
          subtitle={t('board.toneHint')}
          isOn={boardToneOn}
          onChange={setBoardToneOn}
        />
      </ListCard>
    </Screen>
  );
}
