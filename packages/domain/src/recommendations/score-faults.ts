import { mean } from 'es-toolkit/math';
import { toTenths } from '../analysis/evidence';
import { MIN_SAMPLE } from '../analysis/statistics';
import {
  findClearGap,
  findSeriesGap,
  listSeriesLosses
} from '../analysis/weak-series';
import type { Discipline } from '../disciplines/disciplines';
import type { Fault } from '../schemas/finding.schema';
import type { SessionSummary } from '../sessions/session-summary';

/** In points a shot. */
const MIN_STAGE_GAP = 0.2;
/** Some stages are harder for everyone; a weak one loses this many times the others' points. */
const WEAK_STAGE_LOSS = { sameFace: 1.5, otherFace: 1.8 };
/** The deviation of the time between shots, over its mean. */
const UNEVEN_RHYTHM = 0.5;
const MIN_TIMED_SHOTS = 20;

export function createWeakSeriesRule(end: 'first' | 'last') {
  return (
    sessions: readonly SessionSummary[],
    discipline: Discipline
  ): Fault | null => {
    const gap = findSeriesGap(sessions, discipline, end === 'first' ? 1 : end);

    return (
      gap && {
        rule: `weak-${end}-series`,
        disciplineCode: discipline.code,
        ...gap
      }
    );
  };
}

export function findWeakStage(
  sessions: readonly SessionSummary[],
  discipline: Discipline
): Fault | null {
  const bySession = sessions.map(session =>
    listSeriesLosses(session, discipline)
  );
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
      const gap = findClearGap(
        comparisons,
        Math.max(
          MIN_STAGE_GAP * discipline.shotsPerSeries,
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
export function findUnevenRhythm(
  sessions: readonly SessionSummary[],
  { code, stages }: Discipline
): Fault | null {
  const rhythms = sessions.flatMap(({ rhythm, series, scoredShots }) => {
    const paces = new Set(series.map(({ stage }) => stages[stage]?.timing));

    return rhythm &&
      rhythm.meanSec > 0 &&
      scoredShots >= MIN_TIMED_SHOTS &&
      paces.size === 1
      ? [rhythm]
      : [];
  });
  const uneven = rhythms.filter(
    ({ meanSec, deviationSec }) => deviationSec >= UNEVEN_RHYTHM * meanSec
  );

  // One interruption inflates a session's deviation, so most sessions must agree.
  return uneven.length >= Math.max(MIN_SAMPLE, (rhythms.length * 2) / 3)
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
