import { bestBy } from '../maths/order';
import type { Point } from '../picture';
import { addDisc, type Cover } from './disc-cover';
import type { Mark } from './pick-marks';

/** Shares of one hole's area that a disc explains. */
const MIN_VISIBLE_GAIN = 0.08;
const MAX_DROPPED_GAIN = 0.5;

/** A mark with the covers that are in use: one for each of its shots. */
interface Reading {
  mark: Mark;
  covers: Cover[];
}

const countShots = (readings: Reading[]) =>
  readings.reduce((sum, { covers }) => sum + covers.length, 0);

/** A round hole is one shot, whatever the count says. A wider one can hide shots. */
function getCapacity({ holeAreas }: Mark): number {
  return Math.max(1, Math.floor(holeAreas * 3.3 - 2));
}

function dropWeakest(readings: Reading[]): boolean {
  const weakest = bestBy(
    readings.filter(({ mark, covers }) =>
      covers.length > 1
        ? covers.at(-1)!.gain < MAX_DROPPED_GAIN
        : covers.length === 1 && mark.isFaint
    ),
    ({ mark, covers }) => -covers.at(-1)!.gain * mark.contrast
  );

  return weakest?.covers.pop() !== undefined;
}

/** Adds the discs that explain most. Returns whether the outlines show every one of them. */
function addMissing(
  readings: Reading[],
  missing: number,
  holeRadius: number
): boolean {
  const findNext = ({ mark, covers }: Reading) =>
    covers.length < getCapacity(mark)
      ? addDisc(mark.spots, covers.at(-1), holeRadius)
      : undefined;
  const offers = readings.map(reading => ({
    reading,
    next: findNext(reading)
  }));
  let isShown = true;

  for (let added = 0; added < missing; added++) {
    const offer = bestBy(offers, ({ reading: { mark, covers }, next }) =>
      next
        ? // Shots that leave no trace go where there is most room.
          Math.max(next.gain, (0.02 * mark.holeAreas) / (covers.length + 1))
        : -Infinity
    )!;

    isShown &&=
      offer.next!.gain >= MIN_VISIBLE_GAIN && offer.reading.mark.isCleanCut;
    offer.reading.covers.push(offer.next!);
    offer.next = findNext(offer.reading);
  }

  return isShown;
}

/**
 * Reads the marks as `shotCount` shots, if they can be: overlaps are split and
 * the weakest extras dropped. A clear hole is never dropped, nor one invented.
 */
export function fitCount(
  marks: Mark[],
  holeRadius: number,
  shotCount?: number
) {
  const readings = marks.map(mark => ({ mark, covers: [...mark.covers] }));
  const wanted = shotCount ?? countShots(readings);
  const room = marks.reduce(
    (sum, mark) => sum + Math.max(mark.covers.length, getCapacity(mark)),
    0
  );
  const found = countShots(readings);
  // With no hole at all, a count is no reason to believe a smudge.
  let isUnsure =
    found > 0 &&
    found < wanted &&
    wanted <= room &&
    !addMissing(readings, wanted - found, holeRadius);

  while (countShots(readings) > wanted && dropWeakest(readings)) {
    isUnsure = true;
  }

  return {
    isUnsure,
    holes: readings.flatMap(
      ({ mark, covers }): (Point & { doubtful: boolean })[] =>
        (covers.at(-1)?.centres ?? []).map(centre => ({
          ...centre,
          doubtful: covers.length > 1 || mark.isFaint || mark.holeAreas > 1.4
        }))
    )
  };
}
