export type NumberProblem =
  'empty' | 'not-a-number' | 'not-whole' | 'ambiguous' | 'too-many-decimals';

export type TypedNumber =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: NumberProblem };

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** The zero of each set of digits that a locale writes by default. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040, 0x1c50, 0xff10];

const MARKS: Record<string, string> = {
  '\u066b': '.',
  '\u066c': ' ',
  '\u061c': '',
  '\u200e': '',
  '\u200f': ''
};

/** A number as an Arabic, Indic or other keypad types it, in ASCII digits and marks. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0600-\uffff]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(each => code >= each && code <= each + 9);

    return zero ? String(code - zero) : (MARKS[character] ?? character);
  });
}

/** Every value that the text can mean: "1.250" is 1.25 and 1250. */
function findReadings(typed: string): { decimal?: number; grouped?: number } {
  const text = toAsciiDigits(typed);
  const unsigned = text.replace(/^[-+−]\s*/, '').replace(/\s/g, ' ');
  const sign = /^[-−]/.test(text) ? -1 : 1;
  const toNumber = (whole = '', fraction = '') =>
    sign * Number(`0${whole.replace(/\D/g, '')}.${fraction}`) + 0;
  const decimal = /\d/.test(unsigned) ? DECIMAL.exec(unsigned) : null;
  // The Arabic decimal mark never groups thousands.
  const grouped = /^[^\u066c]*\u066b/.test(typed)
    ? null
    : GROUPED.exec(unsigned);

  return {
    decimal: decimal ? toNumber(decimal[1], decimal[2]) : undefined,
    grouped: grouped ? toNumber(grouped[1], grouped[3]) : undefined
  };
}

function toTypedNumber(text: string, value: number | undefined): TypedNumber {
  if (value === undefined || !Number.isFinite(value)) {
    return { problem: text.trim() ? 'not-a-number' : 'empty' };
  }

  return { value };
}

export function parseWholeNumber(text: string): TypedNumber {
  const { decimal, grouped } = findReadings(text.trim());
  const result = toTypedNumber(text, grouped ?? decimal);

  return result.problem || Number.isInteger(result.value)
    ? result
    : { problem: 'not-whole' };
}

/** `max` settles "1.250" for a field in which 1250 cannot be meant. */
export function parseDecimal(text: string, max = Infinity): TypedNumber {
  const { decimal, grouped } = findReadings(text.trim());

  if (
    decimal !== undefined &&
    grouped !== undefined &&
    Math.abs(grouped) <= max
  ) {
    return { problem: 'ambiguous' };
  }

  return toTypedNumber(text, decimal ?? grouped);
}

export function withoutCurrency(text: string): string {
  return text.replace(/^\s*[€$£]|([€$£]|eur(os?)?)\s*$/gi, '');
}

/** An amount paid, in cents. */
export function parseCents(text: string): TypedNumber {
  const amount = parseDecimal(withoutCurrency(text));

  if (amount.problem) {
    return amount;
  }

  const cents = Math.round(amount.value * 100);

  return cents / 100 === amount.value
    ? { value: cents }
    : { problem: 'too-many-decimals' };
}
