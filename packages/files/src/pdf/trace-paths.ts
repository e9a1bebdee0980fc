import { transform } from './operations';
import type { Box, PdfPage } from './pdf-page';
import type { GraphicsState } from './trace-text';

type Point = { x: number; y: number };

/** Four curves, each with its middle, and the start again. */
const MIN_CIRCLE_POINTS = 9;
/** Printer drivers round each point to a dot, which is about this many points wide. */
const ROUNDING = 0.25;

function measureBox(points: readonly Point[]): Box {
  const box = {
    left: Infinity,
    bottom: Infinity,
    right: -Infinity,
    top: -Infinity
  };

  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.bottom = Math.min(box.bottom, y);
    box.top = Math.max(box.top, y);
  }

  return box;
}

function intersect(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    bottom: Math.max(a.bottom, b.bottom),
    right: Math.min(a.right, b.right),
    top: Math.min(a.top, b.top)
  };
}

function fitCircle(points: readonly Point[]) {
  const { left, bottom, right, top } = measureBox(points);
  const x = (left + right) / 2;
  const y = (bottom + top) / 2;
  const diameter = (right - left + top - bottom) / 2;
  const isRound = points.every(
    point =>
      Math.abs(Math.hypot(point.x - x, point.y - y) - diameter / 2) <
      ROUNDING + 0.01 * diameter
  );

  return isRound && diameter > 0 ? { x, y, diameter } : undefined;
}

/** Follows the path commands, and adds each circle that they paint to the page. */
export function createPathTracer(page: PdfPage) {
  let outlines: Point[][] = [];

  function curveTo(points: Point[], name: string) {
    const outline = outlines.at(-1);
    const from = outline?.at(-1);
    const [a, b, to = b] = name === 'v' ? [from, ...points] : points;

    if (outline && from && a && b && to) {
      const middle = {
        x: (from.x + 3 * a.x + 3 * b.x + to.x) / 8,
        y: (from.y + 3 * a.y + 3 * b.y + to.y) / 8
      };

      outline.push(middle, to);
    }
  }

  function paint(isFilled: boolean, clip: Box) {
    for (const outline of outlines.splice(0)) {
      const circle = outline.length >= MIN_CIRCLE_POINTS && fitCircle(outline);
      const order = page.words.length + page.circles.length;

      if (circle) {
        page.circles.push({ ...circle, isFilled, clip, order });
      }
    }
  }

  return (name: string, numbers: number[], state: GraphicsState) => {
    const point = (at: number) =>
      transform(numbers[at] ?? 0, numbers[at + 1] ?? 0, state.matrix);

    switch (name) {
      case 'm':
        outlines.push([point(0)]);
        break;
      case 'l':
        outlines.at(-1)?.push(point(0));
        break;
      case 'c':
        return curveTo([point(0), point(2), point(4)], name);
      case 'v':
      case 'y':
        return curveTo([point(0), point(2)], name);
      case 're': {
        const [x = 0, y = 0, width = 0, height = 0] = numbers;

        outlines.push([
          point(0),
          transform(x + width, y + height, state.matrix)
        ]);
        break;
      }
      case 'W':
      case 'W*':
        state.clip = intersect(
          state.clip,
          measureBox(outlines.splice(0).flat())
        );
        break;
      case 'n':
        outlines = [];
        break;
      case 'S':
      case 's':
        return paint(false, state.clip);
      default:
        if (/^[fb]\*?$/i.test(name)) {
          paint(true, state.clip);
        }
    }
  };
}
