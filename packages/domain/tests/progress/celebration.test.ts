import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinCelebrations } from '../../src/progress/celebration';
import { Phone, scored, type Card } from './sessions';

const MINUTE_MS = 60_000;

const phoneWith560 = () => new Phone(scored('standing', 0, 560));

/** Each celebration's records, as [metric, value, previous value]. */
const celebrated = ({ celebrations }: Phone) =>
  celebrations.map(records =>
    records.map(({ mark, previous }) => [
      mark.metric,
      mark.value,
      previous.value
    ])
  );

const synced = (extra: Card = {}, isBackfill = false): Card => ({
  via: 'provider',
  card: { id: '1', isBackfill },
  ...extra
});

test('565 over a standing 560 is celebrated, and a first result is not', () => {
  const phone = new Phone();

  phone.apply('save', scored('a', 0, 560));
  phone.apply('save', scored('b', 1, 565));
  phone.apply('save', scored('c', 2, 565));
  phone.apply('save', scored('d', 3, 390, { shots: 40 }));

  assert.deepEqual(celebrated(phone), [[['total', 565, 560]]]);
});

test('a back-dated result is celebrated only if it beats the record', () => {
  const phone = phoneWith560();

  phone.apply('save', scored('equal', -5, 560));
  phone.apply('save', scored('better', -9, 561));

  assert.deepEqual(celebrated(phone), [[['total', 561, 560]]]);
});

test('importing 200 sessions celebrates once, or never on a new account', () => {
  const imported = Array.from({ length: 200 }, (_, at) =>
    scored(`old-${at}`, at - 300, 380 + at)
  );
  const [phone, newPhone] = [phoneWith560(), new Phone()];

  phone.apply('save', ...imported);
  newPhone.apply('save', ...imported);

  assert.deepEqual(celebrated(phone), [[['total', 579, 560]]]);
  assert.deepEqual(celebrated(newPhone), []);
});

test('a restore, a first link, a delete and an undo never celebrate', () => {
  const phone = phoneWith560();
  const restored = scored('restored', 1, 570);

  phone.apply('restore', restored);
  phone.apply('remove', 'restored');
  phone.apply('undo', restored);
  phone.apply('pull', scored('linked', 2, 580, synced({}, true)));

  assert.deepEqual(celebrated(phone), []);
});

test('a deleted record that comes back by a save or from another device is not new', () => {
  const record = scored('record', 1, 570);
  const phone = new Phone(scored('standing', 0, 560), record);

  phone.apply('remove', 'record');
  phone.restart();
  phone.apply('save', record);
  phone.apply('pull', 'record');
  phone.apply('pull', record);

  assert.deepEqual(celebrated(phone), []);
});

test('an edit celebrates when it takes the record, not when it holds it', () => {
  const phone = new Phone(scored('standing', 0, 560), scored('b', 1, 550));

  phone.apply('save', scored('b', 1, 565));
  phone.apply('save', scored('b', 1, 565, { notes: 'Good day' }));
  phone.apply('save', scored('b', 1, 566));
  phone.apply('save', scored('b', 1, 540));

  assert.deepEqual(celebrated(phone), [[['total', 565, 560]]]);
});

test('a growing session celebrates once, at its full course', () => {
  const phone = new Phone(scored('standing', 0, 545));
  const lastShotAt = phone.now;

  phone.apply(
    'pull',
    scored('live', 1, 290, synced({ shots: 30, lastShotAt }))
  );
  assert.deepEqual(celebrated(phone), []);

  phone.apply('pull', scored('live', 1, 570, synced({ lastShotAt })));
  phone.now += 60 * MINUTE_MS;
  phone.tracker.checkWaiting();

  assert.deepEqual(celebrated(phone), [
    [
      ['total', 570, 545],
      ['seriesBest', 100, 95]
    ]
  ]);
  assert.equal(phone.tracker.nextCheckAt(), undefined);
});

test('a short session is finished after 30 quiet minutes, across a restart', () => {
  const phone = new Phone(scored('standing', 0, 545));
  const lastShotAt = phone.now - 5 * MINUTE_MS;
  const checkAfter = (minutes: number) => {
    phone.now = lastShotAt + minutes * MINUTE_MS;
    phone.tracker.checkWaiting();
  };

  phone.apply(
    'pull',
    scored('live', 1, 290, synced({ shots: 30, lastShotAt }))
  );
  assert.equal(phone.restart().nextCheckAt(), lastShotAt + 30 * MINUTE_MS);
  checkAfter(29);
  assert.deepEqual(celebrated(phone), []);
  checkAfter(30);

  // Taken up again after the break, it does not win the same record twice.
  phone.apply(
    'pull',
    scored('live', 1, 380, synced({ shots: 40, lastShotAt: phone.now }))
  );
  checkAfter(90);

  assert.deepEqual(celebrated(phone), [[['seriesBest', 100, 95]]]);
});

test('a growing session that is deleted is forgotten', () => {
  const phone = new Phone(scored('standing', 0, 545));

  phone.apply('pull', scored('live', 1, 290, synced({ shots: 30 })));
  phone.apply('remove', 'live');

  assert.equal(phone.tracker.nextCheckAt(), undefined);
});

test('batches that share a celebration keep the margin over the old record', () => {
  const phone = phoneWith560();

  phone.apply('pull', scored('a', 1, 562));
  phone.apply('pull', scored('b', 2, 570));

  const [first = [], second = []] = phone.celebrations;

  assert.deepEqual(
    joinCelebrations(
      { records: first, goals: [] },
      { records: second, goals: [] }
    ).records.map(({ mark, previous }) => [mark.value, previous.value]),
    [[570, 560]]
  );
});

test('the best in a match is celebrated even below the best of all', () => {
  const phone = phoneWith560();

  phone.apply('save', scored('a', 1, 545, { isMatch: true }));
  phone.apply('save', scored('b', 2, 552, { isMatch: true }));

  assert.deepEqual(celebrated(phone), [[['matchTotal', 552, 545]]]);
});

test('a goal is celebrated once, by the first session that counts after it was set', () => {
  const match = (id: string, day: number, total: number) =>
    scored(id, day, total, { isMatch: true });
  const phone = new Phone(match('old', -9, 580));
  const otherPhone = new Phone(match('reached', 3, 565));

  phone.goals = otherPhone.goals = [
    {
      id: 'goal',
      disciplineCode: '10m-air-pistol',
      total: 565,
      isMatchOnly: true,
      byDate: '2026-06-30',
      createdAt: '2026-06-01T00:00:00Z'
    }
  ];
  phone.apply('save', match('old', -9, 581));
  phone.apply(
    'save',
    scored('training', 1, 570),
    match('short', 2, 564),
    match('late', 40, 570)
  );
  phone.apply('save', match('reached', 3, 565));
  phone.apply('remove', 'reached');
  phone.restart();
  phone.apply('save', match('again', 4, 566));
  otherPhone.apply('pull', match('again', 4, 566));

  assert.deepEqual(
    [phone.goalSessions, otherPhone.goalSessions],
    [['reached'], []]
  );
});
