import { SUMMARY_RULES, type Summary } from '@shooting/domain/kind-rules';
import { omit } from 'es-toolkit/object';

const { details, toRow, fromRow } = SUMMARY_RULES;

type DetailsById = Record<string, unknown[]>;

export function packSummaries(summaries: readonly Summary[]) {
  return {
    rows: summaries.map(summary => toRow(omit(summary, details))),
    details: Object.fromEntries(
      summaries.map(summary => [
        summary.id,
        // JSON would turn undefined into null.
        details.map(name => (summary[name] === undefined ? 0 : summary[name]))
      ])
    ) satisfies DetailsById
  };
}

/** Takes both parts as JSON. The details are parsed when one is first read. */
export function unpackSummaries(
  rowsText: string,
  detailsText: string
): Summary[] {
  const rows = JSON.parse(rowsText) as ReturnType<typeof toRow>[];
  let byId: DetailsById | undefined;
  // Own and enumerable, so that a copy of a summary has them too.
  const properties = details.map(
    (name, at) =>
      [
        name,
        {
          enumerable: true,
          get(this: Summary) {
            byId ??= JSON.parse(detailsText) as DetailsById;

            const value = byId[this.id]?.[at];

            return value === 0 ? undefined : value;
          }
        }
      ] as const
  );
  const summaries = rows.map(fromRow) as Summary[];

  for (const [name, property] of properties) {
    for (const summary of summaries) {
      Object.defineProperty(summary, name, property);
    }
  }

  return summaries;
}
