import { sumBy } from 'es-toolkit/math';
import type { Firing } from '../gear/gear-usage';
import type { Session } from '../schemas/session.schema';
import { packedShotCount } from '../sessions/packed-shots';
import { summariseSession } from '../sessions/session-summary';

/**
 * Enough of a session for a round count and its ammunition, where no summary is at hand and making
 * 10,000 would take a second. Flagged warm-up shots may be among `shotCount`: only the sum is right.
 */
export function getFiring(id: string, session: Session): Firing {
  if (session.shotRoles ?? session.unscoredRounds ?? session.otherLots) {
    return summariseSession(id, session);
  }

  return {
    id,
    day: session.day,
    shotAt: Date.parse(session.date),
    firearmId: session.firearmId,
    ammoLotId: session.ammoLotId,
    ammoProfileId: session.ammoProfileId,
    pricePerRound: session.pricePerRound,
    shotCount:
      packedShotCount(session.capture.shots) +
      sumBy(session.capture.totals ?? [], series => series.shots),
    warmupShots: session.extraWarmupRounds ?? 0
  };
}
