import { mean, sum } from 'es-toolkit/math';
import { bestShotTenths, type Discipline } from '../disciplines/disciplines';
import type { SessionSummary } from '../sessions/session-summary';
import { sumOfSquares, toTenths, weigh } from './evidence';
import type { Fault } from '../schemas/finding.schema';

const FEWEST_SESSIONS = 3;
const FEWEST_OTHER_SERIES = 2;
/** In points a shot. */
const SMALLEST_SERIES_GAP = 0.08;
const SMALLEST_STAGE_GAP = 0.2;
/** Some stages are harder for everyone; a weak one loses this many times the others' points. */
const WEAK_STAGE_LOSS = { sameFace: 1.5, otherFace: 1.8 };
/** The deviation of the time between shots, over its mean. */
const UNEVEN_RHYTHM = 0.5;
const FEWEST_TIMED_SHOTS = 20;

/** The points that each series of a session lost, split into the suspects and the rest. */
interface Comparison {
  suspects: number[];
  others: number[];
}

function fullSeries(session: SessionSummary, discipline: Discipline) {
  const best =
    (bestShotTenths(discipline, session.scoring) * discipline.shotsPerSeries) /
    10;

  return session.series
    .map(({ stage, shots, total }, place) => ({
      stage,
      shots,
      place,
      lost: best - total
    }))
    .filter(({ shots }) => shots === discipline.shotsPerSeries);
}

function clearGap(comparisons: readonly Comparison[], smallest: number) {
  const usable = comparisons.filter(
    ({ suspects, others }) =>
      suspects.length > 0 && others.length >= FEWEST_OTHER_SERIES
  );

  if (usable.length < FEWEST_SESSIONS) {
    return null;
  }

  const seriesVariance =
    sum(usable.map(({ others }) => sumOfSquares(others))) /
    sum(usable.map(({ others }) => others.length - 1));
  const { value, isClear } = weigh(
    usable.map(({ suspects, others }) => ({
      value: mean(suspects) - mean(others),
      variance: seriesVariance * (1 / suspects.length + 1 / others.length)
    }))
  );

  return isClear && value >= smallest
    ? { sessions: usable.length, pointsBelow: toTenths(value) }
    : null;
}

/** A series is compared only with others of its own stage. */
export function weakSeries(end: 'first' | 'last') {
  return (
    sessions: readonly SessionSummary[],
    discipline: Discipline
  ): Fault | null => {
    const gap = clearGap(
      sessions.map(session => {
        const series = fullSeries(session, discipline);
        const place = end === 'first' ? 0 : session.series.length - 1;
        const suspect = series.find(each => each.place === place);

        return {
          suspects: suspect ? [suspect.lost] : [],
          others: series
            .filter(each => each !== suspect && each.stage === suspect?.stage)
            .map(({ lost }) => lost)
        };
      }),
      SMALLEST_SERIES_GAP * discipline.shotsPerSeries
    );

    return (
      gap && {
        rule: `weak-${end}-series`,
        disciplineCode: discipline.code,
        ...gap
      }
    );
  };
}

export function weakStage(
  sessions: readonly SessionSummary[],
  discipline: Discipline
): Fault | null {
  const bySession = sessions.map(session => fullSeries(session, discipline));
  const faces = new Set(discipline.stages.map(({ face }) => face));
  const loss = WEAK_STAGE_LOSS[faces.size > 1 ? 'otherFace' : 'sameFace'];
  const [weakest] = discipline.stages
    .flatMap((_, stage) => {
      const comparisons = bySession
        .map(series => ({
          suspects: series.flatMap(each =>
            each.stage === stage ? each.lost : []
          ),
          others: series.flatMap(each =>
            each.stage === stage ? [] : each.lost
          )
        }))
        .filter(({ suspects }) => suspects.length > 0);
      const gap = clearGap(
        comparisons,
        Math.max(
          SMALLEST_STAGE_GAP * discipline.shotsPerSeries,
          (loss - 1) * mean(comparisons.flatMap(({ others }) => others))
        )
      );

      return gap ? [{ stage, ...gap }] : [];
    })
    .sort((a, b) => b.pointsBelow - a.pointsBelow);

  return weakest
    ? { rule: 'weak-stage', disciplineCode: discipline.code, ...weakest }
    : null;
}

/** Stages with different time limits would make anyone look uneven, so only sessions at one pace count. */
export function unevenRhythm(
  sessions: readonly SessionSummary[],
  { code, stages }: Discipline
): Fault | null {
  const rhythms = sessions.flatMap(({ rhythm, series, scoredShots }) => {
    const paces = new Set(series.map(({ stage }) => stages[stage]?.timing));

    return rhythm &&
      rhythm.meanSec > 0 &&
      scoredShots >= FEWEST_TIMED_SHOTS &&
      paces.size === 1
      ? [rhythm]
      : [];
  });
  const uneven = rhythms.filter(
    ({ meanSec, deviationSec }) => deviationSec >= UNEVEN_RHYTHM * meanSec
  );

  // One interruption inflates a session's deviation, so most sessions must agree.
  return uneven.length >= Math.max(FEWEST_SESSIONS, (rhythms.length * 2) / 3)
    ? {
        rule: 'uneven-rhythm',
        disciplineCode: code,
        sessions: rhythms.length,
        meanSec: toTenths(mean(rhythms.map(({ meanSec }) => meanSec))),
        deviationSec: toTenths(
          mean(rhythms.map(({ deviationSec }) => deviationSec))
        )
      }
    : null;
}
