import type { ChangeCause } from '@shooting/sync/store/local-database';
import type {
  RecordStore,
  RecordWrite
} from '@shooting/sync/store/record-store';

/** Awaited between batches, so that the screen can draw. It rejects to stop the work. */
export type Pause = (share: number) => Promise<void>;

export const BATCH_SIZE = 30;

export async function writeInBatches(
  store: RecordStore,
  writes: readonly RecordWrite[],
  cause: ChangeCause,
  pause?: Pause
): Promise<void> {
  for (let at = 0; at < writes.length; at += BATCH_SIZE) {
    await pause?.(at / writes.length);
    await store.saveMany(writes.slice(at, at + BATCH_SIZE), cause);
  }
}
