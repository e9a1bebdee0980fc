import { omit } from 'es-toolkit/object';
import type { Session } from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { tallyScores } from '../sessions/session-totals';
import { mapVersions, type Versions } from './merger';

const countScored = (session: Session) =>
  tallyScores(session.capture, countShots(session)).scoredShots;

/**
 * A score takes the place of an unscored round, so it is the rounds fired that merge, and the
 * unscored ones are what the merged scores leave. Undefined when both sides changed the rounds fired.
 */
export function mergeRoundsFired(
  merged: Session,
  versions: Versions<Session>
): Session | undefined {
  if (!Object.values(versions).some((each: Session) => each.unscoredRounds)) {
    return merged;
  }

  const { base, mine, theirs } = mapVersions(
    versions,
    each => countScored(each) + (each.unscoredRounds ?? 0)
  );

  if (mine !== base && theirs !== base) {
    return undefined;
  }

  const unscoredRounds = (mine === base ? theirs : mine) - countScored(merged);

  if (unscoredRounds === (merged.unscoredRounds ?? 0)) {
    return merged;
  }

  return unscoredRounds > 0
    ? { ...merged, unscoredRounds }
    : omit(merged, ['unscoredRounds']);
}
