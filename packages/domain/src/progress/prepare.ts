import type { DisciplineCode } from '../disciplines/disciplines';
import { facesOf, heatMeasure } from './heat-map';
import { getResults, shotDisciplines, type Progress } from './progress';
import { RISES } from './records';
import { COURSES, coursesOf, type Results } from './results';
import { measureInSteps } from './timeline';
import { trendMeasure } from './trend';

function* prepareDiscipline(results: Results): Generator<void> {
  yield* measureInSteps(results, RISES);
  yield* measureInSteps(results, COURSES);

  const [course] = coursesOf(results);

  if (!course) {
    return;
  }

  const filter = { course, isAnyLength: false, kind: 'all' } as const;

  yield* measureInSteps(results, trendMeasure('total', filter));
  yield* measureInSteps(results, trendMeasure('meanRadius', filter));

  for (const face of facesOf(course.discipline)) {
    yield* measureInSteps(results, heatMeasure(face));
  }
}

/** Measures, a little at each step, all that each discipline's progress shows at first. */
export function* prepareInSteps(
  progress: Progress,
  main: DisciplineCode | null
): Generator<void> {
  for (const code of shotDisciplines(progress, main)) {
    yield* prepareDiscipline(getResults(progress, code));
  }
}
