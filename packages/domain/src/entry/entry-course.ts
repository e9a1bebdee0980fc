import { sumBy } from 'es-toolkit/math';
import {
  fullStageShots,
  getSeriesLength,
  stageAtShot,
  type Discipline,
  type ScoringMode
} from '../disciplines/disciplines';
import { splitWhere } from '../group-by';
import {
  countInUse,
  countSeriesInUse,
  isTyped,
  listEntered,
  type DraftScores,
  type DraftSeries
} from './session-draft';

/** The layout of the score sheet. */
export interface EntryCourse extends Pick<
  DraftScores,
  'discipline' | 'stage' | 'shotsPerSeries'
> {
  seriesCount: number;
}

type Places = DraftSeries['shots'];

export function getUsualCourse(
  discipline: Discipline,
  stage: number | null = null
): EntryCourse {
  return {
    discipline,
    stage,
    seriesCount: sumBy(discipline.stages, (each, at) =>
      (stage ?? at) === at ? each.seriesCount : 0
    ),
    shotsPerSeries: discipline.shotsPerSeries
  };
}

export function getCourse({
  discipline,
  stage,
  series,
  shotsPerSeries
}: DraftScores): EntryCourse {
  return { discipline, stage, shotsPerSeries, seriesCount: series.length };
}

export function createSeries(
  {
    discipline,
    shotsPerSeries
  }: Pick<EntryCourse, 'discipline' | 'shotsPerSeries'>,
  stage: number,
  places: Places = []
): DraftSeries {
  const length =
    shotsPerSeries === discipline.shotsPerSeries
      ? getSeriesLength(discipline, stage)
      : shotsPerSeries;

  return {
    stage,
    shots: Array.from({ length }, (_, at) => places[at] ?? null)
  };
}

/** Adds series until they hold all the places and number at least `count`. */
function extendSheet(
  sheet: readonly DraftSeries[],
  course: EntryCourse,
  places: Places,
  count = 0
): DraftSeries[] {
  const series = [...sheet];
  let coursePlace = sumBy(sheet, ({ shots }) => shots.length);

  for (let left = places; left.length > 0 || series.length < count;) {
    const next = createSeries(
      course,
      course.stage ?? stageAtShot(course.discipline, coursePlace),
      left
    );

    series.push(next);
    coursePlace += next.shots.length;
    left = left.slice(next.shots.length);
  }

  return series;
}

function listPlaces(series: readonly DraftSeries[], atLeast = 0): Places {
  const places = series.flatMap(({ shots }) => shots);

  return places.slice(0, Math.max(atLeast, countInUse(places, Boolean)));
}

/** Each shot keeps its turn and, where the new course has the same stages, its stage. */
function layOutShots(before: DraftScores, course: EntryCourse): DraftSeries[] {
  const used = before.series.slice(0, countSeriesInUse(before));
  const keepsStages =
    course.stage === before.stage &&
    course.discipline.stages.length === before.discipline.stages.length;

  if (!keepsStages) {
    return extendSheet([], course, listPlaces(used));
  }

  if (
    course.shotsPerSeries === before.shotsPerSeries &&
    course.discipline.code === before.discipline.code
  ) {
    return used;
  }

  if (!used.some(({ shots }) => shots.some(Boolean))) {
    return used.map(({ stage }) => createSeries(course, stage));
  }

  return splitWhere(used, ({ stage }, run) => stage !== run[0]?.stage).flatMap(
    run => {
      const stage = run[0]?.stage ?? 0;
      const isLast = run.at(-1) === used.at(-1);

      return extendSheet(
        [],
        { ...course, stage },
        listPlaces(run, isLast ? 0 : fullStageShots(before.discipline)[stage])
      );
    }
  );
}

/** Another discipline brings its own scoring, but whole rings never pass for decimals. */
function chooseScoring(
  before: DraftScores,
  discipline: Discipline
): ScoringMode {
  if (discipline.code === before.discipline.code) {
    return before.scoring;
  }

  const hasWholeRings =
    before.series
      .flatMap(listEntered)
      .some(shot => !shot.hasDecimal && shot.value > 0) ||
    (before.scoring === 'whole' &&
      Object.values(before.totals).flat().some(isTyped));

  return hasWholeRings ? 'whole' : discipline.scoring;
}

/** Lays what was entered out on another course, which grows as needed to hold it all. */
export function withCourse(
  scores: DraftScores,
  course: EntryCourse
): DraftScores {
  const { seriesCount, ...layout } = course;

  return {
    ...scores,
    ...layout,
    scoring: chooseScoring(scores, course.discipline),
    series: extendSheet(
      layOutShots(scores, course),
      course,
      [],
      Math.max(seriesCount, countInUse(scores.totals.series, isTyped))
    )
  };
}

/** A single stage stays the choice in a discipline that has the same stages. */
export function withEntryDiscipline(
  scores: DraftScores,
  discipline: Discipline
): DraftScores {
  const isAlike = discipline.stages.length === scores.discipline.stages.length;

  return withCourse(
    scores,
    getUsualCourse(discipline, isAlike ? scores.stage : null)
  );
}

export function createSheet(course: EntryCourse): DraftSeries[] {
  return extendSheet([], course, [], course.seriesCount);
}

export function createScores(discipline: Discipline): DraftScores {
  const { seriesCount, ...layout } = getUsualCourse(discipline);

  return {
    ...layout,
    scoring: discipline.scoring,
    method: 'shots',
    series: createSheet({ ...layout, seriesCount }),
    totals: { series: [], stage: [], session: [] },
    storedWarmups: [],
    warmupShots: '',
    roundsFired: '',
    unscoredRounds: '',
    dryFireMin: ''
  };
}
