import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { periodSchema, type Period } from '../../../domain/schemas/fields';
import { Chip, ChipGroup } from '../../shared/components/Chip';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { iconSizes } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';
import { useIsOnline } from '../../store/useConnectionStore';
import { useCsvExport } from './historyQueries';
import { useHistoryStyles } from './historyStyles';

interface PeriodBarProps {
  period: Period;
  onChange: (period: Period) => void;
  canExport: boolean;
}

export function PeriodBar({ period, onChange, canExport }: PeriodBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.row}>
      <ChipGroup role="radiogroup" aria-label={t('tabs.History')} style={layoutStyles.flexible}>
        {periodSchema.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`history.periods.${option}`)}
            isSelected={option === period}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      {canExport && <ExportButton period={period} />}
    </View>
  );
}

function ExportButton({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useHistoryStyles();
  const isOnline = useIsOnline();
  const csvExport = useCsvExport();
  return (
    <Touchable
      aria-label={t('history.export')}
      aria-busy={csvExport.isPending}
      disabled={!isOnline || csvExport.isPending}
      onPress={() => csvExport.mutate(period)}
      style={[styles.exportButton, !isOnline && styles.disabled]}
    >
      {csvExport.isPending ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="export-variant" color="textSecondary" size={iconSizes.lg} />
      )}
    </Touchable>
  );
}
