import { DAY_MS, type PlainDate } from './plain-date';

const clocks = new Map<string, Intl.DateTimeFormat>();

function getClock(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric'
    });

  clocks.set(timeZone, clock);

  return clock;
}

export function isTimeZone(name: string): boolean {
  try {
    getClock(name);

    return true;
  } catch {
    return false;
  }
}

/** What the zone's clocks read at an instant, as if that reading were UTC. */
export function wallClockAt(instantMs: number, timeZone: string): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] =
    getClock(timeZone).format(instantMs).split(/\D+/).map(Number);

  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) +
    (instantMs % 1000)
  );
}

export function localDayAt(instantMs: number, timeZone: string): PlainDate {
  return new Date(wallClockAt(instantMs, timeZone)).toISOString().slice(0, 10);
}

/** The reverse of `wallClockAt`. A repeated hour means its first pass; a skipped one moves forward. */
export function instantAtWallClock(
  wallClockMs: number,
  timeZone: string
): number {
  const withOffsetAt = (nearMs: number) =>
    wallClockMs - (wallClockAt(nearMs, timeZone) - nearMs);
  const before = withOffsetAt(wallClockMs - DAY_MS);
  const after = withOffsetAt(wallClockMs + DAY_MS);

  return (
    [before, after].find(
      instant => wallClockAt(instant, timeZone) === wallClockMs
    ) ?? before
  );
}
