import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { sumShots } from '@shooting/domain/scoring/totals';
import type { AccountProvider } from '../../src/scoreboard/provider';
import { createProviderHttp } from '../../src/scoreboard/provider-http';
import { createSiusProvider } from '../../src/scoreboard/providers/sius/sius-provider';
import { deviceTotal } from '../support/stand-in/exercises';
import { json, page, redirect, type Reply } from '../support/stand-in/http';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '../support/stand-in/stand-in-scoreboard';

let standIn: StandInScoreboard;
let sius: AccountProvider;

function providerWith(
  timeoutMs: number,
  clientSecret?: string
): AccountProvider {
  const { env } = standIn;

  return createSiusProvider(
    {
      clientId: env.SIUS_CLIENT_ID,
      clientSecret,
      redirectUri: env.SIUS_REDIRECT_URI,
      authUrl: env.SIUS_AUTH_URL,
      apiUrl: `${env.SIUS_API_URL}/`
    },
    createProviderHttp({ requestsPerSecond: 1000, timeoutMs })
  );
}

async function readerOf(account = standIn.account) {
  const { tokens } = await sius.signIn(account);

  standIn.requests = [];

  return { accessToken: tokens.accessToken, timeZone: 'Europe/Madrid' };
}

before(async () => {
  standIn = await startStandInScoreboard();
  sius = providerWith(30_000);
});
beforeEach(() => {
  standIn.fault = undefined;
  standIn.requests = [];
});
after(() => standIn.close());

test('signs in through the form and its redirects, then refreshes', async () => {
  const { externalUserId, tokens } = await sius.signIn(standIn.account);

  assert.equal(externalUserId, standIn.account.userId);
  assert.deepEqual(await sius.refresh(tokens.refreshToken), tokens);
});

test('keeps the refresh token when a refresh answers without one', async () => {
  standIn.fault = () => json(200, { access_token: 'next' });

  assert.deepEqual(await sius.refresh('kept'), {
    refreshToken: 'kept',
    accessToken: 'next',
    accessSeconds: 1799
  });
});

test('a wrong password is refused and never sent twice', async () => {
  await assert.rejects(
    sius.signIn({ email: standIn.account.email, password: 'wrong' }),
    { problem: 'refused' }
  );
  assert.deepEqual(standIn.requests, ['sign-in', 'sign-in']);
});

test('each page that stops the sign-in is named', async () => {
  const account = standIn.addAccount();

  account.challenge = 'captcha';
  await assert.rejects(sius.signIn(account), { problem: 'captcha' });
  account.challenge = 'second-factor';
  await assert.rejects(sius.signIn(account), { problem: 'second_factor' });
  account.challenge = 'consent';
  await assert.rejects(sius.signIn(account), { problem: 'consent' });
  account.challenge = 'locked';
  await assert.rejects(sius.signIn(account), { problem: 'locked' });
  account.challenge = 'expired-password';
  await assert.rejects(sius.signIn(account), { problem: 'password_expired' });
});

test('the password is not sent to a page that is not the plain form', async () => {
  const pages: [Reply, string][] = [
    [
      page('<form action="authorize"><div data-sitekey="k"></div></form>'),
      'captcha'
    ],
    [page('<h1>Down for maintenance</h1>'), 'unreadable'],
    [redirect(`${standIn.env.SIUS_API_URL}/oauth2/authorize`), 'unreadable']
  ];

  for (const [reply, problem] of pages) {
    standIn.requests = [];
    standIn.fault = () => reply;
    await assert.rejects(sius.signIn(standIn.account), { problem });
    assert.equal(standIn.requests.length, 1);
  }
});

test('a refused sign-in code is not taken for a wrong password', async () => {
  standIn.fault = kind =>
    kind === 'token' ? json(400, { error: 'invalid_grant' }) : undefined;

  await assert.rejects(sius.signIn(standIn.account), { problem: 'unreadable' });
});

test('gives up on endless redirects', async () => {
  standIn.fault = () => redirect('/oauth2/consent');

  await assert.rejects(sius.signIn(standIn.account), /too often/);
});

test("a refused client id is the operator's fault, not the user's", async () => {
  await assert.rejects(sius.refresh('unknown'), { problem: 'refused' });
  standIn.fault = () => json(401, { error: 'invalid_client' });
  await assert.rejects(sius.refresh('unknown'), { problem: 'client_refused' });
});

test('a client secret is asked for by its setting, and then sent', async t => {
  standIn.clientSecret = 'issued-secret';
  t.after(() => delete standIn.clientSecret);

  await assert.rejects(sius.signIn(standIn.account), /set SIUS_CLIENT_SECRET/);
  assert.equal(
    (await providerWith(30_000, 'issued-secret').signIn(standIn.account))
      .externalUserId,
    standIn.account.userId
  );
});

test('pages until a page is short', async () => {
  const account = standIn.addAccount();

  account.shootDaily(100, { shots: 1 });

  const reader = await readerOf(account);

  assert.equal((await sius.listExercises(reader, 0)).nextOffset, 100);
  assert.deepEqual(await sius.listExercises(reader, 100), {
    exercises: [],
    nextOffset: null
  });
});

test('reads a multi-stage exercise with its sighters', async () => {
  const account = standIn.addAccount();
  const shot = account.shoot({ disciplineCode: '25m-pistol', id: 'a/b c' });
  const reader = await readerOf(account);
  const [exercise] = (await sius.listExercises(reader, 0)).exercises;

  assert.equal(exercise?.disciplineCode, '25m-pistol');

  const shots = await sius.fetchShots(reader, exercise);
  const scored = shots.filter(each => !each.isWarmup);

  assert.equal(shots.length, 65);
  assert.equal(scored.filter(each => each.stage === 1).length, 30);
  assert.equal(scored.at(-1)?.seriesNo, 12);
  assert.equal(sumShots(scored, 'whole'), deviceTotal(shot));
});

test('repeats a read once after a 5xx or a lost connection', async () => {
  const reader = await readerOf();

  for (const failure of [{ status: 502 }, 'drop'] as const) {
    standIn.requests = [];
    standIn.fault = () => (standIn.requests.length === 1 ? failure : undefined);
    assert.equal((await sius.listExercises(reader, 0)).exercises.length, 2);

    standIn.requests = [];
    standIn.fault = () => failure;
    await assert.rejects(sius.listExercises(reader, 0), {
      problem: 'unreachable'
    });
    assert.equal(standIn.requests.length, 2);
  }
});

test('passes on Retry-After without asking again', async () => {
  const reader = await readerOf();

  standIn.fault = () => ({ status: 429, headers: { 'retry-after': '120' } });

  await assert.rejects(sius.listExercises(reader, 0), {
    retryAfterMs: 120_000
  });
  assert.equal(standIn.requests.length, 1);
});

test('replies have a size cap and a time cap', async () => {
  const reader = await readerOf();

  standIn.fault = () => ({ status: 200, body: ' '.repeat(3_000_000) });
  await assert.rejects(sius.listExercises(reader, 0), /larger than 2 MB/);
  standIn.fault = () => 'hang';
  await assert.rejects(providerWith(50).listExercises(reader, 0), /in time/);
});
