import { addDays, startOfMonth } from '../dates/calendar';
import { ALL_TIME, type Period } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';
import { plainDate } from '../schemas/fields';

export interface SeasonCalendar {
  today: PlainDate;
  /** From 1, January. */
  seasonStartMonth: number;
}

const RECENT_DAYS = { month: 31, quarter: 92, year: 366 };

export const RECENT_PERIODS = ['month', 'quarter', 'year'] as const;

/** A season goes by the year in which it begins. */
export function getSeasonYear(
  day: PlainDate,
  { seasonStartMonth }: SeasonCalendar
): number {
  return (
    Number(day.slice(0, 4)) - Number(Number(day.slice(5, 7)) < seasonStartMonth)
  );
}

/** The current season ends today. */
export function getSeason(
  calendar: SeasonCalendar,
  year = getSeasonYear(calendar.today, calendar)
): Period {
  const from = startOfMonth(`${year}-01-01`, calendar.seasonStartMonth - 1);
  const end = addDays(startOfMonth(from, 12), -1);

  return { from, to: end < calendar.today ? end : calendar.today };
}

export function toDatesChoice({ from, to }: Period): string {
  return `${from}_${to}`;
}

export function readDatesChoice(choice = ''): Period | undefined {
  const [from, to] = choice
    .split('_')
    .map(day => plainDate.safeParse(day).data);

  return from && to ? { from, to } : undefined;
}

export function readSeasonChoice(choice = ''): number | undefined {
  return /^[12]\d{3}$/.test(choice) ? Number(choice) : undefined;
}

/** A choice is text, so that it fits in an address: a recent period, a season's year or two dates. */
export function resolvePeriod(
  choice: string | undefined,
  calendar: SeasonCalendar
): Period {
  const recent = RECENT_PERIODS.find(each => each === choice);
  const year = readSeasonChoice(choice);

  if (recent) {
    return {
      from: addDays(calendar.today, 1 - RECENT_DAYS[recent]),
      to: calendar.today
    };
  }

  return year
    ? getSeason(calendar, year)
    : (readDatesChoice(choice) ?? ALL_TIME);
}
