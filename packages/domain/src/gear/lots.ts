import type { PlainDate } from '../dates/plain-date';
import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { SessionGear } from '../schemas/session.schema';
import type { GearIndex } from './gear-index';
import type { Purchase } from './gear-records';
import { listAmmoUses, roundsFired, type Firing } from './gear-usage';
import type { Draw } from './lot-draws';
import { getStock } from './stock';

type GearChoices = Pick<GearIndex, 'firearms' | 'purchases' | 'ammo'>;

/** In currency units and never rounded. */
export function getLotPrice({
  totalPriceCents,
  quantity
}: Pick<Purchase, 'totalPriceCents' | 'quantity'>): number | undefined {
  return totalPriceCents === undefined
    ? undefined
    : totalPriceCents / (quantity * 100);
}

/** Where each of a session's rounds came from. */
export function listDraws(index: GearIndex, session: Firing): readonly Draw[] {
  return (
    index.drawsBySession.get(session.id) ?? [
      {
        lot: index.purchases.get(session.ammoLotId ?? ''),
        rounds: roundsFired(session),
        use: 0
      }
    ]
  );
}

/** A round costs what was paid for its lot, or else the price that the session kept. */
export function getDrawPrice(
  session: Firing,
  { lot, use }: Draw
): number | undefined {
  return (lot && getLotPrice(lot)) ?? listAmmoUses(session)[use]?.pricePerRound;
}

/** Not rounded, so that sums stay right. Null when any round's price is unknown. */
export function getAmmoCents(index: GearIndex, session: Firing): number | null {
  const draws = listDraws(index, session);
  let cents = 0;

  for (let at = 0; at < draws.length; at++) {
    const draw = draws[at] as Draw;
    const price = draw.rounds && getDrawPrice(session, draw);

    if (price === undefined) {
      return null;
    }

    cents += price * draw.rounds * 100;
  }

  return cents;
}

/**
 * The ammunition fields of a session, for a lot's id or a profile's. Where no
 * price was paid, the profile's is copied, so that a later one changes nothing.
 */
export function getAmmoChoice(
  index: GearChoices,
  id: string | undefined
): AmmoChoice {
  const lot = id ? index.purchases.get(id) : undefined;
  const profile = index.ammo.get(lot?.ammoProfileId ?? id ?? '');

  return {
    ammoLotId: lot?.id,
    ammoProfileId: lot ? undefined : profile?.id,
    pricePerRound:
      lot?.totalPriceCents === undefined ? profile?.pricePerRound : undefined
  };
}

/** Gear that can still be picked, at today's price: for a new session. */
export function currentGear(
  index: GearChoices,
  gear: SessionGear
): SessionGear {
  const firearm = index.firearms.get(gear.firearmId ?? '');
  const lot = index.purchases.get(gear.ammoLotId ?? '');
  const profile = index.ammo.get(
    lot?.ammoProfileId ?? gear.ammoProfileId ?? ''
  );
  const ammo = [lot, profile].find(each => each && !each.isArchived);

  return {
    firearmId: firearm?.isArchived ? undefined : firearm?.id,
    ...getAmmoChoice(index, profile?.isArchived ? undefined : ammo?.id)
  };
}

/** Once its lot is spent, a new session moves on to the profile's oldest lot with rounds left. */
export function withStockedLot(
  index: GearIndex,
  gear: SessionGear,
  day: PlainDate
): SessionGear {
  const spent = index.purchases.get(gear.ammoLotId ?? '');
  const next =
    spent && spent.date <= day && getStock(index, spent, day) <= 0
      ? index.purchasesByAmmo
          .get(spent.ammoProfileId)
          ?.find(lot => !lot.isArchived && getStock(index, lot, day) > 0)
      : undefined;

  return next ? { ...gear, ...getAmmoChoice(index, next.id) } : gear;
}
