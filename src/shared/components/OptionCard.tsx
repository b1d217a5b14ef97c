import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes } from '../theme/metrics';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle: string | null;
  /** Shows the subtitle as a warning. */
  hasWarning?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  icon,
  title,
  subtitle,
  hasWarning,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const cardStyle = useCardStyle(isSelected ? 'primary' : undefined);
  return (
    <Touchable
      role="checkbox"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyle, layoutStyles.row]}
    >
      <IconBadge icon={icon} accent={isSelected ? 'primary' : 'neutral'} size="lg" isSquare />
      <View style={layoutStyles.flexible}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle !== null && (
          <AppText
            variant={hasWarning ? 'secondaryStrong' : 'secondary'}
            color={hasWarning ? 'priority2Text' : 'textSecondary'}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'textSecondary'}
        size={iconSizes.xl}
      />
    </Touchable>
  );
}
