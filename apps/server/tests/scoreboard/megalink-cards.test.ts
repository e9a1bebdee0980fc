import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { ProviderError } from '../../src/scoreboard/provider';
import { setUp } from './followed-hall';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR ?? '';

/** The cards that these sights of lane 1 make. */
function readLane(
  ...sights: { total?: string; shots: unknown; targetId?: string }[]
) {
  const { rig, cards } = setUp({ lane: 1 });

  for (const { total, ...series } of sights) {
    rig.see({
      data: {
        fp: [
          null,
          {
            cardTotals: { total },
            series: [null, { type: 'MATCH', ...series }]
          }
        ]
      }
    });
  }

  return cards();
}

const toShots = (...values: string[]) =>
  values.map((v, at) => ({ v, x: at + 1, y: 1, t: 30 * (at + 1) }));

test(
  'real snapshots give their known totals',
  { skip: !REAL_DATA_DIR && 'REAL_DATA_DIR is not set' },
  () => {
    const read = (file: string): unknown =>
      JSON.parse(
        readFileSync(join(REAL_DATA_DIR, 'scoreboards', file), 'utf8')
      );
    const files = (
      read('expected.json') as {
        file: string;
        cards: Record<string, unknown>[];
      }[]
    ).filter(({ file }) => file.startsWith('megalink-live/'));

    assert.ok(files.length > 0);

    for (const { file, cards: expected } of files) {
      for (const card of expected) {
        const { rig, cards } = setUp({
          lane: Number(String(card.shooterOrLane).slice('lane '.length))
        });

        rig.see(read(file));

        assert.deepEqual(
          cards().map(each => [
            each.shotCount,
            each.warmupShots,
            ...[each.total ?? 0, each.otherTotal ?? 0].sort((a, b) => a - b),
            each.innerTens,
            each.status.publishedTotal
          ]),
          [
            [
              card.shotCount,
              card.warmupShots,
              card.totalRings,
              card.totalDecimal,
              card.innerTens,
              undefined
            ]
          ]
        );
      }
    }
  }
);

test('reads each spelling of a shot and a total', () => {
  const shots = toShots('*10.6', '10.4x', '9.5 Style:{"a":1}', '0.0', '\ue006');

  for (const total of ['29-2x', '29 (*2)', '30.5', '29Style:{}', '12.5s', '']) {
    assert.deepEqual(
      readLane({ total, shots }).map(card => [
        card.shotCount,
        card.total,
        card.innerTens,
        card.status
      ]),
      [[5, 29, 2, {}]],
      total
    );
  }

  assert.equal(
    readLane({ total: '238 (*5)', shots })[0]?.status.publishedTotal,
    238
  );
  assert.equal(
    readLane({ total: '18', shots: toShots('9.1', '8.0\ue009', '9.9') })[0]
      ?.total,
    18
  );
});

test('a lane with more shots than a session holds gives its latest, and says so', () => {
  const shots = Array.from({ length: 20_000 }, (_, t) => ({ v: '1.0', t }));

  assert.deepEqual(
    readLane({ total: '20000', shots }).map(card => [
      card.shotCount,
      card.status.publishedTotal
    ]),
    [[1000, 20_000]]
  );
});

test('times in seconds and in milliseconds give the same rhythm', () => {
  for (const unit of [1, 1000]) {
    const shots = toShots('9.0', '9.0', '9.0').map(shot => ({
      ...shot,
      t: shot.t * unit
    }));

    assert.equal(
      readLane({ shots: shots.slice(0, 1) }, { shots })[0]?.rhythm?.meanSec,
      30
    );
  }
});

test('the scores give away a wrongly named face', () => {
  const shots = [4, 12, 20].map((x, at) => ({ v: `${10 - at}.5`, x, y: 0 }));

  assert.equal(
    readLane({ targetId: 'ISSF10R', shots })[0]?.disciplineCode,
    '10m-air-pistol'
  );
});

test('a shot that is rescored, moved or taken out changes its own card', () => {
  const [a, b, c, d] = toShots('9.0', '8.0', '7.0', '6.0');
  const after = (total: string, shots: unknown[]) =>
    readLane({ total: '30', shots: [a, b, c, d] }, { total, shots }).map(card =>
      card.shots.map(({ value }) => value)
    );

  assert.deepEqual(after('32', [a, { ...b, v: '10.0' }, c, d]), [
    [9, 10, 7, 6]
  ]);
  assert.deepEqual(after('31', [{ ...a, v: '10.0', x: 0.5 }, b, c, d]), [
    [10, 8, 7, 6]
  ]);
  assert.deepEqual(after('22', [a, c, d]), [[9, 7, 6]]);
  assert.deepEqual(after('21', [b, c, d]), [[8, 7, 6]]);
  assert.deepEqual(after('24', [a, b, c]), [[9, 8, 7]]);
  assert.deepEqual(after('30', [c, d]), [[9, 8, 7, 6]]);
  assert.deepEqual(after('30', [a, b]), [[9, 8, 7, 6]]);
});

test('a lane that is cleared field by field keeps its card, in either order', () => {
  const shots = toShots('9.0', '8.0');

  for (const between of [
    { total: '0-0x', shots },
    { total: '17', shots: [] }
  ]) {
    assert.deepEqual(
      readLane({ total: '17', shots }, between, {
        total: '0-0x',
        shots: []
      }).map(card => [card.total, card.status]),
      [[17, { isEnded: true }]]
    );
  }
});

test('any JSON in a shot or a total gives valid sessions or a clear failure', () => {
  const field = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('9.5', '10.9x', '0.0', 3, 1e300, -1)
  );
  const shots = fc.array(fc.record({ v: field, x: field, y: field, t: field }));

  fc.assert(
    fc.property(
      fc.array(
        fc.record({ total: fc.constantFrom('', '19', '9.5', 'x'), shots }),
        { maxLength: 4 }
      ),
      sights => {
        try {
          return readLane(...sights).every(card =>
            Number.isFinite(card.shotAt)
          );
        } catch (error) {
          return error instanceof ProviderError;
        }
      }
    ),
    { seed: 16, numRuns: 300 }
  );
});
