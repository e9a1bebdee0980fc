import { PUBLIC_KINDS } from '@shooting/domain/public-api/public-records';
import assert from 'node:assert/strict';
import { sampleOf, shotsOf } from './samples';
import type { StandInScoreboard } from './stand-in/stand-in-scoreboard';
import { clientOf, PASSWORD, signUp, type Target } from './test-client';

/** A user with something in every table. */
export async function shooterWithEverything(
  server: Target,
  scoreboard: StandInScoreboard
) {
  const shooter = await signUp(server);
  const { call, email } = shooter;
  const account = scoreboard.addAccount();
  const records = PUBLIC_KINDS.map(kind => ({
    kind,
    sent: sampleOf(
      kind,
      kind === 'sessions'
        ? { shots: shotsOf(10), notes: '\0 "\\ \ud800\n\u2028' }
        : {}
    )
  }));

  for (const { kind, sent } of records) {
    assert.equal((await call(`POST /${kind}`, sent)).status, 201);
  }

  account.shootDaily(2);
  await call('PATCH /account', { hand: 'left' });
  await call('POST /account/recovery-code', { password: PASSWORD });
  await call('POST /scoreboard/link', {
    email: account.email,
    password: account.password
  });
  assert.equal((await call('POST /scoreboard/sync')).body.status, 'linked');
  await call('POST /scoreboard/link', {
    email: account.email,
    password: 'a guess'
  });
  await clientOf(server)('POST /auth/login', { email, password: 'a guess' });

  return {
    ...shooter,
    records: records.map(({ kind, sent }) => ({ kind, id: sent.id }))
  };
}
