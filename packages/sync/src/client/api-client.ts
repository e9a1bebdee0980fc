import { grantSchema, type Tokens } from '../protocol/accounts';
import { RefusedError, SignInEndedError } from './errors';
import { send, type Call, type Server } from './http';

interface ApiClientOptions {
  server: Server;
  tokens: Tokens;
  /** New tokens are used only once this has kept them. */
  keepTokens: (tokens: Tokens) => Promise<void>;
  onSignInEnded?: (reason: SignInEndedError['reason']) => void;
}

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RefusedError && error.status === status;
}

/** Calls the server as one user. */
export class ApiClient {
  private tokens: Tokens;
  private renewal: Promise<void> | undefined;

  constructor(private readonly options: ApiClientOptions) {
    this.tokens = options.tokens;
  }

  get refreshToken(): string {
    return this.tokens.refreshToken;
  }

  /** Rejects with UnreachableError, RefusedError or SignInEndedError. */
  async call<T = void>(call: Call<T>): Promise<T> {
    try {
      return await this.callWithOneRefresh(call);
    } catch (error) {
      const isDeleted = hasStatus(error, 410);

      if (!isDeleted && !hasStatus(error, 401)) {
        throw error;
      }

      const ended = new SignInEndedError(isDeleted ? 'deleted' : 'expired');

      this.options.onSignInEnded?.(ended.reason);
      throw ended;
    }
  }

  /** For a call that ends the old tokens, such as a new password: calls that it cuts off wait for the new ones. */
  async callForNewTokens(call: Omit<Call<Tokens>, 'answer'>): Promise<void> {
    await this.refresh();
    await this.renew(call);
  }

  private async callWithOneRefresh<T>(call: Call<T>): Promise<T> {
    const used = this.tokens;

    try {
      return await send(this.options.server, call, used.accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }

    // Another call may have refreshed in the meantime.
    await this.renewal?.catch(() => undefined);

    if (this.tokens === used) {
      await this.refresh();
    }

    return send(this.options.server, call, this.tokens.accessToken);
  }

  private refresh(): Promise<void> {
    return (
      this.renewal ??
      this.renew({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: this.tokens.refreshToken }
      })
    );
  }

  private renew(call: Omit<Call<Tokens>, 'answer'>): Promise<void> {
    this.renewal = send(
      this.options.server,
      { ...call, answer: grantSchema },
      this.tokens.accessToken
    )
      .then(async ({ accessToken, refreshToken }) => {
        await this.options.keepTokens({ accessToken, refreshToken });
        this.tokens = { accessToken, refreshToken };
      })
      .finally(() => (this.renewal = undefined));

    return this.renewal;
  }
}
