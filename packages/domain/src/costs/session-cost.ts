import type { GearIndex } from '../gear/gear-index';
import {
  firingOrder,
  getFiringHistory,
  NO_FIREARM,
  findOffsetAfter,
  roundsFired,
  type Firing
} from '../gear/gear-usage';
import { getAmmoCents } from '../gear/lots';
import { spreadUpkeep } from './upkeep';

export interface SessionCost {
  /** Warm-up included. */
  rounds: number;
  /** Not rounded, so that sums stay right. Null when the price is unknown. */
  ammoCents: number | null;
  upkeepCents: number;
}

export function getSessionCost(index: GearIndex, session: Firing): SessionCost {
  const firearmId = session.firearmId ?? NO_FIREARM;
  const rounds = roundsFired(session);
  const { centsThrough } = spreadUpkeep(index, firearmId);
  const start = findOffsetAfter(
    getFiringHistory(index.usage, firearmId),
    other => firingOrder(other, session) < 0
  );

  return {
    rounds,
    ammoCents: getAmmoCents(index, session),
    upkeepCents: centsThrough(start + rounds) - centsThrough(start)
  };
}
