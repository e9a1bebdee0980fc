import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ApiClient } from '@shooting/sync/client/api-client';
import {
  SignInEndedError,
  UnreachableError
} from '@shooting/sync/client/errors';
import { createFakeServer } from '../../src/fake/fake-server';

async function signedIn() {
  const server = createFakeServer(() => 0);
  const user = server.accounts.create('shooter@example.com', 'ten point nine');
  const api = new ApiClient({
    server,
    tokens: await server.accounts.grant(user),
    keepTokens: async () => undefined
  });

  return {
    server,
    writes: () => user.records.counter.lastRev,
    write: () =>
      api.call({
        method: 'PATCH',
        path: '/account',
        body: { hand: 'left' },
        timeoutMs: 5
      })
  };
}

for (const [failure, writesMade] of [
  ['offline', 0],
  ['timeout', 0],
  ['server-error', 0],
  ['rate-limited', 0],
  ['portal', 0],
  ['lost-answer', 1]
] as const) {
  it(`fails as "${failure}" as often as asked`, async () => {
    const { server, write, writes } = await signedIn();

    server.fail(failure, 2);
    await assert.rejects(write, UnreachableError);
    await assert.rejects(write, UnreachableError);
    assert.equal(writes(), writesMade);
    await write();
    assert.equal(writes(), 1);
  });
}

it('delivers a request twice', async () => {
  const { server } = await signedIn();

  server.fail('duplicate');

  const { status } = await server.fetch('/auth/signup', {
    method: 'POST',
    headers: {},
    body: '{"email":"twice@example.com","password":"ten point nine"}',
    signal: new AbortController().signal
  });

  assert.equal(status, 409);
});

it('ends tokens on request', async () => {
  const { server, write } = await signedIn();

  server.accounts.expireAccessTokens();
  await write();
  assert.deepEqual(server.requests, [
    'PATCH /account',
    'POST /auth/refresh',
    'PATCH /account'
  ]);
  server.accounts.signEveryoneOut();
  await assert.rejects(write, SignInEndedError);
});
