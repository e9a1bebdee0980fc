import { shorten } from '../file-error';

const MESSAGES = {
  'no-date': 'The row has no date.',
  'bad-date': '"{value}" is not a date.',
  'future-date': 'The date "{value}" is in the future.',
  'no-discipline': 'The row names no discipline.',
  'unknown-discipline': 'The discipline "{value}" is not known.',
  'no-total': 'The row has no total.',
  'bad-total': '"{value}" is not a total.',
  'impossible-total': 'A total of {value} cannot be made with {other} shots.',
  'wrong-sum': 'The series add up to {other}, but the total is {value}.',
  'bad-shots': '"{value}" is not a number of shots up to 1,000.',
  'bad-inner-tens': '"{value}" is not a possible number of inner tens.',
  'bad-number': '"{value}" is not a valid number.',
  'sum-row': 'This total is the sum of rows {value}.',
  'no-ammunition': 'The row names no ammunition or calibre.',
  'bad-quantity': '"{value}" is not a number of rounds.',
  'bad-price': '"{value}" is not a clear price. Write it as 1250 or 1.25.',
  'bad-lots': '"{value}" is not a list of lots. Write it as 20 × Name.',
  'long-text': 'A text is longer than 10,000 characters.'
};

export interface RowProblem {
  code: keyof typeof MESSAGES;
  value: string;
  other?: number;
}

/** The app translates a problem; this text is for the command line. */
export function describeRowProblem({ code, value, other }: RowProblem): string {
  return MESSAGES[code]
    .replace('{other}', String(other))
    .replace('{value}', () => value);
}

/** Keeps one row out, while the rest go in. */
export class RowError extends Error {
  constructor(readonly problem: RowProblem) {
    super(problem.code);
  }
}

export function refuseRow(
  code: RowProblem['code'],
  value: string | number = '',
  other?: number
): never {
  throw new RowError({ code, value: shorten(String(value)), other });
}
