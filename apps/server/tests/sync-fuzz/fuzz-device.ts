import { ApiClient } from '@shooting/sync/client/api-client';
import {
  SignInEndedError,
  UnreachableError
} from '@shooting/sync/client/errors';
import type { Server } from '@shooting/sync/client/http';
import { SyncEngine } from '@shooting/sync/engine/sync-engine';
import type { Tokens } from '@shooting/sync/protocol/accounts';
import {
  createMemoryStore,
  StorageError,
  type Entry
} from '@shooting/sync/store/key-value-store';
import { RecordStore } from '@shooting/sync/store/record-store';

interface DeviceOptions {
  server: Server;
  signIn: () => Promise<Tokens>;
  now: () => number;
  newId: () => string;
  reorder: (entries: readonly Entry[]) => readonly Entry[];
}

/** The real store, client and engine, on a device that can die between any two writes. */
export class FuzzDevice {
  store!: RecordStore;
  /** How many more keys are written before the app is killed. */
  fuse = Infinity;
  isSyncing = false;
  signInsEnded = 0;
  private engine!: SyncEngine;
  private tokens?: Tokens;
  private isDead = true;
  private readonly disk = createMemoryStore();

  constructor(private readonly options: DeviceOptions) {}

  async startIfDead(): Promise<void> {
    if (!this.isDead) {
      return;
    }

    const { server, signIn, now, newId, reorder } = this.options;
    let isAlive = true;
    const spend = () => {
      if (isAlive && this.fuse-- <= 0) {
        isAlive = false;
        this.isDead = true;
      }

      if (!isAlive) {
        throw new StorageError('Killed.');
      }
    };

    this.isDead = false;
    this.fuse = Infinity;
    this.tokens ??= await signIn();
    this.store = await RecordStore.open(
      {
        ...this.disk,
        write: async entries => {
          for (const entry of reorder(entries)) {
            spend();
            void this.disk.write([entry]);
          }
        }
      },
      now
    );
    this.store.summaries.all();

    const keepTokens = async (tokens: Tokens) => {
      spend();
      this.tokens = tokens;
    };

    this.engine = new SyncEngine({
      store: this.store,
      newId,
      // A timer would make a seed play differently each time.
      pause: async () => undefined,
      api: new ApiClient({ server, tokens: this.tokens, keepTokens })
    });
  }

  /** False if the work was cut short by a kill, the network or the end of the sign-in. */
  async survives(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();

      return true;
    } catch (error) {
      if (error instanceof SignInEndedError && error.reason === 'expired') {
        this.signInsEnded += 1;
        this.tokens = undefined;
        this.isDead = true;
      } else if (!(
        error instanceof StorageError || error instanceof UnreachableError
      )) {
        throw error;
      }

      return false;
    }
  }

  async sync(): Promise<boolean> {
    await this.startIfDead();
    this.isSyncing = true;

    return this.survives(() => this.engine.run()).finally(
      () => (this.isSyncing = false)
    );
  }
}
