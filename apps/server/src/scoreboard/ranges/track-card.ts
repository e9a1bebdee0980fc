import { sumShots } from '@shooting/domain/scoring/totals';
import {
  isFull,
  type HeldCard,
  type HeldSeries,
  type HeldShot
} from './held-card';
import {
  findMsPerUnit,
  isSameName,
  listScoredShots,
  listShots,
  type LaneCard,
  type LaneSeries,
  type LaneShot
} from './lane-card';

/** Over a whole card, with its loading and its pauses. */
const MIN_MS_PER_SHOT = 10_000;

/** A correction changes the value, so only a shot with no time or position is known by that. */
function isSameShot(a: LaneShot, b: LaneShot): boolean {
  return (
    a.xMm === b.xMm &&
    a.yMm === b.yMm &&
    a.time === b.time &&
    ((a.xMm ?? a.time) !== undefined || a.value === b.value)
  );
}

/** For each shown shot, its place among the held ones, or -1. Both keep their order. */
function alignShots(
  held: readonly LaneShot[],
  shown: readonly LaneShot[]
): number[] {
  let next = 0;

  return shown.map(shot => {
    const place = held.findIndex(
      (each, at) => at >= next && isSameShot(each, shot)
    );

    next = Math.max(next, place + 1);

    return place;
  });
}

/** True when at least half of the shots agree where the two lie over each other. */
function overlaps(held: HeldSeries, shown: LaneSeries): boolean {
  const places =
    held.isScored === shown.isScored ? alignShots(held.shots, shown.shots) : [];
  const first = places.findIndex(place => place >= 0);
  const firstHeld = places[first];

  if (firstHeld === undefined) {
    return false;
  }

  const following = held.shots
    .slice(firstHeld)
    .filter(({ absence }) => absence !== 'withdrawn');
  const shared =
    Math.min(first, firstHeld) +
    Math.min(places.length - first, following.length);

  return 2 * places.filter(place => place >= 0).length >= shared;
}

export function sharesShots(
  held: readonly HeldSeries[],
  lane: LaneCard
): boolean {
  return held.some(series =>
    lane.series.some(shown => overlaps(series, shown))
  );
}

export function showsShot(lane: LaneCard, shot: LaneShot | undefined): boolean {
  return (
    shot !== undefined &&
    listShots(lane.series).some(each => isSameShot(each, shot))
  );
}

export function showsNewShots(card: LaneCard, lane: LaneCard): boolean {
  return listShots(lane.series).some(shot => !showsShot(card, shot));
}

/** True when the total counts, besides what is shown, at least all that the card had. */
function countsEarlierShots(card: HeldCard, lane: LaneCard): boolean {
  const { total, series } = lane;

  if (!total) {
    return (
      series.length > 0 &&
      series.every(({ no, label }) =>
        card.series.every(held => (label ? held.label !== label : held.no < no))
      )
    );
  }

  const unseen = total.value - sumShots(listScoredShots(series), total.scoring);
  const before = Math.min(
    card.total?.value ?? Infinity,
    sumShots(listScoredShots(card.series), total.scoring)
  );

  return (
    unseen > 0.05 && (unseen > before - 0.05 || sharesShots(card.series, lane))
  );
}

/** A total can arrive a moment after its shot, but a later series' own numbers already place it. */
function showsLaterSeries(card: HeldCard, lane: LaneCard): boolean {
  const scored = lane.series.filter(({ isScored }) => isScored);

  return (
    scored.length > 0 &&
    (card.total?.value ?? 0) > 0 &&
    lane.total?.value === card.total?.value &&
    (scored.every(({ firstShotNo }) =>
      card.series.every(held => held.firstShotNo < firstShotNo)
    ) ||
      sumShots(listShots(scored), lane.total?.scoring ?? 'whole') <
        (lane.total?.value ?? 0))
  );
}

/** True when what is shown of a series that the card has was fired after it. Unknown without times. */
function isLaterInSeries(
  card: HeldCard,
  shown: LaneSeries
): boolean | undefined {
  const sameSeries = card.series.filter(
    ({ label, isScored }) =>
      label === shown.label && isScored === shown.isScored
  );
  const [last, next] = [
    listShots(sameSeries).at(-1)?.time,
    shown.shots[0]?.time
  ];

  return last === undefined || next === undefined ? undefined : next > last;
}

/** For a display that shares no shot with the card, because its window may have moved on. */
function mayContinue(card: HeldCard, lane: LaneCard): boolean {
  if (card.isGone || !isSameName(card.name, lane.name)) {
    return false;
  }

  if (listScoredShots(card.series).length === 0) {
    return (
      lane.series.length > 0 &&
      lane.series.every(shown => shown.isScored || isLaterInSeries(card, shown))
    );
  }

  return (
    (countsEarlierShots(card, lane) || showsLaterSeries(card, lane)) &&
    lane.series.every(
      shown =>
        !shown.label ||
        sharesShots(card.series, { ...lane, series: [shown] }) ||
        isLaterInSeries(card, shown) !== false
    ) &&
    !(isFull(card) && showsNewShots(card, lane))
  );
}

/** The least time that it takes to shoot what the lane shows and counts. */
function findShootingMs({ series, total }: LaneCard): number {
  const lastTime = Math.max(
    0,
    ...series.map(({ shots }) => shots.at(-1)?.time ?? 0)
  );

  return Math.max(
    lastTime * findMsPerUnit(series),
    ((total?.value ?? 0) / 10) * MIN_MS_PER_SHOT
  );
}

/**
 * Tells a card that has grown, scrolled or been corrected from the next one. It is `unsure` when
 * the display could continue the card, but there was time to shoot all of it unseen.
 */
export function compareCard(
  card: HeldCard,
  lane: LaneCard,
  unseenMs: number
): 'same' | 'other' | 'unsure' {
  const scored = card.series.filter(({ isScored }) => isScored);

  // A heading can change before the lane is cleared, and a card can be moved to another lane.
  if (
    card.lane !== lane.lane ||
    card.relay !== lane.relay ||
    card.title !== lane.title
  ) {
    const last = listShots(card.series)
      .filter(({ absence }) => absence !== 'withdrawn')
      .at(-1);

    return showsShot(lane, last) && sharesShots(card.series, lane)
      ? 'same'
      : 'other';
  }

  if (sharesShots(listShots(scored).length > 1 ? scored : card.series, lane)) {
    return 'same';
  }

  if (!mayContinue(card, lane)) {
    return 'other';
  }

  return sharesShots(card.series, lane) || unseenMs <= findShootingMs(lane)
    ? 'same'
    : 'unsure';
}

function mergeShots(
  held: readonly HeldShot[],
  shown: readonly LaneShot[]
): HeldShot[] {
  const places = alignShots(held, shown);
  const first = places.find(place => place >= 0) ?? held.length;
  const newTimes = new Set(
    shown.flatMap(({ time }, at) => (places[at] === -1 && time ? time : []))
  );
  const merged: HeldShot[] = [];
  let next = 0;

  function keepAbsent(before: number): void {
    for (const shot of held.slice(next, before)) {
      // A new shot at the very time of a missing one is that shot, corrected.
      if (!newTimes.has(shot.time ?? 0)) {
        merged.push({
          ...shot,
          absence:
            shot.absence ??
            (before <= first && places[0] !== -1 ? 'scrolled' : 'withdrawn')
        });
      }
    }

    next = Math.max(next, before);
  }

  keepAbsent(first);
  shown.forEach((shot, at) => {
    const place = places[at] ?? -1;

    if (place >= 0) {
      keepAbsent(place);
      next = place + 1;
    }

    merged.push(shot);
  });
  keepAbsent(held.length);

  return merged;
}

/** The held series with what the lane shows now. No shot is forgotten, since the totals may yet count it. */
export function mergeSeries(
  held: readonly HeldSeries[],
  lane: LaneCard,
  now: number
): HeldSeries[] {
  const merged = new Map<HeldSeries, HeldSeries[]>();
  let unplaced: HeldSeries[] = [];

  for (const shown of lane.series.filter(({ shots }) => shots.length > 0)) {
    const runs = held.filter(run => !merged.has(run) && overlaps(run, shown));
    const inPlace = runs.filter(({ no }) => no === shown.no);
    const own = inPlace.length > 0 ? inPlace : runs;
    const [first] = own;

    if (first) {
      own.forEach(run => merged.set(run, []));
      merged.set(first, [
        ...unplaced,
        { ...first, ...shown, shots: mergeShots(listShots(own), shown.shots) }
      ]);
      unplaced = [];
    } else {
      unplaced.push({
        ...shown,
        seenAt: now,
        timeWhenSeen: shown.shots.at(-1)?.time ?? 0
      });
    }
  }

  return [
    ...held.flatMap(
      run =>
        merged.get(run) ?? {
          ...run,
          shots: run.shots.map((shot): HeldShot => ({
            absence: 'scrolled',
            ...shot
          }))
        }
    ),
    ...unplaced
  ];
}

export function updateCard(
  card: HeldCard,
  lane: LaneCard,
  now: number
): HeldCard {
  // A lane that is being cleared can lose its total a moment before its shots.
  const isClearing =
    !lane.total?.value &&
    listScoredShots(lane.series).some(({ value }) => value > 0) &&
    !showsNewShots(card, lane);

  return {
    ...card,
    ...(showsNewShots(card, lane) && { ...lane, grewAt: now }),
    total: isClearing ? card.total : lane.total,
    series: mergeSeries(card.series, lane, now),
    isGone: undefined,
    mayBeCutOff: undefined,
    isReassigned: undefined
  };
}
