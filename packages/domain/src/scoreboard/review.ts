import { sumBy } from 'es-toolkit/math';
import { DAY_MS } from '../dates/plain-date';
import { getSessionDiscipline } from '../disciplines/catalogue';
import { groupBy } from '../group-by';
import type { IsDismissed } from '../schemas/dismissal.schema';
import type { SessionSummary } from '../sessions/session-summary';
import { findDuplicates, type Duplicate } from './duplicates';

/** After this long with no shot, a training is over. */
export const QUIET_MS = 30 * 60_000;

const SIGHTERS_OFFER_MS = 30 * DAY_MS;

/** A question that only the user can answer. */
export type ReviewItem =
  | {
      kind: 'discipline';
      exerciseName: string | undefined;
      sessions: SessionSummary[];
    }
  | { kind: 'sighters'; session: SessionSummary }
  | { kind: 'removed'; session: SessionSummary }
  | ({ kind: 'duplicate' } & Duplicate);

/** At least a series of sighters and nothing scored. Fewer is an abandoned start. */
export function isSightersOnly(session: SessionSummary): boolean {
  return (
    session.source === 'scoreboard' &&
    session.scoredShots === 0 &&
    session.warmupShots >=
      (getSessionDiscipline(session)?.shotsPerSeries ?? Infinity)
  );
}

/** In sessions, as a link's history counts them. */
export function countToReview(items: readonly ReviewItem[]): number {
  return sumBy(items, item =>
    item.kind === 'discipline' ? item.sessions.length : 1
  );
}

/** One question for each unknown exercise name, however many sessions carry it. */
export function listDisciplineQuestions(sessions: readonly SessionSummary[]) {
  return groupBy(
    sessions.filter(({ disciplineCode }) => disciplineCode === null),
    session => session.exerciseName || session.id
  ).map(named => ({
    kind: 'discipline' as const,
    exerciseName: named[0]?.exerciseName || undefined,
    sessions: named
  }));
}

function listMergeQuestions(
  sessions: readonly SessionSummary[],
  isDismissed: IsDismissed
) {
  return findDuplicates(sessions, ({ kept, extra }) =>
    isDismissed('merge', kept.id, extra.id)
  ).map(pair => ({ kind: 'duplicate' as const, ...pair }));
}

function listSighterQuestions(
  sessions: readonly SessionSummary[],
  isDismissed: IsDismissed
) {
  return sessions
    .filter(
      session =>
        isSightersOnly(session) && !isDismissed('score-sighters', session.id)
    )
    .map(session => ({ kind: 'sighters' as const, session }));
}

function listRemovalQuestions(
  sessions: readonly SessionSummary[],
  isDismissed: IsDismissed
) {
  return sessions
    .filter(
      session =>
        session.isRemovedAtProvider &&
        !isDismissed('delete-removed', session.id)
    )
    .map(session => ({ kind: 'removed' as const, session }));
}

/** Every open question. Sighters are asked about only for a recent training that is over. */
export function listReviewItems(
  sessions: readonly SessionSummary[],
  isDismissed: IsDismissed,
  now: number
): ReviewItem[] {
  const recent = sessions.filter(
    ({ shotAt, lastShotAt }) =>
      now - shotAt < SIGHTERS_OFFER_MS && now - (lastShotAt ?? 0) >= QUIET_MS
  );

  return [
    ...listDisciplineQuestions(sessions),
    ...listMergeQuestions(sessions, isDismissed),
    ...listRemovalQuestions(sessions, isDismissed),
    ...listSighterQuestions(recent, isDismissed)
  ];
}

export function listSessionQuestions(
  session: SessionSummary,
  sessions: readonly SessionSummary[],
  isDismissed: IsDismissed
): ReviewItem[] {
  const isThis = ({ id }: SessionSummary) => id === session.id;
  const sameDay = sessions.filter(({ day }) => day === session.day);

  return [
    ...listDisciplineQuestions(sessions).filter(item =>
      item.sessions.some(isThis)
    ),
    ...listMergeQuestions(sameDay, isDismissed).filter(
      ({ kept, extra }) => isThis(kept) || isThis(extra)
    ),
    ...listRemovalQuestions([session], isDismissed),
    ...listSighterQuestions([session], isDismissed)
  ];
}
