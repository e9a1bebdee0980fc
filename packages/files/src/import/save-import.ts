import { isSameJson } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { compareText } from '@shooting/domain/sorted';
import { finish, mapInSteps, type Steps } from '@shooting/domain/steps';
import type { RecordWrite } from '@shooting/sync/store/record-store';
import { partition } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';
import type { RunSteps } from '../open/open-file.types';
import type { ImportDraft } from './import-draft';
import {
  createPresenceFinder,
  markUndone,
  saveJournal,
  type Journal,
  type PastImport
} from './import-journal';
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
    const presence = kind === 'sessions' ? findPresence(kind, id) : 'new';

    if (presence === 'new') {
      (journal.added[kind] ??= []).push(id);
    } else if (presence === 'deleted') {
      journal.restored.push(id);
    } else {
      const [before, after] = [
        store.peek(kind, id),
        { ...data, id }
      ] as unknown as [Session, Session];
      const changed = (
        Object.keys({ ...before, ...after }) as (keyof Session)[]
      ).filter(field => !isSameJson(before[field], after[field]));

      journal.updated.push({
        id,
        before: pick(before, changed),
        after: pick(after, changed)
      });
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
  const past: PastImport = {
    importedAt: now,
    added: {
      ...mapValues(journal.added, ids => ids?.length),
      sessions: sessions.length - journal.updated.length
    },
    updatedSessions: journal.updated.length
  };

  // The store lists sessions newest first, so in this order each goes on the end.
  history.sort((a, b) =>
    compareText((b.data as Session).date, (a.data as Session).date)
  );

  if (sessions.length + others.length > 0) {
    // First, so that an import that the system kills can still be undone.
    await saveJournal(store, past, journal);

    try {
      // Like an undo, this brings back what is not new, so it is never celebrated.
      await writeInBatches(store, [...others, ...history], 'undo', pause);
      // Last, so that a recent session is measured against the whole history.
      await writeInBatches(store, news, 'save');
      await markUndone(
        store,
        others.map(({ id }) => id),
        false
      );
    } catch (error) {
      await undoImport(store, now);
      throw error;
    }
  }

  return {
    ...past,
    skipped: draft.skipped,
    sessionIds: sessions.map(({ id }) => id)
  };
}
