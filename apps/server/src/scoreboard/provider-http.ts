import pThrottle from 'p-throttle';
import { ProviderError } from './provider';

const MB = 1024 * 1024;
const MAX_REPLY_MB = 2;
const DEFAULT_RETRY_AFTER_MS = 60_000;
const MAX_RETRY_AFTER_MS = 6 * 3_600_000;

export interface HttpLimits {
  requestsPerSecond: number;
  timeoutMs: number;
}

interface ProviderRequest {
  url: URL;
  headers?: Record<string, string>;
  /** Makes it a POST, which is never repeated. */
  form?: Record<string, string> | FormData;
  maxReplyMb?: number;
}

export interface ProviderReply {
  status: number;
  headers: Headers;
  text: string;
}

/** Follows no redirect. Rejects when the provider is slow, absent, failing or asks for a pause. */
export type ProviderHttp = (request: ProviderRequest) => Promise<ProviderReply>;

class WorthRepeatingError extends ProviderError {}

export function readRetryAfterMs(response: Response): number {
  const header = response.headers.get('retry-after') ?? '';
  const asked = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();

  if (asked >= 0) {
    return Math.min(Math.max(asked, 1000), MAX_RETRY_AFTER_MS);
  }

  return response.status === 429 ? DEFAULT_RETRY_AFTER_MS : 0;
}

export async function readCapped(
  response: Response,
  maxMb = MAX_REPLY_MB
): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;

  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;

    if (bytes > maxMb * MB) {
      throw new ProviderError(
        'unreadable',
        `The reply is larger than ${maxMb} MB.`
      );
    }

    chunks.push(chunk);
  }

  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function exchange(
  { url, headers, form, maxReplyMb }: ProviderRequest,
  timeoutMs: number
): Promise<ProviderReply> {
  const signal = AbortSignal.timeout(timeoutMs);

  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      headers,
      body: form instanceof FormData ? form : form && new URLSearchParams(form),
      redirect: 'manual',
      signal
    });
    const { status } = response;

    if (status >= 500 || status === 429 || status === 408) {
      const pauseMs = readRetryAfterMs(response);
      const Failure = pauseMs ? ProviderError : WorthRepeatingError;

      await response.body?.cancel();
      throw new Failure('unreachable', `It answered ${status}.`, pauseMs);
    }

    return {
      status,
      headers: response.headers,
      text: await readCapped(response, maxReplyMb)
    };
  } catch (error) {
    if (error instanceof ProviderError) {
      throw error;
    }

    // The cause is left out, since it can quote a header.
    throw signal.aborted
      ? new ProviderError('unreachable', 'It did not answer in time.')
      : new WorthRepeatingError('unreachable', 'The connection failed.');
  }
}

export function createProviderHttp(limits: HttpLimits): ProviderHttp {
  const send = pThrottle({ limit: limits.requestsPerSecond, interval: 1000 })(
    (request: ProviderRequest) => exchange(request, limits.timeoutMs)
  );

  return async request => {
    try {
      return await send(request);
    } catch (error) {
      if (error instanceof WorthRepeatingError && !request.form) {
        return send(request);
      }

      throw error;
    }
  };
}

export function parseJson(reply: Pick<ProviderReply, 'text'>): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    throw new ProviderError('unreadable', 'The reply is not JSON.');
  }
}
