import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../shared/components/AppText';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListCard } from '../../shared/components/ListCard';
import { ListRow } from '../../shared/components/ListRow';
import { useServices } from '../../shared/hooks/useServices';
import { useShift } from '../../shared/hooks/useShift';
import { useThemeSetting } from '../../shared/theme/useTheme';
import { resolveLanguage } from '../../shared/utils/inheritedSettings';
import { useSiteSettings } from '../../store/useSiteStore';

export function InheritedSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { getDeviceLanguages } = useServices();
  const theme = useThemeSetting();
  const language = resolveLanguage(
    useShift().languageOverride,
    useSiteSettings().language,
    getDeviceLanguages(),
  );
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="theme-light-dark" />}
        title={t('settings.theme')}
        subtitle={t(`settings.origins.${theme.origin}`)}
        detail={<AppText color="textSecondary">{t(`settings.themes.${theme.value}`)}</AppText>}
      />
      <ListRow
        leading={<IconBadge icon="translate" />}
        title={t('settings.language')}
        subtitle={t(`settings.origins.${language.origin}`)}
        detail={<AppText color="textSecondary">{t('languageName')}</AppText>}
      />
    </ListCard>
  );
}
