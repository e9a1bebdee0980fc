import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import {
  stageAtShot,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import type { Card } from '@shooting/domain/import/card';
import type { Shot } from '@shooting/domain/sessions/shot';
import { findMsPerUnit, listShots } from './lane-card';
import { guessDiscipline } from './guess-discipline';
import {
  countHeldShots,
  isFull,
  type HeldCard,
  type HeldSeries
} from './held-card';

const PAUSE_BETWEEN_SERIES_MS = 60_000;

/** When each series' clock began. Series that were first seen together are laid end to end. */
function findClockStarts(
  series: readonly HeldSeries[],
  msPerUnit: number
): number[] {
  const starts: number[] = [];
  let endsBy = Infinity;

  for (const [at, { seenAt, timeWhenSeen, shots }] of [
    ...series.entries()
  ].reverse()) {
    const end = series[at + 1]?.seenAt === seenAt ? endsBy : seenAt;
    const start = end - timeWhenSeen * msPerUnit;

    starts[at] = start;
    endsBy =
      start + (shots[0]?.time ?? 0) * msPerUnit - PAUSE_BETWEEN_SERIES_MS;
  }

  return starts;
}

/** Half a match may be shot alone, so the face says more than the place does. */
function findStage(
  discipline: Discipline | undefined,
  series: HeldSeries,
  place: number
): number | undefined {
  if (!discipline || discipline.stages.length === 1) {
    return undefined;
  }

  const fitting = discipline.stages.flatMap(({ face }, stage) =>
    face === series.face ? stage : []
  );

  return fitting.length === 1 ? fitting[0] : stageAtShot(discipline, place);
}

/** Shown shots that the total leaves out were still fired, so they count as warm-up. */
export function toCard(provider: string, held: HeldCard): Card {
  const { counted, addsUp } = countHeldShots(held);
  const scored = new Set(counted);
  const discipline = BUILT_IN_CATALOGUE.find(guessDiscipline(held));
  const length = held.seriesLength;
  const msPerUnit = findMsPerUnit(held.series);
  const clockStarts = findClockStarts(held.series, msPerUnit);
  const firstSights = held.series.flatMap(({ isScored, seenAt }) =>
    isScored ? seenAt : []
  );
  const earlier = new Set(
    listShots(held.series).slice(0, held.earlierSighters ?? 0)
  );
  const shots: Shot[] = [];
  let place = 0;
  let warmups = 0;

  held.series.forEach((series, at) => {
    place = Math.max(place, series.isScored ? series.firstShotNo - 1 : 0);

    for (const shot of series.shots.filter(
      each => series.isScored || !earlier.has(each)
    )) {
      const { time, absence, isMarked, ...hit } = shot;
      const isWarmup = !scored.has(shot);

      if (
        !isWarmup ||
        !absence ||
        (!series.isScored && absence === 'scrolled')
      ) {
        shots.push({
          ...hit,
          isWarmup,
          stage: findStage(discipline, series, place),
          seriesNo: isWarmup ? 1 : Math.floor(place / length) + 1,
          index: isWarmup ? ++warmups : (place++ % length) + 1,
          firedAt:
            time === undefined
              ? undefined
              : Math.round((clockStarts[at] ?? 0) + time * msPerUnit)
        });
      }
    }
  });

  return {
    via: 'provider',
    source: provider,
    id: held.id,
    startedAt: shots[0]?.firedAt ?? held.series[0]?.seenAt ?? 0,
    disciplineHint: discipline?.code,
    exerciseName: held.title,
    status: {
      isEnded: held.isGone || isFull(held) || undefined,
      isRemoved: held.isReassigned,
      mayBeCutOff: held.mayBeCutOff,
      isTimedBySeries:
        new Set(firstSights).size < firstSights.length || undefined,
      publishedTotal: addsUp ? undefined : held.total?.value
    },
    shots
  };
}
