import type { FaceLayout } from '../geometry/face-layout';
import type { TargetMap } from '../geometry/target-map';
import type { Picture } from '../picture';
import { estimateBackground, sampleZones } from './background';
import { markDepartures } from './evidence';
import { emptyFrontView, fillTileRow, packedPixels, TILE } from './front-view';
import { erasePrint } from './print';
import { eraseRingLines } from './ring-lines';
import { mapZones } from './zones';

const BACKGROUND_CELLS = 64;

/** Straightens the card and marks all that an unshot one would not show. */
export function* markCard(
  picture: Picture,
  map: TargetMap,
  layout: FaceLayout,
  gaugeMm: number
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

  return { view, numerals, gaugeRadius };
}
