import { addDays, startOfMonth, startOfWeek } from '../dates/calendar';
import type { Period } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';

export type PeriodUnit = 'week' | 'month';

export interface PeriodCalendar {
  today: PlainDate;
  /** From 0, Sunday. */
  firstWeekday: number;
}

/** The week or month that lies `offset` of them after today's. */
export function getCalendarPeriod(
  { today, firstWeekday }: PeriodCalendar,
  unit: PeriodUnit,
  offset = 0
): Period {
  const getPeriodStart = (at: number) =>
    unit === 'month'
      ? startOfMonth(today, at)
      : addDays(startOfWeek(today, firstWeekday), at * 7);

  return {
    from: getPeriodStart(offset),
    to: addDays(getPeriodStart(offset + 1), -1)
  };
}
