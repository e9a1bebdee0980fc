import { tidyJournals } from '@shooting/files/import/tidy-journals';
import type { ApiClient } from '@shooting/sync/client/api-client';
import { retryDelayMs } from '@shooting/sync/client/backoff';
import {
  SignInEndedError,
  UnreachableError
} from '@shooting/sync/client/errors';
import {
  SyncEngine,
  type SyncProgress
} from '@shooting/sync/engine/sync-engine';
import { StorageError } from '@shooting/sync/store/key-value-store';
import type { RecordStore } from '@shooting/sync/store/record-store';
import {
  focusManager,
  onlineManager,
  QueryObserver
} from '@tanstack/react-query';
import { debounce, once } from 'es-toolkit/function';
import { createStore } from 'zustand';
import type { DeviceStore } from '@/platform/storage.types';
import { createCompaction } from '@/store/compaction';
import { newId } from '@/store/new-id';
import { queryClient } from '@/store/query-client';
import { dropOrphanedDrafts } from '@/store/unsaved-work';

export interface SyncState {
  isSyncing: boolean;
  /** Why the last attempt failed. Another follows by itself. */
  failure: 'offline' | 'storage' | 'app_outdated' | 'server_outdated' | null;
  /** False until this device has had the account's whole history. */
  isRestored: boolean;
  /** Set while a download of several pages runs. */
  progress: SyncProgress | null;
  lastSyncAt: number | null;
}

/** How often an open app looks for what other devices and the scoreboard have added. */
const LOOK_EVERY_MS = 60_000;

/** An import writes in slices, and each starts a sync. */
const TIDY_AFTER_MS = 1000;

function toFailure(error: unknown): SyncState['failure'] {
  const code = error instanceof UnreachableError && error.code;

  if (code === 'app_outdated' || code === 'server_outdated') {
    return code;
  }

  return error instanceof StorageError ? 'storage' : 'offline';
}

/** Runs the engine on start, on returning to the app, on reconnecting and after a write. */
export function startSyncRunner(
  device: DeviceStore,
  store: RecordStore,
  api: ApiClient
) {
  const engine: SyncEngine = new SyncEngine({
    store,
    api,
    newId,
    onProgress: progress =>
      state.setState({
        failure: null,
        progress: progress.remaining > 0 ? progress : null,
        isRestored: engine.isRestored
      })
  });
  const state = createStore<SyncState>(() => ({
    isSyncing: true,
    failure: null,
    isRestored: engine.isRestored,
    progress: null,
    lastSyncAt: null
  }));
  const steps = new Set<() => Promise<unknown>>();
  const dropExpired = once(() =>
    store
      .dropExpired('sessions')
      .then(() => tidyJournals(store))
      .catch(console.warn)
  );
  const compaction = createCompaction(store, device);
  const tidyStore = debounce(() => {
    dropExpired()
      .then(() => store.summaries.pack())
      .then(() => dropOrphanedDrafts(store))
      .then(compaction.runIfDue)
      .catch(console.warn);
  }, TIDY_AFTER_MS);
  let isStopped = false;
  let latestAttempt: Promise<unknown> = Promise.resolve();

  async function attempt(): Promise<null> {
    state.setState({ isSyncing: true });
    tidyStore.cancel();

    try {
      // The engine's first write would load it at once, ahead of Home.
      await store.database.bulk.loaded;
      await engine.run();
      state.setState({ isSyncing: false, lastSyncAt: Date.now() });

      return null;
    } catch (error) {
      state.setState({
        isSyncing: false,
        failure: toFailure(error)
      });
      throw error;
    } finally {
      if (!isStopped) {
        tidyStore();
      }
    }
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: ['sync'],
    queryFn: () => (latestAttempt = attempt()),
    // With data in place, a refetch cuts a backoff short instead of waiting it out.
    initialData: null,
    gcTime: 0,
    refetchInterval: LOOK_EVERY_MS,
    retry: (_, error) => !(error instanceof SignInEndedError),
    retryDelay: (failures, error) => retryDelayMs(failures, error, Math.random)
  });

  /** Resolves when the attempt ends, however it went. */
  async function syncRecords(): Promise<void> {
    void observer.refetch();
    await latestAttempt.catch(() => undefined);
  }

  function retryAtOnce(isBack: boolean): void {
    if (isBack && state.getState().failure) {
      void syncRecords();
    }
  }

  const stops = [
    () => (isStopped = true),
    tidyStore.cancel,
    observer.subscribe(() => undefined),
    onlineManager.subscribe(retryAtOnce),
    focusManager.subscribe(retryAtOnce),
    store.subscribe(compaction.follow),
    store.subscribe(({ cause, isQueueChanged }) => {
      if (isQueueChanged && cause !== 'pull' && cause !== 'restore') {
        void syncRecords();
      }
    })
  ];

  return {
    state,
    syncRecords,
    /** What the Sync button and pull to refresh do. */
    async syncNow(): Promise<void> {
      await syncRecords();

      if (steps.size > 0 && !state.getState().failure) {
        await Promise.allSettled([...steps].map(step => step()));
        await syncRecords();
      }
    },
    /** Adds work on the server to `syncNow`, whose results the sync after it brings down. */
    addStep(step: () => Promise<unknown>): () => void {
      steps.add(step);

      return () => void steps.delete(step);
    },
    stop: () => stops.forEach(stop => stop())
  };
}

export type SyncRunner = ReturnType<typeof startSyncRunner>;
