import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { i18n } from '@/locales/i18n';

export function addAllTexts(): void {
  for (const [language, namespaces] of Object.entries({ en, es })) {
    for (const [namespace, texts] of Object.entries(namespaces)) {
      i18n.addResourceBundle(language, namespace, texts);
    }
  }
}
