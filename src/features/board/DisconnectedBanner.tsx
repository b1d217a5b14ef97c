import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionDetails } from '../../shared/hooks/useConnectionDetails';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { useBoardStyles } from './boardStyles';
import { BoardIcon, BoardText } from './BoardText';

export function DisconnectedBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useBoardStyles();
  const details = useConnectionDetails();
  return (
    <View style={styles.disconnectedBanner}>
      <BoardIcon name="wifi-off" color="background" size={96} />
      <View style={layoutStyles.flexible}>
        <BoardText role="alert" size={56} weight="bold" color="background" numberOfLines={2}>
          {t('board.disconnected')}
        </BoardText>
        <BoardText size={34} color="background">
          {details}
        </BoardText>
      </View>
    </View>
  );
}
