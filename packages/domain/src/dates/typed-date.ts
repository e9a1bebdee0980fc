import { DAY_MS } from './plain-date';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS = [
  'jan ene',
  'feb',
  'mar',
  'apr abr',
  'may',
  'jun',
  'jul',
  'aug ago',
  'sep set',
  'oct',
  'nov',
  'dec dic'
];

function findMonth(word: string): number | undefined {
  return (
    MONTHS.findIndex(
      names => word.length > 2 && names.includes(word.slice(0, 3).toLowerCase())
    ) + 1 || undefined
  );
}

const TIME =
  /(\d{1,2}):(\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?(?:\s*([ap])\.?\s?m\b\.?)?(?:\s*(?:z|utc|[+-]\d\d:?\d\d)$)?/i;
const MAX_DATE_LENGTH = 60;
/** A spreadsheet counts its days from here. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Milliseconds into the day of `19:03`, `9:18:35 am` or `1:53.24 pm`, anywhere in the text. */
export function parseTime(text = ''): number | undefined {
  const [, hours, minutes, seconds = 0, fraction = 0, half] =
    TIME.exec(text) ?? [];
  const hour = half
    ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)
    : Number(hours);

  return hour < 24 && Number(minutes) < 60 && Number(seconds) < 60
    ? (hour * 60 + Number(minutes)) * 60_000 +
        Math.round(Number(`${seconds}.${fraction}`) * 1000)
    : undefined;
}

function toMidnight(yearText = '', month: number, day: number) {
  const short = Number(yearText);
  const year =
    yearText.length === 2 ? short + (short < 70 ? 2000 : 1900) : short;
  const date = new Date(Date.UTC(year, month - 1, day));

  return year >= 1900 &&
    year < 2200 &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day
    ? date.getTime()
    : undefined;
}

/**
 * The midnight, as if in UTC, of a date in any usual spelling. A time beside it is ignored.
 * `order` settles only a date of three numbers that does not begin with its year.
 */
export function parseDate(text = '', order: DateOrder): number | undefined {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }

  const date = (text.includes(':') ? text.replace(TIME, ' ') : text).trim();

  if (/^[2-6]\d{4}(?:[.,]\d+)?$/.test(date)) {
    return SERIAL_EPOCH_MS + parseInt(date, 10) * DAY_MS;
  }

  const numbers: string[] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+/g) ?? [];
  const [first = '', second = '', third] = numbers;

  if (numbers.length === 2) {
    // The last, because Tuesday is "mar" in Spanish.
    const month = (date.match(/[a-z]{3,}/gi) ?? [])
      .flatMap(word => findMonth(word) ?? [])
      .at(-1);

    return first.length === 4
      ? toMidnight(first, month ?? NaN, Number(second))
      : toMidnight(second, month ?? NaN, Number(first));
  }

  if (numbers.length !== 3) {
    return undefined;
  }

  if (first.length === 4) {
    return toMidnight(first, Number(second), Number(third));
  }

  return order === 'day-first'
    ? toMidnight(third, Number(second), Number(first))
    : toMidnight(third, Number(first), Number(second));
}

function flipOrder(order: DateOrder): DateOrder {
  return order === 'day-first' ? 'month-first' : 'day-first';
}

/** A date with its time, as if in UTC. The other order serves where the maker's usual one gives no date. */
export function parseClock(
  text: string | undefined,
  order: DateOrder = 'day-first'
): number | undefined {
  const midnight = parseDate(text, order) ?? parseDate(text, flipOrder(order));

  return midnight === undefined ? undefined : midnight + (parseTime(text) ?? 0);
}

export function getLocaleOrder(locale: string | undefined): DateOrder {
  const sample = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(
    Date.UTC(2000, 10, 22)
  );

  return /^\D*11\D+22/.test(sample) ? 'month-first' : 'day-first';
}
