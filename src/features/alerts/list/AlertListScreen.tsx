import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleAlerts } from '../../../shared/hooks/useAlerts';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { AlertDetailPane } from '../detail/AlertDetailPane';
import { useMarkAlertsSeen } from '../useMarkAlertsSeen';
import { AlertList } from './AlertList';
import { AlertListBanners } from './AlertListBanners';
import { AlertListHeader } from './AlertListHeader';
import { useAlertListStyles } from './alertListStyles';
import { EmptyAlertList } from './EmptyAlertList';
import { RespondingBar } from './RespondingBar';

export function AlertListScreen(): ReactNode {
  const styles = useAlertListStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isTablet } = useWindowClass();
  const alerts = useVisibleAlerts();
  const [selectedAlertId, setSelectedAlertId] = useState<string | null>(null);
  useMarkAlertsSeen('all');

  // Stored once, so that the detail pane does not change when the list reorders.
  if (isTablet && selectedAlertId === null && alerts[0]) {
    setSelectedAlertId(alerts[0].id);
  }
  const paneAlertId = isTablet ? selectedAlertId : null;

  const openAlert = useCallback(
    (alertId: string) =>
      isTablet ? setSelectedAlertId(alertId) : navigation.navigate('AlertDetail', { alertId }),
    [isTablet, navigation],
  );

  return (
    <View style={styles.screen}>
      <AlertListHeader />
      <View style={[styles.panes, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View style={paneAlertId ? styles.tabletListPane : layoutStyles.flexible}>
          <AlertListBanners />
          {alerts.length > 0 ? (
            <AlertList alerts={alerts} selectedAlertId={paneAlertId} onOpen={openAlert} />
          ) : (
            <EmptyAlertList />
          )}
          <RespondingBar onOpen={openAlert} />
        </View>
        {paneAlertId !== null && (
          <AlertDetailPane
            key={paneAlertId}
            alertId={paneAlertId}
            onDone={() => setSelectedAlertId(null)}
          />
        )}
      </View>
    </View>
  );
}
