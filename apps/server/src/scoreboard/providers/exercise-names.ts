import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';

/** Only names that leave no doubt. The user is asked about the rest. */
const EXERCISE_NAMES: [RegExp, DisciplineCode][] = [
  [/^10 ?m air pistol.*\bfinal/, '10m-air-pistol-final'],
  [/^10 ?m air rifle.*\bfinal/, '10m-air-rifle-final'],
  [/^10 ?m air pistol/, '10m-air-pistol'],
  [/^10 ?m air rifle/, '10m-air-rifle'],
  [/^25 ?m standard pistol/, '25m-standard-pistol'],
  [/^25 ?m cent(re|er) ?fire/, '25m-centre-fire'],
  [/^25 ?m rapid ?fire pistol/, '25m-rapid-fire'],
  [/^25 ?m (sport )?pistol/, '25m-pistol'],
  [/^50 ?m (free )?pistol/, '50m-pistol'],
  [/^50 ?m rifle (3 ?x ?\d|3 ?p|three positions)/, '50m-rifle-3p'],
  [/^50 ?m rifle prone/, '50m-rifle-prone'],
  [/^300 ?m rifle (3 ?x ?\d|3 ?p|three positions)/, '300m-rifle-3p'],
  [/^300 ?m rifle prone/, '300m-rifle-prone']
];

const PRECISION_THEN_DUEL = [/precision/, /rapid|duel/];

/** In the order of each discipline's stages. */
const STAGE_NAMES = [
  PRECISION_THEN_DUEL,
  [/kneeling/, /prone/, /standing/],
  [/\b150 ?s/, /\b20 ?s/, /\b10 ?s/]
];

function normaliseName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

export function findNamedDiscipline(name: string): DisciplineCode | null {
  return (
    EXERCISE_NAMES.find(([pattern]) =>
      pattern.test(normaliseName(name))
    )?.[1] ?? null
  );
}

function stageNamed(name: string, patterns: RegExp[]): number | undefined {
  const stages = patterns.flatMap((pattern, stage) =>
    pattern.test(normaliseName(name)) ? stage : []
  );

  return stages.length === 1 ? stages[0] : undefined;
}

/** By their names, since stages may be shot in any order, or else by their places. */
export function numberStages(
  stageNames: readonly string[],
  exerciseName: string
): (number | undefined)[] {
  const code = findNamedDiscipline(exerciseName);
  const byPlace = stageNames.map((_, place) =>
    stageNames.length > 1 ? place : undefined
  );

  // Both halves of this match are rapid.
  if (code === '25m-rapid-fire') {
    return byPlace;
  }

  for (const patterns of STAGE_NAMES) {
    const named = stageNames.map(name => stageNamed(name, patterns));

    if (!named.includes(undefined)) {
      return named;
    }
  }

  const isHalfMatch =
    stageNames.length === 1 &&
    (code === '25m-pistol' || code === '25m-centre-fire');

  return isHalfMatch
    ? [stageNamed(exerciseName, PRECISION_THEN_DUEL)]
    : byPlace;
}
