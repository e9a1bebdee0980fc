import type { Side } from '@shooting/domain/changes/merger';
import {
  type RecordState,
  recordKey,
  type RecordAddress
} from '../protocol/messages';
import { pickState } from '../protocol/record-state';
import { planRestore } from './merge-states';
import type { Edits, RecordEditor, Undo } from './record-editor';
import { readPosition } from './sync-position';
import type { Batch, LocalDatabase, QueuedRecord } from './local-database';
import { KEY, PREFIX, type Conflict } from './store-format';

export interface OutboxState {
  /** Not uploaded yet. Those with a `problem` were refused and wait for the user. */
  unsent: readonly QueuedRecord[];
  conflicts: readonly Conflict[];
}

/** What the server does not have, and the user's choices about it. */
export class Outbox {
  private snapshot: OutboxState | undefined;

  constructor(
    private readonly database: LocalDatabase,
    private readonly editor: RecordEditor
  ) {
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

  /** The record as it is, and as `restoreMine` would leave it. */
  previewRestore(conflict: Conflict): Record<Side, RecordState> {
    const theirs = pickState(this.database.read(conflict) ?? { data: null });

    return { theirs, mine: planRestore(conflict, theirs) };
  }

  /** Lays the losing copy's own changes over the server's, as a new edit. */
  restoreMine(conflict: Conflict): Promise<Undo> {
    return this.resolve(conflict, edits =>
      edits.apply(conflict, { mine: this.previewRestore(conflict).mine })
    );
  }

  keepServers(conflict: Conflict): Promise<Undo> {
    return this.resolve(conflict);
  }

  dropConflicts(batch: Batch, address: RecordAddress): void {
    for (const conflict of this.state().conflicts) {
      if (recordKey(conflict) === recordKey(address)) {
        batch.setValue(PREFIX.conflict + conflict.conflictId, undefined);
      }
    }
  }

  /** Only the first answer to a conflict counts. */
  private resolve(conflict: Conflict, write?: (edits: Edits) => void) {
    const key = PREFIX.conflict + conflict.conflictId;

    return this.editor.edit('undo', edits => {
      if (this.database.conflictKeys.has(key)) {
        write?.(edits);
        edits.removeValue(key, conflict);
      }
    });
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
