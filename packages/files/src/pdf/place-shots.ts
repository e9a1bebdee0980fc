import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { maxBy, sortBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import {
  GAUGED_FACES,
  guessCourse,
  scoresAt,
  type GaugedFace
} from '../cards/card-course';
import type { FileCard, FileShot } from '../cards/file-card';
import type { Picture } from './pictures';

/** In steps, as a picture's lengths are. */
const MAX_DRAWING_ERROR = 0.05;
const MAX_RING_ERROR = 0.1;
/** The share of a picture's holes that must score what is printed beside it. */
const MIN_AGREEMENT = 0.8;

function getStepMm({ face }: GaugedFace): number {
  const [ten = 0, nine = 0] = face.ringDiametersMm;

  return nine - ten;
}

/** Likeliest first. Faces differ in where their rings start and in how large a hole is beside them. */
function listLikelyFaces(picture: Picture): GaugedFace[] {
  const fits = GAUGED_FACES.map(gauged => {
    const stepMm = getStepMm(gauged);
    const rings =
      picture.ringDiameter - (gauged.face.ringDiametersMm[0] ?? 0) / stepMm;
    const ringError = rings - Math.round(rings);
    // Some programs draw every circle smaller by the width of the pen.
    const holeError =
      picture.holeDiameter - gauged.gaugeMm / stepMm - ringError;

    return {
      gauged,
      ringError: Math.abs(ringError),
      holeError: Math.abs(holeError)
    };
  });

  return sortBy(
    fits.filter(({ ringError }) => ringError < MAX_RING_ERROR),
    [({ ringError, holeError }) => ringError + holeError]
  ).map(({ gauged }) => gauged);
}

/** A shot takes the next hole only if that scores its value: a miss may have none. */
function pairHoles(
  shots: readonly FileShot[],
  { holes }: Picture,
  gauged: GaugedFace
) {
  const stepMm = getStepMm(gauged);
  let next = 0;

  return shots.map((shot, at): FileShot => {
    const hole = holes[next];
    const isOwn =
      hole &&
      scoresAt(
        shot,
        Math.hypot(hole.x, hole.y) * stepMm,
        gauged,
        MAX_DRAWING_ERROR * stepMm
      );

    next += Number(isOwn || holes.length - next >= shots.length - at);

    return isOwn
      ? {
          ...shot,
          xMm: round(hole.x * stepMm, 2) + 0,
          yMm: round(hole.y * stepMm, 2) + 0
        }
      : shot;
  });
}

function placeOnFirstFit(shots: readonly FileShot[], unused: Set<Picture>) {
  for (const picture of unused) {
    const { length } = picture.holes;
    const isNearInNumber =
      length <= shots.length &&
      length >= shots.filter(({ value }) => value > 0).length / 2;

    for (const gauged of length > 0 && isNearInNumber
      ? listLikelyFaces(picture)
      : []) {
      const placed = pairHoles(shots, picture, gauged);

      if (placed.filter(hasPosition).length >= MIN_AGREEMENT * length) {
        unused.delete(picture);

        return { shots: placed, face: gauged.face.code };
      }
    }
  }

  return { shots: [...shots], face: undefined };
}

/**
 * Gives printed values the positions of their holes, from a picture for each series or one for the card.
 * A shot whose hole cannot be told keeps its value and has no position.
 */
export function placeShots(
  series: readonly FileShot[][],
  pictures: readonly Picture[],
  exerciseName?: string
): Pick<FileCard, 'shots' | 'faces' | 'disciplineCode'> {
  const attempts = [series, [series.flat()]].map(groups => {
    const unused = new Set(pictures);
    const placed = groups.map(shots => placeOnFirstFit(shots, unused));

    return {
      shots: placed.flatMap(({ shots }) => shots),
      faces: [...new Set<FaceCode>(placed.flatMap(({ face }) => face ?? []))]
    };
  });
  const { shots = [], faces = [] } =
    maxBy(attempts, each => each.shots.filter(hasPosition).length) ?? {};

  return {
    shots,
    ...guessCourse(
      shots,
      exerciseName,
      faces.length === 1 ? faces[0] : undefined
    )
  };
}
