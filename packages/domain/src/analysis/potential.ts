import type { ScoringMode } from '../disciplines/disciplines';
import type { Face } from '../disciplines/faces';
import { scorePosition, type Position } from '../scoring/score-position';
import { sumShots } from '../scoring/totals';
import { hasPosition } from '../sessions/shot';

interface Scorer {
  face: Face;
  gaugeMm: number;
  scoring: ScoringMode;
}

/** The total with the group moved to the centre. Shots with no position, and annulled ones, keep their value. */
export function scorePotential(
  shots: readonly ({ value: number } & Partial<Position>)[],
  centre: Position,
  { face, gaugeMm, scoring }: Scorer
): number {
  const moved = shots.map(shot => {
    if (!hasPosition(shot)) {
      return shot;
    }

    // A zero that lies inside the rings was annulled, as a late shot is.
    const isAnnulled =
      shot.value === 0 && scorePosition(face, gaugeMm, shot).value > 0;

    return isAnnulled
      ? shot
      : scorePosition(face, gaugeMm, {
          xMm: shot.xMm - centre.xMm,
          yMm: shot.yMm - centre.yMm
        });
  });

  return sumShots(moved, scoring);
}
