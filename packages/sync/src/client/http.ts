import { z } from 'zod';
import { RefusedError, UnreachableError } from './errors';

export interface Call<T> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  /** An answer that does not fit counts as unreadable. Leave it out where the body is not needed. */
  answer?: z.ZodType<T>;
  timeoutMs?: number;
}

export interface Server {
  url: string;
  fetch: (
    url: string,
    init: {
      method: string;
      headers: Record<string, string>;
      body?: string;
      signal: AbortSignal;
    }
  ) => Promise<{
    status: number;
    headers: { get(name: string): string | null };
    text(): Promise<string>;
  }>;
}

const TIMEOUT_MS = 30_000;
const WORTH_RETRYING = [408, 429];

const errorSchema = z.object({ code: z.string(), message: z.string() });

async function exchange(
  server: Server,
  call: Call<unknown>,
  accessToken: string | undefined
) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), call.timeoutMs ?? TIMEOUT_MS);
  const { fetch } = server;

  try {
    const response = await fetch(server.url + call.path, {
      method: call.method,
      headers: {
        ...(call.body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` })
      },
      body: JSON.stringify(call.body),
      signal: abort.signal
    });
    const text = await response.text();

    return {
      status: response.status,
      retryAfterMs: Number(response.headers.get('retry-after')) * 1000 || 0,
      body: text ? (JSON.parse(text) as unknown) : undefined
    };
  } catch {
    throw new UnreachableError();
  } finally {
    clearTimeout(timer);
  }
}

export async function send<T = void>(
  server: Server,
  call: Call<T>,
  accessToken?: string
): Promise<T> {
  const { status, retryAfterMs, body } = await exchange(
    server,
    call,
    accessToken
  );

  if (status >= 200 && status < 300) {
    const answer = call.answer?.safeParse(body);

    if (answer?.error) {
      throw new UnreachableError();
    }

    return answer?.data as T;
  }

  // A refusal without our error body comes from something in between, such as a Wi-Fi portal.
  const error = errorSchema.safeParse(body).data;

  if (!error || status >= 500 || WORTH_RETRYING.includes(status)) {
    throw new UnreachableError(error?.code, retryAfterMs);
  }

  throw new RefusedError(status, error.code, error.message);
}
