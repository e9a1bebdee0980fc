import type { Database } from '../database/database';
import {
  forgetVersions,
  queueExercises,
  queueFailed,
  selectVersions
} from './exercises.repository';
import { requestFullList, updateLink, withLinkLock } from './links.repository';
import { ProviderError, type ExercisePage } from './provider';
import { SCHEDULE } from './schedule';
import type { SyncRun } from './sync-run';

const MOST_EXERCISES = 100_000;

/** Queues what is new or changed on one page. A page with neither writes nothing. */
async function readPage(
  { context, link, read }: SyncRun,
  offset: number,
  seen: Set<string>
): Promise<ExercisePage> {
  const page = await read(reader =>
    context.provider.listExercises(reader, offset)
  );
  const unseen = page.exercises.filter(
    ({ externalId }) => !seen.has(externalId) && seen.add(externalId)
  );

  if (
    page.nextOffset !== null &&
    (unseen.length === 0 || offset > MOST_EXERCISES)
  ) {
    throw new ProviderError('unreadable', 'The list of exercises never ends.');
  }

  const versions = await selectVersions(context.db, link.userId, unseen);
  const changed = unseen.filter(
    ({ externalId, version }) => versions.get(externalId) !== version
  );

  if (changed.length > 0) {
    await withLinkLock(context, link, db =>
      queueExercises(db, link.userId, changed, link.fullListAt === null)
    );
  }

  return page;
}

/** Reads back past the last sync, because a range may upload a training days after it was shot. */
async function readRecent(run: SyncRun): Promise<void> {
  const { lastSyncAt, fullListAt } = run.link;
  const from =
    ((lastSyncAt ?? fullListAt)?.getTime() ?? run.context.now()) -
    SCHEDULE.lookBackMs;
  const seen = new Set<string>();

  for (let offset: number | null = 0; offset !== null;) {
    const { exercises, nextOffset }: ExercisePage = await readPage(
      run,
      offset,
      seen
    );
    const oldest =
      exercises.filter(({ startedAt }) => startedAt !== null).at(-1)
        ?.startedAt ?? from;

    offset = oldest < from ? null : nextOffset;
  }
}

async function readWhole(run: SyncRun, from: number): Promise<boolean> {
  const { context, link } = run;
  const seen = new Set<string>();
  let { nextOffset } = await readPage(run, from, seen);

  while (nextOffset !== null) {
    await updateLink(context.db, link, { listOffset: nextOffset });

    if (run.isOver()) {
      return false;
    }

    ({ nextOffset } = await readPage(run, nextOffset, seen));
  }

  await withLinkLock(context, link, async db => {
    await queueFailed(db, link.userId);
    await updateLink(db, link, {
      listOffset: null,
      fullListAt: new Date(context.now())
    });
  });

  return true;
}

/** Brings the queue up to date with the provider's list. False when part of it is left for the next turn. */
export async function readList(run: SyncRun): Promise<boolean> {
  const { db, now } = run.context;
  const { userId, fullListAt, listOffset } = run.link;
  const isFullDue =
    now() - (fullListAt?.getTime() ?? -Infinity) >= SCHEDULE.fullListEveryMs;
  const fullFrom = listOffset ?? (isFullDue ? 0 : null);

  if (fullFrom === 0) {
    await forgetVersions(db, userId, now() - SCHEDULE.lookBackMs);
  } else {
    await readRecent(run);
  }

  return fullFrom === null || readWhole(run, fullFrom);
}

/** Has the whole list read from its start, and every exercise's shots fetched again. */
export async function requestRecheck(
  db: Database,
  userId: string
): Promise<void> {
  await forgetVersions(db, userId);
  await requestFullList(db, userId);
}
