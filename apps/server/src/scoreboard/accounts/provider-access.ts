import { updateLink } from '../links.repository';
import { ProviderError, type Reader } from '../provider';
import type { Link } from '../scoreboard.table';
import { holdTokens, openTokens, sealTokens } from './sealed-tokens';
import type { AccountContext, SyncRun } from './sync-run';

const RENEW_EARLY_MS = 30_000;

/** No token could be had, so the failure says nothing about the exercise that was asked for. */
export class RenewalError extends ProviderError {}

function isRefusal(error: unknown): error is ProviderError {
  return error instanceof ProviderError && error.problem === 'refused';
}

/** Renews the access token when it has run out or is refused, once in a turn. */
export function createAccess(
  context: AccountContext,
  link: Link,
  timeZone: string
): SyncRun['read'] {
  const { db, now, provider, secretKey } = context;
  const stored = openTokens(secretKey, link.userId, link.sealedTokens ?? '');
  let renewal: Promise<Reader> | undefined;

  if (!stored) {
    throw new ProviderError(
      'refused',
      'The stored token does not open with this secret key.'
    );
  }

  async function renew(refreshToken: string): Promise<Reader> {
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

    return { accessToken: held.accessToken, timeZone };
  }

  const reader = { accessToken: stored.accessToken, timeZone };

  return async call => {
    if (!renewal && stored.accessEndsAt - RENEW_EARLY_MS > now()) {
      try {
        return await call(reader);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
      }
    }

    const renewed = await (renewal ??= renew(stored.refreshToken));

    // The provider has just vouched for this token, so a refusal comes from something in between.
    return call(renewed).catch((error: unknown) => {
      throw isRefusal(error)
        ? new ProviderError('unreachable', error.message)
        : error;
    });
  };
}
