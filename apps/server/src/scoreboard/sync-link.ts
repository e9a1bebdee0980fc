import { QUIET_MS } from '@shooting/domain/scoreboard/review';
import type { ScoreboardSync } from '@shooting/sync/protocol/scoreboard';
import { readSettings } from '@shooting/sync/service/account-settings';
import { eq } from 'drizzle-orm';
import { users } from '../account/users.table';
import { recordsOf } from '../records/user-records';
import { importQueue } from './import-queue';
import { LinkReplacedError, updateLink } from './links.repository';
import { ProviderError } from './provider';
import { createAccess } from './provider-access';
import { readList } from './read-list';
import { backoffMs, SCHEDULE, withJitter } from './schedule';
import type { Link } from './scoreboard.table';
import type { SyncRun } from './sync-run';

type Turn = Omit<SyncRun, 'read'>;

/** True when nothing is left for another turn. */
async function exchange(turn: Turn): Promise<boolean> {
  const { context, link } = turn;
  const [user] = await context.db
    .select()
    .from(users)
    .where(eq(users.id, link.userId));

  if (!user) {
    throw new LinkReplacedError();
  }

  const settings = await readSettings(recordsOf(context, user));
  const run = { ...turn, read: createAccess(context, link, settings.timeZone) };
  const isListed = await readList(run);

  return (await importQueue(run, settings)) && isListed;
}

function afterSuccess({ context, link, counts }: Turn, isDone: boolean) {
  const now = context.now();
  const usualMs = context.settings.scoreboardPollMinutes * 60_000;
  const isTraining =
    counts.added + counts.updated > 0 ||
    now - Date.parse(link.history[0]?.at ?? '') < QUIET_MS;
  const delayMs = isTraining
    ? Math.min(usualMs, SCHEDULE.activePollMs)
    : usualMs;

  return {
    status: 'linked',
    problem: null,
    failures: 0,
    nextPollAt: new Date(isDone ? now + withJitter(delayMs, Math.random) : now),
    ...(isDone && { lastSyncAt: new Date(now) })
  } satisfies Partial<Link>;
}

/** A provider that is slow or absent leaves the status as it was. */
function afterFailure(
  { context, link }: Turn,
  { problem, retryAfterMs }: ProviderError
) {
  if (problem !== 'unreachable' && problem !== 'unreadable') {
    return {
      status: 'expired',
      problem,
      sealedTokens: null,
      nextPollAt: null
    } satisfies Partial<Link>;
  }

  const failures = link.failures + 1;

  return {
    status: problem === 'unreadable' ? 'error' : link.status,
    problem,
    failures,
    nextPollAt: new Date(
      context.now() +
        retryAfterMs +
        withJitter(backoffMs(failures), Math.random)
    )
  } satisfies Partial<Link>;
}

/** One turn for a link whose lease the caller holds. The provider is never called inside a transaction. */
export async function syncLink(
  start: Omit<Turn, 'counts'>,
  onFailure: (error: ProviderError) => void
): Promise<ScoreboardSync> {
  const turn = { ...start, counts: { added: 0, updated: 0 } };
  const outcome = await exchange(turn).catch((error: unknown) => {
    if (!(error instanceof ProviderError)) {
      throw error;
    }

    onFailure(error);

    return error;
  });
  const state =
    outcome instanceof ProviderError
      ? afterFailure(turn, outcome)
      : afterSuccess(turn, outcome);

  await updateLink(turn.context.db, turn.link, state);

  return {
    status: state.status,
    ...turn.counts,
    more: outcome === false,
    problem: state.problem
  };
}
