import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FACE_CODES, FACES, type FaceCode } from '../../src/disciplines/faces';
import { scorePosition } from '../../src/scoring/score-position';

/** "radius:score". A score with no decimal is compared in whole rings. */
const CASES: [FaceCode, number, string][] = [
  [
    '10m-air-pistol',
    4.5,
    '0:10.9X 0.81:10.8X 4.75:10.4X 4.76:10.4 8:10.0 8.01:9.9 80:1.0 80.01:0.0'
  ],
  [
    '10m-air-rifle',
    4.5,
    '0:10.9X 0.25:10.9X 2:10.2X 2.01:10.1 2.5:10.0 2.51:9.9 25:1.0 25.01:0.0'
  ],
  ['50m-rifle', 5.6, '5.3:10.3X 5.31:10.3 8.01:9.9'],
  [
    '25m-precision',
    5.6,
    '2.78:10.9X 2.79:10.8X 15.3:10X 15.31:10 27.8:10 29:9 252.8:1 252.81:0'
  ],
  ['25m-precision', 9.65, '17.325:10X 29:10 29.825:10 29.83:9'],
  ['25m-rapid', 5.6, '27.8:10X 52.8:10 60:9 252.8:5 252.81:0'],
  [
    'bench-rest-50m',
    5.69,
    '3.241:10X 3.242:10 6.02:10 6.021:9 21.895:5 21.896:0'
  ],
  [
    'bench-rest-25m',
    5.69,
    '1.845:10X 1.846:10 3.845:10 9.845:8 9.846:7 13.845:7 22.345:5 22.346:0'
  ]
];

for (const [face, gaugeMm, cases] of CASES) {
  test(`scores ${face} with a ${gaugeMm} mm gauge`, () => {
    for (const [radius, expected = ''] of cases
      .split(' ')
      .map(pair => pair.split(':'))) {
      for (const [x, y] of [
        [1, 0],
        [0, -1],
        [-0.6, 0.8]
      ] as const) {
        const { value, isX } = scorePosition(FACES[face], gaugeMm, {
          xMm: x * Number(radius),
          yMm: y * Number(radius)
        });
        const shown = expected.includes('.')
          ? value.toFixed(1)
          : String(Math.floor(value));

        assert.equal(shown + (isX ? 'X' : ''), expected, `at ${radius} mm`);
      }
    }
  });
}

test('a shot farther out never scores more', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FACE_CODES),
      fc.nat(30_000),
      fc.nat(500),
      (face, near, step) => {
        const valueAt = (hundredths: number) =>
          scorePosition(FACES[face], 5.6, { xMm: hundredths / 100, yMm: 0 })
            .value;

        assert.ok(valueAt(near + step) <= valueAt(near));
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});
