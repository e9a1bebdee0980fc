import { groupBy } from '../group-by';
import { LIMITS } from '../limits';
import type { Session } from '../schemas/session.schema';
import { isCloudSession } from '../sessions/cloud-session';
import {
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';

export interface Duplicate {
  /** The better source: a cloud service before a range file, and either before the user's own entry. */
  kept: SessionSummary;
  extra: SessionSummary;
}

function rankOf(session: SessionSummary): number {
  return (
    Number(session.source === 'scoreboard') + Number(isCloudSession(session))
  );
}

/** Two sessions of one day as a pair, if they have the same discipline, length and total. */
export function pairOf(
  a: SessionSummary,
  b: SessionSummary
): Duplicate | undefined {
  if (
    a.scoredShots !== b.scoredShots ||
    a.disciplineCode !== b.disciplineCode ||
    a.disciplineCode === null ||
    rankOf(a) === rankOf(b)
  ) {
    return undefined;
  }

  const kept = rankOf(a) > rankOf(b) ? a : b;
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
        const pair = !paired.has(other) && pairOf(session, other);

        if (pair && !isDeclined(pair)) {
          paired.add(session).add(other);

          return pair;
        }
      }

      return [];
    })
  );
}

/** The scoreboard's shots, with all that only the user could know. */
export function mergeSessions(kept: Session, extra: Session): Session {
  const has = summariseSession('', kept);
  const typed = summariseSession('', extra);
  const raised = (own: number | undefined, missing: number) =>
    missing > 0 ? Math.min(LIMITS.shotsPerSession, (own ?? 0) + missing) : own;
  // The scoreboard's gear is mostly a default, so what the user picked outranks it.
  const ammo = (extra.ammoLotId ?? extra.ammoProfileId) ? extra : kept;
  const notes = [...new Set([kept.notes, extra.notes])].filter(Boolean);

  return {
    ...kept,
    firearmId: extra.firearmId ?? kept.firearmId,
    ammoLotId: ammo.ammoLotId,
    ammoProfileId: ammo.ammoProfileId,
    pricePerRound: ammo.pricePerRound,
    isMatch: extra.isMatch || kept.isMatch,
    notes: notes.join('\n\n') || undefined,
    unscoredRounds: raised(
      kept.unscoredRounds,
      typed.shotCount - has.shotCount
    ),
    extraWarmupRounds: raised(
      kept.extraWarmupRounds,
      typed.warmupShots - has.warmupShots
    )
  };
}
