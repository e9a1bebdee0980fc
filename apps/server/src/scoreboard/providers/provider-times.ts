import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { instantAtWallClock } from '@shooting/domain/dates/time-zone';

const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)\s*(Z|[+-]\d\d:?\d\d)?)?$/i;
const CLOCK = /^(\d\d?):(\d\d)(?::(\d\d))?/;
// .NET writes year 1 where it has no time.
const EARLIEST = Date.UTC(1980, 0);
const LATEST = Date.UTC(2200, 0);

/** The clock's reading as if it were UTC, and its instant when the text has a zone. */
function readTime(text: string) {
  const [, day, clock = '00:00', zone] = DATE_TIME.exec(text) ?? [];
  const wallClock = Date.parse(`${day}T${clock}Z`);
  const instant = zone ? Date.parse(`${day}T${clock}${zone}`) : NaN;

  return wallClock >= EARLIEST && wallClock < LATEST
    ? { wallClock, instant: Number.isNaN(instant) ? undefined : instant }
    : undefined;
}

export function parseInstant(
  text: string,
  timeZone: string
): number | undefined {
  const time = readTime(text);

  return time && (time.instant ?? instantAtWallClock(time.wallClock, timeZone));
}

/** A date at midnight is only a day, whatever its zone; `startTime` is a clock time or a full one. */
export function parseExerciseStart(
  exerciseDate: string,
  startTime: string,
  timeZone: string
): number | undefined {
  const date = readTime(exerciseDate);
  const stated = parseInstant(startTime, timeZone);

  if (!date) {
    return stated;
  }

  if (stated && Math.abs(stated - date.wallClock) < 2 * DAY_MS) {
    return stated;
  }

  if (date.wallClock % DAY_MS !== 0) {
    return parseInstant(exerciseDate, timeZone);
  }

  const [, hours = 0, minutes = 0, seconds = 0] = CLOCK.exec(startTime) ?? [];
  const clockMs = ((+hours * 60 + +minutes) * 60 + +seconds) * 1000;

  return instantAtWallClock(date.wallClock + (clockMs % DAY_MS), timeZone);
}
