import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../../domain/schemas/alert';
import { useZoneName } from '../../store/useSiteStore';
import { useWindowClass } from '../hooks/useWindowClass';
import { layoutStyles } from '../theme/layoutStyles';
import { getKindText, getLocationText, joinDetails } from '../utils/alertText';
import { AlertBadge } from './AlertBadge';
import { AppText } from './AppText';

/** The location, with the assistance kind, source and zone under it. */
export function AlertSummary({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const zoneName = useZoneName(alert.zoneId);
  return (
    <View style={layoutStyles.row}>
      <AlertBadge alert={alert} size={isNarrow ? 'md' : 'xl'} />
      <View style={layoutStyles.flexible}>
        <AppText role="heading" variant={isNarrow ? 'cardTitle' : 'title'}>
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
