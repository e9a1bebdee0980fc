import type { Face } from '@shooting/domain/disciplines/faces';

/** A face in the terms that the scanner measures. All lengths are millimetres. */
export interface FaceLayout {
  /** Ring lines from the centre outward. */
  ringRadii: number[];
  ringWidth: number;
  outerRadius: number;
  /** Zero on a face with no black. */
  blackRadius: number;
  /** The circle found first: the edge of the black, or else the outer ring. */
  rimRadius: number;
  innerTenRadius: number;
  numeralRadii: number[];
  spokeCount: 2 | 4;
  /** White bars that run inward from the rim, square to the numerals. */
  aimingBar: { length: number; width: number } | null;
}

export function faceLayout(face: Face): FaceLayout {
  const ringRadii = face.ringDiametersMm.map(diameter => diameter / 2);
  const outerRadius = ringRadii[ringRadii.length - 1]!;
  const ringWidth = outerRadius - ringRadii[ringRadii.length - 2]!;
  const blackRadius = (face.blackDiameterMm ?? 0) / 2;

  return {
    ringRadii,
    ringWidth,
    outerRadius,
    blackRadius,
    rimRadius: blackRadius || outerRadius,
    innerTenRadius: face.innerTen.diameterMm / 2,
    numeralRadii: face.numberedRings.map(
      ring => ringRadii[10 - ring]! - ringWidth / 2
    ),
    spokeCount: face.numberLayout === 'cross' ? 4 : 2,
    aimingBar: face.code === '25m-rapid' ? { length: 125, width: 5 } : null
  };
}
