import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likelyDay } from '../../src/range-file/card-day';
import { cardTotals } from '../../src/range-file/card-totals';
import { readRangeFile } from '../../src/range-file/range-cards';
import {
  AIR_PISTOL,
  RAPID,
  rowText,
  shotRows,
  SIGHTERS
} from '../support/range-file-text';

const read = (rows: string[]) => readRangeFile('range.csv', rows.join('\n'));

function outline(rows: string[]) {
  return read(rows).map(card => {
    const { warmupShots, shotCount, total } = cardTotals(card);

    return `${card.disciplineCode} ${warmupShots}+${shotCount} ${total}`;
  });
}

const STAGE = [...shotRows(5, SIGHTERS), ...shotRows(30)];

test('a match is one card across its stages, even overnight', () => {
  assert.deepEqual(outline([...STAGE, ...shotRows(30, RAPID)]), [
    '25m-pistol 5+60 570'
  ]);
});

test('the same lane on another day is another card', () => {
  assert.deepEqual(outline([...STAGE, ...shotRows(30, { day: 69 })]), [
    '25m-pistol 5+30 270',
    '25m-pistol 0+30 270'
  ]);
  assert.equal(
    read([
      ...shotRows(30, { startNumber: 0 }),
      ...shotRows(30, { ...RAPID, startNumber: 0 })
    ]).length,
    2
  );
});

test('a training that runs past midnight stays whole', () => {
  assert.deepEqual(
    outline([rowText({ second: 86_390 }), rowText({ day: 69, second: 10 })]),
    ['25m-pistol 0+2 18']
  );
});

test('a final is a card of its own, with its sighters, in decimals', () => {
  const final = { ...AIR_PISTOL, primary: '9.5', secondary: '0', stage: 1 };

  assert.deepEqual(
    outline([
      ...shotRows(60, AIR_PISTOL),
      ...shotRows(3, { ...final, phase: 0, second: 50_000 }),
      ...shotRows(24, { ...final, phase: 8, second: 51_000 })
    ]),
    ['10m-air-pistol 0+60 540', '10m-air-pistol 3+24 228']
  );
});

test('a hit in a 25 m final takes its ring, not the 1', () => {
  assert.deepEqual(outline(shotRows(5, { ...RAPID, phase: 8, primary: '1' })), [
    '25m-pistol 0+5 50'
  ]);
});

test('an unlisted target is told by its scores, or left unknown', () => {
  const unlisted = { programme: 99, target: 200, x: '3.60000', y: '0.00000' };

  assert.deepEqual(outline(shotRows(5, unlisted)), ['10m-air-rifle 0+5 47.5']);
  assert.deepEqual(outline(shotRows(5, { ...unlisted, x: '175.00000' })), [
    'null 0+5 45'
  ]);
});

test('a free programme is centre fire when only that gauge gives its scores', () => {
  const edge = { programme: 138, primary: '10', secondary: '10.0', x: '29.0' };

  assert.deepEqual(outline(shotRows(5, { ...edge, y: '0.0' })), [
    '25m-centre-fire 0+5 50'
  ]);
});

test('one 25 m face in an unlisted programme leaves the discipline to the user', () => {
  const free = { programme: 99, series: 0 };

  assert.deepEqual(
    read(shotRows(60, free)).map(card => [
      card.disciplineCode,
      card.possibleDisciplines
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
  assert.deepEqual(outline(shotRows(30, { ...RAPID, ...free })), [
    'null 0+30 300'
  ]);
  assert.deepEqual(
    outline([...shotRows(30, free), ...shotRows(30, { ...RAPID, ...free })]),
    ['25m-pistol 0+60 570']
  );
});

test('sighters after twenty rifle shots mean three positions', () => {
  const rifle = { ...AIR_PISTOL, target: 64 };

  assert.deepEqual(
    outline([
      ...shotRows(20, rifle),
      ...shotRows(4, { ...rifle, phase: 0, second: 40_000 }),
      ...shotRows(20, { ...rifle, second: 41_000 })
    ]),
    ['50m-rifle-3p 4+40 360']
  );
});

test('100-ring values become decimals, the low ones too', () => {
  const rifle = { ...AIR_PISTOL, target: 64, secondary: '0' };

  assert.deepEqual(outline([rowText({ ...rifle, primary: '92', x: '6.6' })]), [
    '50m-rifle-prone 0+1 10.1'
  ]);
  assert.deepEqual(outline([rowText({ ...rifle, primary: '8', x: '74.0' })]), [
    '50m-rifle-prone 0+1 1.7'
  ]);
});

test('an annulled row is dropped, and a repeated row counts once', () => {
  assert.deepEqual(
    outline([...STAGE, ...STAGE, rowText({ editMark: 2, second: 36_001 })]),
    ['25m-pistol 5+30 270']
  );
});

test('the year comes from the name, or is the latest that is past', () => {
  const march10 = 68.5 * 86_400_000;

  assert.equal(likelyDay(march10, 'a.csv', '2026-03-10'), '2026-03-10');
  assert.equal(likelyDay(march10, 'a.csv', '2026-03-09'), '2025-03-10');
  assert.equal(likelyDay(march10, '20240309.csv', '2026-06-01'), '2024-03-09');
});
