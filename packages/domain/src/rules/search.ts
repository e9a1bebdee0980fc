import {
  RULES_LANGUAGES,
  type RulesDocument,
  type RulesEntry,
  type RulesLanguage
} from './rules-document';

export interface RulesHit {
  document: RulesDocument;
  entry: RulesEntry;
  /** The reader's language, unless only the other one matches. */
  language: RulesLanguage;
}

export interface TextRun {
  text: string;
  isMatch: boolean;
}

const MOST_TERMS = 12;

/** Lower case without accents, and as long as before, so that places carry over to the original. */
function fold(text: string): string {
  return text
    .replace(/[^ -~]/g, letter => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

const isWordCharacter = (character: string) => /[a-z0-9]/.test(character);

/** "1.000" and "1,000" are both looked up as the documents write them: 1000. */
export function termsOf(query: string): string[] {
  const words = fold(query.normalize('NFC'))
    .replace(/\b([1-9]\d?)[.,](\d{3})(?!\d)/g, '$1$2')
    .match(/[a-z]+|\d+([.,]\d+)*/g);

  return [...new Set(words)].slice(0, MOST_TERMS);
}

/** A term matches the start of a word; a number or a single letter, such as a licence's class, a whole word. */
function placesOf(term: string, folded: string): number[] {
  const isPrefix = /^[a-z]{2}/.test(term);
  const places: number[] = [];

  for (
    let at = folded.indexOf(term);
    at >= 0;
    at = folded.indexOf(term, at + 1)
  ) {
    if (
      !isWordCharacter(folded.charAt(at - 1)) &&
      (isPrefix || !isWordCharacter(folded.charAt(at + term.length)))
    ) {
      places.push(at);
    }
  }

  return places;
}

const foldedEntries = new WeakMap<object, { title: string; all: string }>();

function foldedOf(entry: RulesEntry, language: RulesLanguage) {
  const wording = entry[language];
  const folded = foldedEntries.get(wording) ?? {
    title: fold(wording[0]),
    all: fold(`${wording.join(' ')} ${entry.reference}`)
  };

  foldedEntries.set(wording, folded);

  return folded;
}

/** The entries that hold every term: those in the reader's language first, then by matches in the title. */
export function searchRules(
  documents: readonly RulesDocument[],
  terms: readonly string[],
  preferred: RulesLanguage
): RulesHit[] {
  const languages = [...new Set([preferred, ...RULES_LANGUAGES])];
  const foundIn = (folded: string) =>
    terms.filter(term => placesOf(term, folded).length > 0).length;
  const entries = documents.flatMap(document =>
    document.chapters.flatMap(chapter =>
      chapter.entries.map(entry => ({ document, entry }))
    )
  );

  return (terms.length > 0 ? entries : [])
    .flatMap(({ document, entry }, place) => {
      const language = languages.find(
        each => foundIn(foldedOf(entry, each).all) === terms.length
      );

      if (!language) {
        return [];
      }

      const rank =
        foundIn(foldedOf(entry, language).title) +
        (language === preferred ? MOST_TERMS + 1 : 0);

      return [{ hit: { document, entry, language }, rank, place }];
    })
    .sort((a, b) => b.rank - a.rank || a.place - b.place)
    .map(({ hit }) => hit);
}

export function highlight(text: string, terms: readonly string[]): TextRun[] {
  const folded = fold(text);
  const matches = terms
    .flatMap(term =>
      placesOf(term, folded).map(from => ({ from, to: from + term.length }))
    )
    .sort((a, b) => a.from - b.from);
  const runs: TextRun[] = [];
  let done = 0;

  for (const { from, to } of matches) {
    runs.push(
      { text: text.slice(done, from), isMatch: false },
      { text: text.slice(Math.max(done, from), to), isMatch: true }
    );
    done = Math.max(done, to);
  }

  return [...runs, { text: text.slice(done), isMatch: false }].filter(
    run => run.text !== ''
  );
}
