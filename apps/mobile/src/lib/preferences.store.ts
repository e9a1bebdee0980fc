import { create } from 'zustand';
import { deviceLocale } from '@/platform/device-locale';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es';
  units: 'metric' | 'imperial';
  currency: string;
}

/** The settings that shape every screen, readable before anyone signs in. */
export const usePreferences = create<Preferences>(() => ({
  theme: 'system',
  language: 'system',
  units: 'metric',
  currency: 'EUR'
}));

export function resolveLanguage(chosen: Preferences['language']): 'en' | 'es' {
  if (chosen !== 'system') {
    return chosen;
  }

  return (
    deviceLocale().languages.find(code => code === 'en' || code === 'es') ??
    'en'
  );
}
