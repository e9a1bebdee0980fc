import { groupBy } from '../group-by';
import type { SessionSummary } from '../sessions/session-summary';

export interface Duplicate {
  /** The better source: a cloud service before a range file, and either before the user's own entry. */
  kept: SessionSummary;
  extra: SessionSummary;
}

/** Among sources of one kind, the one with more detail. A typed session outranks a sheet's row. */
function getSourceRank(session: SessionSummary): number {
  return [
    session.via === 'provider',
    session.source === 'scoreboard',
    session.positionedShots > 0,
    session.lastShotAt !== null,
    session.cardSource === undefined
  ].reduce((rank, holds) => 2 * rank + Number(holds), 0);
}

/** One source never gives an exercise twice, so two alike from it are two exercises. */
function haveOneSource(a: SessionSummary, b: SessionSummary): boolean {
  return (
    a.cardSource === b.cardSource &&
    (a.source === 'scoreboard') === (b.source === 'scoreboard')
  );
}

/** Two sessions of one day as a pair, if they have the same discipline, length and total. */
export function findPair(
  a: SessionSummary,
  b: SessionSummary
): Duplicate | undefined {
  if (
    a.scoredShots !== b.scoredShots ||
    a.disciplineCode !== b.disciplineCode ||
    a.disciplineCode === null ||
    (a.total !== b.total && a.scoring === b.scoring) ||
    haveOneSource(a, b)
  ) {
    return undefined;
  }

  const kept =
    (getSourceRank(a) - getSourceRank(b) || (a.id < b.id ? 1 : -1)) > 0 ? a : b;
  const extra = kept === a ? b : a;
  // A card typed in whole rings still matches the scoreboard's decimal total.
  const total = kept.scoring === extra.scoring ? kept.total : kept.otherTotal;

  return total !== null && total === extra.total ? { kept, extra } : undefined;
}

/** No session is in two pairs. */
export function findDuplicates(
  sessions: readonly SessionSummary[],
  isDeclined: (pair: Duplicate) => boolean
): Duplicate[] {
  const paired = new Set<SessionSummary>();

  return groupBy(sessions, ({ day }) => day).flatMap(sameDay =>
    sameDay.flatMap((session, at) => {
      for (const other of sameDay.slice(0, at)) {
        const pair = !paired.has(other) && findPair(session, other);

        if (pair && !isDeclined(pair)) {
          paired.add(session).add(other);

          return pair;
        }
      }

      return [];
    })
  );
}
