import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../../../domain/schemas/alert';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SectionHeading } from '../../../shared/components/Heading';
import { IconBadge } from '../../../shared/components/IconBadge';
import { useAlertEvents } from '../../../shared/hooks/useAlerts';
import { useShift } from '../../../shared/hooks/useShift';
import { useTimeFormatter } from '../../../shared/hooks/useTimeFormatter';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { useIsOffline } from '../../../store/useConnectionStore';
import { alertDetailStyles as styles } from './alertDetailStyles';
import { buildTimelineEntries } from './timelineEntries';

export function Timeline({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const shiftId = useShift().id;
  const isOffline = useIsOffline();
  const events = useAlertEvents(alert.id);
  const entries = buildTimelineEntries({ t, formatTime, alert, shiftId }, events ?? []);

  return (
    <>
      <SectionHeading title={t('timeline.title')} />
      <Card style={styles.timelineCard}>
        {!events && (
          <AppText variant="secondary" color="textSecondary" style={styles.timelineRow}>
            {t(isOffline ? 'timeline.offline' : 'common.loading')}
          </AppText>
        )}
        {entries.map((entry) => (
          <View key={entry.id} accessible style={[layoutStyles.row, styles.timelineRow]}>
            <IconBadge icon={entry.icon} accent={entry.accent} size="sm" />
            <View style={layoutStyles.flexible}>
              <AppText variant="secondaryStrong">{entry.title}</AppText>
              {entry.subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {entry.subtitle}
                </AppText>
              ) : null}
            </View>
            <AppText variant="caption" color="textSecondary" isCompact style={styles.timelineTime}>
              {formatTime(entry.at, 'second')}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}
