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

/** A card typed in whole rings still matches the scoreboard's decimal total. */
function looksTheSame(kept: SessionSummary, extra: SessionSummary): boolean {
  return (
    kept.disciplineCode !== null &&
    kept.disciplineCode === extra.disciplineCode &&
    kept.scoredShots === extra.scoredShots &&
    extra.total !== null &&
    extra.total ===
      (kept.scoring === extra.scoring ? kept.total : kept.otherTotal)
  );
}

/** Pairs with the same day, discipline, length and total. No session is in two pairs. */
export function findDuplicates(
  sessions: readonly SessionSummary[],
  isDeclined: (pair: Duplicate) => boolean
): Duplicate[] {
  const byDay = new Map<string, SessionSummary[]>();
  const paired = new Set<SessionSummary>();
  const pairs: Duplicate[] = [];

  for (const session of sessions) {
    const sameDay = byDay.get(session.day) ?? [];

    for (const other of sameDay) {
      const lead = rankOf(session) - rankOf(other);
      const pair =
        lead > 0
          ? { kept: session, extra: other }
          : { kept: other, extra: session };

      if (
        lead !== 0 &&
        !paired.has(other) &&
        looksTheSame(pair.kept, pair.extra) &&
        !isDeclined(pair)
      ) {
        pairs.push(pair);
        paired.add(session).add(other);
        break;
      }
    }

    sameDay.push(session);
    byDay.set(session.day, sameDay);
  }

  return pairs;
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
