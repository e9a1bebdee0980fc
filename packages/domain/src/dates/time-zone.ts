import { DAY_MS, type PlainDate } from './plain-date';

/** Since 1940, no zone has changed its offset and changed it back within this time. */
const SPAN_MS = 6 * DAY_MS;
const MAX_KNOWN_OFFSETS = 1000;

interface Zone {
  clock: Intl.DateTimeFormat;
  /** The offset at the start of each span that was asked about. */
  offsets: Map<number, number>;
}

const zones = new Map<string, Zone>();

function getZone(timeZone: string): Zone {
  // Intl takes a name in any case, and each spelling must not add a clock.
  const key = timeZone.toLowerCase();
  const zone = zones.get(key) ?? {
    clock: new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric'
    }),
    offsets: new Map<number, number>()
  };

  zones.set(key, zone);

  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    getZone(name);

    return true;
  } catch {
    return false;
  }
}

function readOffset({ clock }: Zone, instantMs: number): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = clock
    .format(instantMs)
    .split(/\D+/)
    .map(Number);

  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) -
    Math.floor(instantMs / 1000) * 1000
  );
}

function getSpanOffset(zone: Zone, span: number): number {
  const offset = zone.offsets.get(span) ?? readOffset(zone, span * SPAN_MS);

  if (zone.offsets.size >= MAX_KNOWN_OFFSETS) {
    zone.offsets.clear();
  }

  zone.offsets.set(span, offset);

  return offset;
}

/** Milliseconds ahead of UTC. On a phone each use of Intl is a native call, so nearby instants share one. */
export function getZoneOffset(instantMs: number, timeZone: string): number {
  const zone = getZone(timeZone);
  const span = Math.floor(instantMs / SPAN_MS);
  const offset = getSpanOffset(zone, span);

  return offset === getSpanOffset(zone, span + 1)
    ? offset
    : readOffset(zone, instantMs);
}

/** What the zone's clocks read at an instant, as if that reading were UTC. */
export function wallClockAt(instantMs: number, timeZone: string): number {
  return instantMs + getZoneOffset(instantMs, timeZone);
}

export function localDayAt(instantMs: number, timeZone: string): PlainDate {
  return new Date(wallClockAt(instantMs, timeZone)).toISOString().slice(0, 10);
}

/** The reverse of `wallClockAt`. A repeated hour means its first pass; a skipped one moves forward. */
export function instantAtWallClock(
  wallClockMs: number,
  timeZone: string
): number {
  const before = wallClockMs - getZoneOffset(wallClockMs - DAY_MS, timeZone);
  const after = wallClockMs - getZoneOffset(wallClockMs + DAY_MS, timeZone);

  return (
    [before, after].find(
      instant => wallClockAt(instant, timeZone) === wallClockMs
    ) ?? before
  );
}
