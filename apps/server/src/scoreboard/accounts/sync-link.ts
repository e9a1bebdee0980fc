import { readSettings } from '@shooting/api/account-settings';
import type { LinkProblem, ScoreboardSync } from '@shooting/api/scoreboard';
import { QUIET_MS } from '@shooting/domain/scoreboard/review';
import { eq } from 'drizzle-orm';
import { users } from '../../account/users.table';
import { isAccountFull } from '../../records/storage-limits';
import { getUserRecords } from '../../records/user-records';
import { countExercises } from './exercises.repository';
import { importQueue } from './import-queue';
import { LinkReplacedError, updateLink } from '../links.repository';
import { keepProviderError, ProviderError } from '../provider';
import { createAccess } from './provider-access';
import { readList } from './read-list';
import { getBackoffMs, SCHEDULE, withJitter } from '../schedule';
import type { Link } from '../scoreboard.table';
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

  const settings = await readSettings(getUserRecords(context, user));
  const run: SyncRun = {
    ...turn,
    read: createAccess(context, link, settings.timeZone)
  };
  const isListed = await readList(run);
  const isImported = await importQueue(run, settings);

  if (run.isListCutOff) {
    throw new ProviderError(
      'unreadable',
      'The list goes on at another site, or never ends.'
    );
  }

  return isImported && isListed;
}

/** With a problem, the list was read but some exercises' shots are still missing. */
function planAfterSuccess(
  { context, link, counts }: Turn,
  isDone: boolean,
  problem: LinkProblem | null
) {
  const now = context.now();
  const usualMs = context.settings.scoreboardPollMinutes * 60_000;
  const isTraining =
    counts.added + counts.updated > 0 ||
    now - Date.parse(link.history[0]?.at ?? '') < QUIET_MS;
  const delayMs =
    isTraining || (problem && !link.problem)
      ? Math.min(usualMs, SCHEDULE.activePollMs)
      : usualMs;

  return {
    status: 'linked',
    problem,
    failures: 0,
    nextPollAt: new Date(isDone ? now + withJitter(delayMs, Math.random) : now),
    ...(isDone && { checkedAt: new Date(now) }),
    ...(isDone && !problem && { lastSyncAt: new Date(now) })
  } satisfies Partial<Link>;
}

/** A provider that is slow or absent leaves the status as it was. */
function planAfterFailure(
  { context, link }: Turn,
  { problem, retryAfterMs }: ProviderError
) {
  if (problem === 'refused') {
    return {
      status: 'expired',
      problem,
      sealedTokens: null,
      nextPollAt: null
    } satisfies Partial<Link>;
  }

  const failures = link.failures + 1;

  return {
    status: problem === 'unreachable' ? link.status : 'error',
    problem,
    failures,
    nextPollAt: new Date(
      context.now() +
        retryAfterMs +
        withJitter(getBackoffMs(failures), Math.random)
    )
  } satisfies Partial<Link>;
}

/** One turn for a link whose lease the caller holds. The provider is never called inside a transaction. */
export async function syncLink(
  start: Omit<Turn, 'counts'>,
  onPause: (pauseMs: number) => void
): Promise<ScoreboardSync> {
  const turn = { ...start, counts: { added: 0, updated: 0 } };
  const { context, link } = turn;
  const outcome = await exchange(turn).catch((error: unknown) =>
    // The exercises stay queued until there is room.
    isAccountFull(error)
      ? new ProviderError('account_full', error.message)
      : keepProviderError(error)
  );
  const hasFailed = outcome instanceof ProviderError;
  const { queued, failing, unreachable } = await countExercises(
    context.db,
    link
  );
  const shotsProblem = unreachable > 0 ? 'unreachable' : 'unreadable';
  const state = hasFailed
    ? planAfterFailure(turn, outcome)
    : planAfterSuccess(turn, outcome, failing > 0 ? shotsProblem : null);

  if (state.problem) {
    context.logFailure(
      hasFailed
        ? outcome
        : new ProviderError(
            shotsProblem,
            'The list answers, but some shots do not come.'
          )
    );
  }

  if (hasFailed) {
    onPause(outcome.retryAfterMs);
  }

  await updateLink(context.db, link, state);

  return {
    status: state.status,
    waiting: failing + (hasFailed ? queued : 0),
    ...turn.counts,
    more: outcome === false,
    problem: state.problem
  };
}
