import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { ProviderError } from '../../src/scoreboard/provider';
import type { Follow } from '../../src/scoreboard/ranges/follow-lanes';
import {
  getPublishedTotal,
  StandInRange
} from '../support/stand-in/megalink-range';
import { LaneRig, summariseCard } from './lane-rig';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR ?? '';
const name = 'Shooter A';

function setUp(whom: Partial<Follow> = { name }) {
  const rig = new LaneRig();
  const hall = new StandInRange('club', 'range');
  const follower = rig.follow(whom);
  const listener = (event: string) => event === 'put' && rig.see(hall);

  hall.listeners.add(listener);

  return {
    rig,
    hall,
    follower,
    /** Oldest first. */
    cards: () => follower.cards.map(summariseCard).reverse(),
    unseen(action: () => void) {
      hall.listeners.delete(listener);
      rig.drop();
      action();
      rig.now += 600_000;
      hall.listeners.add(listener);
      rig.see(hall);
    }
  };
}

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

test('keeps shots and series that scroll out, with their stages', () => {
  const { hall, cards } = setUp();
  const shot = [
    hall.fire(hall.start({ lane: 1, name, shotWindow: 10 }), 65),
    hall.fire(
      hall.start({
        lane: 1,
        name,
        disciplineCode: '25m-pistol',
        seriesWindow: 2
      }),
      65
    ),
    hall.fire(
      hall.start({
        lane: 1,
        name,
        shotWindow: 1,
        seriesWindow: 1,
        sighters: 1
      }),
      61
    )
  ];

  assert.deepEqual(
    cards().map(card => [
      card.disciplineCode,
      card.shotCount,
      card.warmupShots,
      card.total,
      card.status
    ]),
    shot.map(card => [
      card.disciplineCode,
      60,
      card.sighters,
      getPublishedTotal(card),
      { isEnded: true }
    ])
  );
  assert.deepEqual(
    cards()[1]
      ?.series.map(({ stage }) => stage)
      .join(''),
    '000000111111'
  );
});

test('shots after the end count for wear only, and a penalty is pointed out', () => {
  const { hall, cards } = setUp();
  const card = hall.fire(hall.start({ lane: 1, name, size: 10 }), 18);

  assert.deepEqual(
    cards().map(each => [each.shotCount, each.warmupShots, each.total]),
    [[10, 8, getPublishedTotal(card)]]
  );
  hall.publish(card, { penalty: 2 });
  assert.deepEqual(
    cards().map(each => [each.shotCount, each.status.publishedTotal]),
    [[10, getPublishedTotal(card)]]
  );
});

test('says what an outage may have hidden', () => {
  const { hall, cards, follower, unseen } = setUp();
  const card = hall.fire(hall.start({ lane: 1, name, shotWindow: 10 }), 20);

  unseen(() => hall.fire(card, 25));
  assert.deepEqual(
    cards().map(each => [each.shotCount, each.status]),
    [[25, { publishedTotal: getPublishedTotal(card) }]]
  );
  unseen(() => hall.start({ lane: 1 }));
  assert.equal(cards()[0]?.status.mayBeCutOff, true);
  assert.equal(follower.follow.gaps.length, 2);
});

test("a name over the last shooter's card takes nothing, and one typed in late takes the card", () => {
  const { hall, cards } = setUp({ name: ' shooter  a' });

  hall.publish(hall.start({ lane: 1, name: 'Shooter B', fired: 65 }), { name });
  hall.fire(hall.publish(hall.start({ lane: 1, fired: 20 }), { name }));

  assert.deepEqual(
    cards().map(card => [card.claim, card.shotCount]),
    [
      ['declined', 60],
      ['own', 16]
    ]
  );
});

test('a namesake on another lane is asked about', () => {
  const { hall, cards } = setUp();

  hall.start({ lane: 1, name, fired: 10 });
  hall.start({ lane: 2, name, fired: 10 });

  assert.deepEqual(
    cards().map(({ claim }) => claim),
    ['own', 'waiting']
  );
});

test('on a lane with no name, each card after the first waits', () => {
  const { hall, cards } = setUp({ lane: 4 });

  [4, 5, 4].forEach(lane => hall.start({ lane, fired: 30 }));

  assert.deepEqual(
    cards().map(({ claim }) => claim),
    ['own', 'waiting']
  );
});

test("the last shooter's card can be skipped", () => {
  const { hall, cards } = setUp({ lane: 4, skipCurrent: true });

  hall.fire(hall.start({ lane: 4, name: 'Shooter B', fired: 60 }), 5);
  hall.fire(hall.start({ lane: 4, name }), 7);

  assert.deepEqual(
    cards().map(card => [card.claim, card.shotCount]),
    [
      ['declined', 60],
      ['own', 2]
    ]
  );
});

test('following a lane ends with its name, or with its time', () => {
  const named = setUp({ lane: 4 });
  const timed = setUp({ lane: 4, until: new LaneRig().now + 1000 });

  [name, name, 'Shooter B', name].forEach(each =>
    named.hall.start({ lane: 4, name: each, fired: 30 })
  );
  timed.hall.start({ lane: 4, name, fired: 30 });
  timed.rig.now += 1000;
  timed.hall.start({ lane: 4, name, fired: 30 });

  assert.deepEqual(
    [named, timed].map(({ cards, follower }) => [
      cards().length,
      follower.follow.endedBy
    ]),
    [
      [2, 'name'],
      [1, 'time']
    ]
  );
});

test('following a lane also ends when a name that was typed in late changes', () => {
  const { hall, cards, follower } = setUp({ lane: 4 });
  const card = hall.start({ lane: 4, fired: 15 });

  hall.fire(hall.publish(card, { name }));
  hall.fire(hall.publish(card, { name: 'Shooter B' }), 5);

  assert.deepEqual(
    [cards().map(({ shotCount }) => shotCount), follower.follow.endedBy],
    [[11], 'name']
  );
});

test('sighters that stay on display over a second match count once', () => {
  const { hall, cards } = setUp();
  const card = hall.start({ lane: 4, name, fired: 25 });
  const shots = [...card.shots.slice(0, 5), ...card.shots.slice(25)];

  hall.fire(hall.publish(card, { shots, fired: 5 }), 12);

  assert.deepEqual(
    cards().map(each => [each.shotCount, each.warmupShots]),
    [
      [20, 5],
      [12, 0]
    ]
  );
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
