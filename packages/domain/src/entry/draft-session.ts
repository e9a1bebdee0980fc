import { DAY_MS, dayNumber } from '../dates/plain-date';
import {
  instantAtWallClock,
  localDayAt,
  wallClockAt
} from '../dates/time-zone';
import { referToDiscipline } from '../disciplines/catalogue';
import { isSameJson, toJson } from '../json';
import type { StatedTotal } from '../schemas/capture.schema';
import { sessionGearSchema, type Session } from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { NO_SHOTS, packShots } from '../sessions/packed-shots';
import { tallyScores } from '../sessions/session-totals';
import type { Shot } from '../sessions/shot';
import { countUnscored } from './draft-rounds';
import { readMatch } from './match-draft';
import { openSession } from './open-session';
import {
  getStageFace,
  keepsPosition,
  type DraftScores,
  type SessionDraft
} from './session-draft';
import {
  listTotalRows,
  parseCount,
  readSharedInnerTens,
  readTotal
} from './typed-totals';

export interface Clock {
  nowMs: number;
  timeZone: string;
}

const NO_GEAR = Object.fromEntries(
  sessionGearSchema.keyof().options.map(name => [name, undefined])
);

function stateStage(
  { discipline: { stages } }: DraftScores,
  stage: number | null | undefined
) {
  return stage != null && stages.length > 1 && stages[stage]
    ? stage
    : undefined;
}

function listScoredShots(scores: DraftScores): Shot[] {
  const { discipline, method } = scores;

  return (method === 'shots' ? scores.series : []).flatMap(
    ({ stage, shots }, at) =>
      shots.flatMap((entered, place) => {
        if (!entered) {
          return [];
        }

        const { placedOn, xMm, yMm, ...shot } = entered;

        return {
          ...shot,
          ...(keepsPosition(entered, getStageFace(discipline, stage)) && {
            xMm,
            yMm
          }),
          isX: shot.isX && shot.value >= discipline.maxRing,
          seriesNo: at + 1,
          index: place + 1,
          stage: stateStage(scores, stage),
          isWarmup: false
        };
      })
  );
}

function listTotals(scores: DraftScores): StatedTotal[] {
  const { method, series } = scores;

  return listTotalRows(scores)
    .map(row => readTotal(row, scores))
    .flatMap(({ shots, total, innerTens }, at, rows) => {
      const stage =
        method === 'series'
          ? series[at]?.stage
          : method === 'stage'
            ? at
            : scores.stage;
      const followsGap =
        method === 'series' && at > 0 && rows[at - 1]?.total === undefined;

      return total === undefined
        ? []
        : {
            shots,
            total,
            innerTens,
            stage: stateStage(scores, stage),
            seriesNo: followsGap ? at + 1 : undefined
          };
    });
}

/** The form does not show the dry fire of a session that also has scores, so that stays. */
function getDryFireBesideScores(session: Session): number | undefined {
  const { scoredShots } = tallyScores(session.capture, countShots(session));

  return scoredShots > 0 ? session.dryFireMin : undefined;
}

function writeScores(scores: DraftScores, session: Session): Partial<Session> {
  const { discipline, scoring, method } = scores;
  const isDry = method === 'dry-fire';
  const warmupShots = isDry ? 0 : parseCount(scores.warmupShots);
  const warmups = scores.storedWarmups
    .filter(({ value }) => value < discipline.maxRing + 1)
    .slice(0, warmupShots)
    .map(shot => ({
      ...shot,
      isX: shot.isX && shot.value >= discipline.maxRing
    }));
  const totals = listTotals(scores);

  return {
    ...referToDiscipline(discipline),
    capture: {
      ...session.capture,
      scoring: scoring === discipline.scoring ? undefined : scoring,
      shots: packShots([...warmups, ...listScoredShots(scores)]),
      seriesLength: method === 'shots' ? scores.shotsPerSeries : undefined,
      totals: totals.length > 0 ? totals : undefined,
      innerTens: readSharedInnerTens(scores)?.count,
      totalsBy:
        totals.length > 0 && (method === 'stage' || method === 'session')
          ? method
          : undefined
    },
    extraWarmupRounds: warmupShots - warmups.length || undefined,
    unscoredRounds: (!isDry && countUnscored(scores)) || undefined,
    dryFireMin: isDry
      ? parseCount(scores.dryFireMin, Infinity)
      : getDryFireBesideScores(session),
    // The draft was made with these applied.
    shotRoles: undefined
  };
}

/** The same time of day on the chosen day, but never in the future. */
function writeDate(
  { startedAt, day }: SessionDraft,
  { nowMs, timeZone }: Clock
) {
  const shift = dayNumber(day) - dayNumber(localDayAt(startedAt, timeZone));
  const moved = shift
    ? instantAtWallClock(
        wallClockAt(startedAt, timeZone) + shift * DAY_MS,
        timeZone
      )
    : startedAt;

  return { date: new Date(Math.min(moved, nowMs)).toISOString(), day };
}

const PARTS = ['day', 'scores', 'gear', 'isMatch', 'match', 'notes'] as const;

function writeParts(
  session: Session,
  draft: SessionDraft,
  parts: readonly (typeof PARTS)[number][],
  clock: Clock
): Session {
  return toJson({
    ...session,
    ...(parts.includes('day') &&
      writeDate(draft, {
        ...clock,
        timeZone: session.timeZone ?? clock.timeZone
      })),
    ...(parts.includes('scores') && writeScores(draft.scores, session)),
    ...(parts.includes('gear') && { ...NO_GEAR, ...draft.gear }),
    ...((parts.includes('isMatch') || parts.includes('match')) && {
      isMatch: draft.isMatch || undefined,
      ...readMatch(draft.isMatch ? draft.match : undefined)
    }),
    ...(parts.includes('notes') && { notes: draft.notes.trim() || undefined })
  });
}

/** For a draft with no problems. */
export function createDraftSession(draft: SessionDraft, clock: Clock): Session {
  const empty: Session = {
    ...writeDate(draft, clock),
    disciplineCode: null,
    timeZone: clock.timeZone,
    capture: { via: 'manual', shots: NO_SHOTS }
  };

  return writeParts(empty, draft, PARTS, clock);
}

/** A series length that a session does not state is guessed, and more shots must not change the guess. */
function reopenSession(latest: Session, opened: SessionDraft): SessionDraft {
  const draft = openSession(opened.id, latest);
  const { method, shotsPerSeries, discipline, series } = opened.scores;
  const keepsGuess =
    latest.capture.seriesLength === undefined &&
    method === 'shots' &&
    draft.scores.method === method &&
    draft.scores.discipline.code === discipline.code &&
    series.every(({ shots }, row) =>
      shots.every((shot, at) => !shot || draft.scores.series[row]?.shots[at])
    );

  return keepsGuess
    ? { ...draft, scores: { ...draft.scores, shotsPerSeries } }
    : draft;
}

/**
 * The session as the edit began, as the user left it, and as it is now. All three are written as
 * the form writes, so that they differ only where somebody changed something.
 */
export function listEditVersions(
  latest: Session,
  draft: SessionDraft,
  opened: SessionDraft,
  clock: Clock
) {
  const changed = PARTS.filter(part => !isSameJson(draft[part], opened[part]));
  // The form changes the day only, so the time of day is the stored one.
  const startedAt = Date.parse(latest.date);
  const write = (version: SessionDraft) =>
    writeParts(latest, { ...version, startedAt }, changed, clock);

  return {
    base: write(opened),
    mine: write(draft),
    theirs: write(reopenSession(latest, opened))
  };
}
