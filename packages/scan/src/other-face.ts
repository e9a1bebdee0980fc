import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import type { Face } from '@shooting/domain/disciplines/faces';
import { getStageFace } from './cards';
import {
  getFaceLayout,
  hasBlackCentre,
  type FaceLayout
} from './geometry/face-layout';
import { bestBy } from './maths/order';

export interface OtherFace {
  discipline: Discipline;
  stage: number;
  face: Face;
}

/** Ratios between a hole's size and the gauge: too far off to be this face, and near enough to be another. */
const MIN_MISMATCH = 1.5;
const MAX_MISMATCH = 1.25;

const getRatio = (a: number, b: number) => Math.max(a / b, b / a);

/** A photo has no scale, so faces with the same proportions cannot be told apart by their rings. */
function looksAlike(chosen: FaceLayout, other: FaceLayout): boolean {
  const scale = chosen.rimRadius / other.rimRadius;
  const shared = chosen.ringRadii.filter(radius =>
    other.ringRadii.some(
      line => Math.abs(line * scale - radius) < chosen.ringWidth * 0.4
    )
  );

  return (
    hasBlackCentre(chosen) === hasBlackCentre(other) &&
    getRatio(chosen.ringWidth, other.ringWidth * scale) < 1.15 &&
    shared.length >= chosen.ringRadii.length * 0.6
  );
}

/** The discipline that a card more likely belongs to, going by the size of its holes against its rings. */
export function findOtherFace(
  chosen: { face: Face; gaugeMm: number },
  roundHoleMm: number | null,
  disciplines: readonly Discipline[]
): OtherFace | undefined {
  if (!roundHoleMm || getRatio(roundHoleMm, chosen.gaugeMm) < MIN_MISMATCH) {
    return undefined;
  }

  const layout = getFaceLayout(chosen.face);
  const getMismatch = ({ discipline, face }: OtherFace) =>
    getRatio(
      (roundHoleMm * getFaceLayout(face).rimRadius) / layout.rimRadius,
      discipline.gaugeMm
    );
  const alike = disciplines.flatMap(discipline =>
    discipline.stages.flatMap((_, stage) => {
      const face = getStageFace(discipline, stage);

      // Another calibre on the same face is the shooter's own choice.
      return face &&
        face.code !== chosen.face.code &&
        looksAlike(layout, getFaceLayout(face))
        ? [{ discipline, stage, face }]
        : [];
    })
  );

  return bestBy(
    alike.filter(other => getMismatch(other) < MAX_MISMATCH),
    other => -getMismatch(other)
  );
}
