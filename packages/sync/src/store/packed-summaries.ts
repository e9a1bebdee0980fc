import { SUMMARY_RULES, type Summary } from '@shooting/domain/kind-rules';
import { omit } from 'es-toolkit/object';

const { details, toColumns, fromColumns } = SUMMARY_RULES;

export type Columns = ReturnType<typeof toColumns>;

export type DetailsById = Record<string, unknown[]>;

type Unpacked = Summary & { readDetails?: () => DetailsById | undefined };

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
      const value = this.readDetails?.()?.[this.id]?.[at];

      return value === 0 ? undefined : value;
    }
  })
);

export function packColumns(summaries: readonly Unpacked[]): Columns {
  return toColumns(
    summaries.map(summary => omit(summary, [...details, 'readDetails']))
  );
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
  columns: Columns,
  readDetails: Unpacked['readDetails']
): Summary[] {
  return fromColumns(columns, readDetails).map(
    summary => Object.setPrototypeOf(summary, PROTOTYPE) as Summary
  );
}
