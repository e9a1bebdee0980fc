import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { isLive } from '@shooting/domain/scoreboard/live';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { send } from '@shooting/sync/client/http';
import { grantSchema } from '@shooting/sync/protocol/accounts';
import { syncResponseSchema } from '@shooting/sync/protocol/messages';
import { startDemo } from '../../src/demo/start-demo';

test('the demo ignores the database settings, and its shooter signs in to two years of sessions and three scoreboards, one of them live', async context => {
  const demo = await startDemo({ PORT: '0', DATABASE_URL: 'not an address' });
  const server = { url: demo.url, fetch };

  context.after(demo.close);

  const { accessToken, user } = await send(server, {
    method: 'POST',
    path: '/auth/login',
    body: demo.signIn,
    answer: grantSchema
  });
  const { changes } = await send(
    server,
    {
      method: 'POST',
      path: '/sync',
      body: { format: RECORD_FORMAT, epoch: null, cursor: 0, operations: [] },
      answer: syncResponseSchema
    },
    accessToken
  );

  assert.equal(user.mainDiscipline, '10m-air-pistol');

  const sessions = changes
    .filter(({ kind }) => kind === 'sessions')
    .map(({ id, data }) => summariseSession(id, data as Session));
  const synced = sessions.slice(240);

  assert.deepEqual(synced.map(({ cards }) => cards?.[0]?.source).sort(), [
    'disag',
    'disag',
    'megalink',
    'sius',
    'sius'
  ]);
  assert.equal(synced.filter(session => isLive(session, Date.now())).length, 1);
});
