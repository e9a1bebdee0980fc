import { sumShots } from '@shooting/domain/scoring/totals';
import {
  listScoredShots,
  listShots,
  type LaneCard,
  type LaneSeries,
  type LaneShot
} from './lane-card';

export interface HeldShot extends LaneShot {
  /** `scrolled` left at the start of the display. `withdrawn` left while earlier shots stayed. */
  absence?: 'scrolled' | 'withdrawn';
}

/** An unbroken run of shots. A series with a gap in it is held as two. */
export interface HeldSeries extends LaneSeries {
  shots: HeldShot[];
  /** When it was first seen, and its last shot's time then. Together they date its shots. */
  seenAt: number;
  timeWhenSeen: number;
}

/** Every shot that a lane has shown of one card. Plain JSON. */
export interface HeldCard extends LaneCard {
  id: string;
  series: HeldSeries[];
  claim: 'own' | 'waiting' | 'declined';
  /** When it was last seen to gain a shot. */
  grewAt: number;
  /** How many of its first shots the card before it already counts. */
  earlierSighters?: number;
  /** The lane has gone on to another card. */
  isGone?: boolean;
  mayBeCutOff?: boolean;
  /** It went on growing under somebody else's name. */
  isReassigned?: boolean;
  /** It had shots before it bore the followed name, and has gained none since. */
  renamed?: { at: number; wasNamed: boolean };
}

/** Ways to read the display, the likeliest first. */
function* listReadings(
  card: HeldCard,
  excess: (shots: HeldShot[]) => number
): Generator<HeldShot[]> {
  const all = listScoredShots(card.series);
  const standing = all.filter(({ absence }) => absence !== 'withdrawn');

  yield standing.slice(0, card.plannedShots ?? undefined);
  yield standing;
  yield all;

  if (excess(standing) < 0) {
    return;
  }

  yield standing.filter(({ isMarked }) => !isMarked);
  yield standing.filter(({ absence }) => !absence);

  // A series that was shot again.
  for (const { shots } of [...card.series].reverse()) {
    yield standing.filter(shot => !shots.includes(shot));
  }

  for (const annulled of standing.filter(
    shot => shot.absence ?? shot.isMarked
  )) {
    yield standing.filter(shot => shot !== annulled);
  }

  // Shots after the end, or a total that has yet to catch up.
  for (let length = standing.length - 1; length > 0; length--) {
    yield standing.slice(0, length);
  }
}

/** The shots that make the published total. Where none do, all that the card has room for. */
export function countHeldShots(card: HeldCard): {
  counted: HeldShot[];
  addsUp: boolean;
} {
  const { total } = card;
  const excess = (shots: HeldShot[]) =>
    total ? sumShots(shots, total.scoring) - total.value : 0;
  let likeliest: HeldShot[] | undefined;

  for (const counted of listReadings(card, excess)) {
    likeliest ??= counted;

    if (excess(counted) === 0) {
      return { counted, addsUp: true };
    }
  }

  return { counted: likeliest ?? [], addsUp: false };
}

/** False while it shows only the sighters of the card before it. */
export function hasOwnShots({
  series,
  earlierSighters = 0
}: HeldCard): boolean {
  return listShots(series).length > earlierSighters;
}

export function isFull(card: HeldCard): boolean {
  return countHeldShots(card).counted.length >= (card.plannedShots ?? Infinity);
}
