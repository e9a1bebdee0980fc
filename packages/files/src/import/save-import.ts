import type { Fields } from '@shooting/domain/changes/field-tree';
import { listChangedFields } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { compareText } from '@shooting/domain/sorted';
import { finish, mapInSteps, type Steps } from '@shooting/domain/steps';
import type { RecordWrite } from '@shooting/sync/store/record-store';
import { partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { RunSteps } from '../open/open-file.types';
import type { ImportDraft } from './import-draft';
import {
  createPresenceFinder,
  saveJournal,
  unmarkUndone,
  type Journal
} from './import-journal';
import { countImport, type PastImport } from './past-imports';
import { undoImport } from './undo-import';
import { writeInBatches, type Pause } from './write-in-batches';

export interface ImportResult extends PastImport {
  skipped: ImportDraft['skipped'];
  /** Those that were added or changed. */
  sessionIds: string[];
}

function* compileJournal({
  target: { store },
  writes
}: ImportDraft): Steps<Journal> {
  const journal: Journal = { added: {}, updated: [], restored: [] };
  const findPresence = createPresenceFinder(store);

  yield* mapInSteps(writes, [0, 0], ({ kind, id, data }) => {
    const presence = findPresence(kind, id);

    if (presence === 'known' && (kind === 'sessions' || kind === 'purchases')) {
      const [before, after]: [Fields, Fields] = [
        { ...store.peek(kind, id) },
        { ...data, id }
      ];
      const changed = listChangedFields(before, after);

      journal.updated.push({
        kind,
        id,
        before: pick(before, changed),
        after: pick(after, changed)
      });
    } else if (presence === 'deleted' && kind === 'sessions') {
      journal.restored.push(id);
    } else {
      (journal.added[kind] ??= []).push(id);
    }
  });

  return journal;
}

/** Writes an import. If that fails or is cancelled half-way, what was written is taken out again. */
export async function saveImport(
  draft: ImportDraft,
  {
    run = async steps => finish(steps),
    pause
  }: { run?: RunSteps; pause?: Pause } = {}
): Promise<ImportResult> {
  const { store, now } = draft.target;
  const journal = await run(compileJournal(draft));
  const [sessions, others] = partition(
    draft.writes as RecordWrite[],
    ({ kind }) => kind === 'sessions'
  );
  const [news, history] = partition(sessions, ({ data }) =>
    Boolean(
      (data as Session).cards?.some(
        card => card.importedAt === now && !card.isBackfill
      )
    )
  );

  // The store lists sessions newest first, so in this order each goes on the end.
  history.sort((a, b) =>
    compareText((b.data as Session).date, (a.data as Session).date)
  );

  if (sessions.length + others.length > 0) {
    try {
      // First, so that an import that the system kills can still be undone.
      await saveJournal(store, now, journal, pause);
      // Like an undo, this brings back what is not new, so it is never celebrated.
      await writeInBatches(store, [...others, ...history], 'undo', pause);
      // Last, so that a recent session is measured against the whole history.
      await writeInBatches(store, news, 'save');
      await unmarkUndone(
        store,
        others.map(({ id }) => id)
      );
    } catch (error) {
      await undoImport(store, now);
      throw error;
    }
  }

  return {
    ...countImport(now, journal),
    skipped: draft.skipped,
    sessionIds: sessions.map(({ id }) => id)
  };
}
