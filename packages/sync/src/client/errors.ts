/** No network, a timeout, 429, 5xx or an unreadable answer: worth trying again, for ever. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';

  constructor(
    /** The server's own code, such as `rate_limited`, when it gave one. */
    readonly code?: string,
    readonly retryAfterMs = 0
  ) {
    super('The server cannot be reached.');
  }
}

/** The server understood and said no. */
export class RefusedError extends Error {
  override name = 'RefusedError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

/** The tokens are no longer good. Only `deleted` may lead to a wipe. */
export class SignInEndedError extends Error {
  override name = 'SignInEndedError';

  constructor(readonly reason: 'expired' | 'deleted') {
    super(reason === 'deleted' ? 'The account was deleted.' : 'Sign in again.');
  }
}
