import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { DISCIPLINES } from '@shooting/domain/disciplines/disciplines';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { Settings } from '@shooting/domain/schemas/settings.schema';
import { rememberedDiscipline } from '@shooting/domain/scoreboard/exercise-names';
import { withLaterShots } from '@shooting/domain/scoreboard/shot-edits';
import { withScoreboardData } from '@shooting/domain/sessions/cloud-session';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import type { Shot } from '@shooting/domain/sessions/shot';
import { ProviderError, type Exercise } from './provider';
import type { QueuedExercise } from './scoreboard.table';

/** The first shot is exact and has a zone. The list decides only when the two are days apart. */
function startOf({ startedAt }: Exercise, shots: readonly Shot[]): number {
  const firstShotAt = shots.find(
    ({ firedAt }) => firedAt !== undefined
  )?.firedAt;
  const start =
    firstShotAt !== undefined &&
    Math.abs(firstShotAt - (startedAt ?? firstShotAt)) < 1.5 * DAY_MS
      ? firstShotAt
      : startedAt;

  if (start === null) {
    throw new ProviderError('unreadable', 'The exercise has no date.');
  }

  return start;
}

export function importedSession(
  provider: string,
  { listing, isBackfill }: Pick<QueuedExercise, 'listing' | 'isBackfill'>,
  shots: readonly Shot[],
  { timeZone, exerciseDisciplines }: Settings
): Session {
  const start = startOf(listing, shots);
  const disciplineCode =
    listing.disciplineCode ??
    rememberedDiscipline(exerciseDisciplines, listing.name);
  // Whole rings must not pass for a decimal total.
  const isWholeRingsOnly =
    !(disciplineCode && DISCIPLINES[disciplineCode].scoring === 'whole') &&
    shots.some(({ value }) => value > 0) &&
    !shots.some(({ hasDecimal }) => hasDecimal);

  return {
    disciplineCode,
    date: new Date(start).toISOString(),
    day: localDayAt(start, timeZone),
    source: 'scoreboard',
    origin: {
      provider,
      externalId: listing.externalId,
      exerciseName: listing.name,
      ...(isBackfill && { isBackfill })
    },
    shots: packShots(shots),
    ...(isWholeRingsOnly && { scoring: 'whole' }),
    ...(listing.comment && { notes: listing.comment })
  };
}

/** The provider's new data under the user's own. Undefined when the provider changed nothing. */
export function updatedSession(
  stored: Session,
  imported: Session
): Session | undefined {
  const isSameName =
    stored.origin?.exerciseName === imported.origin?.exerciseName;
  const isSameStart = stored.date === imported.date;

  if (isSameName && isSameStart && stored.shots === imported.shots) {
    return undefined;
  }

  // A later change of time zone, or of the answer about a name, must not move an older session.
  return withScoreboardData(withLaterShots(stored, imported.shots), {
    ...imported,
    day: isSameStart ? stored.day : imported.day,
    disciplineCode:
      (isSameName ? stored.disciplineCode : imported.disciplineCode) ??
      imported.disciplineCode ??
      stored.disciplineCode
  });
}
