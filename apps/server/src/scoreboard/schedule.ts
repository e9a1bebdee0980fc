import { DAY_MS } from '@shooting/domain/dates/plain-date';

const MINUTE_MS = 60_000;

export const SCHEDULE = {
  /** The app asks at once after linking. This covers a caller that does not. */
  firstPollMs: 10_000,
  leaseMs: MINUTE_MS,
  /** While a training is going on. */
  activePollMs: 2 * MINUTE_MS,
  lookBackMs: 30 * DAY_MS,
  fullListEveryMs: 7 * DAY_MS,
  /** An exercise that keeps failing while others come in is then left to the next full reading. */
  maxAttempts: 12
} as const;

/** A fifth either way, so that links made or failed together drift apart. */
export function withJitter(delayMs: number, random: () => number): number {
  return Math.round(delayMs * (0.8 + 0.4 * random()));
}

/** One minute after the first failure, doubling up to an hour. */
export function getBackoffMs(failures: number): number {
  return Math.min(60 * MINUTE_MS, MINUTE_MS * 2 ** (failures - 1));
}
