import {
  parseDecimal,
  parseWholeNumber
} from '@shooting/domain/numbers/typed-number';
import type { Position } from '@shooting/domain/scoring/score-position';
import { sumShots } from '@shooting/domain/scoring/totals';
import { range } from 'es-toolkit/math';
import { FileError, refuseValue } from '../file-error';
import { listScored, type FileShot } from './file-card';

export const MAX_POSITION_MM = 10_000;

/** Most cells are among these, and a phone looks one up far faster than it parses it. */
const SMALL_NUMBERS: Partial<Record<string, number>> = Object.assign(
  Object.create(null),
  range(256)
);
const NOT_WHOLE = /\D/;
const NOT_DECIMAL = /[^\d.-]/;
const EXPONENT = /^[-+]?\d+([.,]\d+)?e[-+]?\d+$/i;
const SHOT_VALUE = /^(\*?)(10|0?\d)(?:[.,](\d)0*)?\s*([*x]?)$/i;
const TOTAL =
  /^(\d[\d.,]*(?:[\s'’]\d{3}\b[\d.,]*)?)(?:\s*[-–+/( ]\s*\*?(\d+)\s*[xv*×]?\s*\)?)?$/i;
const OUT_OF = /^([\d.,]+)\s*(?:\/|de|of)\s*(\d{3,4}|50)(?![\d.,])/i;

export function hasExponent(cell: string): boolean {
  return NOT_WHOLE.test(cell) && EXPONENT.test(cell.trim());
}

/** NaN for anything that is no number in a spreadsheet's spelling. */
export function parseNumber(cell = '', isWhole = false): number {
  const plain =
    SMALL_NUMBERS[cell] ??
    (cell && !(isWhole ? NOT_WHOLE : NOT_DECIMAL).test(cell) ? +cell : NaN);

  // Not NaN.
  if (plain < Infinity) {
    return plain;
  }

  const text = cell.trim();

  if (EXPONENT.test(text)) {
    return Number(text.replace(',', '.'));
  }

  // No decimal column reaches a thousand in earnest, so "1,250" is a fraction.
  return (
    (isWhole ? parseWholeNumber(text) : parseDecimal(text, 0)).value ?? NaN
  );
}

/** A lane or a start number, where the text is one. */
export function parseLabelNumber(text: string | undefined): number | undefined {
  return /^\s*\d{1,9}\s*$/.test(text ?? '') ? Number(text) : undefined;
}

function toPlainText(cell: string): string {
  return hasExponent(cell) ? String(parseNumber(cell)) : cell.trim();
}

/** `9`, `10*`, `10.3x` or `9,8`. */
export function parseShotValue(text = ''): FileShot | undefined {
  const [, starBefore, ring, tenth, markAfter] =
    SHOT_VALUE.exec(toPlainText(text)) ?? [];

  return ring === undefined
    ? undefined
    : {
        value: Number(`${ring}.${tenth ?? 0}`),
        hasDecimal: tenth !== undefined,
        isX: ring === '10' && Boolean(starBefore || markAfter),
        isWarmup: false
      };
}

/** A spreadsheet saves 10.0 as 10, so one decimal shows that the whole card has them. */
export function shareDecimals<Each extends FileShot>(shots: Each[]): Each[] {
  const hasDecimal = shots.some(({ value }) => !Number.isInteger(value));

  return shots.map(shot => ({ ...shot, hasDecimal }));
}

export interface PrintedTotal {
  total: number;
  innerTens?: number;
}

/** The 600 of `528/600`. */
export function findMaximum(text: string): string | undefined {
  return OUT_OF.exec(text)?.[2];
}

/** Rarer spellings, as the usual one. */
function respellTotal(text: string): string {
  return text
    .replace(/\s?(?:pts|ptos|puntos|points|ringe)\b\.?/i, '')
    .replace(/^(\d{3})\s?x\s?(\d\d?)$|^(\d+)[.,]\s?(\d+)\s?x$/i, '$1$3-$2$4');
}

/** `528`, `528-4x`, `528/600`, `81.5-5*` or `1.148 (40x)`. */
export function parseTotal(text = ''): PrintedTotal | undefined {
  const plain = toPlainText(text).replace(OUT_OF, '$1');
  const [, sum = '', innerTens] =
    TOTAL.exec(plain) ?? TOTAL.exec(respellTotal(plain)) ?? [];
  // No total has three decimals, so "1.148" is over a thousand.
  const grouped = /^\d[.,]\d{3}$/.test(sum) ? parseWholeNumber(sum) : undefined;
  const total = (grouped ?? parseDecimal(sum, 0)).value;

  return total === undefined
    ? undefined
    : { total, innerTens: innerTens ? Number(innerTens) : undefined };
}

/** Neither coordinate is no position; only one, or text, is a fault. */
export function parsePosition(
  x: string | undefined,
  y: string | undefined,
  { unitsPerMm = 1, line }: { unitsPerMm?: number; line?: number }
): Position | undefined {
  function toMm(text: string | undefined): number {
    const mm = parseNumber(text) / unitsPerMm;

    return Math.abs(mm) <= MAX_POSITION_MM
      ? mm + 0
      : refuseValue('position', text, line);
  }

  return x || y ? { xMm: toMm(x), yMm: toMm(y) } : undefined;
}

/** Cards print either kind of total, and seldom say which. */
export function addsUpTo(shots: readonly FileShot[], printed: number): boolean {
  const scored = listScored(shots);

  return (
    sumShots(scored, 'whole') === printed ||
    sumShots(scored, 'decimal') === printed
  );
}

export function assertTotal(
  shots: readonly FileShot[],
  printed: number | undefined,
  scoring?: 'whole' | 'decimal'
): void {
  if (printed === undefined || Number.isNaN(printed)) {
    throw new FileError({ code: 'no-total' });
  }

  const counted = sumShots(
    listScored(shots),
    scoring ?? (Number.isInteger(printed) ? 'whole' : 'decimal')
  );

  if (scoring ? counted !== printed : !addsUpTo(shots, printed)) {
    throw new FileError({ code: 'wrong-total', printed, counted });
  }
}
