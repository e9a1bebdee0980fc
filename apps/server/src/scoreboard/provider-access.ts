import { updateLink } from './links.repository';
import { ProviderError } from './provider';
import type { Link } from './scoreboard.table';
import {
  holdTokens,
  openTokens,
  sealTokens,
  type HeldTokens
} from './sealed-tokens';
import type { ScoreboardContext, SyncRun } from './sync-run';

const RENEW_EARLY_MS = 30_000;

/** No token could be had, so the failure says nothing about the exercise that was asked for. */
export class RenewalError extends ProviderError {}

/** Renews the access token when it has run out or is refused, once in a turn. */
export function createAccess(
  context: ScoreboardContext,
  link: Link,
  timeZone: string
): SyncRun['read'] {
  const { db, now, provider, secretKey } = context;
  const stored = openTokens(secretKey, link.userId, link.sealedTokens ?? '');
  let renewal: Promise<HeldTokens> | undefined;

  if (!stored) {
    throw new ProviderError(
      'refused',
      'The stored token does not open with this secret key.'
    );
  }

  async function renew(refreshToken: string): Promise<HeldTokens> {
    const tokens = await provider
      .refresh(refreshToken)
      .catch((error: unknown) => {
        throw error instanceof ProviderError
          ? new RenewalError(error.problem, error.message, error.retryAfterMs)
          : error;
      });
    const held = holdTokens(tokens, now());

    await updateLink(db, link, {
      sealedTokens: sealTokens(secretKey, link.userId, held)
    });

    return held;
  }

  return async call => {
    if (!renewal && stored.accessEndsAt - RENEW_EARLY_MS > now()) {
      try {
        return await call({ accessToken: stored.accessToken, timeZone });
      } catch (error) {
        if (!(error instanceof ProviderError && error.problem === 'refused')) {
          throw error;
        }
      }
    }

    const { accessToken } = await (renewal ??= renew(stored.refreshToken));

    return call({ accessToken, timeZone });
  };
}
