import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import {
  getUsualShotCount,
  scoreCards,
  turnCard,
  type Card
} from '../src/cards';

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

  for (const { seriesNo, index } of scoreCards(BUILT_IN[code], cards)) {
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
  const shots = scoreCards(BUILT_IN['25m-pistol'], [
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

test('a miss is a zero with no position, until a hit takes its place', () => {
  const score = (hits: number) =>
    scoreCards(BUILT_IN['25m-pistol'], [
      { ...card(hits), shotCount: 2, misses: 1 }
    ]).map(({ index, value, xMm }) => [index, value, xMm]);

  assert.deepEqual(score(1), [
    [1, 10.9, 0],
    [2, 0, undefined]
  ]);
  assert.deepEqual(score(2), [
    [1, 10.9, 0],
    [2, 10.9, 0]
  ]);
});

test('F-Class has no face to score on', () => {
  assert.throws(
    () => scoreCards(BUILT_IN['f-class-50m'], [card(1)]),
    /no known face/
  );
});

test('a card usually holds a series, and a small bull one shot', () => {
  assert.deepEqual(
    ['10m-air-pistol', '25m-pistol', '10m-air-rifle', 'bench-rest-50m'].map(
      code => getUsualShotCount(BUILT_IN_CATALOGUE.find(code)!, 0)
    ),
    [10, 5, 1, 1]
  );
});

test('a turn takes a hit on the right to the bottom, and four bring it back', () => {
  const turned = turnCard(card(1, 0, 7));

  assert.deepEqual(turned.hits, [{ xMm: 0, yMm: -7, doubtful: false }]);
  assert.deepEqual(turnCard(turnCard(turnCard(turned))), card(1, 0, 7));
});
