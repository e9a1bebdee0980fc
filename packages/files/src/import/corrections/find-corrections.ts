import { listChangedFields } from '@shooting/domain/json';
import type { Data } from '@shooting/domain/schemas/kinds';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import type { ImportDraft } from '../import-draft';
import type { KnownRow, RowFacts } from '../known-row';
import { pairRows, type ImportedRow } from './pair-rows';

/** How the rows of one kind of sheet correct their records. */
export interface Corrector<Kind extends 'sessions' | 'purchases', Item> {
  kind: Kind;
  draft: ImportDraft;
  /** The fields that hold no more than what a row is known by. */
  listKeyFields(stored: Data<Kind>): (keyof Data<Kind>)[];
  listImported(): Steps<ImportedRow[]>;
  getFacts(id: string): RowFacts | undefined;
  /** What the row states replaces what is stored. The rest stays. */
  correct(stored: Data<Kind>, row: KnownRow<Item>, id: string): Data<Kind>;
}

/** A row that differs from the record that it made, or seems to have made. */
export interface Correction {
  id: string;
  stored: RowFacts;
  fields: string[];
  /** It is plainly the same row, and replaces nothing that the user may have entered in the app. */
  isSafe: boolean;
}

/** Takes the rows of all sheets at once, since a row that one lacks may be in another. */
export function* findCorrections<Kind extends 'sessions' | 'purchases', Item>(
  corrector: Corrector<Kind, Item>,
  rows: readonly KnownRow<Item>[]
): Steps<Map<KnownRow<Item>, Correction>> {
  const { kind, draft } = corrector;
  const corrections = new Map<KnownRow<Item>, Correction>();
  const pairs = yield* pairRows(
    rows,
    rows.some(({ presence }) => presence === 'new')
      ? yield* corrector.listImported()
      : []
  );

  yield* mapInSteps(rows, [1, 1], row => {
    const pair = pairs.get(row);
    const id = pair?.id ?? row.holderId;
    const stored = id && corrector.getFacts(id);
    const before: Data<Kind> | undefined = id
      ? draft.target.store.peek(kind, id)
      : undefined;

    if (!id || !stored || !before) {
      return;
    }

    const fields = listChangedFields(
      before,
      corrector.correct(before, row, id)
    );
    const keyFields = corrector.listKeyFields(before);
    const isUnedited = (['day', 'name', 'amount'] as const).every(fact =>
      [pair?.facts[fact], row.facts[fact]].includes(stored[fact])
    );

    if (pair || fields.length > 0) {
      corrections.set(row, {
        id,
        stored,
        fields,
        isSafe:
          Boolean(pair?.isSameSheet) &&
          isUnedited &&
          fields.every(
            field => keyFields.includes(field) || before[field] === undefined
          )
      });
    }
  });

  return corrections;
}

export function* applyCorrections<Kind extends 'sessions' | 'purchases', Item>(
  corrector: Corrector<Kind, Item>,
  corrections: readonly (readonly [KnownRow<Item>, Correction])[]
): Steps<void> {
  const { kind, draft } = corrector;

  yield* mapInSteps(corrections, [0, 1], ([row, { id }]) => {
    const stored = draft.target.store.peek(kind, id);

    if (stored) {
      draft.put(kind, id, corrector.correct(stored, row, id));
    } else {
      draft.skipped.deleted += 1;
    }
  });
}
