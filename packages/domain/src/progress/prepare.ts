import type { DisciplineCode } from '../disciplines/disciplines';
import { FILTER_OPTIONS, findShownCourse, NO_FILTER } from './filters';
import { HEAT } from './heat-map';
import { getResults, listShotDisciplines, type Progress } from './progress';
import { RECORD_HISTORIES } from './records';
import type { Results } from './results';
import { measureInSteps } from './timeline';
import { createTrendMeasure } from './trend';

function* prepareDiscipline(results: Results): Generator<void> {
  const course = findShownCourse(results, NO_FILTER);

  if (!course) {
    return;
  }

  yield* measureInSteps(results, RECORD_HISTORIES);
  yield* measureInSteps(results, FILTER_OPTIONS);

  for (const metric of ['total', 'meanRadius'] as const) {
    yield* measureInSteps(
      results,
      createTrendMeasure({ results, metric, filter: NO_FILTER, course })
    );
  }

  yield* measureInSteps(results, HEAT);
}

/** Measures, a little at each step, all that each discipline's progress shows at first. */
export function* prepareInSteps(
  progress: Progress,
  main: DisciplineCode | null
): Generator<void> {
  for (const code of listShotDisciplines(progress, main)) {
    yield* prepareDiscipline(getResults(progress, code));
  }
}
