import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/dates/plain-date';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { getLevel } from '../../src/progress/level';
import { getResults } from '../../src/progress/progress';
import { buildRecordBoard } from '../../src/progress/records';
import { Phone, scored } from './sessions';

/** The phone's clock stands at the start of this day. */
const TODAY = 61;

const openElitePhone = () =>
  new Phone(scored('a', 0, 564), scored('b', 1, 564), scored('c', 2, 564));

/** The record and the level. */
function readFigures({ tracker }: Phone) {
  const results = getResults(tracker.current(), '10m-air-pistol');

  return [
    buildRecordBoard(results)?.total.mark.value,
    getLevel(results, BUILT_IN['10m-air-pistol'])?.percent
  ];
}

test('a session dated in the future counts from its day, and is never celebrated', () => {
  const phone = openElitePhone();

  phone.goals = [{ id: 'goal', disciplineCode: '10m-air-pistol', total: 570 }];
  phone.apply('pull', scored('ahead', TODAY + 1, 588));
  assert.deepEqual(readFigures(phone), [564, 94]);
  phone.restart();
  assert.deepEqual(readFigures(phone), [564, 94]);

  phone.now += DAY_MS;
  phone.tracker.checkWaiting();
  assert.deepEqual(readFigures(phone), [588, 95]);
  assert.deepEqual(phone.celebrations, []);
});

test('a future session counts once its date is corrected, and is gone once deleted', () => {
  const phone = openElitePhone();

  phone.apply('save', scored('mistyped', 400, 588), scored('gone', 62, 599));
  phone.apply('save', scored('mistyped', TODAY, 588));
  phone.apply('remove', 'gone');
  phone.now += 400 * DAY_MS;
  phone.tracker.checkWaiting();

  assert.deepEqual(readFigures(phone), [588, 95]);
  assert.equal(phone.celebrations.length, 1);
});

test('a card moves the level only once it is finished', () => {
  const phone = openElitePhone();
  const card = scored('live', TODAY, 82, {
    via: 'provider',
    card: { id: '1', isBackfill: true },
    shots: 10,
    lastShotAt: phone.now
  });

  phone.apply('pull', card);
  assert.deepEqual(readFigures(phone), [564, 94]);
  phone.now = phone.restart().nextCheckAt() ?? 0;
  assert.deepEqual(readFigures(phone), [564, 94]);

  phone.tracker.checkWaiting();
  assert.deepEqual(readFigures(phone), [564, 91]);
  assert.equal(phone.tracker.nextCheckAt(), undefined);
});
