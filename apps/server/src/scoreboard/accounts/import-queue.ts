import { DAY_MS } from '@shooting/domain/dates/plain-date';
import {
  InvalidRecordError,
  parseRecord
} from '@shooting/domain/schemas/kinds';
import { createSession } from '@shooting/domain/import/card-session';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import type { Settings } from '@shooting/domain/schemas/settings.schema';
import { QUIET_MS } from '@shooting/domain/scoreboard/review';
import type { Shot } from '@shooting/domain/sessions/shot';
import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import {
  selectQueued,
  selectRetries,
  type Attempt
} from './exercises.repository';
import { selectGearUses } from '../gear-history';
import { toCard } from './exercise-card';
import { ProviderError } from '../provider';
import { RenewalError } from './provider-access';
import { saveBatch, type Fetched } from './save-batch';
import { getBackoffMs, SCHEDULE } from '../schedule';
import type { QueuedExercise } from '../scoreboard.table';
import type { SyncRun } from './sync-run';

/** Fetched side by side and saved in one transaction. */
export const BATCH_SIZE = 8;

const SETTLED: Attempt = {
  retryAt: null,
  attempts: 0,
  problem: null,
  failedAt: null
};

/** An exercise is given up only once others have come in since it began to fail. Until then it may be an outage. */
function tryAgain(
  { context, link }: SyncRun,
  exercise: QueuedExercise,
  problem: Attempt['problem']
): Attempt {
  const now = context.now();
  const attempts = exercise.attempts + 1;
  const failedAt = exercise.failedAt ?? new Date(now);
  const mayBeOutage =
    (problem === 'unreachable' || problem === 'unreadable') &&
    !link.history.some(
      ({ at, added }) =>
        added > 0 && Date.parse(at) > failedAt.getTime() + SCHEDULE.leaseMs
    );

  return {
    problem,
    attempts,
    failedAt,
    retryAt:
      mayBeOutage || attempts < SCHEDULE.maxAttempts
        ? new Date(now + getBackoffMs(attempts))
        : null
  };
}

/** Looks again where the list would not show the rest arriving. */
function planNextAttempt(
  run: SyncRun,
  exercise: QueuedExercise,
  shots: readonly Shot[]
): Attempt {
  const now = run.context.now();
  const scored = shots.filter(({ isWarmup }) => !isWarmup).length;
  const quietMs = now - (shots.at(-1)?.firedAt ?? 0);
  const isSighting = scored === 0 && quietMs < QUIET_MS && quietMs > -DAY_MS;

  if (isSighting) {
    return { ...SETTLED, retryAt: new Date(now) };
  }

  return scored < (exercise.listing.scoredShots ?? 0)
    ? tryAgain(run, exercise, null)
    : SETTLED;
}

/** A fault of one exercise is its result. Any other is thrown, and the exercise stays queued. */
async function fetchExercise(
  run: SyncRun,
  exercise: QueuedExercise,
  settings: Settings
): Promise<Fetched> {
  const { context, link, read } = run;
  const { provider } = context;
  const { listing } = exercise;

  try {
    const shots = await read(reader => provider.fetchShots(reader, listing));

    if (shots.length === 0) {
      const problem = listing.scoredShots ? 'unreadable' : 'empty';

      return { listing, attempt: tryAgain(run, exercise, problem) };
    }

    const card = toCard(link.provider, exercise, shots);

    // Checked here, so that one impossible card never stops its batch.
    parseRecord(
      'sessions',
      importedSessionId(link.userId, link.provider, listing.externalId),
      createSession([card], settings)
    );

    return { listing, card, attempt: planNextAttempt(run, exercise, shots) };
  } catch (error) {
    const isOwnFault =
      error instanceof InvalidRecordError ||
      (error instanceof ProviderError &&
        !(error instanceof RenewalError) &&
        !error.retryAfterMs);

    if (!isOwnFault) {
      throw error;
    }

    const isUnreachable =
      error instanceof ProviderError && error.problem === 'unreachable';

    return {
      listing,
      attempt: tryAgain(
        run,
        exercise,
        isUnreachable ? 'unreachable' : 'unreadable'
      )
    };
  }
}

function isNewlyUnreachable({ attempt }: Fetched): boolean {
  return attempt.problem === 'unreachable' && attempt.attempts === 1;
}

/** Fetches the shots of new and changed exercises, then of some that failed. True when the queue is empty. */
export async function importQueue(
  run: SyncRun,
  settings: Settings
): Promise<boolean> {
  const { db, now } = run.context;
  const { link } = run;
  let gearUses: GearUse[] | undefined;

  async function importBatch(batch: QueuedExercise[]): Promise<Fetched[]> {
    const results = await Promise.allSettled(
      batch.map(exercise => fetchExercise(run, exercise, settings))
    );
    const fetched = results.flatMap(result =>
      result.status === 'fulfilled' ? result.value : []
    );
    const failure = results.find(result => result.status === 'rejected');

    await saveBatch(
      run,
      fetched,
      (gearUses ??= await selectGearUses(db, link.userId))
    );

    if (failure) {
      throw failure.reason;
    }

    return fetched;
  }

  // Chosen first, so that what fails in this turn is not tried twice in it.
  const retries = await selectRetries(
    db,
    link,
    run.isRequested ? undefined : now()
  );
  let batch = await selectQueued(db, link, BATCH_SIZE);

  for (let isFirst = true; batch.length > 0; isFirst = false) {
    const fetched = await importBatch(batch);

    // One failing exercise among good ones is that exercise's fault.
    if (
      (isFirst || batch.length === BATCH_SIZE) &&
      fetched.every(isNewlyUnreachable)
    ) {
      throw new ProviderError('unreachable', 'No shots could be fetched.');
    }

    batch = await selectQueued(db, link, BATCH_SIZE);

    if (batch.length > 0 && run.isOver()) {
      return false;
    }
  }

  // Retries go on only while they help, so broken exercises cost one batch a turn at most.
  while (retries.length > 0) {
    const fetched = await importBatch(retries.splice(0, BATCH_SIZE));

    if (!fetched.some(({ card }) => card)) {
      break;
    }

    if (run.isOver()) {
      return retries.length === 0;
    }
  }

  return true;
}
