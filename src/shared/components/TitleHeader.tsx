import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Header } from './Header';
import { HeaderButton } from './HeaderButton';

export interface TitleHeaderProps {
  title: string;
  onBack?: () => void;
}

export function TitleHeader({ title, onBack }: TitleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Header>
      <View style={styles.side}>
        {onBack && (
          <HeaderButton icon="chevron-left" aria-label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <View style={styles.pill}>
        <AppText
          role="heading"
          variant="bodyStrong"
          color="onHeader"
          isCentered
          isCompact
          numberOfLines={2}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.spacer} />
    </Header>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  side: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
  },
  // Shrinks for a long title, which then moves off centre before it wraps.
  spacer: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.touchTarget },
  pill: {
    maxWidth: '76%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
}));
