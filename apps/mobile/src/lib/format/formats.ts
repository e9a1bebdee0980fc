import {
  getLocaleOrder,
  type DateOrder
} from '@shooting/domain/dates/typed-date';
import type { DecimalMark } from '@shooting/domain/export/csv';
import type { Preferences } from '@/lib/preferences.store';

interface FormatOptions extends Pick<Preferences, 'units' | 'currency'> {
  numberLocale: string;
  /** Month and day names follow the app's language. */
  dateLocale: string;
  weekStart: number;
  /** Without it the clock follows `dateLocale`. */
  uses24HourClock?: boolean;
}

type Instant = Date | number | string;

const MM_PER_INCH = 25.4;
const METRES_PER_FOOT = 0.3048;
const NO_BREAK_SPACE = '\u00A0';

/** Making an Intl formatter is slow on Hermes, so each is made once. */
function cacheByOptions<Options, Formatter>(
  make: (options: Options) => Formatter
) {
  const made = new Map<string, Formatter>();

  return (options: Options): Formatter => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);

    return formatter;
  };
}

function withDecimals(least: number, most = least): Intl.NumberFormatOptions {
  return { minimumFractionDigits: least, maximumFractionDigits: most };
}

/** Rounds a half away from zero, as Intl should. On iOS it goes to the even digit. */
function roundHalfUp(value: number, digits: number): number {
  if (Number.isInteger(value) || !Number.isFinite(value)) {
    return value;
  }

  // Shifted as text, because 1.005 * 100 is below 100.5.
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  const shifted = Number(`${mantissa}e${Number(exponent) + digits}`);

  return (Math.sign(value) * Math.round(shifted)) / 10 ** digits;
}

export function createFormats(options: FormatOptions) {
  const { numberLocale, dateLocale, units, currency, weekStart } = options;
  const numbers = cacheByOptions(
    (style: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(numberLocale, style)
  );
  const dates = cacheByOptions(
    (style: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(dateLocale, style)
  );

  const number = (value: number, digits = 0) =>
    numbers(withDecimals(digits)).format(roundHalfUp(value, digits));
  const instant = (style: Intl.DateTimeFormatOptions) => (at: Instant) =>
    dates(style).format(new Date(at));
  const plain = (style: Intl.DateTimeFormatOptions) => (day: string) =>
    dates({ ...style, timeZone: 'UTC' }).format(new Date(day));

  const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const TIME: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    ...(options.uses24HourClock !== undefined && {
      hourCycle: options.uses24HourClock ? 'h23' : 'h12'
    })
  };
  const decimalMark: DecimalMark = number(0.5, 1).includes(',') ? ',' : '.';
  const metric = units === 'metric';
  const lengthUnit = metric ? 'mm' : 'in';
  const speedUnit = metric ? 'm/s' : 'fps';
  const mmPerLengthUnit = metric ? 1 : MM_PER_INCH;
  const msPerSpeedUnit = metric ? 1 : METRES_PER_FOOT;

  return {
    locale: numberLocale,
    /** 0 is Sunday, 1 is Monday. */
    weekStart,
    currency,
    decimalMark,
    get dateOrder(): DateOrder {
      return getLocaleOrder(dateLocale);
    },
    lengthUnit,
    speedUnit,
    mmPerLengthUnit,
    msPerSpeedUnit,

    /** With exactly `digits` decimals. */
    number,
    /** With its sign, for a change: +3, -1.5. */
    signed: (value: number, digits = 0) =>
      (value > 0 ? '+' : '') + number(value, digits),
    /** As a user would type it into a field: no grouping, no padding. */
    editable: (value: number, mostDigits = 4) =>
      numbers({ ...withDecimals(0, mostDigits), useGrouping: false }).format(
        roundHalfUp(value, mostDigits)
      ),
    /** From a share of one: 0.93 is 93%. */
    percent: (share: number, digits = 0) =>
      numbers({ style: 'percent', ...withDecimals(digits) }).format(
        roundHalfUp(share, digits + 2)
      ),
    /** From cents. A price per round passes more digits, such as 4. */
    money: (cents: number, mostDigits = 2) =>
      numbers({
        style: 'currency',
        currency,
        ...withDecimals(Math.min(2, mostDigits), mostDigits)
      }).format(roundHalfUp(cents / 100, mostDigits)),
    length: (mm: number) =>
      number(mm / mmPerLengthUnit, metric ? 1 : 2) +
      NO_BREAK_SPACE +
      lengthUnit,
    speed: (metresPerSecond: number) =>
      number(metresPerSecond / msPerSpeedUnit) + NO_BREAK_SPACE + speedUnit,

    // Instants, in the device's time zone.
    date: instant(DATE),
    time: instant(TIME),
    dateTime: instant({ ...DATE, ...TIME }),

    // Plain dates (YYYY-MM-DD), the same in every time zone.
    day: plain(DATE),
    longDay: plain({ ...DATE, weekday: 'long', month: 'long' }),
    shortDay: plain({ day: 'numeric', month: 'short' }),
    weekday: plain({ weekday: 'short' }),
    month: plain({ month: 'long', year: 'numeric' }),
    monthName: plain({ month: 'long' }),
    shortMonth: plain({ month: 'short' }),
    shortMonthYear: plain({ month: 'short', year: '2-digit' })
  };
}

export type Formats = ReturnType<typeof createFormats>;
