import type { PlainDate } from '../dates/plain-date';
import type { Firearm, Maintenance } from './gear-book';
import { placeAfter, placeAtStartOf, type RoundLine } from './gear-usage';

type Opening = Pick<Firearm, 'openingRoundCount' | 'openingCountDate'>;

function placeAtEndOf(line: RoundLine, day: PlainDate): number {
  return placeAfter(line, session => session.day <= day);
}

/** Sessions before a dated opening count are already in it. */
function openingPlace({ openingCountDate }: Opening, line: RoundLine): number {
  return openingCountDate ? placeAtStartOf(line, openingCountDate) : 0;
}

function countAtPlace(
  firearm: Opening,
  line: RoundLine,
  place: number
): number {
  return (firearm.openingRoundCount ?? 0) + place - openingPlace(firearm, line);
}

/** The opening count plus every round since, warm-up included; up to the end of a day if one is given. */
export function roundCountOf(
  firearm: Opening,
  line: RoundLine,
  day?: PlainDate
): number {
  return Math.max(
    0,
    countAtPlace(firearm, line, day ? placeAtEndOf(line, day) : line.rounds)
  );
}

/**
 * Where a service lies among the rounds. Its date decides, since a written
 * count goes stale when old sessions arrive; the count only places it within
 * its day. With no count, that day's rounds come after it.
 */
export function placeOfService(
  { date, atRoundCount }: Pick<Maintenance, 'date' | 'atRoundCount'>,
  firearm: Opening,
  line: RoundLine
): number {
  const written = (atRoundCount ?? -Infinity) - countAtPlace(firearm, line, 0);

  return Math.min(
    Math.max(written, placeAtStartOf(line, date)),
    placeAtEndOf(line, date)
  );
}

export function roundsSinceService(
  service: Pick<Maintenance, 'date' | 'atRoundCount'>,
  firearm: Opening,
  line: RoundLine
): number {
  const place = placeOfService(service, firearm, line);
  const logged = line.rounds - place;

  // A service from before the log began was followed by rounds that only the opening count holds.
  return service.atRoundCount !== undefined &&
    place <= openingPlace(firearm, line)
    ? Math.max(logged, roundCountOf(firearm, line) - service.atRoundCount)
    : logged;
}
