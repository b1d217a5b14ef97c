import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../../domain/schemas/alert';
import { useZoneName } from '../../store/useSiteStore';
import { layoutStyles } from '../theme/layoutStyles';
import { getKindText, getLocationText, joinDetails } from '../utils/alertText';
import { AlertBadge } from './AlertBadge';
import { AppText } from './AppText';

/** The location, with the assistance kind, source and zone under it. */
export function AlertSummary({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const zoneName = useZoneName(alert.zoneId);
  return (
    <View style={layoutStyles.row}>
      <AlertBadge alert={alert} size="xl" />
      <View style={layoutStyles.flexible}>
        <AppText role="heading" variant="title">
          {getLocationText(t, alert)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            getKindText(t, alert),
            alert.senderName === null && t(`sources.${alert.source}`),
            alert.locationId !== null && zoneName,
          ])}
        </AppText>
      </View>
    </View>
  );
}
