import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { toCardKey, type Card } from '@shooting/domain/import/card';
import {
  createImportHistory,
  type ImportHistory
} from '@shooting/domain/import/import-history';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { settingsFrom } from '@shooting/domain/schemas/settings.schema';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { memoize } from 'es-toolkit/function';

export interface ImportTarget {
  store: RecordStore;
  userId: string;
  timeZone: string;
  /** Also tells this import from every other. */
  now: number;
}

export interface ImportWrite {
  kind: Kind;
  id: string;
  data: object;
  isCopy?: boolean;
}

const MAX_NEWS_AGE_MS = 7 * DAY_MS;

export function readImportHistory(
  store: RecordStore,
  userId: string
): ImportHistory {
  return createImportHistory({
    userId,
    formerUserIds: settingsFrom(store.list('settings')).formerUserIds,
    summaries: store.summaries.all(),
    deleted: store.listDeleted('sessions').filter(({ removal }) => !removal),
    read(id) {
      const record = store.database.read({ kind: 'sessions', id });

      return (
        record && {
          id,
          session: (record.data ?? undefined) as Session | undefined,
          isDeleted: Boolean(record.deletedAt)
        }
      );
    }
  });
}

/** What one import will write. Its history includes that, so that two files with one card add it once. */
export class ImportDraft {
  readonly history: ImportHistory;
  /** What the files held that was left as it is. */
  readonly skipped = { known: 0, deleted: 0 };
  private readonly staged = new Map<string, ImportWrite>();
  private readonly gear: ImportWrite[] = [];
  private readonly holders = new Map<string, string>();

  constructor(readonly target: ImportTarget) {
    const stored = readImportHistory(target.store, target.userId);

    this.history = {
      ...stored,
      // An id is a hash, which is the slowest part of a row, and a plan asks for it several times.
      getSessionId: memoize(stored.getSessionId, { getCacheKey: toCardKey }),
      findHolderId: card => {
        const staged = this.holders.get(toCardKey(card));
        const id = staged ?? stored.findHolderId(card);

        // A session that was rewritten without the card has given it up.
        return staged || !this.staged.has(`sessions/${id}`) ? id : undefined;
      },
      read: id => {
        const session = this.staged.get(`sessions/${id}`)?.data as
          Session | undefined;

        return session ? { id, session, isDeleted: false } : stored.read(id);
      },
      // Duplicates are offered afterwards, when all of the files are in.
      listDay: () => []
    };
  }

  get writes(): ImportWrite[] {
    return [...this.staged.values()];
  }

  listGear(kind: 'firearms' | 'ammo') {
    return this.gear
      .filter(each => each.kind === kind)
      .map(({ id, data }) => ({ ...(data as Data<typeof kind>), id }));
  }

  has(kind: Kind, id: string): boolean {
    return this.staged.has(`${kind}/${id}`);
  }

  put<K extends Kind>(
    kind: K,
    id: string,
    data: Data<K>,
    options?: Pick<ImportWrite, 'isCopy'>
  ): void {
    const key = `${kind}/${id}`;

    this.staged.set(key, {
      ...this.staged.get(key),
      ...options,
      kind,
      id,
      data
    });

    if (kind === 'sessions') {
      (data as Session).cards?.forEach(card =>
        this.holders.set(toCardKey(card), id)
      );
    } else if (kind === 'firearms' || kind === 'ammo') {
      this.gear.push({ kind, id, data });
    }
  }

  /** Marks a card as this import's. Old history is never celebrated. */
  stamp(card: Card): Card {
    const { now } = this.target;

    return {
      ...card,
      importedAt: now,
      isBackfill: now - card.startedAt > MAX_NEWS_AGE_MS || undefined
    };
  }
}
