import { median } from '../maths/order';
import { distance, logBrightness, type Picture, type Point } from '../picture';
import { hasBlackCentre, type FaceLayout } from './face-layout';
import { fitRim } from './rim';
import { trackRings, type Tracking } from './ring-tracking';
import { findSeeds } from './seeds';
import { positionToPixel, type TargetMap } from './target-map';

export type FramingFault = 'no-target' | 'too-far' | 'cut-off';

/** Shares of the face's ring lines seen in their places. */
const MIN_SUPPORT = 0.6;
const CONVINCING_SUPPORT = 0.85;
/** The rings' diameter as a share of the picture's short side. */
const MIN_FILL = 0.35;
const MIN_HOLE_PX = 4;
const PROBES = 24;

function circleOn(map: TargetMap, radius: number): Point[] {
  return Array.from({ length: PROBES }, (_, i) =>
    positionToPixel(map, {
      xMm: radius * Math.cos((2 * Math.PI * i) / PROBES),
      yMm: radius * Math.sin((2 * Math.PI * i) / PROBES)
    })
  );
}

/** Any evenly spaced rings fit a bench rest bull, but a black centre belongs to another face. */
function hasStrayBlack(
  picture: Picture,
  layout: FaceLayout,
  map: TargetMap
): boolean {
  const brightness = (share: number) =>
    median(
      circleOn(map, layout.outerRadius * share).map(({ x, y }) =>
        logBrightness(picture, x, y)
      )
    );

  return !hasBlackCentre(layout) && brightness(1.06) - brightness(0.28) > 0.6;
}

function framingFault(
  picture: Picture,
  layout: FaceLayout,
  gaugeMm: number,
  map: TargetMap
): FramingFault | null {
  const { width, height } = picture;
  const outer = circleOn(map, layout.outerRadius);
  const diameterPx = Math.max(
    ...outer.map((point, i) =>
      distance(point, outer[(i + PROBES / 2) % PROBES]!)
    )
  );
  const holePx = (diameterPx * gaugeMm) / (2 * layout.outerRadius);

  if (diameterPx < MIN_FILL * Math.min(width, height) || holePx < MIN_HOLE_PX) {
    return 'too-far';
  }

  // The outermost rings may be clipped, as a square card is by a narrow picture.
  const isWhole = circleOn(map, layout.outerRadius * 0.5).every(
    ({ x, y }) => x >= 0 && y >= 0 && x < width && y < height
  );

  return isWhole ? null : 'cut-off';
}

/** Yields the share of the whole scan that is done, up to 0.25. */
export function* locateTarget(
  picture: Picture,
  layout: FaceLayout,
  gaugeMm: number
): Generator<number, TargetMap | FramingFault> {
  let best: Tracking | null = null;

  for (const [index, seed] of findSeeds(picture, layout).entries()) {
    yield 0.08 + index * 0.04;
    const rim = fitRim(picture, layout, seed);
    yield 0.1 + index * 0.04;
    const tracking = rim && trackRings(picture, layout, rim);

    if (tracking && tracking.support > (best?.support ?? MIN_SUPPORT)) {
      best = tracking;
    }

    if (best && best.support > CONVINCING_SUPPORT) {
      break;
    }
  }

  return best && !hasStrayBlack(picture, layout, best.map)
    ? (framingFault(picture, layout, gaugeMm, best.map) ?? best.map)
    : 'no-target';
}
