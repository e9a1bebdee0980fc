import type { PlainDate } from '../dates/plain-date';
import type { Firearm, Maintenance } from './gear-records';
import {
  findOffsetAfter,
  getOffsetAtDayStart,
  type FiringHistory
} from './gear-usage';

type Opening = Pick<Firearm, 'openingRoundCount' | 'openingCountDate'>;

function getOffsetAtDayEnd(history: FiringHistory, day: PlainDate): number {
  return findOffsetAfter(history, session => session.day <= day);
}

/** Sessions before a dated opening count are already in it. */
function getOpeningOffset(
  { openingCountDate }: Opening,
  history: FiringHistory
): number {
  return openingCountDate ? getOffsetAtDayStart(history, openingCountDate) : 0;
}

function countAtOffset(
  firearm: Opening,
  history: FiringHistory,
  offset: number
): number {
  return (
    (firearm.openingRoundCount ?? 0) +
    offset -
    getOpeningOffset(firearm, history)
  );
}

/** The opening count plus every round since, warm-up included; up to the end of a day if one is given. */
export function getRoundCount(
  firearm: Opening,
  history: FiringHistory,
  day?: PlainDate
): number {
  return Math.max(
    0,
    countAtOffset(
      firearm,
      history,
      day ? getOffsetAtDayEnd(history, day) : history.rounds
    )
  );
}

/**
 * Where a service lies among the rounds. Its date decides, since a written
 * count goes stale when old sessions arrive; the count only places it within
 * its day. With no count, that day's rounds come after it.
 */
export function getServiceOffset(
  { date, atRoundCount }: Pick<Maintenance, 'date' | 'atRoundCount'>,
  firearm: Opening,
  history: FiringHistory
): number {
  const written =
    (atRoundCount ?? -Infinity) - countAtOffset(firearm, history, 0);

  return Math.min(
    Math.max(written, getOffsetAtDayStart(history, date)),
    getOffsetAtDayEnd(history, date)
  );
}

export function countRoundsSinceService(
  service: Pick<Maintenance, 'date' | 'atRoundCount'>,
  firearm: Opening,
  history: FiringHistory
): number {
  const offset = getServiceOffset(service, firearm, history);
  const logged = history.rounds - offset;

  // A service from before the log began was followed by rounds that only the opening count holds.
  return service.atRoundCount !== undefined &&
    offset <= getOpeningOffset(firearm, history)
    ? Math.max(logged, getRoundCount(firearm, history) - service.atRoundCount)
    : logged;
}
