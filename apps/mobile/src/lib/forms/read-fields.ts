import {
  parseCents,
  parseDecimal,
  parseWholeNumber,
  toAsciiDigits,
  withoutCurrency,
  type TypedNumber
} from '@shooting/domain/numbers/typed-number';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';

type TextKey<Draft> = string &
  {
    [Name in keyof Draft]: Draft[Name] extends string ? Name : never;
  }[keyof Draft];

/** Two clear spellings of what was typed: "1,050" is 1050 or 1,05. */
function listReadings(text: string) {
  const typed = toAsciiDigits(withoutCurrency(text)).trim();

  return {
    whole: typed.replace(/[.,]/, ''),
    decimal: typed.endsWith('0') ? typed.slice(0, -1) : `${typed}0`
  };
}

/** Reads a draft's typed text. An empty field is undefined; pass `errors` on to `checkAgainst`. */
export function readFields<Draft>(draft: Draft) {
  const errors: Record<string, string | undefined> = {};
  const readText = (name: TextKey<Draft>) => String(draft[name]).trim();

  function read(name: TextKey<Draft>, parse: (text: string) => TypedNumber) {
    const { value, problem } = parse(readText(name));

    if (problem && problem !== 'empty') {
      errors[name] = i18n.t(
        `invalidNumber.${problem}`,
        listReadings(readText(name))
      );
    }

    return value;
  }

  return {
    errors,
    text: (name: TextKey<Draft>) => readText(name) || undefined,
    whole: (name: TextKey<Draft>) => read(name, parseWholeNumber),
    cents: (name: TextKey<Draft>) => read(name, parseCents),
    /** `max` settles "1.250" where 1250 cannot be meant. */
    decimal: (name: TextKey<Draft>, max?: number) =>
      read(name, text => parseDecimal(withoutCurrency(text), max))
  };
}

/** A stored number as a field's first text, with nothing rounded away. */
export function fieldText(value: number | undefined, scale = 1): string {
  return value === undefined ? '' : currentFormat().editable(value / scale, 10);
}
