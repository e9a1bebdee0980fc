import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toJson } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import {
  DEFAULT_SETTINGS,
  settingsFrom
} from '@shooting/domain/schemas/settings.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { makeSession } from '@shooting/testing/sample/session-fields';
import fc from 'fast-check';
import { editRecord } from '../../src/store/local-edit';
import { ClashError, NOTHING_TO_UNDO } from '../../src/store/record-editor';
import type { RecordStore } from '../../src/store/record-store';
import { createAccount } from '../support';

const kind = 'sessions';
const id = '00000000-0000-4000-8000-000000000001';
const FIELDS = ['notes', 'venue', 'matchName'] as const;
const PLACES = FIELDS.length + 25;

/** Three fields and then the places of a score sheet. Null is empty. */
type Values = (number | null)[];

function toSession(values: Values, byTotals = false): Session {
  const scores = values
    .slice(FIELDS.length)
    .flatMap((value, at) => (value === null ? [] : { value, at }));
  const totals = scores.map(({ value, at }, place) => ({
    shots: 10,
    total: 80 + value,
    seriesNo: at === (scores[place - 1]?.at ?? -1) + 1 ? undefined : at + 1
  }));
  const shots = scores.map(({ value, at }) => ({
    seriesNo: Math.floor(at / 10) + 1,
    index: (at % 10) + 1,
    value,
    hasDecimal: false,
    isX: false,
    isWarmup: false
  }));

  return toJson({
    ...makeSession({}),
    ...Object.fromEntries(
      FIELDS.map((name, at) => [name, values[at]?.toString()])
    ),
    capture: byTotals
      ? {
          via: 'manual',
          shots: packShots([]),
          totals: totals.length > 0 ? totals : undefined
        }
      : { via: 'manual', shots: packShots(shots), seriesLength: 10 }
  });
}

const value = fc.option(fc.integer({ min: 0, max: 10 }));

/** A session, two edits of it that touch different places, and the session with both. */
const twoEdits = fc
  .tuple(
    fc.array(
      fc.record({
        was: value,
        now: value,
        by: fc.constantFrom('mine', 'theirs', 'nobody')
      }),
      { minLength: PLACES, maxLength: PLACES }
    ),
    fc.boolean()
  )
  .map(([places, byTotals]) => {
    const edit = (...sides: string[]) =>
      toSession(
        places.map(({ was, now, by }) => (sides.includes(by) ? now : was)),
        byTotals
      );

    return {
      base: edit(),
      mine: edit('mine'),
      theirs: edit('theirs'),
      both: { ...edit('mine', 'theirs'), id }
    };
  });

const readAll = ({ database }: RecordStore) =>
  database
    .listKeys('')
    .map(key => database.readText(key))
    .join();

async function shareSession(data: Record<string, unknown>) {
  const { createDevice, user } = createAccount();
  const [phone, tablet] = [await createDevice(), await createDevice()];

  /** The tablet gets there first. */
  async function sync() {
    for (const { engine } of [tablet, phone, tablet]) {
      await engine.run();
    }
  }

  await tablet.store.database.write('save', batch =>
    editRecord(batch, { kind, id }, { data })
  );
  await sync();

  return { phone: phone.store, tablet: tablet.store, sync, user };
}

test('two edits of different fields or shots both survive at once when a form was open', () =>
  fc.assert(
    fc.asyncProperty(twoEdits, async ({ base, mine, theirs, both }) => {
      const { phone, tablet, sync } = await shareSession(base);

      await tablet.save(kind, id, theirs);
      await sync();

      const undo = await phone.saveMany([{ kind, id, base, data: mine }]);

      await sync();
      assert.deepEqual(tablet.get(kind, id), both);
      await undo();
      assert.deepEqual(phone.get(kind, id), { ...theirs, id });
    }),
    { seed: 35 }
  ));

test('they both survive after one Restore when both devices were offline', () =>
  fc.assert(
    fc.asyncProperty(twoEdits, async ({ base, mine, theirs, both }) => {
      const { phone, tablet, sync } = await shareSession(base);

      await tablet.save(kind, id, theirs);
      await phone.save(kind, id, mine);
      await sync();
      assert.deepEqual(phone.get(kind, id), { ...theirs, id });

      await phone.outbox.restoreMine(phone.outbox.state().conflicts[0]!);
      await sync();
      assert.deepEqual(tablet.get(kind, id), both);
      assert.deepEqual(phone.outbox.state(), { unsent: [], conflicts: [] });
    }),
    { seed: 36 }
  ));

test('Restore counts once, and its Undo brings the conflict back', async () => {
  const { phone, tablet, sync } = await shareSession(toSession([1]));

  await tablet.save(kind, id, toSession([2, 2]));
  await phone.save(kind, id, toSession([3]));
  await sync();

  const conflict = phone.outbox.state().conflicts[0]!;
  const [undo, second] = await Promise.all([
    phone.outbox.restoreMine(conflict),
    phone.outbox.restoreMine(conflict)
  ]);

  assert.equal(second, NOTHING_TO_UNDO);
  assert.deepEqual(phone.get(kind, id), { ...toSession([3, 2]), id });
  await undo();
  assert.deepEqual(phone.get(kind, id), { ...toSession([2, 2]), id });
  assert.deepEqual(phone.outbox.state().conflicts, [conflict]);

  // One that release 0.2 left has no base, so all of it is restored.
  await phone.outbox.restoreMine({ ...conflict, base: undefined });
  assert.deepEqual(phone.get(kind, id), { ...toSession([3]), id });
});

test('a save or an Undo asks when the record was deleted or the field changed again', async () => {
  const base = toSession([1]);
  const { phone } = await shareSession(base);
  const undo = await phone.saveMany([{ kind, id, data: toSession([2]) }]);

  await phone.save(kind, id, toSession([3, 3]));
  await assert.rejects(undo(), {
    clashes: [{ kind, id, path: ['notes'], mine: '1', theirs: '3' }]
  });
  await phone.remove(kind, id);

  const error = await phone
    .saveMany([{ kind, id, base, data: toSession([4]) }])
    .catch((thrown: unknown) => thrown);

  assert.ok(error instanceof ClashError);
  assert.equal(await error.settle('theirs'), NOTHING_TO_UNDO);
  await error.settle('mine');
  assert.deepEqual(phone.get(kind, id), { ...toSession([4, 3]), id });
});

test('a later release’s fields, discipline and setting survive an edit', async () => {
  const known = { ...toSession([1]), disciplineCode: 'running-target' };
  const later = {
    ...known,
    wind: { speed: 3 },
    capture: { ...known.capture, lane: 4 }
  };
  const { phone, tablet, sync } = await shareSession(later);

  await phone.save(kind, id, { ...known, notes: 'New' });
  await phone.save('settings', 'coachMode', { value: true });
  await sync();
  assert.deepEqual(tablet.get(kind, id), { ...later, notes: 'New', id });
  assert.equal(tablet.get('settings', 'coachMode')?.value, true);
});

test('a stored value that this release does not know does not stop an edit', async () => {
  const { store } = await createAccount().createDevice();
  const data = { ...toSession([1]), matchLevel: 'olympic' };

  await store.database.write('pull', batch =>
    batch.put({ kind, id }, { data, rev: 1 })
  );
  await store.update(kind, id, session => ({ ...session, notes: 'New' }));
  assert.deepEqual(store.get(kind, id), { ...data, notes: 'New', id });
});

test('a setting’s list keeps both devices’ changes, with no notice', async () => {
  const { phone, tablet, sync } = await shareSession(toSession([]));
  const key = 'reminderLeadDays';

  await tablet.save('settings', key, { value: [60, 30, 7] });
  await sync();
  await tablet.save('settings', key, { value: [90, 60, 30, 7] });
  await phone.save('settings', key, { value: [60, 30] });
  await tablet.save('settings', 'theme', { value: 'light' });
  await phone.save('settings', 'theme', { value: 'dark' });
  await sync();
  assert.deepEqual(tablet.get('settings', key)?.value, [90, 60, 30]);
  assert.equal(tablet.get('settings', 'theme')?.value, 'dark');
  assert.deepEqual(phone.outbox.state(), { unsent: [], conflicts: [] });
});

test('two first changes of a default list are both kept', async () => {
  const { phone, tablet, sync } = await shareSession(toSession([]));
  const key = 'reminderLeadDays';

  await tablet.save('settings', key, { value: [90, 60, 30, 7] });
  await phone.save('settings', key, { value: [60, 30] });
  await sync();
  assert.deepEqual(tablet.get('settings', key)?.value, [90, 60, 30]);
});

test('different settings and exercise names are all kept, also from an edit that release 0.2 queued', async () => {
  const { phone, tablet, sync } = await shareSession(toSession([]));
  const names = { kind: 'settings', id: 'exerciseDisciplines' } as const;

  await tablet.save('settings', 'hand', { value: 'left' });
  await phone.save('settings', 'units', { value: 'imperial' });
  await tablet.save('settings', names.id, { value: { LP: '10m-air-pistol' } });
  await phone.database.write('save', batch =>
    batch.put(names, {
      data: { value: { LG: '10m-air-rifle' } },
      rev: 0,
      dirty: true
    })
  );
  await sync();

  for (const device of [phone, tablet]) {
    assert.deepEqual(settingsFrom(device.list('settings')), {
      ...DEFAULT_SETTINGS,
      hand: 'left',
      units: 'imperial',
      exerciseDisciplines: { LP: '10m-air-pistol', LG: '10m-air-rifle' }
    });
  }
});

test('a session deleted on one device is restored on another, until it is deleted for good', async () => {
  const synced = makeSession({ via: 'provider' });
  const { phone, tablet, sync, user } = await shareSession(synced);

  await phone.remove(kind, id);
  assert.equal(await phone.remove(kind, id), NOTHING_TO_UNDO);
  await sync();
  await tablet.restore(kind, id);
  assert.equal(await tablet.restore(kind, id), NOTHING_TO_UNDO);
  await sync();
  assert.deepEqual(phone.get(kind, id), { ...synced, id });

  await tablet.remove(kind, id);
  await tablet.deleteForGood(kind, [id]);
  await phone.save(kind, id, { ...synced, notes: 'Offline' });
  await sync();
  assert.equal((await user.records.rows([{ kind, id }]))[0]?.data, null);
  assert.deepEqual(phone.listDeleted(kind), []);

  await phone.outbox.restoreMine(phone.outbox.state().conflicts[0]!);
  await sync();
  assert.deepEqual(tablet.get(kind, id), { ...synced, notes: 'Offline', id });
});

test('deleting a session for good takes the copy of it that lost a conflict', async () => {
  const session = toSession([]);
  const { phone, tablet, sync } = await shareSession(session);

  await tablet.save(kind, id, { ...session, notes: 'First' });
  await phone.save(kind, id, { ...session, notes: 'Second' });
  await sync();
  await phone.remove(kind, id);
  assert.equal(phone.outbox.state().conflicts.length, 1);

  await phone.deleteForGood(kind, [id]);
  await sync();
  assert.doesNotMatch(readAll(phone) + readAll(tablet), /First|Second/);
});

for (const lost of ['request', 'answer']) {
  test(`a deletion for good keeps nothing of an upload whose ${lost} was lost`, async () => {
    const { createDevice, fake, user } = createAccount();
    let isOffline = false;
    const { store, engine } = await createDevice(0, async (...request) => {
      if (isOffline && lost === 'answer') {
        await fake.fetch(...request);
      }

      return isOffline
        ? Promise.reject(new TypeError('Offline'))
        : fake.fetch(...request);
    });

    await engine.run();
    isOffline = true;
    await store.save(kind, id, { ...toSession([]), notes: 'Private' });
    await assert.rejects(engine.run());
    await store.remove(kind, id);
    await store.deleteForGood(kind, [id]);
    assert.doesNotMatch(readAll(store), /Private/);

    isOffline = false;
    await engine.run();
    assert.deepEqual(store.outbox.state(), { unsent: [], conflicts: [] });
    assert.equal((await user.records.rows([{ kind, id }]))[0]?.data, null);
    assert.doesNotMatch(readAll(store), /Private/);
  });
}
