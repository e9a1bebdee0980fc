import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { startServer } from '../../src/server';
import { scratchFolder, spawnServer } from '../support/server-process';
import { StandInAccount } from '../support/stand-in/accounts';
import { json } from '../support/stand-in/http';
import {
  getPublishedTotal,
  type StandInRange
} from '../support/stand-in/megalink-range';
import { startStandInMegalink } from '../support/stand-in/stand-in-megalink';
import { tableContents } from '../support/table-contents';
import type { Target } from '../support/test-client';
import {
  createTestDatabase,
  ENGINES,
  NEEDS_POSTGRES
} from '../support/test-server';
import {
  MINUTE_MS,
  NOTHING,
  shooterWith,
  until,
  useRig
} from './scoreboard-rig';

const name = 'Shooter A';
const QUERY = '?provider=megalink';

async function addFollower(
  server: Target,
  { club, range }: StandInRange,
  whom: object = { name }
) {
  const shooter = await shooterWith(server, new StandInAccount('', ''));

  await shooter.ask('POST /scoreboard/link', {
    provider: 'megalink',
    club,
    range,
    ...whom
  });

  return {
    ...shooter,
    state: () => shooter.ask<ScoreboardLink>(`GET /scoreboard/link${QUERY}`),
    scores: async () =>
      (await shooter.sessions()).map(({ summary }) => [
        summary.shotCount,
        summary.total
      ])
  };
}

describe('following a Megalink range', () => {
  const rig = useRig('embedded');

  test("shots arrive unasked, and nobody else's card is stored", async () => {
    const hall = rig.megalink.addRange();
    const card = hall.start({ lane: 4, name, fired: 10, shotWindow: 10 });
    const other = hall.start({ lane: 5, name: 'Shooter B', fired: 30 });
    const shooter = await addFollower(rig.server, hall);

    await until(async () => (await shooter.scores()).length === 1);
    hall.fire(card, 55);
    hall.fire(other, 5);
    hall.start({ lane: 4 });
    await until(async () => (await shooter.scores())[0]?.[0] === 60);

    const tables = await tableContents(rig.server.context.db);

    assert.deepEqual(await shooter.scores(), [[60, getPublishedTotal(card)]]);
    assert.equal(tables.scoreboard_cards?.length, 1);
    assert.ok(!JSON.stringify(tables).includes('Shooter B'));
    assert.equal((await shooter.state()).follow?.clubName, hall.names.hostName);

    await shooter.call('DELETE /account');
    await until(() => rig.megalink.streams.size === 0);

    const { scoreboard_cards, scoreboard_ranges } = await tableContents(
      rig.server.context.db
    );

    assert.deepEqual([scoreboard_cards, scoreboard_ranges], [[], []]);
  });

  test('a range is read only while it is sending', async () => {
    const hall = Object.assign(rig.megalink.addRange(), { isSending: false });
    const shooter = await addFollower(rig.server, hall);

    hall.start({ lane: 1, name, fired: 65 });
    assert.deepEqual(await shooter.sync(), NOTHING);
    assert.ok(
      rig.megalink.requests.every(path => path === '/hosts_active.json')
    );
    hall.isSending = true;
    assert.equal((await shooter.sync()).added, 1);
    hall.isSending = false;
    await until(() => rig.megalink.streams.size === 0);
    assert.deepEqual((await shooter.state()).follow?.gaps, []);
  });

  test('later cards on an unnamed lane count only once claimed, also after stopping', async () => {
    const hall = rig.megalink.addRange();

    hall.start({ lane: 4, fired: 25 });

    const shooter = await addFollower(rig.server, hall, { lane: '4' });

    await shooter.sync();
    hall.start({ lane: 4, fired: 35 });
    hall.start({ lane: 4, fired: 45 });
    await shooter.sync();

    const { follow } = await shooter.ask<ScoreboardLink>(
      `POST /scoreboard/stop${QUERY}`
    );

    assert.deepEqual(
      [
        follow?.endedBy,
        follow?.questions.length,
        (await shooter.scores()).length
      ],
      ['user', 2, 1]
    );

    for (const { id, shotCount } of follow?.questions ?? []) {
      await shooter.ask(`POST /scoreboard/cards/${id}${QUERY}`, {
        isMine: shotCount === 45
      });
      await shooter.ask(`POST /scoreboard/cards/${id}${QUERY}`, {
        isMine: true
      });
    }

    assert.deepEqual(
      (await shooter.scores()).map(([shots]) => shots).sort(),
      [20, 40]
    );
    assert.deepEqual((await shooter.state()).follow?.questions, []);
  });

  test('another follower of the lane can neither answer for a user nor stop them', async () => {
    const hall = rig.megalink.addRange();

    hall.start({ lane: 4, fired: 25 });

    const owner = await addFollower(rig.server, hall, { lane: 4 });
    const other = await addFollower(rig.server, hall, { lane: 4 });

    await other.sync();
    hall.start({ lane: 4, fired: 35 });
    await owner.sync();

    const { follow } = await owner.state();

    assert.equal(follow?.questions.length, 1);
    await other.ask(
      `POST /scoreboard/cards/${follow.questions[0]?.id}${QUERY}`,
      { isMine: true }
    );
    await other.ask(`POST /scoreboard/stop${QUERY}`);
    assert.deepEqual((await owner.state()).follow, follow);
  });

  test('a lane is followed for three hours', async () => {
    const hall = rig.megalink.addRange();
    const shooter = await addFollower(rig.server, hall, { lane: 4 });

    await shooter.sync();
    await rig.advanceClock(180 * MINUTE_MS);
    hall.start({ lane: 4, fired: 25 });

    assert.deepEqual(await shooter.sync(), { ...NOTHING, status: 'expired' });
    assert.equal((await shooter.state()).follow?.endedBy, 'time');
  });

  test('reconnects by itself, and says when it was away', async () => {
    const hall = rig.megalink.addRange();
    const card = hall.start({ lane: 4, name, fired: 25 });
    const shooter = await addFollower(rig.server, hall);
    const from = new Date(rig.now).toISOString();

    await shooter.sync();
    rig.megalink.fault = () => 'drop';
    rig.megalink.dropStreams();
    await until(async () => (await shooter.state()).problem !== null);
    await rig.advanceClock(20 * MINUTE_MS);
    hall.fire(card, 40);
    hall.start({ lane: 4 });
    rig.megalink.fault = undefined;
    await until(async () => (await shooter.state()).problem === null);

    assert.deepEqual((await shooter.state()).follow?.gaps, [
      { from, to: new Date(rig.now).toISOString() }
    ]);
    assert.equal(
      (await shooter.sessions())[0]?.data.cards?.[0]?.status?.mayBeCutOff,
      true
    );
  });

  test('refuses a broken stream, and polls where only plain JSON comes', async () => {
    const hall = rig.megalink.addRange();
    const card = hall.start({ lane: 4, name, fired: 25 });
    const put = (path: string) =>
      `event: put\ndata: ${JSON.stringify({ path, data: 1 })}\n\n`;
    const shooter = await addFollower(rig.server, hall);

    await shooter.sync();

    for (const text of [
      'event: put\ndata: {\n\n',
      put('/a'.repeat(5000)),
      put('/data'),
      `data: ${'x'.repeat(3_000_000)}`
    ]) {
      rig.megalink.fault = ({ url }) =>
        url.pathname.startsWith('/data')
          ? {
              status: 200,
              headers: { 'content-type': 'text/event-stream' },
              stream: response => response.write(text)
            }
          : undefined;
      rig.megalink.dropStreams();
      assert.equal((await shooter.sync()).problem, 'unreadable');
    }

    rig.megalink.fault = ({ url }) =>
      url.pathname.startsWith('/data') ? json(200, hall) : undefined;
    assert.equal((await shooter.sync()).problem, null);
    hall.fire(card);
    await until(async () => (await shooter.scores())[0]?.[0] === 21);
  });

  test('a sync of a polled range answers for what it shows now', async () => {
    const hall = rig.megalink.addRange();
    const card = hall.start({ lane: 4, name, fired: 25 });
    let status = 200;

    rig.megalink.fault = ({ url }) =>
      url.pathname.startsWith('/data') ? json(status, hall) : undefined;

    const shooter = await addFollower(rig.server, hall);

    await shooter.sync();
    hall.fire(card, 3);
    await shooter.sync();
    assert.deepEqual(await shooter.scores(), [[23, getPublishedTotal(card)]]);
    status = 503;
    assert.equal((await shooter.sync()).problem, 'unreachable');
  });

  test('a lane whose match is cleared before its sighters brings no news', async () => {
    for (const shown of [name, '']) {
      const hall = rig.megalink.addRange();
      const card = hall.start({ lane: 4, name: shown, fired: 25 });
      const shooter = await addFollower(rig.server, hall, { lane: 4 });

      await shooter.sync();
      hall.publish(card, { fired: 5 });
      hall.publish(card, { fired: 0 });

      assert.deepEqual(await shooter.sync(), NOTHING);
      assert.equal((await shooter.scores()).length, 1);
      assert.deepEqual((await shooter.state()).follow?.questions, []);
    }
  });

  test('the API also says when the shots miss the published total', async () => {
    const hall = rig.megalink.addRange();
    const card = hall.start({ lane: 4, name, fired: 25, shotWindow: 10 });
    const shooter = await addFollower(rig.server, hall);

    await shooter.sync();

    const { items } = await shooter.ask<{ items: Record<string, unknown>[] }>(
      'GET /sessions'
    );

    assert.deepEqual(
      items.map(each => [each.shotCount, each.publishedTotal]),
      [[10, getPublishedTotal(card)]]
    );
  });

  test('lists ranges and lanes to pick from, and takes only keys', async () => {
    const hall = rig.megalink.addRange();
    const { ask, call } = await rig.shooter();

    hall.start({ lane: 4, name, fired: 3 });
    assert.match(
      JSON.stringify(await ask(`GET /scoreboard/ranges${QUERY}`)),
      /"clubName":"Riverside/
    );
    assert.deepEqual(
      await ask(
        `GET /scoreboard/lanes${QUERY}&club=${hall.club}&range=${hall.range}`
      ),
      {
        lanes: [{ lane: 4, name, title: 'Training', shotCount: 3, total: 0 }]
      }
    );

    for (const club of [
      '..',
      'a/b',
      'a?b',
      'a#b',
      '%2e%2e',
      'a\\b',
      rig.disag.url,
      ''
    ]) {
      assert.equal(
        (
          await call('POST /scoreboard/link', {
            provider: 'megalink',
            club,
            range: 'a',
            name
          })
        ).status,
        400,
        club
      );
    }
  });
});

describe('two servers on one PostgreSQL', NEEDS_POSTGRES, () => {
  const rig = useRig('postgres', {
    secretKey: randomBytes(32).toString('hex')
  });

  test('keep one connection for all the followers of a range', async t => {
    const other = await startServer({
      ...rig.server.context.settings,
      now: () => rig.now
    });
    const hall = rig.megalink.addRange();

    t.after(other.close);

    for (const lane of [1, 2, 3, 4, 5, 6]) {
      const card = hall.start({ lane, fired: 25 });
      const shooter = await addFollower(lane % 2 ? other : rig.server, hall, {
        lane
      });

      await shooter.sync();
      assert.deepEqual(await shooter.scores(), [[20, getPublishedTotal(card)]]);
    }

    assert.equal(
      rig.megalink.requests.filter(path => path.startsWith('/data')).length,
      1
    );
  });
});

for (const [engine, options] of ENGINES) {
  test(
    `a card goes on after a kill on the ${engine} engine, with the shots that have scrolled out`,
    options,
    async t => {
      const megalink = await startStandInMegalink();
      const database =
        engine === 'postgres' ? await createTestDatabase() : undefined;
      const env = {
        SCOREBOARD_PROVIDERS: 'megalink',
        MEGALINK_URL: megalink.url,
        DATA_DIR: scratchFolder(),
        DATABASE_URL: database?.url
      };
      const server = await spawnServer(env);

      t.after(async () => {
        await server.stop();
        await Promise.all([megalink.close(), database?.drop()]);
      });

      const hall = megalink.addRange();
      const card = hall.start({ lane: 4, name, shotWindow: 10 });
      const shooter = await addFollower(server, hall);

      await shooter.sync();
      hall.fire(card, 35);
      await shooter.sync();
      await server.stop('SIGKILL');
      hall.fire(card, 8);
      Object.assign(server, await spawnServer(env));
      await shooter.sync();
      hall.fire(card, 22);
      await shooter.sync();

      assert.deepEqual(await shooter.scores(), [[60, getPublishedTotal(card)]]);
    }
  );
}
