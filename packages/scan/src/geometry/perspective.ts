import { solveLeastSquares } from '../maths/least-squares';
import type { Point } from '../picture';

/**
 * A homography from pixels to the target's plane, in rim radii with y down.
 * With p = (pixel - origin) / unitPx, plane = (S p + shift) / (1 + tilt . p).
 * Circles cannot show rotation, so S is symmetric: up in the picture stays up.
 */
export interface Perspective {
  origin: Point;
  unitPx: number;
  terms: Terms;
}

type Terms = [
  xx: number,
  xy: number,
  yy: number,
  shiftX: number,
  shiftY: number,
  tiltX: number,
  tiltY: number
];

/** A pixel seen on a circle of known radius. */
export interface CirclePoint extends Point {
  radius: number;
}

function toPlane(view: Perspective, pixel: Point): Point {
  const { origin, unitPx, terms } = view;
  const x = (pixel.x - origin.x) / unitPx;
  const y = (pixel.y - origin.y) / unitPx;
  const depth = 1 + terms[5] * x + terms[6] * y;

  return {
    x: (terms[0] * x + terms[1] * y + terms[3]) / depth,
    y: (terms[1] * x + terms[2] * y + terms[4]) / depth
  };
}

export function toPixel(view: Perspective, x: number, y: number): Point {
  const { origin, unitPx, terms } = view;
  const a = terms[0] - x * terms[5];
  const b = terms[1] - x * terms[6];
  const c = terms[1] - y * terms[5];
  const d = terms[2] - y * terms[6];
  const right = x - terms[3];
  const down = y - terms[4];
  const scale = unitPx / (a * d - b * c);

  return {
    x: origin.x + (d * right - b * down) * scale,
    y: origin.y + (a * down - c * right) * scale
  };
}

export function planeRadius(view: Perspective, pixel: Point): number {
  const { x, y } = toPlane(view, pixel);

  return Math.sqrt(x * x + y * y);
}

/** The view in which the ellipse through the points, around `inside`, is the unit circle. */
export function fitEllipse(
  points: readonly Point[],
  inside: Point,
  unitPx: number
): Perspective | null {
  const equations = points.map(point => {
    const x = (point.x - inside.x) / unitPx;
    const y = (point.y - inside.y) / unitPx;

    return { terms: [x * x, 2 * x * y, y * y, x, y], value: 1, weight: 1 };
  });
  const [a = 0, b = 0, c = 0, d = 0, e = 0] = solveLeastSquares(
    equations,
    5,
    1e-9
  );
  const determinant = a * c - b * b;

  if (!(a > 0 && determinant > 0)) {
    return null;
  }

  const x = (b * e - c * d) / (2 * determinant);
  const y = (b * d - a * e) / (2 * determinant);
  const level = 1 + a * x * x + 2 * b * x * y + c * y * y;
  const root = Math.sqrt(determinant);
  const norm = Math.sqrt((a + c + 2 * root) * root);

  return {
    origin: { x: inside.x + x * unitPx, y: inside.y + y * unitPx },
    unitPx: unitPx * Math.sqrt(level / root),
    terms: [(a + root) / norm, b / norm, (c + root) / norm, 0, 0, 0, 0]
  };
}

/** One Gauss-Newton step. Points further than `tolerance` from their circle count less and less. */
export function refinePerspective(
  view: Perspective,
  points: readonly CirclePoint[],
  tolerance: number
): Perspective {
  const { origin, unitPx, terms } = view;
  const equations = points.map(point => {
    const x = (point.x - origin.x) / unitPx;
    const y = (point.y - origin.y) / unitPx;
    const depth = 1 + terms[5] * x + terms[6] * y;
    const plane = toPlane(view, point);
    const radius = Math.sqrt(plane.x * plane.x + plane.y * plane.y);
    const alongX = plane.x / radius / depth;
    const alongY = plane.y / radius / depth;
    const error = point.radius - radius;

    return {
      terms: [
        alongX * x,
        alongX * y + alongY * x,
        alongY * y,
        alongX,
        alongY,
        (-radius * x) / depth,
        (-radius * y) / depth
      ],
      value: error,
      weight: 1 / (1 + (error / tolerance) ** 2)
    };
  });
  const step = solveLeastSquares(equations, terms.length, 0.05);

  return { ...view, terms: terms.map((term, i) => term + step[i]!) as Terms };
}
