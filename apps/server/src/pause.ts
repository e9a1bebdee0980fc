import { setImmediate } from 'node:timers/promises';

const MAX_BUSY_MS = 1;

let resumedAt = 0;

/** Lets waiting requests run, once the thread has been busy for a moment. Cheap enough to call for each item of a list. */
export async function pauseIfBusy(): Promise<void> {
  if (performance.now() - resumedAt > MAX_BUSY_MS) {
    await setImmediate();
    resumedAt = performance.now();
  }
}
