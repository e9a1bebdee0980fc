import { addDays, daysBetween } from '../../src/dates/calendar';
import type { Maintenance, Purchase } from '../../src/gear/gear-records';
import type { Firing } from '../../src/gear/gear-usage';
import type { Limit } from '../../src/schemas/licence.schema';

/** They span a new year. */
export const DAYS = Array.from({ length: 12 }, (_, at) =>
  addDays('2026-12-26', at)
);
export const HOURS = [10, 11, 12, 13, 14, 15];
export const CALIBRES = { rimfire: '.22 LR', nine: '9 mm' } as Record<
  string,
  string
>;
export const FIREARM_IDS = ['pistol', 'spare'];

export const toInstant = (day: string, hour: number) =>
  `${day}T${hour}:00:00.000Z`;

export interface History {
  /** Each list is in the order of entry. */
  purchases: Purchase[];
  maintenance: Maintenance[];
  sessions: Firing[];
  limits: Limit[];
}

/** Lives through the days hour by hour, and fires one round at a time. */
export function keepStockLedger({ purchases, maintenance, sessions }: History) {
  const lots = DAYS.flatMap(day =>
    purchases.filter(({ date }) => date === day)
  );
  const stock = new Map(lots.map(lot => [lot, lot.quantity]));
  const stocksByDay = new Map<string, number[]>();
  const ammoCents = new Map<Firing, number>();
  const sinceService = new Map(FIREARM_IDS.map(id => [id, 0]));
  /** The session of each round that a payment is spread over. */
  const payments: { firearmId: string; cents: number; rounds: Firing[] }[] = [];
  const findPayment = (id?: string) =>
    payments.filter(each => each.firearmId === id).at(-1);
  const hasRounds = (lot: Purchase) => (stock.get(lot) ?? 0) > 0;

  function fire(session: Firing) {
    const { firearmId = '', shotCount, warmupShots } = session;
    let cents = 0;

    for (const use of session.lotShares ?? [
      { ...session, rounds: shotCount + warmupShots }
    ]) {
      const named = lots.find(({ id }) => id === use.ammoLotId);
      const { ammoProfileId } = named ?? use;
      const open = lots.filter(
        lot => lot.ammoProfileId === ammoProfileId && lot.date <= session.day
      );

      for (let round = 0; round < use.rounds; round++) {
        const lot =
          [...(named ? [named] : []), ...open].find(hasRounds) ?? named;

        cents +=
          lot?.totalPriceCents === undefined
            ? (use.pricePerRound ?? NaN) * 100
            : lot.totalPriceCents / lot.quantity;
        sinceService.set(firearmId, (sinceService.get(firearmId) ?? 0) + 1);
        findPayment(firearmId)?.rounds.push(session);

        if (lot) {
          stock.set(lot, (stock.get(lot) ?? 0) - 1);
        }
      }
    }

    ammoCents.set(session, cents);
  }

  function serve({ firearmId, costCents = 0 }: Maintenance) {
    const last = findPayment(firearmId);

    sinceService.set(firearmId, 0);

    if (last?.rounds.length === 0) {
      last.cents += costCents;
    } else if (costCents > 0) {
      payments.push({ firearmId, cents: costCents, rounds: [] });
    }
  }

  for (const day of DAYS) {
    for (const time of [
      'start',
      ...HOURS.map(hour => toInstant(day, hour)),
      'end'
    ]) {
      const isNow = (entry: { date: string; time?: string }) =>
        entry.date === day && entry.time === time;

      sessions
        .filter(({ shotAt }) => shotAt === Date.parse(time))
        .forEach(fire);
      maintenance.filter(isNow).forEach(serve);

      for (const lot of lots) {
        for (const { counted, rounds } of lot.corrections?.filter(isNow) ??
          []) {
          stock.set(lot, counted ?? (stock.get(lot) ?? 0) + rounds);
        }
      }
    }

    stocksByDay.set(
      day,
      purchases.map(lot => (lot.date <= day ? (stock.get(lot) ?? 0) : 0))
    );
  }

  return { stocksByDay, ammoCents, sinceService, payments };
}

/** Charges each purchase on its day, adding up every window afresh. */
export function keepQuotaLedger({ purchases, limits }: History) {
  const charged = new Map(limits.map(limit => [limit, [] as Purchase[]]));
  const over = new Map<string, number>();

  function getRoom(
    limit: Limit,
    { date, firearmId }: Pick<Purchase, 'date' | 'firearmId'>
  ): number {
    const own = (charged.get(limit) ?? []).filter(
      each => !limit.isPerFirearm || each.firearmId === firearmId
    );
    const windows =
      limit.basis === 'trailing'
        ? Array.from({ length: limit.days }, (_, ahead) =>
            own.filter(each => {
              const age = daysBetween(each.date, date) + ahead;

              return age >= 0 && age < limit.days;
            })
          )
        : [
            own.filter(
              each =>
                limit.basis === 'permit' ||
                each.date.startsWith(date.slice(0, 4))
            )
          ];

    return (
      limit.quantity -
      Math.max(
        ...windows.map(all => all.reduce((sum, each) => sum + each.quantity, 0))
      )
    );
  }

  const listCovering = ({
    date,
    ammoProfileId
  }: Pick<Purchase, 'date' | 'ammoProfileId'>) =>
    limits.filter(
      limit =>
        (!limit.calibre || limit.calibre === CALIBRES[ammoProfileId]) &&
        (limit.basis !== 'permit' || (limit.from <= date && date <= limit.to))
    );

  function chooseLimits(purchase: Purchase): Limit[] {
    const covering = listCovering(purchase);
    const permits = DAYS.flatMap(day =>
      covering.filter(each => each.basis === 'permit' && each.to === day)
    );
    const quotas = covering.filter(
      ({ basis }) => basis !== 'permit' && basis !== 'stock'
    );
    const fits = (limit: Limit) =>
      getRoom(limit, purchase) >= purchase.quantity;
    const permit =
      permits.find(each => 'id' in each && each.id === purchase.chargedTo) ??
      permits.find(fits);

    if (purchase.isReload || purchase.isUsedAtRange) {
      return [];
    }

    if (purchase.chargedTo === 'quota' || permits.length === 0) {
      return quotas;
    }

    if (permit) {
      return [permit];
    }

    return quotas.length > 0 && quotas.every(fits)
      ? quotas
      : permits.slice(0, 1);
  }

  for (const purchase of DAYS.flatMap(day =>
    purchases.filter(({ date }) => date === day)
  )) {
    const chosen = chooseLimits(purchase);
    const room = Math.max(
      0,
      Math.min(...chosen.map(limit => getRoom(limit, purchase)))
    );

    over.set(purchase.id, Math.max(0, purchase.quantity - room));
    chosen.forEach(limit => charged.get(limit)?.push(purchase));
  }

  return { over, getRoom, listCovering, chooseLimits };
}
