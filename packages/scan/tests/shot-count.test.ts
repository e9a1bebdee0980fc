import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFace } from '@shooting/domain/disciplines/faces';
import {
  scorePosition,
  type Position
} from '@shooting/domain/scoring/score-position';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { scatteredHoles } from '@shooting/testing/target-photo/scattered-holes';
import { scanPicture } from '../src/scan-picture';
import { drawAndScan } from './scan-support';

const CARDS = Number(process.env.SCAN_CARDS ?? 10);
const SMALL = { width: 480, height: 480, fill: 0.9, holeDiameterMm: 4.5 };
const at = (xMm: number, yMm: number) => ({ xMm, yMm });

function scanPistolCard(holes: Position[], shotCount?: number) {
  const { target } = drawAndScan(
    '10m-air-pistol',
    { ...SMALL, holes },
    4.5,
    shotCount
  );

  return [target?.hits.length, target?.isUnsure];
}

for (const [code, count, spreadMm] of [
  ['10m-air-pistol', 5, 6],
  ['10m-air-pistol', 10, 10],
  ['10m-air-rifle', 5, 5]
] as const) {
  test(`${count} overlapping shots on ${code} total within a point, or the scan is in doubt`, context => {
    const { next } = seededRandom(21);
    const sumValues = (shots: Position[]) =>
      shots
        .map(shot => scorePosition(getFace(code), 4.5, shot).value)
        .reduce(
          (sum, value) =>
            sum + (code === '10m-air-pistol' ? Math.floor(value) : value),
          0
        );
    const cards = Array.from({ length: CARDS }, () => {
      const holes = scatteredHoles(next, { count, spreadMm, apartMm: 0 });
      const { target } = drawAndScan(code, { ...SMALL, holes }, 4.5, count);
      assert.ok(target);

      return {
        isClose: Math.abs(sumValues(target.hits) - sumValues(holes)) < 1.05,
        isInDoubt: target.isUnsure || target.hits.length !== count
      };
    });
    const close = cards.filter(card => card.isClose).length;
    const silentlyWrong = cards.filter(
      card => !card.isClose && !card.isInDoubt
    ).length;

    context.diagnostic(
      `Of ${CARDS}: ${close} within a point, ${cards.filter(card => card.isInDoubt).length} in doubt, ${silentlyWrong} wrong without a doubt`
    );
    assert.ok(silentlyWrong <= CARDS * 0.1);
    assert.ok(close >= CARDS * 0.7, 'doubt is no substitute for a total');
  });
}

test('the count splits a pair that looks like one torn hole', () => {
  const holes = [at(8, 7), at(9.4, 7.3), at(-12, -11)];

  assert.deepEqual(scanPistolCard(holes), [2, false]);
  assert.deepEqual(scanPistolCard(holes, 3), [3, false]);
});

test('a wrong count neither invents a hole nor drops a clear one', () => {
  const holes = [at(8, 7), at(-12, -11), at(14, -12)];

  assert.deepEqual(scanPistolCard(holes, 4), [3, false]);
  assert.deepEqual(scanPistolCard(holes, 2), [3, false]);
  assert.deepEqual(scanPistolCard([], 1), [0, false]);
});

test('the count drops a small mark, and the scan is then unsure', () => {
  const card = drawAndScan('10m-air-pistol', {
    ...SMALL,
    holes: [at(8, 7)]
  }).picture;
  const chip = drawAndScan('10m-air-pistol', {
    ...SMALL,
    holeDiameterMm: 3,
    holes: [at(-12, -13)]
  }).picture;
  const half = card.data.length / 2;
  const scan = (shotCount?: number) =>
    scanPicture(card, getFace('10m-air-pistol'), 4.5, shotCount).target;

  card.data.set(chip.data.subarray(half), half);

  assert.equal(scan()?.hits.length, 2);
  assert.deepEqual(
    scan(1)?.hits.map(hit => Math.round(hit.xMm)),
    [8]
  );
  assert.equal(scan(1)?.isUnsure, true);
});
