import { sumBy } from 'es-toolkit/math';
import { stageAtShot, type Discipline } from '../disciplines/disciplines';
import type { Capture, StatedTotal } from '../schemas/capture.schema';
import { sumOfTotals, totalOf } from '../scoring/totals';
import { resolveStage, type CountedShots } from './counted-shots';

export interface SeriesTotal {
  stage: number;
  shots: number;
  total: number;
  /** Only after a gap; otherwise one more than the last. */
  seriesNo?: number;
}

type Part = SeriesTotal & { innerTens?: number };

function tallyShots({ series, scoring }: CountedShots): Part[] {
  return series.map(shots => ({
    stage: shots[0]?.stage ?? 0,
    shots: shots.length,
    total: totalOf(shots, scoring),
    innerTens: shots.filter(shot => shot.isX).length
  }));
}

function placeTotals(
  totals: readonly StatedTotal[],
  discipline: Discipline | null
): Part[] {
  let coursePlace = 0;

  return totals.map(each => {
    const stage = resolveStage(discipline, each.stage, coursePlace);

    coursePlace += each.shots;

    return { ...each, stage };
  });
}

function spreadOverCourse(discipline: Discipline, shots: number): number[] {
  const stageShots = discipline.stages.map(() => 0);

  for (let place = 0; place < shots; place++) {
    const stage = stageAtShot(discipline, place);

    stageShots[stage] = (stageShots[stage] ?? 0) + 1;
  }

  return stageShots;
}

/** The number of each series, where only those after a gap state theirs. */
export function listSeriesNumbers(
  series: readonly { seriesNo?: number }[]
): number[] {
  let last = 0;

  return series.map(
    ({ seriesNo = 0 }) => (last = Math.max(seriesNo, last + 1))
  );
}

/** A session's totals, from whatever level of detail it has. */
export function tallyScores(
  { totals, totalsBy, innerTens: allInnerTens }: Capture,
  counted: CountedShots
) {
  const { discipline } = counted;
  const parts = totals?.length
    ? placeTotals(totals, discipline)
    : tallyShots(counted);
  const scoredShots = sumBy(parts, ({ shots }) => shots);
  const knowsInnerTens =
    parts.length > 0 && parts.every(({ innerTens }) => innerTens !== undefined);
  const hasStages = discipline !== null && discipline.stages.length > 1;
  const stageShots =
    hasStages &&
    totalsBy === 'session' &&
    totals?.[0] &&
    totals[0].stage === undefined
      ? spreadOverCourse(discipline, scoredShots)
      : undefined;
  const spansStages = stageShots !== undefined && stageShots[0] !== scoredShots;

  return {
    scoredShots,
    total: scoredShots > 0 ? sumOfTotals(parts) : null,
    innerTens: knowsInnerTens
      ? sumBy(parts, ({ innerTens = 0 }) => innerTens)
      : ((totals?.[0] && allInnerTens) ?? null),
    series: spansStages
      ? []
      : parts.map(({ innerTens, ...part }): SeriesTotal => part),
    ...(totals?.[0] && totalsBy && { totalsBy }),
    ...(spansStages && { stageShots }),
    ...(hasStages &&
      knowsInnerTens &&
      !spansStages && {
        stageInnerTens: discipline.stages.map((_, stage) =>
          sumBy(parts, part => (part.stage === stage && part.innerTens) || 0)
        )
      })
  };
}
