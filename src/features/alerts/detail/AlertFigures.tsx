import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnaccepted } from '../../../../domain/alerts/state';
import type { Alert } from '../../../../domain/schemas/alert';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { ClockText } from '../../../shared/components/ClockText';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import type { ColorName } from '../../../shared/theme/colors';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import {
  formatDuration,
  formatElapsedTime,
  formatRemainingTime,
} from '../../../shared/utils/timeFormat';
import { alertDetailStyles as styles } from './alertDetailStyles';

/** A longer response time is shown in minutes. */
const MAX_PLAIN_SECONDS = 300;

interface Figure {
  label: string;
  color: ColorName;
  getText: (now: number) => string;
}

function getAgeFigure(t: TFunction, alert: Alert): Figure {
  if (alert.state === 'resolved') {
    return {
      label: t('alertDetail.resolveTime'),
      color: 'text',
      getText: () => formatDuration(alert.resolveTimeSec),
    };
  }
  return {
    label: t('alertDetail.openFor'),
    color: 'text',
    getText: (now) => formatElapsedTime(alert.createdAt, now),
  };
}

function getResponseFigure(t: TFunction, alert: Alert): Figure {
  const { deadlineAt, responseTimeSec } = alert;
  if (isUnaccepted(alert) && deadlineAt !== null) {
    return {
      label: t('alertDetail.escalatesIn'),
      color: `priority${alert.priority}Text`,
      getText: (now) => formatRemainingTime(deadlineAt, now),
    };
  }
  return {
    label: t('alertDetail.responseTime'),
    color: responseTimeSec === null ? 'textSecondary' : 'primaryText',
    getText: () =>
      responseTimeSec !== null && responseTimeSec <= MAX_PLAIN_SECONDS
        ? t('common.seconds', { seconds: responseTimeSec })
        : formatDuration(responseTimeSec),
  };
}

export function AlertFigures({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useWindowClass();
  const isRow = !hasLargeText;
  return (
    <View style={[styles.figures, isRow && styles.figureRow]}>
      {[getAgeFigure(t, alert), getResponseFigure(t, alert)].map(({ label, color, getText }) => (
        <Card key={label} accessible style={[styles.figureCard, isRow && layoutStyles.flexible]}>
          <AppText variant={isNarrow ? 'captionStrong' : 'overline'} color="textSecondary">
            {label}
          </AppText>
          <AppText variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
            <ClockText getText={getText} />
          </AppText>
        </Card>
      ))}
    </View>
  );
}
