import { PUBLIC_KINDS } from '@shooting/domain/public-api/public-records';
import { LIMITS } from '@shooting/domain/limits';
import type { Server } from '@shooting/sync/client/http';
import {
  ApiError,
  invalidInput,
  refusal
} from '@shooting/sync/service/api-error';
import { counterAfterRestore } from '@shooting/sync/service/epochs';
import { FakeAccounts } from './fake-accounts';
import { fakeRoutes } from './fake-routes';

export type Failure =
  /** The request never arrives. */
  | 'offline'
  /** The server does the work, but its answer never arrives. */
  | 'lost-answer'
  /** The request arrives twice. */
  | 'duplicate'
  /** No answer comes until the caller gives up. */
  | 'timeout'
  | 'server-error'
  | 'rate-limited'
  /** A Wi-Fi portal answers in the server's place. */
  | 'portal';

type Init = Parameters<Server['fetch']>[1];
type Answer = [status: number, text: string];

const CREATING_ROUTES = ['auth/signup', ...PUBLIC_KINDS].map(
  path => `POST /${path}`
);

function toAnswer({ status, body }: ApiError): Answer {
  return [status, JSON.stringify(body)];
}

function readBody(text: string | undefined): unknown {
  if (new TextEncoder().encode(text).length > LIMITS.requestBytes) {
    throw refusal('too_large');
  }

  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw invalidInput('The body is not valid JSON.');
  }
}

function untilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** The server's account, record and sync routes in memory, behind a function shaped like `fetch`. */
export function createFakeServer(now: () => number) {
  const accounts = new FakeAccounts(now);
  const routes = fakeRoutes(accounts);
  const requests: string[] = [];
  let failure: Failure | undefined;
  let failuresLeft = 0;

  async function route(url: URL, { method, headers, body }: Init) {
    const [, collection, id] = /^\/(.+)\/([^/]+)$/.exec(url.pathname) ?? [];
    const accessToken = headers.authorization?.split(' ')[1] ?? '';
    const exact = `${method} ${url.pathname}`;
    const handler = routes[exact] ?? routes[`${method} /${collection}/:id`];

    if (!handler) {
      throw refusal('not_found');
    }

    const answer = await handler({
      user: () => accounts.authenticate(accessToken),
      accessToken,
      id,
      query: Object.fromEntries(url.searchParams),
      body: readBody(body),
      idempotencyKey: headers['idempotency-key']
    });
    const text = typeof answer === 'string' ? answer : JSON.stringify(answer);

    return answer === undefined
      ? ([204, ''] satisfies Answer)
      : ([CREATING_ROUTES.includes(exact) ? 201 : 200, text] satisfies Answer);
  }

  async function answer(url: URL, init: Init): Promise<Answer> {
    const serve = () =>
      route(url, init).catch((error: unknown) => {
        if (error instanceof ApiError) {
          return toAnswer(error);
        }

        throw error;
      });

    switch (failuresLeft-- > 0 ? failure : undefined) {
      case 'offline':
        throw new TypeError('Network request failed');
      case 'lost-answer':
        await serve();
        throw new TypeError('Network request failed');
      case 'duplicate':
        return serve().then(serve);
      case 'timeout':
        return untilAborted(init.signal);
      case 'server-error':
        return toAnswer(refusal('server_error'));
      case 'rate-limited':
        return toAnswer(refusal('rate_limited'));
      case 'portal':
        return [200, '<html>Accept the terms to go online</html>'];
      default:
        return serve();
    }
  }

  const fetch: Server['fetch'] = async (address, init) => {
    const url = new URL(address, 'http://fake.invalid');

    requests.push(`${init.method} ${url.pathname}`);

    const [status, text] = await answer(url, init);

    return { status, headers: { get: () => null }, text: async () => text };
  };

  return {
    url: 'http://fake.invalid',
    fetch,
    /** Each request so far, such as `POST /sync`. */
    requests,
    /** Makes users and ends tokens without a request. */
    accounts,
    /** The next requests fail so, by default all of them. Undefined ends it. */
    fail(mode: Failure | undefined, times = Infinity) {
      failure = mode;
      failuresLeft = times;
    },
    /** Gives a function that puts every user's records back as they are now, in a new epoch. */
    backUp() {
      const kept = [...accounts.users.values()].map(({ records }) => ({
        records,
        state: records.state
      }));

      return () => {
        for (const { records, state } of kept) {
          records.state = {
            ...state,
            counter: counterAfterRestore(
              state.counter,
              now(),
              records.counter.lastRev
            )
          };
        }
      };
    }
  };
}
