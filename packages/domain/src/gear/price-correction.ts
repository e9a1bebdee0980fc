import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { SessionGear } from '../schemas/session.schema';
import type { GearIndex } from './gear-index';
import type { Ammo } from './gear-records';
import { listAmmoUses } from './gear-usage';

/** A profile with the price that it had. */
type Priced = Pick<Ammo, 'id' | 'pricePerRound'>;

function keptPrice(index: GearIndex, profile: Priced, use: AmmoChoice) {
  const lot = index.purchases.get(use.ammoLotId ?? '');

  return (
    (lot?.ammoProfileId ?? use.ammoProfileId) === profile.id &&
    lot?.totalPriceCents === undefined &&
    use.pricePerRound === profile.pricePerRound
  );
}

/** The ids of the sessions that copied this price from the profile. */
export function listSessionsAtPrice(
  index: GearIndex,
  profile: Priced
): string[] {
  return index.usage.sessions
    .filter(session =>
      listAmmoUses(session).some(use => keptPrice(index, profile, use))
    )
    .map(({ id }) => id);
}

export function correctPrice<Gear extends SessionGear>(
  index: GearIndex,
  gear: Gear,
  profile: Priced,
  pricePerRound: number
): Gear {
  const correct = <Use extends AmmoChoice>(use: Use): Use =>
    keptPrice(index, profile, use) ? { ...use, pricePerRound } : use;

  return { ...correct(gear), otherLots: gear.otherLots?.map(correct) };
}
