import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DND_DURATIONS_MIN, type DndDurationMin } from '../../../domain/api/requests';
import { AppText } from '../../shared/components/AppText';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { ClockText } from '../../shared/components/ClockText';
import { Heading } from '../../shared/components/Heading';
import { Screen } from '../../shared/components/Screen';
import { StatusView } from '../../shared/components/StatusView';
import { useAction } from '../../shared/hooks/useAction';
import { useCloseScreen } from '../../shared/hooks/useCloseScreen';
import { useActiveDndUntil, useShift } from '../../shared/hooks/useShift';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { useUncoveredZones } from '../../shared/hooks/useUncoveredZones';
import { useWindowClass } from '../../shared/hooks/useWindowClass';
import { joinNames } from '../../shared/utils/joinNames';
import { formatRemainingTime } from '../../shared/utils/timeFormat';
import { useSiteStore, useZones } from '../../store/useSiteStore';
import { useDndStyles } from './dndStyles';
import { DurationOption } from './DurationOption';

export function DndScreen(): ReactNode {
  const dndUntil = useActiveDndUntil();
  return dndUntil === null ? <DurationChoice /> : <Countdown dndUntil={dndUntil} />;
}

function DurationChoice(): ReactNode {
  const { t } = useTranslation();
  const styles = useDndStyles();
  const closeScreen = useCloseScreen();
  const { isShort, hasLargeText } = useWindowClass();
  const shift = useShift();
  const openShifts = useSiteStore((state) => state.openShifts) ?? [];
  const otherShifts = openShifts.filter(({ id }) => id !== shift.id);
  const uncoveredZones = useUncoveredZones(otherShifts, useZones(shift.zoneIds));
  const [durationMin, setDurationMin] = useState<DndDurationMin>(DND_DURATIONS_MIN[0]);
  const startAction = useAction('startDnd', { durationMin }, { onSuccess: closeScreen });
  const coverageWarning = uncoveredZones.length > 0 && (
    <Banner
      icon="account-alert"
      accent="warning"
      title={t('dnd.coverageTitle', { zones: joinNames(uncoveredZones) })}
      body={t('dnd.coverageBody', { count: uncoveredZones.length })}
    />
  );

  return (
    <Screen
      title={t('dnd.title')}
      onBack={closeScreen}
      footer={<Button label={t('dnd.start', { minutes: durationMin })} {...startAction} />}
    >
      {/* The warning must be in view without scrolling, also in large text and on a short screen. */}
      {hasLargeText && coverageWarning}
      {isShort || hasLargeText ? (
        <Heading title={t('dnd.question')} subtitle={t('dnd.body')} isCentered />
      ) : (
        <StatusView
          isInline
          icon="moon-waning-crescent"
          accent="info"
          title={t('dnd.question')}
          body={t('dnd.body')}
        />
      )}
      <View role="radiogroup" aria-label={t('dnd.question')} style={styles.options}>
        {DND_DURATIONS_MIN.map((minutes) => (
          <DurationOption
            key={minutes}
            minutes={minutes}
            isSelected={minutes === durationMin}
            onPress={() => setDurationMin(minutes)}
          />
        ))}
      </View>
      {!hasLargeText && coverageWarning}
    </Screen>
  );
}

function Countdown({ dndUntil }: { dndUntil: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useDndStyles();
  const closeScreen = useCloseScreen();
  const formatTime = useTimeFormatter();
  const endAction = useAction('endDnd', {}, { onSuccess: closeScreen });

  return (
    <Screen
      title={t('dnd.title')}
      onBack={closeScreen}
      footer={<Button label={t('dnd.endNow')} variant="info" {...endAction} />}
    >
      <StatusView
        isInline
        icon="moon-waning-crescent"
        accent="info"
        title={t('dnd.activeTitle')}
        body={t('dnd.body')}
      />
      <Card style={styles.countdownCard}>
        <AppText variant="largeFigure" color="priority3Text" isCompact>
          <ClockText getText={(now) => formatRemainingTime(dndUntil, now)} />
        </AppText>
        <AppText color="textSecondary">
          {t('dnd.backAt', { time: formatTime(dndUntil, 'minute') })}
        </AppText>
      </Card>
    </Screen>
  );
}
