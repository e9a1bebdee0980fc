import { z } from 'zod';
import { getSessionDiscipline } from '../disciplines/catalogue';
import type { Session } from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { getFirstCard } from '../sessions/session-source';
import type { SessionSummary } from '../sessions/session-summary';

const figure = z.number().nullable();

export const COMPUTED_FIELDS = {
  shotCount: z.int(),
  total: figure,
  innerTens: figure,
  potential: figure,
  meanRadiusMm: figure,
  rhythmSec: figure,
  isEdited: z.boolean(),
  exerciseName: z.string().optional(),
  publishedTotal: z
    .number()
    .describe("The scoreboard's total, when the shots do not add up to it.")
    .optional(),
  mayBeCutOff: z
    .boolean()
    .describe('An outage may have hidden its last shots.')
    .optional(),
  isRemoved: z
    .boolean()
    .describe("The scoreboard no longer lists it as this shooter's.")
    .optional()
};

/** Only where it was stated, or differs from the discipline's. */
export function showScoring(
  session: Session,
  scoring = countShots(session).scoring
) {
  return scoring === (getSessionDiscipline(session)?.scoring ?? 'whole')
    ? session.capture.scoring
    : scoring;
}

/** A session as the API shows it, but for its shots. */
export function showSessionFields(session: Session, summary: SessionSummary) {
  const {
    capture,
    cards,
    shotRoles,
    unscoredAfter,
    removal,
    extraWarmupRounds,
    ...shared
  } = session;
  const card = getFirstCard(session);

  return Object.assign(shared, {
    source: summary.source,
    externalId: card?.id ?? session.externalId,
    exerciseName: card?.exerciseName,
    publishedTotal: card?.status?.publishedTotal,
    mayBeCutOff: card?.status?.mayBeCutOff,
    isRemoved: card?.status?.isRemoved,
    seriesTotals: capture.totals,
    totalsBy: capture.totalsBy,
    seriesLength: capture.seriesLength,
    scoring: showScoring(session, summary.scoring),
    unscoredRounds:
      session.unscoredRounds && summary.shotCount - summary.scoredShots,
    shotCount: summary.shotCount,
    warmupShots: summary.warmupShots,
    total: summary.total,
    innerTens: summary.innerTens,
    potential: summary.potential,
    meanRadiusMm: summary.meanRadiusMm,
    rhythmSec: summary.rhythm?.meanSec ?? null,
    isEdited: summary.isEdited
  });
}
