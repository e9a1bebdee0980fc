import moment from 'moment';
import type { PlainDate } from './plain-date';

// In UTC every day has 24 hours, whatever the device's zone does.
function toMidnight(date: PlainDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

function toPlainDate(day: moment.Moment): PlainDate {
  return day.toISOString().slice(0, 10);
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return toPlainDate(toMidnight(date).add(days, 'days'));
}

/** Negative when `to` is the earlier one. */
export function daysBetween(from: PlainDate, to: PlainDate): number {
  return toMidnight(to).diff(toMidnight(from), 'days');
}

/** `firstWeekday` counts from 0, Sunday. */
export function startOfWeek(date: PlainDate, firstWeekday: number): PlainDate {
  return addDays(date, -((toMidnight(date).day() - firstWeekday + 7) % 7));
}

/** The first day of the month that lies `months` after the date's own. */
export function startOfMonth(date: PlainDate, months = 0): PlainDate {
  return toPlainDate(toMidnight(date).startOf('month').add(months, 'months'));
}

/** The same day of the month, or the month's last. */
export function addMonths(date: PlainDate, months: number): PlainDate {
  return toPlainDate(toMidnight(date).add(months, 'months'));
}
