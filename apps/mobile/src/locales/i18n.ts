import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resolveLanguage, usePreferences } from '@/lib/preferences.store';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: typeof en;
  }
}

/** Components use `useTranslation`; other code calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: resolveLanguage(usePreferences.getState().language),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false }
});

usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) {
    void i18n.changeLanguage(resolveLanguage(language));
  }
});
