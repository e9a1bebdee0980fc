import { getTopRing, type Face } from '@shooting/domain/disciplines/faces';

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
  aimingBar: { length: number; width: number } | null;
}

export function getFaceLayout(face: Face): FaceLayout {
  const ringRadii = face.ringDiametersMm.map(diameter => diameter / 2);
  const outerRadius = ringRadii[ringRadii.length - 1]!;
  const ringWidth = outerRadius - (ringRadii.at(-2) ?? 0);
  const { filledOuterRings } = face;
  const blackRadius = filledOuterRings
    ? outerRadius
    : (face.blackDiameterMm ?? 0) / 2;

  return {
    ringRadii,
    ringWidth,
    outerRadius,
    inkInnerRadius: filledOuterRings ? ringRadii.at(-1 - filledOuterRings)! : 0,
    blackRadius,
    rimRadius: blackRadius || outerRadius,
    innerTenRadius: face.innerTen.diameterMm / 2,
    numeralRadii: face.numberedRings.map(
      ring => ringRadii[getTopRing(face) - ring]! - ringWidth / 2
    ),
    spokeCount: face.numberLayout === 'cross' ? 4 : 2,
    aimingBar: face.aimingBarMm ?? null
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
