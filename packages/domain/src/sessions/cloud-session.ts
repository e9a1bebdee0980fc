import { RANGE_FILE_PROVIDER, type Session } from '../schemas/session.schema';

/** True when the server, not the phone, keeps the session's shots up to date. */
export function isCloudSession(session: Pick<Session, 'origin'>): boolean {
  return (
    session.origin !== undefined &&
    session.origin.provider !== RANGE_FILE_PROVIDER
  );
}

export type ScoreboardData = Pick<
  Session,
  'disciplineCode' | 'date' | 'day' | 'source' | 'origin' | 'shots'
>;

/** The scoreboard's part of one copy under the user's part of another. */
export function withScoreboardData<T extends object>(
  userCopy: T,
  scoreboard: ScoreboardData
): T & ScoreboardData {
  const { disciplineCode, date, day, source, origin, shots } = scoreboard;

  return { ...userCopy, disciplineCode, date, day, source, origin, shots };
}
