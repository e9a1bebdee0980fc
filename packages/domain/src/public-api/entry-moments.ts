import { omit } from 'es-toolkit/object';
import {
  getFiringHistory,
  listSessionsBetween,
  type GearUsage
} from '../gear/gear-usage';
import { resolveTime } from '../gear/moments';
import { getRoundCount, pinService } from '../gear/round-count';
import type { PlainDate } from '../dates/plain-date';
import { isSameJson } from '../json';
import type { Data } from '../schemas/kinds';
import type { Fields } from './public-shape';

/*
 * The app notes when in its day each log entry was made. A program need not, so
 * these fill that in as its record arrives.
 */

export interface Clock {
  now: string;
  today: PlainDate;
}

export function stampPurchase(
  purchase: Data<'purchases'>,
  stored: Data<'purchases'> | undefined,
  { now, today }: Clock
): Data<'purchases'> {
  return {
    ...purchase,
    enteredAt: purchase.enteredAt ?? (stored ? undefined : now),
    corrections: purchase.corrections?.map(correction => {
      const { date, rounds, counted } = correction;
      const known = stored?.corrections?.find(
        each =>
          each.date === date &&
          each.rounds === rounds &&
          each.counted === counted
      );

      return { ...(known ?? (date === today && { time: now })), ...correction };
    })
  };
}

/** One with a sequence is ordered by that. */
export function stampSight(
  entry: Data<'sights'>,
  { now }: Clock
): Data<'sights'> {
  return entry.sequence === undefined ? { enteredAt: now, ...entry } : entry;
}

/** True when a service must be placed anew. */
export function needsPinning(
  service: Data<'maintenance'>,
  stored: Data<'maintenance'> | undefined
): boolean {
  return stored
    ? service.time === stored.time &&
        (['firearmId', 'date', 'atRoundCount'] as const).some(
          name => service[name] !== stored[name]
        )
    : service.time === undefined;
}

/** Today's with no count takes the clock's time. A count beyond the logged rounds awaits its sessions, so it fixes no moment. */
export function stampService(
  { time: _time, carriedRounds: _carried, ...service }: Data<'maintenance'>,
  firearm: Data<'firearms'> | undefined,
  usage: GearUsage,
  { now, today }: Clock
): Data<'maintenance'> {
  const { firearmId, date, atRoundCount = Infinity } = service;
  const history = getFiringHistory(usage, firearmId);

  if (service.atRoundCount === undefined && date === today) {
    const time = resolveTime(
      { date, time: undefined },
      listSessionsBetween(history.sessions, date, date),
      { today, now: Date.parse(now) }
    );

    return { ...service, time };
  }

  return firearm &&
    atRoundCount <= getRoundCount(firearm, history, { date, time: 'end' })
    ? { ...service, ...pinService(service, firearm, history) }
    : service;
}

/** What the server fills in from its clock, the account's zone or its other records. */
const STAMPS = ['day', 'timeZone', 'enteredAt', 'time', 'carriedRounds'];

/** True when a record that is sent again differs from the stored one only in its stamps. */
export function isSentAgain(
  sent: Fields,
  made: Fields,
  stored: Fields
): boolean {
  const isSession = 'capture' in made;
  const stamps = STAMPS.concat(isSession ? 'pricePerRound' : []).filter(
    name => !(name in sent)
  );

  return isSameJson(omit(made, stamps), omit(stored, stamps));
}
