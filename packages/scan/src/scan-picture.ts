import type { Face } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { finish, type Steps } from '@shooting/domain/steps';
import { getFaceLayout } from './geometry/face-layout';
import { locateTarget, type FramingFault } from './geometry/locate-target';
import type { TargetMap } from './geometry/target-map';
import { findHoles } from './holes/find-holes';
import type { Picture } from './picture';

export interface ScanHit extends Position {
  /** Faint, ragged or overlapping: worth a second look. */
  doubtful: boolean;
}

export interface ScannedTarget {
  map: TargetMap;
  /** The target seen square on, centred, out to `radiusMm`. */
  straightened: { picture: Picture; radiusMm: number };
  /** On the scale of the face, so larger than the calibre on a reduced card. */
  holeDiameterMm: number;
  /** What the card's round holes measure on that scale, if it has any. */
  roundHoleMm: number | null;
  hits: ScanHit[];
  /** Hits were guessed or dropped to match the number of shots. */
  isUnsure: boolean;
}

export type ScanRefusal = FramingFault | 'no-hits';

export type ScanResult =
  | { refusal: FramingFault; target: null }
  | { refusal: 'no-hits' | null; target: ScannedTarget };

function hundredths(millimetres: number): number {
  return Math.round(millimetres * 100) / 100;
}

export function* scanInSteps(
  picture: Picture,
  face: Face,
  gaugeMm: number,
  shotCount?: number
): Steps<ScanResult> {
  if (picture.data.length !== picture.width * picture.height * 4) {
    throw new RangeError('A picture must hold four bytes for each pixel.');
  }

  const layout = getFaceLayout(face);
  const map = yield* locateTarget(picture, layout, gaugeMm);

  if (typeof map === 'string') {
    return { refusal: map, target: null };
  }

  const { holes, ...measured } = yield* findHoles(
    picture,
    map,
    layout,
    gaugeMm,
    shotCount
  );
  const hits = holes
    .map(hole => ({
      ...hole,
      xMm: hundredths(hole.xMm),
      yMm: hundredths(hole.yMm)
    }))
    .sort((a, b) => Math.hypot(a.xMm, a.yMm) - Math.hypot(b.xMm, b.yMm));

  return {
    refusal: hits.length > 0 ? null : 'no-hits',
    target: { ...measured, map, hits }
  };
}

export function scanPicture(
  picture: Picture,
  face: Face,
  gaugeMm: number,
  shotCount?: number
): ScanResult {
  return finish(scanInSteps(picture, face, gaugeMm, shotCount));
}
