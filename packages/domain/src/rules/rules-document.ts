export const RULES_LANGUAGES = ['en', 'es'] as const;

export type RulesLanguage = (typeof RULES_LANGUAGES)[number];

export type Translated<T> = Record<RulesLanguage, T>;

export const LINKED_RULE_IDS = [
  'licence-f',
  'licence-d',
  'licence-e',
  'renewal',
  'guia',
  'inspection',
  'air-gun-card',
  'quota',
  'holding',
  'at-range',
  'permit',
  'reloading',
  'yearly-activity',
  'federation-card'
] as const;

export type LinkedRuleId = (typeof LINKED_RULE_IDS)[number];

/** Both languages share one reference, so they cannot come to cite different rules. */
export interface RulesEntry extends Translated<
  readonly [title: string, text: string]
> {
  /** On an entry that a form links to. */
  id?: LinkedRuleId;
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
