import { useEffect, useLayoutEffect } from 'react';
import { resolveLanguage, usePreferences } from '@/lib/preferences.store';
import { useDeviceLanguage } from '@/providers/use-device-language';
import { useUserSettings } from '@/store/settings';

/** Hands the account's settings to the theme, the texts and the formats. */
export function useAppliedSettings(): void {
  const { theme, language: chosen, units, currency } = useUserSettings();
  const language = useDeviceLanguage(chosen);

  useLayoutEffect(() => {
    usePreferences.setState({ theme, language, units, currency });
  }, [theme, language, units, currency]);

  useEffect(() => {
    if (process.env.EXPO_OS === 'web') {
      document.documentElement.lang = resolveLanguage(language);
    }
  }, [language]);
}
