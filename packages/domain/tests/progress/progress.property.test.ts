import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { getCourse } from '../../src/progress/course';
import { FIGURES } from '../../src/progress/figures';
import { measureResults } from '../../src/progress/filters';
import { listGoalStandings } from '../../src/progress/goals';
import { HEAT } from '../../src/progress/heat-map';
import { getLevel } from '../../src/progress/level';
import { findLostPoints } from '../../src/progress/lost-points';
import { resolvePeriod } from '../../src/progress/periods';
import { getResults, type Progress } from '../../src/progress/progress';
import { listBestMarks, listRecordHistory } from '../../src/progress/records';
import { getSeasonFigures } from '../../src/progress/seasons';
import { buildTrend } from '../../src/progress/trend';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { Phone, scored } from './sessions';

const TODAY = '2026-02-10';
const DISCIPLINES = ['10m-air-pistol', '25m-pistol'] as const;
const COURSES = {
  '10m-air-pistol': [[60], [30], [10]],
  '25m-pistol': [
    [30, 30],
    [30, 0],
    [0, 30]
  ]
};

/** A choice, the season's first month, and the days that they mean. */
const PERIODS = [
  [undefined, 1, '2000-01-01', '2100-01-01'],
  ['month', 1, '2026-01-11', TODAY],
  ['2025', 1, '2025-01-01', '2025-12-31'],
  ['2026', 1, '2026-01-01', TODAY],
  ['2025', 2, '2025-02-01', '2026-01-31'],
  ['2025-12-20_2026-01-20', 1, '2025-12-20', '2026-01-20']
] as const;

const id = fc.nat(250).map(number => `s${number}`);

/** Narrow ranges, so that ties and equal dates are common. */
const session = fc
  .record({
    id,
    offset: fc.integer({ min: -170, max: -105 }),
    lost: fc.nat(8),
    shots: fc.constantFrom(10, 30, 60),
    innerTens: fc.nat(2),
    radiusMm: fc.constantFrom(undefined, 4, 5, 6),
    isMatch: fc.boolean(),
    firearmId: fc.constantFrom(undefined, 'a', 'b'),
    disciplineCode: fc.constantFrom(...DISCIPLINES, ...DISCIPLINES, null)
  })
  .map(({ id, offset, lost, ...card }) =>
    scored(id, offset, card.shots * 10 - lost, card)
  );

const query = fc.record({
  period: fc.constantFrom(...PERIODS),
  courseAt: fc.nat(2),
  hasCourse: fc.boolean(),
  kind: fc.constantFrom(null, 'match', 'training'),
  firearmId: fc.constantFrom(null, 'a')
});

type Query = typeof query extends fc.Arbitrary<infer Value> ? Value : never;

const batches = fc.array(
  fc.uniqueArray(fc.oneof(session, session, session, id), {
    maxLength: 40,
    size: 'max',
    selector: write => (typeof write === 'string' ? write : write.id)
  }),
  { maxLength: 20, size: 'max' }
);

/** A session and each complete stage of it, worked out from its series alone. */
function listParts(each: SessionSummary) {
  const stages = each.disciplineCode === '25m-pistol' ? [0, 1] : [0];
  const cuts =
    stages.length > 1 && each.scoredShots === 60
      ? [stages, [0], [1]]
      : [stages];

  return cuts.map(cut => {
    const series = each.series.filter(({ stage }) => cut.includes(stage));
    const stageShots = stages.map(at =>
      sumBy(series, ({ stage, shots }) => (stage === at ? shots : 0))
    );

    return {
      ...each,
      isStage: cut !== stages,
      key: `whole-${stageShots.join('-')}`,
      shots: sumBy(series, ({ shots }) => shots),
      total: sumBy(series, ({ total }) => total),
      innerTens: cut.includes(0) ? (each.innerTens ?? 0) : 0,
      bestSeries: Math.max(...series.map(({ total }) => total))
    };
  });
}

type Part = ReturnType<typeof listParts>[number];

/** Each record as the plain rules state it: a higher rank is better. */
function listClaims(part: Part, hasCourse: boolean) {
  const rank = part.total * 100 + part.innerTens;
  const claims = [
    { key: `total-${part.key}`, rank },
    { key: 'seriesBest-whole', rank: part.bestSeries },
    part.isMatch && { key: `matchTotal-${part.key}`, rank },
    part.meanRadiusMm !== null && {
      key: `meanRadius-${part.key}`,
      rank: -part.meanRadiusMm
    }
  ].flatMap(claim => (claim ? { ...claim, id: part.id } : []));

  return part.isStage && !hasCourse ? claims.slice(0, 1) : claims;
}

function assertPlain(
  progress: Progress,
  code: (typeof DISCIPLINES)[number],
  oldestFirst: SessionSummary[],
  asked: Query
): void {
  const { hasCourse, kind, firearmId } = asked;
  const [choice, seasonStartMonth, from, to] = asked.period;
  const calendar = { today: TODAY, seasonStartMonth };
  const results = getResults(progress, code);
  const stageShots = COURSES[code][asked.courseAt] ?? [];
  const course = getCourse(BUILT_IN[code], 'whole', stageShots);
  const filter = {
    period: resolvePeriod(choice, calendar),
    course: hasCourse ? course : null,
    kind,
    firearmId
  };
  const dated = oldestFirst
    .flatMap(listParts)
    .filter(({ day }) => day >= from && day <= to);
  const parts = dated.filter(
    part =>
      (!hasCourse || part.key === course.key) &&
      (!kind || part.isMatch === (kind === 'match')) &&
      (!firearmId || part.firearmId === firearmId)
  );
  const allClaims = parts.flatMap(part => listClaims(part, hasCourse));

  for (const key of new Set([
    `matchTotal-${course.key}`,
    ...allClaims.map(claim => claim.key)
  ])) {
    const claims = allClaims.filter(claim => claim.key === key);

    assert.deepEqual(
      listRecordHistory(results, key, filter).map(({ mark }) => mark.result.id),
      claims
        .filter(({ rank }, at) =>
          claims.slice(0, at).every(older => rank > older.rank)
        )
        .map(claim => claim.id)
        .reverse()
    );
    assert.deepEqual(
      listBestMarks(results, key, filter).map(({ result }) => result.id),
      claims
        .sort((a, b) => b.rank - a.rank)
        .slice(0, 5)
        .map(claim => claim.id)
    );
  }

  const totals = parts
    .filter(({ key }) => key === course.key)
    .map(({ total }) => total);

  assert.deepEqual(
    buildTrend({ results, metric: 'total', filter, course }).points.map(
      ({ value }) => value
    ),
    totals
  );
  assert.equal(
    findLostPoints(results, { ...filter, course }).sessions,
    Math.min(20, totals.length)
  );
  assert.equal(
    measureResults(results, FIGURES, { ...filter, course }).get('total')
      ?.count ?? 0,
    totals.length
  );
  assert.equal(
    sumBy(
      measureResults(results, HEAT, filter).flatMap(face => face.ringCounts),
      shots => shots
    ),
    sumBy(parts, ({ isStage, shots }) => (isStage && !hasCourse ? 0 : shots))
  );

  const ofCourse = dated.filter(({ key }) => key === course.key);
  const attempts = ofCourse.filter(
    ({ day, isMatch }) => day <= TODAY && (isMatch || kind !== 'match')
  );
  const total = course.maxTotal - 3;
  const [standing] = listGoalStandings(
    progress,
    [
      {
        id: 'goal',
        disciplineCode: code,
        total,
        stageShots,
        fromDate: from,
        byDate: to,
        isMatchOnly: kind === 'match'
      }
    ],
    TODAY
  );
  const recent = attempts.slice(-10);

  assert.deepEqual(
    [standing?.sessions, standing?.reached, standing?.recentAverage],
    [
      attempts.length,
      attempts.filter(each => each.total >= total).length,
      sumBy(recent, each => each.total) / recent.length || null
    ]
  );

  if (Number(choice)) {
    const season = getSeasonFigures({
      results,
      course,
      calendar,
      year: Number(choice)
    });

    assert.deepEqual(
      [season.totals.sum, season.matchTotals.count],
      [
        sumBy(ofCourse, each => each.total),
        ofCourse.filter(({ isMatch }) => isMatch).length
      ]
    );
  }
}

function assertMatchesRecomputation(phone: Phone, queries: Query[]): void {
  for (const code of DISCIPLINES) {
    const progress = phone.tracker.current();
    const own = [...phone.sessions.values()]
      .filter(({ disciplineCode }) => disciplineCode === code)
      .sort((a, b) => a.shotAt - b.shotAt || (a.id < b.id ? -1 : 1));
    // 600 is a multiple of every maximum, so this sum is exact.
    const latest = own.slice(-10);
    const sum = sumBy(
      latest,
      ({ total, maxTotal }) => (total ?? 0) * (600 / maxTotal)
    );

    queries.forEach(asked => assertPlain(progress, code, own, asked));
    assert.equal(
      getLevel(getResults(progress, code), BUILT_IN[code])?.percent,
      latest.length < 3
        ? undefined
        : Math.floor((1000 * sum) / (600 * latest.length)) / 10
    );
  }
}

test('records, matches, goals, seasons and level under any filter equal a plain recomputation, in any order of arrival', () => {
  fc.assert(
    fc.property(
      batches,
      fc.array(query, { minLength: 6, maxLength: 6 }),
      (changes, queries) => {
        const phone = new Phone();

        for (const writes of changes) {
          phone.apply('save', ...writes);
          assertMatchesRecomputation(phone, queries);
        }

        const other = new Phone();

        for (const each of [...phone.sessions.values()].reverse()) {
          other.apply('pull', each);
        }

        assertMatchesRecomputation(other, queries);
        other.restart();
        assertMatchesRecomputation(other, queries);
        phone.apply('remove', ...phone.sessions.keys());
        assertMatchesRecomputation(phone, queries);
      }
    ),
    { seed: 5, numRuns: 25 }
  );
});
