import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { shotsOfCards, type Card } from '../src/cards';

function card(count: number, stage = 0, xMm = 0): Card {
  return {
    stage,
    holeDiameterMm: 5,
    hits: Array.from({ length: count }, () => ({
      xMm,
      yMm: 0,
      doubtful: false
    }))
  };
}

function seriesLengths(code: DisciplineCode, cards: Card[]): number[] {
  const lengths: number[] = [];

  for (const { seriesNo, index } of shotsOfCards(BUILT_IN[code], cards)) {
    assert.equal(index, (lengths[seriesNo - 1] ?? 0) + 1);
    lengths[seriesNo - 1] = index;
  }

  return lengths;
}

test('small cards fill a series, and an empty one changes nothing', () => {
  assert.deepEqual(
    seriesLengths('10m-air-pistol', [card(5), card(0), card(5), card(2)]),
    [10, 2]
  );
});

test('a card is never split between series', () => {
  assert.deepEqual(
    seriesLengths('10m-air-pistol', [card(7), card(5), card(20), card(1)]),
    [7, 5, 20, 1]
  );
});

test('each card is scored on the face of its stage, in a series of that stage', () => {
  const shots = shotsOfCards(BUILT_IN['25m-pistol'], [
    card(1, 0, 45),
    card(1, 1, 45)
  ]);

  assert.deepEqual(
    shots.map(({ value, seriesNo }) => [Math.floor(value), seriesNo]),
    [
      [9, 1],
      [10, 2]
    ]
  );
});

test('F-Class has no face to score on', () => {
  assert.throws(
    () => shotsOfCards(BUILT_IN['f-class-50m'], [card(1)]),
    /no known face/
  );
});
