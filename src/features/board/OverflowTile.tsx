import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnaccepted } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { BoardText } from './BoardText';
import { useTileStyles } from './tileStyles';

export function OverflowTile({ hiddenAlerts }: { hiddenAlerts: Alert[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();
  return (
    <View style={[styles.tile, styles.overflow]}>
      <BoardText size={48} weight="bold" color="background">
        {t('alert.moreCount', { count: hiddenAlerts.length })}
      </BoardText>
      <BoardText color="background">
        {t('alert.waitingCount', { count: hiddenAlerts.filter(isUnaccepted).length })}
      </BoardText>
    </View>
  );
}
