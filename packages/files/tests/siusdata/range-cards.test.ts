import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { suitsCard } from '../../src/cards/card-course';
import { countCard } from '../../src/cards/card-totals';
import { guessDay } from '../../src/formats/siusdata/card-day';
import { readCards } from '../support/read';
import {
  AIR_PISTOL,
  finishedRows,
  RAPID,
  rowText,
  shotRows,
  SIGHTERS
} from '@shooting/testing/files/siusdata-text';

const read = async (rows: string[]) => (await readCards(rows.join('\n'))).cards;

async function outline(rows: string[]) {
  return (await read(rows)).map(card => {
    const { warmupShots, shotCount, total } = countCard(
      card,
      BUILT_IN_CATALOGUE.find(card.disciplineCode)
    );

    return `${card.disciplineCode} ${warmupShots}+${shotCount} ${total}`;
  });
}

const STAGE = [...shotRows(5, SIGHTERS), ...shotRows(30)];

test('a match is one card across its stages, even overnight', async () => {
  assert.deepEqual(await outline([...STAGE, ...shotRows(30, RAPID)]), [
    '25m-pistol 5+60 570'
  ]);
});

test('the same lane on another day is another card', async () => {
  assert.deepEqual(await outline([...STAGE, ...shotRows(30, { day: 69 })]), [
    '25m-pistol 5+30 270',
    '25m-pistol 0+30 270'
  ]);
  assert.equal(
    (
      await read([
        ...shotRows(30, { startNumber: 0 }),
        ...shotRows(30, { ...RAPID, startNumber: 0 })
      ])
    ).length,
    2
  );
});

test('a training that runs past midnight stays whole', async () => {
  assert.deepEqual(
    await outline([
      rowText({ second: 86_390 }),
      rowText({ day: 69, second: 10 })
    ]),
    ['25m-pistol 0+2 18']
  );
});

test('a final is a card of its own, with its sighters, in decimals', async () => {
  const final = { ...AIR_PISTOL, primary: '9.5', secondary: '0', stage: 1 };

  assert.deepEqual(
    await outline([
      ...shotRows(60, AIR_PISTOL),
      ...shotRows(3, { ...final, phase: 0, second: 50_000 }),
      ...shotRows(24, { ...final, phase: 8, second: 51_000 })
    ]),
    ['10m-air-pistol 0+60 540', '10m-air-pistol-final 3+24 228']
  );
});

test('a hit in a 25 m final takes its ring, not the 1', async () => {
  assert.deepEqual(
    await outline(shotRows(5, { ...RAPID, phase: 8, primary: '1' })),
    ['25m-pistol 0+5 50']
  );
});

test('an unlisted target is told by its scores, or left unknown', async () => {
  const unlisted = { programme: 99, target: 200, x: '3.60000', y: '0.00000' };

  assert.deepEqual(await outline(shotRows(5, unlisted)), [
    '10m-air-rifle 0+5 47.5'
  ]);
  assert.deepEqual(
    await outline(shotRows(5, { ...unlisted, x: '175.00000' })),
    ['null 0+5 45']
  );
});

test('a free programme is centre fire when only that gauge gives its scores', async () => {
  const edge = { programme: 138, primary: '10', secondary: '10.0', x: '29.0' };

  assert.deepEqual(await outline(shotRows(5, { ...edge, y: '0.0' })), [
    '25m-centre-fire 0+5 50'
  ]);
});

test('one 25 m face in an unlisted programme leaves the discipline to the user', async () => {
  const free = { programme: 99, series: 0 };

  assert.deepEqual(
    (await read(shotRows(60, free))).map(card => [
      card.disciplineCode,
      BUILT_IN_CATALOGUE.all
        .filter(each => suitsCard(each, card))
        .map(({ code }) => code)
    ]),
    [
      [
        null,
        [
          '25m-pistol',
          '25m-standard-pistol',
          '25m-centre-fire',
          '50m-pistol',
          '25m-9mm-pistol'
        ]
      ]
    ]
  );
  assert.deepEqual(await outline(shotRows(30, { ...RAPID, ...free })), [
    'null 0+30 300'
  ]);
  assert.deepEqual(
    await outline([
      ...shotRows(30, free),
      ...shotRows(30, { ...RAPID, ...free })
    ]),
    ['25m-pistol 0+60 570']
  );
});

test('sighters after twenty rifle shots mean three positions', async () => {
  const rifle = { ...AIR_PISTOL, target: 64 };

  assert.deepEqual(
    await outline([
      ...shotRows(20, rifle),
      ...shotRows(4, { ...rifle, phase: 0, second: 40_000 }),
      ...shotRows(20, { ...rifle, second: 41_000 })
    ]),
    ['50m-rifle-3p 4+40 360']
  );
});

test('100-ring values become decimals, the low ones too', async () => {
  const rifle = { ...AIR_PISTOL, target: 64, secondary: '0' };

  assert.deepEqual(
    await outline([rowText({ ...rifle, primary: '92', x: '6.6' })]),
    ['50m-rifle-prone 0+1 10.1']
  );
  assert.deepEqual(
    await outline([rowText({ ...rifle, primary: '8', x: '74.0' })]),
    ['50m-rifle-prone 0+1 1.7']
  );
});

test('an annulled row is dropped, and a repeated row counts once', async () => {
  assert.deepEqual(
    await outline([
      ...STAGE,
      ...STAGE,
      rowText({ editMark: 2, second: 36_001 })
    ]),
    ['25m-pistol 5+30 270']
  );
});

test('the year comes from the name, or is the latest that is past', () => {
  const march10 = 68.5 * 86_400_000;

  assert.equal(guessDay(march10, 'a.csv', '2026-03-10'), '2026-03-10');
  assert.equal(guessDay(march10, 'a.csv', '2026-03-09'), '2025-03-10');
  assert.equal(guessDay(march10, '20240309.csv', '2026-06-01'), '2024-03-09');
});

test('each finished exercise is a card, with the sighters that lead up to it', async () => {
  const evening = { ...AIR_PISTOL, second: 42_000 };

  assert.deepEqual(
    await outline([
      ...finishedRows(40, AIR_PISTOL),
      ...shotRows(3, { ...evening, phase: 0, second: 41_000 }),
      ...finishedRows(20, evening)
    ]),
    ['10m-air-pistol 0+40 360', '10m-air-pistol 3+20 180']
  );
  assert.equal(
    (
      await read([
        ...shotRows(60, AIR_PISTOL),
        ...shotRows(60, { ...evening, second: 70_000 })
      ])
    ).length,
    2
  );
});

test('at 25 m the mark ends a stage, and only the last stage ends the card', async () => {
  const duel = { ...RAPID, day: 68, second: 40_000 };
  const rapidFire = { ...duel, programme: 5, stage: 0 };
  const markedEarly = shotRows(30, rapidFire);

  markedEarly[25] = finishedRows(26, rapidFire)[25]!;

  assert.deepEqual(
    await outline([
      ...finishedRows(30),
      ...finishedRows(30, duel),
      ...finishedRows(30, { second: 60_000 }),
      ...finishedRows(30, { ...duel, second: 64_000 })
    ]),
    ['25m-pistol 0+60 570', '25m-pistol 0+60 570']
  );
  assert.deepEqual(
    await outline([
      ...finishedRows(30),
      ...finishedRows(30, { second: 40_000 })
    ]),
    ['25m-pistol 0+30 270', '25m-pistol 0+30 270']
  );
  assert.deepEqual(
    await outline(
      [36_000, 38_000, 40_000].flatMap(second =>
        finishedRows(20, { programme: 28, second })
      )
    ),
    ['25m-standard-pistol 0+60 540']
  );
  assert.deepEqual(
    await outline([
      ...markedEarly,
      ...finishedRows(30, { ...rapidFire, second: 60_000 })
    ]),
    ['25m-rapid-fire 0+60 600']
  );
});

test('a cross-fire is dropped even without the mark to ignore it', async () => {
  assert.deepEqual(
    await outline([...STAGE, rowText({ logType: 10, second: 36_001 })]),
    ['25m-pistol 5+30 270']
  );
});

test('positions in metres, and rows without the last two values, give the same shots', async () => {
  const readShots = async (rows: string[]) =>
    (await read(rows)).map(card => [
      card.faces,
      card.shots.map(({ xMm, yMm }) => [xMm, yMm])
    ]);

  assert.deepEqual(
    await readShots(shotRows(30, { x: '0.02400', y: '-0.03050' })),
    await readShots(shotRows(30))
  );
  assert.deepEqual(
    await readShots(STAGE.map(row => row.replace(/;63;0$/, ''))),
    await readShots(STAGE)
  );
});

test('a card runs on across New Year’s midnight', async () => {
  const cards = await read([
    rowText({ day: 364, second: 86_390 }),
    rowText({ day: 0, second: 10 })
  ]);

  assert.deepEqual(
    cards.map(card => [card.shots.length, card.clockMs]),
    [[2, Date.parse('2025-12-31T23:59:50Z')]]
  );
});
