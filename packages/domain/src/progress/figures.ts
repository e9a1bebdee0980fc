import { maxBy } from 'es-toolkit/array';
import type { Group } from '../analysis/group';
import { getMoments, joinMoments, type Moments } from '../analysis/statistics';
import type { FaceCode } from '../disciplines/faces';
import { listNumberedSeries } from '../sessions/session-totals';
import { getInnerTens, listFaceFigures, type Result } from './results';
import { getValue } from './tally';
import type { Measure } from './timeline';

/** Averages by name: a metric, `shots`, `innerTens`, or a series, stage or group as the functions below read them. */
export type Figures = ReadonlyMap<string, Moments>;

/** A series or a stage, averaged over the sessions that show it. */
export interface PartAverage {
  key: string;
  stage: number;
  /** From 1. Zero for a stage. */
  seriesNo: number;
  shots: number;
  sessions: number;
  average: number;
}

export interface FaceGroup {
  face: FaceCode | null;
  group: Group;
}

type Collect = (name: string, value: number | null) => void;

/** A result counts only for what it can show. */
function readFigures(result: Result, collect: Collect): void {
  const { session, course } = result;

  for (const metric of ['total', 'perTen', 'meanRadius'] as const) {
    collect(metric, getValue(result, metric));
  }

  collect('shots', course.shots);
  collect('innerTens', getInnerTens(result));

  const series = listNumberedSeries(session).filter(
    ({ stage }) => stage === (result.stage ?? stage)
  );
  // A stage counts its own series, as it does when it is shot alone.
  const skipped = result.stage ? (series[0]?.seriesNo ?? 1) - 1 : 0;

  for (const { stage, seriesNo, shots, total } of series) {
    collect(`series/${stage}/${shots}/${seriesNo - skipped}`, total);
  }

  session.stageTotals?.forEach((total, stage) => {
    if (course.stageShots[stage]) {
      collect(`stage/${stage}/${course.stageShots[stage]}`, total);
    }
  });

  for (const { face, group } of listFaceFigures(result)) {
    if (group) {
      const name = `group/${face ?? ''}/`;

      collect(`${name}shots`, group.shots);
      collect(`${name}x`, group.centre.xMm);
      collect(`${name}y`, group.centre.yMm);
      collect(`${name}radius`, group.meanRadiusMm);
      collect(`${name}xx`, group.varianceX);
      collect(`${name}yy`, group.varianceY);
      collect(`${name}xy`, group.covariance);
    }
  }
}

export function measureFigures(results: readonly Result[]): Figures {
  const lists = new Map<string, number[]>();

  const collect: Collect = (name, value) => {
    if (value !== null && !lists.get(name)?.push(value)) {
      lists.set(name, [value]);
    }
  };

  results.forEach(result => readFigures(result, collect));

  return new Map(
    Array.from(lists, ([name, values]) => [name, getMoments(values)])
  );
}

export const FIGURES: Measure<Result, Figures> = {
  key: 'figures',
  grain: 64,
  fromItems: measureFigures,
  join: parts => {
    const joined = new Map<string, Moments>();

    for (const part of parts) {
      part.forEach((moments, name) => {
        const known = joined.get(name);

        joined.set(name, known ? joinMoments(known, moments) : moments);
      });
    }

    return joined;
  }
};

/** In shooting order. Where sessions were split into series of several lengths, the commonest counts. */
export function listPartAverages(
  figures: Figures,
  kind: 'series' | 'stage'
): PartAverage[] {
  const parts = [...figures]
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([key, { count, mean }]): PartAverage => {
      const [, stage = 0, shots = 0, seriesNo = 0] = key.split('/').map(Number);

      return { key, stage, seriesNo, shots, sessions: count, average: mean };
    });
  const usual = parts
    .filter(
      ({ stage, shots }) =>
        shots ===
        maxBy(
          parts.filter(other => other.stage === stage),
          other => other.sessions
        )?.shots
    )
    .sort((a, b) => a.seriesNo - b.seriesNo || a.stage - b.stage);

  return usual.length > 1 ? usual : [];
}

/** The average session's group on each face. */
export function listAverageGroups(figures: Figures): FaceGroup[] {
  return [...figures.keys()]
    .filter(key => key.startsWith('group/') && key.endsWith('/shots'))
    .map(key => {
      const [, face] = key.split('/');
      const read = (name: string) =>
        figures.get(`group/${face}/${name}`)?.mean ?? 0;

      return {
        face: (face || null) as FaceCode | null,
        group: {
          shots: read('shots'),
          centre: { xMm: read('x'), yMm: read('y') },
          meanRadiusMm: read('radius'),
          varianceX: read('xx'),
          varianceY: read('yy'),
          covariance: read('xy')
        }
      };
    });
}
