import type { Fields } from '@shooting/domain/changes/field-tree';
import { withUnknownFields } from '@shooting/domain/changes/unknown-fields';
import { toJson } from '@shooting/domain/json';
import { SUMMARY_RULES } from '@shooting/domain/kind-rules';
import {
  parseRecord,
  parseRecordCopy,
  type Data,
  type Entity,
  type Kind
} from '@shooting/domain/schemas/kinds';
import { omit } from 'es-toolkit/object';
import type { RecordState } from '../protocol/messages';
import { findExpiry } from '../protocol/record-state';
import type { KeyValueStore } from './key-value-store';
import {
  LocalDatabase,
  type ChangeCause,
  type Commit,
  type OpenOptions
} from './local-database';
import { editRecord } from './local-edit';
import { LocalValues } from './local-values';
import { Outbox } from './outbox';
import { RecordEditor, type Edits, type Undo } from './record-editor';
import { SummaryIndex } from './summary-index';

export type { Undo };

export type RecordWrite = {
  [K in Kind]: {
    kind: K;
    id: string;
    /** Null deletes the record. */
    data: Data<K> | null;
    /** The copy that the user changed. With it, only those changes are written. */
    base?: Data<K>;
    /** It was stored elsewhere first, so the limits on new entries do not apply. */
    isCopy?: boolean;
  };
}[Kind];

function getLiveData<K extends Kind>(
  record: RecordState | undefined
): Data<K> | undefined {
  return record?.data && !record.deletedAt
    ? (record.data as Data<K>)
    : undefined;
}

/** Unknown fields come from the stored copy alone, so a caller can neither add nor drop them. */
function stageWrite(edits: Edits, write: RecordWrite): void {
  const { kind, id, data, base } = write;
  const stored = edits.batch.read(write)?.data;
  const opened = base && omit(base as Fields, ['id']);
  const from = opened ?? stored;
  const parse = write.isCopy ? parseRecordCopy : parseRecord;

  edits.apply(write, {
    base: opened && { data: opened },
    mine: {
      // Through JSON, so that an undefined field equals a missing one.
      data:
        data &&
        toJson(withUnknownFields(kind, parse(kind, id, data, from), from))
    }
  });
}

/** One user's records on this device. Every write lands here first and is uploaded later. */
export class RecordStore {
  readonly summaries: SummaryIndex;
  readonly outbox: Outbox;
  readonly local: LocalValues;
  private readonly editor: RecordEditor;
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
    this.editor = new RecordEditor(database, now);
    this.outbox = new Outbox(database, this.editor);
    this.summaries = new SummaryIndex(database);
  }

  static async open(
    device: KeyValueStore,
    now: () => number,
    options?: OpenOptions
  ): Promise<RecordStore> {
    return new RecordStore(await LocalDatabase.open(device, options), now);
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
    const data = getLiveData<K>(this.database.read({ kind, id }));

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

  /** The deleted records that still have their content. */
  listDeleted<K extends Kind>(kind: K): (Entity<K> & { deletedAt: string })[] {
    return [...this.database.ids(kind)].flatMap(id => {
      const isLive = kind === SUMMARY_RULES.kind && this.summaries.get(id);
      const record = isLive ? undefined : this.database.read({ kind, id });

      return record?.data && record.deletedAt
        ? [{ ...(record.data as Entity<K>), id, deletedAt: record.deletedAt }]
        : [];
    });
  }

  /** Does nothing unless the record is deleted and has its content. */
  restore(kind: Kind, id: string): Promise<Undo> {
    return this.editor.edit('undo', edits => {
      const data = edits.batch.read({ kind, id })?.data;

      if (data) {
        edits.apply({ kind, id }, { mine: { data } });
      }
    });
  }

  /** Leaves only the id of each deleted record, here and on the server. */
  deleteForGood(kind: Kind, ids: readonly string[]): Promise<void> {
    return this.database.write('remove', batch => {
      const deletedAt = new Date(this.now()).toISOString();

      for (const id of ids) {
        if (batch.read({ kind, id })?.deletedAt) {
          editRecord(batch, { kind, id }, { data: null, deletedAt });
          this.outbox.dropConflicts(batch, { kind, id });
        }
      }
    });
  }

  /** The server drops its own copies by the same rule, so nothing is uploaded. */
  dropExpired(kind: Kind): Promise<void> {
    return this.database.write('pull', batch => {
      for (const { id } of this.listDeleted(kind)) {
        const record = batch.read({ kind, id });

        if (record && !record.dirty && findExpiry(kind, record) <= this.now()) {
          batch.put({ kind, id }, { ...record, data: null });
        }
      }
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
  async update<K extends Kind>(
    kind: K,
    id: string,
    change: (data: Data<K>) => Data<K>
  ): Promise<void> {
    await this.editor.edit('save', edits => {
      const data = getLiveData<K>(edits.batch.read({ kind, id }));

      if (data) {
        stageWrite(edits, { kind, id, data: change(data) } as RecordWrite);
      }
    });
  }

  remove(kind: Kind, id: string): Promise<Undo> {
    return this.saveMany([{ kind, id, data: null }]);
  }

  /** One batch, with one undo. If any record is invalid or clashes, nothing is written. */
  saveMany(
    writes: readonly RecordWrite[],
    cause: ChangeCause = writes.every(({ data }) => data === null)
      ? 'remove'
      : 'save'
  ): Promise<Undo> {
    return this.editor.edit(cause, edits =>
      writes.forEach(write => stageWrite(edits, write))
    );
  }
}
