import type { FaceLayout } from '../geometry/face-layout';
import type { TargetMap } from '../geometry/target-map';
import { distance, type Picture } from '../picture';
import { estimateBackground, sampleZones } from './background';
import { findBlobs } from './blobs';
import { markDepartures } from './evidence';
import { fitCount } from './fit-count';
import {
  emptyFrontView,
  fillTileRow,
  frontPicture,
  frontToPosition,
  packedPixels,
  TILE
} from './front-view';
import { learnHoleRadius, measureRoundHoles } from './hole-size';
import { pickMarks } from './pick-marks';
import { erasePrint } from './print';
import { eraseRingLines } from './ring-lines';
import { mapZones } from './zones';

const BACKGROUND_CELLS = 64;

/** Yields the share of the whole scan that is done, from 0.25 on. */
export function* findHoles(
  picture: Picture,
  map: TargetMap,
  layout: FaceLayout,
  gaugeMm: number,
  shotCount?: number
) {
  const front = emptyFrontView(layout, gaugeMm);
  const { size, pxPerMm } = front;
  const pixels = packedPixels(picture);

  for (let top = 0; top < size; top += TILE) {
    fillTileRow(front, picture, pixels, map, top);
    yield 0.25 + (0.2 * top) / size;
  }

  const zones = mapZones(front, layout);
  const view = { front, zones, evidence: new Uint16Array(size * size) };
  const gaugeRadius = (gaugeMm / 2) * pxPerMm;
  const cell = Math.round(Math.max(size / BACKGROUND_CELLS, gaugeRadius));

  yield 0.48;

  for (const [index, means] of sampleZones(front, zones, cell).entries()) {
    yield 0.52 + index * 0.08;
    const background = estimateBackground(means);
    yield 0.56 + index * 0.14;
    markDepartures(view, background);
  }

  yield 0.8;
  const numerals = erasePrint(view.evidence, front, layout, gaugeRadius);
  eraseRingLines(view);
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
  const marks = pickMarks(blobs, { ...view, layout, numerals, holeRadius });
  yield 0.96;

  const { holes, isUnsure } = fitCount(marks, holeRadius, shotCount);
  // The holes in a larger face's card are too small to have been outlined so far.
  const roundRadius = measureRoundHoles(
    holes.length > 0 ? uncut : findBlobs(view, gaugeRadius * 0.45),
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
