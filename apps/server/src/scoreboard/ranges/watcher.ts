import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RangeContext } from './range-feed';
import { RangeWatch } from './range-watch';
import {
  LEASE_MS,
  leaseRanges,
  releaseRanges,
  selectRanges
} from './ranges.repository';

const BUSY_TICK_MS = 250;
const IDLE_TICK_MS = 1000;

/** Watches each followed range whose lease this process holds, and takes over those of one that died. */
export function startWatcher(context: RangeContext) {
  const { db, log, providerId, settings } = context;
  const owner = randomUUID();
  const watches = new Map<string, RangeWatch>();
  const steps = new Map<string, Promise<unknown>>();
  const report = (error: unknown) =>
    log.error({ err: error }, 'watching a range failed');
  let pause = new AbortController();
  let leasedAt = -Infinity;
  let isStopped = false;

  async function listOwnRanges() {
    let rows = await selectRanges(db, providerId);

    if (
      rows.some(({ isFree }) => isFree) ||
      (watches.size > 0 && performance.now() - leasedAt > LEASE_MS / 3)
    ) {
      leasedAt = performance.now();
      await leaseRanges(db, providerId, owner);
      rows = await selectRanges(db, providerId);
    }

    return rows.filter(row => row.owner === owner);
  }

  async function tick(): Promise<void> {
    const rows = await listOwnRanges();

    for (const [key, watch] of watches) {
      if (!rows.some(row => row.key === key)) {
        watch.feed.close();
        watches.delete(key);
      }
    }

    // Not awaited, so that a slow range holds up no other.
    for (const row of rows.filter(({ key }) => !steps.has(key))) {
      const watch = watches.get(row.key) ?? new RangeWatch(context, row);

      watches.set(row.key, watch);
      steps.set(
        row.key,
        watch
          .step(row)
          .catch(report)
          .finally(() => steps.delete(row.key))
      );
    }
  }

  async function run(): Promise<void> {
    // The embedded database has one process, so any lease in it is a dead one's.
    if (!settings.databaseUrl) {
      await releaseRanges(db, providerId).catch(report);
    }

    while (!isStopped) {
      const { signal } = (pause = new AbortController());

      await tick().catch(report);
      await sleep(watches.size > 0 ? BUSY_TICK_MS : IDLE_TICK_MS, undefined, {
        signal,
        ref: false
      }).catch(() => undefined);
    }
  }

  const running = run();

  return {
    findLanes: (key: string) => watches.get(key)?.feed.lanes,

    /** Spares the first follower the wait for an idle tick. */
    wake(): void {
      if (watches.size === 0) {
        pause.abort();
      }
    },

    async stop(): Promise<void> {
      isStopped = true;
      pause.abort();
      await running;
      watches.forEach(({ feed }) => feed.close());
      await Promise.all(steps.values());
      await Promise.all(
        [...watches].map(([key, watch]) => watch.deliver(key).catch(report))
      );
      await releaseRanges(db, providerId, owner).catch(report);
    }
  };
}
