import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  rowText,
  shotRows,
  SIGHTERS
} from '@shooting/testing/files/siusdata-text';
import fc from 'fast-check';
import type { FileProblem } from '../../src/file-error';
import { parseInBatches } from '../../src/open/csv';
import { toSession } from '../support/device';
import { findProblem, readCards } from '../support/read';

const read = async (text: string) =>
  (await readCards(text)).cards.map(toSession);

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
  test(`a file with ${name} gives the same cards`, async () => {
    assert.deepEqual(await read(text), await read(CLEAN));
  });
}

const REFUSALS: [string, string, FileProblem][] = [
  ['a.csv', ' \n', { code: 'empty' }],
  ['a.csv', 'name;club\nA;B\n', { code: 'unknown-format' }],
  ['a.csv', 'x'.repeat(21 * 1024 * 1024), { code: 'too-large' }],
  ['20260310_MOD.csv', CLEAN, { code: 'corrections-file' }],
  ['renamed.csv', rowText({ editMark: 2 }), { code: 'corrections-file' }],
  ['20260310_stl.csv', '7;Name', { code: 'start-list' }],
  ['a.csv', CLEAN.slice(0, -40), { code: 'cut-off', line: 35 }],
  ['a.csv', `${CLEAN}7;9\n${CLEAN}`, { code: 'short-row', line: 36 }],
  ['a.csv', `${CLEAN}"Relay 2\n${CLEAN}`, { code: 'open-quote', line: 36 }],
  ['a.csv', `${CLEAN}"${CLEAN}"`, { code: 'short-row', line: 36 }],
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
  test(`${name} is refused as ${JSON.stringify(problem)}`, async () => {
    assert.deepEqual(await findProblem(text, name), problem);
  });
}

test('pieces of any length give the same rows, and a fault keeps its line', async () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 30_000 }),
      fc.constantFrom('\n', '\r\n', '\r'),
      (length, lineEnd) => {
        const text = RELAY.join(lineEnd);
        const pieces = text.match(new RegExp(`[^]{1,${length}}`, 'g')) ?? [];

        assert.deepEqual(
          [...parseInBatches(pieces, ';', text.length)].flatMap(({ rows }) =>
            rows.map(cells => cells.join(';'))
          ),
          RELAY
        );
      }
    ),
    { seed: 28, numRuns: 15 }
  );
  assert.deepEqual(await findProblem([...RELAY, '7;9'].join('\r\n')), {
    code: 'cut-off',
    line: 601
  });
});
