import { startOfMonth } from '@shooting/domain/dates/calendar';
import {
  dateOfDayNumber,
  dayNumber,
  type PlainDate
} from '@shooting/domain/dates/plain-date';
import type { Formats } from '@/lib/format/formats';

const MAX_TICKS = 5;
const DAYS_PER_MONTH = 30.4;
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12];

/** Day numbers for days in order. Points that share a day stand side by side around its tick. */
export function placeDays(days: readonly PlainDate[]): number[] {
  return days.map((day, at) => {
    const first = days.indexOf(day);
    const sharing = days.lastIndexOf(day) - first + 1;

    return dayNumber(day) + (at - first + 0.5) / sharing - 0.5;
  });
}

/** Ticks on whole days, months or years between two day numbers, with their labels. */
export function listTimeTicks(
  from: number,
  to: number,
  format: Formats
): Map<number, string> {
  const leastDays = (to - from) / MAX_TICKS;
  const dayStep = DAY_STEPS.find(days => days >= leastDays);
  const ticks = new Map<number, string>();

  if (dayStep) {
    for (let day = Math.ceil(from); day <= to; day += dayStep) {
      ticks.set(day, format.shortDay(dateOfDayNumber(day)));
    }

    return ticks;
  }

  const leastMonths = leastDays / DAYS_PER_MONTH;
  const monthStep =
    MONTH_STEPS.find(months => months >= leastMonths) ??
    12 * Math.ceil(leastMonths / 12);

  for (
    let month = `${dateOfDayNumber(Math.floor(from)).slice(0, 4)}-01-01`;
    dayNumber(month) <= to;
    month = startOfMonth(month, monthStep)
  ) {
    if (dayNumber(month) >= from) {
      ticks.set(
        dayNumber(month),
        month.endsWith('-01-01') ? month.slice(0, 4) : format.shortMonth(month)
      );
    }
  }

  return ticks;
}
