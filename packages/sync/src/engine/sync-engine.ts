import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import type { ApiClient } from '../client/api-client';
import { RefusedError, UnreachableError } from '../client/errors';
import {
  MAX_OPERATIONS,
  syncResponseSchema,
  type Operation,
  type SyncRequest,
  type SyncResponse
} from '../protocol/messages';
import type { LocalDatabase } from '../store/local-database';
import type { RecordStore } from '../store/record-store';
import type { SyncPosition } from '../store/store-format';
import { readPosition } from '../store/sync-position';
import { listSendable, takeOperations } from './push';
import { ReadAhead } from './read-ahead';
import { settleOperation } from './settle-operation';
import { advancePosition, storeAnswer, type Exchange } from './store-answer';

export interface SyncProgress {
  downloaded: number;
  remaining: number;
}

interface SyncEngineOptions {
  store: RecordStore;
  api: Pick<ApiClient, 'call'>;
  newId: () => string;
  onProgress?: (progress: SyncProgress) => void;
  /** Lets a request leave before the device turns to other work. */
  pause?: () => Promise<unknown>;
}

/** A full page on a weak signal needs longer than an ordinary call. */
const SYNC_TIMEOUT_MS = 90_000;

const nextTurn = () => new Promise(resolve => setTimeout(resolve, 0));

export class SyncEngine {
  private readonly database: LocalDatabase;
  private running: Promise<void> | undefined;
  private isAskedAgain = false;
  private batchSize = MAX_OPERATIONS;
  private downloaded = 0;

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
    this.downloaded = 0;

    try {
      while (this.isAskedAgain) {
        this.isAskedAgain = false;

        const pages = new ReadAhead(request => this.send(request));
        const isComplete = await this.round(pages).finally(() => pages.ended);

        this.isAskedAgain ||=
          !isComplete || !listSendable(this.database).next().done;
      }
    } finally {
      this.running = undefined;
    }
  }

  /**
   * One batch is on its way at a time. Meanwhile the device stores the last answer and prepares
   * the next batch. False when the server's answer means starting over.
   */
  private async round(pages: ReadAhead): Promise<boolean> {
    const { pause = nextTurn } = this.options;
    // An older server would strip what it does not know, so nothing goes to an untried one.
    let operations =
      readPosition(this.database).format === RECORD_FORMAT
        ? await this.takeBatch([])
        : [];
    let asked = readPosition(this.database);
    let last: Exchange | undefined;

    do {
      const sent = operations;
      const answer = this.exchange(pages, asked, sent);
      const ended = answer.catch(() => undefined);
      const nextBatch = Promise.race([pause(), ended])
        .then(() => this.absorb(last))
        .then(() => this.takeBatch(sent));

      // Neither may outlive the run when the other fails.
      operations = await nextBatch.finally(() => ended);

      const response = await answer;

      if (!response) {
        return false;
      }

      last = { asked, operations: sent, response };
      asked = advancePosition(asked, response);
    } while (
      last.response.floor === undefined &&
      (operations.length > 0 || last.response.remaining > 0)
    );

    await this.absorb(last);

    return last.response.floor === undefined;
  }

  private takeBatch(onItsWay: readonly Operation[]): Promise<Operation[]> {
    const { database, options } = this;

    return database.write('pull', batch =>
      takeOperations(
        batch,
        listSendable(database, onItsWay),
        this.batchSize,
        options.newId()
      )
    );
  }

  private send(body: SyncRequest): Promise<SyncResponse> {
    return this.options.api.call({
      method: 'POST',
      path: '/sync',
      body,
      answer: syncResponseSchema,
      timeoutMs: SYNC_TIMEOUT_MS
    });
  }

  /** Undefined when the request was refused whole: halving the batch then finds the record to park. */
  private async exchange(
    pages: ReadAhead,
    { epoch, cursor }: SyncPosition,
    operations: Operation[]
  ): Promise<SyncResponse | undefined> {
    try {
      const response = await pages.send({
        format: RECORD_FORMAT,
        epoch,
        cursor,
        operations
      });

      if (response.format !== RECORD_FORMAT) {
        throw new UnreachableError('server_outdated');
      }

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

  private async absorb(exchange: Exchange | undefined): Promise<void> {
    if (exchange) {
      const { changes, remaining } = exchange.response;

      await storeAnswer(this.database, exchange);
      this.downloaded += changes.length;
      this.options.onProgress?.({ downloaded: this.downloaded, remaining });
    }
  }
}
