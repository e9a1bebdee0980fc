import type { Commit } from '@shooting/sync/store/local-database';
import type { RecordStore } from '@shooting/sync/store/record-store';
import type { DeviceStore } from '@/platform/storage.types';

/** The local value that is set while the device's file may hold deleted content. */
const IS_DUE = 'store.compaction-due';

/** Has a phone rewrite its file after a record's content is deleted. */
export function createCompaction(store: RecordStore, { compact }: DeviceStore) {
  return {
    follow({ changed }: Commit): void {
      if (compact && changed.some(({ record }) => !record?.data)) {
        store.local.set(IS_DUE, true).catch(console.warn);
      }
    },
    async runIfDue(): Promise<void> {
      // A kill during the rewrite can spoil the file, so it waits until the server has every change.
      if (store.local.get(IS_DUE) && store.outbox.state().unsent.length === 0) {
        compact?.();
        await store.local.set(IS_DUE, undefined);
      }
    }
  };
}
