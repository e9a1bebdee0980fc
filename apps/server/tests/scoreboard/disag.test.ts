import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { parseResultPage } from '../../src/scoreboard/providers/disag/disag-results';
import { json } from '../support/stand-in/http';
import { tableContents } from '../support/table-contents';
import { NOTHING, useRig } from './scoreboard-rig';

const TEN = { x: 300, y: -400, value: 103 };

const toItem = (discipline: string, results: unknown[]) => ({
  id: 17,
  discipline_id: discipline,
  created_at: '2025-04-02T18:30:00.000000Z',
  data: { results }
});

function read(discipline: string, results: unknown[]) {
  const [result] = parseResultPage(
    { data: [toItem(discipline, results)] },
    'UTC'
  ).results;

  assert.ok(result);

  return result;
}

test('reads hundredths, tenths, inner tens, misses and the sighters before the programme', () => {
  const { exercise, readShots } = read('300_2', [
    ...new Array<unknown>(21).fill(TEN),
    { x: 0, y: 470, value: 104 },
    { x: 0, y: 0, value: 0 }
  ]);
  const shots = readShots();

  assert.deepEqual(
    [exercise.externalId, exercise.disciplineCode, exercise.startedAt],
    ['17', '10m-air-pistol', Date.UTC(2025, 3, 2, 18, 30)]
  );
  assert.equal(shots.filter(({ isWarmup }) => isWarmup).length, 3);
  assert.deepEqual(
    shots
      .slice(-3)
      .map(({ seriesNo, index, value, isX, xMm, yMm }) => [
        seriesNo,
        index,
        value,
        isX,
        xMm,
        yMm
      ]),
    [
      [2, 8, 10.3, false, 3, -4],
      [2, 9, 10.4, true, 0, 4.7],
      [2, 10, 0, false, undefined, undefined]
    ]
  );
});

test('an unknown programme keeps every shot and leaves the discipline open', () => {
  const { exercise, readShots } = read('900_6', [TEN, TEN]);

  assert.equal(exercise.disciplineCode, null);
  assert.deepEqual(
    readShots().map(({ isWarmup }) => isWarmup),
    [false, false]
  );
  assert.throws(read('300_2', [{ ...TEN, value: 110 }]).readShots, {
    problem: 'unreadable'
  });
});

describe('a DISAG link', () => {
  const rig = useRig('embedded');

  async function setUp() {
    const shooter = await rig.shooter();
    const account = rig.disag.addAccount();
    const link = (password = account.password) =>
      shooter.call<ScoreboardLink>('POST /scoreboard/link', {
        provider: 'disag',
        email: account.email,
        password
      });

    await link();

    return { shooter, account, link };
  }

  for (const isOldestFirst of [false, true]) {
    test(`reads every page, ${isOldestFirst ? 'oldest' : 'newest'} first, and only reads`, async () => {
      const { shooter, account } = await setUp();

      rig.disag.isOldestFirst = isOldestFirst;
      account.shootDaily(70, {
        name: '100_2',
        disciplineCode: '10m-air-rifle',
        shots: 20
      });
      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 70 });
      assert.deepEqual(rig.disag.requests.splice(0), [
        'POST /api/token',
        ...new Array<string>(5).fill('GET /api/results')
      ]);

      account.shoot({
        name: '300_4',
        shots: 40,
        startAt: rig.now - 2 * DAY_MS
      });
      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 1 });
      assert.equal(rig.disag.requests.length, isOldestFirst ? 5 : 3);
      assert.ok(
        (await shooter.sessions()).every(
          ({ data }) => !data.cards?.[0]?.status?.isRemoved
        )
      );
    });
  }

  test('takes what it can of a list that leads elsewhere or in a circle, and says so', async () => {
    const { shooter } = await setUp();

    for (const next of [`${rig.megalink.url}/api/results`, '/api/results']) {
      rig.disag.fault = () =>
        json(200, { data: [toItem('300_2', [TEN])], links: { next } });
      assert.equal((await shooter.sync()).problem, 'unreadable');
    }

    assert.equal((await shooter.sessions()).length, 1);
    assert.deepEqual(rig.megalink.requests, []);
  });

  test('keeps its token sealed, expires when that is revoked, and knows its sessions after relinking', async () => {
    const { shooter, account, link } = await setUp();
    const stored = JSON.stringify(await tableContents(rig.server.context.db));

    assert.ok(
      !stored.includes(account.refreshToken) &&
        !stored.includes(account.password)
    );
    account.shoot({ name: '300_4', shots: 40 });
    await shooter.sync();
    account.revokeTokens();
    assert.equal((await shooter.sync()).status, 'expired');
    await shooter.ask('DELETE /scoreboard/link?provider=disag');
    await link();
    assert.deepEqual(await shooter.sync(), NOTHING);
    assert.equal((await link()).body.importedCount, 1);
  });

  test('a failure that only mentions a token ends no link and blames no password', async () => {
    const { shooter, link } = await setUp();

    for (const [status, message] of [
      [403, 'Missing Authentication Token'],
      [404, 'The route api/token could not be found.'],
      [419, 'CSRF token mismatch.']
    ] as const) {
      rig.disag.fault = () => json(status, { message });
      assert.notEqual((await shooter.sync()).status, 'expired');
      assert.equal((await link()).body.status, 'error');
    }

    rig.disag.fault = undefined;
    assert.deepEqual(await shooter.sync(), NOTHING);
  });

  test('stops passing on wrong passwords after ten', async () => {
    const { link } = await setUp();

    for (let attempt = 0; attempt < 10; attempt++) {
      await link('wrong');
    }

    assert.equal((await link('wrong')).status, 429);
  });
});
