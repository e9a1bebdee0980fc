import type { PlainDate } from '../dates/plain-date';
import { leadingCount } from '../sorted';
import type { Firearm, Maintenance } from './gear-records';
import { findOffsetAfter, type FiringHistory } from './gear-usage';
import { getTimeAfter, isShotBefore, type Moment } from './moments';

type Opening = Pick<Firearm, 'openingRoundCount' | 'openingCountDate'>;

type Service = Pick<
  Maintenance,
  'date' | 'time' | 'atRoundCount' | 'carriedRounds'
>;

function getOffset(history: FiringHistory, date: PlainDate, time: string) {
  const moment = { date, time };

  return findOffsetAfter(history, session => isShotBefore(session, moment));
}

/** Sessions before a dated opening count are already in it. */
function getOpeningOffset(
  { openingCountDate }: Opening,
  history: FiringHistory
) {
  return openingCountDate ? getOffset(history, openingCountDate, 'start') : 0;
}

/** The round count at offset 0. */
function getBaseCount(firearm: Opening, history: FiringHistory): number {
  return (firearm.openingRoundCount ?? 0) - getOpeningOffset(firearm, history);
}

/** The opening count plus every round since, warm-up included; up to a moment if one is given. */
export function getRoundCount(
  firearm: Opening,
  history: FiringHistory,
  moment?: Moment
): number {
  const offset = moment
    ? getOffset(history, moment.date, moment.time)
    : history.rounds;

  return Math.max(0, getBaseCount(firearm, history) + offset);
}

/**
 * Where a service lies among the rounds. A program may send one with no time:
 * its count then places it within its day, or else that day's rounds follow it.
 */
export function getServiceOffset(
  { date, time, atRoundCount = -Infinity, carriedRounds = 0 }: Service,
  firearm: Opening,
  history: FiringHistory
): number {
  const offset = time
    ? getOffset(history, date, time) - carriedRounds
    : Math.min(
        atRoundCount - getBaseCount(firearm, history),
        getOffset(history, date, 'end')
      );

  return Math.max(offset, getOffset(history, date, 'start'));
}

export function countRoundsSinceService(
  service: Service,
  firearm: Opening,
  history: FiringHistory
): number {
  const { date, time, atRoundCount, carriedRounds = 0 } = service;
  const offset = time
    ? getOffset(history, date, time) - carriedRounds
    : getServiceOffset(service, firearm, history);
  const isBeforeLog = time
    ? date < (firearm.openingCountDate ?? '')
    : offset <= getOpeningOffset(firearm, history);
  const logged = history.rounds - offset;

  // Rounds that only the opening count holds may have followed it.
  return isBeforeLog && atRoundCount !== undefined
    ? Math.max(logged, getRoundCount(firearm, history) - atRoundCount)
    : logged;
}

/** For a service from before the first session: the rounds of the opening count that followed it. */
export function countCarriedRounds(
  { date, time, atRoundCount = Infinity }: Service & Moment,
  firearm: Opening,
  history: FiringHistory
): number | undefined {
  const isFirst =
    date >= (firearm.openingCountDate ?? '') &&
    getOffset(history, date, time) === getOpeningOffset(firearm, history);
  const carried = (firearm.openingRoundCount ?? 0) - atRoundCount;

  return isFirst && carried > 0 ? carried : undefined;
}

/** The moment that keeps a service with no time where its count places it now. */
export function pinService(
  { date, atRoundCount }: Service,
  firearm: Opening,
  history: FiringHistory
): { time: string; carriedRounds: number | undefined } {
  const offset = getServiceOffset({ date, atRoundCount }, firearm, history);
  const last =
    history.sessions[leadingCount(history.starts, start => start < offset) - 1];

  if (last?.day !== date) {
    const first = { date, time: 'start', atRoundCount };

    return {
      time: first.time,
      carriedRounds: countCarriedRounds(first, firearm, history)
    };
  }

  const time = getTimeAfter(last);

  return {
    time,
    carriedRounds: getOffset(history, date, time) - offset || undefined
  };
}
