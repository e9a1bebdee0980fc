import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RULES_DOCUMENTS } from '../../src/rules/documents';
import type { RulesLanguage } from '../../src/rules/rules-document';
import { highlight, searchRules, termsOf } from '../../src/rules/search';

const ENTRIES = RULES_DOCUMENTS.flatMap(({ chapters }) =>
  chapters.flatMap(({ entries }) => entries)
);

const search = (query: string, language: RulesLanguage = 'en') =>
  searchRules(RULES_DOCUMENTS, termsOf(query), language).map(
    hit => hit.entry[hit.language]
  );
const titles = (query: string) => search(query).map(([title]) => title);
const marked = (text: string, query: string) =>
  highlight(text, termsOf(query))
    .map(run => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');

test('"municion" finds "munición" in either language, however it is typed', () => {
  const found = search('municion', 'es');

  assert.match(found[0]?.[0] ?? '', /Munición/);

  for (const query of ['MUNICIÓN', ' munición ', 'municio\u0301n']) {
    assert.deepEqual(search(query, 'es'), found);
  }

  assert.deepEqual(search('municion', 'en'), found);
});

test('"trigger" and "gatillo" find the 500 g rule first', () => {
  assert.match(search('trigger')[0]?.[1] ?? '', /at least 500 g/);
  assert.match(search('gatillo pistola', 'es')[0]?.[1] ?? '', /menos 500 g/);
});

test('numbers are found with or without a separator or a space before the unit', () => {
  assert.deepEqual(titles('trigger 500g'), ['Air pistol: trigger and size']);

  for (const query of ['1000', '1.000', '1,000']) {
    assert.deepEqual(titles(`${query} cartridges`), [
      'Ammunition purchase limits'
    ]);
  }
});

test('a rule number and a licence class find their entries', () => {
  assert.deepEqual(titles('6.2.2.2'), ['Safety flags']);
  assert.equal(titles('licence d')[0], 'Licence D');
});

test('a query with no words, or with unknown ones, finds nothing', () => {
  for (const query of ['', '  ', '.*', '(', 'trigger xyzzy']) {
    assert.deepEqual(search(query), []);
  }
});

test('highlights keep the accents and merge overlapping matches', () => {
  assert.equal(
    marked('Munición y más munición', 'mun municion'),
    '[Mun][ición] y más [mun][ición]'
  );
  assert.equal(marked('1500 g or 500 g', '500'), '1500 g or [500] g');
});

test('highlighting never changes the text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ENTRIES.map(({ es }) => es[1])),
      fc.nat(200),
      fc.string({ unit: 'binary' }),
      (text, from, noise) => {
        const terms = termsOf(`${text.slice(from, from + 20)} ${noise}`);

        assert.equal(
          highlight(text, terms)
            .map(run => run.text)
            .join(''),
          text
        );
      }
    ),
    { seed: 7 }
  );
});

test('every entry cites a rule, has a title of its own and gives the same figures in both languages', () => {
  const figures = (text: string) =>
    [
      ...new Set(
        text
          .replace(/(\d)\.ª (\d)/g, '$1.$2')
          .replace(/(\d),(\d)/g, '$1.$2')
          .match(/\d+(\.\d+)?/g)
      )
    ].sort();

  for (const { reference, en, es } of ENTRIES) {
    assert.match(reference, /\d/);
    assert.deepEqual(figures(es[1]), figures(en[1]), en[0]);
  }

  assert.equal(new Set(ENTRIES.map(({ en }) => en[0])).size, ENTRIES.length);
});
