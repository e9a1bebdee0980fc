export const RULES_LANGUAGES = ['en', 'es'] as const;

export type RulesLanguage = (typeof RULES_LANGUAGES)[number];

export type Translated<T> = Record<RulesLanguage, T>;

/** Both languages share one reference, so they cannot come to cite different rules. */
export interface RulesEntry extends Translated<
  readonly [title: string, text: string]
> {
  reference: string;
}

export interface RulesChapter {
  id: string;
  title: Translated<string>;
  entries: readonly RulesEntry[];
}

export type RulesDocumentId = 'issf' | 'spain';

export interface RulesDocument {
  id: RulesDocumentId;
  title: Translated<string>;
  edition: Translated<string>;
  notice: Translated<string>;
  links: readonly { name: string; url: string }[];
  chapters: readonly RulesChapter[];
}
