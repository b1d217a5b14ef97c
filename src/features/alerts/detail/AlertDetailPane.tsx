import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { useAlert } from '../../../shared/hooks/useAlerts';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { AlertActions } from './AlertActions';
import { AlertDetailContent } from './AlertDetailContent';
import { alertDetailStyles as styles } from './alertDetailStyles';

interface AlertDetailPaneProps {
  alertId: string;
  onDone: () => void;
}

/** The detail beside the list on a tablet. */
export function AlertDetailPane({ alertId, onDone }: AlertDetailPaneProps): ReactNode {
  const alert = useAlert(alertId);
  return (
    <View style={layoutStyles.flexible}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.paneContent}>
        <AlertDetailContent alert={alert} />
      </ScrollView>
      {alert && (
        <Card style={styles.paneActions}>
          <AlertActions alert={alert} onDone={onDone} />
        </Card>
      )}
    </View>
  );
}
