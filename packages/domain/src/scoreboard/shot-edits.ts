import { referToDiscipline } from '../disciplines/catalogue';
import type { Discipline } from '../disciplines/disciplines';
import type { Session } from '../schemas/session.schema';
import { getFirstCard } from '../sessions/session-source';
import { readShots, withShotRoles } from '../sessions/shot-roles';

export function toggleWarmup(session: Session, place: number): Session {
  const { roles } = readShots(session);

  roles[place] = roles[place] === 'warmup' ? 'scored' : 'warmup';

  return withShotRoles(session, { roles });
}

/** A lower count sets the last shots aside; a higher one adds unscored rounds. */
export function withShotCount(session: Session, count: number): Session {
  let left = count;
  const roles = readShots(session).roles.map(role =>
    role === 'warmup' ? role : left-- > 0 ? 'scored' : 'aside'
  );

  return withShotRoles(session, { roles, unscoredRounds: Math.max(0, left) });
}

export function withSightersScored(session: Session): Session {
  return withShotRoles(session, {
    roles: readShots(session).roles.map(role =>
      role === 'warmup' ? 'scored' : role
    )
  });
}

export function withDiscipline(
  session: Session,
  discipline: Discipline
): Session {
  return discipline.code === session.disciplineCode
    ? session
    : { ...session, ...referToDiscipline(discipline) };
}

/** Back to what the scoreboard sent. Where it named no discipline, the user's answer stays. */
export function withoutEdits(session: Session): Session {
  const hint = getFirstCard(session)?.disciplineHint;

  return {
    ...session,
    ...(hint && { disciplineCode: hint, ownDiscipline: undefined }),
    shotRoles: undefined,
    unscoredRounds: undefined,
    unscoredAfter: undefined
  };
}
