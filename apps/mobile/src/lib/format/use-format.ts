import { createFormats, type Formats } from '@/lib/format/formats';
import {
  resolveLanguage,
  usePreferences,
  type Preferences
} from '@/lib/preferences.store';
import { deviceLocale } from '@/platform/device-locale';

const formatsByPreferences = new WeakMap<Preferences, Formats>();

function formatsFor(preferences: Preferences): Formats {
  const known = formatsByPreferences.get(preferences);

  if (known) {
    return known;
  }

  const { tag, region, weekStart, uses24HourClock } = deviceLocale();
  const language = resolveLanguage(preferences.language);
  const formats = createFormats({
    numberLocale: tag,
    dateLocale: region ? `${language}-${region}` : language,
    units: preferences.units,
    currency: preferences.currency,
    weekStart,
    uses24HourClock
  });
  formatsByPreferences.set(preferences, formats);

  return formats;
}

/** Numbers, dates, money, lengths and speeds, as this user reads them. */
export function useFormat(): Formats {
  return usePreferences(formatsFor);
}

/** The same outside a component, as for a notification's text. */
export function currentFormat(): Formats {
  return formatsFor(usePreferences.getState());
}
