import { maxBy } from 'es-toolkit/array/maxBy';
import type { GearIndex } from './gear-index';
import type { Firing } from './gear-usage';
import type { LotShare } from './lot-shares';

type Grouped = Pick<LotShare, 'positionedShots' | 'meanRadiusMm'>;

/** One lot's shots in one session. */
export interface LotGroup<Session> extends Grouped {
  session: Session;
  lotId: string;
}

/** A group for each lot that a session names. Once that has run out, it is of the lot that gave most. */
export function listLotGroups<Session extends Firing & Grouped>(
  index: GearIndex,
  sessions: readonly Session[]
): LotGroup<Session>[] {
  const groups: LotGroup<Session>[] = [];

  sessions.forEach(session =>
    (session.lotShares ?? [session]).forEach((share, use) => {
      const { ammoLotId, positionedShots, meanRadiusMm } = share;

      if (ammoLotId) {
        const draws = index.drawsBySession
          .get(session.id)
          ?.filter(draw => draw.use === use);
        const main = draws && maxBy(draws, draw => draw.rounds)?.lot;

        groups.push({
          session,
          lotId: main?.id ?? ammoLotId,
          positionedShots,
          meanRadiusMm
        });
      }
    })
  );

  return groups;
}
