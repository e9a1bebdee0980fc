import type { RulesLanguage } from '@shooting/domain/rules/rules-document';
import { resolveLanguage, usePreferences } from '@/lib/preferences.store';

export function useRulesLanguage(): RulesLanguage {
  return usePreferences(({ language }) => resolveLanguage(language));
}
