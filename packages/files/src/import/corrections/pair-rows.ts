import { groupByKey } from '@shooting/domain/group-by';
import type { Steps } from '@shooting/domain/steps';
import { minBy } from 'es-toolkit/array';
import type { KnownRow, RowFacts } from '../known-row';

/** A row that an earlier import brought. */
export interface ImportedRow {
  /** Of its session or purchase. */
  id: string;
  facts: RowFacts;
  importedAt: number | undefined;
}

export interface RowPair extends ImportedRow {
  /** The sheet holds every other row of that import, so it is a later copy of the same one. */
  isSameSheet: boolean;
}

type Likeness = (facts: RowFacts) => string;

const SAME_DAY: Likeness[] = [
  ({ day, name, amount }) => `${day} ${name} ${amount}`,
  ({ day, name }) => `${day} ${name}`,
  ({ day, amount }) => `${day} ${amount}`
];

/** A wrong day, month or year, or the first two swapped. */
const MISTYPED_DATE: Likeness[] = [
  (day: string) => day.slice(0, 7),
  (day: string) => day.slice(0, 5) + day.slice(8),
  (day: string) => day.slice(5),
  (day: string) => day.split('-').sort().join()
].map(
  blur =>
    ({ day, name, amount }) =>
      `${blur(day)} ${name} ${amount}`
);

/** Pairs each new row with an imported one that is gone from the sheets, and differs from it in one fact. */
export function* pairRows<Row extends KnownRow<unknown>>(
  rows: readonly Row[],
  imported: readonly ImportedRow[]
): Steps<Map<Row, RowPair>> {
  const held = new Set(rows.flatMap(({ holderId }) => holderId ?? []));
  const fresh = rows.filter(({ presence }) => presence === 'new');
  const gone = new Set(imported.filter(({ id }) => !held.has(id)));
  const pairs = new Map<Row, ImportedRow>();

  for (const getLikeness of [...SAME_DAY, ...MISTYPED_DATE]) {
    if (gone.size === 0 || pairs.size === fresh.length) {
      break;
    }

    const alike = groupByKey([...gone], ({ facts }) => getLikeness(facts));

    for (const row of fresh) {
      const earlier =
        !pairs.has(row) &&
        minBy(
          alike.get(getLikeness(row.facts))?.filter(each => gone.has(each)) ??
            [],
          ({ facts }) =>
            Math.abs(Number(facts.amount) - Number(row.facts.amount))
        );

      if (earlier) {
        pairs.set(row, earlier);
        gone.delete(earlier);
      }

      yield 1;
    }
  }

  const incomplete = new Set([...gone].map(({ importedAt }) => importedAt));

  return new Map(
    [...pairs].flatMap(([row, earlier]) => {
      const isSameSheet = held.size > 0 && !incomplete.has(earlier.importedAt);

      // In another sheet, the same total on another day is chance.
      return isSameSheet || row.facts.day === earlier.facts.day
        ? [[row, { ...earlier, isSameSheet }] as const]
        : [];
    })
  );
}
