import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPublishedTotal } from '../support/stand-in/megalink-range';
import { name, setUp } from './followed-hall';
import { LaneRig } from './lane-rig';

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
