import { groupBy, uniq, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import MiniSearch, { type SearchResult } from 'minisearch';
import { RULES_DOCUMENTS } from './documents';
import {
  RULES_LANGUAGES,
  type RulesDocument,
  type RulesEntry,
  type RulesLanguage
} from './rules-document';
import { findSynonyms, fold, getStemmer, WORD } from './terms';

export interface RulesHit {
  document: RulesDocument;
  entry: RulesEntry;
  /** The reader's language, unless the other one matches more of the question. */
  language: RulesLanguage;
  /** The terms that matched, to highlight. */
  terms: string[];
}

export interface TextRun {
  text: string;
  isMatch: boolean;
}

const MAX_WORDS = 16;
const TITLE_BOOST = 2;
/** The entries are all short, so the shortest gets no advantage (`b`). */
const SCORING = { k: 1.2, b: 0, d: 0.5 };
const SYNONYM_WEIGHT = 0.8;
/** Of the best hit's score. */
const MIN_SCORE_SHARE = 0.2;

const ENTRIES = RULES_DOCUMENTS.flatMap(document =>
  document.chapters.flatMap(chapter =>
    chapter.entries.map(entry => ({ document, chapter, entry }))
  )
);

const getIndex = memoize((language: RulesLanguage) => {
  const index = new MiniSearch({
    fields: ['title', 'text'],
    tokenize: text => fold(text).match(WORD) ?? [],
    processTerm: getStemmer(language),
    // It is asked for one term at a time, already stemmed.
    searchOptions: {
      bm25: SCORING,
      boost: { title: TITLE_BOOST },
      tokenize: term => [term],
      processTerm: term => term
    }
  });

  index.addAll(
    ENTRIES.map(({ chapter, entry }, id) => ({
      id,
      title: entry[language][0],
      text: `${entry[language][1]} ${entry.reference} ${chapter.title[language]}`
    }))
  );

  return index;
});

/** "1.000" and "1,000" are both looked up as the documents write them: 1000. */
function splitQuery(query: string): string[] {
  const words = fold(query.normalize('NFC'))
    .replace(/\b([1-9]\d?)[.,](\d{3})(?!\d)/g, '$1$2')
    // "Card A" ends a question; any other "a" is an article or a preposition.
    .replace(/\ba (?=\w)/g, '')
    .match(WORD);

  return uniq(words ?? []).slice(0, MAX_WORDS);
}

/** Each entry's best match for a term. One that is nowhere may be half typed or misspelt. */
function findTerm(term: string, language: RulesLanguage) {
  const index = getIndex(language);
  const known: SearchResult[] = [
    ...index.search(term),
    ...findSynonyms(term, language).flatMap(synonym =>
      index.search(synonym, { boostTerm: () => SYNONYM_WEIGHT })
    )
  ];
  const results =
    known.length > 0
      ? known
      : index.search(term, {
          prefix: /^[a-z]{2}|\./.test(term),
          fuzzy: /^[a-z]{5}/.test(term) && 1
        });

  return {
    isKnown: known.length > 0,
    terms: results.flatMap(result => result.terms),
    results: uniqBy(
      results.sort((a, b) => b.score - a.score),
      result => Number(result.id)
    )
  };
}

function searchIn(words: string[], language: RulesLanguage) {
  const stems = words.map(word => getStemmer(language)(word));
  const found = uniq(stems).flatMap(term =>
    term ? [findTerm(term, language)] : []
  );
  const results = found.flatMap(term => term.results);
  const terms = uniq(found.flatMap(term => term.terms));
  const hits = Object.values(groupBy(results, result => Number(result.id)))
    .map(matches => ({
      ...ENTRIES[Number(matches[0]!.id)]!,
      language,
      terms,
      score: sumBy(matches, match => match.score) * matches.length
    }))
    .sort((a, b) => b.score - a.score);

  return {
    hits: hits.filter(hit => hit.score >= hits[0]!.score * MIN_SCORE_SHARE),
    /** A guessed word counts as half. */
    unknownWords: sumBy(found, term =>
      term.isKnown ? 0 : term.results.length > 0 ? 0.5 : 1
    )
  };
}

/** The entries that answer a question in either language, best first. */
export function searchRules(
  query: string,
  preferred: RulesLanguage
): RulesHit[] {
  const words = splitQuery(query);
  let best = searchIn(words, preferred);

  for (const language of RULES_LANGUAGES) {
    if (language !== preferred && best.unknownWords > 0) {
      const other = searchIn(words, language);

      best =
        other.hits.length > 0 && other.unknownWords < best.unknownWords
          ? other
          : best;
    }
  }

  return best.hits;
}

/** Marks the words of a text that are indexed under one of the terms. */
export function highlight(
  text: string,
  terms: readonly string[],
  language: RulesLanguage
): TextRun[] {
  const stem = getStemmer(language);
  const runs: TextRun[] = [];
  let done = 0;

  for (const { 0: word, index } of terms.length > 0
    ? fold(text).matchAll(WORD)
    : []) {
    if (terms.includes(stem(word) ?? '')) {
      runs.push(
        { text: text.slice(done, index), isMatch: false },
        { text: text.slice(index, index + word.length), isMatch: true }
      );
      done = index + word.length;
    }
  }

  return [...runs, { text: text.slice(done), isMatch: false }].filter(
    run => run.text !== ''
  );
}
