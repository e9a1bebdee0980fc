import type { Session } from '../schemas/session.schema';
import { unpackShots } from './packed-shots';
import { getFirstCard, isImported } from './session-source';
import type { Shot } from './shot';
import { listShotKeys } from './shot-keys';

export type ShotRole = 'scored' | 'warmup' | 'aside';

/** The capture's shots, and what the user has made of them. */
export interface ReadShots {
  /** With the source's own warm-up flags. */
  shots: Shot[];
  roles: ShotRole[];
  unscoredRounds: number;
}

const getCapturedRole = (shot: Shot): ShotRole =>
  shot.isWarmup ? 'warmup' : 'scored';

const countScored = (shots: readonly Shot[]) =>
  shots.filter(shot => !shot.isWarmup).length;

/** A file's shots move with its date when the user corrects that. */
function correctTimes(session: Session, shots: Shot[]): void {
  const date = Date.parse(session.date);
  const shiftMs = date - (getFirstCard(session)?.startedAt ?? date);

  for (const shot of shiftMs === 0 ? [] : shots) {
    shot.firedAt &&= shot.firedAt + shiftMs;
  }
}

export function readShots(session: Session): ReadShots {
  const { shotRoles, unscoredAfter, unscoredRounds = 0 } = session;
  const shots = unpackShots(session.capture.shots);
  const roles = shots.map(getCapturedRole);
  let arrived =
    unscoredAfter === undefined
      ? 0
      : Math.max(0, countScored(shots) - unscoredAfter);

  if (shotRoles) {
    let isOnward = false;

    listShotKeys(session, shots).forEach((key, place) => {
      const role = shotRoles[key];
      const isCarriedOn = isOnward && !role && roles[place] === 'warmup';

      isOnward = isCarriedOn || role === 'scored-onward';
      arrived += Number(isCarriedOn);

      if (isOnward) {
        roles[place] = 'scored';
      } else if (role) {
        roles[place] = role as ShotRole;
      }
    });
  }

  if (session.capture.via === 'file') {
    correctTimes(session, shots);
  }

  return {
    shots,
    roles,
    unscoredRounds: Math.max(0, unscoredRounds - arrived)
  };
}

/** Stores only what differs from the capture, so that an edit and its reverse give the original again. */
export function withShotRoles(
  session: Session,
  change: Partial<Pick<ReadShots, 'roles' | 'unscoredRounds'>>
): Session {
  const { shots, roles, unscoredRounds } = { ...readShots(session), ...change };
  const keys = listShotKeys(session);
  const mayGrow = isImported(session);
  const overruled = shots.flatMap((shot, place) => {
    const role = roles[place];
    const isOnward = mayGrow && role === 'scored' && place === shots.length - 1;

    return !role || role === getCapturedRole(shot)
      ? []
      : [[keys[place] ?? '', isOnward ? 'scored-onward' : role] as const];
  });

  return {
    ...session,
    shotRoles: overruled.length > 0 ? Object.fromEntries(overruled) : undefined,
    unscoredRounds: unscoredRounds || undefined,
    unscoredAfter:
      mayGrow && unscoredRounds > 0 ? countScored(shots) : undefined
  };
}
