import type { Fields } from '@shooting/domain/changes/field-tree';
import { listLinkedFields } from '@shooting/domain/changes/merge-record';
import { listNamedIds } from '@shooting/domain/changes/record-ids';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { withOnlyCards } from '@shooting/domain/import/card-session';
import { isSameJson, listChangedFields } from '@shooting/domain/json';
import type { ImportUpdate } from '@shooting/domain/schemas/import.schema';
import { KINDS, type Entity } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { unmergeSessions } from '@shooting/domain/scoreboard/merge';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import {
  getFirstCard,
  listOwnCards
} from '@shooting/domain/sessions/session-source';
import type {
  RecordStore,
  RecordWrite
} from '@shooting/sync/store/record-store';
import { chunk, difference } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import {
  forgetJournal,
  markUndone,
  readJournal,
  type Journal
} from './import-journal';
import { getImportTime } from './past-imports';
import { BATCH_SIZE, writeInBatches, type Pause } from './write-in-batches';

type Stored = Entity<'sessions'>;

const save = (id: string, data: Session | null): RecordWrite => ({
  kind: 'sessions',
  id,
  data
});

/** The mark leaves the session's cards free, and keeps it out of the deleted sessions. */
function remove({ id, date, day }: Stored): RecordWrite[] {
  return [
    save(id, {
      disciplineCode: null,
      date,
      day,
      capture: { via: 'file', shots: NO_SHOTS },
      removal: { reason: 'import-undone' }
    }),
    save(id, null)
  ];
}

/** What has been changed again since stays, with the fields that go with it. */
function revert<Data extends Fields>(
  record: Data,
  { kind, before, after }: ImportUpdate
): Data {
  const changed = listChangedFields(before, after);
  const touched = changed
    .filter(field => !isSameJson(record[field], after[field]))
    .flatMap(field => listLinkedFields(kind, field));
  const fields = difference(changed, touched);

  return { ...omit(record, fields), ...pick(before, fields) } as Data;
}

/** A half that another import joined stays, as a session by itself. */
function withoutImportedCards(session: Stored, importedAt: number): Session {
  const ids = listOwnCards(session)
    .filter(card => card.importedAt === importedAt)
    .map(({ id }) => id);
  const rest = withOnlyCards(session, ({ id }) => !ids.includes(id));
  const start =
    Date.parse(session.date) +
    (getFirstCard(rest)?.startedAt ?? 0) -
    (getFirstCard(session)?.startedAt ?? 0);

  return {
    ...rest,
    date: new Date(start).toISOString(),
    day: session.timeZone ? localDayAt(start, session.timeZone) : session.day
  };
}

/** Sessions that were merged with the import's are given back first. */
async function unmerge(
  store: RecordStore,
  isImported: (session: Stored) => boolean
): Promise<void> {
  for (const { deletedAt, ...extra } of store.listDeleted('sessions')) {
    const kept =
      extra.removal?.reason === 'merged' &&
      store.peek('sessions', extra.removal.intoId);

    if (kept && (isImported(kept) || isImported(extra))) {
      const apart = unmergeSessions(kept, extra);

      await store.saveMany(
        [save(kept.id, apart.kept), save(extra.id, apart.extra)],
        'undo'
      );
    }
  }
}

/** The import's other records, less those that something which stays has come to use. */
function listUnusedRecords(
  store: RecordStore,
  { added }: Journal
): RecordWrite[] {
  const kinds = KINDS.filter(kind => kind !== 'sessions' && kind !== 'imports');
  const leaving = new Map(
    kinds.flatMap(kind => (added[kind] ?? []).map(id => [id, kind] as const))
  );
  const fields = [
    'firearmId',
    'ammoLotId',
    'ammoProfileId',
    'lotShares',
    'disciplineCode'
  ] as const;
  const keepNamed = (data: unknown) => {
    for (const id of leaving.size > 0 ? listNamedIds(data) : []) {
      const kind = leaving.get(id);

      if (kind) {
        leaving.delete(id);
        keepNamed(store.get(kind, id) ?? null);
      }
    }
  };

  store.summaries.all().forEach(summary => keepNamed(pick(summary, fields)));
  store.listDeleted('sessions').forEach(keepNamed);
  kinds.forEach(kind =>
    store
      .list(kind)
      .filter(({ id }) => !leaving.has(id))
      .forEach(keepNamed)
  );

  return [...leaving].map(([id, kind]) => ({ kind, id, data: null }));
}

/** Takes out what one import brought, however long ago. Running it again after an interruption finishes it. */
export async function undoImport(
  store: RecordStore,
  importedAt: number,
  pause?: Pause
): Promise<void> {
  const journal = readJournal(store, importedAt);
  const added = new Set(journal.added.sessions);
  const restored = new Set(journal.restored);
  const updates = new Map(journal.updated.map(update => [update.id, update]));
  const hasCard = ({ cards }: Pick<Session, 'cards'>) =>
    Boolean(cards?.some(card => card.importedAt === importedAt));
  const isImported = (session: Stored) =>
    !restored.has(session.id) &&
    (hasCard(session)
      ? getImportTime(session) === importedAt
      : added.has(session.id) &&
        !session.cards?.some(card => (card.importedAt ?? 0) > importedAt));

  function undoSession(session: Stored): RecordWrite[] {
    const { id } = session;
    const update = updates.get(id);

    if (restored.has(id)) {
      return [save(id, null)];
    }

    if (isImported(session)) {
      return remove(session);
    }

    return [
      save(
        id,
        update
          ? revert(session, update)
          : withoutImportedCards(session, importedAt)
      )
    ];
  }

  await unmerge(store, isImported);

  const touched = store.summaries
    .all()
    .filter(
      each =>
        added.has(each.id) ||
        restored.has(each.id) ||
        updates.has(each.id) ||
        hasCard(each)
    );

  for (const [at, batch] of chunk(touched, BATCH_SIZE).entries()) {
    await pause?.((at * BATCH_SIZE) / touched.length);
    await store.saveMany(
      batch
        .flatMap(({ id }) => store.peek('sessions', id) ?? [])
        .flatMap(undoSession),
      'undo'
    );
  }

  for (const update of journal.updated) {
    if (update.kind === 'purchases') {
      await store.update(update.kind, update.id, data => revert(data, update));
    }
  }

  const unused = listUnusedRecords(store, journal);

  await markUndone(
    store,
    importedAt,
    unused.map(({ id }) => id)
  );
  await writeInBatches(store, unused, 'undo', pause && (() => pause(1)));
  await forgetJournal(store, importedAt);
}
