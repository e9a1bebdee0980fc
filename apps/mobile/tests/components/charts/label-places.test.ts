import { findClearestPlace } from '@/components/charts/label-places';

const area = { left: 0, right: 300, top: 0, bottom: 80 };
const label = { width: 60, height: 10 };
const lineAt = (y: number) =>
  Array.from({ length: 31 }, (_, at) => ({ x: 10 * at, y }));

test('a label starts at the top left', () => {
  expect(findClearestPlace(area, label, lineAt(40))).toEqual({ x: 0, y: 0 });
});

test('a label leaves an edge that the line runs along', () => {
  expect(findClearestPlace(area, label, lineAt(5))).toEqual({ x: 0, y: 70 });
});

test("a label leaves an edge that a goal's rule runs along", () => {
  expect(findClearestPlace(area, label, [], [5])).toEqual({ x: 0, y: 70 });
});

test('a label moves across when both corners of its side are taken', () => {
  const points = [
    { x: 30, y: 5 },
    { x: 30, y: 75 }
  ];

  expect(findClearestPlace(area, label, points)).toEqual({ x: 240, y: 0 });
});
