import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { heatMapOf } from '../../src/progress/heat-map';
import { levelOf } from '../../src/progress/level';
import { getResults } from '../../src/progress/progress';
import { podiumOf, riseOf, seasonOf } from '../../src/progress/records';
import type { Results } from '../../src/progress/results';
import { ALL_TIME, type DayRange } from '../../src/progress/timeline';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { Phone, scored } from './sessions';

const DISCIPLINES = ['10m-air-pistol', '50m-pistol'] as const;
const LENGTHS = [10, 60];

const id = fc.nat(250).map(number => `s${number}`);

/** Narrow ranges, so that ties and equal dates are common. */
const session = fc
  .record({
    id,
    offset: fc.integer({ min: -170, max: -130 }),
    lost: fc.nat(8),
    shots: fc.constantFrom(...LENGTHS),
    innerTens: fc.nat(2),
    radiusMm: fc.constantFrom(undefined, 4, 5, 6),
    disciplineCode: fc.constantFrom(DISCIPLINES[0], ...DISCIPLINES, null)
  })
  .map(({ id, offset, lost, ...card }) =>
    scored(id, offset, card.shots * 10 - lost, card)
  );

const batches = fc.array(
  fc.uniqueArray(fc.oneof(session, session, session, id), {
    maxLength: 40,
    size: 'max',
    selector: write => (typeof write === 'string' ? write : write.id)
  }),
  { maxLength: 20, size: 'max' }
);

/** Each record as the plain rules state it: higher is better, compared in order. */
function claimsOf(session: SessionSummary): [string, number[]][] {
  const { scoredShots, total, innerTens, series, meanRadiusMm } = session;
  const claims: [string, number[]][] = [
    [`total-whole-${scoredShots}`, [total ?? 0, innerTens ?? 0]],
    ['seriesBest-whole', [Math.max(...series.map(each => each.total)), 0]]
  ];

  return meanRadiusMm === null
    ? claims
    : [...claims, [`meanRadius-whole-${scoredShots}`, [-meanRadiusMm, 0]]];
}

function assertPlain(results: Results, oldestFirst: SessionSummary[]): void {
  const keys = LENGTHS.flatMap(shots => [
    `total-whole-${shots}`,
    `meanRadius-whole-${shots}`
  ]).concat('seriesBest-whole');
  const within = ({ from, to }: DayRange) =>
    oldestFirst.filter(({ day }) => day >= from && day <= to);

  for (const range of [ALL_TIME, seasonOf('2026-01-01')]) {
    for (const key of keys) {
      const claims = within(range).flatMap(each =>
        claimsOf(each)
          .filter(([name]) => name === key)
          .map(([, [value = 0, tie = 0]]) => ({
            id: each.id,
            rank: value * 100 + tie
          }))
      );

      assert.deepEqual(
        riseOf(results, key, range).map(({ mark }) => mark.result.id),
        claims
          .filter(({ rank }, at) =>
            claims.slice(0, at).every(older => rank > older.rank)
          )
          .map(claim => claim.id)
          .reverse()
      );
      assert.deepEqual(
        podiumOf(results, key, range).map(({ result }) => result.id),
        [...claims]
          .sort((a, b) => b.rank - a.rank)
          .slice(0, 5)
          .map(claim => claim.id)
      );
    }
  }

  // 600 is a multiple of both maximums, so this sum is exact.
  const shares = oldestFirst
    .slice(-10)
    .map(({ total, maxTotal }) => (total ?? 0) * (600 / maxTotal));
  const sum = shares.reduce((a, b) => a + b, 0);

  assert.equal(
    levelOf(results)?.percent,
    shares.length < 3
      ? undefined
      : Math.floor((1000 * sum) / (600 * shares.length)) / 10
  );
}

function assertMatchesRecomputation(phone: Phone): void {
  for (const code of DISCIPLINES) {
    const results = getResults(phone.tracker.current(), code);
    const own = [...phone.sessions.values()]
      .filter(({ disciplineCode }) => disciplineCode === code)
      .sort((a, b) => a.shotAt - b.shotAt || (a.id < b.id ? -1 : 1));

    assertPlain(results, own);
    assert.equal(
      heatMapOf(results, own[0]?.faces[0]?.face ?? null).shots,
      own.reduce((shots, each) => shots + each.scoredShots, 0)
    );
  }
}

test('records and level after any changes equal a plain recomputation, in any order of arrival', () => {
  fc.assert(
    fc.property(batches, changes => {
      const phone = new Phone();

      for (const writes of changes) {
        phone.apply('save', ...writes);
        assertMatchesRecomputation(phone);
      }

      const other = new Phone();

      for (const each of [...phone.sessions.values()].reverse()) {
        other.apply('pull', each);
      }

      assertMatchesRecomputation(other);
      other.restart();
      assertMatchesRecomputation(other);
      phone.apply('remove', ...phone.sessions.keys());
      assertMatchesRecomputation(phone);
    }),
    { seed: 5, numRuns: 25 }
  );
});
