import { facesOf, heatMeasure } from './heat-map';
import { RISES } from './records';
import { COURSES, coursesOf, type Results } from './results';
import { measureInSteps } from './timeline';
import { trendMeasure } from './trend';

/** Measures, a little at each step, all that a discipline's progress shows at first. */
export function* prepareInSteps(results: Results): Generator<void> {
  yield* measureInSteps(results, RISES);
  yield* measureInSteps(results, COURSES);

  const [course] = coursesOf(results);

  if (!course) {
    return;
  }

  const filter = { course, isAnyLength: false, kind: 'all' } as const;

  yield* measureInSteps(results, trendMeasure('total', filter));
  yield* measureInSteps(results, trendMeasure('meanRadius', filter));

  for (const face of facesOf(course.disciplineCode)) {
    yield* measureInSteps(results, heatMeasure(face));
  }
}
