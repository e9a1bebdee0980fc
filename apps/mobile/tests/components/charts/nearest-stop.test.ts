import { findNearestStop } from '@/components/charts/nearest-stop';

const HIGH_AND_LOW = [
  { x: 100, y: 20 },
  { x: 103, y: 150 }
];

test('a tap takes the point under the finger, and a drag the nearest in time', () => {
  expect(findNearestStop(HIGH_AND_LOW, { x: 104, y: 22 })).toBe(0);
  expect(findNearestStop(HIGH_AND_LOW, { x: 104 })).toBe(1);
});
