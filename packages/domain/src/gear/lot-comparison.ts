import { sumBy } from 'es-toolkit/math';
import type { DisciplineCode } from '../disciplines/disciplines';
import type { SessionSummary } from '../sessions/session-summary';
import { groupBy, groupByKey } from '../group-by';
import type { GearIndex } from './gear-index';
import type { Firing } from './gear-usage';
import { listLotGroups, type LotGroup } from './lot-groups';

/** A smaller group sits so close to its own centre that it flatters the lot. */
const MIN_GROUP_SHOTS = 10;

const MIN_LOT_SHOTS = 30;

/** Standard deviation over mean, for the radii of a round normal group. */
const RADIUS_VARIATION = Math.sqrt(4 / Math.PI - 1);
const Z_95_PERCENT = 1.96;

type LotSession = Firing &
  Pick<SessionSummary, 'disciplineCode' | 'positionedShots' | 'meanRadiusMm'>;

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
  /** Tightest first; lots with too few shots come last. */
  lots: LotResult[];
  /** Set only when the lead is more than chance would give. */
  bestLotId: string | null;
}

function summariseLot(
  lotId: string,
  sessions: LotGroup<LotSession>[]
): LotResult {
  const shots = sumBy(sessions, each => each.positionedShots);

  return {
    lotId,
    shots,
    meanRadiusMm:
      sumBy(sessions, each => (each.meanRadiusMm ?? 0) * each.positionedShots) /
      shots,
    hasEnoughShots: shots >= MIN_LOT_SHOTS
  };
}

function standardError({ meanRadiusMm, shots }: LotResult): number {
  return (RADIUS_VARIATION * meanRadiusMm) / Math.sqrt(shots);
}

function clearLeader(lots: LotResult[]): string | null {
  const [best, ...rivals] = lots.filter(lot => lot.hasEnoughShots);

  return best &&
    rivals.length > 0 &&
    rivals.every(
      rival =>
        rival.meanRadiusMm - best.meanRadiusMm >
        Z_95_PERCENT * Math.hypot(standardError(best), standardError(rival))
    )
    ? best.lotId
    : null;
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

  return byConditions.flatMap(group => {
    const { firearmId, disciplineCode } = group[0]?.session ?? {};
    const lots = Array.from(
      groupByKey(group, each => each.lotId),
      ([lotId, own]) => summariseLot(lotId, own)
    ).sort(
      (a, b) =>
        Number(b.hasEnoughShots) - Number(a.hasEnoughShots) ||
        a.meanRadiusMm - b.meanRadiusMm
    );

    return disciplineCode
      ? { firearmId, disciplineCode, lots, bestLotId: clearLeader(lots) }
      : [];
  });
}
