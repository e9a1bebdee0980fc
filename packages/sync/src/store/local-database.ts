import { SUMMARY_RULES } from '@shooting/domain/kind-rules';
import type { Kind } from '@shooting/domain/schemas/kinds';
import { recordKey, type RecordAddress } from '../protocol/messages';
import { Bulk } from './bulk';
import { groupKeys, listLeftovers, needsBulk } from './group-keys';
import {
  StorageError,
  type Entry,
  type KeyValueStore
} from './key-value-store';
import { Listeners } from './listeners';
import {
  isBulkKey,
  KEY,
  NewerStoreError,
  PREFIX,
  STALE_SUMMARY,
  STORE_FORMAT,
  type LocalRecord
} from './store-format';
import { upgradeStore } from './upgrade-store';

/** `restore` is the first download of an account's history onto this device. */
export type ChangeCause = 'save' | 'remove' | 'undo' | 'pull' | 'restore';

export interface Commit {
  cause: ChangeCause;
  /** The records whose content changed. */
  changed: (RecordAddress & { record: LocalRecord | undefined })[];
  /** The other keys that were written. */
  valueKeys: string[];
  isQueueChanged: boolean;
}

export interface QueuedRecord extends RecordAddress {
  isDeletion: boolean;
  problem?: string;
}

export interface Batch {
  /** Sees what this batch has put. */
  read(address: RecordAddress): LocalRecord | undefined;
  /** The characters that the device holds for a record, which no operation of it exceeds by much. */
  measure(address: RecordAddress): number;
  /** Undefined forgets the record. */
  put(address: RecordAddress, record: LocalRecord | undefined): void;
  /** For a change to the sync state alone. */
  mark(address: RecordAddress, record: LocalRecord): void;
  /** Undefined removes the key. */
  setValue(key: string, value: unknown): void;
}

export interface OpenOptions {
  /** Opens without the bulk where it can. The caller must then wait for that before it reads a summarised record. */
  defersBulk?: boolean;
}

/** Orders writes so that a kill between any two leaves a store that opens whole. */
export class LocalDatabase {
  readonly bulk: Bulk;
  readonly commits = new Listeners<Commit>();
  /** The dirty records, oldest first. */
  readonly queue = new Map<string, QueuedRecord>();
  readonly conflictKeys = new Set<string>();
  /** The records whose summary, or its stale mark, has a key of its own. */
  readonly looseSummaryIds = new Set<string>();
  private readonly idsByKind = new Map<Kind, Set<string>>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(private readonly device: KeyValueStore) {
    this.bulk = new Bulk(device);
  }

  static async open(
    device: KeyValueStore,
    { defersBulk = false }: OpenOptions = {}
  ): Promise<LocalDatabase> {
    const database = new LocalDatabase(device);
    const { bulk } = database;
    const format = database.value<number>(KEY.format);

    if (format !== undefined && format > STORE_FORMAT) {
      throw new NewerStoreError(
        'This data was saved by a newer version of the app.'
      );
    }

    if (!defersBulk || format !== STORE_FORMAT) {
      await bulk.load();
    }

    if (format === 1) {
      await upgradeStore(device);
    }

    const keys = groupKeys(device.keys());
    const upkeep = listLeftovers(device, keys, bulk.isLoaded)
      .map((key): Entry => [key, null])
      .concat(format === undefined ? [[KEY.format, String(STORE_FORMAT)]] : []);

    if (!bulk.isLoaded && (upkeep.length > 0 || needsBulk(device, keys))) {
      return LocalDatabase.open(device);
    }

    keys.records.forEach(({ kind, id }) => database.ids(kind).add(id));
    keys.queued.forEach(each => database.index(each, database.read(each)));
    keys.conflicts.forEach(key => database.conflictKeys.add(key));
    keys.looseSummaryIds.forEach(id => database.looseSummaryIds.add(id));

    if (upkeep.length > 0) {
      await device.write(upkeep);
    }

    return database;
  }

  /** Tombstones included. */
  ids(kind: Kind): Set<string> {
    const ids =
      this.idsByKind.get(kind) ??
      new Set(kind === SUMMARY_RULES.kind ? this.listSummarisedIds() : []);

    this.idsByKind.set(kind, ids);

    return ids;
  }

  /** Of every record, in kinds that this release does not know too. */
  listAddresses(): RecordAddress[] {
    return [...new Set([SUMMARY_RULES.kind, ...this.idsByKind.keys()])].flatMap(
      kind => [...this.ids(kind)].map(id => ({ kind, id }))
    );
  }

  listKeys(prefix: string): string[] {
    return this.device.keys().filter(key => key.startsWith(prefix));
  }

  readText(key: string): string | undefined {
    if (isBulkKey(key)) {
      this.bulk.assertLoaded();
    }

    return this.device.read(key);
  }

  value<T>(key: string): T | undefined {
    const text = this.readText(key);

    return text === undefined ? undefined : (JSON.parse(text) as T);
  }

  read(address: RecordAddress): LocalRecord | undefined {
    return this.value(PREFIX.record + recordKey(address));
  }

  /** Runs alone, after every earlier write, and resolves once the device holds the result. */
  write<T>(cause: ChangeCause, fill: (batch: Batch) => T): Promise<T> {
    const done = this.lastWrite
      .then(this.bulk.load)
      .then(() => this.commit(cause, fill));

    this.lastWrite = done.catch(() => undefined);

    return done;
  }

  private listSummarisedIds(): string[] {
    this.bulk.assertLoaded();

    return this.listKeys(PREFIX.summarised).map(key =>
      key.slice(PREFIX.summarised.length)
    );
  }

  private index(
    address: RecordAddress,
    record: LocalRecord | undefined
  ): boolean {
    const { kind, id } = address;

    this.ids(kind)[record ? 'add' : 'delete'](id);

    if (!record?.dirty) {
      return this.queue.delete(recordKey(address));
    }

    this.queue.set(recordKey(address), {
      kind,
      id,
      isDeletion: Boolean(record.deletedAt),
      problem: record.problem
    });

    return true;
  }

  private async commit<T>(
    cause: ChangeCause,
    fill: (batch: Batch) => T
  ): Promise<T> {
    const entries: Entry[] = [];
    const valueKeys: string[] = [];
    const touched = new Map<
      string,
      Commit['changed'][number] & { isChanged: boolean }
    >();

    const stage = (
      { kind, id }: RecordAddress,
      record: LocalRecord | undefined,
      isChanged: boolean
    ) => {
      const key = recordKey({ kind, id });
      const earlier = touched.get(key);
      const isQueued = earlier ? earlier.record?.dirty : this.queue.has(key);

      if (record?.dirty && !isQueued) {
        entries.push([PREFIX.queued + key, '1']);
      }

      if (isChanged && kind === SUMMARY_RULES.kind) {
        entries.push([PREFIX.summary + id, STALE_SUMMARY]);
        this.looseSummaryIds.add(id);
      }

      entries.push([
        PREFIX.record + key,
        record ? JSON.stringify(record) : null
      ]);

      if (isQueued && !record?.dirty) {
        entries.push([PREFIX.queued + key, null]);
      }

      touched.set(key, {
        kind,
        id,
        record,
        isChanged: isChanged || Boolean(earlier?.isChanged)
      });
    };

    const result = fill({
      read: address =>
        (touched.get(recordKey(address)) ?? { record: this.read(address) })
          .record,
      measure: address =>
        this.readText(PREFIX.record + recordKey(address))?.length ?? 0,
      put: (address, record) => stage(address, record, true),
      mark: (address, record) => stage(address, record, false),
      setValue(key, value) {
        valueKeys.push(key);
        entries.push([key, value === undefined ? null : JSON.stringify(value)]);
      }
    });

    if (entries.length === 0) {
      return result;
    }

    try {
      await this.device.write(entries);

      return result;
    } catch (error) {
      // Part of the batch may have been written.
      touched.forEach(entry => (entry.record = this.read(entry)));
      throw new StorageError('The device could not store the change.', {
        cause: error
      });
    } finally {
      let isQueueChanged = false;

      touched.forEach(
        entry =>
          (isQueueChanged = this.index(entry, entry.record) || isQueueChanged)
      );

      for (const key of valueKeys.filter(each =>
        each.startsWith(PREFIX.conflict)
      )) {
        this.conflictKeys[this.device.read(key) ? 'add' : 'delete'](key);
        isQueueChanged = true;
      }

      this.commits.emit({
        cause,
        changed: [...touched.values()].filter(entry => entry.isChanged),
        valueKeys,
        isQueueChanged
      });
    }
  }
}
