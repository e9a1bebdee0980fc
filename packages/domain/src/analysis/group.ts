import { sumBy } from 'es-toolkit/math';
import type { Position } from '../scoring/score-position';

export interface Ellipse {
  semiMajorMm: number;
  semiMinorMm: number;
  /** Anticlockwise from +x, from 0 up to 180. */
  majorAxisDeg: number;
}

export interface Group {
  shots: number;
  centre: Position;
  meanRadiusMm: number;
  /** Sample variances and covariance (n − 1) in mm²; zero for one shot. */
  varianceX: number;
  varianceY: number;
  covariance: number;
}

const ELLIPSE_MIN_SHOTS = 3;
const ELLIPSE_SIGMAS = 2;

/** The mean radius of several groups, each about its own centre. */
export function poolGroups(groups: readonly Group[]) {
  const positionedShots = sumBy(groups, group => group.shots);
  const radii = sumBy(groups, group => group.meanRadiusMm * group.shots);

  return {
    positionedShots,
    meanRadiusMm: positionedShots > 0 ? radii / positionedShots : null
  };
}

export function measureGroup(positions: readonly Position[]): Group | null {
  const shots = positions.length;

  if (shots === 0) {
    return null;
  }

  let sumX = 0;
  let sumY = 0;

  for (const { xMm, yMm } of positions) {
    sumX += xMm;
    sumY += yMm;
  }

  const centre = { xMm: sumX / shots, yMm: sumY / shots };
  let radii = 0;
  let xx = 0;
  let yy = 0;
  let xy = 0;

  for (const { xMm, yMm } of positions) {
    const x = xMm - centre.xMm;
    const y = yMm - centre.yMm;

    radii += Math.sqrt(x * x + y * y);
    xx += x * x;
    yy += y * y;
    xy += x * y;
  }

  const degrees = Math.max(1, shots - 1);

  return {
    shots,
    centre,
    meanRadiusMm: radii / shots,
    varianceX: xx / degrees,
    varianceY: yy / degrees,
    covariance: xy / degrees
  };
}

export function fitEllipse({
  shots,
  varianceX,
  varianceY,
  covariance
}: Group): Ellipse | null {
  if (shots < ELLIPSE_MIN_SHOTS) {
    return null;
  }

  const middle = (varianceX + varianceY) / 2;
  const reach = Math.hypot((varianceX - varianceY) / 2, covariance);
  const degrees =
    (Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI;

  return {
    semiMajorMm: ELLIPSE_SIGMAS * Math.sqrt(middle + reach),
    // Shots in a line can leave a tiny negative remainder.
    semiMinorMm: ELLIPSE_SIGMAS * Math.sqrt(Math.max(0, middle - reach)),
    majorAxisDeg: (degrees + 180) % 180
  };
}

/** Centre to centre, between the two shots farthest apart. */
export function measureExtremeSpread(
  positions: readonly Position[]
): number | null {
  let widest = 0;

  positions.forEach((from, at) => {
    for (const to of positions.slice(at + 1)) {
      widest = Math.max(
        widest,
        (to.xMm - from.xMm) ** 2 + (to.yMm - from.yMm) ** 2
      );
    }
  });

  return positions.length < 2 ? null : Math.sqrt(widest);
}
