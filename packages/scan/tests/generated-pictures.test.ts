import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { scatteredHoles } from '@shooting/testing/target-photo/scattered-holes';
import { median } from '../src/maths/order';
import { drawAndScan, pairedGaps } from './scan-support';

const LARGE = { width: 1200, height: 1300 };
const BULLS = { bullPitchMm: 50, fill: 0.7 };

/** The faces for which no real photo is at hand. */
const CARDS = [
  {
    code: '25m-precision',
    holeDiameterMm: 5.6,
    count: 10,
    spreadMm: 130,
    ...LARGE
  },
  { code: '25m-precision', holeDiameterMm: 9, count: 10, spreadMm: 130 },
  {
    code: '25m-rapid',
    holeDiameterMm: 5.6,
    count: 10,
    spreadMm: 200,
    ...LARGE
  },
  { code: '50m-rifle', holeDiameterMm: 5.6, count: 5, spreadMm: 60 },
  {
    code: 'bench-rest-50m',
    holeDiameterMm: 5.6,
    count: 1,
    spreadMm: 10,
    ...BULLS
  },
  {
    code: 'bench-rest-25m',
    holeDiameterMm: 5.6,
    count: 1,
    spreadMm: 10,
    ...BULLS
  }
] as const;

const HARD = { tiltDegrees: 20, tiltTowardsDegrees: 30, shadow: 0.4, blur: 1 };
const CONDITIONS = [
  { tiltDegrees: 25, backing: 'wood' },
  { shadow: 0.5, backing: 'dark' },
  { blur: 2, backing: 'wood' },
  { ...HARD, backing: 'light' }
] as const;

for (const { code, count, spreadMm, ...card } of CARDS) {
  const { holeDiameterMm } = card;
  const name = `${code} with ${holeDiameterMm} mm holes`;

  test(`${name} is read through tilt, shadow and blur`, context => {
    const { next } = seededRandom(3);
    const gaps: number[] = [];
    let reported = 0;

    for (const condition of CONDITIONS) {
      const holes = scatteredHoles(next, {
        count,
        spreadMm,
        apartMm: holeDiameterMm * 0.6
      });
      const hits =
        drawAndScan(code, { ...card, ...condition, holes }).target?.hits ?? [];
      reported += hits.length;
      gaps.push(...pairedGaps(hits, holes, holeDiameterMm / 2));
    }

    const drawn = count * CONDITIONS.length;
    context.diagnostic(
      `${gaps.length} of ${drawn} found, ${reported - gaps.length} false, median error ${median(gaps).toFixed(2)} mm`
    );
    assert.ok(gaps.length >= 0.9 * drawn, 'recall');
    assert.ok(gaps.length >= 0.95 * reported, 'precision');
    assert.ok(median(gaps) < holeDiameterMm / 10, 'position');
  });

  test(`${name} gives no hits when unshot`, () => {
    assert.equal(
      drawAndScan(code, { ...card, ...HARD, holes: [] }).refusal,
      'no-hits'
    );
  });
}
