/** A refusal, which travels as `{code, message}` and any details. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    private readonly details?: object
  ) {
    super(message);
  }

  get body() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

const REFUSALS = {
  invalid_credentials: [401, 'The e-mail or the password is wrong.'],
  invalid_recovery_code: [401, 'The e-mail or the recovery code is wrong.'],
  invalid_token: [401, 'The token is missing, expired or no longer valid.'],
  wrong_password: [403, 'The current password is wrong.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'An account with this e-mail already exists.'],
  account_deleted: [410, 'This account was deleted.'],
  too_large: [413, 'A request is limited to 5 MB.'],
  record_too_large: [413, 'A record is limited to 256 KB.'],
  unsupported_type: [415, 'Send application/json, plain or with gzip.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  server_error: [500, 'The server failed. Try again later.'],
  // Not 4xx: an app would take that for a fault of each record and stop sending it.
  app_outdated: [503, 'Update the app to go on syncing.'],
  server_outdated: [503, 'The server is older than the app.'],
  unavailable: [503, 'The database is not available. Try again later.']
} as const;

export function refusal(code: keyof typeof REFUSALS): ApiError {
  const [status, message] = REFUSALS[code];

  return new ApiError(status, code, message);
}

export function invalidInput(message: string): ApiError {
  return new ApiError(400, 'invalid_input', message);
}
