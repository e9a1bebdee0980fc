import type { AmmoChoice } from '../schemas/session-ammo.schema';

/** The rounds of a split session that one lot or profile gave, and their group. */
export interface LotShare extends AmmoChoice {
  rounds: number;
  positionedShots: number;
  meanRadiusMm: number | null;
}
