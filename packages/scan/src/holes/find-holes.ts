import type { FaceLayout } from '../geometry/face-layout';
import { positionToPixel, type TargetMap } from '../geometry/target-map';
import { distance, type Picture } from '../picture';
import { findBlobs } from './blobs';
import { fitCount } from './fit-count';
import { frontPicture, frontToPosition } from './front-view';
import { learnHoleRadius, measureRoundHoles } from './hole-size';
import { markCard } from './mark-card';
import { pickMarks } from './pick-marks';

/** Yields the share of the whole scan that is done, from 0.25 on. */
export function* findHoles(
  picture: Picture,
  map: TargetMap,
  layout: FaceLayout,
  gaugeMm: number,
  shotCount?: number
) {
  const { view, numerals, gaugeRadius } = yield* markCard(
    picture,
    map,
    layout,
    gaugeMm
  );
  const { front } = view;
  const { pxPerMm } = front;
  yield 0.88;

  const found = findBlobs(view, gaugeRadius);
  // A hole that was cut out of a numeral has the gauge's size whatever its own was.
  const uncut = found.filter(blob =>
    numerals.every(
      numeral =>
        numeral.usualArea > 0 || distance(blob, numeral) > numeral.reach * 1.6
    )
  );
  const holeRadius = learnHoleRadius(uncut, view, gaugeRadius);
  yield 0.94;

  const blobs =
    holeRadius > gaugeRadius * 1.3 ? findBlobs(view, holeRadius) : found;
  const photoPxPerMm = distance(
    positionToPixel(map, { xMm: 0, yMm: 0 }),
    positionToPixel(map, { xMm: 1, yMm: 0 })
  );
  const marks = pickMarks(blobs, {
    ...view,
    layout,
    numerals,
    holeRadius,
    photoPxPerMm
  });
  yield 0.96;

  const { holes, isUnsure } = fitCount(marks, holeRadius, shotCount);
  // The holes in a larger face's card are too small to have been outlined so far.
  const roundRadius = measureRoundHoles(
    marks.some(mark => !mark.isFaint)
      ? uncut
      : findBlobs(view, gaugeRadius * 0.45),
    view
  );

  yield 0.97;

  return {
    straightened: {
      picture: frontPicture(front),
      radiusMm: front.reach / pxPerMm
    },
    holeDiameterMm: (2 * holeRadius) / pxPerMm,
    roundHoleMm: (2 * roundRadius) / pxPerMm || null,
    isUnsure,
    holes: holes.map(({ x, y, doubtful }) => ({
      ...frontToPosition(front, x, y),
      doubtful
    }))
  };
}
