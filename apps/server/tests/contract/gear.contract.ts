import assert from 'node:assert/strict';
import { it } from 'node:test';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { sampleOf } from '../support/samples';
import { assertHolds, assertRefused, signUp } from '../support/test-client';
import type { Subject } from './subject';

export function gearContract({ target }: Subject): void {
  it('fixes the moment of a service from its round count, and again when it is moved', async () => {
    const { call } = await signUp(target);
    const firearm = sampleOf('firearms');
    const session = sampleOf('sessions', {
      firearmId: firearm.id,
      unscoredRounds: 60
    });
    const post = (atRoundCount: number) =>
      call(
        'POST /maintenance',
        sampleOf('maintenance', {
          firearmId: firearm.id,
          date: '2026-03-01',
          atRoundCount
        })
      );

    await call('POST /firearms', firearm);
    await call('POST /sessions', session);

    const { body } = await post(60);
    const moved = await call(
      `PATCH /maintenance/${body.id}?baseRev=${body.rev}`,
      { date: '2026-03-02' }
    );

    assert.equal(body.time, '2026-03-01T10:00:00.000Z');
    assert.equal(moved.body.time, 'start');
    assert.equal((await post(100)).body.time, undefined);
  });

  it("notes when a purchase and today's stock count arrived", async () => {
    const { call } = await signUp(target);
    const { body } = await call('POST /purchases', sampleOf('purchases'));
    const date = localDayAt(
      Date.parse(String(body.enteredAt)),
      'Europe/Madrid'
    );
    const counts = [
      { date: '2020-01-01', rounds: -5, counted: 495 },
      { date, rounds: -95, counted: 400 }
    ];
    const counted = await call<{ corrections: { time?: string }[] }>(
      `PATCH /purchases/${body.id}?baseRev=${body.rev}`,
      { corrections: counts }
    );

    assert.deepEqual(
      counted.body.corrections.map(({ time }) => typeof time),
      ['undefined', 'string']
    );
  });

  it("gives today's service with no count the time of its arrival", async () => {
    const { call } = await signUp(target);
    const { body } = await call('POST /purchases', sampleOf('purchases'));
    const nowMs = Date.parse(String(body.enteredAt));
    const post = async (date: string) =>
      (await call('POST /maintenance', sampleOf('maintenance', { date }))).body
        .time;

    assert.ok(
      Date.parse(String(await post(localDayAt(nowMs, 'Europe/Madrid')))) >=
        nowMs
    );
    assert.equal(await post('2020-01-01'), undefined);
  });

  it("gives a session with no priced lot its ammunition's price of that day", async () => {
    const { call } = await signUp(target);
    const club = sampleOf('ammo', { pricePerRound: 0.12 });
    const match = sampleOf('ammo', { pricePerRound: 0.2 });
    const lot = sampleOf('purchases', {
      ammoProfileId: club.id,
      totalPrice: null
    });
    const other = { ammoProfileId: match.id, rounds: 40 };
    const { rev } = (await call('POST /ammo', club)).body;

    await call('POST /ammo', match);
    await call('POST /purchases', lot);

    let { body } = await call(
      'POST /sessions',
      sampleOf('sessions', { ammoLotId: lot.id, otherLots: [other] })
    );
    const change = async (fields: object) =>
      ({ body } = await call(
        `PATCH /sessions/${body.id}?baseRev=${body.rev}`,
        fields
      ));

    await call(`PATCH /ammo/${club.id}?baseRev=${rev}`, { pricePerRound: 1 });
    await change({ notes: 'Windy' });
    assertHolds(body, {
      pricePerRound: 0.12,
      otherLots: [{ ...other, pricePerRound: 0.2 }]
    });
    await change({ ammoLotId: null, ammoProfileId: match.id });
    assert.equal(body.pricePerRound, 0.2);
  });

  it('gives that price to a session that was sent before its ammunition', async () => {
    const { call } = await signUp(target);

    for (const order of [
      ['ammo', 'purchases'],
      ['purchases', 'ammo']
    ] as const) {
      const ammo = sampleOf('ammo', { pricePerRound: 0.12 });
      const purchases = sampleOf('purchases', {
        ammoProfileId: ammo.id,
        totalPrice: null
      });
      const other = { ammoProfileId: ammo.id, rounds: 40 };
      const session = sampleOf('sessions', {
        ammoLotId: purchases.id,
        otherLots: [other]
      });
      const { id, rev } = (await call('POST /sessions', session)).body;

      for (const kind of order) {
        await call(`POST /${kind}`, { ammo, purchases }[kind]);
      }

      const { body } = await call(`PATCH /sessions/${id}?baseRev=${rev}`, {
        notes: 'Windy'
      });

      assertHolds(body, {
        pricePerRound: 0.12,
        otherLots: [{ ...other, pricePerRound: 0.12 }]
      });
    }
  });

  it('keeps the other lots of a session, each by rounds or by series', async () => {
    const { call } = await signUp(target);
    const post = (otherLots: object[]) =>
      call('POST /sessions', sampleOf('sessions', { otherLots }));
    const otherLots = [{ pricePerRound: 0.2, rounds: 40 }, { series: [1, 2] }];

    assertHolds((await post(otherLots)).body, { otherLots });
    assertRefused(
      await post([{ rounds: 5, series: [1] }]),
      400,
      'invalid_input'
    );
  });
}
