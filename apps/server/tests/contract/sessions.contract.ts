import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { sampleOf, shotsOf } from '../support/samples';
import {
  assertHolds,
  assertRefused,
  signUp,
  type Json
} from '../support/test-client';
import type { Subject } from './subject';

type Item = Json & { shots: Json[] };

export function sessionContract({ target, backUp }: Subject): void {
  async function shooterWith(fields: Json) {
    const shooter = await signUp(target);
    const { body } = await shooter.call<Item>(
      'POST /sessions',
      sampleOf('sessions', fields)
    );
    let { rev } = body;

    async function send(method: string, change?: Json) {
      const answer = await shooter.call<Item>(
        `${method} /sessions/${body.id}?baseRev=${rev}`,
        change
      );

      rev = answer.body.rev ?? rev;

      return answer;
    }

    return { ...shooter, session: body, send };
  }

  it('computes the figures and ignores those that are sent', async () => {
    const { session } = await shooterWith({
      total: 600,
      shotCount: 60,
      shots: [
        {
          seriesNo: 1,
          index: 1,
          value: 10,
          xMm: 3,
          yMm: 4,
          firedAt: '2026-03-01T10:00:00Z'
        },
        {
          seriesNo: 1,
          index: 2,
          value: 9,
          xMm: 11,
          yMm: 4,
          firedAt: '2026-03-01T11:00:30+01:00'
        },
        {
          seriesNo: 2,
          index: 1,
          value: 8,
          xMm: 3,
          yMm: 20,
          firedAt: '2026-03-01T10:05:30Z'
        },
        {
          seriesNo: 2,
          index: 2,
          value: 8,
          xMm: 11,
          yMm: 20,
          firedAt: '2026-03-01T10:05:40Z'
        }
      ]
    });

    assertHolds(session, {
      shotCount: 4,
      total: 35,
      potential: 36,
      rhythmSec: 20
    });
    assert.equal(Number(session.meanRadiusMm).toFixed(1), '8.9');
    assertHolds(session.shots[1], {
      xMm: 11,
      yMm: 4,
      isX: false,
      firedAt: '2026-03-01T10:00:30.000Z'
    });
  });

  it('leaves unknown figures null', async () => {
    const { session } = await shooterWith({
      shots: shotsOf(10, { xMm: null, yMm: null, firedAt: null, isX: null })
    });

    assertHolds(session, {
      total: 90,
      potential: null,
      meanRadiusMm: null,
      rhythmSec: null
    });
  });

  it('puts shots in order and changes nothing when a record is sent back', async () => {
    const { session, send } = await shooterWith({
      externalId: 'card-7',
      warmupShots: 3,
      shots: shotsOf(20).reverse()
    });

    assertHolds(session.shots[0], { seriesNo: 1, index: 1 });
    assert.equal(session.externalId, 'card-7');
    assert.deepEqual((await send('PATCH', session)).body, session);
  });

  it('counts at least the flagged warm-up shots', async () => {
    const shots = [...shotsOf(5, { isWarmup: true }), ...shotsOf(10)];
    const { session, send } = await shooterWith({ shots, warmupShots: 5 });

    assertHolds(session, { shotCount: 10, warmupShots: 5, total: 90 });
    assert.equal((await send('PATCH', { warmupShots: 8 })).body.warmupShots, 8);
    assert.equal((await send('PATCH', { warmupShots: 0 })).body.warmupShots, 5);
  });

  it("follows the sessions in a firearm's round count", async () => {
    const firearm = sampleOf('firearms', { openingRoundCount: 1000 });
    const { call, send } = await shooterWith({
      firearmId: firearm.id,
      warmupShots: 5,
      shots: shotsOf(60)
    });
    const roundCount = async () =>
      (await call(`GET /firearms/${firearm.id}`)).body.roundCount;

    assert.equal((await call('POST /firearms', firearm)).body.roundCount, 1065);
    await send('PATCH', { shots: shotsOf(40) });
    assert.equal(await roundCount(), 1045);

    const restore = await backUp();

    await send('DELETE');
    assert.equal(await roundCount(), 1000);
    await call(
      'POST /sessions',
      sampleOf('sessions', { firearmId: firearm.id, shots: shotsOf(7) })
    );
    assert.equal(await roundCount(), 1007);
    await restore();
    assert.equal(await roundCount(), 1045);
  });

  it("takes the day from the account's time zone, and keeps it", async () => {
    const { call, session, send } = await shooterWith({
      date: '2026-10-31T23:30:00Z'
    });

    assert.equal(session.day, '2026-11-01');
    await call('PATCH /account', { timeZone: 'Atlantic/Canary' });
    assert.equal((await send('PATCH', { notes: '' })).body.day, '2026-11-01');
    assert.equal(
      (await send('PATCH', { ...session, date: '2026-10-30T23:30:00Z' })).body
        .day,
      '2026-10-30'
    );
  });

  it('names what is wrong with a session, and stores none of it', async () => {
    const { call } = await signUp(target);

    for (const [fields, cause] of [
      [{ shots: shotsOf(1001) }, /1,000 shots/],
      [{ date: '2026-03-01T10:00:00' }, /^date: .*zone/],
      [{ date: '0001-01-01T00:00:00Z' }, /^date: .*1900/],
      [{ shots: shotsOf(1, { value: 11 }) }, /^shots.0.value: .*10.9/],
      [{ shots: shotsOf(1, { value: 9.55 }) }, /one decimal/],
      [{ shots: shotsOf(1, { index: 0 }) }, /^shots.0.index/],
      [{ shots: shotsOf(1, { xMm: 1 }) }, /both xMm and yMm/],
      [{ shots: shotsOf(1, { isX: true }) }, /inner ten/],
      [{ shots: shotsOf(2, { index: 1 }) }, /Two shots are shot 1 of series 1/],
      [{ shots: [...shotsOf(10), ...shotsOf(1)] }, /Two shots/],
      [{ disciplineCode: 'archery' }, /^disciplineCode/],
      [{ disciplineCode: null }, /^disciplineCode/],
      [{ date: '2026-02-30T10:00:00Z' }, /^date/]
    ] as const) {
      assertRefused(
        await call('POST /sessions', sampleOf('sessions', fields)),
        400,
        'invalid_input',
        cause
      );
    }

    assert.deepEqual((await call('GET /sessions')).body.items, []);
    assertHolds(
      (
        await call(
          'POST /sessions',
          sampleOf('sessions', { shots: shotsOf(1000) })
        )
      ).body,
      { shotCount: 1000 }
    );
  });

  it("locks a scoreboard's shots but not their flags", async () => {
    const { session, send } = await shooterWith({
      source: 'scoreboard',
      shots: shotsOf(12, { xMm: 1.23, yMm: -4 })
    });
    const withShots = (changes: Record<number, Json>) => ({
      shots: session.shots.map((shot, at) => ({ ...shot, ...changes[at] }))
    });

    for (const change of [
      withShots({ 0: { value: 10 } }),
      withShots({ 0: { xMm: 0 } }),
      { shots: session.shots.slice(1) },
      { source: 'manual' },
      { date: '2020-01-01T00:00:00Z' }
    ]) {
      assertRefused(await send('PATCH', change), 400, 'shots_locked');
    }

    assertHolds(
      (
        await send(
          'PATCH',
          withShots({ 0: { isWarmup: true }, 11: { isSetAside: true } })
        )
      ).body,
      { shotCount: 10, warmupShots: 1, total: 90, isEdited: true }
    );
    assertHolds((await send('PATCH', withShots({}))).body, {
      total: 108,
      isEdited: false
    });
  });

  for (const source of ['manual', 'scoreboard']) {
    it(`takes back a ${source} session with a warm-up shot made scored, and a copy of it`, async () => {
      const { call, session, send } = await shooterWith({
        source,
        shots: [...shotsOf(3, { isWarmup: true, value: 7 }), ...shotsOf(10)]
      });
      const shots = session.shots.map((shot, at) =>
        at === 2 ? { ...shot, isWarmup: false } : shot
      );
      const figures = { shotCount: 11, warmupShots: 2, total: 97 };
      const { body: changed } = await send('PATCH', { shots });

      assertHolds(changed, figures);

      for (const read of [changed, { ...session, shots, warmupShots: 2 }]) {
        const { body: copy } = await call<Item>('POST /sessions', {
          ...read,
          id: randomUUID()
        });

        assertHolds(copy, figures);
        assert.deepEqual(
          copy.shots
            .filter(({ isWarmup }) => !isWarmup)
            .map(({ seriesNo, index, value }) => ({ seriesNo, index, value })),
          [...shotsOf(1, { value: 7 }), ...shotsOf(11).slice(1)]
        );
      }
    });
  }

  it("keeps a scoreboard's deleted session until it is restored", async () => {
    const { send } = await shooterWith({
      source: 'scoreboard',
      shots: shotsOf(10)
    });

    assert.ok((await send('DELETE')).body.deletedAt);
    assertRefused(await send('PATCH', { notes: 'Gone' }), 404, 'not_found');
    assertHolds((await send('PATCH', { deletedAt: null })).body, {
      deletedAt: undefined,
      total: 90
    });
  });
}
