import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RULES_DOCUMENTS } from '../../src/rules/documents';
import {
  RULES_LANGUAGES,
  type RulesLanguage
} from '../../src/rules/rules-document';
import { highlight, searchRules } from '../../src/rules/search';
import { QUESTIONS } from './questions';

const ENTRIES = RULES_DOCUMENTS.flatMap(({ chapters }) =>
  chapters.flatMap(({ entries }) => entries)
);

const search = (query: string, language: RulesLanguage = 'en') =>
  searchRules(query, language).map(hit => hit.entry[hit.language]);
const titles = (query: string) => search(query).map(([title]) => title);
const marked = (text: string, query: string) =>
  highlight(
    text,
    searchRules(query, 'es').flatMap(hit => hit.terms),
    'es'
  )
    .map(run => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');

test('"municion" finds "munición" in either language, however it is typed', () => {
  const found = search('municion', 'es');

  assert.match(found[0]?.[0] ?? '', /munición/i);

  for (const query of ['MUNICIÓN', ' munición ', 'municio\u0301n']) {
    assert.deepEqual(search(query, 'es'), found);
  }

  assert.deepEqual(search('municion', 'en'), found);
});

test('"trigger" and "gatillo" find the 500 g rule first', () => {
  assert.match(search('trigger')[0]?.[1] ?? '', /at least 500 g/);
  assert.match(search('gatillo pistola', 'es')[0]?.[1] ?? '', /menos 500 g/);
});

test('at least 36 of 40 questions have their answer in the first three', context => {
  const missed = RULES_LANGUAGES.flatMap(language =>
    QUESTIONS[language].filter(
      ([query, ...answers]) =>
        !searchRules(query, language)
          .slice(0, 3)
          .some(hit => answers.includes(hit.entry.en[0]))
    )
  ).map(([query]) => query);

  context.diagnostic(`Missed: ${missed.join('; ') || 'none'}`);
  assert.equal(QUESTIONS.en.length + QUESTIONS.es.length, 40);
  assert.ok(missed.length <= 4);
});

test('other forms of a word, half-typed words and slips find their entries', () => {
  for (const [query, title] of [
    ['municiones', /munición/i],
    ['tiempos', /tiempo/],
    ['caducidad', /caducada/],
    ['bomb', /Bombonas/],
    ['lisencia', /licencia/i]
  ] as const) {
    assert.match(search(query, 'es')[0]?.[0] ?? '', title, query);
  }
});

test('the entries on age and on disputes state their conditions', () => {
  assert.match(search('endorsement 67').join(), /issued to someone over 67/);
  assert.match(
    search('minors').join(),
    /only for hunting or in events with a junior/
  );
  assert.match(search('6.16.5.2').join(), /protest fee.*in a final/);
});

test('numbers are found with or without a separator or a space before the unit', () => {
  assert.equal(titles('trigger 500g')[0], 'Air pistol: trigger and size');

  for (const query of ['1000', '1.000', '1,000']) {
    assert.equal(
      titles(`${query} cartridges`)[0],
      'Ammunition purchase limits'
    );
  }
});

test('a rule number and a licence class find their entries', () => {
  assert.deepEqual(titles('6.2.2.2'), ['Safety flags']);
  assert.equal(titles('licence d')[0], 'Licence D');
});

test('a query with no words, or with unknown ones, finds nothing', () => {
  for (const query of ['', '  ', '.*', '(', 'xyzzy', 'can I', 'constructor']) {
    assert.deepEqual(search(query), []);
  }
});

test('highlights keep the accents and mark whole words, in any form', () => {
  assert.equal(
    marked('Munición y más cartuchos', 'municiones'),
    '[Munición] y más [cartuchos]'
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
        const terms = searchRules(
          `${text.slice(from, from + 20)} ${noise}`,
          'es'
        ).flatMap(hit => hit.terms);

        assert.equal(
          highlight(text, terms, 'es')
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
