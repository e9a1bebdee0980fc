import { LIMITS } from '@shooting/domain/limits';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type {
  ImportPart,
  ImportUpdate
} from '@shooting/domain/schemas/import.schema';
import type { Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { chunk } from 'es-toolkit/array/chunk';
import type { Pause } from './write-in-batches';

/** Whether the account has something that a file holds. */
export type Presence = 'new' | 'known' | 'deleted';

/** What undoing an import needs beyond the marks on its cards. It syncs, so any device can undo. */
export interface Journal {
  added: Partial<Record<Kind, string[]>>;
  updated: ImportUpdate[];
  restored: string[];
}

type Contents = Omit<ImportPart, 'importedAt'>;

const IDS_PER_PART = 1000;
/** A character takes up to three bytes. */
const CHARACTERS_PER_PART = LIMITS.recordBytes / 4;

function chunkUpdates(updates: readonly ImportUpdate[]): ImportUpdate[][] {
  const chunks: ImportUpdate[][] = [];
  let room = 0;

  for (const update of updates) {
    const { length } = JSON.stringify(update);

    if (length > room) {
      chunks.push([]);
      room = CHARACTERS_PER_PART;
    }

    chunks.at(-1)?.push(update);
    room -= length;
  }

  return chunks;
}

async function addParts(
  store: RecordStore,
  importedAt: number,
  parts: readonly Contents[],
  pause?: Pause
): Promise<void> {
  for (const [at, part] of parts.entries()) {
    const id = derivedId(
      'import',
      `${importedAt} ${at}`,
      ...(part.undone ? ['undone'] : [])
    );

    await pause?.(0);
    await store.saveMany(
      [{ kind: 'imports', id, data: { importedAt, ...part } }],
      'undo'
    );
  }
}

/** `change` gives null to delete a part, and undefined to leave it. */
export async function changeParts(
  store: RecordStore,
  change: (part: ImportPart) => ImportPart | null | undefined
): Promise<void> {
  const writes = store.list('imports').flatMap(({ id, ...part }) => {
    const data = change(part);

    return data === undefined ? [] : { kind: 'imports' as const, id, data };
  });

  if (writes.length > 0) {
    await store.saveMany(writes, 'undo');
  }
}

export function joinParts(parts: readonly Contents[]): Journal {
  const added: Record<string, string[]> = {};

  for (const [kind, ids] of parts.flatMap(part =>
    Object.entries(part.added ?? {})
  )) {
    (added[kind] ??= []).push(...ids);
  }

  return {
    added,
    updated: parts.flatMap(({ updated = [] }) => updated),
    restored: parts.flatMap(({ restored = [] }) => restored)
  };
}

export function readJournal(store: RecordStore, importedAt: number): Journal {
  return joinParts(
    store.list('imports').filter(part => part.importedAt === importedAt)
  );
}

export function saveJournal(
  store: RecordStore,
  importedAt: number,
  journal: Journal,
  pause?: Pause
): Promise<void> {
  return addParts(
    store,
    importedAt,
    [
      ...Object.entries(journal.added).flatMap(([kind, all]) =>
        chunk(all, IDS_PER_PART).map(ids => ({ added: { [kind]: ids } }))
      ),
      ...chunkUpdates(journal.updated).map(updated => ({ updated })),
      ...chunk(journal.restored, IDS_PER_PART).map(restored => ({ restored }))
    ],
    pause
  );
}

export function forgetJournal(
  store: RecordStore,
  importedAt: number
): Promise<void> {
  return changeParts(store, part =>
    part.importedAt === importedAt && !part.undone ? null : undefined
  );
}

export function markUndone(
  store: RecordStore,
  importedAt: number,
  ids: readonly string[]
): Promise<void> {
  // An Undo that was interrupted has marked some already.
  const marked = store
    .list('imports')
    .flatMap(part => (part.importedAt === importedAt && part.undone) || []);

  return addParts(
    store,
    importedAt,
    chunk([...new Set([...marked, ...ids])], IDS_PER_PART).map(undone => ({
      undone
    }))
  );
}

export function unmarkUndone(
  store: RecordStore,
  ids: readonly string[]
): Promise<void> {
  const back = new Set(ids);

  return changeParts(store, ({ importedAt, undone: marked = [] }) => {
    const undone = marked.filter(id => !back.has(id));

    if (undone.length === marked.length) {
      return undefined;
    }

    return undone.length > 0 ? { importedAt, undone } : null;
  });
}

/** Undoing an import is no deletion: what it removed is new again. */
export function createPresenceFinder(store: RecordStore) {
  const undone = new Set(
    store.list('imports').flatMap(part => part.undone ?? [])
  );

  return (kind: Kind, id: string): Presence => {
    const record = store.database.read({ kind, id });

    if (!record?.deletedAt) {
      return record ? 'known' : 'new';
    }

    return undone.has(id) ||
      (record.data as Session | null)?.removal?.reason === 'import-undone'
      ? 'new'
      : 'deleted';
  };
}
