import { DAY_MS } from '@shooting/domain/dates/plain-date';
import type { Card } from '@shooting/domain/import/card';
import type { Shot } from '@shooting/domain/sessions/shot';
import { ProviderError, type Exercise } from '../provider';
import type { QueuedExercise } from '../scoreboard.table';

/** The first shot is exact and has a zone. The list decides only when the two are days apart. */
function findStart({ startedAt }: Exercise, shots: readonly Shot[]): number {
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

export function toCard(
  provider: string,
  { listing, isBackfill }: Pick<QueuedExercise, 'listing' | 'isBackfill'>,
  shots: readonly Shot[]
): Card {
  return {
    via: 'provider',
    source: provider,
    id: listing.externalId,
    startedAt: findStart(listing, shots),
    disciplineHint: listing.disciplineCode ?? undefined,
    exerciseName: listing.name,
    isBackfill: isBackfill || undefined,
    status: listing.isEnded ? { isEnded: true } : undefined,
    shots,
    annotations: { notes: listing.comment || undefined }
  };
}
