import { randomBytes, randomUUID } from 'node:crypto';
import type { LinkRequest } from '@shooting/api/scoreboard';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { startServer } from '@shooting/server/server';
import { settingsFromEnvironment } from '@shooting/server/settings';
import { send } from '@shooting/sync/client/http';
import { grantSchema } from '@shooting/sync/protocol/accounts';
import { syncResponseSchema } from '@shooting/sync/protocol/messages';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { startDemoScoreboards } from './demo-scoreboards';

const TWO_YEARS = { sessions: 240, days: 730 };

async function addSampleShooter(url: string, links: LinkRequest[]) {
  // Made afresh, since HOST may open the demo to a network.
  const signIn = {
    email: 'shooter@example.com',
    password: `demo-${randomBytes(4).toString('hex')}`
  };
  const server = { url, fetch };
  const { accessToken } = await send(server, {
    method: 'POST',
    path: '/auth/signup',
    body: signIn,
    answer: grantSchema
  });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const operations = listSampleRecords(
    sampleHistory({ ...TWO_YEARS, today: localDayAt(Date.now(), timeZone) })
  ).map(record => ({ ...record, opId: randomUUID(), baseRev: 0 }));
  const { results } = await send(
    server,
    {
      method: 'POST',
      path: '/sync',
      body: { format: RECORD_FORMAT, epoch: null, cursor: 0, operations },
      answer: syncResponseSchema
    },
    accessToken
  );
  const refused = results.find(({ outcome }) => outcome !== 'applied');

  if (refused) {
    throw new Error(`A sample record was refused: ${JSON.stringify(refused)}`);
  }

  for (const body of links) {
    await send(
      server,
      { method: 'POST', path: '/scoreboard/link', body },
      accessToken
    );
  }

  await send(
    server,
    { method: 'POST', path: '/scoreboard/sync', body: {} },
    accessToken
  );

  return signIn;
}

/** Takes only HOST and PORT from the environment, so it can never reach a real database or scoreboard. */
export async function startDemo({
  HOST,
  PORT
}: Record<string, string | undefined>) {
  const settings = settingsFromEnvironment({ HOST, PORT });
  const {
    env,
    links,
    standIn,
    close: closeScoreboards
  } = await startDemoScoreboards();
  const closers = [closeScoreboards];

  async function close() {
    for (const closeOne of closers.splice(0)) {
      await closeOne();
    }
  }

  try {
    const { url, close: closeServer } = await startServer({
      ...settingsFromEnvironment(env),
      host: settings.host,
      port: settings.port,
      dataDir: null
    });

    closers.unshift(closeServer);

    return { url, signIn: await addSampleShooter(url, links), standIn, close };
  } catch (error) {
    await close();
    throw error;
  }
}
