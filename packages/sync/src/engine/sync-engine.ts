import { dequal } from 'dequal';
import type { ApiClient } from '../client/api-client';
import { RefusedError, UnreachableError } from '../client/errors';
import {
  MAX_OPERATIONS,
  syncResponseSchema,
  type Operation,
  type SyncResponse
} from '../protocol/messages';
import type { LocalDatabase } from '../store/local-database';
import type { RecordStore } from '../store/record-store';
import { KEY, type SyncPosition } from '../store/store-format';
import { readPosition } from '../store/sync-position';
import { queueLostVersions, takeChanges } from './pull';
import { settleOperation, takeOperations } from './push';

export interface SyncProgress {
  downloaded: number;
  remaining: number;
}

interface SyncEngineOptions {
  store: RecordStore;
  api: Pick<ApiClient, 'call'>;
  newId: () => string;
  onProgress?: (progress: SyncProgress) => void;
}

/** A full page on a weak signal needs longer than an ordinary call. */
const SYNC_TIMEOUT_MS = 90_000;

export class SyncEngine {
  private readonly database: LocalDatabase;
  private running: Promise<void> | undefined;
  private isAskedAgain = false;
  private batchSize = MAX_OPERATIONS;

  constructor(private readonly options: SyncEngineOptions) {
    this.database = options.store.database;
  }

  /** False until this device has had the account's whole history. */
  get isRestored(): boolean {
    return readPosition(this.database).isRestored;
  }

  /** Pushes and pulls until nothing is left. A call during a run joins it and adds a round. */
  run(): Promise<void> {
    this.isAskedAgain = true;

    return (this.running ??= this.runRounds());
  }

  private async runRounds(): Promise<void> {
    let downloaded = 0;

    try {
      while (this.isAskedAgain) {
        this.isAskedAgain = false;

        const { hasMore, changes, remaining } = await this.round();

        this.isAskedAgain ||= hasMore || this.hasSendable();
        downloaded += changes;
        this.options.onProgress?.({ downloaded, remaining });
      }
    } finally {
      this.running = undefined;
    }
  }

  private hasSendable(): boolean {
    for (const { problem } of this.database.queue.values()) {
      if (!problem) {
        return true;
      }
    }

    return false;
  }

  private async round(): Promise<{
    hasMore: boolean;
    changes: number;
    remaining: number;
  }> {
    const { database, options } = this;
    const operations = await database.write('pull', batch =>
      takeOperations(
        batch,
        database.queue.values(),
        this.batchSize,
        options.newId()
      )
    );
    const position = readPosition(database);
    const response = await this.exchange(position, operations);

    if (!response) {
      return { hasMore: true, changes: 0, remaining: 0 };
    }

    await this.absorb(position, operations, response);

    return {
      hasMore: response.floor !== undefined || response.remaining > 0,
      changes: response.changes.length,
      remaining: response.remaining
    };
  }

  /** Undefined when the request was refused whole: halving the batch then finds the record to park. */
  private async exchange(
    { epoch, cursor }: SyncPosition,
    operations: Operation[]
  ): Promise<SyncResponse | undefined> {
    try {
      const response = await this.options.api.call({
        method: 'POST',
        path: '/sync',
        body: { epoch, cursor, operations },
        answer: syncResponseSchema,
        timeoutMs: SYNC_TIMEOUT_MS
      });

      if (
        response.floor === undefined &&
        response.results.length !== operations.length
      ) {
        throw new UnreachableError();
      }

      this.batchSize = Math.min(MAX_OPERATIONS, this.batchSize * 2);

      return response;
    } catch (error) {
      const [first] = operations;

      // A smaller batch is also what gets through a weak signal.
      if (first) {
        this.batchSize = Math.ceil(
          Math.min(this.batchSize, Math.max(2, operations.length)) / 2
        );
      }

      if (!(error instanceof RefusedError) || !first) {
        throw error;
      }

      if (operations.length === 1) {
        const { code, message } = error;

        await this.database.write('pull', batch =>
          settleOperation(batch, first, { outcome: 'rejected', code, message })
        );
      }

      return undefined;
    }
  }

  private absorb(
    asked: SyncPosition,
    operations: Operation[],
    response: SyncResponse
  ): Promise<void> {
    const { epoch, floor, results, changes, cursor, remaining } = response;

    return this.database.write(asked.isRestored ? 'pull' : 'restore', batch => {
      if (floor !== undefined) {
        queueLostVersions(batch, this.database, floor);
        batch.setValue(KEY.position, {
          epoch,
          cursor: 0,
          isRestored: false
        } satisfies SyncPosition);

        return;
      }

      const position = readPosition(this.database);

      // No rev may be on the device without the epoch that gives it meaning.
      if (position.epoch === null) {
        batch.setValue(KEY.position, { ...position, epoch });
      }

      results.forEach((result, at) => {
        const operation = operations[at];

        if (operation) {
          settleOperation(batch, operation, result);
        }
      });
      takeChanges(batch, changes);

      const reached = {
        epoch,
        cursor,
        isRestored: position.isRestored || remaining === 0
      };

      // The cursor goes last, and not at all if the user rewound it during the request.
      if (position.cursor === asked.cursor && !dequal(position, reached)) {
        batch.setValue(KEY.position, reached);
      }
    });
  }
}
