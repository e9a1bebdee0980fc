import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** A spreadsheet that writes 9,5 expects semicolons between cells. */
export type DecimalMark = ',' | '.';

export const LINE_END = '\r\n';

const BYTE_ORDER_MARK = '\uFEFF';
const MAX_DECIMALS = 6;

/** A spreadsheet drops a NUL, and reads what is left. */
const FORMULA = /\0|^[\s\0- \x7f\u200b-\u200f]*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** ".22", "007", "1/2", "(5)" or "3e4", which a spreadsheet would turn into something else. */
const NUMBER_LIKE = /^(?=\D*\d)[\d\s.,:/%€$()eE+-]+$/;
/** "5 mar" and "9 pm" would become a date and a time. */
const DATE_LIKE =
  /^(?=\D*\d)[\d\s.,:/-]*(?:(?:ene|jan|feb|mar|abr|apr|may|jun|jul|ago|aug|sep|oct|nov|dic|dec)[a-z]*|[ap]m)[\d\s.,/-]*$/i;
const TRUTH_VALUE = /^\s*(?:true|false|verdadero|falso)\s*$/i;
const MISREAD = [FORMULA, NUMBER_LIKE, DATE_LIKE, TRUTH_VALUE];
const PLAIN_DATE_OR_TIME = /^(?:\d{4}-\d\d-\d\d|\d\d:\d\d(?::\d\d)?)$/;

/** Text that only looks guarded is guarded too, so that it is read back whole. */
function needsApostrophe(text: string): boolean {
  const bare = text.replace(/^'+/, '');

  return MISREAD.some(pattern => pattern.test(bare));
}

/** A cell's text without the apostrophe that a table put before it. */
export function parseTextCell(cell: string): string {
  return cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
}

function formatText(text: string): string {
  if (PLAIN_DATE_OR_TIME.test(text)) {
    return text;
  }

  const kept = needsApostrophe(text) ? `'${text}` : text;

  // Quoted at any separator, so that another one cannot split a formula out of the text.
  return Papa.unparse([[kept]], { quotes: /[;,\t]/.test(kept) });
}

export function formatCell(cell: CsvCell, decimalMark: DecimalMark): string {
  if (typeof cell !== 'number') {
    return formatText(cell ?? '');
  }

  return Number.isInteger(cell)
    ? String(cell)
    : String(Number(cell.toFixed(MAX_DECIMALS))).replace('.', decimalMark);
}

export function getSeparator(decimalMark: DecimalMark): string {
  return decimalMark === ',' ? ';' : ',';
}

/**
 * CSV that a spreadsheet opens with a double click: accents intact, numbers as
 * numbers, and text as text, with a leading apostrophe where it needs one.
 */
export function toCsv(
  rows: readonly (readonly CsvCell[])[],
  decimalMark: DecimalMark
): string {
  const lines = rows.map(
    row =>
      row
        .map(cell => formatCell(cell, decimalMark))
        .join(getSeparator(decimalMark)) + LINE_END
  );

  return BYTE_ORDER_MARK + lines.join('');
}
