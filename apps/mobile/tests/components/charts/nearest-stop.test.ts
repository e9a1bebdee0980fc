import { findNearestStop } from '@/components/charts/nearest-stop';

const HIGH_AND_LOW = [
  { x: 100, y: 20 },
  { x: 103, y: 150 }
];

test('a tap takes the point under the finger, and a drag the nearest in time', () => {
  expect(findNearestStop(HIGH_AND_LOW, { x: 104, y: 22 })).toBe(0);
  expect(findNearestStop(HIGH_AND_LOW, { x: 104 })).toBe(1);
});

test('a drag passes through a gap, which a tap never takes', () => {
  const stops = [...HIGH_AND_LOW, { x: 200, y: Infinity }];

  expect(findNearestStop(stops, { x: 104 })).toBe(1);
  expect(findNearestStop(stops, { x: 199 })).toBe(2);
  expect(findNearestStop(stops, { x: 199, y: 150 })).toBe(1);
});
