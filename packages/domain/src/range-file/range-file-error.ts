export type RangeFileField =
  | 'startNumber'
  | 'score'
  | 'phase'
  | 'lane'
  | 'innerTen'
  | 'position'
  | 'programme'
  | 'mark'
  | 'series'
  | 'time'
  | 'target';

export type RangeFileProblem =
  | {
      code:
        | 'empty'
        | 'too-large'
        | 'not-a-range-file'
        | 'corrections-file'
        | 'start-list'
        | 'too-many-shots';
    }
  | { code: 'cut-off' | 'short-row' | 'rounded-time'; line: number }
  | { code: 'bad-value'; line: number; field: RangeFileField; value: string };

function describe(problem: RangeFileProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'The file is empty. Export it from the range computer again.';
    case 'too-large':
      return 'The file is larger than 20 MB, the limit for a range file.';
    case 'not-a-range-file':
      return 'This is not a SIUSDATA range file: it has no rows of 28 values. A workbook must be saved as CSV first.';
    case 'corrections-file':
      return 'This is a corrections file (_mod). Its rows are already in the main file; use that one.';
    case 'start-list':
      return 'This is a start list (_stl), with names and no shots. Use the main file.';
    case 'too-many-shots':
      return 'This card has more than 1,000 shots, the limit for a session.';
    case 'cut-off':
      return `The file is cut off in line ${problem.line}. Copy it from the range computer again.`;
    case 'short-row':
      return `Line ${problem.line} has fewer than the 28 values of a shot.`;
    case 'rounded-time':
      return `A spreadsheet rounded the shot time in line ${problem.line}. Use the original file.`;
    case 'bad-value':
      return `Line ${problem.line}: "${problem.value}" is not a valid ${problem.field} value.`;
  }
}

/** The app translates `problem`; the message is for the command line. */
export class RangeFileError extends Error {
  override name = 'RangeFileError';

  constructor(readonly problem: RangeFileProblem) {
    super(describe(problem));
  }
}
