import { getFace, type FaceCode } from '../disciplines/faces';
import { groupByKey } from '../group-by';
import { packHeatCells } from '../progress/heat-cells';
import { countRings } from '../scoring/totals';
import type { CountedShot, CountedShots } from '../sessions/counted-shots';
import { hasPosition } from '../sessions/shot';
import { measureGroup, type Group } from './group';
import { scorePotential } from './potential';

/** One shot is no group. */
export const MIN_GROUP_SHOTS = 2;

export interface FaceShots {
  /** Null where the face is unknown. */
  face: FaceCode | null;
  shots: CountedShot[];
}

export interface ShotFigures {
  ringCounts: number[];
  group: Group | null;
  potential: number | null;
  /** The positions, coarsely, for the heat map. */
  heatCells: string;
}

export interface FaceFigures extends ShotFigures {
  face: FaceCode | null;
  /** Only where several stages were shot on this face. */
  stages?: (ShotFigures & { stage: number })[];
}

/** The scored shots on each face, in the order that the faces were shot. */
export function groupShotsByFace({
  discipline,
  series
}: Pick<CountedShots, 'discipline' | 'series'>): FaceShots[] {
  const byFace = new Map<FaceCode | null, CountedShot[]>();

  for (const shots of series) {
    const face = discipline?.stages[shots[0]?.stage ?? 0]?.face ?? null;

    byFace.set(face, (byFace.get(face) ?? []).concat(shots));
  }

  return Array.from(byFace, ([face, shots]) => ({ face, shots }));
}

type Rules = Pick<CountedShots, 'discipline' | 'scoring'>;

function measureShots(
  { face, shots }: FaceShots,
  { discipline, scoring }: Rules
): ShotFigures {
  const positioned = shots.filter(hasPosition);
  const group =
    positioned.length < MIN_GROUP_SHOTS ? null : measureGroup(positioned);

  return {
    ringCounts: countRings(shots, discipline?.maxRing ?? 10),
    group,
    heatCells: packHeatCells(face, positioned),
    potential:
      group && face && discipline
        ? scorePotential(shots, group.centre, {
            face: getFace(face),
            gaugeMm: discipline.gaugeMm,
            scoring
          })
        : null
  };
}

export function measureFace(
  { face, shots }: FaceShots,
  rules: Rules
): FaceFigures {
  return {
    face,
    ...measureShots({ face, shots }, rules),
    ...(shots.some(({ stage }) => stage !== shots[0]?.stage) && {
      stages: Array.from(
        groupByKey(shots, ({ stage }) => stage),
        ([stage, own]) => ({
          stage,
          ...measureShots({ face, shots: own }, rules)
        })
      )
    })
  };
}
