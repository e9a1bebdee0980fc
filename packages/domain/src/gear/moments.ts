import type { PlainDate } from '../dates/plain-date';
import { compareText } from '../sorted';
import type { Firing } from './gear-usage';

/** When a service or a stock count happened. `time` is "start", "end" or an instant. */
export interface Moment {
  date: PlainDate;
  time: string;
}

function toMs(time: string): number {
  if (time === 'start' || time === 'end') {
    return time === 'start' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  }

  return Date.parse(time);
}

export function compareMoments(a: Moment, b: Moment): number {
  return compareText(a.date, b.date) || toMs(a.time) - toMs(b.time);
}

export function isShotBefore(
  { day, shotAt }: Pick<Firing, 'day' | 'shotAt'>,
  { date, time }: Moment
): boolean {
  return day < date || (day === date && shotAt <= toMs(time));
}

/** The time of an entry that follows this session directly. */
export function getTimeAfter({ shotAt }: Pick<Firing, 'shotAt'>): string {
  return new Date(shotAt).toISOString();
}

/**
 * The time to save for an entry, given that day's sessions. Today's keeps the
 * clock's. Undefined where the user must say whether a session came first.
 */
export function resolveTime(
  { date, time }: { date: PlainDate; time: string | undefined },
  sessions: readonly Firing[],
  clock: { today: PlainDate; now: number }
): string | undefined {
  if (date !== clock.today) {
    return time ?? (sessions.length > 0 ? undefined : 'end');
  }

  return time && time !== 'end'
    ? time
    : getTimeAfter({
        shotAt: Math.max(clock.now, sessions.at(-1)?.shotAt ?? 0)
      });
}
