import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** A spreadsheet that writes 9,5 expects semicolons between cells. */
export type DecimalMark = ',' | '.';

const BYTE_ORDER_MARK = '\uFEFF';
const MOST_DECIMALS = 6;

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** ".22", "007", "1/2" or "3e4", which a spreadsheet would turn into something else. */
const NUMBER_LIKE = /^(?=\D*\d)[\d\s.,:/%€$eE+-]+$/;
const PLAIN_DATE_OR_TIME = /^(?:\d{4}-\d\d-\d\d|\d\d:\d\d(?::\d\d)?)$/;

function cellText(cell: CsvCell, decimalMark: DecimalMark): string {
  if (typeof cell === 'number') {
    return String(Number(cell.toFixed(MOST_DECIMALS))).replace(
      '.',
      decimalMark
    );
  }

  const text = cell ?? '';
  const isMisread =
    FORMULA.test(text) ||
    (NUMBER_LIKE.test(text) && !PLAIN_DATE_OR_TIME.test(text));

  return isMisread ? `'${text}` : text;
}

type Rows = readonly (readonly CsvCell[])[];

/** Lines to append to a file that `toCsv` began. */
export function csvLines(rows: Rows, decimalMark: DecimalMark): string {
  const lines = Papa.unparse(
    rows.map(row => row.map(cell => cellText(cell, decimalMark))),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      // So that another separator cannot split a formula out of some text.
      quotes: (text: string) => /[;,\t]/.test(text) && !/^-?\d+,\d+$/.test(text)
    }
  );

  return rows.length > 0 ? `${lines}\r\n` : '';
}

/**
 * CSV that a spreadsheet opens with a double click: accents intact, numbers as
 * numbers, and text as text, with a leading apostrophe where it needs one.
 */
export function toCsv(rows: Rows, decimalMark: DecimalMark): string {
  return BYTE_ORDER_MARK + csvLines(rows, decimalMark);
}
