import { mean } from 'es-toolkit/math';
import type { Group } from '../analysis/group';
import type { Discipline } from '../disciplines/disciplines';
import type { FaceCode } from '../disciplines/faces';
import { sumOfTotals } from '../scoring/totals';
import type { SessionSummary } from '../sessions/session-summary';
import { toTenths, weigh } from '../analysis/evidence';
import type { Fault } from '../schemas/finding.schema';

const MIN_SHOTS = 5;
const MIN_SHOTS_FOR_SHAPE = 10;
/** Sights get moved, so only the latest sessions say where they point now. */
const OFFSET_SESSIONS = 5;
/** In standard deviations of the group: a normal day's drift, and the least offset worth a word. */
const DAILY_DRIFT = 0.2;
const MIN_OFFSET = 0.4;
const MIN_STRETCH = 1.25;

const getAxisVariance = (group: Group) =>
  (group.varianceX + group.varianceY) / 2;

/** The latest firearm's groups on a face, each with what centring it would have gained. */
function listFaceGroups(
  face: FaceCode | null,
  sessions: readonly SessionSummary[],
  { stages }: Discipline
) {
  const usable = sessions.flatMap(({ faces, series, firearmId }) => {
    const { group, potential = null } =
      faces.find(each => each.face === face) ?? {};
    const total = sumOfTotals(
      series.filter(({ stage }) => stages[stage]?.face === face)
    );

    return group && group.shots >= MIN_SHOTS
      ? {
          ...group,
          firearmId,
          gain: potential === null ? null : potential - total
        }
      : [];
  });

  return usable
    .filter(({ firearmId }) => firearmId === usable[0]?.firearmId)
    .slice(0, OFFSET_SESSIONS);
}

function measureOffset(groups: readonly Group[]) {
  const xMm = mean(groups.map(({ centre }) => centre.xMm));
  const yMm = mean(groups.map(({ centre }) => centre.yMm));
  const distance = Math.hypot(xMm, yMm);
  const along = groups.map(group => ({
    value: (group.centre.xMm * xMm + group.centre.yMm * yMm) / distance,
    variance: getAxisVariance(group) * (1 / group.shots + DAILY_DRIFT ** 2)
  }));
  const isStillThere = (along[0]?.value ?? 0) >= distance / 2;

  return isStillThere &&
    distance >= MIN_OFFSET * Math.sqrt(mean(groups.map(getAxisVariance))) &&
    weigh(along).isClear
    ? { xMm: toTenths(xMm), yMm: toTenths(yMm) }
    : null;
}

export function findOffCentreGroup(
  sessions: readonly SessionSummary[],
  discipline: Discipline
): Fault | null {
  const { code, stages } = discipline;
  const faces = [...new Set(stages.map(({ face }) => face))];

  for (const face of faces) {
    const groups = listFaceGroups(face, sessions, discipline);
    const offset = groups.length > 0 && measureOffset(groups);

    if (offset) {
      const pointsLost = toTenths(
        mean(groups.flatMap(({ gain }) => gain ?? []))
      );

      return {
        rule: 'off-centre',
        disciplineCode: code,
        sessions: groups.length,
        ...offset,
        ...(pointsLost > 0 && { pointsLost }),
        ...(faces.length > 1 && {
          stage: stages.findIndex(stage => stage.face === face)
        })
      };
    }
  }

  return null;
}

export function findStretchedGroup(
  sessions: readonly SessionSummary[],
  { code }: Discipline
): Fault | null {
  const bySession = sessions
    .map(({ faces }) =>
      faces.flatMap(({ group }) =>
        group &&
        group.shots >= MIN_SHOTS_FOR_SHAPE &&
        group.varianceX * group.varianceY > 0
          ? [group]
          : []
      )
    )
    .filter(groups => groups.length > 0);
  const { value, isClear } = weigh(
    bySession.flat().map(({ varianceX, varianceY, shots }) => ({
      value: Math.log(varianceY / varianceX) / 2,
      // A normal group would have 1 / (n − 1); real ones have more strays.
      variance: 1.3 / (shots - 1)
    }))
  );
  const ratio = Math.exp(Math.abs(value));

  return isClear && ratio >= MIN_STRETCH
    ? {
        rule: value > 0 ? 'tall-group' : 'wide-group',
        disciplineCode: code,
        sessions: bySession.length,
        ratio: toTenths(ratio)
      }
    : null;
}
