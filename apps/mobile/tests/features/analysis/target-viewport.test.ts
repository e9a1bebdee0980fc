import { toMeasuredCode } from '@shooting/domain/disciplines/faces';
import {
  chooseGridStepMm,
  fitViewRadius,
  getRingsRadius,
  toPixels,
  toPosition
} from '@/features/analysis/target-viewport.utils';

test('up and right on the target are up and right on the screen', () => {
  const viewport = { size: 300, radiusMm: 30 };

  expect(toPixels(viewport, { xMm: 10, yMm: 20 })).toEqual({ x: 200, y: 50 });
  expect(toPosition(viewport, 200, 50)).toEqual({ xMm: 10, yMm: 20 });
});

test('the zoom holds every hit, between the nine ring and the whole face', () => {
  const face = '10m-air-pistol';
  const around = (xMm: number) => fitViewRadius(face, [{ xMm, yMm: 0 }], 4.5);

  expect(around(0)).toBe(getRingsRadius(face, 2));
  expect(around(-30)).toBeGreaterThan(32.25);
  expect(around(900)).toBe(getRingsRadius(face));
});

test('the zoom holds the ellipse of a few shots, which reaches past them', () => {
  // The centre is 10 below the middle, and sigma is 10.
  const hits = [0, -10, -20].map(yMm => ({ xMm: 0, yMm }));

  expect(fitViewRadius('10m-air-pistol', hits, 4.5)).toBeGreaterThan(30);
});

test('a measured face that counts to five is shown whole', () => {
  const face = toMeasuredCode({ ringDiametersMm: [10, 20, 50] }, 5);

  expect(getRingsRadius(face)).toBeCloseTo(28);
  expect(fitViewRadius(face, [], 5.6)).toBeCloseTo(11.2);
});

test('the grid has round steps', () => {
  expect([10, 25, 58, 130].map(chooseGridStepMm)).toEqual([2, 5, 10, 50]);
});
