import { sumBy } from 'es-toolkit/math';
import { stageAtShot, type Discipline } from '../disciplines/disciplines';
import type { Capture, StatedTotal } from '../schemas/capture.schema';
import { sumOfTotals, sumShots } from '../scoring/totals';
import { resolveStage, type CountedShots } from './counted-shots';

export interface SeriesTotal {
  stage: number;
  shots: number;
  total: number;
  /** Only after a gap; otherwise one more than the last. */
  seriesNo?: number;
}

type Part = SeriesTotal & { innerTens?: number };

function tallyShots(
  { series, scoring }: CountedShots,
  keepsGaps: boolean
): Part[] {
  return series.map((shots, at) => {
    const seriesNo = shots[0]?.seriesNo ?? 0;

    return {
      stage: shots[0]?.stage ?? 0,
      shots: shots.length,
      total: sumShots(shots, scoring),
      innerTens: shots.filter(shot => shot.isX).length,
      ...(keepsGaps &&
        seriesNo > (series[at - 1]?.[0]?.seriesNo ?? 0) + 1 && { seriesNo })
    };
  });
}

export function findBestSeries(
  series: readonly SeriesTotal[],
  length: number | undefined
): number | null {
  const totals = series.flatMap(({ shots, total }) =>
    shots === length ? total : []
  );

  return totals.length > 0 ? Math.max(...totals) : null;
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

export type NumberedSeries = Required<SeriesTotal>;

/** The series that were scored one by one. A stage's or a session's total is none. */
export function listNumberedSeries({
  series,
  totalsBy
}: {
  series: readonly SeriesTotal[];
  totalsBy?: Capture['totalsBy'];
}): NumberedSeries[] {
  const numbers = listSeriesNumbers(series);

  return totalsBy === 'stage' || totalsBy === 'session'
    ? []
    : series.map(({ stage, shots, total }, at) => ({
        stage,
        shots,
        total,
        seriesNo: numbers[at] ?? 0
      }));
}

/** A session's totals, from whatever level of detail it has. */
export function tallyScores(
  { via, seriesLength, totals, totalsBy, innerTens: allInnerTens }: Capture,
  counted: CountedShots
) {
  const { discipline } = counted;
  // A scoreboard or a program may give its sighters a series number too.
  const keepsGaps =
    via === 'manual' &&
    (seriesLength !== undefined || counted.warmups.length === 0);
  const parts = totals?.length
    ? placeTotals(totals, discipline)
    : tallyShots(counted, keepsGaps);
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
  const byStage =
    hasStages && !spansStages
      ? discipline.stages.map((_, stage) =>
          parts.filter(part => part.stage === stage)
        )
      : undefined;

  return {
    scoredShots,
    bestSeries: spansStages
      ? null
      : findBestSeries(parts, discipline?.shotsPerSeries),
    total: scoredShots > 0 ? sumOfTotals(parts) : null,
    innerTens: knowsInnerTens
      ? sumBy(parts, ({ innerTens = 0 }) => innerTens)
      : totals?.[0] && allInnerTens !== undefined && allInnerTens <= scoredShots
        ? allInnerTens
        : null,
    series: spansStages
      ? []
      : parts.map(({ innerTens, ...part }): SeriesTotal => part),
    ...(totals?.[0] && totalsBy && { totalsBy }),
    ...(spansStages && { stageShots }),
    ...(byStage && {
      stageShots: byStage.map(own => sumBy(own, ({ shots }) => shots)),
      stageTotals: byStage.map(sumOfTotals)
    }),
    ...(byStage &&
      knowsInnerTens && {
        stageInnerTens: byStage.map(own =>
          sumBy(own, ({ innerTens = 0 }) => innerTens)
        )
      })
  };
}
