import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '../shared/components/BrandScreen';
import { Button } from '../shared/components/Button';
import { StatusView } from '../shared/components/StatusView';

/** Nobody stands at a wall display to press Restart. */
const AUTO_RESTART_DELAY_MS = 15_000;

/** Restarting remounts the screens. The monitors run outside React and have not stopped. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, AUTO_RESTART_DELAY_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);

  return (
    <BrandScreen title={t('common.appName')}>
      <StatusView
        isInline
        icon="alert"
        accent="danger"
        title={t('app.crashTitle')}
        body={t('app.crashBody')}
      />
      <Button label={t('app.restart')} icon="restart" onPress={resetErrorBoundary} />
    </BrandScreen>
  );
}

export function MissingConfigurationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandScreen title={t('common.appName')}>
      <StatusView
        isInline
        icon="cloud-off-outline"
        title={t('app.configMissingTitle')}
        body={t('app.configMissingBody')}
      />
    </BrandScreen>
  );
}
