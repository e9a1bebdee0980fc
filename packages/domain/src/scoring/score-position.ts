import { getTopRing, type Face } from '../disciplines/faces';

/** Millimetres from the target's centre, +x right and +y up. */
export interface Position {
  xMm: number;
  yMm: number;
}

export interface ShotScore {
  /** With its decimal, such as 10.4. A miss is 0. */
  value: number;
  isX: boolean;
}

function micrometres(millimetres: number): number {
  return Math.round(millimetres * 1000);
}

/** Works in whole micrometres, so a shot that just touches takes the higher ring. */
export function scorePosition(
  face: Face,
  gaugeMm: number,
  { xMm, yMm }: Position
): ShotScore {
  const radius = micrometres(Math.sqrt(xMm * xMm + yMm * yMm));
  const { diameterMm, rule } = face.innerTen;
  const innerTenLimit = micrometres(
    (gaugeMm + (rule === 'touch' ? diameterMm : -diameterMm)) / 2
  );
  let ring = getTopRing(face);
  let innerLimit = 0;

  for (const ringDiameterMm of face.ringDiametersMm) {
    const outerLimit = micrometres((ringDiameterMm + gaugeMm) / 2);

    if (radius <= outerLimit) {
      const step = Math.ceil(
        (10 * (radius - innerLimit)) / (outerLimit - innerLimit)
      );

      return {
        value: (ring * 10 + 10 - Math.max(1, step)) / 10,
        isX: diameterMm > 0 && radius <= innerTenLimit
      };
    }

    innerLimit = outerLimit;
    ring -= 1;
  }

  return { value: 0, isX: false };
}
