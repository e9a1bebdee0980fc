import type { ScoreboardSync } from '@shooting/api/scoreboard';
import { describeNoChange } from '../link-service';
import {
  leaseDueLink,
  leaseLink,
  LinkReplacedError,
  selectLink
} from '../links.repository';
import { requestRecheck } from './read-list';
import type { Link } from '../scoreboard.table';
import { syncLink } from './sync-link';
import type { AccountContext } from './sync-run';

const LOOK_EVERY_MS = 1000;
const MAX_WORKERS = 16;

/** Syncs links as they fall due, and any link on request. One user's turns never overlap in a process. */
export function startPoller(context: AccountContext) {
  const { db, log, now, providerId: provider, settings } = context;
  const workers = new Set<Promise<void>>();
  /** By user: the last turn in line, and the request that has not started yet. */
  const lastTurns = new Map<string, Promise<unknown>>();
  const waiting = new Map<string, Promise<ScoreboardSync>>();
  const wantingRecheck = new Set<string>();
  let pausedUntil = 0;
  let isStopped = false;

  function pause(pauseMs: number): void {
    pausedUntil = Math.max(pausedUntil, now() + pauseMs);
  }

  function inTurn<T>(userId: string, work: () => Promise<T>): Promise<T> {
    const result = Promise.resolve(lastTurns.get(userId)).then(work);
    const turn: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastTurns.get(userId) === turn && lastTurns.delete(userId));

    lastTurns.set(userId, turn);

    return result;
  }

  /** Undefined when the link was removed or replaced in the meantime. */
  async function sync(
    link: Link,
    isRequested: boolean,
    startedAt: number
  ): Promise<ScoreboardSync | undefined> {
    const isOver = () =>
      isStopped ||
      performance.now() - startedAt >= settings.scoreboardTurnMs ||
      (!isRequested && waiting.has(link.userId));

    try {
      return await syncLink({ context, link, isRequested, isOver }, pause);
    } catch (error) {
      if (error instanceof LinkReplacedError || !(await selectLink(db, link))) {
        return undefined;
      }

      throw error;
    }
  }

  async function work(): Promise<void> {
    while (!isStopped && now() >= pausedUntil) {
      const link = await leaseDueLink(context, provider);

      if (!link) {
        return;
      }

      addWorker();

      const isBehindRequest = lastTurns.has(link.userId);

      await inTurn(link.userId, async () => {
        const current = isBehindRequest ? await leaseLink(context, link) : link;

        return current && sync(current, false, performance.now());
      });
    }
  }

  function addWorker(): void {
    if (workers.size < MAX_WORKERS) {
      const worker: Promise<void> = work()
        .catch((error: unknown) =>
          log.error({ err: error }, 'a scoreboard poll failed')
        )
        .finally(() => workers.delete(worker));

      workers.add(worker);
    }
  }

  const timer = setInterval(addWorker, LOOK_EVERY_MS).unref();

  return {
    /** Asks the provider now, whatever the backoff. Requests that wait together share one turn. */
    async syncNow(userId: string, isFull = false): Promise<ScoreboardSync> {
      const key = { userId, provider };
      const askedAt = performance.now();
      const shared = waiting.get(userId);

      if (isFull) {
        wantingRecheck.add(userId);
      }

      if (shared) {
        return { ...(await shared), added: 0, updated: 0 };
      }

      const turn = inTurn(userId, async () => {
        waiting.delete(userId);

        // Within the turn, or the one before it would write over the list's place.
        if (wantingRecheck.delete(userId)) {
          await requestRecheck(db, key);
        }

        const link = await leaseLink(context, key);

        return (
          (link && (await sync(link, true, askedAt))) ??
          describeNoChange(await selectLink(db, key))
        );
      });

      waiting.set(userId, turn);

      return turn;
    },

    /** Ends every turn at its next batch. */
    async stop(): Promise<void> {
      isStopped = true;
      clearInterval(timer);
      await Promise.all([...workers, ...lastTurns.values()]);
    }
  };
}
