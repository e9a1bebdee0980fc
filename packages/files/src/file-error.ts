export type FileField =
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
  | 'date'
  | 'target';

const MESSAGES = {
  empty: 'The file is empty. Export it again.',
  'too-large':
    'The file is larger than 20 MB once unpacked, which is the limit.',
  'too-many-pages': 'The PDF has more than 200 pages, which is the limit.',
  'too-many-shots':
    'This card has more than 1,000 shots, the limit for a session.',
  'unknown-format':
    'This kind of file is not known. These are: SIUSDATA, a SIUS result report, Meyton XML, DISAG XML, ShotMarker CSV, TargetScan CSV, PDF score cards of Megalink, SIUS and Meyton, a sheet with a date and a total in each row (CSV in UTF-8, or XLSX), and this app’s own exports.',
  damaged: 'The file is damaged or cut off. Copy or export it again.',
  'not-utf8':
    'The file is not in UTF-8, so its accents cannot be read. In Excel, save it as a workbook (XLSX) or as “CSV UTF-8”.',
  locked: 'The PDF is locked with a password. Print it to a new PDF first.',
  'no-text':
    'This PDF has no readable text: it is a scan, or its letters were printed as shapes. Ask the range for another PDF or for its data file.',
  'no-shots': 'The file holds no shots.',
  'no-total': 'The card’s printed total is missing, so it cannot be checked.',
  'corrections-file':
    'This is a corrections file (_mod). Its rows are already in the main file; use that one.',
  'start-list':
    'This is a start list (_stl), with names and no shots. Use the main file.',
  'newer-export':
    'A newer version of the app wrote this export. Update the app first.'
};

export type FileProblem =
  | { code: keyof typeof MESSAGES }
  | {
      code: 'cut-off' | 'short-row' | 'rounded-time' | 'open-quote';
      line: number;
    }
  | { code: 'bad-value'; line: number; field: FileField; value: string }
  | { code: 'bad-field'; field: FileField; value: string }
  | { code: 'wrong-total'; printed: number; counted: number };

/** The app translates a problem; this text is for the command line. */
export function describeProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'cut-off':
      return `The file is cut off in line ${problem.line}. Copy it from the range computer again.`;
    case 'short-row':
      return `Line ${problem.line} has fewer values than a shot needs.`;
    case 'open-quote':
      return `A quotation mark in line ${problem.line} is never closed.`;
    case 'rounded-time':
      return `A spreadsheet rounded the shot time in line ${problem.line}. Use the original file.`;
    case 'bad-value':
      return `Line ${problem.line}: "${problem.value}" is not a valid ${problem.field} value.`;
    case 'bad-field':
      return `"${problem.value}" is not a valid ${problem.field} value.`;
    case 'wrong-total':
      return `The shots add up to ${problem.counted}, but the card’s printed total is ${problem.printed}.`;
    default:
      return MESSAGES[problem.code];
  }
}

export class FileError extends Error {
  override name = 'FileError';

  constructor(readonly problem: FileProblem) {
    super(describeProblem(problem));
  }
}

const MAX_QUOTED_LENGTH = 30;

export function shorten(text: string | undefined): string {
  return (text ?? '').trim().slice(0, MAX_QUOTED_LENGTH);
}

export function refuseValue(
  field: FileField,
  text: string | undefined,
  line?: number
): never {
  const value = shorten(text);

  throw new FileError(
    line === undefined
      ? { code: 'bad-field', field, value }
      : { code: 'bad-value', line, field, value }
  );
}
