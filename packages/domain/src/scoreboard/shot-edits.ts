import { takeWhile } from 'es-toolkit/array/takeWhile';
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

/** The shots that are not warm-up once the user's flags apply, with those set aside. */
function scoredPlaces(session: Session): number[] {
  const flipped = new Set(session.edits?.flippedWarmups);

  return placesWhere(
    session,
    (shot, place) => shot.isWarmup === flipped.has(place)
  );
}

/** A lower count sets the last shots aside; a higher one adds unscored rounds. */
export function withShotCount(session: Session, count: number): Session {
  const scored = scoredPlaces(session);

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

/** Where the user counted the last sighter as scored, so are those that arrive straight after it. */
function withSightersContinued(before: Session, after: Session): Session {
  const flipped = after.edits?.flippedWarmups ?? [];
  const lastKnown = packedShotCount(before.shots) - 1;

  if (!before.edits?.flippedWarmups?.includes(lastKnown)) {
    return after;
  }

  const first = Math.max(lastKnown, ...flipped) + 1;
  const [last, ...arrived] = unpackShots(after.shots).slice(first - 1);
  const sighters = takeWhile(arrived, shot => shot.isWarmup);

  return last?.isWarmup && flipped.includes(first - 1)
    ? withEdits(after, {
        flippedWarmups: [...flipped, ...sighters.map((_, at) => first + at)]
      })
    : after;
}

/**
 * For a session that gained shots, with its edits already moved to their new
 * places. Late shots take the place of the rounds that the user added for them.
 */
export function withArrivalsCounted(before: Session, after: Session): Session {
  const session = withSightersContinued(before, after);

  if (!session.unscoredRounds) {
    return session;
  }

  const arrived = Math.max(
    0,
    scoredPlaces(session).length - scoredPlaces(before).length
  );

  return {
    ...session,
    unscoredRounds: Math.max(0, session.unscoredRounds - arrived) || undefined
  };
}

/** Takes the shots, and keeps each edit on its own shot when an earlier one was inserted or removed. */
export function withLaterShots(edited: Session, packedShots: string): Session {
  const session = { ...edited, shots: packedShots };

  if (!session.edits) {
    return withArrivalsCounted(edited, session);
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

  return withArrivalsCounted(
    edited,
    withEdits(session, {
      flippedWarmups: session.edits.flippedWarmups?.flatMap(move),
      setAside: session.edits.setAside?.flatMap(move)
    })
  );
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
