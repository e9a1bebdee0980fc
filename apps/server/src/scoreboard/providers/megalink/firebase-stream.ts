import { setTimeout as sleep } from 'node:timers/promises';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';
import { ProviderError } from '../../provider';
import { parseJson, readCapped, readRetryAfterMs } from '../../provider-http';

/** A keep-alive comes about every 30 seconds. */
const MAX_SILENCE_MS = 45_000;
const MAX_STATE_LENGTH = 2 * 1024 * 1024;
const MAX_PATH_DEPTH = 32;
const MAX_REDIRECTS = 3;
const POLL_EVERY_MS = 2000;
const FIREBASE_ORIGIN = /^https:\/\/[\w.-]+\.firebasedatabase\.app$/;

const changeSchema = z.object({ path: z.string(), data: z.unknown() });

const createStreamError = (what: string) =>
  new ProviderError('unreadable', `The stream ${what}.`);

/** A copy with the value at the path. A list becomes a map, and null removes. */
function withValue(
  tree: unknown,
  path: readonly string[],
  value: unknown
): unknown {
  const [key, ...rest] = path;

  if (key === undefined) {
    return value ?? null;
  }

  const children = new Map(
    typeof tree === 'object' ? Object.entries(tree ?? {}) : []
  );

  children.set(key, withValue(children.get(key), rest, value));

  const kept = [...children].filter(([, child]) => child !== null);

  return kept.length > 0 ? Object.fromEntries(kept) : null;
}

function applyEvent(
  state: unknown,
  { event, data: text }: EventSourceMessage
): unknown {
  if (event === 'cancel' || event === 'auth_revoked') {
    throw new ProviderError('unreachable', 'The stream was cancelled.');
  }

  if (event !== 'put' && event !== 'patch') {
    return state;
  }

  const change = changeSchema.safeParse(parseJson({ text })).data;

  if (!change || (event === 'patch' && typeof change.data !== 'object')) {
    throw createStreamError('sent a change that cannot be read');
  }

  const parts: [string, unknown][] =
    event === 'put' ? [['', change.data]] : Object.entries(change.data ?? {});

  return parts.reduce((tree, [below, value]) => {
    const path = `${change.path}/${below}`.split('/').filter(Boolean);

    if (path.length > MAX_PATH_DEPTH) {
      throw createStreamError('sent a path that is too deep');
    }

    return withValue(tree, path, value);
  }, state);
}

/** The database sends a listener on to the machine that holds the data. No other redirect is followed. */
async function connect(start: URL, signal: AbortSignal): Promise<Response> {
  let url = start;

  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const response = await fetch(url, {
      headers: { accept: 'text/event-stream' },
      redirect: 'manual',
      signal
    });

    if (response.status === 200) {
      return response;
    }

    await response.body?.cancel();

    if (response.status !== 307) {
      throw new ProviderError(
        'unreachable',
        `It answered ${response.status}.`,
        readRetryAfterMs(response)
      );
    }

    url = new URL(response.headers.get('location') ?? '', url);

    if (
      url.origin !== start.origin &&
      ![url, start].every(({ origin }) => FIREBASE_ORIGIN.test(origin))
    ) {
      throw createStreamError('redirected to another site');
    }
  }

  throw createStreamError('redirected too often');
}

async function* readStates(response: Response): AsyncGenerator<unknown> {
  const decoder = new TextDecoder();
  const events: EventSourceMessage[] = [];
  const parser = createParser({
    onEvent: event => events.push(event),
    maxBufferSize: MAX_STATE_LENGTH,
    onError({ type }) {
      if (type === 'max-buffer-size-exceeded') {
        throw createStreamError('holds more than 2 MB');
      }
    }
  });
  let state: unknown;
  let uncheckedLength = 0;

  for await (const chunk of response.body ?? []) {
    parser.feed(decoder.decode(chunk, { stream: true }));
    uncheckedLength += chunk.length;

    if (uncheckedLength > MAX_STATE_LENGTH / 4) {
      uncheckedLength = 0;

      if (JSON.stringify(state ?? null).length > MAX_STATE_LENGTH) {
        throw createStreamError('holds more than 2 MB');
      }
    }

    for (const event of events.splice(0)) {
      state = applyEvent(state, event);

      if (state !== undefined) {
        yield state;
      }
    }
  }
}

/** The value at an address after each event. Where a proxy answers with plain JSON, it is polled. */
export async function* watchValue(
  url: URL,
  stop: AbortSignal,
  timeoutMs: number
): AsyncGenerator<{ state: unknown; polledAt?: number }> {
  const connection = new AbortController();
  const { signal } = connection;
  const abort = () => connection.abort();
  let watchdog = setTimeout(abort, timeoutMs);

  stop.addEventListener('abort', abort);

  try {
    for (;;) {
      const sentAt = performance.now();
      const response = await connect(url, signal);
      const isStream = response.headers
        .get('content-type')
        ?.includes('text/event-stream');

      for await (const state of isStream
        ? readStates(response)
        : [parseJson({ text: await readCapped(response) })]) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, MAX_SILENCE_MS);
        yield { state, polledAt: isStream ? undefined : sentAt };
      }

      if (isStream) {
        throw new ProviderError('unreachable', 'The stream ended.');
      }

      await sleep(POLL_EVERY_MS, undefined, { signal });
    }
  } catch (error) {
    throw error instanceof ProviderError
      ? error
      : new ProviderError(
          'unreachable',
          signal.aborted
            ? 'It did not answer in time.'
            : 'The connection failed.'
        );
  } finally {
    clearTimeout(watchdog);
    stop.removeEventListener('abort', abort);
    abort();
  }
}
