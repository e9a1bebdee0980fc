import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { toCsv } from '../../src/export/csv';

test('a Spanish spreadsheet gets a byte order mark, semicolons and decimal commas', () => {
  assert.equal(
    toCsv([['Sesión', 10.9, -3.25, 1000, null]], ','),
    '\uFEFFSesión;10,9;-3,25;1000;\r\n'
  );
});

test('an English spreadsheet gets commas and points', () => {
  assert.equal(
    toCsv([['a, b', 0.1 + 0.2, 1e-9]], '.'),
    '\uFEFF"a, b",0.3,0\r\n'
  );
});

test('text that would run as a formula or turn into a number stays text', () => {
  for (const text of [
    '=1+1',
    '\0=1+1',
    '\u0001 =1+1',
    '1\0/2',
    ' =A1',
    '+34 600',
    '-x',
    '@SUM(A1)',
    '\tx',
    '.22',
    '007',
    '1/2',
    '3e4',
    '4,5',
    '(5)',
    '5 mar',
    'March 5',
    '9 pm',
    'VERDADERO'
  ]) {
    const { data } = Papa.parse<string[]>(toCsv([[text]], ','), {
      delimiter: ';'
    });

    assert.equal(data[0]?.[0], `'${text}`);
  }
});

test('dates, times and ordinary text are left alone', () => {
  assert.equal(
    toCsv([['2026-11-01', '00:30:00', '.22 LR', '10m Air Pistol']], ','),
    '\uFEFF2026-11-01;00:30:00;.22 LR;10m Air Pistol\r\n'
  );
});

test('any text comes back as one cell that starts no formula', () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...'=+-@;,"\'\n\r\t 1añ')
  });

  fc.assert(
    fc.property(
      awkward,
      fc.constantFrom(',' as const, '.' as const),
      (text, mark) => {
        const { data } = Papa.parse<string[]>(toCsv([['a', text, 'z']], mark), {
          delimiter: mark === ',' ? ';' : ',',
          newline: '\r\n'
        });
        const [first, cell = '', last] = data[0] ?? [];

        assert.deepEqual([first, last], ['a', 'z']);
        assert.ok(cell === text || cell === `'${text}`);
        assert.doesNotMatch(cell, /^\s*[=+\-@]/);
      }
    ),
    { seed: 7, numRuns: 500 }
  );
});
