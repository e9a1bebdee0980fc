import { sumBy } from 'es-toolkit/math';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import type {
  Discipline,
  DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { countAgreeingRows, type ScoredRow } from './scored-rows';

const DISCIPLINE_OF_PROGRAMME: Record<number, DisciplineCode> = {
  5: '25m-rapid-fire',
  6: '25m-pistol',
  27: '25m-centre-fire',
  28: '25m-standard-pistol'
};

export function listFaces(rows: readonly ScoredRow[]): FaceCode[] {
  const counted = rows.filter(row => row.phase !== 'sighter');

  const faces = new Set((counted.length ? counted : rows).map(row => row.face));

  return [...faces].filter(face => face !== null);
}

/** The disciplines that are shot on all of these rows' faces. */
export function listPossibleDisciplines(
  rows: readonly ScoredRow[]
): DisciplineCode[] {
  const faces = listFaces(rows);
  const best = rows.reduce(
    (most, { value }) => (value > most ? value : most),
    0
  );

  return Object.values(BUILT_IN)
    .filter(
      ({ stages, maxRing }) =>
        best < maxRing + 1 &&
        faces.every(face => stages.some(stage => stage.face === face))
    )
    .map(({ code }) => code);
}

/** The calibre is not in the file, but it moves every ring's edge. */
function isCentreFire(rows: readonly ScoredRow[]): boolean {
  const fit = ({ gaugeMm, stages }: Discipline) =>
    sumBy(stages, ({ face }) =>
      face
        ? countAgreeingRows(
            rows.filter(row => row.face === face),
            face,
            gaugeMm
          )
        : 0
    );

  return fit(BUILT_IN['25m-centre-fire']) > fit(BUILT_IN['25m-pistol']);
}

/** Three positions is the only rifle match with sighters after twenty shots. */
function changesPosition(rows: readonly ScoredRow[]): boolean {
  let scored = 0;

  return rows.some(({ phase }, at) => {
    scored += Number(phase !== 'sighter');

    return (
      phase !== 'sighter' && scored === 21 && rows[at - 1]?.phase === 'sighter'
    );
  });
}

/** A first guess for the user to confirm; null where the file cannot tell. */
export function guessDiscipline(
  rows: readonly ScoredRow[],
  possible = listPossibleDisciplines(rows)
): DisciplineCode | null {
  const named = DISCIPLINE_OF_PROGRAMME[rows[0]?.programme ?? -1];

  if (named && possible.includes(named)) {
    return named;
  }

  const faces = listFaces(rows);

  if (faces.length === 0) {
    return null;
  }

  if (possible.includes('25m-centre-fire') && isCentreFire(rows)) {
    return '25m-centre-fire';
  }

  // Each 25 m face serves several disciplines, one of them at 50 m, and the file holds no distance.
  if (possible.includes('25m-pistol') && faces.length === 1) {
    return null;
  }

  const final = possible.find(code => BUILT_IN_CATALOGUE.find(code)?.isFinal);

  if (final && rows.some(row => row.phase === 'final')) {
    return final;
  }

  return possible.includes('50m-rifle-3p') && changesPosition(rows)
    ? '50m-rifle-3p'
    : (possible[0] ?? null);
}
