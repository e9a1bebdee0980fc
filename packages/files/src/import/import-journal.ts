import type { Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import type { RecordStore } from '@shooting/sync/store/record-store';

/** Whether the account has something that a file holds. */
export type Presence = 'new' | 'known' | 'deleted';

export interface PastImport {
  importedAt: number;
  added: Partial<Record<Kind, number>>;
  updatedSessions: number;
}

/** What undoing an import needs beyond the marks on its cards. It stays on the device, and names no file: that could be a person's name. */
export interface Journal {
  added: Partial<Record<Kind, string[]>>;
  /** Sessions that were there before. `before` has what the import changed of them. */
  updated: { id: string; before: Partial<Session>; after: Partial<Session> }[];
  /** Sessions that the user had deleted. */
  restored: string[];
}

export const PAST_IMPORTS = 'imports';
const UNDONE_IDS = 'imports/undone';

function readIndex(store: RecordStore): PastImport[] {
  return store.local.get<PastImport[]>(PAST_IMPORTS) ?? [];
}

export function readJournal(store: RecordStore, importedAt: number): Journal {
  return (
    store.local.get<Journal>(`imports/${importedAt}`) ?? {
      added: {},
      updated: [],
      restored: []
    }
  );
}

export async function saveJournal(
  store: RecordStore,
  past: PastImport,
  journal: Journal
): Promise<void> {
  await store.local.set(`imports/${past.importedAt}`, journal);
  await store.local.set(PAST_IMPORTS, [past, ...readIndex(store)]);
}

export async function forgetJournal(
  store: RecordStore,
  importedAt: number
): Promise<void> {
  await store.local.set(
    PAST_IMPORTS,
    readIndex(store).filter(each => each.importedAt !== importedAt)
  );
  await store.local.set(`imports/${importedAt}`, undefined);
}

/** Only a session's tombstone says why it was removed, so the device remembers that for the other kinds. */
export function markUndone(
  store: RecordStore,
  ids: readonly string[],
  isUndone: boolean
): Promise<void> {
  const undone = new Set(store.local.get<string[]>(UNDONE_IDS));

  ids.forEach(id => (isUndone ? undone.add(id) : undone.delete(id)));

  return store.local.set(UNDONE_IDS, undone.size > 0 ? [...undone] : undefined);
}

/** Undoing an import is no deletion: what it removed is new again. */
export function createPresenceFinder(store: RecordStore) {
  const undone = new Set(store.local.get<string[]>(UNDONE_IDS));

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

/** The import that made the session, if one did by itself. */
export function getImportTime({
  cards
}: Pick<Session, 'cards'>): number | undefined {
  const own = cards?.filter(card => !card.mergedFrom);
  const importedAt = own?.[0]?.importedAt;

  return own?.every(card => card.importedAt === importedAt)
    ? importedAt
    : undefined;
}

/** Newest first: this device's imports, and those that the sessions show were made on another. */
export function listPastImports(
  own: readonly PastImport[],
  summaries: readonly SessionSummary[]
): PastImport[] {
  const sessions = new Map<number, number>();

  for (const summary of summaries) {
    const importedAt = getImportTime(summary);

    if (importedAt !== undefined) {
      sessions.set(importedAt, (sessions.get(importedAt) ?? 0) + 1);
    }
  }

  own.forEach(({ importedAt }) => sessions.delete(importedAt));

  return [...sessions]
    .map(([importedAt, count]): PastImport => ({
      importedAt,
      added: { sessions: count },
      updatedSessions: 0
    }))
    .concat(own)
    .sort((a, b) => b.importedAt - a.importedAt);
}
