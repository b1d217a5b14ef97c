import type { Shift } from '../../domain/schemas/shift';
import { i18n } from '../shared/i18n/i18n';
import type { Language } from '../shared/i18n/languages';
import type { AppServices } from '../shared/services/appServices';
import type { Unsubscribe } from '../shared/services/backend';
import { resolveLanguage } from '../shared/utils/inheritedSettings';
import { logFailure } from '../shared/utils/logFailure';
import { useSessionStore } from '../store/useSessionStore';
import { useSiteStore } from '../store/useSiteStore';
import { watchStores } from './monitorLifecycle';

export function getLanguage({ getDeviceLanguages }: AppServices, shift: Shift | null): Language {
  const { site } = useSiteStore.getState();
  return resolveLanguage(shift?.languageOverride, site?.language, getDeviceLanguages()).value;
}

/** Applies the staff, site or device language to the app and to its notification channels. */
export function startLanguageMonitor(services: AppServices): Unsubscribe {
  const { handheld } = services;
  let currentLanguage: string | null = null;

  return watchStores([useSessionStore, useSiteStore], () => {
    const language = getLanguage(services, useSessionStore.getState().shift);
    if (language === currentLanguage) {
      return;
    }
    currentLanguage = language;
    logFailure('changeLanguage', i18n.changeLanguage(language));
    if (handheld) {
      const t = i18n.getFixedT(language);
      const registration = handheld.notifications.registerChannels({
        acceptAction: t('alert.accept'),
        channelNames: t('notifications.channels', { returnObjects: true }),
      });
      logFailure('registerChannels', registration);
    }
  });
}
