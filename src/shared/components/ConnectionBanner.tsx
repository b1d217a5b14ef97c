import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../store/useConnectionStore';
import { useConnectionDetails } from '../hooks/useConnectionDetails';
import { Banner } from './Banner';

/** Renders nothing unless the device is offline. */
export function ConnectionBanner(): ReactNode {
  const isOffline = useIsOffline();
  return isOffline && <OfflineBanner />;
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const details = useConnectionDetails();
  return (
    <Banner
      icon="wifi-off"
      accent="neutral"
      isSolid
      title={t('connection.offlineBanner')}
      body={details}
    />
  );
}
