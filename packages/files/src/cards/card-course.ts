import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { guessDisciplineByName } from './discipline-names';
import type { FileCard, FileShot } from './file-card';

const SHOTS_TO_FIT = 60;
const MIN_FIT = 0.8;

/** Each face of an electronic target, with each gauge that is used on it. */
export const GAUGED_FACES = [
  ...new Map(
    BUILT_IN_CATALOGUE.all.flatMap(({ stages, gaugeMm }) =>
      stages.flatMap(({ face }) =>
        face && getFace(face).blackDiameterMm
          ? [[`${face} ${gaugeMm}`, { face: getFace(face), gaugeMm }] as const]
          : []
      )
    )
  ).values()
];

export type GaugedFace = (typeof GAUGED_FACES)[number];

/** Whether a hole within `slackMm` of this distance from the centre scores the shot's value. */
export function scoresAt(
  { value, hasDecimal }: FileShot,
  radiusMm: number,
  { face, gaugeMm }: GaugedFace,
  slackMm: number
): boolean {
  const score = (xMm: number) => {
    const scored = scorePosition(face, gaugeMm, { xMm, yMm: 0 }).value;

    return hasDecimal ? scored : Math.floor(scored);
  };

  return (
    value <= score(Math.max(0, radiusMm - slackMm)) &&
    value >= score(radiusMm + slackMm)
  );
}

/** The faces on which these positions give these values. Air pistol and 50 m rifle score alike. */
function fitFaces(shots: readonly FileShot[]): FaceCode[] | undefined {
  const sample = shots
    .filter(hasPosition)
    .filter(({ value }) => value > 0)
    .slice(0, SHOTS_TO_FIT);
  const fitting = GAUGED_FACES.filter(
    gauged =>
      sample.filter(shot =>
        scoresAt(shot, Math.hypot(shot.xMm, shot.yMm), gauged, 0.05)
      ).length >=
      MIN_FIT * sample.length
  );

  return sample.length > 0
    ? [...new Set(fitting.map(({ face }) => face.code))]
    : undefined;
}

/** A 25 m face serves several disciplines, none of them the usual one. */
function findUsualDiscipline(face: FaceCode): string | null {
  const first = BUILT_IN_CATALOGUE.all.find(({ stages }) =>
    stages.some(stage => stage.face === face)
  );

  return first && first.distanceM !== 25 ? first.code : null;
}

/** What a card was shot on, from its name where the shots bear that out, or else from the shots alone. */
export function guessCourse(
  shots: readonly FileShot[],
  name?: string,
  drawnFace?: FaceCode
): Pick<FileCard, 'disciplineCode' | 'faces'> {
  const fitting = drawnFace ? [drawnFace] : fitFaces(shots);
  const code = guessDisciplineByName(name);
  const named = BUILT_IN_CATALOGUE.find(code);
  const [face] = fitting?.length === 1 ? fitting : [];
  const isBorneOut = named?.stages.some(
    stage => !fitting?.length || fitting.some(each => each === stage.face)
  );

  return {
    faces: face ? [face] : [],
    disciplineCode: isBorneOut ? code : face ? findUsualDiscipline(face) : null
  };
}

/** Whether the card can be stored under this discipline. The user's own may stand for any face. */
export function suitsCard(
  { maxRing, stages, name }: Discipline,
  { shots, faces }: FileCard
): boolean {
  return (
    shots.every(
      ({ value, isX }) => value < maxRing + 1 && (!isX || value >= maxRing)
    ) &&
    (name !== undefined ||
      faces.every(face => stages.some(stage => stage.face === face)))
  );
}
