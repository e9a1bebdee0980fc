import { SUMMARY_RULES, type Summary } from '@shooting/domain/kind-rules';
import { omit } from 'es-toolkit/object';

const { details, toRow, fromRow } = SUMMARY_RULES;

type Row = ReturnType<typeof toRow>;

/** Most values repeat, and parsing costs by the value. */
export interface PackedRows {
  /** Each once. The first stands for undefined. */
  values: unknown[];
  /** For each field of each row, a character that gives its value's place. */
  places: string;
}

export type DetailsById = Record<string, unknown[]>;

/** JSON escapes no character from here on. */
const FIRST_PLACE = ']'.charCodeAt(0);
const ROW_LENGTH = toRow({}).length;
const READ_DETAILS = Symbol('readDetails');

type Unpacked = Summary & { [READ_DETAILS]: () => DetailsById | undefined };

/** Holds the details' getters, since defining them on each summary takes as long as building it. */
const PROTOTYPE = {
  toJSON(this: Summary): Summary {
    const entries = details.map(name => [name, this[name]] as const);

    return { ...this, ...Object.fromEntries(entries) };
  }
};

details.forEach((name, at) =>
  Object.defineProperty(PROTOTYPE, name, {
    get(this: Unpacked) {
      const value = this[READ_DETAILS]()?.[this.id]?.[at];

      return value === 0 ? undefined : value;
    }
  })
);

export function packRows(summaries: readonly Summary[]): PackedRows {
  const placeByValue = new Map<unknown, number>([[undefined, 0]]);

  function toCharCode(value: unknown): number {
    const place = placeByValue.get(value) ?? placeByValue.size;

    placeByValue.set(value, place);

    return FIRST_PLACE + place;
  }

  const places = summaries
    .map(summary => toRow(omit(summary, details)).map(toCharCode))
    .map(codes => String.fromCharCode(...codes))
    .join('');

  return { values: [...placeByValue.keys()], places };
}

export function packDetails(summaries: readonly Summary[]): DetailsById {
  return Object.fromEntries(
    summaries.map(summary => [
      summary.id,
      // JSON would turn undefined into null.
      details.map(name => (summary[name] === undefined ? 0 : summary[name]))
    ])
  );
}

/** `readDetails` is not called until one of them is used. */
export function unpackSummaries(
  { values, places }: PackedRows,
  readDetails: Unpacked[typeof READ_DETAILS]
): Summary[] {
  const summaries: Summary[] = [];
  const row: unknown[] = [];

  values[0] = undefined;

  for (let at = 0; at < places.length;) {
    for (let field = 0; field < ROW_LENGTH; field++) {
      row[field] = values[places.charCodeAt(at++) - FIRST_PLACE];
    }

    const summary = fromRow(row as unknown as Row) as Unpacked;

    summary[READ_DETAILS] = readDetails;
    summaries.push(Object.setPrototypeOf(summary, PROTOTYPE) as Summary);
  }

  return summaries;
}
