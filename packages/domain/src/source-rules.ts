import type { Kind } from './schemas/kinds';
import { SESSION_SOURCE_RULES, type SourceRules } from './sessions/source-part';

/** The kinds that a source can write beside the user. */
export const SOURCE_RULES: Partial<
  Record<Kind, SourceRules<Record<string, unknown>>>
> = {
  sessions: SESSION_SOURCE_RULES
};
