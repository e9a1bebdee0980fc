import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newAmmo } from '../support/samples';
import { assertHolds, assertRefused, signUp } from '../support/test-client';
import type { Subject } from './subject';

const ids = (records: { id: string }[]) => records.map(({ id }) => id);

export function syncContract({ target, backUp, advanceClock }: Subject): void {
  it("answers with others' changes and not with the device's own", async () => {
    const { sync } = await signUp(target);
    const [theirs, mine] = [newAmmo(), newAmmo()];

    await sync({ operations: [theirs] });

    const answer = await sync({ operations: [mine] });

    assertHolds(answer, {
      results: [{ outcome: 'applied', rev: 2 }],
      cursor: 2,
      remaining: 0
    });
    assert.deepEqual(answer.changes, [
      {
        kind: 'ammo',
        id: theirs.id,
        rev: 1,
        data: theirs.data,
        editIds: [theirs.opId]
      }
    ]);
    assert.deepEqual(await sync({ epoch: 0, cursor: 2 }), {
      format: 2,
      epoch: 0,
      results: [],
      changes: [],
      cursor: 2,
      remaining: 0
    });
  });

  it('gives a repeated operation its first outcome and a stale one the conflict', async () => {
    const { sync } = await signUp(target);
    const added = { ...newAmmo('\0 \ud800'), opId: 'odd \0 \udc00' };
    const edit = (opId: string, name: string) => ({
      ...added,
      opId,
      baseRev: 1,
      data: { ...added.data, name }
    });

    await sync({ operations: [added, edit('first', 'First')] });

    const { results, changes } = await sync({
      operations: [added, edit('second', 'Second')]
    });
    const current = {
      kind: 'ammo',
      id: added.id,
      rev: 2,
      data: edit('', 'First').data,
      editIds: [added.opId, 'first']
    };

    assert.deepEqual(results, [
      { outcome: 'applied', rev: 1, current },
      { outcome: 'conflict', current }
    ]);
    assert.deepEqual(changes, []);
  });

  it('applies a long batch in order, from its first operation to its last', async () => {
    const { sync } = await signUp(target);
    const added = newAmmo();
    const renamed = { ...newAmmo('Renamed'), id: added.id, baseRev: 1 };
    const between = Array.from({ length: 500 }, () => newAmmo());
    const { results, cursor } = await sync({
      operations: [added, ...between, renamed, added]
    });

    assert.deepEqual(results.slice(-2), [
      { outcome: 'applied', rev: 502 },
      {
        outcome: 'applied',
        rev: 1,
        current: {
          kind: 'ammo',
          id: added.id,
          rev: 502,
          data: renamed.data,
          editIds: [added.opId, renamed.opId]
        }
      }
    ]);
    assert.equal(cursor, 502);
  });

  it('refuses the whole sync of another release, with a status that keeps its queue', async () => {
    const { call, sync } = await signUp(target);
    const request = { epoch: null, cursor: 0, operations: [newAmmo()] };

    assertRefused(await call('POST /sync', request), 503, 'app_outdated');
    assertRefused(
      await call('POST /sync', { ...request, format: 3 }),
      503,
      'server_outdated'
    );
    assert.deepEqual((await sync()).changes, []);
  });

  it("keeps a device's unknown fields through a PATCH, and ignores the PATCH's own", async () => {
    const { call, sync } = await signUp(target);
    const added = newAmmo();
    const data = { ...added.data, bullet: { grains: 40 } };

    await sync({ operations: [{ ...added, data }] });
    await call(`PATCH /ammo/${added.id}?baseRev=1`, { name: 'Match', odd: 1 });
    assert.deepEqual((await sync()).changes[0]?.data, {
      ...data,
      name: 'Match'
    });
  });

  it('rejects a bad record and applies the rest', async () => {
    const { sync, call } = await signUp(target);
    const { results } = await sync({
      operations: [
        newAmmo(''),
        { ...newAmmo(), id: '\0' },
        { ...newAmmo(), id: 'ABCDEF00-0000-4000-8000-000000000000' },
        newAmmo()
      ]
    });

    assert.deepEqual(
      results.map(({ outcome }) => outcome),
      ['rejected', 'rejected', 'rejected', 'applied']
    );
    assertRefused(
      await call('POST /sync', {
        epoch: 0,
        cursor: 0,
        operations: Array.from({ length: 1001 }, () => newAmmo())
      }),
      400,
      'invalid_input',
      /^operations/
    );
  });

  it('pages a long history and misses nothing written meanwhile', async () => {
    const { sync } = await signUp(target);
    const history = Array.from({ length: 1200 }, () => newAmmo());
    const late = newAmmo();

    await sync({ operations: history.slice(0, 1000) });
    await sync({ operations: history.slice(1000) });

    const first = await sync({ operations: [late] });
    const second = await sync({ epoch: 0, cursor: first.cursor });

    assert.deepEqual([first.remaining, second.remaining], [201, 0]);
    assert.deepEqual(
      ids([...first.changes, ...second.changes]),
      ids([...history, late])
    );
  });

  it('says where the next page ends while another follows it', async () => {
    const { sync } = await signUp(target);

    for (const length of [1000, 1000, 1]) {
      await sync({ operations: Array.from({ length }, () => newAmmo()) });
    }

    assertHolds(await sync(), { cursor: 1000, nextCursor: 2000 });
    assertHolds(await sync({ epoch: 0, cursor: 1000 }), {
      cursor: 2000,
      remaining: 1,
      nextCursor: undefined
    });
  });

  it('tells a device what a restore lost, and applies nothing until it knows', async () => {
    const { sync } = await signUp(target);
    const [kept, lost] = [newAmmo(), newAmmo()];

    await sync({ operations: [kept] });

    const restore = await backUp();

    await sync({ operations: [lost] });
    await restore();

    const told = await sync({ epoch: 0, cursor: 2, operations: [newAmmo()] });

    assertHolds(told, { floor: 1, results: [], changes: [] });
    assert.ok(told.epoch > 2 && Number.isSafeInteger(told.epoch));

    const { results, changes } = await sync({
      epoch: told.epoch,
      operations: [{ ...lost, baseRev: 2, isRecovery: true }]
    });

    assert.deepEqual(results, [
      { outcome: 'applied', rev: told.epoch + 1, editRev: 2 }
    ]);
    assert.deepEqual(ids(changes), [kept.id]);
  });

  it('gives the lowest floor of the restores that a device missed', async () => {
    const { sync } = await signUp(target);

    await sync({ operations: [newAmmo()] });
    await (
      await backUp()
    )();

    const { epoch, cursor } = await sync({ operations: [newAmmo()] });

    await (
      await backUp()
    )();
    assert.equal((await sync({ epoch: 0 })).floor, 1);
    assert.equal((await sync({ epoch })).floor, cursor);
  });

  it('starts an epoch when a device is ahead of a database that was put back by hand', async () => {
    const { sync } = await signUp(target);

    advanceClock(1);
    await sync({ operations: [newAmmo()] });

    const told = await sync({ epoch: 0, cursor: 5, operations: [newAmmo()] });

    assertHolds(told, { floor: 1, results: [] });
    assertHolds(await sync({ epoch: 0, cursor: 1 }), {
      epoch: told.epoch,
      floor: 1
    });
  });
}
