import { omit, pick } from 'es-toolkit/object';
import type { SessionSummary } from './session-summary';

type Fields = Partial<SessionSummary>;

export type SummaryColumns = ReturnType<typeof toSummaryColumns>;

/** Many sessions have the same values in all of these, and in all of the next. */
const COURSE = [
  'disciplineCode',
  'shotCount',
  'scoredShots',
  'positionedShots',
  'stageShots',
  'countsForScore',
  'scoring',
  'maxTotal'
] as const;
const SETUP = [
  'source',
  'via',
  'cardSource',
  'firearmId',
  'ammoLotId',
  'isMatch',
  'isEdited'
] as const;
const OWN = [
  'id',
  'shotAt',
  'day',
  'warmupShots',
  'total',
  'otherTotal',
  'innerTens',
  'meanRadiusMm',
  'potential',
  'lastShotAt',
  'bestSeries',
  'stageTotals',
  'stageInnerTens'
] as const;
const USUAL = [...COURSE, ...SETUP, ...OWN];

/** Each set of values once, and each summary's place among them. */
function listDistinct(
  summaries: readonly Fields[],
  names: readonly (keyof Fields)[]
) {
  const placeByText = new Map<string, number>();
  const values: Fields[] = [];
  const places = summaries.map(summary => {
    const value = pick(summary, names);
    const text = JSON.stringify(value);
    const place = placeByText.get(text) ?? values.push(value) - 1;

    placeByText.set(text, place);

    return place;
  });

  return { values, places };
}

function pickOthers(summary: Fields): Fields | null {
  const others = omit(summary, USUAL);

  return Object.values(others).some(value => value !== undefined)
    ? others
    : null;
}

/** Hermes parses a few long lists several times faster than an object for each summary. */
export function toSummaryColumns(summaries: readonly Fields[]) {
  const own = OWN.map(name => [name, summaries.map(each => each[name])]);

  return {
    own: Object.fromEntries(own) as {
      [Name in (typeof OWN)[number]]: Fields[Name][];
    },
    courses: listDistinct(summaries, COURSE),
    setups: listDistinct(summaries, SETUP),
    others: summaries.map(pickOthers)
  };
}

/** Each is one literal, `readDetails` included, since adding a field later takes as long as the rest. */
export function fromSummaryColumns(
  { own, courses, setups, others }: SummaryColumns,
  readDetails: unknown
): Fields[] {
  return others.map((rest, at) => {
    const course = courses.values[courses.places[at] ?? 0] ?? {};
    const setup = setups.values[setups.places[at] ?? 0] ?? {};
    const summary = {
      id: own.id[at],
      shotAt: own.shotAt[at],
      day: own.day[at],
      warmupShots: own.warmupShots[at],
      total: own.total[at],
      otherTotal: own.otherTotal[at],
      innerTens: own.innerTens[at],
      meanRadiusMm: own.meanRadiusMm[at],
      potential: own.potential[at],
      lastShotAt: own.lastShotAt[at],
      bestSeries: own.bestSeries[at],
      // In a list, JSON turns undefined into null.
      stageTotals: own.stageTotals[at] ?? undefined,
      stageInnerTens: own.stageInnerTens[at] ?? undefined,
      disciplineCode: course.disciplineCode,
      shotCount: course.shotCount,
      scoredShots: course.scoredShots,
      positionedShots: course.positionedShots,
      stageShots: course.stageShots,
      countsForScore: course.countsForScore,
      scoring: course.scoring,
      maxTotal: course.maxTotal,
      source: setup.source,
      via: setup.via,
      cardSource: setup.cardSource,
      firearmId: setup.firearmId,
      ammoLotId: setup.ammoLotId,
      isMatch: setup.isMatch,
      isEdited: setup.isEdited,
      readDetails
    };

    return rest ? Object.assign(summary, rest) : summary;
  });
}
