import type { ClickValue } from '../schemas/firearm.schema';
import type { Position } from '../scoring/score-position';

/** The way that the group must move: positive is right and up, as in the sight log. */
export interface SightCorrection {
  clicksH: number;
  clicksV: number;
}

const MM_PER_METRE = {
  mrad: 1,
  moa: 1000 * Math.tan(Math.PI / (180 * 60))
};

function countClicks(offsetMm: number, mmPerClick: number): number {
  // Halves round alike on both sides of the centre, and nothing gives a negative zero.
  return (
    -Math.sign(offsetMm) * Math.round(Math.abs(offsetMm) / mmPerClick) || 0
  );
}

/** The whole clicks that bring a group's centre nearest to the target's. */
export function findSightCorrection(
  centre: Position,
  click: ClickValue,
  distanceM: number
): SightCorrection {
  const mmPerUnit =
    click.unit === 'mm'
      ? distanceM / click.atDistanceM
      : distanceM * MM_PER_METRE[click.unit];

  return {
    clicksH: countClicks(centre.xMm, click.horizontal * mmPerUnit),
    clicksV: countClicks(centre.yMm, click.vertical * mmPerUnit)
  };
}
