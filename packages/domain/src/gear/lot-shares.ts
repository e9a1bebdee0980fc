import { sumBy } from 'es-toolkit/math';
import { MIN_GROUP_SHOTS, groupShotsByFace } from '../analysis/face-figures';
import { measureGroup, poolGroups } from '../analysis/group';
import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { Session } from '../schemas/session.schema';
import type { CountedShot, CountedShots } from '../sessions/counted-shots';
import { listSeriesNumbers } from '../sessions/session-totals';
import { hasPosition } from '../sessions/shot';

/** The rounds of a split session that one lot or profile gave, and their group. */
export interface LotShare extends AmmoChoice {
  rounds: number;
  positionedShots: number;
  meanRadiusMm: number | null;
}

interface Round {
  seriesNo?: number;
  shot?: CountedShot;
  /** Undefined for the session's main ammunition. */
  part?: AmmoChoice;
}

/** In firing order: warm-up, scored, unscored. */
function listRounds(session: Session, counted: CountedShots): Round[] {
  const { totals = [] } = session.capture;
  const numbers = listSeriesNumbers(totals);
  const repeat = (length: number, seriesNo?: number) =>
    Array.from({ length }, () => ({ seriesNo }));

  return [
    ...repeat(counted.warmupRounds),
    ...counted.series.flat().map(shot => ({ seriesNo: shot.seriesNo, shot })),
    ...totals.flatMap(({ shots }, at) => repeat(shots, numbers[at])),
    ...repeat(counted.unscoredRounds)
  ];
}

/** Each shot is measured from the centre of its own lot's group on its face. */
function measureGroups(rounds: Round[], { discipline }: CountedShots) {
  const series = rounds.flatMap(({ shot }) => (shot ? [[shot]] : []));
  const groups = groupShotsByFace({ discipline, series })
    .map(({ shots }) => shots.filter(hasPosition))
    .filter(shots => shots.length >= MIN_GROUP_SHOTS)
    .flatMap(shots => measureGroup(shots) ?? []);

  return poolGroups(groups);
}

/**
 * Divides a session among its main ammunition, which comes first, and its other
 * lots. The shares add up to the rounds fired, however the session is edited.
 */
export function listLotShares(
  session: Session,
  counted: CountedShots
): LotShare[] | undefined {
  const { otherLots = [] } = session;

  if (otherLots.length === 0) {
    return undefined;
  }

  const rounds = listRounds(session, counted);

  for (const round of rounds) {
    round.part = otherLots.find(({ series }) =>
      series?.includes(round.seriesNo ?? 0)
    );
  }

  // The lots that are given by rounds end the session, in their order.
  const free = rounds.filter(({ part }) => !part);

  free.splice(0, free.length - sumBy(otherLots, part => part.rounds ?? 0));

  for (const part of otherLots) {
    free.splice(0, part.rounds ?? 0).forEach(round => (round.part = part));
  }

  return [session, ...otherLots].map(choice => {
    const { ammoLotId, ammoProfileId, pricePerRound } = choice;
    const own = rounds.filter(({ part = session }) => part === choice);

    return {
      ammoLotId,
      ammoProfileId,
      pricePerRound,
      rounds: own.length,
      ...measureGroups(own, counted)
    };
  });
}
