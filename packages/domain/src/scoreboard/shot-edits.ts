import type { DisciplineCode } from '../disciplines/disciplines';
import type { Session } from '../schemas/session.schema';
import { packedShotCount, unpackShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';

type Edits = NonNullable<Session['edits']>;

/** Leaves out what is empty, so that an edit and its reverse give the original again. */
export function withEdits(session: Session, changes: Edits): Session {
  const { disciplineCode, flippedWarmups, setAside } = {
    ...session.edits,
    ...changes
  };
  const edits: Edits = {
    ...(disciplineCode && { disciplineCode }),
    ...(flippedWarmups?.length && { flippedWarmups }),
    ...(setAside?.length && { setAside })
  };

  return {
    ...session,
    edits: Object.keys(edits).length > 0 ? edits : undefined
  };
}

function placesWhere(
  session: Session,
  matches: (shot: Shot, place: number) => boolean
): number[] {
  return unpackShots(session.shots).flatMap((shot, place) =>
    matches(shot, place) ? place : []
  );
}

export function toggleWarmup(session: Session, place: number): Session {
  const { flippedWarmups = [], setAside = [] } = session.edits ?? {};

  return withEdits(session, {
    flippedWarmups: flippedWarmups.includes(place)
      ? flippedWarmups.filter(other => other !== place)
      : [...flippedWarmups, place].sort((a, b) => a - b),
    setAside: setAside.filter(other => other !== place)
  });
}

/** A lower count sets the last shots aside; a higher one adds unscored rounds. */
export function withShotCount(session: Session, count: number): Session {
  const flipped = new Set(session.edits?.flippedWarmups);
  const scored = placesWhere(
    session,
    (shot, place) => shot.isWarmup === flipped.has(place)
  );

  return {
    ...withEdits(session, { setAside: scored.slice(count) }),
    unscoredRounds: count > scored.length ? count - scored.length : undefined
  };
}

export function withSightersScored(session: Session): Session {
  return withEdits(session, {
    flippedWarmups: placesWhere(session, shot => shot.isWarmup)
  });
}

export function withDiscipline(
  session: Session,
  code: DisciplineCode
): Session {
  return withEdits(session, {
    disciplineCode: code === session.disciplineCode ? undefined : code
  });
}

/** Back to what the scoreboard sent. Where it named no discipline, the user's answer stays. */
export function withoutEdits(session: Session): Session {
  return withEdits(
    { ...session, edits: undefined, unscoredRounds: undefined },
    {
      disciplineCode: session.disciplineCode
        ? undefined
        : session.edits?.disciplineCode
    }
  );
}

function identityOf({ firedAt, xMm, yMm, value }: Shot): string {
  return firedAt === undefined ? [xMm, yMm, value].join() : String(firedAt);
}

/** Shots that arrive late take the place of the rounds that the user added for them. */
export function withRoundsFilledBy(
  session: Session,
  packedShots: string
): Session {
  if (!session.unscoredRounds) {
    return session;
  }

  const scoredIn = (shots: string) =>
    unpackShots(shots).filter(shot => !shot.isWarmup).length;
  const arrived = Math.max(0, scoredIn(packedShots) - scoredIn(session.shots));

  return {
    ...session,
    unscoredRounds: Math.max(0, session.unscoredRounds - arrived) || undefined
  };
}

/** Takes the shots, and keeps each edit on its own shot when an earlier one was inserted or removed. */
export function withLaterShots(edited: Session, packedShots: string): Session {
  const session = {
    ...withRoundsFilledBy(edited, packedShots),
    shots: packedShots
  };

  if (!session.edits) {
    return session;
  }

  const before = unpackShots(edited.shots).map(identityOf);
  const after = unpackShots(packedShots).map(identityOf);
  const move = (place: number) => {
    const identity = before[place] ?? '';

    if (after[place] === identity) {
      return place;
    }

    if (after.includes(identity)) {
      return after.indexOf(identity);
    }

    // A shot that was corrected in place keeps its edit; one that is gone loses it.
    return place < after.length && !before.includes(after[place] ?? '')
      ? place
      : [];
  };

  return withEdits(session, {
    flippedWarmups: session.edits.flippedWarmups?.flatMap(move),
    setAside: session.edits.setAside?.flatMap(move)
  });
}

/** True for a copy whose edits were made before the scoreboard's latest shots arrived. */
export function isEditedBefore(
  userCopy: Partial<Session>,
  { shots }: Pick<Session, 'shots'>
): boolean {
  return (
    refersToShots(userCopy) &&
    typeof userCopy.shots === 'string' &&
    packedShotCount(userCopy.shots) < packedShotCount(shots)
  );
}

/** True when the user's layer can be understood only beside the shots that they saw. */
export function refersToShots({
  edits,
  unscoredRounds
}: Partial<Session>): boolean {
  return Boolean(unscoredRounds || edits?.flippedWarmups || edits?.setAside);
}
