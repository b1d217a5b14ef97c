import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, type Translation } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const resources: Record<Language, { translation: Translation }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
};

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
