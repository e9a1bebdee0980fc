import {
  measureExtremeSpread,
  measureGroup
} from '@shooting/domain/analysis/group';
import { measureRhythm } from '@shooting/domain/analysis/rhythm';
import { listShotSteps } from '@shooting/domain/analysis/shot-steps';
import type { CountedShots } from '@shooting/domain/sessions/counted-shots';
import { listSeriesNumbers } from '@shooting/domain/sessions/session-totals';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { useState } from 'react';

export type TargetSelection = NonNullable<
  ReturnType<typeof useTargetSelection>
>;

interface Choice {
  stage?: number | null;
  seriesAt?: number | null;
  /** The shot's place. Left open, it is the latest shot of a live session. */
  place?: number | null;
}

/** The stage, series and shot that the user is looking at; null when there are no shots to show. */
export function useTargetSelection(
  counted: CountedShots,
  { isLive, isTimedBySeries }: { isLive: boolean; isTimedBySeries?: boolean }
) {
  const [choice, setChoice] = useState<Choice>({});
  const { discipline, warmups } = counted;
  // Until its first scored shot, a live session shows the sighters.
  const isSighting = isLive && counted.series.length === 0;
  const series = isSighting ? [warmups] : counted.series;
  const steps = listShotSteps(series, isTimedBySeries);
  const [first] = steps;

  if (!first) {
    return null;
  }

  const getFaceAt = (stage = 0) => discipline?.stages[stage]?.face ?? null;
  const stages = [...new Set(steps.map(({ shot }) => shot.stage))];
  const hasOneFace = new Set(stages.map(getFaceAt)).size === 1;
  const step =
    isLive && choice.place === undefined
      ? steps.at(-1)
      : steps.find(({ shot }) => shot.place === choice.place);
  const placed = steps.find(({ shot }) => hasPosition(shot));
  // Two faces cannot be drawn as one.
  const stage =
    stages.find(each => each === choice.stage) ??
    (hasOneFace ? null : (step ?? placed ?? first).shot.stage);
  const face = getFaceAt(stage ?? first.shot.stage);
  const seriesInStage = series.flatMap((shots, at) =>
    stage === null || shots[0]?.stage === stage ? at : []
  );
  const seriesAt = seriesInStage.find(at => at === choice.seriesAt) ?? null;
  const shown = (seriesAt === null ? seriesInStage : [seriesAt]).map(
    at => series[at] ?? []
  );
  const hits = shown.flat().filter(hasPosition);

  return {
    isSighting,
    stages,
    hasOneFace,
    stage,
    face,
    seriesInStage,
    seriesAt,
    seriesNumbers: listSeriesNumbers(series.map(([shot]) => shot ?? {})),
    steps,
    step,
    /** Where stepping begins. */
    startPlace: (isLive ? steps.at(-1)?.shot : shown[0]?.[0])?.place ?? null,
    hasPositions: placed !== undefined,
    faceHits: series
      .flat()
      .filter(hasPosition)
      .filter(hit => getFaceAt(hit.stage) === face),
    hits,
    unplacedShots: shown.flat().length - hits.length,
    group: measureGroup(hits),
    extremeSpreadMm: measureExtremeSpread(hits),
    rhythm: measureRhythm(shown),
    chooseStage: (chosen: number | null) =>
      setChoice(chosen === null ? {} : { stage: chosen, place: null }),
    chooseSeries: (chosen: number | null) =>
      setChoice(
        chosen === null && stage === null
          ? {}
          : { stage, seriesAt: chosen, place: null }
      ),

    /** A chosen stage or series goes along with the shot. */
    chooseShot(place: number | null) {
      const chosen = steps.find(({ shot }) => shot.place === place);

      if (!chosen) {
        setChoice({ stage, seriesAt, place: null });
      } else if (isLive && chosen === steps.at(-1)) {
        setChoice({});
      } else {
        setChoice({
          place,
          stage: stage === null ? null : chosen.shot.stage,
          seriesAt: seriesAt === null ? null : chosen.seriesAt
        });
      }
    }
  };
}
