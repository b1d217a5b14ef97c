import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { LoadingView } from '../../../shared/components/LoadingView';
import { StatusView } from '../../../shared/components/StatusView';
import { useConnectionStore } from '../../../store/useConnectionStore';
import { useAlertListStyles } from './alertListStyles';

/** Says "All clear" only while online: without a connection, an empty list proves nothing. */
export function EmptyAlertList(): ReactNode {
  const { t } = useTranslation();
  const styles = useAlertListStyles();
  const status = useConnectionStore((state) => state.status);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
      {status === 'connecting' && <LoadingView />}
      {status === 'offline' && (
        <StatusView
          icon="bell-off-outline"
          title={t('alertList.offlineTitle')}
          body={t('alertList.offlineBody')}
        />
      )}
      {status === 'online' && (
        <StatusView
          icon="check-bold"
          accent="primary"
          title={t('alertList.allClear')}
          body={t('alertList.allClearBody')}
        />
      )}
    </ScrollView>
  );
}
