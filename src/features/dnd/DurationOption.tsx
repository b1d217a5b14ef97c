import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../shared/components/AppText';
import { useCardStyle } from '../../shared/components/Card';
import { Touchable } from '../../shared/components/Touchable';
import { useDndStyles } from './dndStyles';

interface DurationOptionProps {
  minutes: number;
  isSelected: boolean;
  onPress: () => void;
}

export function DurationOption({ minutes, isSelected, onPress }: DurationOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useDndStyles();
  const cardStyle = useCardStyle(isSelected ? 'primary' : undefined);
  return (
    <Touchable
      role="radio"
      aria-label={t('dnd.duration', { minutes })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyle, styles.option, isSelected && styles.selectedOption]}
    >
      <AppText variant="figure" color={isSelected ? 'primaryText' : 'text'} isCompact>
        {minutes}
      </AppText>
      <AppText variant="secondary" color={isSelected ? 'primaryText' : 'textSecondary'} isCompact>
        {t('dnd.minutes')}
      </AppText>
    </Touchable>
  );
}
