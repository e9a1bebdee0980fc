import { recordKey, type RecordAddress } from '../protocol/messages';
import { stateOf } from '../protocol/record-state';
import { readPosition } from './sync-position';
import type { LocalDatabase, QueuedRecord } from './local-database';
import { editRecord } from './local-edit';
import { KEY, PREFIX, type Conflict } from './store-format';

export interface OutboxState {
  /** Not uploaded yet. Those with a `problem` were refused and wait for the user. */
  unsent: readonly QueuedRecord[];
  conflicts: readonly Conflict[];
}

/** What the server does not have, and the user's choices about it. */
export class Outbox {
  private snapshot: OutboxState | undefined;

  constructor(private readonly database: LocalDatabase) {
    this.subscribe(() => (this.snapshot = undefined));
  }

  /** The same object until something changes. */
  readonly state = (): OutboxState =>
    (this.snapshot ??= {
      unsent: [...this.database.queue.values()],
      conflicts: [...this.database.conflictKeys].flatMap(
        key => this.database.value<Conflict>(key) ?? []
      )
    });

  readonly subscribe = (listener: () => void): (() => void) =>
    this.database.commits.subscribe(({ isQueueChanged }) => {
      if (isQueueChanged) {
        listener();
      }
    });

  isUnsent(address: RecordAddress): boolean {
    return this.database.queue.has(recordKey(address));
  }

  /** Makes the version that lost a new edit on top of the server's. */
  restoreMine(conflict: Conflict): Promise<void> {
    return this.database.write('undo', batch => {
      editRecord(batch, conflict, stateOf(conflict.mine));
      batch.setValue(PREFIX.conflict + conflict.conflictId, undefined);
    });
  }

  keepServers({ conflictId }: Conflict): Promise<void> {
    return this.database.write('save', batch =>
      batch.setValue(PREFIX.conflict + conflictId, undefined)
    );
  }

  retryRefused(address: RecordAddress): Promise<void> {
    return this.database.write('save', batch => {
      const record = batch.read(address);

      if (record?.problem) {
        batch.mark(address, { ...record, problem: undefined });
      }
    });
  }

  /** Pulls skipped the record while it was dirty, so the next one starts over to find the server's copy. */
  discardRefused(address: RecordAddress): Promise<void> {
    return this.database.write('remove', batch => {
      if (batch.read(address)?.problem) {
        batch.setValue(KEY.position, {
          ...readPosition(this.database),
          cursor: 0,
          isRestored: false
        });
        batch.put(address, undefined);
      }
    });
  }
}
