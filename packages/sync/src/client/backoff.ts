import { UnreachableError } from './errors';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Doubles up to a minute, with jitter so that a club's phones do not all return at once. */
export function retryDelayMs(
  failures: number,
  error: unknown,
  random: () => number
): number {
  const delay = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  const asked =
    error instanceof UnreachableError
      ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS)
      : 0;

  return Math.max(asked, (delay * (1 + random())) / 2);
}
