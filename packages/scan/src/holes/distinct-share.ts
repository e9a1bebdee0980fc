import { quantile } from '../maths/order';
import { DARK_OFFSET } from '../picture';
import type { MarkedView } from './evidence';
import { INK, PAPER } from './zones';

const SHADE_MARGIN = 0.06;
const HUE_MARGIN = 0.14;

/**
 * The share of a mark whose colour differs from all that surrounds it. What
 * the background model leaves of a shadow's edge matches one side of it.
 */
export function distinctShare(
  { front, zones }: MarkedView,
  inside: number[],
  outside: number[]
): number {
  const { luma, red, blue } = front;
  let compared = 0;
  let distinct = 0;

  for (const zone of [PAPER, INK]) {
    const around = outside.filter(at => zones.kinds[at] === zone);

    if (around.length < 4) {
      continue;
    }

    const shades = around.map(at => luma[at]!);
    const usual = quantile(shades, 0.5) + DARK_OFFSET;
    const low = quantile(shades, 0.2) - usual * SHADE_MARGIN;
    const high = quantile(shades, 0.8) + usual * SHADE_MARGIN;
    const redShare =
      quantile(
        around.map(at => red[at]!),
        0.5
      ) / usual;
    const blueShare =
      quantile(
        around.map(at => blue[at]!),
        0.5
      ) / usual;

    for (const at of inside.filter(index => zones.kinds[index] === zone)) {
      const value = luma[at]!;
      const hue =
        Math.abs(red[at]! / (value + DARK_OFFSET) - redShare) +
        Math.abs(blue[at]! / (value + DARK_OFFSET) - blueShare);
      compared++;
      distinct += value < low || value > high || hue > HUE_MARGIN ? 1 : 0;
    }
  }

  return distinct / Math.max(1, compared);
}
