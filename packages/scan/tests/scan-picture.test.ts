import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FACES,
  getFace,
  toMeasuredCode
} from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { getWorkingSize } from '../src/picture';
import { scanInSteps, scanPicture } from '../src/scan-picture';
import { drawAndScan, pairedGaps } from './scan-support';

const PISTOL = FACES['10m-air-pistol'];
const at = (xMm: number, yMm: number) => ({ xMm, yMm });
const QUADRANTS = [at(12, 20), at(-41, 18), at(-9, -6), at(50, -44)];
const pistolCard = (scene: Partial<Parameters<typeof drawAndScan>[1]>) =>
  drawAndScan(
    '10m-air-pistol',
    { holes: QUADRANTS, holeDiameterMm: 4.5, ...scene },
    4.5
  );
const tilted = pistolCard({ tiltDegrees: 30 });

function assertFinds(
  scan: typeof tilted,
  holes: typeof QUADRANTS,
  withinMm: number
) {
  const hits = scan.target?.hits ?? [];

  assert.equal(hits.length, holes.length);
  assert.equal(pairedGaps(hits, holes, withinMm).length, holes.length);
}

test('hits are in millimetres with y up, corrected for perspective', () => {
  assertFinds(tilted, QUADRANTS, 0.3);
});

test('overlapping holes are split and marked doubtful', () => {
  const holes = [at(4, 3), at(7, 4.5), at(-12, -12), at(-15, -10), at(-12, -8)];
  const scan = pistolCard({ holes, backing: 'light' });

  assertFinds(scan, holes, 0.8);
  assert.ok(scan.target?.hits.every(hit => hit.doubtful));
});

test('holes on a numeral, on a line and across the edge of the black are found', () => {
  const holes = [at(0, 25.75), at(-49.75, 0), at(15.4, -15.4), at(-21, 21)];

  assertFinds(pistolCard({ holes }), holes, 0.6);
});

test('a hole that touches a numeral larger than itself is one hit', () => {
  const holes = [at(41, 3), at(-3, 66), at(-83, -2), at(4, -110)];
  const scan = drawAndScan('25m-precision', {
    holes,
    holeDiameterMm: 5.6,
    width: 1400,
    height: 1400
  });

  assertFinds(scan, holes, 1.2);
});

test('the size of a hole is learnt, so a large one is not taken for several', () => {
  const scan = pistolCard({ holeDiameterMm: 9 });

  assertFinds(scan, QUADRANTS, 0.5);
  assert.ok(Math.abs((scan.target?.holeDiameterMm ?? 0) - 9) < 0.6);
});

test('a tight group on an air rifle card is split', () => {
  const holes = [at(-1.6, 0.4), at(1.8, -0.6)];

  assertFinds(
    drawAndScan('10m-air-rifle', { holes, holeDiameterMm: 4.5, fill: 0.7 }),
    holes,
    0.5
  );
});

test('a hole in the filled rings of a 50 m bench rest bull is found', () => {
  for (const hole of [at(11, -11), at(0, 12.5)]) {
    const scan = drawAndScan('bench-rest-50m', {
      holes: [hole],
      holeDiameterMm: 5.6,
      fill: 0.7,
      bullPitchMm: 50
    });

    assertFinds(scan, [hole], 0.4);
  }
});

test('of several bulls on a card, the middle one is read', () => {
  const holes = [at(3, 4)];

  assertFinds(
    drawAndScan('10m-air-rifle', {
      holes,
      holeDiameterMm: 4.5,
      fill: 0.4,
      bullPitchMm: 48
    }),
    holes,
    0.3
  );
});

test('an unshot card is refused, but its rings are located', () => {
  const { refusal, target } = pistolCard({ holes: [], shadow: 0.6 });

  assert.equal(refusal, 'no-hits');
  assert.deepEqual(target?.hits, []);
});

test('a target that is small or half outside the picture is refused', () => {
  assert.equal(pistolCard({ fill: 0.3 }).refusal, 'too-far');
  assert.equal(pistolCard({ shift: 0.3 }).refusal, 'cut-off');
});

test('another face is refused and not scored wrongly', () => {
  for (const code of [
    '10m-air-rifle',
    '25m-rapid',
    '50m-rifle',
    'bench-rest-50m',
    'bench-rest-25m'
  ] as const) {
    assert.equal(
      scanPicture(tilted.picture, FACES[code], 5.6).refusal,
      'no-target',
      code
    );
  }
});

test('blank, noisy and tiny pictures hold no target', () => {
  const random = seededRandom(5);

  for (const [width, height] of [
    [400, 300],
    [1, 1],
    [2000, 3]
  ] as const) {
    const blank = new Uint8Array(width * height * 4).fill(200);

    for (const data of [blank, blank.map(() => random.int(0, 255))]) {
      for (const face of Object.values(FACES)) {
        assert.equal(
          scanPicture({ width, height, data }, face, 4.5).refusal,
          'no-target'
        );
      }
    }
  }
});

test('bytes that do not match the size are an error', () => {
  assert.throws(
    () =>
      scanPicture(
        { width: 2, height: 2, data: new Uint8Array(12) },
        PISTOL,
        4.5
      ),
    /four bytes/
  );
});

test('progress only grows, and stays below one', () => {
  const shares = [...scanInSteps(tilted.picture, PISTOL, 4.5)];

  assert.ok(shares.length > 10);
  assert.ok(
    shares.every((share, i) => share >= (shares[i - 1] ?? 0) && share < 1)
  );
});

test('large photos are decoded smaller, and small ones as they are', () => {
  assert.deepEqual(getWorkingSize(3000, 4000), { width: 1500, height: 2000 });
  assert.deepEqual(getWorkingSize(640, 480), { width: 640, height: 480 });
});

test('rings and numerals that the frame cuts are no hits', () => {
  assertFinds(
    pistolCard({ fill: 1.3, shadow: 0.5, shift: -0.04 }),
    QUADRANTS,
    0.5
  );
});

test('a measured face of five rings and no black is read', () => {
  const code = toMeasuredCode(
    { ringDiametersMm: [25, 50, 75, 100, 125], innerDiameterMm: 12 },
    5
  );
  const holes = [at(5, 7), at(-21, 18), at(30, -33)];

  assertFinds(
    drawAndScan(code, { holes, holeDiameterMm: 5.6, tiltDegrees: 10 }),
    holes,
    0.5
  );
});

test('a measured face of one ring is too little to locate a card by', () => {
  const face = getFace(toMeasuredCode({ ringDiametersMm: [60] }, 5));

  assert.equal(scanPicture(tilted.picture, face, 5.6).refusal, 'no-target');
});
