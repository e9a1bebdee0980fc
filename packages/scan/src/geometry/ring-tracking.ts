import { clamp, median, quantile } from '../maths/order';
import {
  distance,
  pointBetween,
  profileAlong,
  type Picture,
  type Point
} from '../picture';
import { isInk, isInkEdge, type FaceLayout } from './face-layout';
import {
  planeRadius,
  refinePerspective,
  toPixel,
  type CirclePoint,
  type Perspective
} from './perspective';
import {
  lineResponse,
  stepResponse,
  strongestFeature
} from './profile-features';
import { RAY_COUNT, type TargetMap } from './target-map';

/** In ring widths: how far from its predicted place a line is sought, and how far it may stray from its neighbours. */
const SEARCH = 0.42;
const STRAY = 0.06;
const MIN_LINE = 0.012;
const FLAT = new Array<number>(RAY_COUNT).fill(0);

interface Circle {
  /** In rim radii. */
  radius: number;
  /** Outward: a line, or the step out of or into the ink. */
  kind: 'light-line' | 'dark-line' | 'out-of-ink' | 'into-ink';
}

interface TrackedCircle extends Circle {
  /** One for each ray; null where the line was not seen. */
  points: (CirclePoint | null)[];
  raysInPicture: number;
}

export interface Tracking {
  map: TargetMap;
  /** The share of the face's lines that were seen where they belong. */
  support: number;
}

function getKind(layout: FaceLayout, radius: number): Circle['kind'] {
  if (isInkEdge(layout, radius)) {
    return radius === layout.blackRadius ? 'out-of-ink' : 'into-ink';
  }

  return isInk(layout, radius) ? 'light-line' : 'dark-line';
}

const RESPONSES: Record<Circle['kind'], typeof stepResponse> = {
  'light-line': (profile, reach) => lineResponse(profile, reach, 1),
  'dark-line': (profile, reach) => lineResponse(profile, reach, -1),
  'out-of-ink': stepResponse,
  'into-ink': (profile, reach) =>
    stepResponse(profile, reach).map(rise => -rise)
};

/** The rim first, then its neighbours, so that each circle is predicted from one beside it. */
function circlesToTrack(layout: FaceLayout): Circle[] {
  const { ringRadii, ringWidth, rimRadius } = layout;
  const lines = ringRadii
    .filter(radius => radius > ringWidth * 0.6)
    .filter(radius => Math.abs(radius - rimRadius) > ringWidth * SEARCH)
    .sort((a, b) => Math.abs(a - rimRadius) - Math.abs(b - rimRadius));

  return [rimRadius, ...lines].map(radius => ({
    radius: radius / rimRadius,
    kind: getKind(layout, radius)
  }));
}

function neighbours(values: number[], ray: number, offsets: number[]) {
  return offsets.map(offset => values[(ray + offset + RAY_COUNT) % RAY_COUNT]!);
}

function findOnRay(picture: Picture, circle: Circle, from: Point, to: Point) {
  const length = distance(from, to);
  const samples = clamp(Math.round(length), 16, 72);
  const profile = profileAlong(picture, from, to, samples, 1 + length / 50);
  const reach = Math.max(2, Math.round(samples / 9));
  const { at, strength } = strongestFeature(
    RESPONSES[circle.kind](profile, reach),
    0.8
  );

  return {
    inPicture: !Number.isNaN(profile[samples >> 1]),
    point:
      strength > MIN_LINE
        ? {
            ...pointBetween(from, to, at / (samples - 1)),
            radius: circle.radius
          }
        : null
  };
}

function getOffsets(view: Perspective, points: TrackedCircle['points']) {
  return points.map(point =>
    point ? planeRadius(view, point) - point.radius : NaN
  );
}

function trackCircle(
  picture: Picture,
  view: Perspective,
  circle: Circle,
  expected: number[],
  ringWidth: number
): TrackedCircle {
  const found = expected.map((offset, ray) => {
    const angle = (2 * Math.PI * ray) / RAY_COUNT;
    const at = (radius: number) =>
      toPixel(view, radius * Math.cos(angle), radius * Math.sin(angle));
    const radius = circle.radius + offset;
    const reach = SEARCH * ringWidth;

    return findOnRay(picture, circle, at(radius - reach), at(radius + reach));
  });
  const points = found.map(({ point }) => point);
  const surprises = getOffsets(view, points).map(
    (offset, ray) => offset - expected[ray]!
  );

  return {
    ...circle,
    raysInPicture: found.filter(({ inPicture }) => inPicture).length,
    points: points.map((point, ray) => {
      const agreeing = [-2, -1, 1, 2].filter(
        step =>
          Math.abs(neighbours(surprises, ray, [step])[0]! - surprises[ray]!) <
          STRAY * ringWidth * Math.sqrt(Math.abs(step))
      );

      return agreeing.length >= 2 ? point : null;
    })
  };
}

/** How far each circle lies from where a flat card would have it. Gaps follow the circle beside it. */
function measureBends(view: Perspective, tracked: TrackedCircle[]) {
  const bends: TargetMap['bends'] = [];

  for (const { radius, points } of tracked) {
    const base = nearestBend(bends, radius);
    const change = getOffsets(view, points).map(
      (offset, ray) => offset - base[ray]!
    );
    const offsets = base.map((offset, ray) => {
      const near = median(neighbours(change, ray, [-1, 0, 1]));

      return (
        offset +
        (Number.isNaN(change[ray])
          ? median(neighbours(change, ray, [-3, -2, -1, 1, 2, 3])) || 0
          : near)
      );
    });
    bends.push({ radius, offsets });
  }

  return bends;
}

function nearestBend(bends: TargetMap['bends'], radius: number): number[] {
  const [nearest] = [...bends].sort(
    (a, b) => Math.abs(a.radius - radius) - Math.abs(b.radius - radius)
  );

  return nearest?.offsets ?? FLAT;
}

/** Curled paper keeps curling: the next circle carries on the trend of the two before it. */
function continuedBend(bends: TargetMap['bends']): number[] {
  const last = bends[bends.length - 1]?.offsets ?? FLAT;
  const trend = last.map(
    (offset, ray) => offset - (bends[0]?.offsets[ray] ?? 0)
  );

  return last.map(
    (offset, ray) =>
      offset + 0.8 * median(neighbours(trend, ray, [-2, -1, 0, 1, 2]))
  );
}

function seen(circle: TrackedCircle): CirclePoint[] {
  return circle.points.filter(point => point !== null);
}

/** Follows the printed rings away from the rim, refitting the perspective after each. */
export function trackRings(
  picture: Picture,
  layout: FaceLayout,
  rim: Perspective
): Tracking {
  const ringWidth = layout.ringWidth / layout.rimRadius;
  const tracked: TrackedCircle[] = [];
  let view = rim;
  let supported = 0;
  let visible = 0;

  for (const circle of circlesToTrack(layout)) {
    const beside = tracked
      .filter(other => (other.radius - 1) * (circle.radius - 1) >= 0)
      .slice(-2);
    const expected = continuedBend(measureBends(view, beside));
    const next = trackCircle(picture, view, circle, expected, ringWidth);
    const share = seen(next).length / Math.max(1, next.raysInPicture);
    const drift = median(
      getOffsets(view, next.points).map(
        (offset, ray) => offset - expected[ray]!
      )
    );
    visible += next.raysInPicture;

    // A ring of another face shows as a line that is there but out of place all round.
    if (share > 0.4 && Math.abs(drift) < ringWidth * 0.22) {
      tracked.push(next);
      supported += seen(next).length;
      const points = tracked.flatMap(seen).filter((_, i) => i % 2 === 0);
      view = refinePerspective(view, points, ringWidth * 0.15);
    }
  }

  view = refinePerspective(view, tracked.flatMap(seen), ringWidth * 0.1);

  const bends = measureBends(view, tracked).sort((a, b) => a.radius - b.radius);
  // Paper is flat across its smallest rings. A large bend there means that rings were confused.
  const centreBend = Math.min(
    ...bends
      .slice(0, 2)
      .map(({ offsets }) => quantile(offsets.map(Math.abs), 0.8))
  );

  return {
    map: { view, rimRadiusMm: layout.rimRadius, bends },
    support:
      centreBend < ringWidth * 0.25 ? supported / Math.max(1, visible) : 0
  };
}
