import { memoize } from 'es-toolkit/function/memoize';
import { addDays, daysBetween } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { isSameCalibre } from './calibres';
import type { GearIndex } from './gear-index';
import type { Ammo, Purchase } from './gear-records';
import { listAmmoUses, listSessionsBetween } from './gear-usage';
import { countRoundsHeld } from './stock';

const RATE_DAYS = 90;

/** A first session is not a daily habit. */
const MIN_RATE_DAYS = 7;

export interface Supply {
  calibre: string;
  profiles: Ammo[];
  lots: Purchase[];
  /** Null until a purchase is logged. */
  stock: number | null;
  /** At the recent rate. Null with no stock, or nothing fired lately. */
  daysLeft: number | null;
}

interface CalibreGroup extends Pick<Supply, 'calibre' | 'profiles'> {
  /** Lately, and from which day. */
  fired: number;
  firstFiredDay?: PlainDate;
}

function groupByCalibre(index: GearIndex, today: PlainDate): CalibreGroup[] {
  const groups: CalibreGroup[] = [];
  const findGroup = (calibre: string) =>
    groups.find(({ profiles }) =>
      profiles.every(each => isSameCalibre(each.calibre, calibre))
    );
  const findGroupOnce = memoize(findGroup);
  const byProfile = new Map<string | undefined, CalibreGroup>();

  for (const profile of index.ammo.values()) {
    const { calibre } = profile;
    const group = findGroup(calibre) ?? { calibre, profiles: [], fired: 0 };

    if (group.profiles.push(profile) === 1) {
      groups.push(group);
    }

    byProfile.set(profile.id, group);
  }

  listSessionsBetween(
    index.usage.sessions,
    addDays(today, 1 - RATE_DAYS),
    today
  ).forEach(session =>
    listAmmoUses(session).forEach(use => {
      const { ammoProfileId } = index.purchases.get(use.ammoLotId ?? '') ?? use;
      const group =
        byProfile.get(ammoProfileId) ??
        findGroupOnce(
          index.firearms.get(session.firearmId ?? '')?.calibre ?? ''
        );

      if (group && use.rounds > 0) {
        group.fired += use.rounds;
        group.firstFiredDay ??= session.day;
      }
    })
  );

  return groups.sort((a, b) => b.fired - a.fired);
}

/** What is in stock of each calibre and how long it lasts, the most fired first. */
export function listSupplies(index: GearIndex, today: PlainDate): Supply[] {
  const countDays = (from = today) => daysBetween(from, today) + 1;

  return groupByCalibre(index, today)
    .map(({ calibre, profiles, fired, firstFiredDay }) => {
      const queues = profiles.map(
        ({ id }) => index.purchasesByAmmo.get(id) ?? []
      );
      const lots = queues.flat();
      const stock =
        lots.length > 0 ? countRoundsHeld(index, lots, today) : null;
      // The days before the log, or the calibre, began are not idle ones.
      const days = Math.min(
        RATE_DAYS,
        countDays(index.usage.sessions[0]?.day),
        Math.max(
          countDays(firstFiredDay),
          ...queues.map(([oldest]) => countDays(oldest?.date))
        )
      );
      const daysLeft =
        stock && fired
          ? Math.floor((stock * Math.max(MIN_RATE_DAYS, days)) / fired)
          : null;

      return { calibre, profiles, lots, stock, daysLeft };
    })
    .filter(
      ({ stock, profiles }) => stock || profiles.some(each => !each.isArchived)
    );
}
