import { sumBy } from 'es-toolkit/math';
import {
  estimateShift,
  isBeyondChance,
  keepSharedDays,
  type Observation
} from '../analysis/statistics';
import { dayNumber } from '../dates/plain-date';
import type { DisciplineCode } from '../disciplines/disciplines';
import { groupBy, groupByKey } from '../group-by';
import type { SessionSummary } from '../sessions/session-summary';
import type { GearIndex } from './gear-index';
import type { Firing } from './gear-usage';
import { listLotGroups, type LotGroup } from './lot-groups';

/** A smaller group sits so close to its own centre that it flatters the lot. */
const MIN_GROUP_SHOTS = 10;
const MIN_LOT_SHOTS = 30;

/** Variance over the squared mean, for the radii of a round normal group. */
const RADIUS_VARIATION = 4 / Math.PI - 1;

type LotSession = Firing &
  Pick<SessionSummary, 'disciplineCode' | 'positionedShots' | 'meanRadiusMm'>;

type Radius = Observation & { shots: number };

export interface LotResult {
  lotId: string;
  shots: number;
  meanRadiusMm: number;
  hasEnoughShots: boolean;
}

/** Lots are compared only within one firearm and discipline. */
export interface LotComparison {
  firearmId: string | undefined;
  disciplineCode: DisciplineCode;
  /** The last used first. */
  lots: LotResult[];
  /** The latest lots that were in use on the same dates. Only these are ranked. */
  rivalIds: string[];
  /** The rival that beats each of the others by more than chance and the shooter's trend explain. */
  bestLotId: string | null;
}

export function listRadii(groups: readonly LotGroup<Firing>[]): Radius[] {
  return groups.flatMap(({ session, positionedShots: shots, meanRadiusMm }) =>
    meanRadiusMm !== null && shots >= MIN_GROUP_SHOTS
      ? {
          day: dayNumber(session.day),
          value: meanRadiusMm,
          variance: (RADIUS_VARIATION * meanRadiusMm ** 2) / shots,
          shots
        }
      : []
  );
}

const countShots = (radii: Radius[]) => sumBy(radii, ({ shots }) => shots);

/** How much wider the second lot groups, on the dates when both were in use. */
export function estimateLotGap(a: Radius[], b: Radius[]) {
  const shared = keepSharedDays(a, b);

  return shared.every(radii => countShots(radii) >= MIN_LOT_SHOTS)
    ? estimateShift(...shared)
    : undefined;
}

function rankLots(groups: LotGroup<LotSession>[]) {
  const lots = Array.from(
    groupByKey(groups, each => each.lotId),
    ([lotId, own]) => {
      const radii = listRadii(own).sort((a, b) => a.day - b.day);

      return {
        lotId,
        radii,
        from: radii[0]?.day ?? 0,
        to: radii.at(-1)?.day ?? 0
      };
    }
  )
    .filter(({ radii }) => radii.length > 0)
    .sort((a, b) => b.to - a.to);
  const listRivals = (lot: (typeof lots)[number]) =>
    lots.filter(
      other =>
        other === lot ||
        (other.from <= lot.to &&
          other.to >= lot.from &&
          estimateLotGap(lot.radii, other.radii))
    );
  const latest = lots.find(lot => listRivals(lot).length > 1);
  const rivals = latest ? listRivals(latest) : [];
  const best = rivals.find(lot =>
    rivals
      .filter(other => other !== lot)
      .map(other => estimateLotGap(lot.radii, other.radii))
      .every(gap => gap && gap.value > 0 && isBeyondChance(gap))
  );

  return {
    lots: lots.map(({ lotId, radii }): LotResult => {
      const shots = countShots(radii);

      return {
        lotId,
        shots,
        meanRadiusMm: sumBy(radii, each => each.value * each.shots) / shots,
        hasEnoughShots: shots >= MIN_LOT_SHOTS
      };
    }),
    rivalIds: rivals.map(({ lotId }) => lotId),
    bestLotId: best?.lotId ?? null
  };
}

export function compareLots(
  index: GearIndex,
  sessions: readonly LotSession[]
): LotComparison[] {
  const byConditions = groupBy(
    listLotGroups(index, sessions).filter(
      each => each.positionedShots >= MIN_GROUP_SHOTS
    ),
    ({ session }) => `${session.firearmId} ${session.disciplineCode}`
  );

  return byConditions.flatMap(groups => {
    const { firearmId, disciplineCode } = groups[0]?.session ?? {};

    return disciplineCode
      ? { firearmId, disciplineCode, ...rankLots(groups) }
      : [];
  });
}
