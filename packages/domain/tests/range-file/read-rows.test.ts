import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  readCardsInSteps,
  readRangeFile
} from '../../src/range-file/range-cards';
import {
  RangeFileError,
  type RangeFileProblem
} from '../../src/range-file/range-file-error';
import { sessionSchema } from '../../src/schemas/session.schema';
import { finish } from '../../src/steps';
import { RAPID, rowText, shotRows, SIGHTERS } from '../support/range-file-text';
import { sessionOfCard } from '../support/range-session';

const read = (rows: string[]) => readRangeFile('range.csv', rows.join('\n'));

const STAGE = [...shotRows(5, SIGHTERS), ...shotRows(30)];
const CLEAN = `${STAGE.join('\n')}\n`;
/** Long enough for several batches. */
const RELAY = Array.from({ length: 20 }, (_, lane) =>
  shotRows(30, { startNumber: lane + 1, lane })
).flat();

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
  ['a.csv', `${CLEAN}"${rowText()}`, { code: 'short-row', line: 36 }],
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

test('pieces of any length give the same cards, and the same line for a fault', () => {
  const whole = read(RELAY);

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 30_000 }),
      fc.constantFrom('\n', '\r\n', '\r'),
      (length, lineEnd) => {
        const inPieces = (rows: string[]) => {
          const text = rows.join(lineEnd);
          const pieces = text.match(new RegExp(`[^]{1,${length}}`, 'g')) ?? [];

          return finish(
            readCardsInSteps({ name: 'a.csv', size: text.length, pieces })
          );
        };

        assert.deepEqual(inPieces(RELAY), whole);
        assert.throws(() => inPieces([...RELAY, '7;9']), {
          problem: { code: 'cut-off', line: 601 }
        });
      }
    ),
    { seed: 28, numRuns: 15 }
  );
});

test('progress only rises, and ends at 1', () => {
  const text = RELAY.join('\n');
  const shares = [
    ...readCardsInSteps({ name: 'a.csv', size: text.length, pieces: [text] })
  ];

  assert.deepEqual(
    shares,
    [...shares].sort((a, b) => a - b)
  );
  assert.ok((shares[0] ?? 1) < 0.3);
  assert.equal(shares.at(-1), 1);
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
