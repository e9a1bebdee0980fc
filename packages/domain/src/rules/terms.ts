import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { memoize } from 'es-toolkit/function';
import type { RulesLanguage, Translated } from './rules-document';
import { FILLER_WORDS, SYNONYMS } from './synonyms';

export const WORD = /[a-z]+|\d+(?:[.,]\d+)*/g;

const removeAccent = memoize((letter: string) =>
  letter.normalize('NFD').charAt(0)
);

/** Lower case without accents, and as long as before, so that places carry over to the original. */
export function fold(text: string): string {
  return text.replace(/[^ -~]/g, removeAccent).toLowerCase();
}

const STEMMERS: Translated<(word: string) => string> = {
  en: stemEnglish,
  // The stemmer needs the accent of "-ación", and would make a trigger of every shot.
  es: word =>
    word.startsWith('disparador')
      ? 'disparador'
      : stemSpanish(word.replace(/acion$/, 'ación'))
};

/** Gives the term that a folded word is indexed under, or null for a filler. */
export const getStemmer = memoize((language: RulesLanguage) => {
  const fillers = new Set(FILLER_WORDS[language].split(' '));

  return memoize((word: string) =>
    fillers.has(word)
      ? null
      : /^\d/.test(word)
        ? word.replace(',', '.')
        : STEMMERS[language](word)
  );
});

const getSynonymGroups = memoize((language: RulesLanguage) =>
  SYNONYMS[language].map(line => fold(line).split(' '))
);

export function findSynonyms(term: string, language: RulesLanguage): string[] {
  const stem = getStemmer(language);

  return getSynonymGroups(language)
    .filter(group =>
      group.some(word => word[0] === term[0] && stem(word) === term)
    )
    .flatMap(group => group.flatMap(word => stem(word) ?? []))
    .filter(synonym => synonym !== term);
}
