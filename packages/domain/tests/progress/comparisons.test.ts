import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { range } from 'es-toolkit/math';
import { isBeyondChance } from '../../src/analysis/statistics';
import { buildGearIndex } from '../../src/gear/gear-index';
import { buildGearUsage } from '../../src/gear/gear-usage';
import { compareLots } from '../../src/gear/lot-comparison';
import {
  compareAroundChange,
  compareFilters,
  compareLotUses,
  comparePeriods,
  compareSessions,
  groupByLot,
  mapPair,
  type Comparison
} from '../../src/progress/comparisons';
import { listPartAverages } from '../../src/progress/figures';
import { findResults } from '../../src/progress/filters';
import type { Results } from '../../src/progress/results';
import { buildSeasonReport } from '../../src/progress/seasons';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { buildResults, dayAt, FULL_MATCH, scored } from './sessions';

const HISTORIES = 1000;
const DEVIATION = 6;
const TEMPLATE = scored('', 0, 540);
const NO_GEAR = buildGearIndex(
  {
    firearms: [],
    ammo: [],
    purchases: [],
    maintenance: [],
    sights: [],
    licences: []
  },
  buildGearUsage([])
);

/** The share of improving shooters, each with twenty sessions a side at uneven intervals, who get a clear verdict. */
function countCredited(
  step: number,
  firearms: string[],
  compare: (results: Results, day: string) => Comparison
): number {
  const credited = range(HISTORIES).filter(seed => {
    const random = seededRandom(seed);
    let offset = 0;
    const sessions = range(40).map((at): SessionSummary => {
      offset += random.int(1, 7);

      // Half improve with each session, and half with the calendar.
      const form = 520 + 0.5 * (seed % 2 ? at : offset / 4);

      return {
        ...TEMPLATE,
        id: `s${at}`,
        day: dayAt(offset),
        shotAt: Date.parse(dayAt(offset)),
        firearmId: firearms.at(at < 20 ? 0 : -1),
        total: Math.round(
          form + DEVIATION * (random.normal() + (at < 20 ? 0 : step))
        )
      };
    });

    return (
      compare(buildResults(sessions), sessions[20]?.day ?? '').verdict
        .outcome === 'clear'
    );
  });

  return credited.length / HISTORIES;
}

const SUBJECTS: [string, string[], Parameters<typeof countCredited>[2]][] = [
  [
    'a service',
    ['old'],
    (results, day) =>
      compareAroundChange(results, FULL_MATCH, {
        firearmId: 'old',
        day,
        time: 'start'
      })
  ],
  [
    'a new firearm',
    ['old', 'new'],
    results =>
      compareFilters(
        results,
        mapPair(['old', 'new'], firearmId => ({ ...FULL_MATCH, firearmId }))
      )
  ]
];

for (const [name, firearms, compare] of SUBJECTS) {
  test(`${name} that does nothing is seldom credited, and a step of two deviations is mostly found`, context => {
    const idle = countCredited(0, firearms, compare);
    const real = countCredited(2, firearms, compare);

    context.diagnostic(`credited ${idle} with no step, ${real} with one`);
    assert.ok(idle <= 0.07, `${idle} credited`);
    assert.ok(real >= 0.8, `${real} found`);
  });
}

test("the bar for chance is within 3% of Student's t", () => {
  for (const [degrees, t] of [
    [3, 3.182],
    [10, 2.228],
    [37, 2.026]
  ] as const) {
    assert.ok(isBeyondChance({ value: 1.03 * t, error: 1, degrees }));
    assert.ok(!isBeyondChance({ value: 0.99 * t, error: 1, degrees }));
  }

  assert.ok(!isBeyondChance({ value: 0, error: 0, degrees: 5 }));
});

test('matches are set against training series by series, and a lone total counts only overall', () => {
  const results = buildResults([
    ...range(12).map(at =>
      scored(`s${at}`, at, 0, {
        isMatch: at % 3 === 1,
        totals: [at % 3 === 1 ? 88 : 95, 94, 94, 94, 94, 93 + (at % 2)].map(
          total => ({ shots: 10, total })
        )
      })
    ),
    scored('lone', 5, 0, {
      isMatch: true,
      totalsBy: 'session',
      totals: [{ shots: 60, total: 557 }]
    })
  ]);
  const { sides, verdict } = compareFilters(
    results,
    mapPair(['training', 'match'] as const, kind => ({ ...FULL_MATCH, kind }))
  );

  assert.deepEqual(
    mapPair(sides, side => [
      side.get('total')?.count,
      listPartAverages(side, 'series')[0]?.average
    ]),
    [
      [8, 95],
      [5, 88]
    ]
  );
  assert.ok(verdict.outcome === 'clear' && verdict.difference < -6);
});

test('two periods keep the trend in, and must not overlap', () => {
  const results = buildResults(
    range(20).map(at => scored(`s${at}`, at, 540 + at))
  );
  const judgeFrom = (start: number) =>
    comparePeriods(results, FULL_MATCH, [
      { from: dayAt(0), to: dayAt(9) },
      { from: dayAt(start), to: dayAt(19) }
    ]).verdict.outcome;

  assert.deepEqual([10, 9, 18].map(judgeFrom), ['clear', 'overlap', 'too-few']);
});

test("two sessions are judged by their shots' scatter", () => {
  const [result] = findResults(buildResults([TEMPLATE]), FULL_MATCH, 1);
  const withTens = (tens: number) =>
    range(60).map(at => ({ value: at < tens ? 10 : 9 }));

  assert.ok(result);
  assert.deepEqual(
    [25, 40].map(
      tens =>
        compareSessions([result, result], [withTens(20), withTens(tens)])
          .verdict.outcome
    ),
    ['chance', 'clear']
  );
});

function judgeLots(getLot: (at: number) => number, gainMm: number) {
  const sessions = range(40).map(at =>
    scored(`s${at}`, at, 550, {
      firearmId: 'pistol',
      ammoLotId: `lot${getLot(at)}`,
      radiusMm: 14 - 0.15 * at - (getLot(at) === 2 ? gainMm : 0)
    })
  );
  const byLot = groupByLot(buildResults(sessions), FULL_MATCH, NO_GEAR);

  return [
    compareLots(NO_GEAR, sessions)[0]?.bestLotId,
    compareLotUses(mapPair(['lot2', 'lot3'], id => byLot.get(id) ?? [])).verdict
      .outcome
  ];
}

test('four lots used one after another by an improving shooter get no verdict', () => {
  assert.deepEqual(
    judgeLots(at => Math.floor(at / 10), 0),
    [null, 'no-shared-dates']
  );
});

test('lots used in turns are ranked only if one is really tighter', () => {
  assert.deepEqual(
    judgeLots(at => 2 + (at % 2), 0),
    [null, 'chance']
  );
  assert.deepEqual(
    judgeLots(at => 2 + (at % 2), 1),
    ['lot2', 'clear']
  );
});

test("the report of a season without today's course is of that season's own", () => {
  const sessions = [
    scored('now', 0, 560),
    scored('then', -365, 372, { shots: 40 })
  ];
  const { course, totals } = buildSeasonReport(
    {
      results: buildResults(sessions),
      course: FULL_MATCH.course,
      calendar: { today: dayAt(0), seasonStartMonth: 1 },
      year: 2025
    },
    sessions,
    NO_GEAR
  );

  assert.deepEqual([course.shots, totals.sum], [40, 372]);
});
