import { addDays, daysBetween } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { isSameCalibre } from './calibres';
import type { GearIndex } from './gear-index';
import type { Ammo } from './gear-records';
import { listAmmoUses, listSessionsBetween } from './gear-usage';
import { countRoundsHeld } from './stock';

const RATE_DAYS = 90;

/** A first session is not a daily habit. */
const MIN_RATE_DAYS = 7;

export interface Supply {
  calibre: string;
  profiles: Ammo[];
  /** Null until a purchase is logged. */
  stock: number | null;
  /** At the recent rate. Null with no stock, or nothing fired lately. */
  daysLeft: number | null;
}

/** What is in stock of each calibre and how long it lasts, the most fired first. */
export function listSupplies(index: GearIndex, today: PlainDate): Supply[] {
  const groups: { calibre: string; profiles: Ammo[]; fired: number }[] = [];
  const groupsByCalibre = new Map<
    string,
    (typeof groups)[number] | undefined
  >();

  function findGroup(calibre: string) {
    if (!groupsByCalibre.has(calibre)) {
      groupsByCalibre.set(
        calibre,
        groups.find(({ profiles }) =>
          profiles.every(each => isSameCalibre(each.calibre, calibre))
        )
      );
    }

    return groupsByCalibre.get(calibre);
  }

  for (const profile of index.ammo.values()) {
    const { calibre } = profile;
    const group = findGroup(calibre) ?? { calibre, profiles: [], fired: 0 };

    if (group.profiles.push(profile) === 1) {
      groups.push(group);
      groupsByCalibre.set(calibre, group);
    }
  }

  const { sessions } = index.usage;
  const loggedDays = daysBetween(sessions[0]?.day ?? today, today) + 1;
  const days = Math.max(MIN_RATE_DAYS, Math.min(RATE_DAYS, loggedDays));

  listSessionsBetween(sessions, addDays(today, 1 - days), today).forEach(
    session =>
      listAmmoUses(session).forEach(({ ammoLotId, ammoProfileId, rounds }) => {
        const lot = index.purchases.get(ammoLotId ?? '');
        const gear =
          index.ammo.get(lot?.ammoProfileId ?? ammoProfileId ?? '') ??
          index.firearms.get(session.firearmId ?? '');
        const group = gear && findGroup(gear.calibre);

        if (group) {
          group.fired += rounds;
        }
      })
  );

  return groups
    .sort((a, b) => b.fired - a.fired)
    .map(({ calibre, profiles, fired }) => {
      const lots = profiles.flatMap(
        ({ id }) => index.purchasesByAmmo.get(id) ?? []
      );
      const stock =
        lots.length > 0 ? countRoundsHeld(index, lots, today) : null;
      const daysLeft =
        stock && fired ? Math.floor((stock * days) / fired) : null;

      return { calibre, profiles, stock, daysLeft };
    })
    .filter(
      ({ stock, profiles }) => stock || profiles.some(each => !each.isArchived)
    );
}
