import { shotsByFace } from '@shooting/domain/analysis/face-figures';
import { extremeSpreadOf, groupOf } from '@shooting/domain/analysis/group';
import { rhythmOf } from '@shooting/domain/analysis/rhythm';
import type { CountedShots } from '@shooting/domain/sessions/counted-shots';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { useState } from 'react';

export type TargetSelection = NonNullable<
  ReturnType<typeof useTargetSelection>
>;

/** The face and the series that the user is looking at; null when no shot has a position. */
export function useTargetSelection(counted: CountedShots) {
  const [chosenFace, chooseFace] = useState(0);
  const [chosenSeries, chooseSeries] = useState<number | null>(null);
  const faces = shotsByFace(counted).filter(({ shots }) =>
    shots.some(hasPosition)
  );
  const faceAt = faces[chosenFace] ? chosenFace : 0;
  const onFace = faces[faceAt];

  if (!onFace) {
    return null;
  }

  const faceShots = new Set(onFace.shots);
  const seriesOnFace = counted.series.flatMap((shots, at) =>
    shots.some(shot => faceShots.has(shot)) ? at : []
  );
  const seriesAt = seriesOnFace.find(at => at === chosenSeries) ?? null;
  const shots = counted.series[seriesAt ?? -1] ?? onFace.shots;
  const hits = shots.filter(hasPosition);

  return {
    faces: faces.map(({ face }) => face),
    faceAt,
    face: onFace.face,
    seriesOnFace,
    seriesAt,
    faceHits: onFace.shots.filter(hasPosition),
    hits,
    unplacedShots: shots.length - hits.length,
    group: groupOf(hits),
    extremeSpreadMm: extremeSpreadOf(hits),
    rhythm: rhythmOf(
      (seriesAt === null ? seriesOnFace : [seriesAt]).map(
        at => counted.series[at] ?? []
      )
    ),
    chooseFace,
    chooseSeries
  };
}
