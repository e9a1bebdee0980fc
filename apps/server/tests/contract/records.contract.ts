import { PUBLIC_KINDS } from '@shooting/domain/public-api/public-records';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { newAmmo, sampleOf, SAMPLES } from '../support/samples';
import {
  assertHolds,
  assertRefused,
  signUp,
  type Json
} from '../support/test-client';
import type { Subject } from './subject';

interface Page {
  items: Json[];
  cursor: number;
  more: boolean;
}

export function recordContract({ target, advanceClock }: Subject): void {
  for (const kind of PUBLIC_KINDS) {
    it(`adds, changes, lists and deletes ${kind}`, async () => {
      const { call } = await signUp(target);
      const record = sampleOf(kind);
      const change = SAMPLES[kind][1];
      const at = (rev: unknown) => `/${kind}/${record.id}?baseRev=${rev}`;
      const created = await call(`POST /${kind}`, record);

      assert.equal(created.status, 201);
      assertHolds(created.body, record);
      assert.deepEqual(
        (await call(`POST /${kind}`, record)).body,
        created.body
      );

      const { body: changed } = await call(
        `PATCH ${at(created.body.rev)}`,
        change
      );

      assertHolds(changed, { ...record, ...change });
      assert.deepEqual((await call(`POST /${kind}`, record)).body, changed);

      for (const method of ['PATCH', 'DELETE']) {
        const stale = await call(`${method} ${at(created.body.rev)}`, change);

        assertRefused(stale, 409, 'conflict');
        assert.deepEqual(stale.body.current, changed);
      }

      const { body: page } = await call<Page>(`GET /${kind}`);

      assertHolds(page, { items: [changed], more: false });

      const { body: tombstone } = await call(`DELETE ${at(changed.rev)}`);

      assert.deepEqual(Object.keys(tombstone), [
        'id',
        'rev',
        'userId',
        'deletedAt'
      ]);
      assert.deepEqual(
        (await call(`GET /${kind}?since=${page.cursor}`)).body.items,
        [tombstone]
      );
      assert.deepEqual((await call(`POST /${kind}`, record)).body, tombstone);
      assertRefused(
        await call(`PATCH ${at(tombstone.rev)}`, change),
        404,
        'not_found'
      );
    });
  }

  it('never lets a POST overwrite another version', async () => {
    const { call } = await signUp(target);
    const record = sampleOf('ammo');

    await call('POST /ammo', record);

    const other = await call('POST /ammo', { ...record, name: 'Other' });

    assertRefused(other, 409, 'conflict');
    assertHolds(other.body.current, record);
  });

  it('knows a repeated POST without its receipt, in another zone and at another time', async () => {
    const { call } = await signUp(target);

    for (const kind of ['sessions', 'purchases'] as const) {
      const record = sampleOf(kind);
      const first = await call(`POST /${kind}`, record, {
        'idempotency-key': kind
      });

      await call('PATCH /account', { timeZone: 'Pacific/Auckland' });
      advanceClock(1000);

      const again = await call(`POST /${kind}`, record);

      assert.deepEqual([again.status, again.body], [201, first.body]);
    }
  });

  it('applies a write with an Idempotency-Key once', async () => {
    const { call } = await signUp(target);
    const { body } = await call('POST /ammo', sampleOf('ammo'));
    const rename = (rev: unknown, name: string, key: string) =>
      call(
        `PATCH /ammo/${body.id}?baseRev=${rev}`,
        { name },
        { 'idempotency-key': key }
      );
    const first = await rename(body.rev, 'First', 'one');
    const second = await rename(first.body.rev, 'Second', 'two');
    const again = await rename(body.rev, 'First', 'one');

    assert.deepEqual([again.status, again.body], [200, second.body]);
  });

  it('lets one of many writers of the same rev win', async () => {
    const { call } = await signUp(target);
    const { body } = await call('POST /ammo', sampleOf('ammo'));
    const answers = await Promise.all(
      ['a', 'b', 'c', 'd'].map(name =>
        call(`PATCH /ammo/${body.id}?baseRev=${body.rev}`, { name })
      )
    );

    assert.deepEqual(
      answers.map(({ status }) => status).sort(),
      [200, 409, 409, 409]
    );
  });

  it('takes null for an optional field, and clears one with it', async () => {
    const { call } = await signUp(target);
    const { body } = await call(
      'POST /purchases',
      sampleOf('purchases', { licenceId: null })
    );
    const change = (fields: Json) =>
      call(`PATCH /purchases/${body.id}?baseRev=${body.rev}`, fields);

    assertRefused(
      await change({ quantity: null }),
      400,
      'invalid_input',
      /^quantity/
    );
    assertHolds((await change({ totalPrice: null })).body, {
      licenceId: undefined,
      totalPrice: undefined,
      quantity: 500
    });
  });

  it('stores money in cents and ids in lower case', async () => {
    const { call, sync } = await signUp(target);
    const [id, firearmId] = [randomUUID(), randomUUID()];

    await call(
      'POST /maintenance',
      sampleOf('maintenance', {
        id: id.toUpperCase(),
        firearmId: firearmId.toUpperCase(),
        cost: 1.005
      })
    );
    assertHolds((await sync()).changes[0]?.data, { costCents: 101, firearmId });
    assertHolds((await call(`GET /maintenance/${id.toUpperCase()}`)).body, {
      id,
      cost: 1.01
    });
  });

  it('keeps text exactly, up to its limit', async () => {
    const { call } = await signUp(target);
    const odd = `'); drop table records; -- "\\ {,} \0 \ud800 🎯 ñ`;
    const note = odd + '.'.repeat(10_000 - [...odd].length);
    const { body } = await call('POST /sights', sampleOf('sights', { note }));

    assert.equal((await call(`GET /sights/${body.id}`)).body.note, note);
    assertRefused(
      await call('POST /sights', sampleOf('sights', { note: `${note}.` })),
      400,
      'invalid_input',
      /^note: .*10,000 characters/
    );
    assertRefused(
      await call('POST /sights', { note: '.'.repeat(5 * 2 ** 20) }),
      413,
      'too_large',
      /5 MB/
    );
  });

  it('checks a change against the whole record', async () => {
    const { call } = await signUp(target);
    const { body } = await call('POST /licences', sampleOf('licences'));
    const path = `/licences/${body.id}`;

    assertRefused(
      await call(`PATCH ${path}?baseRev=${body.rev}`, {
        expiryDate: '2020-01-01'
      }),
      400,
      'invalid_input',
      /before the issue date/
    );
    assertRefused(
      await call(`DELETE ${path}`),
      400,
      'invalid_input',
      /^baseRev/
    );
    assertRefused(await call(`DELETE ${path}?baseRev=99`), 409, 'conflict');
    assertRefused(
      await call('GET /licences?since=2026-01-01'),
      400,
      'invalid_input',
      /^since/
    );
    assert.deepEqual((await call('GET /licences?since=')).body.items, [body]);
  });

  it('pages a long list without a gap or a repeat', async () => {
    const { call, sync } = await signUp(target);
    const operations = Array.from({ length: 400 }, () => newAmmo());

    await sync({ operations });
    await call('POST /sights', sampleOf('sights'));

    const { body: first } = await call<Page>('GET /ammo');
    const { body: last } = await call<Page>(`GET /ammo?since=${first.cursor}`);

    assert.deepEqual([first.more, last.more], [true, false]);
    assert.deepEqual(
      [...first.items, ...last.items].map(({ id }) => id),
      operations.map(({ id }) => id)
    );
  });
}
