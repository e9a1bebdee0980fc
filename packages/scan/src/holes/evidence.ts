import { DARK_OFFSET } from '../picture';
import type { Background } from './background';
import type { FrontView } from './front-view';
import { LINE, type Zones } from './zones';

/** Evidence of this much is a clear departure from the background. */
export const CLEAR = 64;

/** A clear departure is this share of the brightness, and more where the picture is grainy or the light changes. */
const CLEAR_SHARE = 0.1;
const GRAIN_ALLOWANCE = 2;
const SLOPE_ALLOWANCE = 0.5;
export const HUE_WEIGHT = 0.6;

export interface MarkedView {
  front: FrontView;
  zones: Zones;
  /** For each pixel of the front view, how far it departs from an unshot card. */
  evidence: Uint16Array;
}

/** The range of the background over the four cells that meet at a corner, and `reach` cells beyond. */
function rangeAround(
  { luma, side }: Background,
  column: number,
  row: number,
  reach: number
) {
  let low = Infinity;
  let high = 0;
  let cellIndex = -1;

  for (
    let y = Math.max(0, row - reach);
    y <= row + 1 + reach && y < side;
    y++
  ) {
    for (
      let x = Math.max(0, column - reach);
      x <= column + 1 + reach && x < side;
      x++
    ) {
      const value = luma[y * side + x]!;

      if (value > 0) {
        low = value < low ? value : low;
        high = value > high ? value : high;
        cellIndex = y * side + x;
      }
    }
  }

  return cellIndex < 0 ? null : { low, high, cellIndex };
}

/** Marks the square between four cells' centres. Any shade within their range is background, as on a shadow's edge. */
function markSquare(
  view: MarkedView,
  background: Background,
  column: number,
  row: number
): void {
  const range =
    rangeAround(background, column, row, 0) ??
    rangeAround(background, column, row, 1);

  if (!range) {
    return;
  }

  const { evidence } = view;
  const { size, luma, red, blue } = view.front;
  const { kinds } = view.zones;
  const { cell } = background;
  const { low, high, cellIndex } = range;
  const zoneOrLine = background.zone | LINE;
  const usual = background.luma[cellIndex]! + DARK_OFFSET;
  const redShare = background.red[cellIndex]! / usual;
  const blueShare = background.blue[cellIndex]! / usual;
  const getClearStep = (brightness: number) =>
    CLEAR_SHARE * (brightness + DARK_OFFSET) +
    GRAIN_ALLOWANCE * background.grain[cellIndex]! +
    SLOPE_ALLOWANCE * (high - low);
  const gain = CLEAR / getClearStep(Math.min(low, background.withoutSheen));
  // Plain ink at the edge of a sheen is darker than its background too.
  const darkGain = CLEAR / getClearStep(low);
  const top = row * cell + (cell >> 1);
  const left = column * cell + (cell >> 1);
  const bottom = Math.min(size, top + cell);
  const first = Math.max(0, left);
  const last = Math.min(size, left + cell);

  for (let y = Math.max(0, top); y < bottom; y++) {
    for (let at = y * size + first, end = y * size + last; at < end; at++) {
      if ((kinds[at]! | LINE) === zoneOrLine) {
        const value = luma[at]!;
        const reddish = red[at]! - redShare * (value + DARK_OFFSET);
        const bluish = blue[at]! - blueShare * (value + DARK_OFFSET);
        const hue =
          (reddish < 0 ? -reddish : reddish) + (bluish < 0 ? -bluish : bluish);
        const shade =
          value < low
            ? (low - value) * darkGain
            : value > high
              ? (value - high) * gain
              : 0;
        evidence[at] = shade + hue * HUE_WEIGHT * gain;
      }
    }
  }
}

/** Writes how far each pixel of a zone departs from its background: lighter, darker or in hue. */
export function markDepartures(view: MarkedView, background: Background): void {
  for (let row = -1; row < background.side; row++) {
    for (let column = -1; column < background.side; column++) {
      markSquare(view, background, column, row);
    }
  }
}
