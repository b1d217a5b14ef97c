import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingAlertStore } from '../../store/useIncomingAlertStore';
import { useVisibleAlerts } from '../hooks/useAlerts';
import { accents, PRIORITY_ACCENTS } from '../theme/accents';
import { SOURCE_ICONS } from '../utils/alertIcons';
import { getKindText, getLocationText, getPriorityText, joinDetails } from '../utils/alertText';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Touchable } from './Touchable';

/** Shows the most urgent notified alert that the user has not looked at yet. */
export function IncomingAlertBanner(): ReactNode {
  const { t } = useTranslation();
  const unseenAlertIds = useIncomingAlertStore((state) => state.unseenAlertIds);
  const [alert, ...otherAlerts] = useVisibleAlerts().filter(({ id }) =>
    unseenAlertIds.includes(id),
  );
  if (!alert) {
    return null;
  }

  const accent = PRIORITY_ACCENTS[alert.priority];
  return (
    <Touchable onPress={() => useIncomingAlertStore.setState({ tappedAlertId: alert.id })}>
      <Banner
        icon={SOURCE_ICONS[alert.source]}
        accent={accent}
        isSolid
        title={getLocationText(t, alert)}
        body={joinDetails([
          getPriorityText(t, alert),
          getKindText(t, alert),
          otherAlerts.length > 0 && t('alert.moreCount', { count: otherAlerts.length }),
        ])}
        action={
          <AppText variant="button" color={accents[accent].onSolid}>
            {t('alert.view')}
          </AppText>
        }
      />
    </Touchable>
  );
}
