import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiClient } from '../../src/client/api-client';
import { retryDelayMs } from '../../src/client/backoff';
import { UnreachableError } from '../../src/client/errors';

const GRANT = {
  accessToken: 'new',
  refreshToken: 'next',
  user: { id: 'u', email: 'shooter@example.com' }
};
const CALL = { method: 'GET', path: '/account' } as const;

const refusal = (status: number) =>
  Response.json({ code: 'no', message: 'No.' }, { status });

function clientOf(answer: (path: string, authorization?: string) => Response) {
  const seen = {
    paths: [] as string[],
    kept: [] as string[],
    ended: [] as string[]
  };
  const api = new ApiClient({
    server: {
      url: '',
      fetch: async (path, { headers }) => (
        seen.paths.push(path),
        answer(path, headers.authorization)
      )
    },
    tokens: { accessToken: 'old', refreshToken: 'first' },
    keepTokens: async ({ refreshToken }) => void seen.kept.push(refreshToken),
    onSignInEnded: reason => seen.ended.push(reason)
  });

  return { api, seen };
}

test('calls that meet an expired token share one refresh', async () => {
  const { api, seen } = clientOf((path, authorization) =>
    path === '/auth/refresh' || authorization === 'Bearer new'
      ? Response.json(GRANT)
      : refusal(401)
  );

  await Promise.all([api.call(CALL), api.call(CALL), api.call(CALL)]);
  assert.deepEqual(
    [
      seen.paths.filter(path => path === '/auth/refresh').length,
      seen.kept,
      seen.ended
    ],
    [1, ['next'], []]
  );
});

test('a refused refresh ends the sign-in, and only 410 means deleted', async () => {
  for (const [status, reason] of [
    [401, 'expired'],
    [410, 'deleted']
  ] as const) {
    const { api, seen } = clientOf(path =>
      refusal(path === '/auth/refresh' ? status : 401)
    );

    await assert.rejects(api.call(CALL), { reason });
    assert.deepEqual(
      [seen.paths, seen.ended],
      [['/account', '/auth/refresh'], [reason]]
    );
  }
});

test('an answer that is not the server’s own refusal never signs out', async () => {
  const answers = [
    () => refusal(503),
    () => refusal(429),
    () => new Response('<h1>Gone</h1>', { status: 410 }),
    () => new Response('{}', { status: 401 }),
    () => new Response('<h1>Club Wi-Fi</h1>'),
    () => Response.json({})
  ];

  for (const answer of answers) {
    const { api, seen } = clientOf(path =>
      path === '/auth/refresh' ? answer() : refusal(401)
    );

    await assert.rejects(api.call(CALL), UnreachableError);
    assert.deepEqual([seen.kept, seen.ended], [[], []]);
  }
});

test('backoff doubles with jitter up to a minute, and obeys Retry-After', () => {
  assert.deepEqual(
    [0, 1, 2, 2000].map(failures => retryDelayMs(failures, undefined, () => 1)),
    [1000, 2000, 4000, 60_000]
  );
  assert.equal(
    retryDelayMs(2, undefined, () => 0),
    2000
  );
  assert.equal(
    retryDelayMs(0, new UnreachableError('rate_limited', 90_000), () => 0),
    90_000
  );
});
