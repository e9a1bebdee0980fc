import { getCalendars, getLocales } from 'expo-localization';

interface DeviceLocale {
  /** A BCP 47 tag such as `es-ES`. */
  tag: string;
  region: string | null;
  /** The user's languages, most wanted first. */
  languages: string[];
  /** 0 is Sunday, 1 is Monday. */
  weekStart: number;
  timeZone: string;
  /** The phone's own switch. A browser does not tell. */
  uses24HourClock?: boolean;
}

const MONDAY = 2;

/** Browsers report the week through a method that expo-localization omits. */
function browserFirstWeekday(tag: string): number | undefined {
  if (!('Locale' in Intl)) {
    return undefined;
  }

  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } =
    new Intl.Locale(tag);
  const firstDay = locale.getWeekInfo?.().firstDay;

  return firstDay === undefined ? undefined : (firstDay % 7) + 1;
}

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageTag, regionCode }] = locales;
  const [{ firstWeekday, timeZone, uses24hourClock }] = getCalendars();
  const weekday =
    process.env.EXPO_OS === 'web'
      ? browserFirstWeekday(languageTag)
      : firstWeekday;

  return {
    tag: languageTag,
    region: regionCode,
    languages: locales.flatMap(locale => locale.languageCode ?? []),
    weekStart: (weekday ?? MONDAY) - 1,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? undefined
  };
}
