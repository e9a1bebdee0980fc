import { chunk } from 'es-toolkit/array';
import type { Database } from '../../database/database';
import {
  forgetVersions,
  queueExercises,
  queueFailed,
  ROWS_PER_STATEMENT,
  selectVersions
} from './exercises.repository';
import { requestFullList, updateLink, withLinkLock } from '../links.repository';
import { ProviderError, type ExercisePage } from '../provider';
import { SCHEDULE } from '../schedule';
import type { LinkKey } from '../scoreboard.table';
import { pointOutRemoved, type Listed } from './removed-exercises';
import type { SyncRun } from './sync-run';

const MAX_EXERCISES = 100_000;

/** Queues what is new or changed on one page. A page with neither writes nothing. */
async function readPage(
  run: SyncRun,
  offset: number,
  seen: Listed,
  since?: number
): Promise<ExercisePage> {
  const { context, link, read } = run;
  const page = await read(reader =>
    context.provider.listExercises(reader, offset, since)
  );
  const unseen = page.exercises.filter(
    ({ externalId, startedAt }) =>
      !seen.has(externalId) && seen.set(externalId, startedAt)
  );

  if (
    page.nextOffset !== null &&
    (unseen.length === 0 || offset > MAX_EXERCISES)
  ) {
    throw new ProviderError('unreadable', 'The list of exercises never ends.');
  }

  for (const listed of chunk(unseen, ROWS_PER_STATEMENT)) {
    const versions = await selectVersions(context.db, link, listed);
    const changed = listed.filter(
      ({ externalId, version }) => versions.get(externalId) !== version
    );

    if (changed.length > 0) {
      await withLinkLock(context, link, db =>
        queueExercises(db, link, changed, link.fullListAt === null)
      );
    }
  }

  run.isListCutOff ||= page.isCutOff;

  return page;
}

/** Reads back past the last sync, because a range may upload a training days after it was shot. */
async function readRecent(run: SyncRun): Promise<void> {
  const { lastSyncAt, fullListAt } = run.link;
  const from =
    ((lastSyncAt ?? fullListAt)?.getTime() ?? run.context.now()) -
    SCHEDULE.lookBackMs;
  const seen: Listed = new Map();

  for (let offset: number | null = 0; offset !== null;) {
    const { exercises, nextOffset }: ExercisePage = await readPage(
      run,
      offset,
      seen,
      from
    );
    const oldest =
      exercises.filter(({ startedAt }) => startedAt !== null).at(-1)
        ?.startedAt ?? from;

    offset = oldest < from ? null : nextOffset;

    if (offset === null) {
      await pointOutRemoved(run, seen, {
        isFromStart: true,
        isToEnd: nextOffset === null
      });
    }
  }
}

async function readWhole(run: SyncRun, from: number): Promise<boolean> {
  const { context, link } = run;
  const seen: Listed = new Map();
  let { nextOffset } = await readPage(run, from, seen);

  while (nextOffset !== null) {
    await updateLink(context.db, link, { listOffset: nextOffset });

    if (run.isOver()) {
      await pointOutRemoved(run, seen, {
        isFromStart: from === 0,
        isToEnd: false
      });

      return false;
    }

    ({ nextOffset } = await readPage(run, nextOffset, seen));
  }

  await pointOutRemoved(run, seen, { isFromStart: from === 0, isToEnd: true });
  await withLinkLock(context, link, async db => {
    await queueFailed(db, link);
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
  const { fullListAt, listOffset } = run.link;
  const isFullDue =
    now() - (fullListAt?.getTime() ?? -Infinity) >= SCHEDULE.fullListEveryMs;
  const fullFrom = listOffset ?? (isFullDue ? 0 : null);

  if (fullFrom === 0) {
    await forgetVersions(db, run.link, now() - SCHEDULE.lookBackMs);
  } else {
    await readRecent(run);
  }

  return fullFrom === null || readWhole(run, fullFrom);
}

/** Has the whole list read from its start, and every exercise's shots fetched again. */
export async function requestRecheck(
  db: Database,
  link: LinkKey
): Promise<void> {
  await forgetVersions(db, link);
  await requestFullList(db, link);
}
