import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resolveLanguage, usePreferences } from '@/lib/preferences.store';
import type { en } from '@/locales/en';
import { auth as enAuth } from '@/locales/en/auth';
import { common as enCommon } from '@/locales/en/common';
import { auth as esAuth } from '@/locales/es/auth';
import { common as esCommon } from '@/locales/es/common';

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
  // Enough for the signed-out screens. `addAllTexts` brings the rest.
  resources: {
    en: { auth: enAuth, common: enCommon },
    es: { auth: esAuth, common: esCommon }
  },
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
