import {
  parseRecord,
  type Data,
  type Entity,
  type Kind
} from '@shooting/domain/schemas/kinds';
import type { RecordAddress, RecordState } from '../protocol/messages';
import { tombstoneOf } from '../protocol/record-state';
import type { KeyValueStore } from './key-value-store';
import {
  LocalDatabase,
  type Batch,
  type ChangeCause,
  type Commit
} from './local-database';
import { editRecord } from './local-edit';
import { LocalValues } from './local-values';
import { Outbox } from './outbox';
import { SummaryIndex } from './summary-index';

export type Undo = () => Promise<void>;

/** Null data deletes the record. */
export type RecordWrite = {
  [K in Kind]: { kind: K; id: string; data: Data<K> | null };
}[Kind];

function liveData<K extends Kind>(
  record: RecordState | undefined
): Data<K> | undefined {
  return record?.data && !record.deletedAt
    ? (record.data as Data<K>)
    : undefined;
}

/** One user's records on this device. Every write lands here first and is uploaded later. */
export class RecordStore {
  readonly summaries: SummaryIndex;
  readonly outbox: Outbox;
  readonly local: LocalValues;
  private readonly entities = new Map<
    Kind,
    Map<string, Entity<Kind> | undefined>
  >();
  private readonly lists = new Map<Kind, readonly object[]>();

  private constructor(
    readonly database: LocalDatabase,
    private readonly now: () => number
  ) {
    database.commits.subscribe(({ changed }) => {
      for (const { kind, id } of changed) {
        this.entities.get(kind)?.delete(id);
        this.lists.delete(kind);
      }
    });
    this.local = new LocalValues(database);
    this.outbox = new Outbox(database);
    this.summaries = new SummaryIndex(database);
  }

  static async open(
    device: KeyValueStore,
    now: () => number
  ): Promise<RecordStore> {
    return new RecordStore(await LocalDatabase.open(device), now);
  }

  /** Called after every write, once reads show it. */
  readonly subscribe = (listener: (commit: Commit) => void): (() => void) =>
    this.database.commits.subscribe(listener);

  /** The same object until the record changes; undefined once it is deleted. */
  get<K extends Kind>(kind: K, id: string): Entity<K> | undefined {
    const entities =
      this.entities.get(kind) ?? new Map<string, Entity<Kind> | undefined>();

    if (!entities.has(id)) {
      this.entities.set(kind, entities.set(id, this.peek<Kind>(kind, id)));
    }

    return entities.get(id) as Entity<K> | undefined;
  }

  /** As `get`, but keeps no copy: for a pass over a whole history. */
  peek<K extends Kind>(kind: K, id: string): Entity<K> | undefined {
    const data = liveData<K>(this.database.read({ kind, id }));

    return data && ({ ...data, id } as Entity<K>);
  }

  /** In no set order; the same array until one changes. For sessions, prefer `summaries`. */
  list<K extends Kind>(kind: K): readonly Entity<K>[] {
    const list =
      this.lists.get(kind) ??
      [...this.database.ids(kind)].flatMap(
        id => this.get<Kind>(kind, id) ?? []
      );

    this.lists.set(kind, list);

    return list as readonly Entity<K>[];
  }

  isDeleted(kind: Kind, id: string): boolean {
    return this.database.read({ kind, id })?.deletedAt !== undefined;
  }

  /** The deleted scoreboard sessions. Saving one again restores it. */
  restorableSessions(): (Entity<'sessions'> & { deletedAt: string })[] {
    return [...this.database.ids('sessions')].flatMap(id => {
      const record = this.summaries.get(id)
        ? undefined
        : this.database.read({ kind: 'sessions', id });

      return record?.data && record.deletedAt
        ? {
            ...(record.data as Data<'sessions'>),
            id,
            deletedAt: record.deletedAt
          }
        : [];
    });
  }

  /** Rejects with InvalidRecordError or StorageError. */
  async save<K extends Kind>(
    kind: K,
    id: string,
    data: Data<K>
  ): Promise<void> {
    await this.saveMany([{ kind, id, data } as RecordWrite]);
  }

  /** Changes the latest copy, so that what arrived since a screen opened is kept. A deleted record stays so. */
  update<K extends Kind>(
    kind: K,
    id: string,
    change: (data: Data<K>) => Data<K>
  ): Promise<void> {
    return this.database.write('save', batch => {
      const data = liveData<K>(batch.read({ kind, id }));

      if (data) {
        this.stage(batch, { kind, id }, change(data));
      }
    });
  }

  remove(kind: Kind, id: string): Promise<Undo> {
    return this.saveMany([{ kind, id, data: null }]);
  }

  /** One batch, with one undo. If any record is invalid, nothing is written. */
  async saveMany(
    writes: readonly RecordWrite[],
    cause: ChangeCause = writes.every(({ data }) => data === null)
      ? 'remove'
      : 'save'
  ): Promise<Undo> {
    const earlier = await this.database.write(cause, batch =>
      writes.map(({ kind, id, data }) => {
        const before = liveData(batch.read({ kind, id })) ?? null;

        this.stage(batch, { kind, id }, data);

        return { kind, id, before };
      })
    );

    earlier.reverse();

    return () =>
      this.database.write('undo', batch =>
        earlier.forEach(each => this.stage(batch, each, each.before))
      );
  }

  private stage(
    batch: Batch,
    address: RecordAddress,
    data: object | null
  ): void {
    if (data) {
      // Through JSON, so that an undefined field equals a missing one.
      const stored = JSON.parse(
        JSON.stringify(parseRecord(address.kind, address.id, data))
      ) as RecordState['data'];

      editRecord(batch, address, { data: stored });

      return;
    }

    const record = batch.read(address);

    if (record) {
      editRecord(
        batch,
        address,
        tombstoneOf(
          address.kind,
          record.data,
          new Date(this.now()).toISOString()
        )
      );
    }
  }
}
