import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import type { SessionGear } from '../schemas/session.schema';
import type { GearIndex } from './gear-index';
import type { Purchase } from './gear-records';
import { roundsFired, type Firing } from './gear-usage';
import type { Draw } from './lot-draws';

type GearChoices = Pick<GearIndex, 'firearms' | 'purchases' | 'ammo'>;

export function countFiredFromLot(index: GearIndex, lotId: string): number {
  return (
    (index.usage.firedByLot.get(lotId) ?? 0) +
    (index.drawnByLot.get(lotId) ?? 0)
  );
}

/** Bought, plus corrections, minus fired. It can be negative. */
export function getStock(
  index: GearIndex,
  lot: Pick<Purchase, 'id' | 'quantity' | 'corrections'>
): number {
  return (
    lot.quantity +
    sumBy(lot.corrections ?? [], ({ rounds }) => rounds) -
    countFiredFromLot(index, lot.id)
  );
}

/** An overdrawn lot holds nothing, and takes nothing from the others. */
export function countRoundsHeld(
  index: GearIndex,
  lots: readonly Purchase[]
): number {
  return sumBy(lots, lot => Math.max(0, getStock(index, lot)));
}

/** The lot with a correction that makes its stock what the user counted. */
export function withCountedStock<Lot extends Purchase>(
  index: GearIndex,
  lot: Lot,
  counted: number,
  date: PlainDate
): Lot {
  const rounds = counted - getStock(index, lot);

  return rounds === 0
    ? lot
    : {
        ...lot,
        corrections: [...(lot.corrections ?? []), { date, rounds, counted }]
      };
}

/** In currency units and never rounded. */
export function getLotPrice({
  totalPriceCents,
  quantity
}: Pick<Purchase, 'totalPriceCents' | 'quantity'>): number | undefined {
  return totalPriceCents === undefined
    ? undefined
    : totalPriceCents / (quantity * 100);
}

/** Where a session's rounds came from, if its own lot ran out. No draw is empty. */
function drawsOf(
  index: GearIndex,
  session: Firing
): readonly Draw[] | undefined {
  const others = index.drawsBySession.get(session.id);
  const lot = others && index.purchases.get(session.ammoLotId ?? '');

  if (!others || !lot) {
    return undefined;
  }

  const rounds = roundsFired(session) - sumBy(others, draw => draw.rounds);

  return rounds > 0 ? [{ lot, rounds }, ...others] : others;
}

/** The lot that gave most of a session's rounds: the one it names, until that runs out. */
export function findMainLotId(
  index: GearIndex,
  session: Firing
): string | undefined {
  const draws = drawsOf(index, session);

  return draws ? maxBy(draws, draw => draw.rounds)?.lot.id : session.ammoLotId;
}

/** Each round costs what was paid for its lot, or else the price that the session kept. */
export function getPricePerRound(
  index: GearIndex,
  session: Firing
): number | undefined {
  const draws = drawsOf(index, session);
  const priceOf = (source?: Purchase) =>
    (source && getLotPrice(source)) ?? session.pricePerRound;

  if (!draws) {
    return priceOf(index.purchases.get(session.ammoLotId ?? ''));
  }

  let paid = 0;

  for (const draw of draws) {
    const price = priceOf(draw.lot);

    if (price === undefined) {
      return undefined;
    }

    paid += price * draw.rounds;
  }

  return paid / roundsFired(session);
}

/**
 * The ammunition fields of a session, for a lot's id or a profile's. Where no
 * price was paid, the profile's is copied, so that a later one changes nothing.
 */
export function getAmmoChoice(
  index: GearChoices,
  id: string | undefined
): Omit<SessionGear, 'firearmId'> {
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
    spent && getStock(index, spent) <= 0
      ? index.purchasesByAmmo
          .get(spent.ammoProfileId)
          ?.find(
            lot =>
              !lot.isArchived && lot.date <= day && getStock(index, lot) > 0
          )
      : undefined;

  return next ? { ...gear, ...getAmmoChoice(index, next.id) } : gear;
}
