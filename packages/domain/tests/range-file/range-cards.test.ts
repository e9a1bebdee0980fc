import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { likelyDay } from '../../src/range-file/card-day';
import { sessionOfCard } from '../../src/range-file/card-session';
import { cardTotals } from '../../src/range-file/card-totals';
import { readRangeFile } from '../../src/range-file/range-cards';
import {
  RangeFileError,
  type RangeFileProblem
} from '../../src/range-file/range-file-error';
import { sessionSchema } from '../../src/schemas/session.schema';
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
const CLEAN = `${STAGE.join('\n')}\n`;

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
  assert.deepEqual(outline(shotRows(5, { ...unlisted, x: '75.00000' })), [
    'null 0+5 45'
  ]);
});

test('a free programme is centre fire when only that gauge gives its scores', () => {
  const edge = { programme: 138, primary: '10', secondary: '10.0', x: '29.0' };

  assert.deepEqual(outline(shotRows(5, { ...edge, y: '0.0' })), [
    '25m-centre-fire 0+5 50'
  ]);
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

const SPELLINGS: Record<string, string> = {
  'decimal commas': CLEAN.replaceAll('.', ','),
  commas: CLEAN.replaceAll(';', ','),
  tabs: CLEAN.replaceAll(';', '\t'),
  'commas around quoted decimal commas': CLEAN.replace(
    /[^;\n]+/g,
    cell => `"${cell.replace('.', ',')}"`
  ).replaceAll(';', ','),
  CRLF: CLEAN.replaceAll('\n', '\r\n'),
  'a byte-order mark': `\uFEFF${CLEAN}`,
  'a title and headings': `sep=;\nClub final, 2026;;\n\nStart;Score;Phase\n${CLEAN}`,
  'empty rows': CLEAN.replaceAll('\n', `\n${';'.repeat(27)}\n \n`),
  'sorted rows': [...STAGE].reverse().join('\n'),
  'thousands points': CLEAN.replace(/;(\d{3})(\d{3})(\d{3});/g, ';$1.$2.$3;'),
  'no trailing zeros': CLEAN.replaceAll('24.00000', '24')
};

for (const [name, text] of Object.entries(SPELLINGS)) {
  test(`a file with ${name} gives the same cards`, () => {
    assert.deepEqual(readRangeFile('range.csv', text), read(STAGE));
  });
}

const REFUSALS: [string, string, RangeFileProblem][] = [
  ['a.csv', ' \n', { code: 'empty' }],
  ['a.csv', 'name;club\nA;B\n', { code: 'not-a-range-file' }],
  ['a.csv', 'x'.repeat(21 * 1024 * 1024), { code: 'too-large' }],
  ['20260310_MOD.csv', CLEAN, { code: 'corrections-file' }],
  ['renamed.csv', rowText({ editMark: 2 }), { code: 'corrections-file' }],
  ['20260310_stl.csv', '7;Name', { code: 'start-list' }],
  ['a.csv', CLEAN.slice(0, -40), { code: 'cut-off', line: 35 }],
  ['a.csv', `${CLEAN}7;9\n${CLEAN}`, { code: 'short-row', line: 36 }],
  ['a.csv', `${CLEAN}"Relay 2\n${CLEAN}`, { code: 'short-row', line: 36 }],
  [
    'a.csv',
    CLEAN.replace(/;\d{9};/g, ';5.91E+08;'),
    { code: 'rounded-time', line: 1 }
  ],
  [
    'a.csv',
    `${CLEAN}${rowText({ primary: '11.5' })}`,
    { code: 'bad-value', line: 36, field: 'score', value: '11.5' }
  ],
  [
    'a.csv',
    rowText({ x: '2.820.105' }),
    { code: 'bad-value', line: 1, field: 'position', value: '2.820.105' }
  ]
];

for (const [name, text, problem] of REFUSALS) {
  test(`${name} is refused as ${JSON.stringify(problem)}`, () => {
    assert.throws(() => readRangeFile(name, text), { problem });
  });
}

test('the year comes from the name, or is the latest that is past', () => {
  const march10 = 68.5 * 86_400_000;

  assert.equal(likelyDay(march10, 'a.csv', '2026-03-10'), '2026-03-10');
  assert.equal(likelyDay(march10, 'a.csv', '2026-03-09'), '2025-03-10');
  assert.equal(likelyDay(march10, '20240309.csv', '2026-06-01'), '2024-03-09');
});

test('a damaged file ends in valid sessions or a named error', () => {
  const text = [...STAGE, ...shotRows(10, RAPID)].join('\n');
  const splice = fc.tuple(
    fc.nat(text.length),
    fc.nat(6),
    fc.oneof(
      fc.constantFrom(';', '\n', '"', ',', '-', '.', '', '1e9', '8', '100'),
      fc.string({ maxLength: 4, unit: 'binary' })
    )
  );

  fc.assert(
    fc.property(fc.array(splice, { maxLength: 4 }), splices => {
      const damaged = splices.reduce(
        (soFar, [at, length, insert]) =>
          soFar.slice(0, at) + insert + soFar.slice(at + length),
        text
      );

      try {
        for (const card of readRangeFile('range.csv', damaged)) {
          sessionSchema.parse(
            sessionOfCard(card, {
              disciplineCode: card.disciplineCode ?? '25m-pistol',
              day: '2026-03-10',
              timeZone: 'Europe/Madrid'
            })
          );
        }
      } catch (error) {
        assert.ok(error instanceof RangeFileError, String(error));
      }
    }),
    { seed: 28, numRuns: 1000 }
  );
});
