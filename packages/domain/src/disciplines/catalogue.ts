import type { OwnDiscipline } from '../schemas/discipline.schema';
import { BUILT_IN } from './built-in';
import type { Discipline, DisciplineCode, Stage } from './disciplines';
import { getFace, isPrintedFace, toMeasuredCode, type FaceCode } from './faces';

/** The built-in disciplines and the user's own, alike. */
export interface Catalogue {
  /** Without archived ones, which `find` still knows. */
  all: readonly Discipline[];
  find: (code: DisciplineCode | null | undefined) => Discipline | undefined;
}

/** How a session names its discipline. */
export interface DisciplineReference {
  disciplineCode: DisciplineCode | null;
  /** The user's own, as it was then, so that changing it rescores nothing. */
  ownDiscipline?: OwnDiscipline;
}

const resolved = new WeakMap<OwnDiscipline, Discipline>();

export function resolveOwnDiscipline(
  code: DisciplineCode,
  own: OwnDiscipline
): Discipline {
  const known = resolved.get(own);

  if (known?.code === code) {
    return known;
  }

  const stages = own.stages.map(({ face, ...stage }): Stage => ({
    ...stage,
    code: stage.code ?? 'match',
    face:
      typeof face === 'object'
        ? toMeasuredCode(face, own.maxRing)
        : (face ?? null)
  }));
  const discipline = {
    ...own,
    code,
    matchTimeMin: own.matchTimeMin ?? null,
    stages: stages as [Stage, ...Stage[]]
  };

  resolved.set(own, discipline);

  return discipline;
}

function toStoredFace(code: FaceCode | null) {
  if (!code || isPrintedFace(code)) {
    return code ?? undefined;
  }

  const { ringDiametersMm, innerTen, blackDiameterMm } = getFace(code);

  return {
    ringDiametersMm: [...ringDiametersMm],
    innerDiameterMm: innerTen.diameterMm || undefined,
    blackDiameterMm: blackDiameterMm ?? undefined
  };
}

/** Any discipline's rules, as a record of the user's. */
export function copyDiscipline(
  discipline: Discipline,
  name: string
): OwnDiscipline {
  return {
    name,
    weapon: discipline.weapon,
    distanceM: discipline.distanceM,
    gaugeMm: discipline.gaugeMm,
    maxRing: discipline.maxRing,
    scoring: discipline.scoring,
    shotsPerSeries: discipline.shotsPerSeries,
    matchTimeMin: discipline.matchTimeMin ?? undefined,
    isByCard: discipline.isByCard,
    isRested: discipline.isRested,
    isFinal: discipline.isFinal,
    stages: discipline.stages.map(({ face, timing, ...stage }) => ({
      ...stage,
      face: toStoredFace(face),
      timing: typeof timing === 'string' ? timing : [...timing]
    }))
  };
}

export function createCatalogue(
  own: readonly (OwnDiscipline & { id: string })[]
): Catalogue {
  const disciplines = [
    ...Object.values(BUILT_IN),
    ...own.map(record => resolveOwnDiscipline(record.id, record))
  ];
  const byCode = new Map(disciplines.map(each => [each.code, each]));

  return {
    all: disciplines.filter(({ isArchived }) => !isArchived),
    find: code => byCode.get(code ?? '')
  };
}

export const BUILT_IN_CATALOGUE = createCatalogue([]);

export function referToDiscipline(
  discipline: Discipline
): DisciplineReference & { disciplineCode: DisciplineCode } {
  const { code, name } = discipline;

  return {
    disciplineCode: code,
    ownDiscipline:
      name === undefined ? undefined : copyDiscipline(discipline, name)
  };
}

/** Null while a scoreboard's exercise has none, and for one that only a later release knows. */
export function getSessionDiscipline({
  disciplineCode,
  ownDiscipline
}: DisciplineReference): Discipline | null {
  return (
    BUILT_IN_CATALOGUE.find(disciplineCode) ??
    (disciplineCode && ownDiscipline
      ? resolveOwnDiscipline(disciplineCode, ownDiscipline)
      : null)
  );
}
