import { DAY_MS, dayNumber, type PlainDate } from '../dates/plain-date';
import {
  instantAtWallClock,
  localDayAt,
  wallClockAt
} from '../dates/time-zone';
import { referToDiscipline } from '../disciplines/catalogue';
import { LIMITS } from '../limits';
import type { Session } from '../schemas/session.schema';
import { packShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import {
  scoreProblems,
  typedCount,
  typedTotal,
  type DraftProblem
} from './draft-problems';
import {
  enteredIn,
  faceOfStage,
  type DraftScores,
  type SessionDraft
} from './session-draft';

const NO_GEAR = {
  firearmId: undefined,
  ammoLotId: undefined,
  ammoProfileId: undefined,
  pricePerRound: undefined,
  otherLots: undefined
};

/** Through JSON, which is how a draft is kept. */
export function isSameInput(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** `opened` is the draft as an edit began; scores that it left alone are not judged again. */
export function draftProblems(
  { scores, notes }: SessionDraft,
  opened?: SessionDraft
): DraftProblem[] {
  const problems = isSameInput(scores, opened?.scores)
    ? []
    : scoreProblems(scores);

  return notes.length > LIMITS.textCharacters
    ? [...problems, { field: 'notes', code: 'notes-too-long' }]
    : problems;
}

function scoreFields(scores: DraftScores, via: Session['capture']['via']) {
  const { discipline, scoring, method, series } = scores;
  const stated = (stage: number) =>
    discipline.stages.length > 1 ? stage : undefined;
  const warmupShots = typedCount(scores.warmupShots);
  const warmups = scores.storedWarmups
    .filter(({ value }) => value < discipline.maxRing + 1)
    .slice(0, warmupShots);
  const scored = series
    .filter(each => method === 'shots' && each.shots.some(Boolean))
    .flatMap((each, at) =>
      enteredIn(each).map(({ placedOn, xMm, yMm, ...shot }, place): Shot => ({
        ...shot,
        ...(placedOn === faceOfStage(discipline, each.stage) && {
          xMm,
          yMm
        }),
        isX: shot.isX && shot.value >= discipline.maxRing,
        seriesNo: at + 1,
        index: place + 1,
        stage: stated(each.stage),
        isWarmup: false
      }))
    );
  const totals = series.flatMap(each => {
    const total = typedTotal(each, scores).value;

    return method === 'totals' && total !== undefined
      ? { shots: each.shots.length, total, stage: stated(each.stage) }
      : [];
  });

  return {
    ...referToDiscipline(discipline),
    capture: {
      via,
      scoring: scoring === discipline.scoring ? undefined : scoring,
      shots: packShots([...warmups, ...scored]),
      totals: totals.length > 0 ? totals : undefined
    },
    extraWarmupRounds: warmupShots - warmups.length || undefined,
    unscoredRounds: typedCount(scores.unscoredRounds) || undefined,
    // The draft was made with these applied.
    shotRoles: undefined
  };
}

/** The same time of day, on the given day. */
function dateFields(instantMs: number, day: PlainDate, timeZone: string) {
  const shift = dayNumber(day) - dayNumber(localDayAt(instantMs, timeZone));
  const moved = shift
    ? instantAtWallClock(
        wallClockAt(instantMs, timeZone) + shift * DAY_MS,
        timeZone
      )
    : instantMs;

  return { date: new Date(moved).toISOString(), day };
}

/** For a draft with no problems. */
export function sessionOfDraft(
  draft: SessionDraft,
  nowMs: number,
  timeZone: string
): Session {
  return {
    timeZone,
    ...dateFields(nowMs, draft.day, timeZone),
    ...scoreFields(draft.scores, 'manual'),
    ...draft.gear,
    isMatch: draft.isMatch || undefined,
    notes: draft.notes.trim() || undefined
  };
}

/** Applies only what the user changed, so that what another device changed meanwhile stays. */
export function editedSession(
  latest: Session,
  draft: SessionDraft,
  opened: SessionDraft,
  timeZone: string
): Session {
  const changed = (part: keyof SessionDraft) =>
    !isSameInput(draft[part], opened[part]);

  return {
    ...latest,
    ...(changed('day') &&
      dateFields(Date.parse(latest.date), draft.day, timeZone)),
    ...(changed('scores') && scoreFields(draft.scores, latest.capture.via)),
    ...(changed('gear') && { ...NO_GEAR, ...draft.gear }),
    ...(changed('isMatch') && { isMatch: draft.isMatch || undefined }),
    ...(changed('notes') && { notes: draft.notes.trim() || undefined })
  };
}
