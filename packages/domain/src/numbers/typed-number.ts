export type NumberProblem =
  'empty' | 'not-a-number' | 'not-whole' | 'ambiguous' | 'too-many-decimals';

export type TypedNumber =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: NumberProblem };

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Every value that the text can mean: "1.250" is 1.25 and 1250. */
function readings(text: string): { decimal?: number; grouped?: number } {
  const unsigned = text.replace(/^[-+−]\s*/, '').replace(/\s/g, ' ');
  const sign = /^[-−]/.test(text) ? -1 : 1;
  const toNumber = (whole = '', fraction = '') =>
    sign * Number(`0${whole.replace(/\D/g, '')}.${fraction}`) + 0;
  const decimal = /\d/.test(unsigned) ? DECIMAL.exec(unsigned) : null;
  const grouped = GROUPED.exec(unsigned);

  return {
    decimal: decimal ? toNumber(decimal[1], decimal[2]) : undefined,
    grouped: grouped ? toNumber(grouped[1], grouped[3]) : undefined
  };
}

function valueOrProblem(text: string, value: number | undefined): TypedNumber {
  if (value === undefined || !Number.isFinite(value)) {
    return { problem: text.trim() ? 'not-a-number' : 'empty' };
  }

  return { value };
}

export function parseWholeNumber(text: string): TypedNumber {
  const { decimal, grouped } = readings(text.trim());
  const result = valueOrProblem(text, grouped ?? decimal);

  return result.problem || Number.isInteger(result.value)
    ? result
    : { problem: 'not-whole' };
}

/** `max` settles "1.250" for a field in which 1250 cannot be meant. */
export function parseDecimal(text: string, max = Infinity): TypedNumber {
  const { decimal, grouped } = readings(text.trim());

  if (
    decimal !== undefined &&
    grouped !== undefined &&
    Math.abs(grouped) <= max
  ) {
    return { problem: 'ambiguous' };
  }

  return valueOrProblem(text, decimal ?? grouped);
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
