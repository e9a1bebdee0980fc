import type { SkFont } from '@shopify/react-native-skia';
import { sum } from 'es-toolkit/math';
import type { ChartBounds } from 'victory-native';

interface Point {
  x: number;
  y: number;
}

/** As a share of the font's size, from the label's top. */
export const LABEL_BASELINE = 0.85;

/** A label this far from every point is clear; more room makes no place better. */
const ENOUGH_ROOM = 8;
const COLUMNS = [0, 1, 0.5, 0.25, 0.75];

/** `measureText` is missing from Skia's web build. */
export function measureLabel(text: string, font: SkFont): number {
  return sum(font.getGlyphWidths(font.getGlyphIDs(text)));
}

/** The top left corner for a label along an area's top or bottom edge, as clear of points and rules as can be. */
export function findClearestPlace(
  { left, right, top, bottom }: ChartBounds,
  { width, height }: { width: number; height: number },
  points: readonly Point[],
  ruleHeights: readonly number[] = []
): Point {
  const places = COLUMNS.flatMap(share =>
    [top, bottom - height].map(y => ({
      x: left + share * (right - left - width),
      y
    }))
  );
  const rooms = places.map(({ x, y }) =>
    [...points, ...ruleHeights.map(ruleY => ({ x, y: ruleY }))].reduce(
      (room, point) =>
        Math.min(
          room,
          Math.max(
            x - point.x,
            point.x - x - width,
            y - point.y,
            point.y - y - height
          )
        ),
      ENOUGH_ROOM
    )
  );

  return places[rooms.indexOf(Math.max(...rooms))] ?? { x: left, y: top };
}
