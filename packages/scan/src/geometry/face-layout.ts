import type { Face } from '@shooting/domain/disciplines/faces';

/** A face in the terms that the scanner measures. All lengths are millimetres. */
export interface FaceLayout {
  /** Ring lines from the centre outward. */
  ringRadii: number[];
  ringWidth: number;
  outerRadius: number;
  /** The solid ink lies between these two. Both are zero on a face with none. */
  inkInnerRadius: number;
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
  // The 50 m bench rest bull has its two outer rings filled in blue.
  const isBanded = face.code === 'bench-rest-50m';
  const blackRadius = isBanded ? outerRadius : (face.blackDiameterMm ?? 0) / 2;

  return {
    ringRadii,
    ringWidth,
    outerRadius,
    inkInnerRadius: isBanded ? ringRadii[ringRadii.length - 3]! : 0,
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

export function isInk(layout: FaceLayout, radius: number): boolean {
  return radius >= layout.inkInnerRadius && radius < layout.blackRadius;
}

export function isInkEdge(layout: FaceLayout, radius: number): boolean {
  return radius === layout.inkInnerRadius || radius === layout.blackRadius;
}

export function hasBlackCentre(layout: FaceLayout): boolean {
  return isInk(layout, 0);
}
